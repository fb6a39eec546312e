import { calculatePercentage } from './money';

/** A deductible and an out-of-pocket maximum, with the amount met toward each. */
export type Accumulators = {
  deductibleCents: number;
  deductibleMetCents?: number;
  oopMaxCents: number;
  oopMetCents?: number;
};

export type FamilyTerms = Accumulators & {
  /** Embedded: the person's or the family's limit, whichever is met first. Otherwise aggregate. */
  isEmbedded: boolean;
  /** The legal cap on one member of an aggregate plan. */
  memberOopCapCents?: number;
};

export type OutOfNetworkTerms = Accumulators & { coinsurancePct: number };

export type CostSharePlan = Accumulators & {
  coinsurancePct: number;
  family?: FamilyTerms | null;
  /** When absent, an out-of-network service uses the in-network terms. */
  outOfNetwork?: OutOfNetworkTerms | null;
};

export type CostShareService = {
  allowedCents: number;
  /** Out of network, the excess over `allowedCents` is the balance bill. */
  billedCents?: number;
  network?: 'in' | 'out';
  /** Replaces coinsurance when present. */
  copayCents?: number;
  copayAfterDeductible?: boolean;
  preventive?: boolean;
  /** False when the plan pays nothing, as for an HMO out of network. */
  covered?: boolean;
};

export type CostShare = {
  /** The sum of the five parts that follow. */
  youOweCents: number;
  deductibleCents: number;
  copayCents: number;
  coinsuranceCents: number;
  balanceBillCents: number;
  notCoveredCents: number;
  planPaysCents: number;
  /** The cost share that the out-of-pocket maximum moved to the plan. */
  maximumSavingsCents: number;
  /** The part of `youOweCents` that counts toward the out-of-pocket maximum. */
  countedCents: number;
  coinsurancePct: number;
  deductibleRemainingAfterCents: number;
  oopRemainingAfterCents: number;
};

export type RemainingLimits = { deductibleCents: number; oopCents: number };

function subtractAmountsMet(limits: Accumulators): RemainingLimits {
  return {
    deductibleCents: Math.max(0, limits.deductibleCents - (limits.deductibleMetCents ?? 0)),
    oopCents: Math.max(0, limits.oopMaxCents - (limits.oopMetCents ?? 0)),
  };
}

/** Returns what one person can still be charged toward the deductible and the maximum. */
export function getRemainingLimits(
  plan: CostSharePlan,
  network: 'in' | 'out' = 'in',
): RemainingLimits {
  if (network === 'out' && plan.outOfNetwork) return subtractAmountsMet(plan.outOfNetwork);
  const person = subtractAmountsMet(plan);
  if (!plan.family) return person;

  const family = subtractAmountsMet(plan.family);
  if (plan.family.isEmbedded) {
    return {
      deductibleCents: Math.min(person.deductibleCents, family.deductibleCents),
      oopCents: Math.min(person.oopCents, family.oopCents),
    };
  }
  const memberCapCents = plan.family.memberOopCapCents ?? Infinity;
  const memberOopCents = Math.max(0, memberCapCents - (plan.oopMetCents ?? 0));
  return {
    deductibleCents: family.deductibleCents,
    oopCents: Math.min(family.oopCents, memberOopCents),
  };
}

/** Splits the price of one service between the patient and the plan. See docs/calculations.md. */
export function calculateCostShare(plan: CostSharePlan, service: CostShareService): CostShare {
  const { allowedCents, network = 'in', covered = true } = service;
  const remaining = getRemainingLimits(plan, network);
  const { coinsurancePct } = (network === 'out' && plan.outOfNetwork) || plan;
  const hasCopay = service.copayCents !== undefined;
  const isFreePreventive = service.preventive === true && network === 'in';
  const sharedCents = covered && !isFreePreventive ? allowedCents : 0;

  const isDeductibleApplied = !hasCopay || service.copayAfterDeductible === true;
  const deductibleDue = isDeductibleApplied ? Math.min(remaining.deductibleCents, sharedCents) : 0;
  const copayDue = Math.min(service.copayCents ?? 0, sharedCents - deductibleDue);
  const coinsuranceDue = hasCopay
    ? 0
    : calculatePercentage(sharedCents - deductibleDue, coinsurancePct);

  const deductibleCents = Math.min(deductibleDue, remaining.oopCents);
  const copayCents = Math.min(copayDue, remaining.oopCents - deductibleCents);
  const coinsuranceCents = Math.min(coinsuranceDue, remaining.oopCents - deductibleCents);
  const countedCents = deductibleCents + copayCents + coinsuranceCents;

  const notCoveredCents = covered ? 0 : allowedCents;
  const balanceBillCents =
    network === 'out' ? Math.max(0, (service.billedCents ?? allowedCents) - allowedCents) : 0;

  return {
    youOweCents: countedCents + balanceBillCents + notCoveredCents,
    deductibleCents,
    copayCents,
    coinsuranceCents,
    balanceBillCents,
    notCoveredCents,
    planPaysCents: allowedCents - countedCents - notCoveredCents,
    maximumSavingsCents: deductibleDue + copayDue + coinsuranceDue - countedCents,
    countedCents,
    coinsurancePct,
    deductibleRemainingAfterCents: remaining.deductibleCents - deductibleCents,
    oopRemainingAfterCents: remaining.oopCents - countedCents,
  };
}
