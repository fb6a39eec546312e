import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getPlanLabel } from '@/components/plans/plan-labels';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { toOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/section';
import { Select } from '@/components/ui/select-field';
import { BILL_STATUS_LABELS, type Bill } from '@/domain/bill';
import { formatDate } from '@/domain/calendar-date';
import { useUpdateBill } from '@/hooks/bills';
import { usePlan } from '@/hooks/plans';

import { openBillEditor } from './navigation';

export const STATUS_OPTIONS = toOptions(BILL_STATUS_LABELS);

export function BillDetails({ bill }: { bill: Bill }): ReactElement {
  const plan = usePlan(bill.planId);
  const updateBill = useUpdateBill();
  const editBill = (): void => openBillEditor({ id: bill.id });
  return (
    <Section title="Details" action={{ label: 'Edit', onPress: editBill }}>
      <ListCard>
        <Select
          label="Status"
          variant="row"
          options={STATUS_OPTIONS}
          value={bill.status}
          onChange={(status) => updateBill.mutate({ id: bill.id, changes: { status } })}
        />
        {bill.dueDate !== null && <ListRow title="Due date" value={formatDate(bill.dueDate)} />}
        {bill.denied && <ListRow title="Claim" value="Denied in whole or in part" />}
        <ListRow
          title="Plan"
          value={plan ? getPlanLabel(plan) : 'None'}
          onPress={plan ? () => router.push(`/plans/${plan.id}`) : editBill}
        />
        {bill.notes !== '' && <ListRow title="Notes" subtitle={bill.notes} />}
      </ListCard>
    </Section>
  );
}
