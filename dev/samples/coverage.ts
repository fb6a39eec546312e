import { insertPlan } from '@/db/plans';
import { addCalendarDays } from '@/domain/calendar-date';
import { NO_MAXIMUM_CENTS } from '@/domain/plan';

import { createSamplePlan } from './plans';
import type { SampleSets } from './types';

export const coverageSamples = {
  /** Raises the referral, closed-network and stale-amount warnings. */
  hmoPlan: (context, today) =>
    void insertPlan(
      context,
      createSamplePlan(today, {
        name: 'Northfield HMO',
        type: 'hmo',
        outOfNetwork: null,
        amountsMetDate: addCalendarDays(today, -60),
      }),
    ),
  originalMedicarePlan: (context, today) =>
    void insertPlan(
      context,
      createSamplePlan(today, {
        name: 'Medicare Part B',
        type: 'other',
        coverageSource: 'original_medicare',
        oopMaxCents: NO_MAXIMUM_CENTS,
        copays: [],
        outOfNetwork: null,
      }),
    ),
} satisfies SampleSets;
