import { deletePlan, insertPlan, listPlans, updatePlan } from '@/db/plans';
import type { Plan, PlanDraft } from '@/domain/plan';
import { findPlanForDate } from '@/domain/plan-year';

import { useToday } from './clock';
import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from './database';

export function usePlans(): Plan[] {
  return useDatabaseQuery(['plans'], listPlans);
}

export function usePlan(id: string | null | undefined): Plan | null {
  return usePlans().find((plan) => plan.id === id) ?? null;
}

/** Returns today's plan, or else the latest one. The caller must disclose an ended plan. */
export function useCurrentPlan(): Plan | null {
  const plans = usePlans();
  return findPlanForDate(plans, useToday()) ?? plans[0] ?? null;
}

export function useCreatePlan(): DatabaseMutation<PlanDraft, string> {
  return useDatabaseMutation(insertPlan);
}

export function useUpdatePlan(): DatabaseMutation<{ id: string; changes: Partial<PlanDraft> }> {
  return useDatabaseMutation(updatePlan);
}

export function useDeletePlan(): DatabaseMutation<string> {
  return useDatabaseMutation(deletePlan);
}
