import { formatMoney, sumCents } from '../../money';
import { isMisreadOf, removeMisreadSign, type Amount } from '../text/amounts';
import type { ParsedStatement, ParseWarning } from '../types';
import { findMisreadRoles, isBalanced, sumCostShare, type Cells } from './cells';
import type { LabeledAmount } from './reader-state';
import { COST_SHARE_ROLES, type Role } from './roles';
import { listPrintedTotals, selectTotal, sumColumn, sumCredits } from './totals';

type Totals = Pick<
  ParsedStatement,
  'totalBilledCents' | 'totalAllowedCents' | 'totalPlanPaidCents' | 'youOweCents' | 'warnings'
>;

const UNREADABLE_AMOUNT: ParseWarning = {
  kind: 'unreadable_amount',
  message: 'An amount that looked misread was left blank.',
};

/** Blanks a cell whose leading digit, read as a dollar sign, would make its row add up. */
function removeMisreadCells(cells: Cells): boolean {
  const roles = findMisreadRoles(cells);
  // More allowed than billed means that one of the two, or the order of their headings, is misread.
  const isReversed =
    Math.abs(cells.allowedCents?.cents ?? 0) > Math.abs(cells.billedCents?.cents ?? Infinity);
  if (roles.length === 0 && isReversed) roles.push('billedCents', 'allowedCents');
  for (const role of roles) delete cells[role];
  return roles.length > 0;
}

/** An empty cell means zero only when its row adds up; otherwise its amount may have been missed. */
function removeUnconfirmedBlanks(cells: Cells): void {
  for (const role in cells) {
    const { isInferred, cents } = cells[role as Role]!;
    if (isInferred && cents === 0 && (role === 'allowedCents' || !isBalanced(cells)))
      delete cells[role as Role];
  }
}

/** Compares a column with its printed total, and blanks whichever side looks misread. */
function reconcileColumn(
  cellRows: Cells[],
  role: Role,
  printed: Amount | undefined,
): { cents?: number; isMisread: boolean } {
  const lineSumCents = sumColumn(cellRows, role);
  if (!printed) return { isMisread: false };
  const total = role === 'planPaidCents' ? { ...printed, cents: Math.abs(printed.cents) } : printed;
  if (lineSumCents === undefined || lineSumCents === total.cents)
    return { cents: total.cents, isMisread: false };
  const excessCents = lineSumCents - total.cents;
  // In a ledger every charge is inferred, which is no reason to doubt them all.
  const isInferenceSuspect =
    role !== 'billedCents' || cellRows.some((cells) => !cells[role]!.isInferred);
  const suspects = cellRows.filter((cells) => {
    const cell = cells[role]!;
    if (cell.isInferred && isInferenceSuspect) return true;
    // Any whole-dollar line could have lost the missing cents, so that alone accuses none.
    return (
      (excessCents > 0 || cellRows.length === 1) && isMisreadOf(cell, cell.cents - excessCents)
    );
  });
  for (const cells of suspects) delete cells[role];
  const isTotalMisread = total.isInferred === true || isMisreadOf(total, lineSumCents);
  return {
    cents: isTotalMisread ? undefined : total.cents,
    isMisread: isTotalMisread || suspects.length > 0,
  };
}

/** Fills in the patient's share of each row from its parts, where no column prints it. */
function deriveShares(cellRows: Cells[], printedCents: number | undefined): void {
  const listShares = (hasNotCovered: boolean): (number | undefined)[] =>
    cellRows.map((cells) => {
      const shareCents = sumCostShare(cells);
      const notCoveredCents = Math.abs(cells.notCoveredCents?.cents ?? 0);
      return shareCents === undefined
        ? undefined
        : shareCents + (hasNotCovered ? notCoveredCents : 0);
    });
  const sumShares = (shares: (number | undefined)[]): number =>
    sumCents(
      shares.map(
        (cents, index) =>
          (cents ?? NaN) * ((cellRows[index]!.billedCents?.cents ?? 0) < 0 ? -1 : 1),
      ),
    );
  const confirmed = [listShares(false), listShares(true)].find(
    (shares) => sumShares(shares) === printedCents,
  );

  cellRows.forEach((cells, index) => {
    // One part of the share, with no payment to check it against, may be a misread column.
    const hasSeveralParts = COST_SHARE_ROLES.filter((role) => cells[role]).length > 1;
    const isComplete =
      !cells.notCoveredCents?.cents && (cells.planPaidCents ? isBalanced(cells) : hasSeveralParts);
    const cents =
      confirmed?.[index] ??
      (printedCents === undefined && isComplete ? sumCostShare(cells) : undefined);
    const hasPayments = cells.planPaidCents ?? cells.discountCents ?? cells.credit;
    cells.youOweCents ??=
      cells.amountDue ?? (hasPayments && isBalanced(cells) ? cells.balance : undefined);
    if (cents !== undefined)
      cells.youOweCents ??= { cents, startIndex: 0, endIndex: 0, hasDollarSign: true };
  });
}

/** "Amount due" is net of payments, so it outranks "Patient responsibility". */
function selectAmountOwed(labeledAmounts: LabeledAmount[], cellRows: Cells[]): Amount | undefined {
  const hasPatientPayment = labeledAmounts.some(({ role }) => role === 'credit');
  const roles: Role[] = hasPatientPayment
    ? ['amountDue', 'balance', 'youOweCents']
    : ['amountDue', 'youOweCents', 'balance'];
  const candidates = roles
    .map((role) => listPrintedTotals(labeledAmounts, role))
    .find(({ length }) => length > 0);
  if (candidates) return selectTotal(candidates, sumColumn(cellRows, 'youOweCents'));
  const totals: Cells = Object.fromEntries(
    labeledAmounts.filter(({ isTotal }) => isTotal).map(({ role, amount }) => [role, amount]),
  );
  const cents = sumCostShare(totals);
  const isComplete =
    cellRows.length === 0 &&
    totals.planPaidCents &&
    !totals.notCoveredCents?.cents &&
    isBalanced(totals);
  return cents !== undefined && isComplete ? { ...totals.billedCents!, cents } : undefined;
}

/** True when the charges minus the credits show that `owed` is misread. */
function isOwedMisread(
  owed: Amount,
  billedCents: number,
  labeledAmounts: LabeledAmount[],
): boolean {
  const creditCents = sumCredits(labeledAmounts);
  if (creditCents > 0 && isMisreadOf(owed, billedCents - creditCents)) return true;
  const hasEarlierBalance = labeledAmounts.some(({ role }) => role === 'ignored');
  return (
    !hasEarlierBalance &&
    owed.cents > billedCents &&
    (removeMisreadSign(owed) ?? Infinity) <= billedCents
  );
}

/** Checks `cellRows` against the printed totals. Removes the cells that look misread. */
export function reconcileTotals(cellRows: Cells[], labeledAmounts: LabeledAmount[]): Totals {
  const warnings: ParseWarning[] = [];
  cellRows.forEach(removeUnconfirmedBlanks);
  const lineSumCents = sumColumn(cellRows, 'billedCents');
  const billedLabels = listPrintedTotals(labeledAmounts, 'billedCents');
  const printedBilled = selectTotal(billedLabels, lineSumCents);
  // Lines that miss the total of charges may be only some of the lines, and confirm no other total.
  const confirmingRows =
    printedBilled && printedBilled.cents > (lineSumCents ?? Infinity) ? [] : cellRows;
  const selectPrinted = (role: Role): Amount | undefined =>
    selectTotal(listPrintedTotals(labeledAmounts, role), sumColumn(confirmingRows, role));
  if (printedBilled && lineSumCents !== undefined && lineSumCents !== printedBilled.cents) {
    warnings.push({
      kind: 'total_mismatch',
      message: `The lines read as ${formatMoney(lineSumCents)}, but the total reads as ${formatMoney(printedBilled.cents)}. Compare both with your document.`,
    });
  }
  if (lineSumCents === undefined && cellRows.length > 0) {
    warnings.push({
      kind: 'unreadable_lines',
      message: 'Some lines could not be read. Add them from your document.',
    });
  }

  const hasMisreadCell = cellRows.map(removeMisreadCells).includes(true);
  const billed = reconcileColumn(cellRows, 'billedCents', printedBilled);
  const allowed = reconcileColumn(cellRows, 'allowedCents', selectPrinted('allowedCents'));
  const planPaid = reconcileColumn(cellRows, 'planPaidCents', selectPrinted('planPaidCents'));
  const printedOwed = selectAmountOwed(labeledAmounts, confirmingRows);
  deriveShares(cellRows, printedOwed?.cents);
  const owed = reconcileColumn(cellRows, 'youOweCents', printedOwed);
  if (
    printedOwed &&
    billed.cents !== undefined &&
    isOwedMisread(printedOwed, billed.cents, labeledAmounts)
  ) {
    Object.assign(owed, { cents: undefined, isMisread: true });
  }
  if (hasMisreadCell || [billed, allowed, planPaid, owed].some(({ isMisread }) => isMisread)) {
    warnings.push(UNREADABLE_AMOUNT);
  }

  // A total that is not printed is the sum of its column, unless something was misread.
  const getTotal = (
    role: Role,
    cents: number | undefined,
    isPrinted: boolean,
  ): number | undefined => {
    const totalCents =
      cents ?? (warnings.length === 0 && !isPrinted ? sumColumn(cellRows, role) : undefined);
    return totalCents !== undefined && totalCents >= 0 ? totalCents : undefined;
  };
  const isOrderMisread = (allowed.cents ?? 0) > (billed.cents ?? Infinity);
  if (isOrderMisread) billed.cents = allowed.cents = undefined;
  // A charge below the amount owed is one fee, unless the lines or the word "total" confirm it.
  const isPartialCharge =
    (billed.cents ?? Infinity) < (owed.cents ?? 0) &&
    billed.cents !== lineSumCents &&
    !billedLabels.some(({ isTotal }) => isTotal);
  if (isPartialCharge) billed.cents = undefined;
  const isOwedPrinted = labeledAmounts.some(
    ({ role }) => role === 'amountDue' || role === 'youOweCents',
  );
  return {
    // No claim is for nothing: zero belongs to another column.
    totalBilledCents: getTotal('billedCents', billed.cents, billedLabels.length > 0) || undefined,
    totalAllowedCents: getTotal('allowedCents', allowed.cents, false),
    totalPlanPaidCents: getTotal('planPaidCents', planPaid.cents, false),
    youOweCents: getTotal('youOweCents', owed.cents, isOwedPrinted),
    warnings,
  };
}
