import type { CalendarDate } from '@/domain/calendar-date';
import type { Plan } from '@/domain/plan';
import { findPlanForDate } from '@/domain/plan-year';

import { usePlans } from './plans';

/** Returns the plan that a record names, or else the one whose year contains `serviceDate`. */
export function usePlanForCare(
  planId: string | null | undefined,
  serviceDate: CalendarDate | null | undefined,
): Plan | null {
  const plans = usePlans();
  const namedPlan = plans.find(({ id }) => id === planId);
  return namedPlan ?? (serviceDate ? findPlanForDate(plans, serviceDate) : null) ?? null;
}
