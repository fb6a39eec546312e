import { projectPlanCost, projectWorstCase } from '../projection';

type Row = [
  annualPremiumCents: number,
  deductibleCents: number,
  oopMaxCents: number,
  coinsurancePct: number,
  employerHsaCents: number | undefined,
  annualAllowedCents: number,
  expectedTotalCents: number,
];

const OUTSIDE_EXAMPLES: Row[] = [
  // CalcSimpler: HDHP vs PPO Out-of-Pocket Crossover (published)
  [4_200_00, 3_000_00, 6_500_00, 20, 1_000_00, 8_000_00, 7_200_00],
  [6_600_00, 1_000_00, 4_000_00, 15, undefined, 8_000_00, 8_650_00],
  // enklayve: Health Plan Chooser tests (published)
  [5_400_00, 1_500_00, 5_000_00, 20, undefined, 8_000_00, 8_200_00],
  [3_000_00, 4_000_00, 7_000_00, 20, undefined, 8_000_00, 7_800_00],
  // Worthington Steel benefits: How Others Choose (published)
  [2_868_00, 1_500_00, 8_000_00, 20, 0, 0, 2_868_00],
  [2_868_00, 3_400_00, 8_000_00, 20, 2_000_00, 0, 868_00],
  [1_056_00, 5_000_00, 10_000_00, 20, 1_500_00, 0, -444_00],
  // HSA Your Way: Real Life Examples (Alex) (published)
  [1_128_00, 1_600_00, 5_000_00, 20, 400_00, 660_00, 1_388_00],
  [456_00, 3_000_00, 6_500_00, 20, 150_00, 660_00, 966_00],
  // CalcSimpler: HDHP vs PPO Out-of-Pocket Crossover (model-labelled)
  [3_600_00, 3_000_00, 6_500_00, 10, 1_500_00, 18_000_00, 6_600_00],
  [5_400_00, 1_000_00, 4_000_00, 20, undefined, 18_000_00, 9_400_00],
  // Mr. Money Mustache forum: PPO and HDHP totals for a $5,000 birth (model-labelled)
  [3_600_00, 500_00, 1_000_00, 15, undefined, 5_000_00, 4_600_00],
  [360_00, 2_500_00, 4_000_00, 15, undefined, 5_000_00, 3_235_00],
  // Mr. Money Mustache forum: Which HDHP Plan to choose? (model-labelled)
  [885_00, 7_000_00, 12_900_00, 20, 0, 20_000_00, 10_485_00],
  [1_922_00, 5_000_00, 10_000_00, 20, 800_00, 20_000_00, 9_122_00],
  [2_960_00, 3_000_00, 8_000_00, 10, 800_00, 20_000_00, 6_860_00],
  // Particular.ly: Health Insurance Calculator (model-labelled)
  [3_600_00, 6_500_00, 8_700_00, 40, undefined, 5_000_00, 8_600_00],
  [5_400_00, 3_500_00, 7_500_00, 30, undefined, 5_000_00, 9_350_00],
  [7_200_00, 1_500_00, 6_000_00, 20, undefined, 5_000_00, 9_400_00],
  [9_600_00, 500_00, 4_000_00, 10, undefined, 5_000_00, 10_550_00],
  // CodingAce: Deductible vs premium example table (model-labelled)
  [2_520_00, 1_000_00, 6_000_00, 20, undefined, 3_500_00, 4_020_00],
  [3_840_00, 500_00, 4_500_00, 15, undefined, 3_500_00, 4_790_00],
];

const PLAN = {
  annualPremiumCents: 0,
  deductibleCents: 1_000_00,
  oopMaxCents: 5_000_00,
  coinsurancePct: 20,
};

describe('projectPlanCost', () => {
  test.each(OUTSIDE_EXAMPLES)('matches outside example %#', (...row) => {
    const [annualPremiumCents, deductibleCents, oopMaxCents, coinsurancePct, ...rest] = row;
    const [employerHsaCents, annualAllowedCents, expectedTotalCents] = rest;
    const plan = {
      annualPremiumCents,
      deductibleCents,
      oopMaxCents,
      coinsurancePct,
      employerHsaCents,
    };
    expect(projectPlanCost(plan, annualAllowedCents).totalCents).toBe(expectedTotalCents);
  });

  test('starts the year with nothing met', () => {
    const plan = { ...PLAN, deductibleMetCents: 1_000_00, oopMetCents: 5_000_00 };
    expect(projectPlanCost(plan, 1_000_00).careCents).toBe(1_000_00);
  });

  test('does not count a copay toward the deductible', () => {
    const copay = {
      label: '',
      cents: 30_00,
      category: 'primary_care',
      afterDeductible: false,
    } as const;
    const cost = projectPlanCost({ ...PLAN, copays: [copay] }, [
      { memberIndex: 0, category: 'primary_care', allowedCents: 150_00 },
      { memberIndex: 0, category: 'imaging', allowedCents: 1_000_00 },
    ]);
    expect(cost).toMatchObject({ copayCents: 30_00, deductibleCents: 1_000_00 });
  });

  test('stops charging the deductible once the family amount is met', () => {
    const family = { deductibleCents: 2_000_00, oopMaxCents: 10_000_00, isEmbedded: true };
    const services = [0, 1, 2].map(
      (memberIndex) => ({ memberIndex, category: 'other', allowedCents: 1_000_00 }) as const,
    );
    expect(projectPlanCost({ ...PLAN, family }, services).careCents).toBe(2_200_00);
  });
});

describe('projectWorstCase', () => {
  test('reaches the maximum of a plan without coinsurance', () => {
    expect(projectWorstCase({ ...PLAN, coinsurancePct: 0 }, 1).careCents).toBe(5_000_00);
  });

  test('is limited by the personal maximums when they sum to less than the family maximum', () => {
    const family = { deductibleCents: 3_000_00, oopMaxCents: 15_000_00, isEmbedded: true };
    expect(projectWorstCase({ ...PLAN, family }, 2).careCents).toBe(10_000_00);
  });
});
