import fc from 'fast-check';

import { calculateCostShare, type CostSharePlan, type CostShareService } from '../cost-share';

const PLAN = { deductibleCents: 1_500_00, oopMaxCents: 6_000_00, coinsurancePct: 20 };
const MET_PLAN = { ...PLAN, deductibleMetCents: 1_500_00, oopMetCents: 1_500_00 };

test('acceptance 3: with none of the deductible met, the user owes all of $1,000', () => {
  expect(calculateCostShare(PLAN, { allowedCents: 1_000_00 }).youOweCents).toBe(1_000_00);
});

test('acceptance 4: with the deductible met, the user owes 20% of $1,000', () => {
  expect(calculateCostShare(MET_PLAN, { allowedCents: 1_000_00 }).youOweCents).toBe(200_00);
});

type Terms = [deductible: number, met: number, maximum: number, maximumMet: number, pct: number];

// Worked examples from public glossaries, benefit guides and remittance samples, in cents.
// The last four are model-labelled.
// prettier-ignore
const EXAMPLES: [string, Terms, CostShareService, number][] = [
  ['coinsurance deductible met', [300000, 300000, 685000, 300000, 20], { allowedCents: 10000 }, 2000],
  ['coinsurance deductible not met', [300000, 0, 685000, 0, 20], { allowedCents: 10000 }, 10000],
  ['surgery reaches oop max', [130000, 0, 440000, 0, 20], { allowedCents: 2000000 }, 440000],
  ['copay after deductible met', [200000, 200000, 800000, 200000, 20], { allowedCents: 10000, copayCents: 2000, copayAfterDeductible: true }, 2000],
  ['claim sequence 1 meets deductible', [300000, 0, 500000, 0, 15], { allowedCents: 500000 }, 330000],
  ['claim sequence 2 coinsurance only', [300000, 300000, 500000, 330000, 15], { allowedCents: 700000 }, 105000],
  ['xray after high deductible', [500000, 500000, 600000, 500000, 20], { allowedCents: 20000 }, 4000],
  ['mri 30 percent coinsurance', [100000, 100000, 800000, 100000, 30], { allowedCents: 325000 }, 97500],
  ['out of network hospital balance bill', [0, 0, 1800000, 0, 40], { allowedCents: 1400000, billedCents: 2200000, network: 'out' }, 1360000],
  ['out of network reasonable and customary', [0, 0, 1800000, 0, 30], { allowedCents: 100000, billedCents: 150000, network: 'out' }, 80000],
  ['low deductible large claim', [50000, 0, 800000, 0, 20], { allowedCents: 1050000 }, 250000],
  ['claim crosses deductible', [150000, 0, 600000, 0, 20], { allowedCents: 200000 }, 160000],
  ['oop remaining below deductible remaining', [150000, 0, 600000, 550000, 20], { allowedCents: 5000000 }, 50000],
  ['birth reaches low oop max', [50000, 0, 100000, 0, 15], { allowedCents: 500000 }, 100000],
  ['specialist copay cigna eob', [25000, 0, 800000, 0, 10], { allowedCents: 9665, billedCents: 17950, copayCents: 1500, copayAfterDeductible: false }, 1500],
  ['rounding down medicare notice', [0, 0, 900000, 0, 20], { allowedCents: 10797, billedCents: 14300 }, 2159],
  ['ten percent coinsurance remittance', [50000, 50000, 800000, 50000, 10], { allowedCents: 117540, billedCents: 121000 }, 11754],
  ['preventive before deductible', [150000, 0, 800000, 0, 20], { allowedCents: 15000, preventive: true }, 0],
  ['oop max already met', [300000, 300000, 500000, 500000, 15], { allowedCents: 120000 }, 0],
  ['balance bill after oop max', [400000, 400000, 1050000, 1050000, 40], { allowedCents: 100000, billedCents: 150000, network: 'out' }, 50000],
  ['copay limited by oop remaining', [50000, 50000, 450000, 448500, 10], { allowedCents: 18000, copayCents: 4000, copayAfterDeductible: false }, 1500],
  ['copay above allowed amount', [50000, 0, 450000, 0, 10], { allowedCents: 2850, copayCents: 4000, copayAfterDeductible: false }, 2850],
];

test.each(EXAMPLES)('example: %s', (_name, terms, service, expectedCents) => {
  const [deductibleCents, deductibleMetCents, oopMaxCents, oopMetCents, coinsurancePct] = terms;
  const plan = { deductibleCents, deductibleMetCents, oopMaxCents, oopMetCents, coinsurancePct };
  expect(calculateCostShare(plan, service).youOweCents).toBe(expectedCents);
});

describe('a family plan', () => {
  const family = { deductibleCents: 3_000_00, oopMaxCents: 12_000_00 };
  const calculateOwed = (terms: CostSharePlan['family'], allowedCents: number) =>
    calculateCostShare({ ...PLAN, family: terms }, { allowedCents }).youOweCents;

  test('that is embedded starts sharing at the member’s own deductible', () => {
    expect(calculateOwed({ ...family, isEmbedded: true }, 2_000_00)).toBe(1_600_00);
  });

  test('that is embedded starts sharing once the family deductible is met', () => {
    const terms = { ...family, deductibleMetCents: 3_000_00, isEmbedded: true };
    expect(calculateOwed(terms, 2_000_00)).toBe(400_00);
  });

  test('that is aggregate ignores the member’s own deductible', () => {
    expect(calculateOwed({ ...family, isEmbedded: false }, 2_000_00)).toBe(2_000_00);
  });

  test('that is aggregate stops at the legal cap on one member', () => {
    const terms = { ...family, isEmbedded: false, memberOopCapCents: 10_600_00 };
    expect(calculateOwed(terms, 200_000_00)).toBe(10_600_00);
  });
});

test('out of network uses the separate deductible and coinsurance', () => {
  const outOfNetwork = { deductibleCents: 500_00, oopMaxCents: 9_000_00, coinsurancePct: 40 };
  const service = { allowedCents: 1_000_00, billedCents: 1_200_00, network: 'out' } as const;
  expect(calculateCostShare({ ...MET_PLAN, outOfNetwork }, service)).toMatchObject({
    deductibleCents: 500_00,
    coinsuranceCents: 200_00,
    balanceBillCents: 200_00,
  });
});

test('preventive care out of network is not free', () => {
  const service = { allowedCents: 150_00, network: 'out', preventive: true } as const;
  expect(calculateCostShare(PLAN, service).youOweCents).toBe(150_00);
});

test('care that is not covered counts toward no limit', () => {
  expect(calculateCostShare(PLAN, { allowedCents: 900_00, covered: false })).toMatchObject({
    youOweCents: 900_00,
    countedCents: 0,
  });
});

describe('for any plan and service', () => {
  const cents = fc.oneof(fc.nat(20_000_00), fc.nat(1_000_000_000));
  const limits = {
    deductibleCents: cents,
    deductibleMetCents: cents,
    oopMaxCents: cents,
    oopMetCents: cents,
  };
  const plans = fc.record({
    ...limits,
    coinsurancePct: fc.nat(100),
    family: fc.option(fc.record({ ...limits, isEmbedded: fc.boolean() })),
    outOfNetwork: fc.option(fc.record({ ...limits, coinsurancePct: fc.nat(100) })),
  });
  const services = fc.record({
    allowedCents: cents,
    billedCents: cents,
    network: fc.constantFrom('in', 'out'),
    copayCents: fc.option(fc.nat(500_00), { nil: undefined, freq: 2 }),
    copayAfterDeductible: fc.boolean(),
    preventive: fc.boolean(),
    covered: fc.boolean(),
  });
  const assertProperty = (check: (plan: CostSharePlan, service: CostShareService) => void) =>
    fc.assert(fc.property(plans, services, check), { seed: 1, numRuns: 3000 });

  test('the parts sum to what is owed', () => {
    assertProperty((plan, service) => {
      const share = calculateCostShare(plan, service);
      const { deductibleCents, copayCents, coinsuranceCents } = share;
      const uncountedCents = share.balanceBillCents + share.notCoveredCents;
      expect(deductibleCents + copayCents + coinsuranceCents + uncountedCents).toBe(
        share.youOweCents,
      );
    });
  });

  test('the two shares sum to the allowed amount plus the balance bill', () => {
    assertProperty((plan, service) => {
      const { youOweCents, planPaysCents, balanceBillCents } = calculateCostShare(plan, service);
      expect(youOweCents + planPaysCents).toBe(service.allowedCents + balanceBillCents);
    });
  });

  test('every figure is a non-negative integer', () => {
    assertProperty((plan, service) => {
      const figures = Object.values(calculateCostShare(plan, service));
      expect(figures.filter((figure) => figure < 0 || !Number.isInteger(figure))).toEqual([]);
    });
  });

  test('covered care in network never passes the maximum', () => {
    assertProperty((plan, service) => {
      const share = calculateCostShare(plan, { ...service, network: 'in', covered: true });
      const { oopMaxCents, oopMetCents = 0 } =
        plan.family?.isEmbedded === false ? plan.family : plan;
      expect(share.youOweCents).toBeLessThanOrEqual(Math.max(0, oopMaxCents - oopMetCents));
    });
  });
});
