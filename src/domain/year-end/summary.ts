import { countDaysBetween, formatDate, type CalendarDate } from '../calendar-date';
import { formatMoneyShort } from '../money';
import { formatCount } from '../plural';
import type { FsaStatus } from './fsa';
import type { YearEndOutlook } from './outlook';

export type YearEndSummary = { caption: string; amountCents: number; sentence: string };

/** Formats the time until `date` as `21 days left`, `Today` or `Passed`. */
export function formatTimeLeft(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return 'Passed';
  return dayCount === 0 ? 'Today' : `${formatCount(dayCount, 'day')} left`;
}

function describeFsa(fsa: FsaStatus): string {
  if (fsa.balanceCents === 0) return 'You have used all of it.';
  const carryover = formatMoneyShort(fsa.carryoverCents);
  if (fsa.expiringCents === 0)
    return `All ${carryover} of your FSA carries over to the next plan year.`;
  const carryoverNote = fsa.carryoverCents > 0 ? ` The other ${carryover} carries over.` : '';
  const spendDate = formatDate(fsa.spendDeadline);
  const claimDate = formatDate(fsa.claimDeadline);
  const isRuleKnown = fsa.rule !== null && !fsa.isCarryoverLimitUnknown;
  const note = isRuleKnown
    ? carryoverNote
    : ' Your plan may allow more time or a carryover, so ask.';
  switch (fsa.phase) {
    case 'spending':
      return `Use it by ${spendDate}, or you lose it.${note}`;
    case 'claiming':
      return `New care no longer counts. Claim care you got by ${spendDate}, and file by ${claimDate}.${note}`;
    case 'closed':
      return `The filing date, ${claimDate}, has passed.${note}`;
  }
}

/** Words the answer that leads the result. */
export function summarizeOutlook(outlook: YearEndOutlook): YearEndSummary {
  const { fsa, hsa, planStatus, resetDate } = outlook;
  if (fsa) {
    const isForfeited = fsa.phase === 'closed' && fsa.expiringCents > 0;
    const caption = isForfeited ? 'FSA money probably lost' : 'FSA money at risk';
    return { caption, amountCents: fsa.expiringCents, sentence: describeFsa(fsa) };
  }
  const reason = hsa ? 'HSA money never expires.' : 'You have no FSA money to lose.';
  const verb = planStatus === 'ended' ? 'reset' : 'resets';
  const sentence = `${reason} Your deductible ${verb} on ${formatDate(resetDate)}.`;
  return { caption: 'Money at risk', amountCents: 0, sentence };
}
