import type { LineItemDraft } from '../bill';
import type { PlanDraft } from '../plan';
import { checkDuplicates } from './duplicates';
import type { BillFinding, CheckedBill } from './finding';
import { listActiveLines } from './line-amounts';
import { checkLines } from './line-checks';
import { checkPlanTerms } from './plan-check';
import { checkAgainstEob, checkLineTotal, checkStatementArithmetic } from './total-checks';

const SEVERITY_ORDER: BillFinding['severity'][] = ['error', 'warning', 'info'];

/** Runs every local check, and returns the findings by severity. See docs/bills.md. */
export function checkBill(
  bill: CheckedBill,
  lines: readonly LineItemDraft[],
  plan?: PlanDraft | null,
): BillFinding[] {
  const activeLines = listActiveLines(lines, bill.serviceDate);
  const findings = [
    ...checkAgainstEob(bill),
    ...checkDuplicates(lines, bill.serviceDate),
    ...checkLines(activeLines),
    ...checkStatementArithmetic(bill, lines),
    ...(plan ? checkPlanTerms(bill, activeLines, plan) : []),
    ...checkLineTotal(bill, lines),
  ];
  return SEVERITY_ORDER.flatMap((severity) =>
    findings.filter((finding) => finding.severity === severity),
  );
}
