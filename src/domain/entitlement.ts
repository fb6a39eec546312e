import { toCalendarDate, type CalendarDate } from './calendar-date';

export const FREE_RUN_LIMIT = 3;
export const DAILY_RUN_LIMIT = 100;

/** The last counts that the server reported. The server owns them. */
export type CachedEntitlement = {
  premium: boolean;
  expiresAt: string | null;
  freeRunsUsed: number;
  runsToday: number;
  /** The local date that `runsToday` counts. */
  runsDay: CalendarDate | null;
};

export const INITIAL_ENTITLEMENT: CachedEntitlement = {
  premium: false,
  expiresAt: null,
  freeRunsUsed: 0,
  runsToday: 0,
  runsDay: null,
};

export type Allowance = {
  isPremium: boolean;
  freeRunsLeft: number;
  runsToday: number;
  /** Why a run cannot start, or null when it can. */
  blocker: 'premium_required' | 'daily_limit_reached' | null;
};

/** Applies the expiry and the midnight reset to the cached counts, so both hold offline. */
export function getAllowance(entitlement: CachedEntitlement, now: Date): Allowance {
  const { premium, expiresAt, runsDay } = entitlement;
  const isPremium = premium && (expiresAt === null || new Date(expiresAt) > now);
  const freeRunsLeft = Math.max(0, FREE_RUN_LIMIT - entitlement.freeRunsUsed);
  const runsToday = runsDay === toCalendarDate(now) ? entitlement.runsToday : 0;

  let blocker: Allowance['blocker'] = null;
  if (!isPremium && freeRunsLeft === 0) blocker = 'premium_required';
  if (isPremium && runsToday >= DAILY_RUN_LIMIT) blocker = 'daily_limit_reached';
  return { isPremium, freeRunsLeft, runsToday, blocker };
}
