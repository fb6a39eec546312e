import { removeUnlistedCitations } from '@/domain/model-text';

import { defineTool } from '../run/define-tool';
import { YearEndForm } from './form';
import { buildYearEndRequest } from './request';
import { YearEndResult } from './result';
import type { YearEndRunInput, YearEndState } from './types';

const EXAMPLE_CARE_CENTS = 1_000_00;

export const yearEndTool = defineTool<'year_end', YearEndRunInput, YearEndState>({
  id: 'year_end',
  getTitle: ({ plan }) => `Year-end plan for ${plan.year}`,
  createState: () => ({
    checkedIds: [],
    checkedQuestions: [],
    hasReminders: false,
    careCents: EXAMPLE_CARE_CENTS,
    fsaBalanceCents: null,
  }),
  buildRequest: buildYearEndRequest,
  filterText: (text) => removeUnlistedCitations(text),
  Form: YearEndForm,
  Result: YearEndResult,
});
