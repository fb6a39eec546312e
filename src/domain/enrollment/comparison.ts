import { getYear, type CalendarDate } from '../calendar-date';
import { calculatePercentage, sumCents } from '../money';
import { getCostShareTerms, type PlanDraft } from '../plan';
import { compareCurves, findLowestIndexes, type CheapestRange } from './break-even';
import { createCoveredPlan, getAnnualPremium } from './candidate';
import { appendUnplannedCare, buildCostCurve, type CostCurve } from './cost-curve';
import type { CareService } from './ledger';
import {
  projectPlanCost,
  projectWorstCase,
  type PlanCost,
  type ProjectionPlan,
} from './projection';
import { calculateTaxSavings, type TaxOptions, type TaxSavings } from './tax-savings';
import { listServices, type HouseholdUsage } from './usage';

export const SCENARIOS = ['healthy', 'expected', 'worst'] as const;
export type Scenario = (typeof SCENARIOS)[number];

const TIE_MINIMUM_CENTS = 100_00;
const TIE_PERCENT = 2;
const FIRST_QUARTER = 1 / 4;

export type ComparisonInput = {
  startDate: CalendarDate;
  candidates: PlanDraft[];
  usage: HouseholdUsage;
  tax: TaxOptions | null;
};

export type PlanOutcome = {
  /** The position in `candidates`. */
  planIndex: number;
  plan: PlanDraft;
  costs: Record<Scenario, PlanCost>;
  curve: CostCurve;
  taxSavings: TaxSavings | null;
  /** The cost share of the first three months if every one-time procedure falls in them. */
  earlyCashCents: number;
  isNeverCheapest: boolean;
};

export type Comparison = {
  /** In the order of `candidates`. */
  outcomes: PlanOutcome[];
  winner: PlanOutcome;
  runnerUp: PlanOutcome;
  marginCents: number;
  isTie: boolean;
  ranges: CheapestRange[];
  /** The amount of care that each scenario stands for. */
  allowedCents: Record<Scenario, number>;
};

function prepareCandidate(candidate: PlanDraft, { startDate, usage, tax }: ComparisonInput) {
  const memberCount = usage.members.length;
  const plan = createCoveredPlan(candidate, { startDate, memberCount });
  const money = {
    annualPremiumCents: getAnnualPremium(plan),
    employerHsaCents: plan.employerHsaCents ?? 0,
  };
  const coverage = { year: getYear(startDate), isFamily: memberCount > 1 };
  const taxSavings = tax && calculateTaxSavings({ ...plan, ...money }, tax, coverage);
  const terms: ProjectionPlan = {
    ...getCostShareTerms(plan),
    ...money,
    copays: plan.copays,
    taxSavingsCents: taxSavings?.totalCents,
  };
  return { plan, terms, taxSavings };
}

/** Returns the plans that are cheapest in the worst case, or for some amount of unplanned care. */
function findUnplannedWinners(plans: readonly ProjectionPlan[], memberCount: number): number[] {
  const services = appendUnplannedCare(plans, [], memberCount);
  const curves = plans.map((plan) => buildCostCurve(plan, services));
  const worstTotals = plans.map((plan) => projectWorstCase(plan, memberCount).totalCents);
  return [...compareCurves(curves).competitivePlanIndexes, ...findLowestIndexes(worstTotals)];
}

function sumAllowed(services: readonly CareService[]): number {
  return sumCents(services.map((service) => service.allowedCents));
}

/** Sorts by the total in `scenario`; equal totals by the worst case. */
export function rankOutcomes(outcomes: readonly PlanOutcome[], scenario: Scenario): PlanOutcome[] {
  return [...outcomes].sort(
    ({ costs: left }, { costs: right }) =>
      left[scenario].totalCents - right[scenario].totalCents ||
      left.worst.totalCents - right.worst.totalCents,
  );
}

/** Replays the household's care through each candidate. Throws for fewer than two candidates. */
export function comparePlans(input: ComparisonInput): Comparison {
  const memberCount = input.usage.members.length;
  const candidates = input.candidates.map((candidate) => prepareCandidate(candidate, input));
  const plans = candidates.map(({ terms }) => terms);
  const services = listServices(input.usage);
  const earlyServices = listServices(input.usage, FIRST_QUARTER);
  const chartServices = appendUnplannedCare(plans, services, memberCount);
  const curves = plans.map((plan) => buildCostCurve(plan, chartServices));
  const { ranges, competitivePlanIndexes } = compareCurves(curves);
  const unplannedWinners = findUnplannedWinners(plans, memberCount);

  const outcomes = candidates.map(({ plan, terms, taxSavings }, planIndex) => ({
    planIndex,
    plan,
    taxSavings,
    curve: curves[planIndex]!,
    costs: {
      healthy: projectPlanCost(terms, 0),
      expected: projectPlanCost(terms, services),
      worst: projectWorstCase(terms, memberCount),
    },
    earlyCashCents: projectPlanCost(terms, earlyServices).careCents,
    isNeverCheapest:
      !competitivePlanIndexes.has(planIndex) && !unplannedWinners.includes(planIndex),
  }));

  const [winner, runnerUp] = rankOutcomes(outcomes, 'expected');
  if (!winner || !runnerUp) {
    throw new RangeError(`candidates must hold at least 2 plans, received ${outcomes.length}`);
  }
  const winnerCents = winner.costs.expected.totalCents;
  const marginCents = runnerUp.costs.expected.totalCents - winnerCents;
  const tieCents = calculatePercentage(Math.abs(winnerCents), TIE_PERCENT);
  return {
    outcomes,
    winner,
    runnerUp,
    marginCents,
    isTie: marginCents < Math.max(TIE_MINIMUM_CENTS, tieCents),
    ranges,
    allowedCents: { healthy: 0, expected: sumAllowed(services), worst: sumAllowed(chartServices) },
  };
}
