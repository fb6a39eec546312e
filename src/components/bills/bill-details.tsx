import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getPlanLabel } from '@/components/plans/plan-labels';
import { ActionSheet, type MenuAction } from '@/components/ui/action-menu';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { BILL_STATUS_LABELS, BILL_STATUSES, type Bill, type BillStatus } from '@/domain/bill';
import { formatDate } from '@/domain/calendar-date';
import { useUpdateBill } from '@/hooks/bills';
import { usePlan } from '@/hooks/plans';

import { openBillEditor } from './navigation';

const STATUS_HINTS: Record<BillStatus, string> = {
  new: 'Not looked at yet',
  analyzed: 'Compared with its EOB',
  negotiating: 'You asked the provider to lower it',
  appealing: 'You asked your insurer to reconsider',
  resolved: 'Paid or dropped, so no longer owed',
};

export function BillDetails({ bill }: { bill: Bill }): ReactElement {
  const plan = usePlan(bill.planId);
  const updateBill = useUpdateBill();
  const editBill = (): void => openBillEditor({ id: bill.id });
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const statusActions = BILL_STATUSES.map((status): MenuAction => ({
    label: BILL_STATUS_LABELS[status],
    subtitle: STATUS_HINTS[status],
    icon: status === bill.status ? 'checkmark-circle' : 'ellipse-outline',
    onPress: () => updateBill.mutate({ id: bill.id, changes: { status } }),
  }));
  return (
    <Section title="Details" action={{ label: 'Edit', onPress: editBill }}>
      <ListCard>
        <ListRow
          title="Status"
          value={BILL_STATUS_LABELS[bill.status]}
          onPress={() => setIsChoosingStatus(true)}
        />
        {bill.dueDate !== null && <ListRow title="Due date" value={formatDate(bill.dueDate)} />}
        {bill.denied && <ListRow title="Claim" value="Denied" />}
        <ListRow
          title="Plan"
          value={plan ? getPlanLabel(plan) : 'None'}
          onPress={plan ? () => router.push(`/plans/${plan.id}`) : editBill}
        />
        {bill.notes !== '' && <ListRow title="Notes" subtitle={bill.notes} />}
      </ListCard>
      <ActionSheet
        title="Status"
        actions={statusActions}
        isVisible={isChoosingStatus}
        onClose={() => setIsChoosingStatus(false)}
      />
    </Section>
  );
}
