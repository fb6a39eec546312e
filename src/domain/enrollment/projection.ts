import { MAX_AMOUNT_CENTS } from '../money';
import { createLedger, type CareService, type LedgerPlan } from './ledger';

/** What the projection needs to know about a plan. */
export type ProjectionPlan = LedgerPlan & {
  annualPremiumCents: number;
  employerHsaCents?: number;
  taxSavingsCents?: number;
};

export type PlanCost = {
  /** Premiums + care − employer HSA money − tax savings. May be negative. */
  totalCents: number;
  premiumCents: number;
  /** The sum of the three parts that follow. */
  careCents: number;
  deductibleCents: number;
  copayCents: number;
  coinsuranceCents: number;
  employerHsaCents: number;
  taxSavingsCents: number;
};

/** Returns a service for which no copay applies: deductible first, then coinsurance. */
export function createGenericService(memberIndex: number, allowedCents: number): CareService {
  return { memberIndex, category: 'other', allowedCents };
}

/**
 * Returns the cost of one year under `plan`. `care` is the year's services in order, or one
 * person's total allowed amount in cents.
 */
export function projectPlanCost(
  plan: ProjectionPlan,
  care: number | readonly CareService[],
): PlanCost {
  const { annualPremiumCents, employerHsaCents = 0, taxSavingsCents = 0 } = plan;
  const ledger = createLedger(plan);
  const parts = { deductibleCents: 0, copayCents: 0, coinsuranceCents: 0 };
  for (const service of typeof care === 'number' ? [createGenericService(0, care)] : care) {
    const share = ledger.applyService(service);
    parts.deductibleCents += share.deductibleCents;
    parts.copayCents += share.copayCents;
    parts.coinsuranceCents += share.coinsuranceCents;
  }
  const careCents = parts.deductibleCents + parts.copayCents + parts.coinsuranceCents;
  return {
    ...parts,
    totalCents: annualPremiumCents + careCents - employerHsaCents - taxSavingsCents,
    premiumCents: annualPremiumCents,
    careCents,
    employerHsaCents,
    taxSavingsCents,
  };
}

/** Returns the cost of a year in which each of `memberCount` people reaches a maximum. */
export function projectWorstCase(plan: ProjectionPlan, memberCount: number): PlanCost {
  const services = Array.from({ length: memberCount }, (_, memberIndex) =>
    createGenericService(memberIndex, MAX_AMOUNT_CENTS),
  );
  // A plan with 0% coinsurance reaches its maximum through copays, so the rate is overridden.
  return projectPlanCost({ ...plan, coinsurancePct: 100 }, services);
}
