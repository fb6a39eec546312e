import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Select } from '@/components/ui/select-field';
import { getBillTitle, type Bill } from '@/domain/bill';
import { formatDate } from '@/domain/calendar-date';
import { formatCount } from '@/domain/plural';
import { useAcceptEob, useBillOptions } from '@/hooks/bills';
import { useDocument } from '@/hooks/documents';
import { useUpdateResult } from '@/hooks/results';
import { showSuccess } from '@/libs/toast';
import { useServices } from '@/services/context';

import type { EobAnalysis } from './analysis';
import type { EobRun } from './types';

const NEW_BILL = 'new';

function getBillLabel(bill: Bill): string {
  return [getBillTitle(bill), bill.serviceDate && formatDate(bill.serviceDate)]
    .filter(Boolean)
    .join(', ');
}

/** Chooses the bill that receives the lines, and accepts them. */
export function AcceptCard({
  run,
  analysis,
}: {
  run: EobRun;
  analysis: EobAnalysis;
}): ReactElement {
  const { statement, unverifiedCount } = analysis;
  const { dialogs } = useServices();
  const bills = useBillOptions();
  const document = useDocument(run.input.documentId);
  const acceptEob = useAcceptEob();
  const updateResult = useUpdateResult();
  const [chosenId, setChosenId] = useState(run.input.billId ?? document?.billId);
  const bill = bills.find(({ id }) => id === chosenId);

  // A document belongs to one bill, so a linked one cannot start a second.
  const options = [
    ...(document?.billId ? [] : [{ value: NEW_BILL, label: 'A new bill' }]),
    ...bills.map((option) => ({ value: option.id, label: getBillLabel(option) })),
  ];

  async function confirmUnverifiedAmounts(): Promise<boolean> {
    if (unverifiedCount === 0) return true;
    return dialogs.confirm({
      title: `Accept ${formatCount(unverifiedCount, 'unchecked amount')}?`,
      message: 'We couldn’t find what is marked in your document.',
      confirmLabel: 'Accept anyway',
      cancelLabel: 'Check first',
    });
  }

  async function acceptLines(): Promise<void> {
    if (!(await confirmUnverifiedAmounts())) return;
    // A bill that has an EOB amount was accepted before, and its claim may already be counted.
    const isPlanUpdateOffered = !bill || bill.eobOwedCents === null;
    const onSuccess = (billId: string): void => {
      updateResult.mutate({ id: run.id, changes: { billId } });
      run.updateState({ acceptedBillId: billId, isPlanUpdateOffered });
      showSuccess('Added to your bill');
    };
    acceptEob.mutate({ billId: bill?.id, documentId: document?.id, statement }, { onSuccess });
  }

  return (
    <>
      <ListCard>
        <Select
          label="Add to"
          variant="row"
          options={options}
          value={bill?.id ?? NEW_BILL}
          onChange={setChosenId}
        />
      </ListCard>
      <Button
        label="Accept these lines"
        icon="checkmark"
        isLoading={acceptEob.isPending}
        onPress={acceptLines}
      />
    </>
  );
}
