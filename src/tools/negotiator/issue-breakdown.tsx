import type { ReactElement } from 'react';

import { AmountBreakdown, type BreakdownRow } from '@/components/breakdown/amount-breakdown';
import { Badge } from '@/components/ui/badge';
import { formatMoney } from '@/domain/money';
import type { NegotiationIssue, NegotiationTarget } from '@/domain/negotiation';
import type { ColorName } from '@/libs/theme';

function getIssueColor({ kind, savingsCents }: NegotiationIssue): ColorName {
  if (savingsCents === 0) return 'track';
  if (kind === 'duplicate') return 'blue';
  return kind === 'balance_bill' || kind === 'self_pay_discount' ? 'warning' : 'violet';
}

function toRow(issue: NegotiationIssue): BreakdownRow {
  const { title, detail, savingsCents, origin } = issue;
  const modelLabel = savingsCents > 0 ? 'AI estimate' : 'Raised by AI';
  return {
    title,
    detail,
    cents: savingsCents,
    amountText: savingsCents > 0 ? formatMoney(-savingsCents) : '',
    color: getIssueColor(issue),
    badge: origin === 'model' && <Badge tone="violet" label={modelLabel} />,
  };
}

/** Splits the amount asked into the saving of each issue and the target. */
export function IssueBreakdown({ targetCents, issues }: NegotiationTarget): ReactElement {
  return (
    <AmountBreakdown
      rows={[...issues.map(toRow), { title: 'Your target', cents: targetCents, color: 'primary' }]}
    />
  );
}
