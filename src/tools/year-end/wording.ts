import type { Checklist } from '@/components/checklist/checklist-section';
import type { CalendarDate } from '@/domain/calendar-date';
import { formatMoneyShort } from '@/domain/money';
import type { HsaStatus } from '@/domain/year-end';

import type { YearEndRun } from './types';

export const RESET_TITLE = 'Now or next year';
export const IDEAS_TITLE = 'Ways to use your FSA';
export const RESET_BASIS = 'In network, with no copay, and the same plan terms next year.';
export const HSA_NOTE = 'HSA money never expires, so there is no need to spend it.';

export function describeResetDifference(differenceCents: number): string {
  return differenceCents > 0
    ? `${formatMoneyShort(differenceCents)} less if you get it before the reset`
    : 'It costs the same either way';
}

export function describeHsaRoom(hsa: HsaStatus, today: CalendarDate): string {
  const { taxYear, limitCents, remainingCents } = hsa;
  if (today > hsa.deadline) return `Contributions for ${taxYear} have closed`;
  if (limitCents === null) return `The ${taxYear} limit isn’t in Evenbill yet`;
  if (remainingCents === null) return `The ${taxYear} limit is ${formatMoneyShort(limitCents)}`;
  if (remainingCents === 0) return `You have reached the ${taxYear} limit`;
  return `You can add ${formatMoneyShort(remainingCents)} more for ${taxYear}`;
}

export function getQuestions({ output, state }: YearEndRun): Checklist {
  return {
    title: 'Ask your benefits office',
    items: output?.questions ?? [],
    checkedItems: state.checkedQuestions,
  };
}
