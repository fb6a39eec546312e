import { createEmptyPlan, type PlanDraft } from '../../plan';
import type { ComparisonInput } from '../comparison';
import { createEmptyUsage, type MemberUsage } from '../usage';
import { ASSUMED_PRICES } from '../usage-presets';

export function createCandidate(overrides: Partial<PlanDraft>): PlanDraft {
  return {
    ...createEmptyPlan(2027),
    premiumCents: 0,
    premiumFrequency: 'yearly',
    deductibleCents: 1_000_00,
    oopMaxCents: 5_000_00,
    coinsurancePct: 20,
    ...overrides,
  };
}

export function createFamilyLimits(
  deductibleCents: number,
  oopMaxCents: number,
  isEmbedded = true,
): PlanDraft['family'] {
  return { deductibleCents, oopMaxCents, isEmbedded, deductibleMetCents: 0, oopMetCents: 0 };
}

export function createMember(allowedCents: number): MemberUsage {
  const procedure = { label: 'Care', category: 'other', allowedCents, count: 1 } as const;
  return { ...createEmptyUsage('Member'), expectedProcedures: [procedure] };
}

export function createInput(candidates: PlanDraft[], members: MemberUsage[]): ComparisonInput {
  const usage = { members, prices: ASSUMED_PRICES };
  return { startDate: '2027-01-01', candidates, usage, tax: null };
}

export const BIRTH_YEAR_INPUT = createInput(
  [
    createCandidate({
      name: 'HDHP',
      premiumCents: 150_00,
      premiumFrequency: 'biweekly',
      deductibleCents: 4_000_00,
      oopMaxCents: 8_000_00,
      employerHsaCents: 1_500_00,
    }),
    createCandidate({
      name: 'PPO A',
      premiumCents: 290_00,
      premiumFrequency: 'biweekly',
      deductibleCents: 500_00,
      oopMaxCents: 3_000_00,
      coinsurancePct: 10,
      family: createFamilyLimits(1_000_00, 6_000_00),
    }),
    createCandidate({
      name: 'PPO B',
      premiumCents: 190_00,
      premiumFrequency: 'biweekly',
      deductibleCents: 1_500_00,
      oopMaxCents: 4_500_00,
      family: createFamilyLimits(3_000_00, 9_000_00),
    }),
  ],
  [createMember(16_000_00), createMember(4_000_00)],
);

/** Saver costs $1,200 less in premiums and $0.80 more per dollar of care between $1,000 and $4,000. */
export const CROSSING_CANDIDATES = [
  createCandidate({ name: 'Standard', premiumCents: 3_000_00 }),
  createCandidate({
    name: 'Saver',
    premiumCents: 1_800_00,
    deductibleCents: 4_000_00,
    oopMaxCents: 7_000_00,
  }),
];
