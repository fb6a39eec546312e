import type { YearEndInput } from '@/domain/year-end';

import type { ToolRun } from '../run/types';

export type YearEndRunInput = YearEndInput & { planId: string; plannedCare: string };

export type YearEndState = {
  checkedIds: string[];
  checkedQuestions: string[];
  hasReminders: boolean;
  /** The price that is compared before and after the reset. */
  careCents: number;
  /** Replaces the entered FSA balance after the user has spent some of it. */
  fsaBalanceCents: number | null;
};

export type YearEndRun = ToolRun<'year_end', YearEndRunInput, YearEndState>;
