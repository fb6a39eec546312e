import type { CalendarDate } from './calendar-date';
import type { CostSharePlan, CostShareService } from './cost-share';
import { MAX_AMOUNT_CENTS } from './money';
import { getYearlyLimits } from './yearly-limits';

export const PLAN_TYPES = ['ppo', 'hmo', 'epo', 'hdhp', 'other'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];
export const PLAN_TYPE_LABELS: Record<PlanType, string> = {
  ppo: 'PPO',
  hmo: 'HMO',
  epo: 'EPO',
  hdhp: 'High deductible (HDHP)',
  other: 'Other or not sure',
};

export const COVERAGE_SOURCES = [
  'employer',
  'individual',
  'medicare_advantage',
  'part_d',
  'original_medicare',
  'medicaid',
  'other',
] as const;
export type CoverageSource = (typeof COVERAGE_SOURCES)[number];
export const COVERAGE_SOURCE_LABELS: Record<CoverageSource, string> = {
  employer: 'Through a job',
  individual: 'Marketplace or bought myself',
  medicare_advantage: 'Medicare Advantage',
  part_d: 'Medicare Part D',
  original_medicare: 'Original Medicare',
  medicaid: 'Medicaid',
  other: 'Other or not sure',
};

export const FUNDING_TYPES = ['unknown', 'insured', 'self_funded'] as const;
export type Funding = (typeof FUNDING_TYPES)[number];
export const FUNDING_LABELS: Record<Funding, string> = {
  unknown: 'Not sure',
  insured: 'The insurer (fully insured)',
  self_funded: 'My employer (self-funded)',
};

export const FSA_RULES = ['forfeit', 'grace_period', 'carryover'] as const;
export type FsaRule = (typeof FSA_RULES)[number];
export const FSA_RULE_LABELS: Record<FsaRule, string> = {
  forfeit: 'I lose what is left',
  grace_period: 'I get 2½ more months',
  carryover: 'Some carries over',
};

export const PAY_FREQUENCIES = ['monthly', 'semimonthly', 'biweekly', 'weekly', 'yearly'] as const;
export type PayFrequency = (typeof PAY_FREQUENCIES)[number];
export const PAYMENTS_PER_YEAR: Record<PayFrequency, number> = {
  monthly: 12,
  semimonthly: 24,
  biweekly: 26,
  weekly: 52,
  yearly: 1,
};
export const PAY_FREQUENCY_LABELS: Record<PayFrequency, string> = {
  monthly: 'Monthly',
  semimonthly: 'Twice a month',
  biweekly: 'Every two weeks',
  weekly: 'Weekly',
  yearly: 'Yearly',
};

export const BENEFIT_CATEGORIES = [
  'primary_care',
  'specialist',
  'mental_health',
  'urgent_care',
  'emergency',
  'ambulance',
  'lab',
  'xray',
  'imaging',
  'rehabilitation',
  'outpatient_surgery',
  'hospital_stay',
  'generic_drug',
  'brand_drug',
  'equipment',
  'other',
] as const;
export type BenefitCategory = (typeof BENEFIT_CATEGORIES)[number];
export const BENEFIT_CATEGORY_LABELS: Record<BenefitCategory, string> = {
  primary_care: 'Primary care visit',
  specialist: 'Specialist visit',
  mental_health: 'Mental health visit',
  urgent_care: 'Urgent care',
  emergency: 'Emergency room',
  ambulance: 'Ambulance',
  lab: 'Lab test',
  xray: 'X-ray or ultrasound',
  imaging: 'MRI, CT or PET scan',
  rehabilitation: 'Physical or speech therapy',
  outpatient_surgery: 'Outpatient surgery',
  hospital_stay: 'Hospital stay',
  generic_drug: 'Generic drug',
  brand_drug: 'Brand-name drug',
  equipment: 'Medical equipment',
  other: 'Other',
};

/** The `oopMaxCents` of a plan without a maximum, such as Original Medicare. */
export const NO_MAXIMUM_CENTS = MAX_AMOUNT_CENTS;

export type Copay = {
  label: string;
  cents: number;
  category: BenefitCategory;
  afterDeductible: boolean;
};

export type PlanLimits = {
  deductibleCents: number;
  deductibleMetCents: number;
  oopMaxCents: number;
  oopMetCents: number;
};

/** The top-level limits are one person's, in network. */
export type PlanDraft = PlanLimits & {
  insurer: string;
  name: string;
  type: PlanType;
  year: number;
  /** Null means January 1 of `year`. */
  startDate: CalendarDate | null;
  coverageSource: CoverageSource;
  funding: Funding;
  coinsurancePct: number;
  amountsMetDate: CalendarDate | null;
  copays: Copay[];
  family: (PlanLimits & { isEmbedded: boolean }) | null;
  outOfNetwork: (PlanLimits & { coinsurancePct: number }) | null;
  premiumCents: number | null;
  premiumFrequency: PayFrequency;
  isHsaEligible: boolean;
  employerHsaCents: number | null;
  hsaBalanceCents: number | null;
  fsaBalanceCents: number | null;
  fsaRule: FsaRule | null;
  fsaDeadline: CalendarDate | null;
};

export type Plan = PlanDraft & { id: string; createdAt: string; updatedAt: string };

export function createEmptyPlan(year: number): PlanDraft {
  return {
    insurer: '',
    name: '',
    type: 'ppo',
    year,
    startDate: null,
    coverageSource: 'employer',
    funding: 'unknown',
    deductibleCents: 0,
    deductibleMetCents: 0,
    oopMaxCents: 0,
    oopMetCents: 0,
    coinsurancePct: 0,
    amountsMetDate: null,
    copays: [],
    family: null,
    outOfNetwork: null,
    premiumCents: null,
    premiumFrequency: 'monthly',
    isHsaEligible: false,
    employerHsaCents: null,
    hsaBalanceCents: null,
    fsaBalanceCents: null,
    fsaRule: null,
    fsaDeadline: null,
  };
}

export function isPrivateCoverage(source: CoverageSource): boolean {
  return source === 'employer' || source === 'individual';
}

/** Returns the limits that a person's care counts toward first: the family's when aggregate. */
export function getPrimaryLimits(plan: PlanDraft): PlanLimits {
  return plan.family && !plan.family.isEmbedded ? plan.family : plan;
}

/** True when the plan pays nothing out of network, emergencies aside. */
export function hasClosedNetwork(plan: PlanDraft): boolean {
  return (plan.type === 'hmo' || plan.type === 'epo') && plan.outOfNetwork === null;
}

/** Returns the terms for `calculateCostShare`, adding the ACA cap on one family member. */
export function getCostShareTerms(plan: PlanDraft): CostSharePlan {
  if (!plan.family || !isPrivateCoverage(plan.coverageSource)) return plan;
  const memberOopCapCents = getYearlyLimits(plan.year)?.acaOopCap.selfOnlyCents;
  return { ...plan, family: { ...plan.family, memberOopCapCents } };
}

/** Returns the copay fields of a `CostShareService`; empty when `category` has no copay. */
export function getCopayTerms(
  copays: readonly Copay[],
  category: BenefitCategory,
): Pick<CostShareService, 'copayCents' | 'copayAfterDeductible'> {
  const copay = category === 'other' ? undefined : copays.find((row) => row.category === category);
  return copay ? { copayCents: copay.cents, copayAfterDeductible: copay.afterDeductible } : {};
}
