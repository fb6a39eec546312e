import { z } from 'zod';

import { planFormSchema, type PlanFormValues } from '@/components/plans/plan-form';
import type { PlanDraft } from '@/domain/plan';

const requiredTermsSchema = z
  .object({
    premium: z.string().trim().min(1, 'Enter your premium, or 0'),
    oopMax: z.string().trim().min(1, 'Enter an amount'),
  })
  .transform(() => ({}));

/** A plan can be saved without a premium or a maximum, but cannot be compared without them. */
export const candidateSchema: z.ZodType<PlanDraft, PlanFormValues> = z.intersection(
  planFormSchema,
  requiredTermsSchema,
);
