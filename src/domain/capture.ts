import { MAX_DOCUMENT_PAGES, MAX_FILE_BYTES } from './limits';
import { formatCount } from './plural';

/** Why a page has no text. */
export type PageProblem = 'noText' | 'recognizerNotReady' | 'damagedImage' | 'storageFull';

export type CapturePage = {
  id: string;
  source: 'image' | 'pdf' | 'typed';
  /** A temporary file. Null for a page that has only text. */
  imageUri: string | null;
  status: 'queued' | 'reading' | 'done';
  problem: PageProblem | null;
  text: string;
  isEdited: boolean;
};

/** Why something that the user chose was not added. */
export type ImportProblem =
  | { kind: 'tooManyPages'; skippedCount: number }
  | { kind: 'fileTooLarge' | 'scannedPdf' | 'damagedFile'; fileName: string }
  | { kind: 'storageFull' | 'pickerFailed' | 'cameraFailed' };

export type ProblemText = { title: string; message: string };

const STORAGE_FULL_TEXT: ProblemText = {
  title: 'Your phone is out of storage',
  message: 'Free up some space, then try again. Your pages and edits are still here.',
};

export const PAGE_PROBLEM_TEXTS: Record<PageProblem, ProblemText> = {
  noText: {
    title: 'No text found — retake or type it',
    message: 'Lay the page flat in good light, and fill the frame with it.',
  },
  recognizerNotReady: {
    title: 'Text reading isn’t ready yet',
    message:
      'Your phone may still be setting it up, which needs a connection the first time. Try again in a minute, or type the text.',
  },
  damagedImage: {
    title: 'This picture couldn’t be opened',
    message: 'The file may be damaged. Take a new photo of the page, or type the text.',
  },
  storageFull: STORAGE_FULL_TEXT,
};

export function describeImportProblem(problem: ImportProblem): ProblemText {
  switch (problem.kind) {
    case 'tooManyPages':
      return {
        title: `A document holds up to ${MAX_DOCUMENT_PAGES} pages`,
        message: `${formatCount(problem.skippedCount, 'page')} didn’t fit. You can add photos of the rest as another document.`,
      };
    case 'fileTooLarge':
      return {
        title: `That file is over ${MAX_FILE_BYTES / 1024 / 1024} MB`,
        message: `“${problem.fileName}” is too large to add. Choose a smaller file, or take photos of its pages.`,
      };
    case 'scannedPdf':
      return {
        title: 'This PDF holds only pictures',
        message: `“${problem.fileName}” has no text to read. Take photos or screenshots of its pages and add those.`,
      };
    case 'damagedFile':
      return {
        title: 'That file couldn’t be opened',
        message: `“${problem.fileName}” may be damaged. Download it again, or take photos of its pages.`,
      };
    case 'pickerFailed':
      return {
        title: 'That couldn’t be added',
        message: 'If it’s stored in the cloud, download it to this phone and try again.',
      };
    case 'cameraFailed':
      return {
        title: 'The camera isn’t available',
        message: 'Another app may be using it. Try again, choose a photo, or type the text.',
      };
    case 'storageFull':
      return STORAGE_FULL_TEXT;
  }
}

export function joinPageTexts(pages: readonly CapturePage[]): string {
  return pages
    .map((page) => page.text.trim())
    .filter((text) => text !== '')
    .join('\n\n');
}

/** Whether the page needs the user's attention: a typed or kept text resolves its problem. */
export function hasOpenProblem(page: CapturePage): boolean {
  return page.problem !== null && !page.isEdited;
}

export function canRereadPage(page: CapturePage): boolean {
  const isTemporary = page.problem === 'recognizerNotReady' || page.problem === 'storageFull';
  return isTemporary && hasOpenProblem(page);
}
