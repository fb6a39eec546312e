import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type {
  DocumentDraft,
  DocumentKind,
  DocumentListing,
  SavedDocument,
} from '@/domain/document';

import type { Database, WriteContext } from './database';
import { documents } from './schema/documents';
import { containsWord, splitSearchWords } from './search';

export type DocumentFilter = {
  kinds?: readonly DocumentKind[];
  billId?: string;
  planId?: string;
  /** Every word must occur in the title or the text. */
  search?: string;
};

const { ocrText: _ocrText, ...LISTING_COLUMNS } = getTableColumns(documents);

/** Returns the matching documents without their text, newest first. */
export function listDocuments(db: Database, filter: DocumentFilter = {}): DocumentListing[] {
  const { kinds, billId, planId, search = '' } = filter;
  return db
    .select(LISTING_COLUMNS)
    .from(documents)
    .where(
      and(
        kinds && inArray(documents.kind, kinds),
        billId === undefined ? undefined : eq(documents.billId, billId),
        planId === undefined ? undefined : eq(documents.planId, planId),
        ...splitSearchWords(search).map((word) =>
          containsWord([documents.title, documents.ocrText], word),
        ),
      ),
    )
    .orderBy(desc(documents.createdAt), desc(sql`rowid`))
    .all();
}

export function getDocument(db: Database, id: string): SavedDocument | null {
  return db.select().from(documents).where(eq(documents.id, id)).get() ?? null;
}

export function insertDocument({ db, now, createId }: WriteContext, draft: DocumentDraft): string {
  const id = createId();
  db.insert(documents)
    .values({ ...draft, id, createdAt: now })
    .run();
  return id;
}

export function updateDocument(
  { db }: WriteContext,
  { id, changes }: { id: string; changes: Partial<DocumentDraft> },
): void {
  db.update(documents).set(changes).where(eq(documents.id, id)).run();
}

/** Returns the paths of the document's images, which the caller deletes after the commit. */
export function deleteDocument({ db }: WriteContext, id: string): string[] {
  const imagePaths = getDocument(db, id)?.imagePaths ?? [];
  db.delete(documents).where(eq(documents.id, id)).run();
  return imagePaths;
}
