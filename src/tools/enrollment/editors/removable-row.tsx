import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';

type Props = ComponentProps<typeof ListRow> & { onRemove: () => void };

/** The remove button is a sibling of the row, since a screen reader cannot reach a nested one. */
export function RemovableRow({ onRemove, ...row }: Props): ReactElement {
  return (
    <Row gap="xxs">
      <Column fill>
        <ListRow {...row} trailing={null} />
      </Column>
      <IconButton
        label={`Remove ${row.title}`}
        icon="close-circle"
        color="secondaryText"
        onPress={onRemove}
      />
    </Row>
  );
}
