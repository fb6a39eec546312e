import type { WriteContext } from '@/db/database';
import { insertDocument } from '@/db/documents';
import type { CalendarDate } from '@/domain/calendar-date';
import { DOCUMENT_KINDS, type DocumentDraft, type DocumentKind } from '@/domain/document';
import { suggestDocumentTitle } from '@/domain/document-summary';

import { createSampleTexts, drawPage, readPageText } from './pages';
import type { SampleSets } from './types';

/** `FakeFiles` draws the sample page at this path without storing it. */
export function getSampleImagePath(kind: DocumentKind): string {
  return `pages/sample-${kind}.jpg`;
}

/** Inserts the sample document of `kind` as text, and returns its id. */
export function insertSampleDocument(
  context: WriteContext,
  today: CalendarDate,
  draft: Pick<DocumentDraft, 'kind'> & Partial<DocumentDraft>,
): string {
  const ocrText = readPageText(drawPage(createSampleTexts(today)[draft.kind]));
  const title = suggestDocumentTitle(draft.kind, ocrText);
  return insertDocument(context, {
    title,
    ocrText,
    planId: null,
    billId: null,
    imagePaths: [],
    ...draft,
  });
}

export const documentSamples = {
  documents: (context, today) => {
    for (const kind of DOCUMENT_KINDS) insertSampleDocument(context, today, { kind });
  },
  /** Needs `FakeFiles`. */
  scannedDocument: (context, today) => {
    const imagePaths = [getSampleImagePath('eob'), getSampleImagePath('bill')];
    insertSampleDocument(context, today, { kind: 'eob', imagePaths });
  },
} satisfies SampleSets;
