import { router } from 'expo-router';

import type { Plan } from '@/domain/plan';

export function getPlanLabel(plan: Pick<Plan, 'name' | 'year'>): string {
  return plan.name.includes(String(plan.year)) ? plan.name : `${plan.name} · ${plan.year}`;
}

/** `id` edits a plan. `documentId` prefills the editor from a saved summary of benefits. */
export function openPlanEditor(params: { id?: string; documentId?: string } = {}): void {
  router.push({ pathname: '/plan-editor', params });
}
