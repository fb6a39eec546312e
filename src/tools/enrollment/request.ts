import { getYear } from '@/domain/calendar-date';
import {
  comparePlans,
  describeRecommendation,
  listServices,
  type ComparisonInput,
  type PlanOutcome,
} from '@/domain/enrollment';
import { BENEFIT_CATEGORY_LABELS, getPrimaryLimits } from '@/domain/plan';

import { markText } from '../run/outgoing';
import type { RequestDraft } from '../run/types';

const PLAN_LETTERS = ['A', 'B', 'C', 'D'] as const;
type PlanLetter = (typeof PLAN_LETTERS)[number];
type Request = RequestDraft<'enrollment'>;

export function getPlanLetter(planIndex: number): PlanLetter {
  const letter = PLAN_LETTERS[planIndex];
  if (!letter) throw new RangeError(`planIndex must be from 0 to 3, received ${planIndex}`);
  return letter;
}

/** Replaces each "Plan A" in the model's `text` with that candidate's name. */
export function restorePlanNames(text: string, { candidates }: ComparisonInput): string {
  return text.replace(
    /\bPlan ([A-D])\b/g,
    (alias, letter: PlanLetter) => candidates[PLAN_LETTERS.indexOf(letter)]?.name ?? alias,
  );
}

function toPlanInput(outcome: PlanOutcome): Request['inputs']['plans'][number] {
  const { plan, costs } = outcome;
  const { family } = plan;
  const limits = getPrimaryLimits(plan);
  const familyKind = family?.isEmbedded ? 'embedded' : 'aggregate';
  return {
    letter: getPlanLetter(outcome.planIndex),
    type: plan.type,
    annualPremiumCents: costs.expected.premiumCents,
    deductibleCents: limits.deductibleCents,
    oopMaxCents: limits.oopMaxCents,
    coinsurancePct: plan.coinsurancePct,
    familyLimits: family ? familyKind : 'none',
    hasCopays: plan.copays.length > 0,
    isHsaEligible: plan.isHsaEligible,
    employerHsaCents: costs.expected.employerHsaCents,
    healthyTotalCents: costs.healthy.totalCents,
    expectedTotalCents: costs.expected.totalCents,
    worstTotalCents: costs.worst.totalCents,
    earlyCashCents: outcome.earlyCashCents,
    isNeverCheapest: outcome.isNeverCheapest,
  };
}

/** Sends totals and benefit categories: no plan name, person or typed description of care. */
export function buildEnrollmentRequest(input: ComparisonInput): Request {
  const candidates = input.candidates.map((plan, index) => ({
    ...plan,
    name: `Plan ${getPlanLetter(index)}`,
  }));
  const comparison = comparePlans({ ...input, candidates });
  const categories = new Set(listServices(input.usage).map(({ category }) => category));
  const careKinds = [...categories].map((category) => BENEFIT_CATEGORY_LABELS[category]);
  return {
    inputs: {
      year: getYear(input.startDate),
      memberCount: input.usage.members.length,
      expectedCareCents: comparison.allowedCents.expected,
      recommendation: markText('Calculated result', describeRecommendation(comparison).sentence),
      careKinds: markText('Kinds of care', careKinds.join(', ')),
      plans: comparison.outcomes.map(toPlanInput),
      lowestCostPlan: getPlanLetter(comparison.winner.planIndex),
      isTie: comparison.isTie,
      includesTaxSavings: input.tax !== null,
    },
  };
}
