export const DOCUMENT_KINDS = ['eob', 'bill', 'denial', 'sbc'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  eob: 'Explanation of benefits',
  bill: 'Bill',
  denial: 'Denial letter',
  sbc: 'Summary of benefits',
};

/** Holds every stored image, relative to the app's document directory. */
export const IMAGE_DIRECTORY = 'pages';

export type DocumentDraft = {
  kind: DocumentKind;
  title: string;
  planId: string | null;
  billId: string | null;
  /** Relative to the app's document directory. */
  imagePaths: string[];
  ocrText: string;
};

export type SavedDocument = DocumentDraft & { id: string; createdAt: string };

/** What a list needs of a document. */
export type DocumentListing = Omit<SavedDocument, 'ocrText'>;
