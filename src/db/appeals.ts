import { desc, eq } from 'drizzle-orm';

import {
  createNextAppeal,
  createSentLetter,
  UNDECIDED,
  type Appeal,
  type AppealDraft,
  type AppealLevel,
  type AppealOutcome,
  type SendMethod,
} from '@/domain/appeals';
import type { BillStatus } from '@/domain/bill';
import type { CalendarDate } from '@/domain/calendar-date';

import { getBill, updateBill } from './bills';
import type { Database, WriteContext } from './database';
import { getProfile } from './profile';
import { deleteResult, getResult, updateResult } from './results';
import { appeals } from './schema/appeals';
import { calls } from './schema/calls';

export type AppealChanges = { id: string; changes: Partial<AppealDraft> };

export type AppealSubmission = {
  appeal: Appeal;
  sentDate: CalendarDate;
  sendMethod: SendMethod;
  trackingNumber: string;
};

export type AppealDecision = {
  appeal: Appeal;
  outcome: AppealOutcome;
  outcomeDate: CalendarDate;
  recoveredCents: number | null;
};

/** Returns every level of every appeal, newest first. */
export function listAppeals(db: Database): Appeal[] {
  return db.select().from(appeals).orderBy(desc(appeals.createdAt)).all();
}

export function getAppeal(db: Database, id: string): Appeal | null {
  return db.select().from(appeals).where(eq(appeals.id, id)).get() ?? null;
}

function setBillStatus(context: WriteContext, billId: string | null, status: BillStatus): void {
  if (billId)
    updateBill(context, { id: billId, changes: { status, denied: status !== 'resolved' } });
}

export function insertAppeal(context: WriteContext, draft: AppealDraft): string {
  const { db, now, createId } = context;
  const id = createId();
  db.insert(appeals)
    .values({ ...draft, id, createdAt: now, updatedAt: now })
    .run();
  setBillStatus(context, draft.billId, 'appealing');
  return id;
}

export function updateAppeal({ db, now }: WriteContext, { id, changes }: AppealChanges): void {
  db.update(appeals)
    .set({ ...changes, isReviewed: true, updatedAt: now })
    .where(eq(appeals.id, id))
    .run();
}

/** Updates the appeal `id`, or inserts one when `id` is null. Returns its ID. */
export function saveAppeal(
  context: WriteContext,
  { id, draft }: { id: string | null; draft: AppealDraft },
): string {
  if (id === null) return insertAppeal(context, draft);
  const isNewBill = getAppeal(context.db, id)?.billId !== draft.billId;
  if (isNewBill) setBillStatus(context, draft.billId, 'appealing');
  updateAppeal(context, { id, changes: draft });
  return id;
}

/** Makes `resultId` the appeal's one run. It inherits the saved name of the run it replaces. */
export function attachResult(context: WriteContext, id: string, resultId: string): void {
  const previousId = getAppeal(context.db, id)?.resultId;
  const previous = previousId ? getResult(context.db, previousId) : null;
  updateAppeal(context, { id, changes: { resultId } });
  if (!previous) return;
  if (previous.isSaved) {
    updateResult(context, { id: resultId, changes: { isSaved: true, title: previous.title } });
  }
  deleteResult(context, previous.id);
}

/** Marks the appeal as sent, and stores a copy of its letter. */
export function recordSubmission(context: WriteContext, submission: AppealSubmission): void {
  const { appeal, ...changes } = submission;
  const letterContext = { profile: getProfile(context.db), today: changes.sentDate };
  const sentLetter = createSentLetter({ ...appeal, ...changes }, letterContext);
  updateAppeal(context, { id: appeal.id, changes: { ...changes, sentLetter } });
}

/** Records the outcome. A full win resolves the bill; anything less reopens it. */
export function recordDecision(context: WriteContext, decision: AppealDecision): void {
  const { appeal, ...changes } = decision;
  updateAppeal(context, { id: appeal.id, changes });
  setBillStatus(context, appeal.billId, changes.outcome === 'won' ? 'resolved' : 'new');
}

export function clearDecision(context: WriteContext, appeal: Appeal): void {
  updateAppeal(context, { id: appeal.id, changes: UNDECIDED });
  setBillStatus(context, appeal.billId, 'appealing');
}

/** Opens the level after `appeal`, which takes over its call log. Returns the new ID. */
export function openNextLevel(
  context: WriteContext,
  appeal: Appeal,
  { level, decisionDate }: { level: AppealLevel; decisionDate: CalendarDate },
): string {
  const id = insertAppeal(context, createNextAppeal(appeal, level, decisionDate));
  context.db.update(calls).set({ appealId: id }).where(eq(calls.appealId, appeal.id)).run();
  return id;
}

/** Deletes one level. The level before it, if any, becomes current and takes back the call log. */
export function deleteAppeal(context: WriteContext, appeal: Appeal): void {
  const { db } = context;
  const { id, previousAppealId, billId, resultId } = appeal;
  if (previousAppealId) {
    db.update(calls).set({ appealId: previousAppealId }).where(eq(calls.appealId, id)).run();
  }
  if (billId && getBill(db, billId)?.status === 'appealing') setBillStatus(context, billId, 'new');
  if (resultId) deleteResult(context, resultId);
  db.delete(appeals).where(eq(appeals.id, id)).run();
}
