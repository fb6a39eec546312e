import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { getBillTitle, type Bill } from '@/domain/bill';
import { formatDate, type CalendarDate } from '@/domain/calendar-date';
import type { ParsedStatement } from '@/domain/documents';
import { useBillsWithLines } from '@/hooks/bills';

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

function isSameVisit(bill: Bill, { provider = '', totalBilledCents }: ParsedStatement): boolean {
  const getFirstWord = (name: string): string | undefined =>
    /\p{L}{3,}/u.exec(name.toLowerCase())?.[0];
  return (
    bill.totalCents === totalBilledCents ||
    (provider !== '' && getFirstWord(provider) === getFirstWord(bill.provider))
  );
}

type MatchProps = { statement: ParsedStatement; serviceDate: CalendarDate };

/** Offers the saved bill of the same visit, so that a bill and its EOB are not counted twice. */
export function MatchingBillNotice({ statement, serviceDate }: MatchProps): ReactElement | null {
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
      action={{ label: 'Add to that bill', onPress: () => router.setParams({ id: bill.id }) }}
    />
  );
}
