import type { CallAnswers, CoverageControls, CoverageQuery } from '@/domain/coverage';

import type { ToolRun } from '../run/types';

export type CoverageState = {
  controls: CoverageControls;
  answers: CallAnswers;
  checkedItemIds: string[];
};

export type CoverageRun = ToolRun<'coverage', CoverageQuery, CoverageState>;
