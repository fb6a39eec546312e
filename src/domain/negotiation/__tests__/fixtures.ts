import { createEmptyPlan, type PlanDraft } from '../../plan';
import type { NegotiationAdvice, NegotiationCase } from '..';

export const PLAN: PlanDraft = {
  ...createEmptyPlan(2027),
  deductibleCents: 1_500_00,
  oopMaxCents: 6_000_00,
  coinsurancePct: 20,
};

/** A $9,400 emergency bill whose EOB says $1,420. */
export function createCase(overrides: Partial<NegotiationCase> = {}): NegotiationCase {
  return {
    askedCents: 9_400_00,
    eobOwedCents: 1_420_00,
    estimateCents: null,
    totalCents: null,
    serviceDate: '2027-01-04',
    lines: [],
    plan: PLAN,
    careSetting: 'emergency',
    insuranceStatus: 'unknown',
    budget: null,
    ...overrides,
  };
}

export function createSelfPayCase(overrides: Partial<NegotiationCase> = {}): NegotiationCase {
  return createCase({
    askedCents: 1_000_00,
    eobOwedCents: null,
    plan: null,
    insuranceStatus: 'self_pay',
    ...overrides,
  });
}

export function createAdvice(overrides: Partial<NegotiationAdvice> = {}): NegotiationAdvice {
  return { pushback: [], concerns: [], ...overrides };
}
