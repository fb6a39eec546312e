import {
  createScenario,
  estimateCoverage,
  formatPlanYear,
  formatShare,
  getCoverageWarnings,
  hasNetwork,
  isLowerBound,
  selectPrice,
  type CoverageEstimate,
  type CoverageQuery,
  type CoverageWarning,
  type Network,
  type PlanYearChoice,
  type PriceRange,
  type Scenario,
} from '@/domain/coverage';

import type { CoverageData } from './types';

type ComparisonCell = { network: Network; text: string };
type ComparisonRow = {
  planYear: PlanYearChoice;
  label: string;
  yearLabel: string;
  cells: ComparisonCell[];
};

export type CoverageAnalysis = {
  scenario: Scenario;
  estimate: CoverageEstimate;
  marketRange: PriceRange | null;
  warnings: CoverageWarning[];
  networks: Network[];
  /** The share at the selected price in each plan year and network. */
  comparison: ComparisonRow[];
  /** Explains the `+` after a lower bound; null when `comparison` has none. */
  comparisonNote: string | null;
};

const PLAN_YEAR_LABELS: Record<PlanYearChoice, string> = {
  current: 'This plan year',
  next: 'Next plan year',
};

function describeEstimate(estimate: CoverageEstimate): string {
  const { pricing, rule } = estimate;
  if (!pricing) return rule.sentence;
  return `${formatShare(pricing.share.youOweCents, pricing.price)}${estimate.isLowerBound ? '+' : ''}`;
}

export function getCurrentQuery({ input, state }: CoverageData): CoverageQuery {
  return { ...input, plan: state.updatedPlan ?? input.plan };
}

/** Everything that the screen and the PDF show, recalculated from the stored input and state. */
export function analyzeCoverage(run: CoverageData): CoverageAnalysis {
  const query = getCurrentQuery(run);
  const { answers, controls } = run.state;
  const marketRange = run.output?.priceRange ?? null;
  const scenario = createScenario(query, answers, controls);
  const price = selectPrice(scenario, controls, marketRange);
  const networks: Network[] = hasNetwork(scenario.plan) ? ['in', 'out'] : ['in'];

  const comparison = (['current', 'next'] as const).map((planYear) => {
    const yearScenario = createScenario(query, answers, { planYear });
    return {
      planYear,
      label: PLAN_YEAR_LABELS[planYear],
      yearLabel: formatPlanYear(yearScenario.plan),
      cells: networks.map((network) => ({
        network,
        text: describeEstimate(estimateCoverage({ ...yearScenario, network }, price)),
      })),
    };
  });
  const hasLowerBound =
    price !== null && isLowerBound({ ...scenario, network: 'out' }) && networks.includes('out');
  return {
    scenario,
    estimate: estimateCoverage(scenario, price, marketRange),
    marketRange,
    warnings: getCoverageWarnings(scenario, price?.cents ?? null),
    networks,
    comparison,
    comparisonNote: hasLowerBound
      ? '+ means at least. Out of network, the bill often runs higher.'
      : null,
  };
}
