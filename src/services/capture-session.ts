import { canRereadPage, type CapturePage, type ImportProblem } from '@/domain/capture';
import { MAX_DOCUMENT_PAGES, MAX_FILE_BYTES } from '@/domain/limits';

import type { CaptureServices, PickedFile } from './capture';

export type CaptureState = {
  pages: CapturePage[];
  selectedPageId: string | null;
  /** From the latest import. */
  problems: ImportProblem[];
  /** PDFs that wait for their password. */
  lockedFiles: PickedFile[];
  isImporting: boolean;
};

type Dependencies = Pick<CaptureServices, 'files' | 'textRecognizer' | 'pdfReader'> & {
  createId(): string;
};
type NewPage = Pick<CapturePage, 'source'> & Partial<CapturePage>;

/** The unsaved pages of one document. Images are read one at a time, in the order added. */
export class CaptureSession {
  private state: CaptureState = {
    pages: [],
    selectedPageId: null,
    problems: [],
    lockedFiles: [],
    isImporting: false,
  };
  private readonly listeners = new Set<() => void>();
  private readonly temporaryUris = new Set<string>();
  private readQueue = Promise.resolve();

  constructor(private readonly services: Dependencies) {}

  readonly getState = (): CaptureState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  addTypedPage(): void {
    this.appendPages([{ source: 'typed' }]);
  }

  /** Adds a photo as a new page, or in place of the page `replacedPageId`. */
  addPhoto(imageUri: string, replacedPageId?: string): void {
    this.temporaryUris.add(imageUri);
    if (replacedPageId === undefined) {
      this.appendPages([{ source: 'image', imageUri }]).forEach(({ id }) => this.queuePage(id));
      return;
    }
    this.updatePage(replacedPageId, { source: 'image', imageUri, isEdited: false });
    this.queuePage(replacedPageId);
  }

  /** Opens a picker and imports what it returns. A photo can replace the page `replacedPageId`. */
  async importFiles(
    pickFiles: () => Promise<PickedFile[]>,
    replacedPageId?: string,
  ): Promise<void> {
    this.setState({ problems: [], isImporting: true });
    const firstNewIndex = this.state.pages.length;
    try {
      for (const file of await pickFiles()) await this.importFile(file, replacedPageId);
    } catch {
      this.reportProblem({
        kind: this.services.files.isStorageFull() ? 'storageFull' : 'pickerFailed',
      });
    }
    const selectedPageId = this.state.pages[firstNewIndex]?.id ?? this.state.selectedPageId;
    this.setState({ selectedPageId, isImporting: false });
  }

  /** Returns false when `password` is wrong; the file then keeps waiting. */
  async unlockPdf(file: PickedFile, password: string): Promise<boolean> {
    const isUnlocked = await this.importPdf(file, password);
    if (isUnlocked) this.skipLockedPdf(file);
    return isUnlocked;
  }

  skipLockedPdf(file: PickedFile): void {
    this.setState({ lockedFiles: this.state.lockedFiles.filter((locked) => locked !== file) });
  }

  /** Reads again every page that failed for a temporary reason, unless the user has typed it. */
  rereadFailedPages(): void {
    this.state.pages.filter(canRereadPage).forEach(({ id }) => this.queuePage(id));
  }

  private queuePage(id: string): void {
    this.updatePage(id, { status: 'queued', problem: null });
    this.readQueue = this.readQueue.then(() => this.readImage(id));
  }

  selectPage(id: string): void {
    this.setState({ selectedPageId: id });
  }

  editPage(id: string, text: string): void {
    this.updatePage(id, { text, isEdited: true });
  }

  movePage(id: string, toIndex: number): void {
    const page = this.findPage(id);
    const pages = this.state.pages.filter((other) => other !== page);
    if (page) pages.splice(toIndex, 0, page);
    this.setState({ pages });
  }

  deletePage(id: string): void {
    const index = this.state.pages.findIndex((page) => page.id === id);
    const pages = this.state.pages.filter((page) => page.id !== id);
    this.setState({ pages, selectedPageId: (pages[index] ?? pages.at(-1))?.id ?? null });
  }

  reportProblem(problem: ImportProblem): void {
    this.setState({ problems: [...this.state.problems, problem] });
  }

  dismissProblem(problem: ImportProblem): void {
    this.setState({ problems: this.state.problems.filter((other) => other !== problem) });
  }

  /** Deletes every temporary file. Queued pages are not read. */
  dispose(): void {
    this.setState({ pages: [] });
    this.temporaryUris.forEach((uri) => this.services.files.deleteTemporaryFile(uri));
    this.temporaryUris.clear();
  }

  private async importFile(file: PickedFile, replacedPageId?: string): Promise<void> {
    this.temporaryUris.add(file.uri);
    if (file.byteCount > MAX_FILE_BYTES) {
      this.reportProblem({ kind: 'fileTooLarge', fileName: file.name });
    } else if (file.type === 'image') {
      this.addPhoto(file.uri, replacedPageId);
    } else if (!(await this.importPdf(file))) {
      this.setState({ lockedFiles: [...this.state.lockedFiles, file] });
    }
  }

  /** Returns false when the PDF is locked. */
  private async importPdf(
    { uri, name: fileName }: PickedFile,
    password?: string,
  ): Promise<boolean> {
    const pdf = await this.services.pdfReader.openPdf(uri, password);
    if (pdf.status !== 'opened') {
      if (pdf.status === 'damaged') this.reportProblem({ kind: 'damagedFile', fileName });
      return pdf.status === 'damaged';
    }
    const pages: NewPage[] = [];
    for (let index = 0; index < Math.min(pdf.pageCount, MAX_DOCUMENT_PAGES); index += 1) {
      // One unreadable page becomes a page without text, so that the others are kept.
      const text = (await pdf.readPage(index).catch(() => '')).trim();
      pages.push({ source: 'pdf', text, problem: text === '' ? 'noText' : null });
    }
    if (pages.every((page) => page.text === '')) {
      this.reportProblem({ kind: 'scannedPdf', fileName });
    } else {
      this.appendPages(pages, pdf.pageCount);
    }
    return true;
  }

  private async readImage(id: string): Promise<void> {
    const sourceUri = this.findPage(id)?.imageUri;
    if (!sourceUri) return;
    this.updatePage(id, { status: 'reading' });
    const changes = await this.recognizeImage(sourceUri);
    // The page may have been deleted or retaken in the meantime.
    const isCurrent = this.findPage(id)?.imageUri === sourceUri;
    if (isCurrent) this.updatePage(id, { ...changes, status: 'done' });
    if (!changes.imageUri) return;
    if (isCurrent) this.temporaryUris.add(changes.imageUri);
    else this.services.files.deleteTemporaryFile(changes.imageUri);
  }

  /** Leaves out `text` on failure, so that a failed retake keeps the earlier text. */
  private async recognizeImage(sourceUri: string): Promise<Partial<CapturePage>> {
    const { files, textRecognizer } = this.services;
    const imageUri = await files.prepareImage(sourceUri).catch(() => null);
    if (imageUri === null) {
      return files.isStorageFull()
        ? { problem: 'storageFull' }
        : { problem: 'damagedImage', imageUri };
    }
    const text = await textRecognizer.recognizeText(imageUri).catch(() => null);
    if (text === null) return { imageUri, problem: 'recognizerNotReady' };
    return text.trim() === '' ? { imageUri, problem: 'noText' } : { imageUri, text };
  }

  /** Adds the pages that fit, and reports how many of the `offeredCount` pages did not. */
  private appendPages(newPages: NewPage[], offeredCount = newPages.length): CapturePage[] {
    const added = newPages
      .slice(0, MAX_DOCUMENT_PAGES - this.state.pages.length)
      .map((page): CapturePage => ({
        id: this.services.createId(),
        imageUri: null,
        status: 'done',
        problem: null,
        text: '',
        isEdited: false,
        ...page,
      }));
    const selectedPageId = added[0]?.id ?? this.state.selectedPageId;
    this.setState({ pages: [...this.state.pages, ...added], selectedPageId });
    if (added.length < offeredCount) this.reportSkippedPages(offeredCount - added.length);
    return added;
  }

  private reportSkippedPages(count: number): void {
    const earlier = this.state.problems.find((problem) => problem.kind === 'tooManyPages');
    if (earlier) this.dismissProblem(earlier);
    this.reportProblem({
      kind: 'tooManyPages',
      skippedCount: count + (earlier?.skippedCount ?? 0),
    });
  }

  private findPage(id: string): CapturePage | undefined {
    return this.state.pages.find((page) => page.id === id);
  }

  private updatePage(id: string, changes: Partial<CapturePage>): void {
    this.setState({
      pages: this.state.pages.map((page) => (page.id === id ? { ...page, ...changes } : page)),
    });
  }

  private setState(changes: Partial<CaptureState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
