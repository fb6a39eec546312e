import { sumCents } from '../../money';
import { findMisreadRoles, isBalanced, isCoherent, isPlausible, type Cells } from './cells';
import type { Header } from './headings';
import type { LabeledAmount, Row } from './reader-state';
import type { Role } from './roles';
import { listPrintedTotals } from './totals';

/** The index of the column that holds each role. */
type Columns = Partial<Record<Role, number>>;

const TOTALED_ROLES: Role[] = ['billedCents', 'allowedCents', 'planPaidCents', 'youOweCents'];

function getCents(row: Row, column: number): number {
  return Math.abs(row.amounts[column]!.cents);
}

function sumColumnAt(rows: Row[], column: number): number {
  return sumCents(rows.map(({ amounts }) => amounts[column]!.cents));
}

function hasLargestAmountAt(row: Row, column: number): boolean {
  return row.amounts.every(({ cents }) => Math.abs(cents) <= getCents(row, column));
}

/** Gives each role the column whose sum equals its printed total. Equal columns count as one. */
function findTotaledColumns(rows: Row[], labeledAmounts: LabeledAmount[]): Columns {
  const sums = rows[0]!.amounts.map((_, column) => sumColumnAt(rows, column));
  const columns: Columns = {};
  // A reversal cancels its charge, which leaves sums that match by chance.
  if (rows.some(({ amounts }) => amounts[0]!.cents < 0)) return columns;
  for (const role of TOTALED_ROLES) {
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
  const columns = [...rows[0]!.amounts.keys()].filter(
    (column) => column !== billedColumn && column !== knownColumn,
  );
  const largestFirst = columns.sort(
    (first, second) => sumColumnAt(rows, second) - sumColumnAt(rows, first),
  );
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
    if (remainder !== undefined && pricedRows.length * 2 >= rows.length)
      return { allowed, remainder };
  }
  return undefined;
}

/** Takes the last column for the plan's payment if it leaves the printed share of another column. */
function findFinalPayment(rows: Row[], labeledAmounts: LabeledAmount[]): Columns {
  const [share] = listPrintedTotals(labeledAmounts, 'youOweCents');
  const sums = rows[0]!.amounts.map((_, column) => sumColumnAt(rows, column));
  const paidCents = sums[sums.length - 1]!;
  const allowedCents = sums.indexOf(paidCents + (share?.amount.cents ?? NaN), 1);
  const isConfirmed =
    allowedCents > 0 &&
    paidCents > 0 &&
    Boolean(share?.amount.cents) &&
    !rows[0]!.header?.endsWithShare;
  return isConfirmed ? { allowedCents, planPaidCents: sums.length - 1 } : {};
}

function findColumns(rows: Row[], labeledAmounts: LabeledAmount[]): Columns {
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

/** The order of wrapped headings is a guess, which the row's arithmetic must not contradict. */
function contradictsHeadings({ cells, amounts }: Row): boolean {
  // A role that heads two columns of different amounts shows that one heading was cut in two.
  const placedCents = Object.values(cells).map(({ cents }) => cents);
  const hasUnplacedAmount = amounts.some(
    ({ cents }) => cents !== 0 && !placedCents.includes(cents),
  );
  const isContradicted =
    !isCoherent(cells) || (hasUnplacedAmount && Boolean(cells.allowedCents) && !isBalanced(cells));
  return isContradicted && findMisreadRoles(cells).length === 0;
}

/** True when the headings placed few amounts in most rows, or placed them impossibly. */
function hasFailedReading(rows: Row[], header: Header | undefined): boolean {
  if (!header) return true;
  const failedRows = rows.filter(
    (row) =>
      row.amounts.length > 2 &&
      (Object.keys(row.cells).length < 2 || (header.isWrapped && contradictsHeadings(row))),
  );
  return failedRows.length * 2 >= rows.length;
}

/** A row of totals fills every column, so it can fit headings that its sparse rows do not. */
function hasSoundTotals(header: Header, labeledAmounts: LabeledAmount[]): boolean {
  const totals: Cells = Object.fromEntries(
    labeledAmounts
      .filter((labeled) => labeled.header === header)
      .map(({ role, amount }) => [role, amount]),
  );
  return isBalanced(totals) && isCoherent(totals);
}

function groupByHeader(rows: Row[]): Map<Header | undefined, Row[]> {
  const tables = new Map<Header | undefined, Row[]>();
  for (const row of rows) {
    const table = tables.get(row.header);
    if (table) table.push(row);
    else tables.set(row.header, [row]);
  }
  return tables;
}

/**
 * Fills the cells of tables whose headings are missing or scrambled, from the printed totals and
 * the arithmetic. Returns `labeledAmounts` without the totals that such headings labeled.
 */
export function inferColumns(rows: Row[], labeledAmounts: LabeledAmount[]): LabeledAmount[] {
  const unreadRows = rows.filter(({ header, cells }) => header ?? !cells.billedCents);
  const failedTables = [...groupByHeader(unreadRows)].filter(([header, tableRows]) =>
    hasFailedReading(tableRows, header),
  );
  const failedHeaders = failedTables.flatMap(([header]) =>
    header && !hasSoundTotals(header, labeledAmounts) ? header : [],
  );
  const trusted = labeledAmounts.filter(({ header }) => !header || !failedHeaders.includes(header));
  for (const row of rows) {
    if (row.header?.isWrapped && !isPlausible(row.cells) && contradictsHeadings(row))
      row.cells = {};
  }
  for (const [header, tableRows] of failedTables) {
    const columnCount = tableRows[0]!.amounts.length;
    const isDense = columnCount > 1 && tableRows.every((row) => row.amounts.length === columnCount);
    const columns = isDense ? findColumns(tableRows, trusted) : {};
    // Uneven rows below scrambled headings may be scrambled too, unless their total says otherwise.
    const hasChargeFirst =
      !header?.isWrapped ||
      listPrintedTotals(labeledAmounts, 'billedCents').some(
        ({ amount }) => amount.cents === sumColumnAt(tableRows, 0),
      );
    for (const row of tableRows) {
      if (header?.isWrapped) row.cells = {};
      for (const [role, column] of Object.entries(columns)) {
        if (column !== undefined) row.cells[role as Role] ??= row.amounts[column];
      }
      if (hasChargeFirst && hasLargestAmountAt(row, 0)) row.cells.billedCents ??= row.amounts[0];
    }
  }
  return trusted;
}
