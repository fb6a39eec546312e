import { formatMoneyRounded } from '../money';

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

/** Formats `range` as `$440 to $2,640`, or as one amount when its ends are equal. */
export function formatPriceRange(range: PriceRange): string {
  const [low, high] = [formatMoneyRounded(range.lowCents), formatMoneyRounded(range.highCents)];
  return low === high ? low : `${low} to ${high}`;
}

export function describeQuote(
  quoteCents: number,
  range: PriceRange,
): { title: string; body: string } {
  const excess = formatMoneyRounded(quoteCents - range.typicalCents);
  switch (getQuoteVerdict(quoteCents, range)) {
    case 'below_range':
      return {
        title: 'Your quote is below the usual range',
        body: 'Check that it is the whole price, with every doctor and facility fee.',
      };
    case 'fair':
      return { title: 'Your quote looks fair', body: 'It is near or below the typical price.' };
    case 'above_typical':
      return {
        title: `Your quote is about ${excess} above typical`,
        body: 'It is within the usual range, but a second quote could save you money.',
      };
    case 'above_range':
      return {
        title: 'Your quote is above the usual range',
        body: `It is about ${excess} more than typical. Ask if it is the list price or your plan’s rate, and get a second quote.`,
      };
  }
}
