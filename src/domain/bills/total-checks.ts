import type { LineItemDraft } from '../bill';
import { formatMoney } from '../money';
import { isWithinTolerance, TOLERANCE_CENTS, type BillFinding, type CheckedBill } from './finding';
import { sumLineAmounts } from './line-amounts';
import { describeGap, isDeniedLine } from './line-checks';

export function checkAgainstEob({ owedCents, eobOwedCents }: CheckedBill): BillFinding[] {
  if (owedCents === null || eobOwedCents === null) return [];
  const amountCents = owedCents - eobOwedCents;
  if (amountCents <= TOLERANCE_CENTS) return [];
  return [
    {
      kind: 'above_eob',
      severity: 'error',
      title: `${formatMoney(amountCents)} more than your EOB`,
      explanation: `Your insurer says you owe ${formatMoney(eobOwedCents)}.`,
      nextStep: 'Ask for a corrected bill before you pay.',
      amountCents,
      savingsCents: amountCents,
      lineIndexes: [],
    },
  ];
}

export function checkLineTotal(bill: CheckedBill, lines: readonly LineItemDraft[]): BillFinding[] {
  const lineTotalCents = sumLineAmounts(lines, 'billedCents');
  if (bill.totalCents === null || lineTotalCents === null) return [];
  if (lineTotalCents === bill.totalCents) return [];
  const amountCents = Math.abs(bill.totalCents - lineTotalCents);
  const isTotalHigher = bill.totalCents > lineTotalCents;
  return [
    {
      kind: 'total_mismatch',
      severity: 'warning',
      title: isTotalHigher
        ? `${formatMoney(amountCents)} of the total isn’t itemized`
        : `The lines are ${formatMoney(amountCents)} over the total`,
      explanation: `The lines come to ${formatMoney(lineTotalCents)}, but the total is ${formatMoney(bill.totalCents)}.`,
      nextStep: 'Look for a missing or mistyped line. If there is none, ask for an itemized bill.',
      amountCents,
      savingsCents: 0,
      lineIndexes: [],
    },
  ];
}

/** Applies the line arithmetic to the totals, for an EOB that prints the patient's share only once. */
export function checkStatementArithmetic(
  bill: CheckedBill,
  lines: readonly LineItemDraft[],
): BillFinding[] {
  const allowedCents = sumLineAmounts(lines, 'allowedCents');
  const planPaidCents = sumLineAmounts(lines, 'planPaidCents');
  if (bill.eobOwedCents === null || allowedCents === null || planPaidCents === null) return [];
  const hasOwnExplanation = (line: LineItemDraft): boolean =>
    line.youOweCents !== null || isDeniedLine(line) || Boolean(line.otherPaidCents);
  const gapCents = allowedCents - planPaidCents - bill.eobOwedCents;
  if (lines.some(hasOwnExplanation) || isWithinTolerance(gapCents, 0)) return [];
  return [
    {
      ...describeGap(gapCents),
      kind: 'statement_arithmetic',
      severity: 'warning',
      explanation: `Your plan allowed ${formatMoney(allowedCents)} and paid ${formatMoney(planPaidCents)}, but your EOB says you owe ${formatMoney(bill.eobOwedCents)}.`,
      nextStep: 'Ask your insurer to explain the gap or reprocess the claim.',
      lineIndexes: [],
    },
  ];
}
