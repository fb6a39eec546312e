export type PriceRange = { lowCents: number; typicalCents: number; highCents: number };

export type QuoteVerdict = 'below_range' | 'fair' | 'above_typical' | 'above_range';

/** An estimate is too rough to call a quote high when it is within this factor of typical. */
const FAIR_PRICE_FACTOR = 1.1;

export function getQuoteVerdict(quoteCents: number, range: PriceRange): QuoteVerdict {
  if (quoteCents < range.lowCents) return 'below_range';
  if (quoteCents > range.highCents) return 'above_range';
  return quoteCents > range.typicalCents * FAIR_PRICE_FACTOR ? 'above_typical' : 'fair';
}

/** Applies `transform`, which must not decrease, to each price of `range`. */
export function mapPriceRange(range: PriceRange, transform: (cents: number) => number): PriceRange {
  return {
    lowCents: transform(range.lowCents),
    typicalCents: transform(range.typicalCents),
    highCents: transform(range.highCents),
  };
}
