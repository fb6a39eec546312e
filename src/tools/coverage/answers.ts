import { z } from 'zod';

import { optionalPriceSchema } from '@/components/coverage/price-input';
import { formatDate } from '@/domain/calendar-date';
import {
  APPROVAL_STATUS_LABELS,
  APPROVAL_STATUSES,
  getAnsweredItemIds,
  NETWORK_LABELS,
  type CallAnswers,
} from '@/domain/coverage';
import { formatMoney } from '@/domain/money';
import { optionalMoneySchema, toMoneyText } from '@/libs/form-schemas';

import type { CoverageState } from './types';

const shortTextSchema = z.string().trim().max(60, 'Keep this to 60 characters or fewer');

export const answersSchema = z.object({
  priceCents: optionalPriceSchema,
  allowedCents: optionalMoneySchema,
  deductibleMetCents: optionalMoneySchema,
  network: z.enum(['', 'in', 'out']).transform((network) => network || null),
  approval: z.enum(APPROVAL_STATUSES),
  referenceNumber: shortTextSchema,
  representative: shortTextSchema,
});
export type AnswerValues = z.input<typeof answersSchema>;
export type ParsedAnswers = z.output<typeof answersSchema>;

export function toAnswerValues(answers: CallAnswers): AnswerValues {
  return {
    priceCents: toMoneyText(answers.priceCents),
    allowedCents: toMoneyText(answers.allowedCents),
    deductibleMetCents: toMoneyText(answers.deductibleMetCents),
    network: answers.network ?? '',
    approval: answers.approval,
    referenceNumber: answers.referenceNumber,
    representative: answers.representative,
  };
}

/** Stores `answers`, ticks what they settle, and releases the controls that would hide them. */
export function recordAnswers(state: CoverageState, answers: CallAnswers): Partial<CoverageState> {
  const { controls, checkedItemIds } = state;
  const previouslyAnswered = getAnsweredItemIds(state.answers);
  const manuallyChecked = checkedItemIds.filter((id) => !previouslyAnswered.includes(id));
  return {
    answers,
    checkedItemIds: [...new Set([...manuallyChecked, ...getAnsweredItemIds(answers)])],
    controls: {
      planYear: controls.planYear,
      network: answers.network === null ? controls.network : undefined,
      priceCents: answers.priceCents === null ? controls.priceCents : undefined,
    },
  };
}

/** Lists what was recorded; empty when nothing was. */
export function listAnswerRows(answers: CallAnswers): { label: string; value: string }[] {
  const formatAmount = (cents: number | null): string => (cents === null ? '' : formatMoney(cents));
  const rows = [
    { label: 'Price', value: formatAmount(answers.priceCents) },
    { label: 'Provider', value: answers.network ? NETWORK_LABELS[answers.network] : '' },
    {
      label: 'Approval',
      value: answers.approval === 'unknown' ? '' : APPROVAL_STATUS_LABELS[answers.approval],
    },
    { label: 'Deductible met', value: formatAmount(answers.deductibleMetCents) },
    { label: 'Allowed out of network', value: formatAmount(answers.allowedCents) },
    { label: 'Spoke with', value: answers.representative },
    { label: 'Reference number', value: answers.referenceNumber },
  ].filter(({ value }) => value !== '');
  if (rows.length === 0 || answers.recordedOn === null) return rows;
  return [...rows, { label: 'Recorded', value: formatDate(answers.recordedOn) }];
}
