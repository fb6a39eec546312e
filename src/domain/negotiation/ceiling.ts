import { calculateHighestShare, sumLineAmounts } from '../bills';
import { formatMoney } from '../money';
import { getPlanStatus } from '../plan-year';
import { getExcessOverEstimate, isLimitedToNetworkShare } from './protections';
import type { NegotiationCase, NegotiationIssue } from './types';

/** The most that the patient should pay, with the issue to raise when the bill exceeds it. */
export type Ceiling = Pick<NegotiationIssue, 'kind' | 'title' | 'detail'> & { cents: number };

export function getTotalCharges({ totalCents, lines, askedCents }: NegotiationCase): number {
  return Math.max(askedCents, totalCents ?? sumLineAmounts(lines, 'billedCents') ?? 0);
}

function getPlanCeiling(negotiationCase: NegotiationCase): Ceiling | null {
  const { plan, serviceDate } = negotiationCase;
  if (plan === null || serviceDate === null || !isLimitedToNetworkShare(negotiationCase)) {
    return null;
  }
  if (getPlanStatus(plan, serviceDate) !== 'active') return null;
  // The allowed amount is unknown without an EOB, and never exceeds the charges.
  const cents = calculateHighestShare(plan, serviceDate, getTotalCharges(negotiationCase));
  return {
    kind: 'above_plan_share',
    cents,
    title: 'More than your plan should leave you',
    detail: `Even at full price, your share of covered care is at most ${formatMoney(cents)}. Wait for your EOB: it will probably be lower.`,
  };
}

/** Returns the EOB's share, else a good-faith estimate, else the plan's highest possible share. */
export function getCeiling(negotiationCase: NegotiationCase): Ceiling | null {
  const { eobOwedCents, askedCents, insuranceStatus } = negotiationCase;
  if (eobOwedCents !== null) {
    const mayBalanceBill =
      insuranceStatus !== 'self_pay' && !isLimitedToNetworkShare(negotiationCase);
    const caveat = mayBalanceBill
      ? ' An out-of-network provider may be allowed to bill more, so ask them to accept it.'
      : '';
    return {
      kind: 'above_eob',
      cents: eobOwedCents,
      title: 'More than your EOB',
      detail: `Your insurer says you owe ${formatMoney(eobOwedCents)}.${caveat}`,
    };
  }
  const excessCents = getExcessOverEstimate(negotiationCase);
  if (excessCents > 0) {
    return {
      kind: 'above_estimate',
      cents: askedCents - excessCents,
      title: 'More than your estimate',
      detail: `The provider’s good-faith estimate was ${formatMoney(askedCents - excessCents)}.`,
    };
  }
  return getPlanCeiling(negotiationCase);
}
