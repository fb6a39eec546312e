import type { CostShare } from '../cost-share';
import { mapPriceRange, type PriceRange } from './price-range';
import type { CoverageControls } from './query';
import { describeRule, type CoverageRule } from './rule';
import { calculateScenarioShare, isLowerBound, type Scenario } from './scenario';

/** Where a price came from. `adjusted` is the result's price control. */
type PriceOrigin = 'adjusted' | 'call' | 'quote' | 'ai_estimate';
export type Price = { cents: number; origin: PriceOrigin };

export type CoverageEstimate = {
  rule: CoverageRule;
  /** Null until the user or the model gives a price. */
  pricing: { price: Price; share: CostShare } | null;
  /** The user's share at the model's low, typical and high price. */
  shareRange: PriceRange | null;
  isLowerBound: boolean;
};

/** Returns the most specific price known; the model's is used only when the user gave none. */
export function selectPrice(
  { query, answers }: Scenario,
  controls: CoverageControls,
  marketRange: PriceRange | null,
): Price | null {
  if (controls.priceCents !== undefined) return { cents: controls.priceCents, origin: 'adjusted' };
  if (answers.priceCents !== null) return { cents: answers.priceCents, origin: 'call' };
  if (query.quoteCents !== null) return { cents: query.quoteCents, origin: 'quote' };
  return marketRange && { cents: marketRange.typicalCents, origin: 'ai_estimate' };
}

export function estimateCoverage(
  scenario: Scenario,
  price: Price | null,
  marketRange: PriceRange | null = null,
): CoverageEstimate {
  return {
    rule: describeRule(scenario),
    pricing: price && { price, share: calculateScenarioShare(scenario, price.cents) },
    shareRange:
      marketRange &&
      mapPriceRange(marketRange, (cents) => calculateScenarioShare(scenario, cents).youOweCents),
    isLowerBound: isLowerBound(scenario),
  };
}
