import { getCurveTotal, type CostCurve } from './cost-curve';

/** Totals this close count as equal, so that rounding cannot change the cheapest plan. */
export const EQUAL_TOTAL_TOLERANCE_CENTS = 100;

/** `planIndex` is cheapest from `fromAllowedCents` of care up to the start of the next range. */
export type CheapestRange = { planIndex: number; fromAllowedCents: number };

export type CurveComparison = {
  ranges: CheapestRange[];
  /** The plans that have the lowest total, alone or tied, at some amount of care. */
  competitivePlanIndexes: Set<number>;
};

/** Returns the indexes of the totals within the tolerance of the lowest. */
export function findLowestIndexes(totals: readonly number[]): number[] {
  const thresholdCents = Math.min(...totals) + EQUAL_TOTAL_TOLERANCE_CENTS;
  return totals.map((_, index) => index).filter((index) => totals[index]! <= thresholdCents);
}

function listBendAmounts(curves: readonly CostCurve[]): number[] {
  const amounts = new Set(curves.flatMap((curve) => curve.map((point) => point.allowedCents)));
  return [...amounts].sort((left, right) => left - right);
}

/**
 * Finds every amount of care at which the cheapest plan changes. All curves are linear between
 * two consecutive bends, so a plan that is cheapest at both is cheapest between them.
 */
export function compareCurves(curves: readonly CostCurve[]): CurveComparison {
  const ranges: CheapestRange[] = [];
  const competitivePlanIndexes = new Set<number>();

  function getTotals(allowedCents: number): number[] {
    return curves.map((curve) => getCurveTotal(curve, allowedCents));
  }

  function isCheapestAt(planIndex: number, allowedCents: number): boolean {
    const lowestIndexes = findLowestIndexes(getTotals(allowedCents));
    for (const index of lowestIndexes) competitivePlanIndexes.add(index);
    return lowestIndexes.includes(planIndex);
  }

  function startRange(fromAllowedCents: number): CheapestRange {
    const totals = getTotals(fromAllowedCents);
    const range = { planIndex: totals.indexOf(Math.min(...totals)), fromAllowedCents };
    ranges.push(range);
    return range;
  }

  let range = startRange(0);
  let lowCents = 0;
  for (const bendCents of listBendAmounts(curves)) {
    while (!isCheapestAt(range.planIndex, bendCents)) {
      let highCents = bendCents;
      while (highCents - lowCents > 1) {
        const middleCents = Math.floor((lowCents + highCents) / 2);
        if (isCheapestAt(range.planIndex, middleCents)) lowCents = middleCents;
        else highCents = middleCents;
      }
      range = startRange(highCents);
      lowCents = highCents;
    }
    lowCents = bendCents;
  }
  return { ranges, competitivePlanIndexes };
}
