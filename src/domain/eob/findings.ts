import { checkBill, type BillFinding } from '../bills';
import { toLineItemDrafts } from '../documents';
import { formatMoney } from '../money';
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
    // On the EOB's own screen, the finding must say that it is about the provider's bill.
    ...(finding.kind === 'above_eob' && {
      title: `Your bill asks ${formatMoney(finding.amountCents)} more`,
      explanation: `The provider is asking for ${formatMoney(askedCents ?? 0)}.`,
    }),
    lineIndexes: finding.lineIndexes.flatMap((index) => statementIndexes[index] ?? []),
  }));
}
