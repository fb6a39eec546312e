import type { CalendarDate } from '../calendar-date';
import type { PlanDraft } from '../plan';
import { findPlanForDate, getPlanStatus } from '../plan-year';
import { getFsaStatus, type FsaStatus } from './fsa';

/** Returns the first ended plan whose FSA money can still be spent or claimed. */
export function findLeftoverFsa<T extends PlanDraft>(
  plans: readonly T[],
  today: CalendarDate,
): { plan: T; fsa: FsaStatus } | undefined {
  return plans
    .filter((plan) => getPlanStatus(plan, today) === 'ended')
    .map((plan) => {
      const input = {
        balanceCents: plan.fsaBalanceCents ?? 0,
        rule: plan.fsaRule,
        spendDeadline: plan.fsaDeadline,
        claimDeadline: null,
        carryoverLimitCents: null,
      };
      return { plan, fsa: getFsaStatus(plan, input, today) };
    })
    .find(({ fsa }) => fsa.phase !== 'closed' && fsa.expiringCents > 0);
}

/** Prefers an ended plan whose FSA money can still be saved, since its deadline comes first. */
export function findYearEndPlan<T extends PlanDraft>(
  plans: readonly T[],
  today: CalendarDate,
): T | undefined {
  return findLeftoverFsa(plans, today)?.plan ?? findPlanForDate(plans, today) ?? plans[0];
}
