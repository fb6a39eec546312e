import { z } from 'zod';

import { getBillTitle, type Bill, type LineItem } from '@/domain/bill';
import { mergeStatement } from '@/domain/bills';
import type { ParsedStatement } from '@/domain/documents';
import {
  BUDGET_KINDS,
  BILL_CARE_SETTINGS,
  INSURANCE_STATUSES,
  suggestCareSetting,
} from '@/domain/negotiation';
import type { Plan } from '@/domain/plan';
import { moneySchema, optionalMoneySchema, toMoneyText } from '@/libs/form-schemas';

import type { NegotiatorInput } from './types';

export const negotiatorSchema = z.object({
  billId: z.string().min(1, 'Add the bill that you want to lower'),
  askedCents: moneySchema,
  eobOwedCents: optionalMoneySchema,
  careSetting: z.enum(BILL_CARE_SETTINGS),
  insuranceStatus: z.enum(INSURANCE_STATUSES),
  budgetCents: optionalMoneySchema,
  budgetKind: z.enum(BUDGET_KINDS),
  estimateCents: optionalMoneySchema,
});

export type NegotiatorValues = z.input<typeof negotiatorSchema>;
export type NegotiatorOutput = z.output<typeof negotiatorSchema>;

export type BillRecords = {
  bill: Bill | null;
  lines: LineItem[];
  /** The bill's EOB document, which the user may not have accepted into it. */
  eob: ParsedStatement | null;
  plan: Plan | null;
};

export function toNegotiatorValues({ bill, lines, eob }: BillRecords): NegotiatorValues {
  const eobOwedCents = bill?.eobOwedCents ?? eob?.youOweCents;
  return {
    billId: bill?.id ?? '',
    askedCents: toMoneyText(bill?.owedCents ?? eobOwedCents ?? bill?.totalCents),
    eobOwedCents: toMoneyText(eobOwedCents),
    careSetting: suggestCareSetting(bill?.provider ?? '', lines),
    insuranceStatus: eob?.network ?? 'unknown',
    budgetCents: '',
    budgetKind: 'monthly',
    estimateCents: '',
  };
}

export function toNegotiatorInput(
  { bill, lines, eob, plan }: BillRecords,
  { budgetCents, budgetKind, ...values }: NegotiatorOutput,
): NegotiatorInput | null {
  if (!bill) return null;
  // An EOB that was not accepted still shows which lines were denied, repeated or balance-billed.
  const isEobPending = eob !== null && lines.every((line) => line.planPaidCents === null);
  return {
    ...values,
    provider: getBillTitle(bill),
    serviceDate: bill.serviceDate,
    totalCents: bill.totalCents,
    budget: budgetCents === null ? null : { kind: budgetKind, cents: budgetCents },
    lines: isEobPending ? mergeStatement({ bill, lines }, eob, 'eob').lines : lines,
    plan,
  };
}
