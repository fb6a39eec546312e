import type { CalendarDate } from '../../calendar-date';
import { sumCents } from '../../money';
import { isMisreadOf, type Amount } from '../text/amounts';
import { describeRow, type ServiceRow } from './describe-row';
import { removeLedgerEntries, removeUnmatchedCredits } from './ledger';
import type { LabeledAmount, StatementContent } from './reader-state';
import { CREDIT_ROLES, type Role } from './roles';
import { isSentence } from './row-text';
import { listPrintedTotals, sumColumn } from './totals';

const INFERRED_ROLES: Role[] = ['billedCents', 'allowedCents', 'planPaidCents', 'youOweCents'];

function sumCharges(rows: ServiceRow[]): number | undefined {
  return sumColumn(
    rows.map(({ cells }) => cells),
    'billedCents',
  );
}

function hasMisreadAmount(rows: ServiceRow[], total: Amount): boolean {
  const lineSumCents = sumCharges(rows);
  if (lineSumCents === undefined) return false;
  const excessCents = lineSumCents - total.cents;
  return (
    isMisreadOf(total, lineSumCents) ||
    rows.some(({ cells }) =>
      isMisreadOf(cells.billedCents!, cells.billedCents!.cents - excessCents),
    )
  );
}

/** Without readable headings, a column gets the role of the printed total that only its sum equals. */
function inferRoles(rows: ServiceRow[], labeledAmounts: LabeledAmount[]): void {
  const columnCount = rows[0]?.amounts.length ?? 0;
  if (columnCount > 1 && rows.every(({ amounts }) => amounts.length === columnCount)) {
    const sums = rows[0]!.amounts.map((_, column) =>
      sumCents(rows.map(({ amounts }) => amounts[column]!.cents)),
    );
    for (const role of INFERRED_ROLES) {
      const printed = listPrintedTotals(labeledAmounts, role).map(({ amount }) => amount.cents);
      const columns = sums.flatMap((cents, column) => (printed.includes(cents) ? [column] : []));
      if (columns.length === 1)
        rows.forEach((row) => (row.cells[role] ??= row.amounts[columns[0]!]));
    }
  }
  for (const { cells, amounts } of rows) {
    const isFirstLargest = amounts.every(
      ({ cents }) => Math.abs(cents) <= Math.abs(amounts[0]!.cents),
    );
    if (isFirstLargest) cells.billedCents ??= amounts[0];
  }
}

/** Of a unit price and an extended price, the charge is the second. */
function applyExtendedPrice({ cells, amounts, details }: ServiceRow): void {
  const [unitPrice, extended, product] = amounts;
  // A quantity with decimals, such as mileage, reads as an amount.
  if (
    product &&
    amounts.length === 3 &&
    Math.round((unitPrice!.cents * extended!.cents) / 100) === product.cents
  ) {
    cells.billedCents ??= product;
  }
  const isExtended =
    amounts.length === 2 && unitPrice!.cents * (details.units ?? 0) === extended!.cents;
  if (isExtended && (details.units! > 1 || !cells.billedCents) && extended!.cents > 0)
    cells.billedCents = extended;
}

/** Moves a last row that names no service and equals the sum of the others to the totals. */
function extractUnlabeledTotals(rows: ServiceRow[], labeledAmounts: LabeledAmount[]): void {
  const last = rows[rows.length - 1];
  if (!last?.cells.billedCents || last.details.isIdentified) return;
  const tableRows = rows.slice(0, -1).filter(({ header }) => header === last.header);
  // Laboratories print a footer on the line of totals, which alone fills every column.
  const isFooter =
    tableRows.length > 0 &&
    tableRows.every(
      ({ details, amounts }) => details.isIdentified && amounts.length < last.amounts.length,
    );
  if (!isFooter && !/^(?:totals?)?$/i.test(last.details.description)) return;
  const others = isFooter ? tableRows : rows.slice(0, -1);
  if (others.length === 0 && labeledAmounts.some(({ role }) => role === 'billedCents')) return;
  if (others.length > 0 && sumCharges(others) !== last.cells.billedCents.cents) return;
  rows.pop();
  for (const [role, amount] of Object.entries(last.cells)) {
    labeledAmounts.push({
      role: role as Role,
      amount,
      isTotal: true,
      isSubtotal: false,
      leadText: '',
    });
  }
}

/** A wrapped sentence can hold a date and an amount, like a row outside a table. */
function isServiceDescription(description: string): boolean {
  return description !== '' && !isSentence(description);
}

/** Returns the rows that are services whatever the totals say. */
function listCertainRows(rows: ServiceRow[]): ServiceRow[] {
  const hasIdentifiedRow = rows.some(({ details }) => details.isIdentified);
  const hasTable = rows.some(({ header }) => header);
  return rows.filter(({ header, details, amounts, cells }) => {
    if (details.code) return true;
    // Only a sentence has a period after its date.
    if (amounts.length === 1 && details.description.endsWith(' .')) return false;
    if (details.isIdentified && (header || isServiceDescription(details.description))) return true;
    return header
      ? (amounts.length > 1 && cells.billedCents !== undefined) || !hasIdentifiedRow
      : amounts.length > 2 && !hasTable;
  });
}

/** A bare "Total" below a payment or a discount is the balance, not the charges. */
function relabelFinalTotal(labeledAmounts: LabeledAmount[]): LabeledAmount[] {
  const creditIndex = labeledAmounts.findIndex(
    ({ role, isTotal }) => CREDIT_ROLES.includes(role) && !isTotal,
  );
  return labeledAmounts.map((labeled, index) => {
    const isFinal =
      creditIndex >= 0 &&
      index > creditIndex &&
      labeled.role === 'generic' &&
      labeled.isTotal &&
      !labeled.isSubtotal;
    return isFinal ? { ...labeled, role: 'balance' } : labeled;
  });
}

/** Returns the rows that are services, and the labeled amounts including any unlabeled totals. */
export function selectServiceRows(
  content: StatementContent,
  anchorDate: CalendarDate | undefined,
): { rows: ServiceRow[]; labeledAmounts: LabeledAmount[] } {
  const labeledAmounts = relabelFinalTotal(content.labeledAmounts);
  const rows = removeLedgerEntries(
    content.rows.map((row) => Object.assign(row, { details: describeRow(row, anchorDate) })),
  );
  inferRoles(
    rows.filter(({ header, cells, amounts }) =>
      header
        ? amounts.length > 2 && Object.keys(cells).join() === 'billedCents'
        : !cells.billedCents,
    ),
    labeledAmounts,
  );
  rows.forEach(applyExtendedPrice);
  extractUnlabeledTotals(rows, labeledAmounts);

  // Other text with an amount counts as a line only when the printed total confirms it.
  const printed = listPrintedTotals(labeledAmounts, 'billedCents').map(({ amount }) => amount);
  const selections = [
    removeUnmatchedCredits(listCertainRows(rows)),
    rows,
    rows.filter(({ details }) => details.isIdentified),
    rows.filter(({ details }) => details.code),
  ];
  const confirmed = selections.find((selection) => {
    const lineSumCents = sumCharges(selection);
    return printed.some(({ cents }) => cents === lineSumCents);
  });
  // Rows that miss the total only by a typical misreading are kept, so that the user is warned.
  const isMisread =
    selections[0]!.length === 0 && printed.some((total) => hasMisreadAmount(rows, total));
  return { rows: confirmed ?? (isMisread ? rows : selections[0]!), labeledAmounts };
}
