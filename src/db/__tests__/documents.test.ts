import type { DocumentDraft } from '@/domain/document';
import { createTestContext } from '@dev/testing/database';

import type { WriteContext } from '../database';
import { insertDocument, listDocuments, type DocumentFilter } from '../documents';

let context: WriteContext;

function addDocument(draft: Pick<DocumentDraft, 'kind' | 'title' | 'ocrText'>): void {
  insertDocument(context, { ...draft, planId: null, billId: null, imagePaths: [] });
}

function listTitles(filter: DocumentFilter): string[] {
  return listDocuments(context.db, filter).map(({ title }) => title);
}

beforeEach(async () => {
  context = await createTestContext();
  addDocument({ kind: 'bill', title: 'Riverside', ocrText: 'Chest X-ray' });
  addDocument({ kind: 'eob', title: 'Lakeside', ocrText: 'Knee MRI, 20% coinsurance' });
});

it('lists the newest document first', () => {
  expect(listTitles({})).toEqual(['Lakeside', 'Riverside']);
});

it('filters by kind', () => {
  expect(listTitles({ kinds: ['bill'] })).toEqual(['Riverside']);
});

it('searches the title and the text for every word, in any case', () => {
  expect(listTitles({ search: ' x-RAY  river ' })).toEqual(['Riverside']);
});

it('searches for a SQL wildcard literally', () => {
  expect(listTitles({ search: '%' })).toEqual(['Lakeside']);
});
