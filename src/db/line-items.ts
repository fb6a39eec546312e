import { eq, inArray, max } from 'drizzle-orm';

import type { LineItem, LineItemDraft } from '@/domain/bill';

import type { Database, WriteContext } from './database';
import { lineItems } from './schema/line-items';

export function listLineItems(db: Database, billId: string): LineItem[] {
  return db
    .select()
    .from(lineItems)
    .where(eq(lineItems.billId, billId))
    .orderBy(lineItems.position)
    .all();
}

/** Adds `lines` after the bill's existing ones. */
export function insertLineItems(
  { db, createId }: WriteContext,
  { billId, lines }: { billId: string; lines: readonly LineItemDraft[] },
): void {
  const last = db
    .select({ position: max(lineItems.position) })
    .from(lineItems)
    .where(eq(lineItems.billId, billId))
    .get();
  const firstPosition = (last?.position ?? -1) + 1;
  lines.forEach((line, index) => {
    db.insert(lineItems)
      .values({ ...line, id: createId(), billId, position: firstPosition + index })
      .run();
  });
}

export function replaceLineItems(
  context: WriteContext,
  input: Parameters<typeof insertLineItems>[1],
): void {
  context.db.delete(lineItems).where(eq(lineItems.billId, input.billId)).run();
  insertLineItems(context, input);
}

export function updateLineItems(
  { db }: WriteContext,
  { ids, changes }: { ids: string[]; changes: Partial<LineItemDraft> },
): void {
  db.update(lineItems).set(changes).where(inArray(lineItems.id, ids)).run();
}

export function deleteLineItem({ db }: WriteContext, id: string): void {
  db.delete(lineItems).where(eq(lineItems.id, id)).run();
}
