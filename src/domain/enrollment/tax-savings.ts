import { getHsaLimit } from '../hsa';
import { calculatePercentage } from '../money';

export type TaxOptions = {
  ratePct: number;
  arePremiumsPreTax: boolean;
  /** What the user would add to an HSA, before the yearly limit is applied. */
  hsaContributionCents: number;
  /** The account holder is 55 or older. */
  hasCatchUp: boolean;
};

export type TaxSavings = {
  totalCents: number;
  /** The part of the user's HSA contribution that was counted. */
  hsaContributionCents: number;
  /** Why less than the requested HSA contribution was counted. */
  hsaReduction: 'above_limit' | 'unknown_limit' | null;
};

type TaxedPlan = { annualPremiumCents: number; employerHsaCents: number; isHsaEligible: boolean };

/** Applies one rate to pre-tax premiums and to the HSA contribution that `year` allows. */
export function calculateTaxSavings(
  plan: TaxedPlan,
  tax: TaxOptions,
  coverage: { year: number; isFamily: boolean },
): TaxSavings {
  const requestedCents = plan.isHsaEligible ? tax.hsaContributionCents : 0;
  const limitCents = getHsaLimit(coverage.year, { ...coverage, hasCatchUp: tax.hasCatchUp });
  const availableCents = Math.max(0, (limitCents ?? 0) - plan.employerHsaCents);
  const hsaContributionCents = Math.min(requestedCents, availableCents);
  const preTaxCents = hsaContributionCents + (tax.arePremiumsPreTax ? plan.annualPremiumCents : 0);
  const reductionCause = limitCents === null ? 'unknown_limit' : 'above_limit';
  return {
    totalCents: calculatePercentage(preTaxCents, tax.ratePct),
    hsaContributionCents,
    hsaReduction: hsaContributionCents < requestedCents ? reductionCause : null,
  };
}
