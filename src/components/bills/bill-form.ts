import { z } from 'zod';

import { BILL_STATUSES, type BillDraft } from '@/domain/bill';
import { optionalDateSchema, optionalMoneySchema, toMoneyText } from '@/libs/form-schemas';

export const billFormSchema = z.object({
  provider: z
    .string()
    .trim()
    .min(1, 'Enter who sent the bill')
    .max(120, 'Keep this to 120 characters or fewer'),
  serviceDate: optionalDateSchema,
  dueDate: optionalDateSchema,
  owedCents: optionalMoneySchema,
  totalCents: optionalMoneySchema,
  eobOwedCents: optionalMoneySchema,
  planId: z.string().transform((id) => id || null),
  status: z.enum(BILL_STATUSES),
  denied: z.boolean(),
  notes: z.string().trim().max(5000, 'Keep notes to 5,000 characters or fewer'),
  /** Whether to save the lines that were read from the document. */
  hasReadLines: z.boolean(),
});

export type BillFormValues = z.input<typeof billFormSchema>;
export type BillFormOutput = z.output<typeof billFormSchema>;

export function toBillFormValues(bill: BillDraft): BillFormValues {
  return {
    ...bill,
    owedCents: toMoneyText(bill.owedCents),
    totalCents: toMoneyText(bill.totalCents),
    eobOwedCents: toMoneyText(bill.eobOwedCents),
    planId: bill.planId ?? '',
    hasReadLines: true,
  };
}
