import { formatProcedureTitle } from '@/domain/catalog';
import { EMPTY_CALL_ANSWERS, type CoverageQuery } from '@/domain/coverage';

import { defineTool } from '../run/define-tool';
import { buildCoverageDocument } from './document';
import { CoverageForm } from './form';
import { buildCoverageRequest } from './request';
import { CoverageResult } from './result';
import type { CoverageState } from './types';

export const coverageTool = defineTool<'coverage', CoverageQuery, CoverageState>({
  id: 'coverage',
  getTitle: formatProcedureTitle,
  createState: () => ({ controls: {}, answers: EMPTY_CALL_ANSWERS, checkedItemIds: [] }),
  buildRequest: buildCoverageRequest,
  Form: CoverageForm,
  Result: CoverageResult,
  buildDocument: buildCoverageDocument,
});
