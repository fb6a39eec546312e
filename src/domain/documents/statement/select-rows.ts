import type { CalendarDate } from '../../calendar-date';
import { isMisreadOf, type Amount } from '../text/amounts';
import { isBalanced } from './cells';
import { isServiceDescription, listCertainRows } from './certain-rows';
import { describeRow, fillOmittedDates, type ServiceRow, type Services } from './describe-row';
import { inferColumns } from './infer-columns';
import { removeLedgerEntries, removeUnmatchedCredits } from './ledger';
import type { LabeledAmount, StatementContent } from './reader-state';
import { CREDIT_ROLES, OWED_ROLES } from './roles';
import { separateSummaryRows } from './summary-rows';
import { listPrintedTotals, sumCharges, sumCredits } from './totals';

const MAX_ROW_LENGTH_COUNT = 2;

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

/** Rows of many different lengths, without headings or at one cell per line, were read out of order. */
function removeScrambledCharges(rows: ServiceRow[]): void {
  const unalignedRows = rows.filter(({ header, amounts, cells, text }) =>
    header
      ? text.endsWith('\n') && header.readings[0]!.includes('allowedCents')
      : amounts.length > 1 && Object.keys(cells).length < 2,
  );
  if (new Set(unalignedRows.map(({ amounts }) => amounts.length)).size > MAX_ROW_LENGTH_COUNT)
    for (const row of unalignedRows) if (!isBalanced(row.cells)) row.cells = {};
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

/** Where no total of charges is printed, it is the amount due before the credits. */
function listImpliedCharges(labeledAmounts: LabeledAmount[]): number[] {
  const creditCents = sumCredits(labeledAmounts);
  // Without a credit, a stub that repeats the amount due would confirm itself as a line.
  if (creditCents === 0) return [];
  return labeledAmounts
    .filter(({ role }) => OWED_ROLES.includes(role))
    .map(({ amount }) => amount.cents + creditCents);
}

/** Returns the rows that are services, and the labeled amounts including any unlabeled totals. */
export function selectServiceRows(
  content: StatementContent,
  anchorDate: CalendarDate | undefined,
): Services {
  const entries = removeLedgerEntries(
    content.rows.map((row) => Object.assign(row, { details: describeRow(row, anchorDate) })),
  );
  fillOmittedDates(entries);
  const trustedAmounts = inferColumns(entries, relabelFinalTotal(content.labeledAmounts));
  entries.forEach(applyExtendedPrice);
  const { rows, labeledAmounts } = separateSummaryRows(entries, trustedAmounts);

  // Other text with an amount counts as a line only when the printed total confirms it.
  const printed = listPrintedTotals(labeledAmounts, 'billedCents').map(({ amount }) => amount);
  const certainRows = listCertainRows(rows);
  const selections = [
    certainRows,
    rows,
    removeUnmatchedCredits(rows.filter(({ details }) => isServiceDescription(details.description))),
    rows.filter(({ header }) => header),
    rows.filter(({ details }) => details.isIdentified),
    rows.filter(({ details }) => details.code),
  ];
  const totals =
    printed.length > 0 ? printed.map(({ cents }) => cents) : listImpliedCharges(labeledAmounts);
  const confirmed = selections.find((selection) => totals.includes(sumCharges(selection) ?? NaN));
  if (confirmed) return { rows: confirmed, labeledAmounts };
  removeScrambledCharges(rows);
  // Rows that miss the total only by a typical misreading are kept, so that the user is warned.
  const isMisread =
    certainRows.length === 0 && printed.some((total) => hasMisreadAmount(rows, total));
  return { rows: isMisread ? rows : certainRows, labeledAmounts };
}
