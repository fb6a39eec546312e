import type { PlanDraft } from '@/domain/plan';

import type { ToolRun } from '../run/types';

export type MentalHealthInput = {
  question: string;
  plan: PlanDraft;
  /** Null means that `DEFAULT_VISIT_CENTS` is assumed. */
  visitCents: number | null;
};

export type MentalHealthState = { checkedSteps: string[]; checkedQuestions: string[] };

export type MentalHealthRun = ToolRun<'mental_health', MentalHealthInput, MentalHealthState>;
