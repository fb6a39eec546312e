import type { ReactElement } from 'react';

import { closeScreen } from '@/libs/navigation';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** Shown when a route names a record that does not exist. `noun` is lower case: "plan". */
export function MissingRecord({ noun }: { noun: string }): ReactElement {
  return (
    <Screen title="">
      <EmptyState
        icon="search"
        tone="neutral"
        title={`This ${noun} isn’t here`}
        message="It may have been deleted from this phone."
        action={{ label: 'Go back', onPress: closeScreen }}
      />
    </Screen>
  );
}
