import type { BillDraft } from '../bill';
import { formatMoney } from '../money';

export const OUTCOME_KINDS = ['agreed', 'under_review', 'refused'] as const;
export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

export type CallOutcome =
  { kind: 'agreed'; agreedCents: number } | { kind: Exclude<OutcomeKind, 'agreed'> };

/** Returns the fields of the bill that the outcome changes. */
export function getBillChanges(
  outcome: CallOutcome,
): Pick<BillDraft, 'status'> & Partial<Pick<BillDraft, 'owedCents'>> {
  if (outcome.kind !== 'agreed') return { status: 'negotiating' };
  return { status: 'resolved', owedCents: outcome.agreedCents };
}

/** Describes the outcome for the call log, which thereby keeps the amount first asked. */
export function describeOutcome(outcome: CallOutcome, askedCents: number | null): string {
  switch (outcome.kind) {
    case 'agreed': {
      const earlier = askedCents === null ? '' : ` The bill asked for ${formatMoney(askedCents)}.`;
      return `Agreed on ${formatMoney(outcome.agreedCents)}.${earlier}`;
    }
    case 'under_review':
      return 'They are reviewing the bill.';
    case 'refused':
      return 'They would not change the bill.';
  }
}
