import type { CalendarDate } from '@/domain/calendar-date';
import type { Procedure } from '@/domain/catalog';
import type { PlanDraft } from '@/domain/plan';

import type { ToolRun } from '../run/types';

export type EstimatorInput = Procedure & {
  zip: string;
  plan: PlanDraft | null;
  quoteCents: number | null;
  today: CalendarDate;
};

/** The quote starts as the form's and can be changed on the result. */
export type EstimatorState = { quoteCents: number | null };

export type EstimatorRun = ToolRun<'estimator', EstimatorInput, EstimatorState>;
