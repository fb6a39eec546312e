import { calculateCostShare } from '../cost-share';
import { formatMoney, formatMoneyShort } from '../money';
import { getPrimaryLimits, type PlanDraft } from '../plan';
import { getPlanStatus } from '../plan-year';
import { TOLERANCE_CENTS, type BillFinding, type CheckedBill } from './finding';
import { sumLineAmounts, type IndexedLine } from './line-amounts';
import { isDeniedLine } from './line-checks';

/**
 * Returns the most that the plan's in-network terms could charge for `allowedCents`.
 * The amounts met count only if they were recorded before the service: later ones may include it.
 */
export function calculateHighestShare(
  plan: PlanDraft,
  serviceDate: string,
  allowedCents: number,
  copayCount = 1,
): number {
  const isMetBeforeService = plan.amountsMetDate !== null && plan.amountsMetDate < serviceDate;
  const limits = getPrimaryLimits(plan);
  const terms = {
    coinsurancePct: plan.coinsurancePct,
    deductibleCents: limits.deductibleCents,
    oopMaxCents: limits.oopMaxCents,
    deductibleMetCents: isMetBeforeService ? limits.deductibleMetCents : 0,
    oopMetCents: isMetBeforeService ? limits.oopMetCents : 0,
  };
  const share = calculateCostShare(terms, { allowedCents });
  // A line does not say which copay applies, so allow the largest one for each.
  const copayCents = copayCount * Math.max(0, ...plan.copays.map((copay) => copay.cents));
  return (
    share.youOweCents + Math.min(copayCents, share.planPaysCents, share.oopRemainingAfterCents)
  );
}

/** Flags a patient share that no order of claims could produce under the terms of `plan`. */
export function checkPlanTerms(
  { serviceDate, eobOwedCents }: CheckedBill,
  activeLines: readonly IndexedLine[],
  plan: PlanDraft,
): BillFinding[] {
  if (serviceDate === null || getPlanStatus(plan, serviceDate) !== 'active') return [];
  const lines = activeLines.map(({ line }) => line).filter((line) => !isDeniedLine(line));
  const allowedCents = sumLineAmounts(lines, 'allowedCents');
  const hasDenial = lines.length < activeLines.length;
  const listedCents = sumLineAmounts(lines, 'youOweCents') ?? (hasDenial ? null : eobOwedCents);
  if (allowedCents === null || listedCents === null) return [];

  // Any excess over the unpaid part of the allowed amount is another check's finding.
  const unpaidCents = allowedCents - (sumLineAmounts(lines, 'planPaidCents') ?? 0);
  const shareCents = Math.min(listedCents, unpaidCents);
  const highestCents = calculateHighestShare(plan, serviceDate, allowedCents, lines.length);
  const amountCents = shareCents - highestCents;
  if (amountCents <= TOLERANCE_CENTS) return [];
  return [
    {
      kind: 'plan_terms',
      severity: 'warning',
      title: `${formatMoney(amountCents)} more than your plan’s terms`,
      explanation: `With your ${formatMoneyShort(plan.deductibleCents)} deductible and ${plan.coinsurancePct}% coinsurance, your in-network share should be at most ${formatMoney(highestCents)}, not ${formatMoney(shareCents)}.`,
      nextStep:
        'Ask your insurer how it worked out your share, and whether it treated the claim as in network.',
      amountCents,
      savingsCents: amountCents,
      lineIndexes: [],
    },
  ];
}
