import { formatMoneyRounded } from '../money';
import { rankOutcomes, type Comparison, type PlanOutcome } from './comparison';

export type Recommendation = { caption: string; headline: string; sentence: string };

type WinnerChange = { rival: PlanOutcome; allowedCents: number; direction: 'under' | 'over' };

/** Formats a break-even amount to the nearest $100, or $10 below $1,000. */
function formatBreakEven(allowedCents: number): string {
  const stepCents = allowedCents < 1_000_00 ? 10_00 : 100_00;
  return formatMoneyRounded(Math.max(1, Math.round(allowedCents / stepCents)) * stepCents);
}

/** Returns the change of cheapest plan that is closest to the expected amount of care. */
function findNearestChange({ ranges, outcomes, allowedCents }: Comparison): WinnerChange | null {
  const changes = ranges.slice(1).map((range, previousIndex): WinnerChange => {
    const isAbove = range.fromAllowedCents > allowedCents.expected;
    return {
      rival: outcomes[(isAbove ? range : ranges[previousIndex]!).planIndex]!,
      allowedCents: range.fromAllowedCents,
      direction: isAbove ? 'over' : 'under',
    };
  });
  const getDistance = (change: WinnerChange) =>
    Math.abs(change.allowedCents - allowedCents.expected);
  return changes.sort((left, right) => getDistance(left) - getDistance(right))[0] ?? null;
}

function describeTie({ winner, runnerUp, marginCents }: Comparison): string {
  const names = `${winner.plan.name} and ${runnerUp.plan.name}`;
  const gap =
    marginCents < 100 ? 'cost the same' : `are only ${formatMoneyRounded(marginCents)} apart`;
  return `${names} ${gap}, so choose by doctors, drugs and the worst case.`;
}

function describeWin(comparison: Comparison): string {
  const { winner, runnerUp, marginCents, outcomes } = comparison;
  const margin = `${formatMoneyRounded(marginCents)} less than ${runnerUp.plan.name}`;
  const change = findNearestChange(comparison);
  if (change) {
    const condition = `if you need ${change.direction} about ${formatBreakEven(change.allowedCents)} of care`;
    return change.rival === runnerUp
      ? `${margin}, which wins ${condition}.`
      : `${margin}; ${change.rival.plan.name} wins ${condition}.`;
  }
  const [safest = winner] = rankOutcomes(outcomes, 'worst');
  if (safest !== winner) return `${margin}, but ${safest.plan.name} costs less in the worst case.`;
  const rival = outcomes.find((outcome) => outcome !== winner && !outcome.isNeverCheapest);
  return rival
    ? `${margin}; ${rival.plan.name} could win with a different mix of care.`
    : `${margin}, and still the cheapest with less care or more.`;
}

/** Words the calculated ranking. The model never writes or changes this text. */
export function describeRecommendation(comparison: Comparison): Recommendation {
  return comparison.isTie
    ? { caption: 'For your year', headline: 'It’s a tie', sentence: describeTie(comparison) }
    : {
        caption: 'Lowest cost for your year',
        headline: comparison.winner.plan.name,
        sentence: describeWin(comparison),
      };
}

/** Words each range of `comparison`, such as `Under $3,000` or `$3,000 to $12,400`. */
export function describeRanges(comparison: Comparison): { label: string; outcome: PlanOutcome }[] {
  const { ranges, outcomes } = comparison;
  return ranges.map((range, index) => {
    const next = ranges[index + 1];
    const from = index > 0 && formatBreakEven(range.fromAllowedCents);
    const to = next && formatBreakEven(next.fromAllowedCents);
    const outcome = outcomes[range.planIndex]!;
    if (from && to) return { label: `${from} to ${to}`, outcome };
    if (from) return { label: `Over ${from}`, outcome };
    return { label: to ? `Under ${to}` : 'Any amount', outcome };
  });
}
