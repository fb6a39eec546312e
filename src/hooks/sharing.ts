import type { PrintDocument } from '@/libs/print/document';
import { renderPrintHtml } from '@/libs/print/render-html';
import { showFailure, showSuccess } from '@/libs/toast';
import { useServices } from '@/services/context';

type SharingActions = {
  sharePdf: (document: PrintDocument) => Promise<void>;
  printDocument: (document: PrintDocument) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
};

/** Each action reports its own failure and never rejects. */
export function useSharing(): SharingActions {
  const { sharing } = useServices();
  return {
    sharePdf: (document) =>
      sharing
        .sharePdf({ title: document.title, html: renderPrintHtml(document) })
        .catch(() => showFailure('Couldn’t make the PDF. Check that your phone has free space.')),
    printDocument: (document) =>
      sharing
        .printHtml(renderPrintHtml(document))
        .catch(() => showFailure('Couldn’t print. Try sharing the PDF instead.')),
    copyText: (text) =>
      sharing.copyText(text).then(
        () => showSuccess('Copied'),
        () => showFailure('Couldn’t copy. Try again.'),
      ),
    openUrl: (url) =>
      sharing.openUrl(url).catch(() => showFailure(`This phone couldn’t open ${url}`)),
  };
}
