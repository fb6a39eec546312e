import { z } from 'zod';

import { EOB_AMOUNT_KEYS, type EobLine } from '@/domain/eob';
import { moneySchema, optionalMoneySchema, toMoneyText } from '@/libs/form-schemas';

export const lineSchema = z.object({
  description: z.string().trim(),
  code: z.string().trim().toUpperCase(),
  billedCents: moneySchema,
  allowedCents: optionalMoneySchema,
  planPaidCents: optionalMoneySchema,
  youOweCents: optionalMoneySchema,
  isDenied: z.boolean(),
  isReversal: z.boolean(),
});

export const EMPTY_LINE: EobLine = {
  description: '',
  remarkCodes: [],
  isDenied: false,
  source: 'user',
  unverifiedKeys: [],
};

export function toLineValues(line: EobLine): z.input<typeof lineSchema> {
  const toText = (cents: number | undefined): string => toMoneyText(cents && Math.abs(cents));
  return {
    description: line.description,
    code: line.code ?? '',
    billedCents: toText(line.billedCents),
    allowedCents: toText(line.allowedCents),
    planPaidCents: toText(line.planPaidCents),
    youOweCents: toText(line.youOweCents),
    isDenied: line.isDenied,
    isReversal: (line.billedCents ?? 0) < 0,
  };
}

/** Returns `line` with the form's values. Saving confirms the amounts, so none stays unverified. */
export function applyLineValues(line: EobLine, values: z.output<typeof lineSchema>): EobLine {
  const edited: EobLine = {
    ...line,
    description: values.description,
    code: values.code || undefined,
    isDenied: values.isDenied,
    source: 'user',
    unverifiedKeys: [],
  };
  for (const key of EOB_AMOUNT_KEYS) {
    const cents = values[key] ?? undefined;
    edited[key] = cents && values.isReversal ? -cents : cents;
  }
  return edited;
}
