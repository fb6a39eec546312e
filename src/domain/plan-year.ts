import { addCalendarDays, addCalendarMonths, getYear, type CalendarDate } from './calendar-date';
import type { PlanDraft, PlanLimits } from './plan';

type PlanDates = Pick<PlanDraft, 'year' | 'startDate'>;

export type PlanStatus = 'upcoming' | 'active' | 'ended';

/** Returns the first and last day of the plan year. */
export function getPlanPeriod(plan: PlanDates): { startDate: CalendarDate; endDate: CalendarDate } {
  const startDate = plan.startDate ?? `${plan.year}-01-01`;
  return { startDate, endDate: addCalendarDays(addCalendarMonths(startDate, 12), -1) };
}

export function getPlanStatus(plan: PlanDates, date: CalendarDate): PlanStatus {
  const { startDate, endDate } = getPlanPeriod(plan);
  if (date < startDate) return 'upcoming';
  return date > endDate ? 'ended' : 'active';
}

/** Returns the first of `plans` whose plan year contains `date`. */
export function findPlanForDate<T extends PlanDates>(
  plans: readonly T[],
  date: CalendarDate,
): T | undefined {
  return plans.find((plan) => getPlanStatus(plan, date) === 'active');
}

function resetAmountsMet<T extends PlanLimits>(limits: T): T {
  return { ...limits, deductibleMetCents: 0, oopMetCents: 0 };
}

/**
 * Copies `plan` into the later plan year that contains `date`, with the amounts met at zero.
 * FSA money stays with the year it was set aside for; HSA money never expires and is kept.
 */
export function createRenewedPlan(plan: PlanDraft, date: CalendarDate): PlanDraft {
  let startDate = addCalendarMonths(getPlanPeriod(plan).startDate, 12);
  while (addCalendarMonths(startDate, 12) <= date) startDate = addCalendarMonths(startDate, 12);
  return {
    ...resetAmountsMet(plan),
    year: getYear(startDate),
    startDate: plan.startDate && startDate,
    amountsMetDate: startDate,
    family: plan.family && resetAmountsMet(plan.family),
    outOfNetwork: plan.outOfNetwork && resetAmountsMet(plan.outOfNetwork),
    fsaBalanceCents: null,
    fsaDeadline: null,
  };
}

function listAmountsMet(plan: PlanDraft): string {
  return [plan, plan.family, plan.outOfNetwork]
    .map((limits) => `${limits?.deductibleMetCents ?? 0}/${limits?.oopMetCents ?? 0}`)
    .join();
}

/** Dates the amounts met `today` when they are new or changed, unless the user chose a date. */
export function dateAmountsMet(
  draft: PlanDraft,
  previous: PlanDraft | null,
  today: CalendarDate,
): PlanDraft {
  const isDateChosen = draft.amountsMetDate !== (previous?.amountsMetDate ?? null);
  const isChanged = previous === null || listAmountsMet(draft) !== listAmountsMet(previous);
  return isChanged && !isDateChosen ? { ...draft, amountsMetDate: today } : draft;
}
