import { findMisreadRoles, isBalanced, isCoherent, isPlausible, type Cells } from './cells';
import type { Header } from './headings';
import type { LabeledAmount, Row } from './reader-state';
import type { Role } from './roles';
import { hasLargestAmountAt, solveColumns, sumColumnAt } from './solve-columns';
import { listPrintedTotals } from './totals';

/** True when a column of the row is unexplained, because one heading was cut in two. */
function hasUnassignedColumn({ cells, amounts }: Row): boolean {
  // A unit price comes before the charge; further on, "Rate" is half of another heading.
  if (cells.planPaidCents && Object.keys(cells).indexOf('unitPrice') > 1) return true;
  const assignedCents = Object.values(cells).map(({ cents }) => cents);
  return (
    Boolean(cells.allowedCents) &&
    amounts.some(({ cents }) => cents !== 0 && !assignedCents.includes(cents))
  );
}

/** The order of wrapped headings is a guess, which the row's arithmetic must not contradict. */
function contradictsHeadings(row: Row): boolean {
  const isContradicted =
    !isCoherent(row.cells) || (!isBalanced(row.cells) && hasUnassignedColumn(row));
  return isContradicted && findMisreadRoles(row.cells).length === 0;
}

/** True when the headings placed few amounts in most rows, or placed them impossibly. */
function hasFailedReading(rows: Row[], header: Header | undefined): boolean {
  if (!header) return true;
  const wideRows = rows.filter(({ amounts }) => amounts.length > 2);
  const contradicting = header.isWrapped ? wideRows.filter(contradictsHeadings) : [];
  // One row that contradicts a guess outweighs rows that merely fail to confirm it.
  const isConfirmed = rows.some(({ cells }) => cells.planPaidCents && isBalanced(cells));
  if (contradicting.length > 0 && !isConfirmed) return true;
  const unassignedRows = wideRows.filter(({ cells }) => Object.keys(cells).length < 2);
  return new Set([...contradicting, ...unassignedRows]).size * 2 >= rows.length;
}

/** A row of totals fills every column, so it can fit headings that its sparse rows do not. */
function hasConsistentTotals(header: Header, labeledAmounts: LabeledAmount[]): boolean {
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
    header && !hasConsistentTotals(header, labeledAmounts) ? header : [],
  );
  const trusted = labeledAmounts.filter(({ header }) => !header || !failedHeaders.includes(header));
  for (const row of rows) {
    if (row.header?.isWrapped && !isPlausible(row.cells) && contradictsHeadings(row))
      row.cells = {};
  }
  for (const [header, tableRows] of failedTables) {
    const columnCount = tableRows[0]!.amounts.length;
    const isDense = columnCount > 1 && tableRows.every((row) => row.amounts.length === columnCount);
    const columns = isDense ? solveColumns(tableRows, trusted) : {};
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
