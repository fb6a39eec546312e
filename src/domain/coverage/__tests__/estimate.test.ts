import fc from 'fast-check';

import { CATALOG } from '../../catalog';
import { sumCents } from '../../money';
import { COVERAGE_SOURCES, NO_MAXIMUM_CENTS, PLAN_TYPES } from '../../plan';
import {
  APPROVAL_STATUSES,
  calculateScenarioShare,
  describeRule,
  estimateCoverage,
  getQuoteVerdict,
  listShareSteps,
  selectPrice,
} from '..';
import { buildScenario, OUT_OF_NETWORK_TERMS, type ScenarioOptions } from './fixtures';

const MARKET_RANGE = { lowCents: 500_00, typicalCents: 1_100_00, highCents: 2_600_00 };
const COPAY = { label: 'MRI', cents: 40_00, category: 'imaging', afterDeductible: false } as const;

describe('describeRule', () => {
  test.each<[string, ScenarioOptions]>([
    ['You pay the first $600, then 20%', {}],
    ['You pay 20%', { plan: { deductibleMetCents: 1_500_00 } }],
    ['You pay the first $600, then nothing', { plan: { coinsurancePct: 0 } }],
    ['You pay the first $300, then nothing', { plan: { oopMetCents: 5_700_00 } }],
    ['You pay your $40 copay', { plan: { copays: [COPAY] } }],
    [
      'You pay the first $600, then your $40 copay',
      { plan: { copays: [{ ...COPAY, afterDeductible: true }] } },
    ],
    ['You pay $0', { plan: { copays: [{ ...COPAY, cents: 0 }] } }],
    ['You pay $0', { plan: { oopMetCents: 6_000_00 } }],
    ['You pay $0', { serviceId: 'flu-shot' }],
    ['You pay the full price', { plan: { type: 'hmo' }, query: { network: 'out' } }],
    [
      'You pay the first $500, then 40%',
      { plan: { outOfNetwork: OUT_OF_NETWORK_TERMS }, query: { network: 'out' } },
    ],
  ])('says %j for %j', (expected, options) => {
    expect(describeRule(buildScenario(options)).sentence).toBe(expected);
  });

  test('names the rest of the maximum', () => {
    expect(describeRule(buildScenario()).detail).toContain('At most $4,860');
  });

  test('names no maximum for a plan without one', () => {
    const scenario = buildScenario({ plan: { oopMaxCents: NO_MAXIMUM_CENTS } });
    expect(describeRule(scenario).detail).toBe('Your plan has no yearly maximum.');
  });
});

describe('selectPrice', () => {
  const quoted = { query: { quoteCents: 1_400_00 } };

  test('returns null when no price is known', () => {
    expect(selectPrice(buildScenario(), {}, null)).toBeNull();
  });

  test('falls back to the model’s typical price', () => {
    expect(selectPrice(buildScenario(), {}, MARKET_RANGE)).toEqual({
      cents: 1_100_00,
      origin: 'ai_estimate',
    });
  });

  test('prefers the quote to the model’s price', () => {
    expect(selectPrice(buildScenario(quoted), {}, MARKET_RANGE)?.origin).toBe('quote');
  });

  test('prefers a recorded price to the quote', () => {
    expect(
      selectPrice(buildScenario({ ...quoted, answers: { priceCents: 900_00 } }), {}, null)?.cents,
    ).toBe(900_00);
  });

  test('keeps an adjusted price of zero', () => {
    expect(selectPrice(buildScenario(quoted), { priceCents: 0 }, null)?.cents).toBe(0);
  });
});

describe('estimateCoverage', () => {
  test('turns the model’s prices into the user’s range', () => {
    expect(estimateCoverage(buildScenario(), null, MARKET_RANGE).shareRange).toEqual({
      lowCents: 500_00,
      typicalCents: 700_00,
      highCents: 1_000_00,
    });
  });

  test('is a lower bound out of network until the allowed amount is known', () => {
    const scenario = buildScenario({
      plan: { outOfNetwork: OUT_OF_NETWORK_TERMS },
      query: { network: 'out' },
    });
    expect(estimateCoverage(scenario, null).isLowerBound).toBe(true);
  });

  test('is not a lower bound once the terms and the allowed amount are known', () => {
    const scenario = buildScenario({
      plan: { outOfNetwork: OUT_OF_NETWORK_TERMS },
      query: { network: 'out' },
      answers: { allowedCents: 900_00 },
    });
    expect(estimateCoverage(scenario, null).isLowerBound).toBe(false);
  });
});

describe('listShareSteps', () => {
  function listSteps(options: ScenarioOptions, priceCents: number) {
    const scenario = buildScenario(options);
    return listShareSteps(scenario, calculateScenarioShare(scenario, priceCents));
  }

  test('shows the arithmetic of deductible and coinsurance', () => {
    expect(
      listSteps({}, 1_400_00).map(({ label, detail, cents }) => [label, detail, cents]),
    ).toEqual([
      ['Rest of your deductible', 'This finishes it for 2027', 600_00],
      ['Your 20% coinsurance', '20% of the remaining $800.00', 160_00],
      ['Your plan pays', 'If it approves the claim', 640_00],
    ]);
  });

  test('says how much deductible is left after a small service', () => {
    expect(listSteps({}, 250_00)[0]?.detail).toBe('$350.00 left after this');
  });

  test('says how much the maximum moved to the plan', () => {
    expect(listSteps({}, 40_000_00).at(-1)?.detail).toBe(
      'Includes $3,620.00 past your yearly maximum',
    );
  });

  test('the steps sum to the price in every scenario', () => {
    const cents = fc.integer({ min: 0, max: 50_000_00 });
    const options = fc.record({
      serviceId: fc.constantFrom(...CATALOG.map(({ id }) => id)),
      plan: fc.record({
        type: fc.constantFrom(...PLAN_TYPES),
        coverageSource: fc.constantFrom(...COVERAGE_SOURCES),
        outOfNetwork: fc.constantFrom(null, OUT_OF_NETWORK_TERMS),
        copays: fc.constantFrom([], [COPAY]),
      }),
      answers: fc.record({
        allowedCents: fc.option(cents),
        approval: fc.constantFrom(...APPROVAL_STATUSES),
      }),
      controls: fc.record({
        network: fc.constantFrom('in', 'out'),
        planYear: fc.constantFrom('current', 'next'),
      }),
    });
    fc.assert(
      fc.property(options, cents, (scenarioOptions, priceCents) => {
        const steps = listSteps(scenarioOptions as ScenarioOptions, priceCents);
        expect(sumCents(steps.map((step) => step.cents))).toBe(priceCents);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test.each([
  [499_99, 'below_range'],
  [500_00, 'fair'],
  [1_200_00, 'fair'],
  [1_300_00, 'above_typical'],
  [2_600_00, 'above_typical'],
  [2_600_01, 'above_range'],
])('getQuoteVerdict rates %d cents as %s', (quoteCents, expected) => {
  expect(getQuoteVerdict(quoteCents, MARKET_RANGE)).toBe(expected);
});
