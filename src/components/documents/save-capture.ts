import { router } from 'expo-router';

import { describeImportProblem, joinPageTexts, type CapturePage } from '@/domain/capture';
import type { DocumentKind, SavedDocument } from '@/domain/document';
import { suggestDocumentTitle } from '@/domain/document-summary';
import { formatCount } from '@/domain/plural';
import { useTrackDenial } from '@/hooks/appeals';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { useCreateDocument } from '@/hooks/documents';
import { playSuccessHaptic } from '@/libs/haptics';
import { closeScreen } from '@/libs/navigation';
import { showFailure } from '@/libs/toast';
import { useServices } from '@/services/context';

import { getPrefilledFormHref, type CaptureParams } from './navigation';

/** Saves the captured pages and continues to what the document is for. Guards unsaved pages. */
export function useSaveCapture(
  pages: CapturePage[],
  { billId, planId, after }: CaptureParams,
): { saveCapture: (kind: DocumentKind) => void; isSaving: boolean } {
  const { dialogs, files } = useServices();
  const createDocument = useCreateDocument();
  const trackDenial = useTrackDenial();
  const leaveScreen = useDiscardGuard(pages.some(({ imageUri, text }) => imageUri || text));

  function continueWithDocument(document: SavedDocument): void {
    playSuccessHaptic();
    const openForm = (): void => router.replace(getPrefilledFormHref(document));
    const leave = (): void => leaveScreen(after === 'back' ? closeScreen : openForm);
    // The appeal form finds the tracked appeal only after it has been written.
    if (document.kind === 'denial') trackDenial.mutate(document, { onSettled: leave });
    else leave();
  }

  function reportFailure(): void {
    const { title, message } = describeImportProblem({ kind: 'storageFull' });
    showFailure(
      files.isStorageFull()
        ? `${title}. ${message}`
        : 'Couldn’t save. Your pages and edits are still here, so try again.',
    );
  }

  async function confirmUnreadPages(): Promise<boolean> {
    const unreadCount = pages.filter((page) => page.problem && page.text.trim() === '').length;
    if (unreadCount === 0) return true;
    return dialogs.confirm({
      title: `Save with ${formatCount(unreadCount, 'page')} unread?`,
      message: 'Any charges or dates there will be missing from your checks.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
    });
  }

  async function saveCapture(kind: DocumentKind): Promise<void> {
    if (!(await confirmUnreadPages())) return;
    const ocrText = joinPageTexts(pages);
    createDocument.mutate(
      {
        kind,
        ocrText,
        title: suggestDocumentTitle(kind, ocrText),
        billId: billId ?? null,
        planId: planId ?? null,
        imageUris: pages.flatMap(({ imageUri }) => imageUri ?? []),
      },
      { onSuccess: continueWithDocument, onError: reportFailure },
    );
  }

  return { saveCapture, isSaving: createDocument.isPending || createDocument.isSuccess };
}
