import { planFormSchema } from '@/components/plans/plan-form';
import { NO_MAXIMUM_CENTS } from '@/domain/plan';

/** A plan can be saved without a premium or a maximum, but cannot be compared without them. */
export const candidateSchema = planFormSchema
  .refine((plan) => plan.premiumCents !== null, {
    path: ['premium'],
    message: 'Enter your premium, or 0',
  })
  .refine((plan) => plan.oopMaxCents !== NO_MAXIMUM_CENTS, {
    path: ['oopMax'],
    message: 'Enter an amount',
  });
