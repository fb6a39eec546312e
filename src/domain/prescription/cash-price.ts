import { formatMoneyShort } from '../money';
import type { DrugCoverage } from './types';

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
