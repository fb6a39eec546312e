import { createEmptyPlan, type BenefitCategory, type Copay, type PlanDraft } from '../../plan';

export function createPlan(overrides: Partial<PlanDraft> = {}): PlanDraft {
  return {
    ...createEmptyPlan(2027),
    deductibleCents: 1_500_00,
    oopMaxCents: 6_000_00,
    coinsurancePct: 20,
    ...overrides,
  };
}

export function createCopay(
  category: BenefitCategory,
  cents: number,
  afterDeductible = false,
): Copay {
  return { label: category, category, cents, afterDeductible };
}
