import type { Bill, LineFlag, LineItemDraft } from '@/domain/bill';
import type { BillFinding } from '@/domain/bills';
import { countDaysBetween, formatShortDate, type CalendarDate } from '@/domain/calendar-date';
import { formatMoney, sumCents } from '@/domain/money';
import { formatCount } from '@/domain/plural';

export const LINE_FLAG_LABELS: Record<LineFlag, string> = {
  none: 'Looks right',
  duplicate: 'Duplicate',
  overcharge: 'Overcharge',
  unbundled: 'Split into parts',
  coding: 'Wrong code',
};

export function formatKnownMoney(cents: number | null): string {
  return cents === null ? '—' : formatMoney(cents);
}

/** Returns a list row's few words: the gap to the EOB, unless duplicates explain all of it. */
export function summarizeFindings(findings: readonly BillFinding[]): string | undefined {
  const problems = findings.filter(({ severity }) => severity !== 'info');
  const duplicates = problems.filter(({ kind }) => kind === 'duplicate');
  const gapCents = problems.find(({ kind }) => kind === 'above_eob')?.amountCents ?? 0;
  if (gapCents > sumCents(duplicates.map(({ amountCents }) => amountCents)))
    return `${formatMoney(gapCents)} over your EOB`;
  if (duplicates.length > 0) return formatCount(duplicates.length, 'possible duplicate');
  return problems.length > 0 ? `${formatCount(problems.length, 'thing')} to check` : undefined;
}

export function describeDueDate(
  { dueDate, status }: Bill,
  today: CalendarDate,
): string | undefined {
  if (dueDate === null || status === 'resolved') return undefined;
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return 'Due today';
  return `${dayCount < 0 ? 'Was due' : 'Due'} ${formatShortDate(dueDate, today)}`;
}

export function getLineTitle({ description, code }: LineItemDraft): string {
  return description || (code ? `Code ${code}` : 'Service');
}

/** Lists the line's code, quantity and share, and its date when that is not `billDate`. */
export function describeLine(
  line: LineItemDraft,
  billDate: CalendarDate | null,
  today: CalendarDate,
): string {
  const { code, modifier, description, serviceDate, units, youOweCents, isCredit } = line;
  return [
    description ? [code, modifier].filter(Boolean).join('-') : modifier,
    serviceDate !== null && serviceDate !== billDate && formatShortDate(serviceDate, today),
    units > 1 && `× ${units}`,
    youOweCents !== null && !isCredit && `Your share ${formatMoney(youOweCents)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
