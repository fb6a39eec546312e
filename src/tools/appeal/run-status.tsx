import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { Disclosure } from '@/components/ui/disclosure';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { isUnfinished } from '@/domain/tool';
import { useColors } from '@/libs/theme';

import { useRunManager } from '../run/run-context';
import { RunFailureNotice } from '../run/run-explanation';
import type { AppealRun } from './logic';

type Props = { run: AppealRun; /** Already screened. */ partialArgument: string };

/** The progress or failure of the model's argument. The letter is complete in either case. */
export function RunStatus({ run, partialArgument }: Props): ReactElement | null {
  const colors = useColors();
  const manager = useRunManager();
  if (isUnfinished(run.status)) {
    return (
      <ListCard>
        <ListRow
          leading={<ActivityIndicator color={colors.primary} aria-hidden />}
          title="Writing your argument…"
          subtitle="The rest of the letter is ready"
          trailing={<TextButton label="Stop" onPress={() => manager.stop(run.id)} />}
        />
      </ListCard>
    );
  }
  if (run.status !== 'failed') return null;
  return (
    <>
      <RunFailureNotice run={run} />
      <Text color="secondaryText">You can still send the letter below.</Text>
      {partialArgument !== '' && (
        <Disclosure label="See the unfinished AI draft">
          <Card>
            <Text selectable>{partialArgument}</Text>
          </Card>
        </Disclosure>
      )}
    </>
  );
}
