import { addAmountsMet } from '../amounts-met';
import { calculateCostShare, type CostShare } from '../cost-share';
import { sumCents } from '../money';
import { getCopayTerms, getCostShareTerms, hasClosedNetwork, type PlanDraft } from '../plan';

/** The assumed price of one therapy visit until the user enters their therapist's. */
export const DEFAULT_VISIT_CENTS = 150_00;
/** Three months of weekly therapy. */
export const COURSE_VISIT_COUNT = 12;

export type TherapyCost = {
  nextVisit: CostShare;
  /** What the user pays for each visit of a course, in order. */
  visitCostsCents: number[];
  courseCents: number;
  /** Null when the plan has no out-of-network terms to calculate with. */
  outOfNetworkVisit: CostShare | null;
};

/** Calculates one in-network therapy visit at the plan's current amounts met. */
function calculateVisitCost(plan: PlanDraft, allowedCents: number): CostShare {
  return calculateCostShare(getCostShareTerms(plan), {
    allowedCents,
    ...getCopayTerms(plan.copays, 'mental_health'),
  });
}

function calculateOutOfNetworkVisit(plan: PlanDraft, allowedCents: number): CostShare | null {
  if (!plan.outOfNetwork && !hasClosedNetwork(plan)) return null;
  return calculateCostShare(plan, {
    allowedCents,
    network: 'out',
    covered: plan.outOfNetwork !== null,
  });
}

/** Calculates the next therapy visit and a course of visits, each adding to the amounts met. */
export function calculateTherapyCost(plan: PlanDraft, allowedCents: number): TherapyCost {
  const visitCostsCents: number[] = [];
  let currentPlan = plan;
  while (visitCostsCents.length < COURSE_VISIT_COUNT) {
    const share = calculateVisitCost(currentPlan, allowedCents);
    visitCostsCents.push(share.youOweCents);
    currentPlan = addAmountsMet(currentPlan, {
      deductibleCents: share.deductibleCents,
      oopCents: share.countedCents,
    });
  }
  return {
    nextVisit: calculateVisitCost(plan, allowedCents),
    visitCostsCents,
    courseCents: sumCents(visitCostsCents),
    outOfNetworkVisit: calculateOutOfNetworkVisit(plan, allowedCents),
  };
}
