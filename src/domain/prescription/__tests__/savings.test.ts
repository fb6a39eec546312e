import { calculateCurrentCost, calculateSavings, type DrugCoverage, type Prescription } from '..';

const MONTHLY: Prescription = {
  pricePaidCents: 120_00,
  refillInterval: '30',
  paymentMethod: 'insurance',
};
const COVERAGE: DrugCoverage = {
  coverageSource: 'employer',
  deductibleRemainingCents: 600_00,
  oopMaxCents: 4_000_00,
};
const PRICE = { lowCents: 10_00, highCents: 30_00 };

describe('calculateCurrentCost', () => {
  it.each([
    ['30', 120_00, 1_440_00],
    ['60', 60_00, 720_00],
    ['90', 40_00, 480_00],
  ] as const)('spreads a %s-day fill over its months', (refillInterval, monthly, yearly) => {
    expect(calculateCurrentCost({ ...MONTHLY, refillInterval }, null).recurring).toMatchObject({
      monthlyCents: monthly,
      yearlyCents: yearly,
    });
  });

  it('has no yearly cost for a one-time prescription', () => {
    expect(calculateCurrentCost({ ...MONTHLY, refillInterval: 'once' }, null).recurring).toBeNull();
  });

  it('caps a year of insured fills at the out-of-pocket maximum', () => {
    const cost = calculateCurrentCost({ ...MONTHLY, pricePaidCents: 900_00 }, COVERAGE);
    expect(cost.recurring).toMatchObject({ yearlyCents: 4_000_00, isCappedByMaximum: true });
  });

  it.each([
    ['part_d', 4_000_00],
    ['medicare_advantage', 10_800_00],
  ] as const)('prices a year of $900 fills under %s at %i cents', (coverageSource, expected) => {
    const prescription = { ...MONTHLY, pricePaidCents: 900_00 };
    const cost = calculateCurrentCost(prescription, { ...COVERAGE, coverageSource });
    expect(cost.recurring?.yearlyCents).toBe(expected);
  });

  it('does not cap cash fills', () => {
    const prescription = { ...MONTHLY, pricePaidCents: 900_00, paymentMethod: 'cash' } as const;
    expect(calculateCurrentCost(prescription, COVERAGE).recurring?.yearlyCents).toBe(10_800_00);
  });
});

describe('calculateSavings', () => {
  it('derives the low saving from the high price', () => {
    expect(calculateSavings(MONTHLY, null, PRICE)?.recurring).toEqual({
      monthly: { lowCents: 90_00, highCents: 110_00 },
      yearly: { lowCents: 1_080_00, highCents: 1_320_00 },
    });
  });

  it('starts at zero when the price range includes the price paid', () => {
    const savings = calculateSavings(MONTHLY, null, { lowCents: 100_00, highCents: 150_00 });
    expect(savings?.perFill).toEqual({ lowCents: 0, highCents: 20_00 });
  });

  it('returns null for an option that is not cheaper', () => {
    expect(calculateSavings(MONTHLY, null, { lowCents: 120_00, highCents: 150_00 })).toBeNull();
  });

  it('returns null when cheaper fills would cost more than the out-of-pocket maximum', () => {
    const prescription = { ...MONTHLY, pricePaidCents: 900_00 };
    const price = { lowCents: 500_00, highCents: 600_00 };
    expect(calculateSavings(prescription, COVERAGE, price)).toBeNull();
  });

  it('counts a one-time prescription once', () => {
    expect(calculateSavings({ ...MONTHLY, refillInterval: 'once' }, null, PRICE)).toEqual({
      perFill: { lowCents: 90_00, highCents: 110_00 },
      recurring: null,
    });
  });
});
