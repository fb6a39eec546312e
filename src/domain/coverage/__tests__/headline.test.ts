import { calculateScenarioShare, describeLimitsAfter, estimateCoverage, getHeadline } from '..';
import { buildScenario } from './fixtures';

const QUOTE = { cents: 1_400_00, origin: 'quote' } as const;

test('states the rule when no price is known', () => {
  expect(getHeadline(estimateCoverage(buildScenario(), null)).figure).toBe(
    'You pay the first $600, then 20%',
  );
});

test('states the share of a quote to the cent, with its origin', () => {
  expect(getHeadline(estimateCoverage(buildScenario(), QUOTE))).toEqual({
    label: 'You would pay about',
    figure: '$760.00',
    caption: 'of your $1,400.00 quote\nCalculated from your plan',
  });
});

test('rounds and marks a share that rests on the model’s price', () => {
  const estimate = estimateCoverage(buildScenario(), { cents: 1_101_00, origin: 'ai_estimate' });
  expect(getHeadline(estimate)).toMatchObject({
    figure: '$700',
    caption: 'of a typical $1,101 price\nAI estimate, verify with provider',
  });
});

test('says "at least" when out-of-network terms are missing', () => {
  const scenario = buildScenario({ query: { network: 'out' } });
  expect(getHeadline(estimateCoverage(scenario, QUOTE)).label).toBe('You would pay at least');
});

test.each([
  [250_00, 'Afterwards, you have $350 of deductible left and are $4,610 from your yearly maximum.'],
  [1_400_00, 'Afterwards, you have no deductible left and are $4,100 from your yearly maximum.'],
  [40_000_00, 'Afterwards, you have reached your yearly maximum.'],
])('states the limits that remain after a price of %d cents', (priceCents, expected) => {
  const scenario = buildScenario();
  expect(describeLimitsAfter(scenario, calculateScenarioShare(scenario, priceCents))).toBe(
    expected,
  );
});
