import type { LineItemDraft } from '../bill';

type AmountKey = 'billedCents' | 'allowedCents' | 'planPaidCents' | 'youOweCents';

export type IndexedLine = { line: LineItemDraft; index: number };

export function getSignedCents(line: Pick<LineItemDraft, 'isCredit'>, cents: number): number {
  return line.isCredit ? 0 - cents : cents;
}

/** Returns the net of `key` over `lines`; null when `lines` is empty or a line lacks the amount. */
export function sumLineAmounts(lines: readonly LineItemDraft[], key: AmountKey): number | null {
  let totalCents = 0;
  for (const line of lines) {
    const cents = line[key];
    if (cents === null) return null;
    totalCents += getSignedCents(line, cents);
  }
  return lines.length > 0 ? totalCents : null;
}

/** Identifies one service on one day. A line without a date takes `billDate`. */
export function getServiceKey(line: LineItemDraft, billDate: string | null): string {
  const service = line.code?.trim() || line.description.trim();
  return [service, line.modifier?.trim(), line.serviceDate ?? billDate].join('|').toUpperCase();
}

/** Returns the charges that remain after each credit cancels the one charge that it reverses. */
export function listActiveLines(
  lines: readonly LineItemDraft[],
  billDate: string | null,
): IndexedLine[] {
  const chargesByKey = new Map<string, IndexedLine[]>();
  lines.forEach((line, index) => {
    if (line.isCredit) return;
    const key = `${getServiceKey(line, billDate)}|${line.billedCents}`;
    const charges = chargesByKey.get(key) ?? [];
    charges.push({ line, index });
    chargesByKey.set(key, charges);
  });
  for (const credit of lines.filter((line) => line.isCredit)) {
    const charges = chargesByKey.get(`${getServiceKey(credit, billDate)}|${credit.billedCents}`);
    // An adjusted claim lists the old and the new decision; the payment tells them apart.
    const index = charges?.findIndex(({ line }) => line.planPaidCents === credit.planPaidCents);
    charges?.splice(Math.max(0, index ?? 0), 1);
  }
  return [...chargesByKey.values()].flat().sort((first, second) => first.index - second.index);
}
