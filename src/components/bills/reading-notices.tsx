import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { getBillTitle, type Bill } from '@/domain/bill';
import { formatDate, type CalendarDate } from '@/domain/calendar-date';
import type { ParsedStatement } from '@/domain/documents';
import { formatCount } from '@/domain/plural';
import { useBillsWithLines } from '@/hooks/bills';

const MAX_NAMED_LINES = 10;

/** Says what was read from a document, and what could not be. */
export function ReadingNotices({ statement }: { statement: ParsedStatement }): ReactElement {
  const { warnings, lines, totalBilledCents, youOweCents } = statement;
  if (warnings.length > 0) {
    return (
      <Notice
        title="Some amounts need a second look"
        message={warnings.map(({ message }) => message).join(' ')}
      />
    );
  }
  if (lines.length === 0 && totalBilledCents === undefined && youOweCents === undefined) {
    return (
      <Notice
        title="No amounts could be read"
        message="Your document is saved. Type its amounts below."
      />
    );
  }
  return (
    <Notice
      tone="primary"
      icon="scan"
      title="Read from your document"
      message="Check each amount before you save. Anything unclear was left blank."
    />
  );
}

/** Names the lines whose charge could not be read, since they are not saved. */
export function OmittedLinesNotice({
  statement,
}: {
  statement: ParsedStatement;
}): ReactElement | null {
  const names = statement.lines
    .filter((line) => line.billedCents === undefined)
    .map((line) => line.description || line.code || 'a line');
  if (names.length === 0) return null;
  return (
    <Notice
      title={`${formatCount(names.length, 'line')} left out`}
      message={`The amount wasn’t clear for: ${names.slice(0, MAX_NAMED_LINES).join('; ')}. Add what’s missing after you save.`}
    />
  );
}

function isSameVisit(bill: Bill, { provider = '', totalBilledCents }: ParsedStatement): boolean {
  const getFirstWord = (name: string): string | undefined =>
    /\p{L}{3,}/u.exec(name.toLowerCase())?.[0];
  return (
    bill.totalCents === totalBilledCents ||
    (provider !== '' && getFirstWord(provider) === getFirstWord(bill.provider))
  );
}

type MatchProps = {
  statement: ParsedStatement;
  serviceDate: CalendarDate;
  onSelect: (billId: string) => void;
};

/** Offers the saved bill of the same visit, so that a bill and its EOB are not counted twice. */
export function MatchingBillNotice({
  statement,
  serviceDate,
  onSelect,
}: MatchProps): ReactElement | null {
  const bill = useBillsWithLines(serviceDate, serviceDate).find((saved) =>
    isSameVisit(saved, statement),
  );
  if (!bill) return null;
  return (
    <Notice
      tone="blue"
      icon="link"
      title="Is this the same visit?"
      message={`You already have ${getBillTitle(bill)} on ${formatDate(serviceDate)}. Keep them together to compare them.`}
      action={{ label: 'Add to that bill', onPress: () => onSelect(bill.id) }}
    />
  );
}
