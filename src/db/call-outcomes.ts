import type { CallDraft } from '@/domain/call-log';
import { describeOutcome, getBillChanges, type CallOutcome } from '@/domain/negotiation';

import { getBill, updateBill } from './bills';
import { saveCall } from './calls';
import type { WriteContext } from './database';

export type OutcomeRecord = { billId: string; outcome: CallOutcome; call: CallDraft };

/** Applies the outcome of a negotiation to its bill, and adds the call to the bill's log. */
export function recordOutcome(
  context: WriteContext,
  { billId, outcome, call }: OutcomeRecord,
): void {
  const askedCents = getBill(context.db, billId)?.owedCents ?? null;
  const notes = `${describeOutcome(outcome, askedCents)} ${call.notes}`.trim();
  saveCall(context, { subject: { billId }, draft: { ...call, notes } });
  updateBill(context, { id: billId, changes: getBillChanges(outcome) });
}
