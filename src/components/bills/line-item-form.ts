import { z } from 'zod';

import { LINE_FLAGS, MAX_LINE_UNITS, type LineItemDraft } from '@/domain/bill';
import {
  createIntegerSchema,
  moneySchema,
  optionalDateSchema,
  optionalMoneySchema,
  toMoneyText,
} from '@/libs/form-schemas';

export const UNREVIEWED = 'unreviewed';

function createCodeSchema(pattern: RegExp, message: string): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .toUpperCase()
    .regex(pattern, message)
    .transform((text) => text || null);
}

export const lineItemFormSchema = z
  .object({
    description: z.string().trim().max(200, 'Keep this to 200 characters or fewer'),
    code: createCodeSchema(
      /^(?:(?:CPT |HCPCS )?[A-Z\d]{1,11}(?:[- ][A-Z\d]{2})?)?$/,
      'Enter letters and digits, like 99213 or J1885',
    ),
    modifier: createCodeSchema(/^(?:[A-Z\d]{2})?$/, 'A modifier has 2 characters, like LT'),
    serviceDate: optionalDateSchema,
    units: createIntegerSchema(1, MAX_LINE_UNITS),
    billedCents: moneySchema,
    allowedCents: optionalMoneySchema,
    planPaidCents: optionalMoneySchema,
    otherPaidCents: optionalMoneySchema,
    youOweCents: optionalMoneySchema,
    isCredit: z.boolean(),
    isDenied: z.boolean(),
    flag: z
      .enum([UNREVIEWED, ...LINE_FLAGS])
      .transform((flag) => (flag === UNREVIEWED ? null : flag)),
  })
  .refine(({ description, code }) => description !== '' || code !== null, {
    path: ['description'],
    message: 'Enter the service or its code',
  })
  .transform((line): LineItemDraft => {
    // People copy a code as it is printed: "CPT 73721-LT".
    const [code = null, modifier = line.modifier] =
      line.code?.replace(/^(?:CPT|HCPCS) /, '').split(/[- ]/) ?? [];
    return { ...line, code, modifier };
  });

export function toLineItemFormValues(
  line: Partial<LineItemDraft> = {},
): z.input<typeof lineItemFormSchema> {
  return {
    description: line.description ?? '',
    code: line.code ?? '',
    modifier: line.modifier ?? '',
    serviceDate: line.serviceDate ?? null,
    units: String(line.units ?? 1),
    billedCents: toMoneyText(line.billedCents),
    allowedCents: toMoneyText(line.allowedCents),
    planPaidCents: toMoneyText(line.planPaidCents),
    otherPaidCents: toMoneyText(line.otherPaidCents),
    youOweCents: toMoneyText(line.youOweCents),
    isCredit: line.isCredit ?? false,
    isDenied: line.isDenied ?? false,
    flag: line.flag ?? UNREVIEWED,
  };
}
