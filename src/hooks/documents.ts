import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  deleteDocument,
  getDocument,
  insertDocument,
  listDocuments,
  updateDocument,
  type DocumentFilter,
} from '@/db/documents';
import {
  IMAGE_DIRECTORY,
  type DocumentDraft,
  type DocumentListing,
  type SavedDocument,
} from '@/domain/document';
import { useServices } from '@/services/context';

import {
  refreshDatabaseQueries,
  useDatabaseMutation,
  useDatabaseQuery,
  writeDatabase,
  type DatabaseMutation,
} from './database';

/** `imageUris` are temporary files, in page order. */
type NewDocument = Omit<DocumentDraft, 'imagePaths'> & { imageUris: string[] };

export function useDocuments(filter: DocumentFilter = {}): DocumentListing[] {
  return useDatabaseQuery(['documents', filter], (db) => listDocuments(db, filter));
}

export function useDocument(id: string | null | undefined): SavedDocument | null {
  return useDatabaseQuery(['document', id], (db) => (id ? getDocument(db, id) : null));
}

/** Stores the images, then the record. A failure leaves no file behind; the caller reports it. */
export function useCreateDocument(): DatabaseMutation<NewDocument, SavedDocument> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { files, createId } = services;

  async function createDocument({ imageUris, ...fields }: NewDocument): Promise<SavedDocument> {
    const imagePaths: string[] = [];
    try {
      for (const uri of imageUris) {
        const path = `${IMAGE_DIRECTORY}/${createId()}.jpg`;
        imagePaths.push(path);
        await files.copyFile(uri, path);
      }
      const draft = { ...fields, imagePaths };
      return writeDatabase(services, (context) => ({
        ...draft,
        id: insertDocument(context, draft),
        createdAt: context.now,
      }));
    } catch (error) {
      imagePaths.forEach((path) => files.deleteFile(path));
      throw error;
    }
  }

  return useMutation({
    mutationFn: createDocument,
    onSuccess: () => refreshDatabaseQueries(queryClient),
  });
}

export function useUpdateDocument(): DatabaseMutation<Parameters<typeof updateDocument>[1]> {
  return useDatabaseMutation(updateDocument);
}

/** Returns a function that deletes a document, then its images, then calls `onDeleted`. */
export function useDeleteDocument(): (id: string, onDeleted: () => void) => void {
  const { files } = useServices();
  const { mutateAsync } = useDatabaseMutation(deleteDocument);
  // Callbacks passed to `mutate` would be dropped: the caller unmounts when its document is deleted.
  return (id, onDeleted) =>
    mutateAsync(id).then((imagePaths) => {
      imagePaths.forEach((path) => files.deleteFile(path));
      onDeleted();
    }, ignoreReportedFailure);
}

// `useDatabaseMutation` has already shown the failure.
function ignoreReportedFailure(): void {}
