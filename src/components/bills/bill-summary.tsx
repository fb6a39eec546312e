import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { SummaryCard, SummaryStats } from '@/components/ui/summary-card';
import { BILL_STATUS_LABELS, type Bill } from '@/domain/bill';
import { formatShortDate } from '@/domain/calendar-date';
import { formatMoney } from '@/domain/money';
import { useToday } from '@/hooks/clock';

import { formatKnownMoney } from './wording';

function getHeadline({ owedCents, eobOwedCents, status }: Bill): { label: string; figure: string } {
  if (owedCents !== null) {
    return {
      label: status === 'resolved' ? 'Final amount' : 'They ask you to pay',
      figure: formatMoney(owedCents),
    };
  }
  if (eobOwedCents !== null)
    return { label: 'Your EOB says you owe', figure: formatMoney(eobOwedCents) };
  return { label: 'They ask you to pay', figure: 'No amount entered' };
}

export function BillSummary({ bill }: { bill: Bill }): ReactElement {
  const today = useToday();
  const isEobOnly = bill.owedCents === null && bill.eobOwedCents !== null;
  const stats = [
    { label: 'Total billed', value: formatKnownMoney(bill.totalCents) },
    isEobOnly
      ? { label: 'Their bill', value: 'Not added' }
      : { label: 'EOB says', value: formatKnownMoney(bill.eobOwedCents) },
    { label: 'Service', value: bill.serviceDate ? formatShortDate(bill.serviceDate, today) : '—' },
  ];
  return (
    <SummaryCard
      {...getHeadline(bill)}
      accessory={<Badge label={BILL_STATUS_LABELS[bill.status]} tone="onSummary" />}
    >
      <SummaryStats stats={stats} />
    </SummaryCard>
  );
}
