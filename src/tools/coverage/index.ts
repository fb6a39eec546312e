import { formatProcedureTitle } from '@/domain/catalog';
import { EMPTY_CALL_ANSWERS } from '@/domain/coverage';
import { removeUnlistedCitations } from '@/domain/model-text';

import { defineTool } from '../run/define-tool';
import { buildCoverageDocument } from './document';
import { CoverageForm } from './form';
import { buildCoverageRequest } from './request';
import { CoverageResult } from './result';
import type { CoverageInput, CoverageState } from './types';

export const coverageTool = defineTool<'coverage', CoverageInput, CoverageState>({
  id: 'coverage',
  getTitle: formatProcedureTitle,
  createState: () => ({
    controls: {},
    answers: EMPTY_CALL_ANSWERS,
    checkedItemIds: [],
    updatedPlan: null,
  }),
  buildRequest: buildCoverageRequest,
  filterText: (text) => removeUnlistedCitations(text),
  Form: CoverageForm,
  Result: CoverageResult,
  buildDocument: buildCoverageDocument,
});
