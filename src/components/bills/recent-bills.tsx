import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openCapture } from '@/components/documents/navigation';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useRecentBills } from '@/hooks/bills';

import { BillRow } from './bill-row';

const RECENT_BILL_COUNT = 3;

export function RecentBills(): ReactElement {
  const bills = useRecentBills(RECENT_BILL_COUNT);
  if (bills.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="scan"
          tone="blue"
          title="No bills yet"
          subtitle="Scan a bill, an EOB or a denial letter"
          onPress={() => openCapture()}
        />
      </ListCard>
    );
  }
  return (
    <Section
      title="Recent bills"
      action={{
        label: 'See all',
        onPress: () => router.navigate({ pathname: '/bills', params: { segment: 'bills' } }),
      }}
    >
      <ListCard>
        {bills.map((bill) => (
          <BillRow key={bill.id} bill={bill} />
        ))}
      </ListCard>
    </Section>
  );
}
