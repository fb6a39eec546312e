import { removeUnlistedCitations } from '@/domain/model-text';

import { defineTool } from '../run/define-tool';
import { buildEobDocument } from './document';
import { EobForm } from './form';
import { buildEobRequest } from './request';
import { EobResult } from './result';
import type { EobInput, EobState } from './types';

export const eobTool = defineTool<'eob', EobInput, EobState>({
  id: 'eob',
  getTitle: ({ parsed }) => (parsed.provider ? `${parsed.provider} EOB` : 'Your EOB'),
  getBillId: ({ billId }) => billId,
  createState: () => ({
    edits: {},
    acceptedBillId: null,
    isPlanUpdateOffered: false,
    checkedSteps: [],
  }),
  buildRequest: buildEobRequest,
  filterText: (text) => removeUnlistedCitations(text),
  Form: EobForm,
  Result: EobResult,
  buildDocument: buildEobDocument,
});
