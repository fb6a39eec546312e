import { formatMoney, formatMoneyRounded } from '../money';
import { AI_ESTIMATE_LABEL } from '../tool';
import type { CoverageEstimate, Price } from './estimate';

/** The answer, as the summary card and the PDF state it. */
export type CoverageHeadline = { label: string; figure: string; caption: string };

const CALCULATED_LABEL = 'Calculated from your plan';

/** Cents would suggest a precision that an AI price does not have. */
export function formatShare(cents: number, price: Price): string {
  return price.origin === 'ai_estimate' ? formatMoneyRounded(cents) : formatMoney(cents);
}

function describePrice({ cents, origin }: Price): string {
  switch (origin) {
    case 'quote':
      return `your ${formatMoney(cents)} quote`;
    case 'call':
      return `the ${formatMoney(cents)} price you recorded`;
    case 'adjusted':
      return `a ${formatMoney(cents)} price`;
    case 'ai_estimate':
      return `a typical ${formatMoneyRounded(cents)} price`;
  }
}

export function getHeadline({ rule, pricing, isLowerBound }: CoverageEstimate): CoverageHeadline {
  if (!pricing) return { label: CALCULATED_LABEL, figure: rule.sentence, caption: rule.detail };
  const { price, share } = pricing;
  const origin = price.origin === 'ai_estimate' ? AI_ESTIMATE_LABEL : CALCULATED_LABEL;
  return {
    label: isLowerBound ? 'You would pay at least' : 'You would pay about',
    figure: formatShare(share.youOweCents, price),
    caption: `of ${describePrice(price)}\n${origin}`,
  };
}
