import { getMentalHealthRights } from '@/domain/mental-health';
import { removeUnlistedCitations } from '@/domain/model-text';

import { defineTool } from '../run/define-tool';
import { CrisisLine } from './crisis-line';
import { buildMentalHealthDocument } from './document';
import { MentalHealthForm } from './form';
import { buildMentalHealthRequest } from './request';
import { MentalHealthResult } from './result';
import type { MentalHealthInput, MentalHealthState } from './types';

export const mentalHealthTool = defineTool<'mental_health', MentalHealthInput, MentalHealthState>({
  id: 'mental_health',
  // The question is left out, because a title shows in lists and in the name of a shared file.
  getTitle: () => 'Mental health coverage',
  createState: () => ({ checkedSteps: [], checkedQuestions: [] }),
  buildRequest: buildMentalHealthRequest,
  filterText: (text, { plan }) =>
    removeUnlistedCitations(text, getMentalHealthRights(plan.coverageSource)),
  Form: MentalHealthForm,
  Result: MentalHealthResult,
  ResultFooter: CrisisLine,
  buildDocument: buildMentalHealthDocument,
});
