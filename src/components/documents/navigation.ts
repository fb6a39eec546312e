import { router, type Href } from 'expo-router';

import type { DocumentKind, DocumentListing } from '@/domain/document';

export type CaptureParams = { kind?: string; billId?: string; planId?: string; after?: 'back' };

type CaptureOptions = {
  kind?: DocumentKind;
  billId?: string;
  planId?: string;
  /** Closes after Save instead of continuing to the document's next step. */
  returnsToCaller?: boolean;
};

export function openCapture({ returnsToCaller, ...options }: CaptureOptions = {}): void {
  const params: CaptureParams = { ...options, ...(returnsToCaller && { after: 'back' }) };
  router.push({ pathname: '/capture', params });
}

/** Returns the form that the document's text fills in. */
export function getPrefilledFormHref({ id, kind, billId, planId }: DocumentListing): Href {
  const documentId = id;
  if (kind === 'denial')
    return { pathname: '/tools/[tool]', params: { tool: 'appeal', documentId } };
  if (kind === 'sbc') {
    return { pathname: '/plan-editor', params: { documentId, ...(planId && { id: planId }) } };
  }
  return { pathname: '/bill-editor', params: { documentId, ...(billId && { id: billId }) } };
}
