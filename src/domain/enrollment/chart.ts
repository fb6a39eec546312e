import { rankOutcomes, type Comparison, type Scenario } from './comparison';
import { getCurveTotal } from './cost-curve';

export const CHART_INTERVAL_COUNT = 120;
const MINIMUM_RANGE_CENTS = 10_000_00;
const ROUND_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** The chart of total cost against care used, shared by the screen and the PDF. */
export type CostChart = {
  maxAllowedCents: number;
  minTotalCents: number;
  maxTotalCents: number;
  /** Evenly spaced gridline values, lowest first. */
  totalTicks: number[];
  /** Per candidate, totals at evenly spaced amounts from zero to `maxAllowedCents`. */
  series: number[][];
  /** The cheapest plan of the scenario, positioned as fractions of the two axes. */
  marker: { planIndex: number; xFraction: number; yFraction: number };
};

function roundUpToTick(cents: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(cents));
  return magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude >= cents) ?? 10);
}

function getAllowedRange({ allowedCents, ranges }: Comparison, scenario: Scenario): number {
  const nextChange = ranges.find((range) => range.fromAllowedCents > allowedCents.expected);
  const requiredCents = Math.max(
    MINIMUM_RANGE_CENTS,
    allowedCents.expected * 1.6,
    (nextChange?.fromAllowedCents ?? 0) * 1.2,
    allowedCents[scenario],
  );
  return 2 * roundUpToTick(requiredCents / 2);
}

function listTotalTicks(totals: readonly number[]): number[] {
  const lowestCents = Math.min(0, ...totals);
  const highestCents = Math.max(1_000_00, ...totals);
  const stepCents = roundUpToTick((highestCents - lowestCents) / 4);
  const firstStep = Math.floor(lowestCents / stepCents);
  const tickCount = Math.ceil(highestCents / stepCents) - firstStep + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstStep + index) * stepCents);
}

export function buildCostChart(comparison: Comparison, scenario: Scenario): CostChart {
  const maxAllowedCents = getAllowedRange(comparison, scenario);
  const series = comparison.outcomes.map(({ curve }) =>
    Array.from({ length: CHART_INTERVAL_COUNT + 1 }, (_, index) =>
      getCurveTotal(curve, (maxAllowedCents * index) / CHART_INTERVAL_COUNT),
    ),
  );
  const cheapest = rankOutcomes(comparison.outcomes, scenario)[0] ?? comparison.winner;
  const { totalCents } = cheapest.costs[scenario];
  const totalTicks = listTotalTicks([...series.flat(), totalCents]);
  const minTotalCents = Math.min(...totalTicks);
  const maxTotalCents = Math.max(...totalTicks);
  return {
    maxAllowedCents,
    minTotalCents,
    maxTotalCents,
    totalTicks,
    series,
    marker: {
      planIndex: cheapest.planIndex,
      xFraction: comparison.allowedCents[scenario] / maxAllowedCents,
      yFraction: (totalCents - minTotalCents) / (maxTotalCents - minTotalCents),
    },
  };
}

/** Formats an axis value as `$500`, `$4k`, `$1.5k` or `$2M`. */
export function formatAxisAmount(cents: number): string {
  const dollars = Math.abs(cents) / 100;
  const sign = cents < 0 ? '−' : '';
  if (dollars >= 1_000_000_000) return `${sign}$${dollars / 1_000_000_000}B`;
  if (dollars >= 1_000_000) return `${sign}$${dollars / 1_000_000}M`;
  return dollars >= 1_000 ? `${sign}$${dollars / 1_000}k` : `${sign}$${dollars}`;
}
