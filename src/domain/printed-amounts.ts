import { parseAmount } from './money';

// A number with cents, or with a dollar sign. A bare integer may be a code, a date or a count.
const AMOUNT_PATTERN =
  /(?:\$ ?|\bS|\b)([\dOoIl][\dOoIl,]*\.[\dOoIl]{2})(?![\d])|\$ ?(\d[\d,]*\d|\d)/g;

/** Returns the magnitude of every dollar amount in `text`, allowing for OCR letter confusions. */
export function findPrintedAmounts(text: string): Set<number> {
  const amounts = new Set<number>();
  for (const [, withCents, wholeDollars = ''] of text.matchAll(AMOUNT_PATTERN)) {
    const printed = withCents ?? wholeDollars;
    if (!/\d/.test(printed)) continue;
    const cents = parseAmount(printed.replace(/[Oo]/g, '0').replace(/[Il]/g, '1'));
    if (cents !== null) amounts.add(cents);
  }
  return amounts;
}
