import { addCalendarDays, addCalendarMonths, getYear, type CalendarDate } from '../calendar-date';
import type { FsaRule, PlanDraft } from '../plan';
import { getPlanPeriod } from '../plan-year';
import { getYearlyLimits } from '../yearly-limits';

/** Employers set the claim-filing period. This common length is assumed until one is entered. */
const ASSUMED_RUN_OUT_DAYS = 90;

export type FsaInput = {
  balanceCents: number;
  /** Null means unknown, and is treated as `forfeit`, the rule with the earliest loss. */
  rule: FsaRule | null;
  /** Overrides the calculated last day to get care. */
  spendDeadline: CalendarDate | null;
  claimDeadline: CalendarDate | null;
  /** The employer's carryover limit, when it is below the federal one. */
  carryoverLimitCents: number | null;
};

/** `spending`: new care counts. `claiming`: only earlier care counts. `closed`: nothing does. */
export type FsaPhase = 'spending' | 'claiming' | 'closed';

export type FsaStatus = {
  phase: FsaPhase;
  rule: FsaRule | null;
  balanceCents: number;
  carryoverCents: number;
  /** The balance that does not carry over. Already forfeited when `phase` is `closed`. */
  expiringCents: number;
  spendDeadline: CalendarDate;
  claimDeadline: CalendarDate;
  isClaimDeadlineAssumed: boolean;
  /** The rule is `carryover`, but neither the user nor the yearly table gives its limit. */
  isCarryoverLimitUnknown: boolean;
};

/** Returns the 15th day of the third calendar month after `planEndDate` (IRS Notice 2005-42). */
function getGracePeriodEnd(planEndDate: CalendarDate): CalendarDate {
  return addCalendarMonths(`${planEndDate.slice(0, 7)}-15`, 3);
}

function getCarryoverLimit(fsa: FsaInput, year: number): number | null {
  const federalCents = getYearlyLimits(year)?.fsaCarryoverCents;
  if (federalCents === undefined) return fsa.carryoverLimitCents;
  return Math.min(fsa.carryoverLimitCents ?? federalCents, federalCents);
}

function getPhase(spendDeadline: CalendarDate, claimDeadline: CalendarDate, today: CalendarDate) {
  if (today > claimDeadline) return 'closed';
  return today > spendDeadline ? 'claiming' : 'spending';
}

export function getFsaStatus(
  plan: Pick<PlanDraft, 'year' | 'startDate'>,
  fsa: FsaInput,
  today: CalendarDate,
): FsaStatus {
  const { startDate, endDate } = getPlanPeriod(plan);
  const spendDeadline =
    fsa.spendDeadline ?? (fsa.rule === 'grace_period' ? getGracePeriodEnd(endDate) : endDate);
  const runOutDate = addCalendarDays(endDate, ASSUMED_RUN_OUT_DAYS);
  const claimDeadline =
    fsa.claimDeadline ?? (runOutDate > spendDeadline ? runOutDate : spendDeadline);
  const limitCents = fsa.rule === 'carryover' ? getCarryoverLimit(fsa, getYear(startDate)) : 0;
  const carryoverCents = Math.min(fsa.balanceCents, limitCents ?? 0);
  return {
    phase: getPhase(spendDeadline, claimDeadline, today),
    rule: fsa.rule,
    balanceCents: fsa.balanceCents,
    carryoverCents,
    expiringCents: fsa.balanceCents - carryoverCents,
    spendDeadline,
    claimDeadline,
    isClaimDeadlineAssumed: fsa.claimDeadline === null,
    isCarryoverLimitUnknown: limitCents === null,
  };
}
