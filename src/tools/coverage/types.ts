import type { CallAnswers, CoverageControls, CoverageQuery } from '@/domain/coverage';
import type { Plan } from '@/domain/plan';

import type { ToolRun } from '../run/types';

/** `savedPlan` is the record as it was, before the form's amounts met were applied to `plan`. */
export type CoverageInput = CoverageQuery & { savedPlan: Plan };

export type CoverageState = {
  controls: CoverageControls;
  answers: CallAnswers;
  checkedItemIds: string[];
  /** Replaces the input's plan once the user accepts a later edit of it. */
  updatedPlan: Plan | null;
};

export type CoverageRun = ToolRun<'coverage', CoverageInput, CoverageState>;

/** The part of a run that its figures are calculated from. */
export type CoverageData = Pick<CoverageRun, 'input' | 'state' | 'output'>;
