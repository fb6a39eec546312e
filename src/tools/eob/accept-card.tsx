import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Select } from '@/components/ui/select-field';
import { Caption } from '@/components/ui/text';
import { getBillTitle, type Bill } from '@/domain/bill';
import { formatShortDate, type CalendarDate } from '@/domain/calendar-date';
import { formatCount } from '@/domain/plural';
import { useAcceptEob, useBillOptions } from '@/hooks/bills';
import { useToday } from '@/hooks/clock';
import { useDocument } from '@/hooks/documents';
import { useUpdateResult } from '@/hooks/results';
import { showSuccess } from '@/libs/toast';
import { useServices } from '@/services/context';

import type { EobAnalysis } from './analysis';
import type { EobRun } from './types';

const NEW_BILL = 'new';

function getBillLabel(bill: Bill, today: CalendarDate): string {
  const date = bill.serviceDate && formatShortDate(bill.serviceDate, today);
  return [getBillTitle(bill), date].filter(Boolean).join(' · ');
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
  const today = useToday();
  const bills = useBillOptions();
  const document = useDocument(run.input.documentId);
  const acceptEob = useAcceptEob();
  const updateResult = useUpdateResult();
  const [chosenId, setChosenId] = useState(run.input.billId ?? document?.billId);
  const bill = bills.find(({ id }) => id === chosenId);

  const omittedCount = statement.lines.filter((line) => line.billedCents === undefined).length;

  // A document belongs to one bill, so a linked one cannot start a second.
  const options = [
    ...(document?.billId ? [] : [{ value: NEW_BILL, label: 'A new bill' }]),
    ...bills.map((option) => ({ value: option.id, label: getBillLabel(option, today) })),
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
    // Accept sets the EOB amount and ends the status `new`, so a second run makes no second offer.
    const isPlanUpdateOffered = !bill || bill.status === 'new' || bill.eobOwedCents === null;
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
      {omittedCount > 0 && (
        <Caption color="warning">{`${formatCount(omittedCount, 'line')} without a billed amount will be left out.`}</Caption>
      )}
      <Button
        label="Accept these lines"
        icon="checkmark"
        isLoading={acceptEob.isPending}
        onPress={acceptLines}
      />
    </>
  );
}
