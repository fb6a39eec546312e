import type { PlanDraft, PlanLimits } from './plan';

/** What one claim adds toward the deductible and the out-of-pocket maximum. */
export type AmountsMetIncrement = { deductibleCents: number; oopCents: number };

function addToLimits<T extends PlanLimits>(limits: T, increment: AmountsMetIncrement): T {
  const { deductibleCents, deductibleMetCents, oopMaxCents, oopMetCents } = limits;
  return {
    ...limits,
    deductibleMetCents: Math.min(deductibleCents, deductibleMetCents + increment.deductibleCents),
    oopMetCents: Math.min(oopMaxCents, oopMetCents + increment.oopCents),
  };
}

/** Returns `plan` after an in-network claim. No amount met passes its limit. */
export function addAmountsMet<T extends PlanDraft>(plan: T, increment: AmountsMetIncrement): T {
  return {
    ...addToLimits(plan, increment),
    family: plan.family && addToLimits(plan.family, increment),
  };
}
