import { getYear, type CalendarDate } from '../calendar-date';
import { PAYMENTS_PER_YEAR, type PlanDraft } from '../plan';

export const MIN_CANDIDATE_COUNT = 2;
export const MAX_CANDIDATE_COUNT = 4;

export function getAnnualPremium(
  plan: Pick<PlanDraft, 'premiumCents' | 'premiumFrequency'>,
): number {
  return (plan.premiumCents ?? 0) * PAYMENTS_PER_YEAR[plan.premiumFrequency];
}

/** Employer HSA money implies eligibility, whether or not the user opened that field. */
function isHsaPlan(plan: Pick<PlanDraft, 'isHsaEligible' | 'employerHsaCents'>): boolean {
  return plan.isHsaEligible || (plan.employerHsaCents ?? 0) > 0;
}

export type Coverage = { startDate: CalendarDate; memberCount: number };

/**
 * Returns `candidate` as a new plan for `coverage`, with nothing met. One person has no family
 * limits; a household without them shares the candidate's deductible and maximum.
 */
export function createCoveredPlan(candidate: PlanDraft, coverage: Coverage): PlanDraft {
  const { deductibleCents, oopMaxCents, outOfNetwork } = candidate;
  const family = candidate.family ?? { deductibleCents, oopMaxCents, isEmbedded: false };
  const nothingMet = { deductibleMetCents: 0, oopMetCents: 0 };
  return {
    ...candidate,
    ...nothingMet,
    year: getYear(coverage.startDate),
    startDate: coverage.startDate,
    amountsMetDate: coverage.startDate,
    family: coverage.memberCount > 1 ? { ...family, ...nothingMet } : null,
    outOfNetwork: outOfNetwork && { ...outOfNetwork, ...nothingMet },
    isHsaEligible: isHsaPlan(candidate),
    fsaBalanceCents: null,
    fsaDeadline: null,
  };
}

/** Returns the next January 1, except in January, when enrollment for this year may be open. */
export function getDefaultStartDate(today: CalendarDate): CalendarDate {
  const year = getYear(today);
  return `${today < `${year}-02-01` ? year : year + 1}-01-01`;
}
