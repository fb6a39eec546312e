import { getRemainingLimits } from '../cost-share';
import { formatMoneyShort } from '../money';
import { getCostShareTerms, NO_MAXIMUM_CENTS } from '../plan';
import { getExclusion, getServiceTerms, type Exclusion, type Scenario } from './scenario';

/** What the user pays at any price, in words. */
export type CoverageRule = { sentence: string; detail: string };

export const EXCLUSION_REASONS: Record<Exclusion, string> = {
  closed_network: 'This kind of plan usually pays nothing out of network',
  approval_denied: 'Your insurer refused to approve it',
  excluded_benefit: 'Your insurer said it isn’t part of your plan',
  drug_only_plan: 'Part D pays for prescriptions only',
};

export function describeRule(scenario: Scenario): CoverageRule {
  const exclusion = getExclusion(scenario);
  if (exclusion) {
    return { sentence: 'You pay the full price', detail: `${EXCLUSION_REASONS[exclusion]}.` };
  }
  const { network, preventive, copayCents, copayAfterDeductible } = getServiceTerms(scenario);
  if (preventive) {
    return {
      sentence: 'You pay $0',
      detail: 'In network, if you qualify and it is billed as preventive care.',
    };
  }

  const { plan } = scenario;
  const terms = (network === 'out' && plan.outOfNetwork) || plan;
  const remaining = getRemainingLimits(getCostShareTerms(plan), network);
  const isDeductibleApplied = copayCents === undefined || copayAfterDeductible === true;
  const deductibleCents = isDeductibleApplied
    ? Math.min(remaining.deductibleCents, remaining.oopCents)
    : 0;

  let laterShare: string | null = null;
  if (remaining.oopCents > deductibleCents) {
    if (copayCents) laterShare = `your ${formatMoneyShort(copayCents)} copay`;
    else if (copayCents === undefined && terms.coinsurancePct > 0)
      laterShare = `${terms.coinsurancePct}%`;
  }
  const sentence =
    deductibleCents > 0
      ? `You pay the first ${formatMoneyShort(deductibleCents)}, then ${laterShare ?? 'nothing'}`
      : `You pay ${laterShare ?? '$0'}`;

  if (network === 'out') {
    return { sentence, detail: 'Plus whatever the provider charges above what your plan allows.' };
  }
  if (remaining.oopCents === 0)
    return { sentence, detail: 'You have reached your yearly maximum.' };
  if (!isDeductibleApplied) return { sentence, detail: 'Your deductible doesn’t apply.' };
  if (terms.oopMaxCents >= NO_MAXIMUM_CENTS)
    return { sentence, detail: 'Your plan has no yearly maximum.' };
  return {
    sentence,
    detail: `At most ${formatMoneyShort(remaining.oopCents)}, the rest of your yearly maximum.`,
  };
}
