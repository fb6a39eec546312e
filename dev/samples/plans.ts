import { insertPlan } from '@/db/plans';
import { updateProfile } from '@/db/profile';
import { updateSettings } from '@/db/settings';
import { getYear, type CalendarDate } from '@/domain/calendar-date';
import { MAX_AMOUNT_CENTS } from '@/domain/money';
import {
  BENEFIT_CATEGORY_LABELS,
  createEmptyPlan,
  type BenefitCategory,
  type Copay,
  type PlanDraft,
} from '@/domain/plan';

import type { SampleSets } from './types';

function createCopay(category: BenefitCategory, cents: number): Copay {
  return { category, cents, label: BENEFIT_CATEGORY_LABELS[category], afterDeductible: false };
}

export function createSamplePlan(today: CalendarDate, changes: Partial<PlanDraft> = {}): PlanDraft {
  return {
    ...createEmptyPlan(getYear(today)),
    name: 'Lakeside PPO',
    insurer: 'Lakeside Health',
    deductibleCents: 1_500_00,
    deductibleMetCents: 900_00,
    oopMaxCents: 6_000_00,
    oopMetCents: 1_140_00,
    coinsurancePct: 20,
    amountsMetDate: today,
    copays: [
      createCopay('primary_care', 25_00),
      createCopay('specialist', 50_00),
      createCopay('mental_health', 25_00),
      createCopay('generic_drug', 10_00),
    ],
    outOfNetwork: {
      deductibleCents: 3_000_00,
      deductibleMetCents: 0,
      oopMaxCents: 12_000_00,
      oopMetCents: 0,
      coinsurancePct: 40,
    },
    premiumCents: 190_00,
    premiumFrequency: 'biweekly',
    fsaBalanceCents: 640_00,
    fsaRule: 'grace_period',
    ...changes,
  };
}

export const planSamples = {
  onboarded: (context) =>
    updateSettings(context, { disclaimerAcceptedAt: context.now, state: 'OH', zip: '44240' }),
  profile: (context) =>
    updateProfile(context, {
      name: 'Jordan Rivera',
      address: '418 Larkspur Court\nKent, OH 44240',
      phone: '330-555-0142',
      memberId: 'XQZ640218857',
      householdNames: ['Sam Rivera', 'Maya Rivera'],
    }),
  plan: (context, today) => void insertPlan(context, createSamplePlan(today)),
  endedPlan: (context, today) =>
    void insertPlan(context, createSamplePlan(`${getYear(today) - 1}-12-01`)),
  extremePlan: (context, today) =>
    void insertPlan(
      context,
      createSamplePlan(today, {
        name: 'Consolidated Midwestern Teachers and Municipal Employees Choice Plus Advantage PPO',
        deductibleCents: MAX_AMOUNT_CENTS - 2,
        oopMaxCents: MAX_AMOUNT_CENTS - 1,
      }),
    ),
} satisfies SampleSets;
