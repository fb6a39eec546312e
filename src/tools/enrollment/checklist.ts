import type { Checklist } from '@/components/checklist/checklist-section';
import { listEnrollmentChecks, type Comparison } from '@/domain/enrollment';

import type { EnrollmentRun } from './types';

/** The fixed checks, then the model's questions. */
export function getChecklist(run: EnrollmentRun, comparison: Comparison): Checklist {
  const questions = run.output?.questions.map(run.filterText).filter(Boolean) ?? [];
  return {
    title: 'What the numbers can’t see',
    items: [...listEnrollmentChecks(comparison), ...questions],
    checkedItems: run.state.checkedItems,
  };
}
