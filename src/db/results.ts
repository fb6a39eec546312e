import { eq, inArray } from 'drizzle-orm';

import type { Database, WriteContext } from './database';
import { toolResults } from './schema/results';

export type ToolResult = typeof toolResults.$inferSelect;

export type NewResult = Pick<
  ToolResult,
  'tool' | 'title' | 'billId' | 'hiddenWords' | 'input' | 'state'
>;

export function getResult(db: Database, id: string): ToolResult | null {
  return db.select().from(toolResults).where(eq(toolResults.id, id)).get() ?? null;
}

export function insertResult({ db, now, createId }: WriteContext, result: NewResult): string {
  const id = createId();
  db.insert(toolResults)
    .values({ ...result, id, isSaved: false, status: 'pending', outputText: '', createdAt: now })
    .run();
  return id;
}

export function updateResult(
  { db }: WriteContext,
  { id, changes }: { id: string; changes: Partial<Omit<ToolResult, 'id' | 'tool'>> },
): void {
  db.update(toolResults).set(changes).where(eq(toolResults.id, id)).run();
}

export function deleteResult({ db }: WriteContext, id: string): void {
  db.delete(toolResults).where(eq(toolResults.id, id)).run();
}

/** Fails the runs that were open when the app last closed, keeping their partial text. */
export function failUnfinishedResults({ db }: WriteContext): void {
  db.update(toolResults)
    .set({ status: 'failed', error: 'app_closed' })
    .where(inArray(toolResults.status, ['pending', 'streaming']))
    .run();
}
