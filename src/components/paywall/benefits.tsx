import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function Benefits(): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="document-text"
        title="Contest a denial"
        subtitle="An appeal letter that cites your rights"
      />
      <ListRow
        icon="call"
        tone="blue"
        title="Lower a bill"
        subtitle="Your EOB explained, and a call script"
      />
      <ListRow
        icon="pricetag"
        tone="blue"
        title="Know the cost first"
        subtitle="For procedures, drugs and therapy"
      />
      <ListRow
        icon="calendar"
        tone="violet"
        title="Plan your year"
        subtitle="Pick a plan, and use your FSA in time"
      />
    </ListCard>
  );
}
