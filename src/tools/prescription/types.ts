import type { PlanDraft } from '@/domain/plan';
import type { Prescription } from '@/domain/prescription';

import type { ToolRun } from '../run/types';

export type PrescriptionInput = Prescription & {
  drug: string;
  dose: string;
  quantity: number;
  plan: PlanDraft | null;
};

export type PrescriptionState = { checkedQuestions: string[] };

export type PrescriptionRun = ToolRun<'prescription', PrescriptionInput, PrescriptionState>;
