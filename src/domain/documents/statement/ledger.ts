import { classifyLabel } from './roles';
import type { ServiceRow } from './describe-row';

const LEDGER_WORD_PATTERN = /pay|pmt|paid|adj|discount|write|balance|credit|contractual/i;
/** A transfer, a refund, a claim sent to the insurer, a payer's balance, or the due date above an amount. */
const NON_SERVICE_PATTERN =
  /^(?:balance )?transfer(?:red)? (?:to|from) (?:pat|pt|ins|guarantor|self)|\brefund\b|\b(?:pri\w*|sec\w*|ins\w*) claim\b|\bclaim (?:filed|sent|submitted)|^(?:(?:please )?(?:pay|due)(?: by| date| before)?|insurance|patient|guarantor)$/i;
/** A total that is printed beside a service's code, in the next column of the page. */
const TOTAL_PATTERN = /^total (?:covered|charges?|allowed|paid)$/i;
/** The headings of a balance that is split by its age. */
const AGING_PATTERN = /\b(?:31 ?- ?60|61 ?- ?90|over (?:60|90|120))\b(?! min)/i;

function hasLedgerDescription({ details: { description }, amounts }: ServiceRow): boolean {
  if (NON_SERVICE_PATTERN.test(description) || AGING_PATTERN.test(description)) return true;
  if (!LEDGER_WORD_PATTERN.test(description)) return false;
  if (
    amounts[0]!.cents < 0 &&
    /discount|adj|write/i.test(description) &&
    !/revers/i.test(description)
  )
    return true;
  const role = classifyLabel(description)?.role;
  return role !== undefined && role !== 'billedCents';
}

/** True when the row's two amounts are a credit and the running balance that it lowers. */
function lowersBalance({ amounts, header }: ServiceRow, previous: ServiceRow | undefined): boolean {
  const previousBalance = previous?.amounts[previous.amounts.length - 1];
  if (amounts.length !== 2 || !previousBalance || amounts[0]!.cents <= 0) return false;
  const hasBalanceColumn = header?.readings.some((roles) => roles.includes('balance')) ?? false;
  return hasBalanceColumn && previousBalance.cents - amounts[0]!.cents === amounts[1]!.cents;
}

/** True for a negative amount that reverses no charge, in a table that has a column of payments. */
function isUnlabeledPayment({ amounts, header }: ServiceRow, chargeCents: Set<number>): boolean {
  const hasPaymentColumn = header?.readings.some((roles) => roles.includes('credit')) ?? false;
  return (
    hasPaymentColumn &&
    amounts.length === 1 &&
    amounts[0]!.cents < 0 &&
    !chargeCents.has(-amounts[0]!.cents)
  );
}

/** Removes the payments, adjustments and balances that are listed among the charges. */
export function removeLedgerEntries(rows: ServiceRow[]): ServiceRow[] {
  const chargeCents = new Set(rows.map(({ amounts }) => amounts[0]!.cents));
  return rows.filter((row, index) => {
    if (isUnlabeledPayment(row, chargeCents)) return false;
    if (row.details.code) return !TOTAL_PATTERN.test(row.details.description);
    return !hasLedgerDescription(row) && !lowersBalance(row, rows[index - 1]);
  });
}

/** Removes the negative rows that reverse no service: payments under a payer's name. */
export function removeUnmatchedCredits(rows: ServiceRow[]): ServiceRow[] {
  const isCredit = ({ cells }: ServiceRow): boolean => (cells.billedCents?.cents ?? 0) < 0;
  if (!rows.some(isCredit)) return rows;
  const charges = new Set(rows.map(({ cells }) => cells.billedCents?.cents));
  return rows.filter(
    (row) => !isCredit(row) || row.details.code || charges.has(-row.cells.billedCents!.cents),
  );
}
