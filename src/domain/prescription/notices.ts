import { formatMoneyShort } from '../money';
import type { DrugCoverage } from './types';

export const PRESCRIBER_NOTICE =
  'Keep taking your medicine as prescribed. Only your prescriber can say whether another drug suits you.';

export const COPAY_CARD_NOTICE =
  'Drug makers’ copay cards can’t be used with Medicare or Medicaid. Some plans also don’t count the card’s money toward your deductible.';

/** Explains what paying a cash price gives up under `coverage`. */
export function getCashPriceNotice(coverage: DrugCoverage | null): string {
  if (coverage === null) {
    return 'If you have insurance, a cash or discount-card price usually doesn’t count toward your deductible or out-of-pocket maximum.';
  }
  if (coverage.deductibleRemainingCents === 0) {
    return 'You have no deductible left to pay, but a cash or discount-card price usually doesn’t count toward your out-of-pocket maximum.';
  }
  const remaining = formatMoneyShort(coverage.deductibleRemainingCents);
  return `A cash or discount-card price usually doesn’t count toward the ${remaining} left on your deductible. If you expect to meet it this year, paying through your plan may cost less overall.`;
}
