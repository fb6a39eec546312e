import { z } from 'zod';

import { isCalendarDate } from '@/domain/calendar-date';
import { formatMoneyShort, MAX_AMOUNT_CENTS, parseAmount } from '@/domain/money';

/** Typed dollars to cents. Blank text is unknown and becomes null. */
export const optionalMoneySchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const cents = parseAmount(text);
  if (cents !== null && cents <= MAX_AMOUNT_CENTS) return cents;

  let message = 'Enter dollars and cents, like 1,500 or 24.50';
  if (cents !== null) message = `The most you can enter is ${formatMoneyShort(MAX_AMOUNT_CENTS)}`;
  else if (/^[\s$]*[-−(]/.test(text)) message = 'The amount can’t be negative';
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

export const moneySchema = optionalMoneySchema.pipe(z.number({ error: 'Enter an amount' }));

/** Formats `cents` as the text of a money field. */
export function toMoneyText(cents: number | null | undefined): string {
  return cents === null || cents === undefined ? '' : formatMoneyShort(cents).replace('$', '');
}

export function createIntegerSchema(
  min: number,
  max: number,
  message = `Enter a whole number from ${min} to ${max}`,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+(\.0*)?$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

export const percentSchema = z
  .string()
  .transform((text) => text.replace('%', ''))
  .pipe(createIntegerSchema(0, 100));

export const yearSchema = createIntegerSchema(2000, 2100, 'Enter a year from 2000 to 2100');

/** A date field holds `YYYY-MM-DD`, or null when empty. */
export const optionalDateSchema = z.string().refine(isCalendarDate, 'Choose a date').nullable();

export const dateSchema = optionalDateSchema.pipe(z.string({ error: 'Choose a date' }));

/** Accepts ZIP+4 and keeps the first five digits. */
export const optionalZipSchema = z
  .string()
  .trim()
  .regex(/^(\d{5}([- ]?\d{4})?)?$/, 'A ZIP code has 5 digits')
  .transform((text) => text.slice(0, 5) || null);

export const zipSchema = optionalZipSchema.pipe(z.string({ error: 'Enter your ZIP code' }));

export const procedureSchema = z
  .string()
  .trim()
  .min(3, 'Describe the care in at least 3 characters')
  .max(300, 'Keep this to 300 characters or fewer');
