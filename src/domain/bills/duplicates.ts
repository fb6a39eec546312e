import type { LineItemDraft } from '../bill';
import { formatMoney, sumCents } from '../money';
import { getLineName, type BillFinding } from './finding';
import { getServiceKey, listActiveLines, type IndexedLine } from './line-amounts';

/** Groups the lines that share a code, a modifier and a date, and are not reversed or dismissed. */
export function groupDuplicateLines(
  lines: readonly LineItemDraft[],
  billDate: string | null,
): IndexedLine[][] {
  const groups = new Map<string, IndexedLine[]>();
  for (const entry of listActiveLines(lines, billDate)) {
    if (!entry.line.code?.trim()) continue;
    const key = getServiceKey(entry.line, billDate);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()].filter(
    (group) => group.length > 1 && group.some(({ line }) => line.flag !== 'none'),
  );
}

function describeDuplicate(group: IndexedLine[]): BillFinding {
  // The largest charge is assumed genuine, so that the amount is never overstated.
  const [original, ...copies] = group
    .map(({ line }) => line)
    .sort((first, second) => second.billedCents - first.billedCents);
  const amountCents = sumCents(copies.map((line) => line.billedCents));
  const frequency = group.length === 2 ? 'twice' : `${group.length} times`;
  return {
    kind: 'duplicate',
    severity: 'error',
    title: `${formatMoney(amountCents)} may be a duplicate charge`,
    explanation: `${getLineName(original!)} is listed ${frequency} on the same day.`,
    nextStep: 'If you had it only once, ask the billing office to remove the extra charge.',
    amountCents,
    savingsCents: sumCents(copies.map((line) => line.youOweCents ?? line.billedCents)),
    lineIndexes: group.map(({ index }) => index),
  };
}

export function checkDuplicates(
  lines: readonly LineItemDraft[],
  billDate: string | null,
): BillFinding[] {
  return groupDuplicateLines(lines, billDate).map(describeDuplicate);
}
