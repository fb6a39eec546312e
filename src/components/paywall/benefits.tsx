import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function Benefits(): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="document-text"
        title="Contest a denial"
        subtitle="An appeal letter built on your notice and your rights"
      />
      <ListRow
        icon="call"
        tone="blue"
        title="Lower a bill"
        subtitle="Your EOB explained, and a script for the call"
      />
      <ListRow
        icon="pricetag"
        tone="blue"
        title="Know the cost first"
        subtitle="Coverage, fair prices, drug savings and mental health care"
      />
      <ListRow
        icon="calendar"
        tone="violet"
        title="Plan your year"
        subtitle="Pick a plan, and use your FSA before it expires"
      />
    </ListCard>
  );
}
