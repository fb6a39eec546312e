import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { CalendarDate } from '@/domain/calendar-date';
import { FSA_RULES, type Plan } from '@/domain/plan';
import { optionalDateSchema, optionalMoneySchema, toMoneyText } from '@/libs/form-schemas';

import type { YearEndRunInput } from './types';

export const yearEndSchema = z
  .object({
    planId: z.string().min(1, 'Add your plan first'),
    fsaBalance: optionalMoneySchema,
    fsaRule: z.enum([...FSA_RULES, 'unknown']),
    spendDeadline: optionalDateSchema,
    claimDeadline: optionalDateSchema,
    carryoverLimit: optionalMoneySchema,
    hasHsa: z.boolean(),
    hsaBalance: optionalMoneySchema,
    hsaContributed: optionalMoneySchema,
    isFamily: z.boolean(),
    hasCatchUp: z.boolean(),
    plannedCare: z.string().trim().max(300, 'Keep this to 300 characters or fewer'),
  })
  .refine(
    ({ spendDeadline, claimDeadline }) =>
      !spendDeadline || !claimDeadline || spendDeadline <= claimDeadline,
    {
      path: ['claimDeadline'],
      message: 'This can’t be before the last day to use the money',
    },
  );

type Values = z.input<typeof yearEndSchema>;
type Fields = z.output<typeof yearEndSchema>;
export type YearEndControl = Control<Values, unknown, Fields>;

/** The values that are prefilled from `plan`. */
export function toPlanValues(plan: Plan | undefined): Omit<Values, 'plannedCare' | 'hasCatchUp'> {
  return {
    planId: plan?.id ?? '',
    fsaBalance: toMoneyText(plan?.fsaBalanceCents),
    fsaRule: plan?.fsaRule ?? 'unknown',
    spendDeadline: plan?.fsaDeadline ?? null,
    claimDeadline: null,
    carryoverLimit: '',
    hasHsa: Boolean(plan?.isHsaEligible || plan?.hsaBalanceCents),
    hsaBalance: toMoneyText(plan?.hsaBalanceCents),
    hsaContributed: '',
    isFamily: Boolean(plan?.family),
  };
}

export function toRunInput(fields: Fields, plan: Plan, today: CalendarDate): YearEndRunInput {
  const { fsaBalance, fsaRule, spendDeadline, claimDeadline, isFamily, hasCatchUp } = fields;
  return {
    plan,
    planId: plan.id,
    enteredOn: today,
    plannedCare: fields.plannedCare,
    fsa: fsaBalance
      ? {
          balanceCents: fsaBalance,
          rule: fsaRule === 'unknown' ? null : fsaRule,
          spendDeadline,
          claimDeadline,
          carryoverLimitCents: fields.carryoverLimit,
        }
      : null,
    hsa: fields.hasHsa
      ? {
          balanceCents: fields.hsaBalance,
          contributedCents: fields.hsaContributed,
          isFamily,
          hasCatchUp,
        }
      : null,
  };
}
