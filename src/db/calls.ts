import { desc, eq } from 'drizzle-orm';

import type { Call, CallDraft, CallSubject } from '@/domain/call-log';

import type { Database, WriteContext } from './database';
import { calls } from './schema/calls';

/** Returns the calls about `subject`, latest first. */
export function listCalls(db: Database, subject: CallSubject): Call[] {
  const condition =
    'appealId' in subject ? eq(calls.appealId, subject.appealId) : eq(calls.billId, subject.billId);
  return db
    .select()
    .from(calls)
    .where(condition)
    .orderBy(desc(calls.date), desc(calls.createdAt))
    .all();
}

/** Updates the call `id`, or inserts a call when `id` is undefined. */
export function saveCall(
  { db, now, createId }: WriteContext,
  { id, subject, draft }: { id?: string; subject: CallSubject; draft: CallDraft },
): void {
  db.insert(calls)
    .values({ ...draft, ...subject, id: id ?? createId(), createdAt: now })
    .onConflictDoUpdate({ target: calls.id, set: draft })
    .run();
}

export function deleteCall({ db }: WriteContext, id: string): void {
  db.delete(calls).where(eq(calls.id, id)).run();
}
