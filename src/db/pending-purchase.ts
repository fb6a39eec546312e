import type { Database, WriteContext } from './database';
import { pendingPurchase } from './schema/purchases';
import { SINGLETON_ID } from './schema/settings';

type PendingPurchase = Omit<typeof pendingPurchase.$inferSelect, 'id'>;

export function getPendingPurchase(db: Database): PendingPurchase | null {
  const { store, receipt } = pendingPurchase;
  return db.select({ store, receipt }).from(pendingPurchase).get() ?? null;
}

export function savePendingPurchase({ db }: WriteContext, purchase: PendingPurchase): void {
  db.insert(pendingPurchase)
    .values({ ...purchase, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: pendingPurchase.id, set: purchase })
    .run();
}

export function deletePendingPurchase({ db }: WriteContext): void {
  db.delete(pendingPurchase).run();
}
