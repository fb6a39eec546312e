import { toCalendarDate } from '@/domain/calendar-date';
import { FREE_RUN_LIMIT, INITIAL_ENTITLEMENT, type CachedEntitlement } from '@/domain/entitlement';

import type { Database, WriteContext } from './database';
import { entitlement, SINGLETON_ID } from './schema/settings';

export function getEntitlement(db: Database): CachedEntitlement {
  return db.select().from(entitlement).get() ?? INITIAL_ENTITLEMENT;
}

/** Caches the counts that the server has just reported. */
export function saveEntitlement(
  { db, now }: WriteContext,
  reported: Omit<CachedEntitlement, 'runsDay'>,
): void {
  const row = {
    ...reported,
    id: SINGLETON_ID,
    freeRunsUsed: Math.min(reported.freeRunsUsed, FREE_RUN_LIMIT),
    runsDay: toCalendarDate(new Date(now)),
  };
  db.insert(entitlement).values(row).onConflictDoUpdate({ target: entitlement.id, set: row }).run();
}
