import {
  createScenario,
  estimateCoverage,
  findUnsupportedAmounts,
  formatPlanYear,
  formatShare,
  getCoverageWarnings,
  hasNetwork,
  selectPrice,
  type CoverageEstimate,
  type CoverageWarning,
  type Network,
  type PlanYearChoice,
  type PriceRange,
  type Scenario,
} from '@/domain/coverage';
import { formatMoneyShort } from '@/domain/money';

import { describeFacts } from './request';
import type { CoverageRun } from './types';

export type ComparisonCell = { network: Network; text: string };
export type ComparisonRow = {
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
};

const PLAN_YEAR_LABELS: Record<PlanYearChoice, string> = {
  current: 'This plan year',
  next: 'Next plan year',
};

function describeEstimate({ pricing, rule, isLowerBound }: CoverageEstimate): string {
  if (!pricing) return rule.sentence;
  return `${formatShare(pricing.share.youOweCents, pricing.price)}${isLowerBound ? '+' : ''}`;
}

/** Everything that the screen and the PDF show, recalculated from the stored input and state. */
export function analyzeCoverage({ input, state, output }: CoverageRun): CoverageAnalysis {
  const { answers, controls } = state;
  const marketRange = output?.priceRange ?? null;
  const scenario = createScenario(input, answers, controls);
  const price = selectPrice(scenario, controls, marketRange);
  const networks: Network[] = hasNetwork(scenario.plan) ? ['in', 'out'] : ['in'];

  const comparison = (['current', 'next'] as const).map((planYear) => {
    const yearScenario = createScenario(input, answers, { planYear });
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
  return {
    scenario,
    estimate: estimateCoverage(scenario, price, marketRange),
    marketRange,
    warnings: getCoverageWarnings(scenario, price?.cents ?? null),
    networks,
    comparison,
  };
}

/** Returns why the model's text may disagree with the figures shown, or null when it agrees. */
export function checkExplanation({ input, state, text }: CoverageRun): string | null {
  if (text === '') return null;
  const sent = describeFacts(input);
  const { deductibleCents, deductibleMetCents, oopMaxCents, oopMetCents } = sent.plan;
  const unsupportedCents = findUnsupportedAmounts(
    text,
    [input.procedure, sent.rule, ...sent.calculation, ...sent.warnings],
    [deductibleCents, deductibleMetCents, oopMaxCents, oopMetCents],
  );
  if (unsupportedCents.length > 0) {
    return `The AI wrote ${unsupportedCents.map(formatMoneyShort).join(', ')}, which we didn’t calculate. Go by the figures above.`;
  }
  const current = describeFacts(input, state.answers, state.controls);
  const isUnchanged =
    current.rule === sent.rule &&
    current.calculation[0] === sent.calculation[0] &&
    current.calculation.at(-1) === sent.calculation.at(-1);
  return isUnchanged ? null : 'This was written before your changes. Go by the figures above.';
}
