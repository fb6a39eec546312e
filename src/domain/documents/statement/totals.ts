import { sumCents } from '../../money';
import type { Amount } from '../text/amounts';
import type { LabeledAmount, Row } from './reader-state';
import { CREDIT_ROLES, type Role } from './roles';

/** Returns the printed amounts that could be the statement's total of `role`. */
export function listPrintedTotals(labeledAmounts: LabeledAmount[], role: Role): LabeledAmount[] {
  const named = labeledAmounts.filter((labeled) => labeled.role === role);
  const totals = named.filter(({ isSubtotal }) => !isSubtotal);
  if (totals.length > 0 || role !== 'billedCents') return totals.length > 0 ? totals : named;
  const unnamed = labeledAmounts.filter((labeled) => labeled.role === 'generic');
  // After a subtotal and payments, a bare "Total" is the balance rather than the charges.
  const subtotals = unnamed.filter(({ isSubtotal, isTotal }) => isSubtotal && !isTotal);
  if (subtotals.length === 1) return subtotals;
  const bareTotals = unnamed.filter(({ isTotal, isSubtotal }) => isTotal && !isSubtotal);
  return bareTotals.length > 0 ? bareTotals : [...named, ...subtotals];
}

/**
 * Selects the total among `candidates`, which repeat it or split it by claim or department.
 * Returns undefined when they disagree and the arithmetic does not settle it.
 */
export function selectTotal(
  candidates: LabeledAmount[],
  lineSumCents?: number,
): Amount | undefined {
  const amounts = candidates.map(({ amount }) => amount);
  const [first] = amounts;
  if (!first) return undefined;
  const largest = amounts.reduce((best, amount) => (amount.cents > best.cents ? amount : best));
  const partsCents = amounts.map(({ cents }) => cents).filter((cents) => cents !== largest.cents);
  // A grand total outranks one claim's, even when only that claim's lines were read.
  if (
    partsCents.length > 1 &&
    [partsCents, [...new Set(partsCents)]].some((parts) => sumCents(parts) === largest.cents)
  )
    return largest;
  const confirmed = amounts.find(({ cents }) => cents === lineSumCents);
  if (confirmed) return confirmed;
  const candidateSumCents = sumCents(amounts.map(({ cents }) => cents));
  if (candidateSumCents === lineSumCents) return { ...first, cents: candidateSumCents };
  // Each claim may print its total twice: in its table, and below it.
  if (sumCents([...new Set(amounts.map(({ cents }) => cents))]) === lineSumCents)
    return { ...first, cents: lineSumCents };
  if (amounts.every(({ cents }) => cents === first.cents)) {
    return candidates[0]!.isSubtotal && candidates[0]!.isTotal ? undefined : first;
  }
  // Each visit's table has its own row of totals, and the labels outside them are the statement's.
  const outside = candidates.filter(({ header }) => !header);
  if (outside.length > 1 && outside.length < candidates.length) return selectTotal(outside);
  const totals = candidates.filter(({ isTotal, amount }) => isTotal && !amount.isInferred);
  return totals.length < candidates.length ? selectTotal(totals) : undefined;
}

/** Returns the net of `role` over `cellRows`; undefined when there is no row or a row lacks it. */
export function sumColumn(
  cellRows: Partial<Record<Role, Amount>>[],
  role: Role,
): number | undefined {
  let totalCents = 0;
  for (const cells of cellRows) {
    const amount = cells[role];
    if (!amount) return undefined;
    totalCents +=
      (cells.billedCents?.cents ?? 0) < 0 ? -Math.abs(amount.cents) : Math.abs(amount.cents);
  }
  return cellRows.length > 0 ? totalCents : undefined;
}

export function sumCharges(rows: Row[]): number | undefined {
  return sumColumn(
    rows.map(({ cells }) => cells),
    'billedCents',
  );
}

/** Returns the sum of the printed payments and discounts. */
export function sumCredits(labeledAmounts: LabeledAmount[]): number {
  return sumCents(
    CREDIT_ROLES.map((role) =>
      Math.abs(selectTotal(listPrintedTotals(labeledAmounts, role))?.cents ?? 0),
    ),
  );
}
