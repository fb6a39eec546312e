import { buildCostChart } from '../chart';
import { comparePlans, type ComparisonInput } from '../comparison';
import { describeRanges, describeRecommendation } from '../recommendation';
import { createEmptyUsage } from '../usage';
import {
  BIRTH_YEAR_INPUT,
  createCandidate,
  createFamilyLimits,
  createInput,
  createMember,
  CROSSING_CANDIDATES,
} from './fixtures';

function getExpectedTotals(input: ComparisonInput): number[] {
  return comparePlans(input).outcomes.map(({ costs }) => costs.expected.totalCents);
}

function recommendFor(candidates: ComparisonInput['candidates'], allowedCents: number) {
  return describeRecommendation(
    comparePlans(createInput(candidates, [createMember(allowedCents)])),
  );
}

describe('comparePlans', () => {
  test('totals a year with a birth under aggregate and embedded limits', () => {
    expect(getExpectedTotals(BIRTH_YEAR_INPUT)).toEqual([9_600_00, 10_440_00, 11_340_00]);
  });

  test('calculates the healthy and worst-case years', () => {
    const { costs } = comparePlans(BIRTH_YEAR_INPUT).winner;
    expect([costs.healthy.totalCents, costs.worst.totalCents]).toEqual([2_400_00, 10_400_00]);
  });

  test('ignores family limits for one person', () => {
    const plan = createCandidate({ family: createFamilyLimits(3_000_00, 9_000_00, false) });
    expect(getExpectedTotals(createInput([plan, plan], [createMember(2_000_00)]))[0]).toBe(
      1_200_00,
    );
  });

  test('applies the legal cap to one member of an aggregate plan', () => {
    const plan = createCandidate({ deductibleCents: 8_000_00, oopMaxCents: 17_000_00 });
    const input = createInput([plan, plan], [createMember(200_000_00), createMember(0)]);
    expect(getExpectedTotals(input)[0]).toBe(12_000_00);
  });

  test('counts one-time procedures and three months of routine care as early cash', () => {
    const member = { ...createMember(500_00), prescriptionsMonthly: 1 };
    const { winner } = comparePlans(createInput(CROSSING_CANDIDATES, [member]));
    expect(winner.earlyCashCents).toBe(560_00);
  });

  test('marks a plan that costs more in every year', () => {
    const candidates = [...CROSSING_CANDIDATES, createCandidate({ premiumCents: 3_100_00 })];
    const { outcomes } = comparePlans(createInput(candidates, [createMember(0)]));
    expect(outcomes.map((outcome) => outcome.isNeverCheapest)).toEqual([false, false, true]);
  });

  test('does not mark a plan that wins only when one person needs all the care', () => {
    const embedded = createCandidate({
      premiumCents: 500_00,
      deductibleCents: 2_000_00,
      oopMaxCents: 4_000_00,
      family: createFamilyLimits(4_000_00, 8_000_00),
    });
    const aggregate = createCandidate({ deductibleCents: 2_000_00, oopMaxCents: 8_000_00 });
    const members = [createMember(12_000_00), createMember(30_000_00)];
    const { outcomes } = comparePlans(createInput([embedded, aggregate], members));
    expect(outcomes[0]?.isNeverCheapest).toBe(false);
  });

  test('rejects a single candidate', () => {
    const input = createInput([createCandidate({})], [createMember(0)]);
    expect(() => comparePlans(input)).toThrow('at least 2 plans');
  });
});

describe('tax savings', () => {
  const tax = {
    ratePct: 25,
    arePremiumsPreTax: true,
    hsaContributionCents: 20_000_00,
    hasCatchUp: false,
  };

  test('apply one rate to premiums and to the HSA room left by the employer', () => {
    const { outcomes } = comparePlans({ ...BIRTH_YEAR_INPUT, tax });
    expect(outcomes[0]?.taxSavings).toEqual({
      totalCents: (3_900_00 + 7_500_00) / 4,
      hsaContributionCents: 7_500_00,
      hsaReduction: 'above_limit',
    });
  });

  test('count only premiums for a plan without an HSA', () => {
    expect(getExpectedTotals({ ...BIRTH_YEAR_INPUT, tax })[1]).toBe(10_440_00 - 7_540_00 / 4);
  });

  test('leave out premiums that are paid after tax', () => {
    const input = { ...BIRTH_YEAR_INPUT, tax: { ...tax, arePremiumsPreTax: false } };
    expect(getExpectedTotals(input)[1]).toBe(10_440_00);
  });

  test('add the catch-up amount at 55', () => {
    const { outcomes } = comparePlans({ ...BIRTH_YEAR_INPUT, tax: { ...tax, hasCatchUp: true } });
    expect(outcomes[0]?.taxSavings?.hsaContributionCents).toBe(8_500_00);
  });

  test('report a year that is missing from the table', () => {
    const { outcomes } = comparePlans({ ...BIRTH_YEAR_INPUT, startDate: '2040-01-01', tax });
    expect(outcomes[0]?.taxSavings).toMatchObject({
      hsaContributionCents: 0,
      hsaReduction: 'unknown_limit',
    });
  });
});

describe('describeRecommendation', () => {
  test('names the margin and the lower amount at which the winner changes', () => {
    expect(recommendFor(CROSSING_CANDIDATES, 3_500_00)).toMatchObject({
      headline: 'Standard',
      sentence: '$800 less than Saver, which wins if you need under about $2,500 of care.',
    });
  });

  test('names the higher amount at which the winner changes', () => {
    expect(recommendFor(CROSSING_CANDIDATES, 500_00).sentence).toBe(
      '$1,200 less than Standard, which wins if you need over about $2,500 of care.',
    );
  });

  test('says when the winner never changes', () => {
    const candidates = [
      createCandidate({ name: 'Basic' }),
      createCandidate({ name: 'Plus', premiumCents: 500_00 }),
    ];
    expect(recommendFor(candidates, 2_000_00).sentence).toBe(
      '$500 less than Plus, and still the cheapest with less care or more.',
    );
  });

  test('names a plan that wins only when the care falls on one person', () => {
    expect(describeRecommendation(comparePlans(BIRTH_YEAR_INPUT)).sentence).toBe(
      '$840 less than PPO A; PPO B could win with a different mix of care.',
    );
  });

  test('calls a near tie a tie', () => {
    expect(recommendFor(CROSSING_CANDIDATES, 2_550_00).headline).toBe('It’s a tie');
  });

  test('warns when a plan without coinsurance loses only in the worst case', () => {
    const candidates = [
      createCandidate({
        name: 'HMO',
        deductibleCents: 0,
        coinsurancePct: 0,
        oopMaxCents: 9_000_00,
      }),
      createCandidate({ name: 'PPO', premiumCents: 500_00 }),
    ];
    expect(recommendFor(candidates, 0).sentence).toContain('PPO costs less in the worst case');
  });
});

test('describeRanges words each range of care', () => {
  const comparison = comparePlans(createInput(CROSSING_CANDIDATES, [createMember(0)]));
  const rows = describeRanges(comparison).map(({ label, outcome }) => [label, outcome.plan.name]);
  expect(rows).toEqual([
    ['Under $2,500', 'Saver'],
    ['Over $2,500', 'Standard'],
  ]);
});

describe('buildCostChart', () => {
  test('marks the cheapest plan at the expected amount of care', () => {
    const chart = buildCostChart(comparePlans(BIRTH_YEAR_INPUT), 'expected');
    expect(chart.marker).toEqual({
      planIndex: 0,
      xFraction: 20_000_00 / chart.maxAllowedCents,
      yFraction: 9_600_00 / chart.maxTotalCents,
    });
  });

  test('ends each line at the worst case', () => {
    const { series } = buildCostChart(comparePlans(BIRTH_YEAR_INPUT), 'worst');
    expect(series.map((totals) => totals.at(-1))).toEqual([10_400_00, 13_540_00, 13_940_00]);
  });

  test('extends the axis below zero when employer money exceeds the premium', () => {
    const candidates = [createCandidate({ employerHsaCents: 500_00 }), createCandidate({})];
    const comparison = comparePlans(createInput(candidates, [createEmptyUsage('You')]));
    expect(buildCostChart(comparison, 'healthy').totalTicks[0]).toBeLessThanOrEqual(-500_00);
  });
});
