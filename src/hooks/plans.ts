import { updateDocument } from '@/db/documents';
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

type PlanSubmission = { id?: string; draft: PlanDraft; documentId?: string };

/** Updates the plan `id`, or creates one, and links the summary of benefits `documentId` to it. */
export function useSavePlan(): DatabaseMutation<PlanSubmission> {
  return useDatabaseMutation((context, { id, draft, documentId }: PlanSubmission) => {
    if (id) updatePlan(context, { id, changes: draft });
    const planId = id ?? insertPlan(context, draft);
    if (documentId) updateDocument(context, { id: documentId, changes: { planId } });
  });
}

export function useUpdatePlan(): DatabaseMutation<{ id: string; changes: Partial<PlanDraft> }> {
  return useDatabaseMutation(updatePlan);
}

export function useDeletePlan(): DatabaseMutation<string> {
  return useDatabaseMutation(deletePlan);
}
