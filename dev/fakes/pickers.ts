import type {
  OpenPdfResult,
  PdfReader,
  PickedFile,
  Pickers,
  TextRecognizer,
} from '@/services/capture';

import { drawPage, readPageText } from '../samples/pages';

type FakePdf = { pageTexts: string[]; password?: string; isDamaged?: boolean };

const BYTE_COUNT = 400_000;

export function createFakePhoto(text: string): PickedFile {
  return { uri: drawPage(text), name: 'IMG_2041.jpg', type: 'image', byteCount: BYTE_COUNT };
}

/** The URI holds the PDF's contents, which `FakePdfReader` reads back. */
export function createFakePdf(pdf: FakePdf, name = 'Statement.pdf'): PickedFile {
  return { uri: JSON.stringify(pdf), name, type: 'pdf', byteCount: BYTE_COUNT };
}

/** Each picker returns at once what its list holds. */
export class FakePickers implements Pickers {
  constructor(
    public photos: PickedFile[],
    public files: PickedFile[],
  ) {}

  async pickPhotos(maxCount: number): Promise<PickedFile[]> {
    return this.photos.slice(0, maxCount);
  }

  async pickFiles(): Promise<PickedFile[]> {
    return this.files;
  }
}

/** Reads the pages that `drawPage` drew. */
export class FakeTextRecognizer implements TextRecognizer {
  isReady = true;
  delayMs = 0;

  async recognizeText(imageUri: string): Promise<string> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (!this.isReady) throw new Error('Waiting for the text recognition model to download');
    return readPageText(imageUri);
  }
}

export class FakePdfReader implements PdfReader {
  async openPdf(uri: string, password?: string): Promise<OpenPdfResult> {
    const pdf: FakePdf = JSON.parse(uri);
    if (pdf.isDamaged) return { status: 'damaged' };
    if (pdf.password !== undefined && pdf.password !== password) return { status: 'locked' };
    return {
      status: 'opened',
      pageCount: pdf.pageTexts.length,
      readPage: async (pageIndex) => pdf.pageTexts[pageIndex] ?? '',
    };
  }
}
