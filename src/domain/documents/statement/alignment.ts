import type { Amount } from '../text/amounts';
import { assignRoles, isBalanced, isCoherent, isPlausible, type Cells } from './cells';
import type { Row } from './reader-state';
import type { Role } from './roles';
import { alignUnequal } from './unequal-rows';

function scoreCells(cells: Cells): number {
  return Number(isPlausible(cells)) + Number(isCoherent(cells)) + Number(isBalanced(cells));
}

function alignUnequalRow(readings: Role[][], amounts: Amount[]): Cells {
  const distinct = readings.filter((roles) => new Set(roles).size === roles.length);
  // With amounts to spare, a repeated role is more likely two columns than one.
  const hasSpareAmounts = readings.every(({ length }) => length < amounts.length);
  const longest = (distinct.length > 0 && !hasSpareAmounts ? distinct : readings).reduce(
    (best, roles) => (roles.length > best.length ? roles : best),
  );
  const cells = Object.entries(alignUnequal(longest, amounts));
  return Object.fromEntries(cells.map(([role, amount]) => [role, { ...amount, isInferred: true }]));
}

/**
 * Gives each of a row's `amounts` its role, by the reading that fits the arithmetic best.
 * `modelRow` is an earlier row that added up: its reading wins a tie, and a shorter row lacks a cell.
 */
export function alignAmounts(
  readings: Role[][],
  amounts: Amount[],
  modelRow?: Pick<Row, 'cells' | 'amounts'>,
): Cells {
  const candidates = readings
    .filter((roles) => roles.length === amounts.length)
    .map((roles) => assignRoles(roles, amounts));
  if (candidates.length === 0) return alignUnequalRow(readings, amounts);
  const getRank = (cells: Cells): number =>
    Object.keys(cells).length * 8 +
    scoreCells(cells) * 2 +
    Number(Object.keys(cells).join() === Object.keys(modelRow?.cells ?? {}).join());
  const best = candidates.reduce((first, second) =>
    getRank(second) > getRank(first) ? second : first,
  );
  const isShort = amounts.length < (modelRow?.amounts.length ?? 0) && !isBalanced(best);
  return isShort ? alignUnequalRow(readings, amounts) : best;
}

function splitIntoRows(amounts: Amount[], columnCount: number, isColumnMajor: boolean): Amount[][] {
  const rowCount = amounts.length / columnCount;
  return Array.from({ length: rowCount }, (_, row) =>
    Array.from(
      { length: columnCount },
      (_, column) => amounts[isColumnMajor ? column * rowCount + row : row * columnCount + column]!,
    ),
  );
}

/**
 * Splits amounts that arrived one per line into rows. They may run across or down the table;
 * returns no rows when neither order is plausible.
 */
export function alignAmountBlock(readings: Role[][], amounts: Amount[]): Cells[] {
  const candidates = readings
    .filter((roles) => amounts.length % roles.length === 0)
    .flatMap((roles) =>
      [false, true].map((isColumnMajor) =>
        splitIntoRows(amounts, roles.length, isColumnMajor).map((row) => assignRoles(roles, row)),
      ),
    )
    .filter((rows) => rows.every(isPlausible));
  const getRank = (rows: Cells[]): number =>
    Object.keys(rows[0]!).length + rows.filter(isBalanced).length / rows.length;
  return candidates.reduce<Cells[]>(
    (best, rows) => (best.length === 0 || getRank(rows) > getRank(best) ? rows : best),
    [],
  );
}
