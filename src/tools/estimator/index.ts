import { formatProcedureTitle } from '@/domain/catalog';
import { removeUnlistedCitations } from '@/domain/model-text';

import { defineTool } from '../run/define-tool';
import { markText } from '../run/outgoing';
import { buildEstimatorDocument } from './document';
import { EstimatorForm } from './form';
import { EstimatorResult } from './result';
import type { EstimatorInput, EstimatorState } from './types';

export const estimatorTool = defineTool<'estimator', EstimatorInput, EstimatorState>({
  id: 'estimator',
  getTitle: formatProcedureTitle,
  createState: ({ quoteCents }) => ({ quoteCents }),
  // The quote and the plan's amounts stay on the phone: a model that sees a quote echoes it.
  buildRequest: ({ procedure, category, zip, plan }) => ({
    inputs: {
      procedure: markText('The care you need', procedure),
      category,
      zip: markText('Your ZIP code', zip),
      coverageSource: plan?.coverageSource,
    },
  }),
  filterText: (text) => removeUnlistedCitations(text),
  Form: EstimatorForm,
  Result: EstimatorResult,
  buildDocument: buildEstimatorDocument,
});
