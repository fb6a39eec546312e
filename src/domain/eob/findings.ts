import { checkBill, type BillFinding } from '../bills';
import { toLineItemDrafts } from '../documents';
import type { PlanDraft } from '../plan';
import type { EobStatement } from './types';

/** Runs the bill checks on an EOB. `askedCents` is the provider's request, when a bill is known. */
export function checkEob(
  statement: EobStatement,
  askedCents: number | null,
  plan: PlanDraft | null,
): BillFinding[] {
  const bill = {
    serviceDate: statement.serviceDate ?? null,
    totalCents: statement.totalBilledCents ?? null,
    owedCents: askedCents,
    eobOwedCents: statement.youOweCents ?? null,
  };
  // `toLineItemDrafts` omits a line without a charge, which shifts the indexes after it.
  const statementIndexes = statement.lines.flatMap((line, index) =>
    line.billedCents === undefined ? [] : index,
  );
  return checkBill(bill, toLineItemDrafts(statement.lines), plan).map((finding) => ({
    ...finding,
    lineIndexes: finding.lineIndexes.flatMap((index) => statementIndexes[index] ?? []),
  }));
}
