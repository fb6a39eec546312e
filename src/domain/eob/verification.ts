import type { LineAmounts } from '../documents';
import { EOB_AMOUNT_KEYS, type EobAmountKey } from './types';

/** Returns the values of `key` that follow from `known`, the verified amounts of the same line. */
function listDerivedAmounts(key: EobAmountKey, known: LineAmounts): number[] {
  // NaN stands for an unknown operand: a result that depends on it equals no amount.
  const {
    billedCents = NaN,
    allowedCents = NaN,
    planPaidCents = NaN,
    youOweCents = NaN,
    discountCents = NaN,
  } = known;
  switch (key) {
    case 'billedCents':
      return [allowedCents + discountCents];
    case 'allowedCents':
      return [planPaidCents + youOweCents, billedCents - discountCents];
    case 'planPaidCents':
      return [allowedCents - youOweCents];
    case 'youOweCents':
      return [allowedCents - planPaidCents, billedCents - planPaidCents];
  }
}

/**
 * Returns the keys of `suggested` whose amounts are neither in `printedAmounts` nor derived from
 * the line's other verified amounts. The amounts of `parsed` count as verified.
 */
export function findUnverifiedKeys(
  parsed: LineAmounts,
  suggested: LineAmounts,
  printedAmounts: ReadonlySet<number>,
): EobAmountKey[] {
  const known = { ...parsed };
  const isPending = (key: EobAmountKey): boolean =>
    suggested[key] !== undefined && known[key] === undefined;

  for (const key of EOB_AMOUNT_KEYS.filter(isPending)) {
    if (printedAmounts.has(Math.abs(suggested[key] ?? NaN))) known[key] = suggested[key];
  }
  for (const key of EOB_AMOUNT_KEYS.filter(isPending)) {
    const cents = suggested[key] ?? NaN;
    const isBilledLessDiscount =
      key === 'allowedCents' &&
      cents !== 0 &&
      printedAmounts.has(Math.abs((known.billedCents ?? NaN) - cents));
    if (isBilledLessDiscount || listDerivedAmounts(key, known).includes(cents)) known[key] = cents;
  }
  return EOB_AMOUNT_KEYS.filter(isPending);
}
