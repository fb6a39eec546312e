import { joinPageTexts } from '@/domain/capture';
import { MAX_DOCUMENT_PAGES, MAX_FILE_BYTES } from '@/domain/limits';
import { DAMAGED_IMAGE_URI, FakeFiles } from '@dev/fakes/files';
import {
  createFakePdf,
  createFakePhoto,
  FakePdfReader,
  FakeTextRecognizer,
} from '@dev/fakes/pickers';
import { drawPage } from '@dev/samples/pages';

import type { PickedFile } from '../capture';
import { CaptureSession } from '../capture-session';

let files: FakeFiles;
let textRecognizer: FakeTextRecognizer;
let session: CaptureSession;

beforeEach(() => {
  let idCount = 0;
  files = new FakeFiles();
  textRecognizer = new FakeTextRecognizer();
  const createId = (): string => `page-${(idCount += 1)}`;
  session = new CaptureSession({ files, textRecognizer, pdfReader: new FakePdfReader(), createId });
});

function flushReads(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

async function importFiles(...picked: PickedFile[]): Promise<void> {
  await session.importFiles(async () => picked);
  await flushReads();
}

function getText(): string {
  return joinPageTexts(session.getState().pages);
}

describe('pages', () => {
  beforeEach(() => importFiles(createFakePhoto('one'), createFakePhoto('two')));

  it('are read in the order chosen', () => {
    expect(getText()).toBe('one\n\ntwo');
  });

  it('keep their edits when reordered', () => {
    session.editPage('page-2', 'two, corrected');
    session.movePage('page-2', 0);
    expect(getText()).toBe('two, corrected\n\none');
  });

  it('pass the selection to a neighbor when deleted', () => {
    session.deletePage('page-2');
    expect(session.getState().selectedPageId).toBe('page-1');
  });

  it('keep their position when retaken', async () => {
    session.addPhoto(drawPage('one again'), 'page-1');
    await flushReads();
    expect(getText()).toBe('one again\n\ntwo');
  });

  it('keep their text when the retake is blank', async () => {
    session.addPhoto(drawPage(''), 'page-1');
    await flushReads();
    expect(getText()).toBe('one\n\ntwo');
  });

  it('stay deleted when their recognition ends later', async () => {
    session.addPhoto(drawPage('three'));
    await Promise.resolve();
    session.deletePage('page-3');
    await flushReads();
    expect(getText()).toBe('one\n\ntwo');
  });

  it('leave no temporary file after the session', () => {
    session.dispose();
    expect(files.deletedTemporaryUris).toEqual([drawPage('one'), drawPage('two')]);
  });

  it('survive a picker failure', async () => {
    await session.importFiles(() => Promise.reject(new Error('Download failed')));
    expect([getText(), session.getState().problems]).toEqual([
      'one\n\ntwo',
      [{ kind: 'pickerFailed' }],
    ]);
  });
});

describe('a page that cannot be read', () => {
  it('reports a damaged image', async () => {
    await importFiles({ ...createFakePhoto(''), uri: DAMAGED_IMAGE_URI });
    expect(session.getState().pages).toMatchObject([{ problem: 'damagedImage', imageUri: null }]);
  });

  it('keeps its photo while the storage is full', async () => {
    files.isFull = true;
    await importFiles(createFakePhoto('one'));
    expect(session.getState().pages).toMatchObject([
      { problem: 'storageFull', imageUri: drawPage('one') },
    ]);
  });

  it('is read again unless the user has typed it', async () => {
    textRecognizer.isReady = false;
    await importFiles(createFakePhoto('one'), createFakePhoto('two'));
    session.editPage('page-1', 'typed');
    textRecognizer.isReady = true;
    session.rereadFailedPages();
    await flushReads();
    expect(getText()).toBe('typed\n\ntwo');
  });
});

describe('a PDF', () => {
  it('becomes one page per PDF page, marking those without text', async () => {
    await importFiles(createFakePdf({ pageTexts: ['one', ' \n'] }));
    expect(session.getState().pages).toMatchObject([
      { text: 'one', problem: null },
      { text: '', problem: 'noText' },
    ]);
  });

  it.each([
    ['scannedPdf', { pageTexts: ['', ''] }],
    ['damagedFile', { pageTexts: [], isDamaged: true }],
  ])('is refused as %s', async (kind, pdf) => {
    await importFiles(createFakePdf(pdf, 'EOB.pdf'));
    expect(session.getState()).toMatchObject({
      pages: [],
      problems: [{ kind, fileName: 'EOB.pdf' }],
    });
  });

  it('keeps waiting after a wrong password', async () => {
    const file = createFakePdf({ pageTexts: ['one'], password: 'right' });
    await importFiles(file);
    await session.unlockPdf(file, 'wrong');
    expect(session.getState().lockedFiles).toEqual([file]);
  });
});

describe('limits', () => {
  const createPages = (count: number): string[] => Array.from({ length: count }, () => 'text');

  it('add the pages that fit and count the others', async () => {
    await importFiles(
      createFakePdf({ pageTexts: createPages(MAX_DOCUMENT_PAGES + 4) }),
      createFakePhoto('extra'),
    );
    expect(session.getState().pages).toHaveLength(MAX_DOCUMENT_PAGES);
    expect(session.getState().problems).toEqual([{ kind: 'tooManyPages', skippedCount: 5 }]);
  });

  it('refuse an oversized file and add the others', async () => {
    const oversized = { ...createFakePhoto('big'), byteCount: MAX_FILE_BYTES + 1 };
    await importFiles(oversized, { ...createFakePhoto('fits'), byteCount: MAX_FILE_BYTES });
    expect(getText()).toBe('fits');
    expect(session.getState().problems).toMatchObject([{ kind: 'fileTooLarge' }]);
  });
});
