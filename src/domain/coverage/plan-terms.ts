import { addCalendarDays, getYear, type CalendarDate } from '../calendar-date';
import { getPrimaryLimits, type PlanDraft, type PlanLimits } from '../plan';
import { createRenewedPlan, getPlanPeriod, getPlanStatus } from '../plan-year';
import type { CoverageQuery, PlanYearChoice } from './query';

export type AmountsMet = Pick<PlanLimits, 'deductibleMetCents' | 'oopMetCents'>;

/** Returns `plan` with the given amounts of `getPrimaryLimits` replaced, as of `date`. */
export function applyAmountsMet(
  plan: PlanDraft,
  amounts: { [Key in keyof AmountsMet]?: number | null },
  date: CalendarDate,
): PlanDraft {
  if ((amounts.deductibleMetCents ?? amounts.oopMetCents ?? null) === null) return plan;
  const limits = getPrimaryLimits(plan);
  const deductibleMetCents = amounts.deductibleMetCents ?? limits.deductibleMetCents;
  // Deductible payments also count toward the maximum.
  const oopMetCents = amounts.oopMetCents ?? Math.max(limits.oopMetCents, deductibleMetCents);
  const updated = { deductibleMetCents, oopMetCents };
  return plan.family && !plan.family.isEmbedded
    ? { ...plan, amountsMetDate: date, family: { ...plan.family, ...updated } }
    : { ...plan, amountsMetDate: date, ...updated };
}

/** Returns `plan`, or its renewal with the amounts met at zero when it ends before `date`. */
function getPlanOnDate(plan: PlanDraft, date: CalendarDate): PlanDraft {
  return getPlanStatus(plan, date) === 'ended' ? createRenewedPlan(plan, date) : plan;
}

/** Returns the plan's terms for this plan year and the next. A past service date sets "this". */
export function getPlanYears(query: CoverageQuery): Record<PlanYearChoice, PlanDraft> {
  const { plan, serviceDate, today } = query;
  const current = getPlanOnDate(plan, serviceDate < today ? serviceDate : today);
  const renewalDate = addCalendarDays(getPlanPeriod(current).endDate, 1);
  return {
    current,
    next: createRenewedPlan(current, serviceDate > renewalDate ? serviceDate : renewalDate),
  };
}

/** Formats the plan year as `2027`, or as `2026–27` when it spans two calendar years. */
export function formatPlanYear(plan: PlanDraft): string {
  const { startDate, endDate } = getPlanPeriod(plan);
  const startYear = getYear(startDate);
  return startYear === getYear(endDate) ? `${startYear}` : `${startYear}–${endDate.slice(2, 4)}`;
}
