import type { Checklist } from '@/components/checklist/checklist-section';
import type { BillFinding } from '@/domain/bills';
import {
  checkEob,
  completeStatement,
  EOB_AMOUNT_KEYS,
  explainRemarks,
  getEobTotals,
  type EobStatement,
  type EobTotals,
  type ExplainedRemark,
} from '@/domain/eob';

import type { EobRun } from './types';

export type EobAnalysis = {
  statement: EobStatement;
  totals: EobTotals;
  findings: BillFinding[];
  remarks: ExplainedRemark[];
  unverifiedCount: number;
  /** True when every amount is known and verified, and no check failed. */
  isConsistent: boolean;
  nextSteps: Checklist;
};

/** Derives what the screen and the PDF show. */
export function analyzeEob({ input, output, state }: EobRun): EobAnalysis {
  const statement = completeStatement(input, output, state.edits);
  const totals = getEobTotals(statement);
  const findings = checkEob(statement, input.askedCents, input.plan);
  const unverifiedCount =
    statement.lines.flatMap((line) => line.unverifiedKeys).length ||
    Number(statement.youOweOrigin === 'unverified');
  const isComplete =
    statement.lines.length > 0 && EOB_AMOUNT_KEYS.every((key) => totals[key] !== undefined);
  return {
    statement,
    totals,
    findings,
    unverifiedCount,
    isConsistent:
      isComplete &&
      findings.length === 0 &&
      unverifiedCount === 0 &&
      totals.youOweCents === statement.youOweCents,
    remarks: explainRemarks(
      { text: input.text, remarks: statement.remarks },
      output?.remarks ?? [],
    ),
    nextSteps: {
      title: 'What to do next',
      items: output?.nextSteps ?? [],
      checkedItems: state.checkedSteps,
    },
  };
}
