import { desc, eq } from 'drizzle-orm';

import type { Plan, PlanDraft } from '@/domain/plan';

import type { Database, WriteContext } from './database';
import { plans } from './schema/plans';

/** Returns every plan, latest plan year first. */
export function listPlans(db: Database): Plan[] {
  return db.select().from(plans).orderBy(desc(plans.year), desc(plans.createdAt)).all();
}

export function insertPlan({ db, now, createId }: WriteContext, draft: PlanDraft): string {
  const id = createId();
  db.insert(plans)
    .values({ ...draft, id, createdAt: now, updatedAt: now })
    .run();
  return id;
}

export function updatePlan(
  { db, now }: WriteContext,
  { id, changes }: { id: string; changes: Partial<PlanDraft> },
): void {
  db.update(plans)
    .set({ ...changes, updatedAt: now })
    .where(eq(plans.id, id))
    .run();
}

/** The plan's bills and documents stay, without a plan. */
export function deletePlan({ db }: WriteContext, id: string): void {
  db.delete(plans).where(eq(plans.id, id)).run();
}
