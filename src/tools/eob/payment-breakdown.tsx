import type { ReactElement } from 'react';

import { AmountBreakdown } from '@/components/breakdown/amount-breakdown';
import type { EobStatement } from '@/domain/eob';
import type { TermId } from '@/domain/terms';
import type { ColorName } from '@/libs/theme';

import { listPaymentRows, type PaymentKind } from './wording';

const COLORS: Record<PaymentKind, ColorName> = {
  deductible: 'primary',
  copay: 'blue',
  coinsurance: 'violet',
  denied: 'danger',
  above_allowed: 'warning',
  unspecified: 'primary',
  plan: 'secondaryText',
  discount: 'track',
};

const TERMS: Partial<Record<PaymentKind, TermId>> = {
  deductible: 'deductible',
  copay: 'copay',
  coinsurance: 'coinsurance',
  above_allowed: 'balanceBill',
  discount: 'allowedAmount',
};

export function PaymentBreakdown({ statement }: { statement: EobStatement }): ReactElement | null {
  const rows = listPaymentRows(statement);
  if (rows.every(({ kind }) => kind === 'unspecified')) return null;
  return (
    <AmountBreakdown
      rows={rows.map((row) => ({ ...row, color: COLORS[row.kind], term: TERMS[row.kind] }))}
    />
  );
}
