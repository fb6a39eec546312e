import fc from 'fast-check';

import { getCostShareTerms, type BenefitCategory } from '../../plan';
import { EQUAL_TOTAL_TOLERANCE_CENTS } from '../break-even';
import { getAnnualPremium } from '../candidate';
import { comparePlans, type Comparison, type ComparisonInput } from '../comparison';
import { appendUnplannedCare, getCurveTotal } from '../cost-curve';
import type { CareService } from '../ledger';
import { projectPlanCost, type ProjectionPlan } from '../projection';
import { createEmptyUsage, listServices } from '../usage';
import { createCandidate, createFamilyLimits, createInput } from './fixtures';

const OPTIONS = { seed: 20270110, numRuns: 300 };
const SWEEP_STEP_COUNT = 200;
/** Interpolating between two rounded points can differ from a replay by a cent per curve. */
const ROUNDING_CENTS = 2;

const generateCents = (minDollars: number, maxDollars: number) =>
  fc.integer({ min: minDollars * 100, max: maxDollars * 100 });
const category = fc.constantFrom<BenefitCategory>('primary_care', 'specialist', 'lab', 'other');

const copay = fc.record({
  label: fc.constant(''),
  category,
  cents: generateCents(0, 50),
  afterDeductible: fc.boolean(),
});

const candidate = fc
  .record({
    premiumCents: generateCents(1_000, 5_000),
    deductibleCents: generateCents(0, 5_000),
    oopMarginCents: generateCents(1_500, 6_000),
    coinsurancePct: fc.constantFrom(0, 10, 15, 20, 30, 50),
    employerHsaCents: generateCents(0, 1_500),
    copays: fc.array(copay, { maxLength: 3 }),
    isEmbedded: fc.boolean(),
  })
  .map(({ oopMarginCents, isEmbedded, ...terms }) => {
    const oopMaxCents = terms.deductibleCents + oopMarginCents;
    const family = createFamilyLimits(terms.deductibleCents * 2, oopMaxCents * 2, isEmbedded);
    return createCandidate({ ...terms, oopMaxCents, family });
  });

const procedure = fc.record({
  label: fc.constant(''),
  category,
  allowedCents: fc.oneof(generateCents(0, 400), generateCents(400, 20_000)),
  count: fc.integer({ min: 1, max: 5 }),
});

const member = fc
  .array(procedure, { maxLength: 4 })
  .map((expectedProcedures) => ({ ...createEmptyUsage(''), expectedProcedures }));

const comparisonInput = fc
  .tuple(
    fc.array(candidate, { minLength: 2, maxLength: 4 }),
    fc.array(member, { minLength: 1, maxLength: 5 }),
  )
  .map(([candidates, members]) => createInput(candidates, members));

function listProjectionPlans({ outcomes }: Comparison): ProjectionPlan[] {
  return outcomes.map(({ plan }) => ({
    ...getCostShareTerms(plan),
    annualPremiumCents: getAnnualPremium(plan),
    employerHsaCents: plan.employerHsaCents ?? 0,
  }));
}

function truncateServices(services: CareService[], limitCents: number): CareService[] {
  let remainingCents = limitCents;
  return services.map((service) => {
    const allowedCents = Math.min(service.allowedCents, remainingCents);
    remainingCents -= allowedCents;
    return { ...service, allowedCents };
  });
}

/** Replays the whole year from the start at each of many amounts, without using the curves. */
function sweepTotals(input: ComparisonInput) {
  const comparison = comparePlans(input);
  const plans = listProjectionPlans(comparison);
  const services = appendUnplannedCare(
    plans,
    listServices(input.usage),
    input.usage.members.length,
  );
  const samples = Array.from({ length: SWEEP_STEP_COUNT + 1 }, (_, step) => {
    const allowedCents = Math.round((comparison.allowedCents.worst * step) / SWEEP_STEP_COUNT);
    const truncatedServices = truncateServices(services, allowedCents);
    const totals = plans.map((plan) => projectPlanCost(plan, truncatedServices).totalCents);
    return { allowedCents, totals, lowestCents: Math.min(...totals) };
  });
  return { comparison, samples };
}

test('more care never lowers a total', () => {
  const property = fc.property(comparisonInput, procedure, fc.nat(), (input, extra, position) => {
    const members = input.usage.members.map((usage, index, all) =>
      index === position % all.length
        ? { ...usage, expectedProcedures: [...usage.expectedProcedures, extra] }
        : usage,
    );
    const before = comparePlans(input).outcomes;
    const after = comparePlans(createInput(input.candidates, members)).outcomes;
    after.forEach(({ costs }, index) => {
      expect(costs.expected.totalCents).toBeGreaterThanOrEqual(
        before[index]!.costs.expected.totalCents,
      );
    });
  });
  fc.assert(property, { ...OPTIONS, numRuns: 1_000 });
});

test('the worst case bounds every in-network year', () => {
  const property = fc.property(comparisonInput, (input) => {
    for (const { costs, curve } of comparePlans(input).outcomes) {
      const totals = [costs.expected.totalCents, ...curve.map((point) => point.totalCents)];
      expect(Math.max(...totals)).toBeLessThanOrEqual(costs.worst.totalCents);
    }
  });
  fc.assert(property, OPTIONS);
});

test('each curve passes through the expected total', () => {
  const property = fc.property(comparisonInput, (input) => {
    const { outcomes, allowedCents } = comparePlans(input);
    for (const { curve, costs } of outcomes) {
      expect(getCurveTotal(curve, allowedCents.expected)).toBe(costs.expected.totalCents);
    }
  });
  fc.assert(property, OPTIONS);
});

test('the break-even ranges name the cheapest plan of a brute-force sweep', () => {
  const property = fc.property(comparisonInput, (input) => {
    const { comparison, samples } = sweepTotals(input);
    const excesses = samples.map(({ allowedCents, totals, lowestCents }) => {
      const started = comparison.ranges.filter((range) => range.fromAllowedCents <= allowedCents);
      return totals[started.at(-1)!.planIndex]! - lowestCents;
    });
    expect(Math.max(...excesses)).toBeLessThanOrEqual(EQUAL_TOTAL_TOLERANCE_CENTS + ROUNDING_CENTS);
  });
  fc.assert(property, OPTIONS);
});

test('a plan marked never cheapest wins nowhere in a brute-force sweep', () => {
  const property = fc.property(comparisonInput, (input) => {
    const { comparison, samples } = sweepTotals(input);
    const winners = samples.map(({ totals, lowestCents }) => totals.indexOf(lowestCents));
    expect(winners.filter((index) => comparison.outcomes[index]!.isNeverCheapest)).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});

test('a plan that loses throughout a brute-force sweep and in the worst case is marked', () => {
  const candidates = fc.array(candidate, { minLength: 2, maxLength: 4 });
  const property = fc.property(candidates, (plans) => {
    const { comparison, samples } = sweepTotals(createInput(plans, [createEmptyUsage('')]));
    // A gap can close by at most one step between two samples.
    const stepCents =
      comparison.allowedCents.worst / SWEEP_STEP_COUNT + EQUAL_TOTAL_TOLERANCE_CENTS;
    const worstTotals = comparison.outcomes.map(({ costs }) => costs.worst.totalCents);
    const years = [...samples, { totals: worstTotals, lowestCents: Math.min(...worstTotals) }];
    const losers = comparison.outcomes.filter(({ planIndex }) =>
      years.every(({ totals, lowestCents }) => totals[planIndex]! - lowestCents > stepCents),
    );
    expect(losers.filter((outcome) => !outcome.isNeverCheapest)).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});
