import type { CalendarDate } from '../calendar-date';
import type { PlanDraft } from '../plan';
import { findPlanForDate, getPlanStatus } from '../plan-year';
import { getFsaStatus } from './fsa';

function hasOpenFsa(plan: PlanDraft, today: CalendarDate): boolean {
  const fsa = {
    balanceCents: plan.fsaBalanceCents ?? 0,
    rule: plan.fsaRule,
    spendDeadline: plan.fsaDeadline,
    claimDeadline: null,
    carryoverLimitCents: null,
  };
  const { phase, expiringCents } = getFsaStatus(plan, fsa, today);
  return phase !== 'closed' && expiringCents > 0;
}

/** Prefers an ended plan whose FSA money can still be saved, since its deadline comes first. */
export function findYearEndPlan<T extends PlanDraft>(
  plans: readonly T[],
  today: CalendarDate,
): T | undefined {
  return (
    plans.find((plan) => getPlanStatus(plan, today) === 'ended' && hasOpenFsa(plan, today)) ??
    findPlanForDate(plans, today) ??
    plans[0]
  );
}
