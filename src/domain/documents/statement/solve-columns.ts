import { sumCents } from '../../money';
import type { LabeledAmount, Row } from './reader-state';
import { CLAIM_ROLES, type Role } from './roles';
import { listPrintedTotals } from './totals';

/** The index of the column that holds each role. */
type Columns = Partial<Record<Role, number>>;

function getCents(row: Row, column: number): number {
  return Math.abs(row.amounts[column]!.cents);
}

export function sumColumnAt(rows: Row[], column: number): number {
  return sumCents(rows.map(({ amounts }) => amounts[column]!.cents));
}

function sumEachColumn(rows: Row[]): number[] {
  return rows[0]!.amounts.map((_, column) => sumColumnAt(rows, column));
}

export function hasLargestAmountAt(row: Row, column: number): boolean {
  return row.amounts.every(({ cents }) => Math.abs(cents) <= getCents(row, column));
}

/** Gives each role the column whose sum equals its printed total. Equal columns count as one. */
function findTotaledColumns(rows: Row[], labeledAmounts: LabeledAmount[]): Columns {
  const sums = sumEachColumn(rows);
  const columns: Columns = {};
  // A reversal cancels its charge, which leaves sums that match by chance.
  if (rows.some(({ amounts }) => amounts[0]!.cents < 0)) return columns;
  for (const role of CLAIM_ROLES) {
    const printed = listPrintedTotals(labeledAmounts, role).map(({ amount }) => amount.cents);
    const [column, ...others] = [...sums.keys()].filter((index) => printed.includes(sums[index]!));
    if (column === undefined) continue;
    const isOnlyMatch = others.every((other) =>
      rows.every((row) => getCents(row, other) === getCents(row, column)),
    );
    if (isOnlyMatch) columns[role] = others.pop() ?? column;
  }
  return columns;
}

/**
 * Given the column of the plan's payment or of the patient's share, finds the other one and the
 * allowed amount that they add up to. A smaller sum would be one of the share's own parts.
 */
function findRemainder(
  rows: Row[],
  billedColumn: number,
  knownColumn: number,
): { allowed: number; remainder: number } | undefined {
  // Where the patient owes every charge, a column that repeats them may be the amount not covered.
  if (rows.every((row) => getCents(row, knownColumn) === getCents(row, billedColumn)))
    return undefined;
  const columns = [...rows[0]!.amounts.keys()].filter(
    (column) => column !== billedColumn && column !== knownColumn,
  );
  const sums = sumEachColumn(rows);
  const largestFirst = columns.sort((first, second) => sums[second]! - sums[first]!);
  for (const allowed of largestFirst) {
    // Nothing is allowed on a denied line, and the patient may owe its whole charge.
    const pricedRows = rows.filter((row) => getCents(row, allowed) > 0);
    const remainder = largestFirst.find(
      (column) =>
        column !== allowed &&
        pricedRows.every(
          (row) => getCents(row, allowed) === getCents(row, knownColumn) + getCents(row, column),
        ),
    );
    // Only the charge and its discount can exceed the allowed amount.
    const isLargestPart = pricedRows.every((row) => {
      const discountCents = getCents(row, billedColumn) - getCents(row, allowed);
      return columns.every(
        (column) =>
          getCents(row, column) <= getCents(row, allowed) ||
          getCents(row, column) === discountCents,
      );
    });
    if (remainder !== undefined && isLargestPart && pricedRows.length * 2 >= rows.length)
      return { allowed, remainder };
  }
  return undefined;
}

/** Takes the last column for the plan's payment if it leaves the printed share of another column. */
function findFinalPayment(rows: Row[], labeledAmounts: LabeledAmount[]): Columns {
  const [share] = listPrintedTotals(labeledAmounts, 'youOweCents');
  const sums = sumEachColumn(rows);
  const paidCents = sums[sums.length - 1]!;
  const allowedCents = sums.indexOf(paidCents + (share?.amount.cents ?? NaN), 1);
  const isConfirmed =
    allowedCents > 0 &&
    paidCents > 0 &&
    Boolean(share?.amount.cents) &&
    !rows[0]!.header?.endsWithShare;
  return isConfirmed ? { allowedCents, planPaidCents: sums.length - 1 } : {};
}

/** Finds the columns of `rows`, which all have the same number of amounts, without their headings' order. */
export function solveColumns(rows: Row[], labeledAmounts: LabeledAmount[]): Columns {
  const { header, amounts } = rows[0]!;
  const columns = findTotaledColumns(rows, labeledAmounts);
  columns.billedCents = [columns.billedCents, 0].find(
    (column) => column !== undefined && rows.every((row) => hasLargestAmountAt(row, column)),
  );
  const hasAllowedColumn = header?.readings.some((roles) => roles.includes('allowedCents'));
  if (!hasAllowedColumn || columns.billedCents === undefined) return columns;

  // The last column is not the share when its sum misses the printed share.
  const isShareLast =
    header?.endsWithShare && listPrintedTotals(labeledAmounts, 'youOweCents').length === 0;
  const youOweCents = columns.youOweCents ?? (isShareLast ? amounts.length - 1 : undefined);
  const knownColumn = youOweCents ?? columns.planPaidCents;
  const found =
    knownColumn === undefined ? undefined : findRemainder(rows, columns.billedCents, knownColumn);
  if (!found) return { ...findFinalPayment(rows, labeledAmounts), ...columns };
  const planPaidCents = youOweCents === undefined ? knownColumn : found.remainder;
  return { allowedCents: found.allowed, planPaidCents, youOweCents, ...columns };
}
