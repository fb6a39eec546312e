import type { BillDraft } from '../bill';
import type { ParsedStatement } from '../documents';

type Candidate = Pick<BillDraft, 'provider' | 'serviceDate' | 'totalCents' | 'eobOwedCents'>;

/**
 * Returns the bill that `statement` probably explains. One visit often brings several bills, so
 * the date alone is not enough: the provider or the total must match too.
 */
export function findMatchingBill<T extends Candidate>(
  bills: readonly T[],
  { provider, serviceDate, totalBilledCents }: ParsedStatement,
): T | undefined {
  return bills.find(
    (bill) =>
      bill.serviceDate === serviceDate &&
      (bill.totalCents === totalBilledCents ||
        (bill.eobOwedCents === null && bill.provider.toLowerCase() === provider?.toLowerCase())),
  );
}
