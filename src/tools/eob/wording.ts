import { formatDate } from '@/domain/calendar-date';
import {
  calculateDiscount,
  getEobTotals,
  splitPatientShare,
  type AmountOrigin,
  type EobAmountKey,
  type EobLine,
  type EobStatement,
  type ExplainedRemark,
  type SharePartKind,
} from '@/domain/eob';
import { formatMoney } from '@/domain/money';

export const AMOUNT_LABELS: Record<EobAmountKey, string> = {
  billedCents: 'Billed',
  allowedCents: 'Allowed',
  planPaidCents: 'Plan paid',
  youOweCents: 'You owe',
};

const ORIGIN_LABELS: Record<AmountOrigin, string> = {
  document: 'Read from your document',
  calculated: 'Calculated from the lines',
  user: 'You entered it',
  unverified: 'Not printed on your EOB · please check it',
};

export type PaymentKind = SharePartKind | 'plan' | 'discount';

const PAYMENT_LABELS: Record<PaymentKind, { title: string; detail: string }> = {
  deductible: { title: 'Your deductible', detail: 'You pay this before your plan does' },
  copay: { title: 'Your copay', detail: 'A flat fee for the visit' },
  coinsurance: { title: 'Your coinsurance', detail: 'Your percentage of the rest' },
  denied: { title: 'Denied by your plan', detail: 'You can appeal this' },
  above_allowed: { title: 'Above the allowed amount', detail: 'Ask whether you owe this' },
  unspecified: { title: 'Your share', detail: 'Deductible, copay or coinsurance' },
  plan: { title: 'Your plan paid', detail: 'Its part of the allowed amount' },
  discount: { title: 'Plan discount', detail: 'Nobody should pay this part' },
};

export const REMARKS_TITLE = 'What the codes mean';

export const UNVERIFIED_NOTE =
  'The AI supplied what is marked, and we couldn’t find it in your document. Confirm or correct it below.';

export function formatAmount(cents: number | undefined): string {
  return cents === undefined ? '—' : formatMoney(cents);
}

export function getLineTitle(line: EobLine): string {
  return line.description || (line.code ? `Code ${line.code}` : 'Service');
}

export function getLineDetail(line: EobLine): string {
  const code = line.description && line.code;
  const date = line.serviceDate && formatDate(line.serviceDate);
  const remarks = line.remarkCodes.length > 0 && `Remark ${line.remarkCodes.join(', ')}`;
  return [code, date, remarks].filter(Boolean).join(' · ');
}

export function getHeadline(statement: EobStatement): {
  label: string;
  figure: string;
  caption: string;
} {
  const { youOweCents, youOweOrigin } = statement;
  if (youOweCents === undefined || youOweOrigin === undefined) {
    return { label: 'What you owe', figure: 'Not found yet', caption: 'We couldn’t read a total.' };
  }
  return {
    label: youOweOrigin === 'unverified' ? 'You may owe' : 'Your EOB says you owe',
    figure: formatMoney(youOweCents),
    caption: ORIGIN_LABELS[youOweOrigin],
  };
}

export type PaymentRow = { kind: PaymentKind; title: string; detail: string; cents: number };

/** Lists who pays each part of the charge, starting with the user's parts. */
export function listPaymentRows(statement: EobStatement): PaymentRow[] {
  const parts: { kind: PaymentKind; cents: number }[] = [
    ...splitPatientShare(statement),
    { kind: 'plan', cents: getEobTotals(statement).planPaidCents ?? 0 },
    { kind: 'discount', cents: calculateDiscount(statement) ?? 0 },
  ];
  return parts
    .filter(({ cents }) => cents > 0)
    .map((part) => ({ ...part, ...PAYMENT_LABELS[part.kind] }));
}

export function getRemarkNote({ source, note }: ExplainedRemark): string | undefined {
  if (source === 'model') return 'Reworded by AI from your EOB';
  return source === 'document' ? 'As printed on your EOB' : (note ?? undefined);
}
