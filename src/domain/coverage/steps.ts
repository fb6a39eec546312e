import type { CostShare } from '../cost-share';
import { formatMoney, formatMoneyShort } from '../money';
import { NO_MAXIMUM_CENTS } from '../plan';
import { formatPlanYear } from './plan-terms';
import { EXCLUSION_REASONS } from './rule';
import { getExclusion, getServiceTerms, type Scenario } from './scenario';

export type ShareStep = {
  kind: 'deductible' | 'copay' | 'coinsurance' | 'balance_bill' | 'not_covered' | 'plan';
  label: string;
  detail: string;
  cents: number;
};

function describePlanPart(scenario: Scenario, share: CostShare): string {
  if (getServiceTerms(scenario).preventive) return 'All of it, as preventive care';
  if (share.maximumSavingsCents > 0) {
    return `Includes ${formatMoney(share.maximumSavingsCents)} past your yearly maximum`;
  }
  if (share.planPaysCents === 0 && share.deductibleCents > 0)
    return 'Nothing until your deductible is met';
  return scenario.answers.approval === 'approved'
    ? 'Approved in advance'
    : 'If it approves the claim';
}

/** Lists the parts of `share` in the order they apply. Their amounts sum to the price. */
export function listShareSteps(scenario: Scenario, share: CostShare): ShareStep[] {
  const exclusion = getExclusion(scenario);
  const { network } = getServiceTerms(scenario);
  const isSeparateDeductible = network === 'out' && scenario.plan.outOfNetwork !== null;
  const isDeductibleFinished = share.deductibleRemainingAfterCents === 0;
  const ownDeductibleLabel = isDeductibleFinished
    ? 'Rest of your deductible'
    : 'Toward your deductible';
  const deductibleLabel = isSeparateDeductible ? 'Out-of-network deductible' : ownDeductibleLabel;
  const afterDeductibleCents = share.coinsuranceCents + share.planPaysCents;
  const coinsuranceBase = `${share.coinsurancePct}% of ${share.deductibleCents > 0 ? 'the remaining ' : ''}${formatMoney(afterDeductibleCents)}`;

  const userSteps: ShareStep[] = [
    {
      kind: 'deductible',
      label: deductibleLabel,
      detail: isDeductibleFinished
        ? `This finishes it for ${formatPlanYear(scenario.plan)}`
        : `${formatMoney(share.deductibleRemainingAfterCents)} left after this`,
      cents: share.deductibleCents,
    },
    {
      kind: 'copay',
      label: 'Your copay',
      detail:
        share.maximumSavingsCents > 0
          ? 'Stops at your yearly maximum'
          : 'A flat fee, never above the price',
      cents: share.copayCents,
    },
    {
      kind: 'coinsurance',
      label: `Your ${share.coinsurancePct}% coinsurance`,
      detail:
        share.maximumSavingsCents > 0
          ? `${coinsuranceBase}, up to your yearly maximum`
          : coinsuranceBase,
      cents: share.coinsuranceCents,
    },
    {
      kind: 'balance_bill',
      label: 'Balance bill',
      detail: 'The price above what your plan allows',
      cents: share.balanceBillCents,
    },
    {
      kind: 'not_covered',
      label: 'The full price',
      detail: exclusion ? EXCLUSION_REASONS[exclusion] : '',
      cents: share.notCoveredCents,
    },
  ];
  const planStep: ShareStep = {
    kind: 'plan',
    label: 'Your plan pays',
    detail: exclusion ? 'Nothing counts toward your deductible' : describePlanPart(scenario, share),
    cents: share.planPaysCents,
  };
  return [...userSteps.filter(({ cents }) => cents > 0), planStep];
}

/** States where the deductible and the maximum stand once `share` has been paid. */
export function describeLimitsAfter(scenario: Scenario, share: CostShare): string {
  const { plan } = scenario;
  const outOfNetworkTerms = getServiceTerms(scenario).network === 'out' ? plan.outOfNetwork : null;
  const { deductibleRemainingAfterCents, oopRemainingAfterCents } = share;
  const prefix = outOfNetworkTerms ? 'Afterwards, out of network,' : 'Afterwards,';
  const deductible =
    deductibleRemainingAfterCents === 0
      ? 'you have no deductible left'
      : `you have ${formatMoneyShort(deductibleRemainingAfterCents)} of deductible left`;
  if ((outOfNetworkTerms ?? plan).oopMaxCents >= NO_MAXIMUM_CENTS)
    return `${prefix} ${deductible}.`;
  if (oopRemainingAfterCents === 0) return `${prefix} you have reached your yearly maximum.`;
  return `${prefix} ${deductible} and are ${formatMoneyShort(oopRemainingAfterCents)} from your yearly maximum.`;
}
