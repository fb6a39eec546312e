import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { BILL_STATUS_LABELS, getBillTitle, type Bill, type BillStatus } from '@/domain/bill';
import { formatShortDate } from '@/domain/calendar-date';
import { useBillFindings } from '@/hooks/bills';
import { useToday } from '@/hooks/clock';
import type { Tone } from '@/libs/theme';

import { openBill } from './navigation';
import { describeDueDate, formatKnownMoney, summarizeFindings } from './wording';

const STATUS_TONES: Record<BillStatus, Tone> = {
  new: 'neutral',
  analyzed: 'primary',
  negotiating: 'blue',
  appealing: 'violet',
  resolved: 'success',
};

/** A row of a `ListCard`. A problem takes the position of the due date, being more urgent. */
export function BillRow({ bill, hasStatus }: { bill: Bill; hasStatus?: boolean }): ReactElement {
  const today = useToday();
  const findings = useBillFindings(bill);
  const problem = bill.status === 'resolved' ? undefined : summarizeFindings(findings);
  const date = bill.serviceDate ? formatShortDate(bill.serviceDate, today) : 'No date';
  return (
    <ListRow
      title={getBillTitle(bill)}
      subtitle={[date, problem ?? describeDueDate(bill, today)].filter(Boolean).join(' · ')}
      amountBadge={
        hasStatus && (
          <Badge label={BILL_STATUS_LABELS[bill.status]} tone={STATUS_TONES[bill.status]} />
        )
      }
      amount={formatKnownMoney(bill.owedCents ?? bill.eobOwedCents)}
      onPress={() => openBill(bill.id)}
    />
  );
}
