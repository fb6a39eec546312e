import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { extractTextFromPage, getPageCount } from 'expo-pdf-text-extract';

import { nativePdfReader } from '../native/pdf-reader';
import { nativePickers } from '../native/pickers';
import { isSystemPromptOpen } from '../system-prompt';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-pdf-text-extract', () => ({
  getPageCount: jest.fn(),
  extractTextFromPage: jest.fn(),
}));

describe('nativePdfReader', () => {
  // The codes that the library's Swift and Kotlin modules reject with.
  it.each([
    ['PASSWORD_REQUIRED', 'locked'],
    ['INCORRECT_PASSWORD', 'locked'],
    ['PDF_LOAD_ERROR', 'damaged'],
    ['PDF_ERROR', 'damaged'],
  ])('maps the code %s to %s', async (code, status) => {
    jest.mocked(getPageCount).mockRejectedValue(Object.assign(new Error('Rejected'), { code }));
    expect(await nativePdfReader.openPdf('file:///a.pdf')).toEqual({ status });
  });

  it('reads a page by its one-based number, with the password', async () => {
    jest.mocked(getPageCount).mockResolvedValue(2);
    const pdf = await nativePdfReader.openPdf('file:///a.pdf', 'secret');
    if (pdf.status === 'opened') await pdf.readPage(0);
    expect(extractTextFromPage).toHaveBeenCalledWith('file:///a.pdf', 1, 'secret');
  });
});

describe('nativePickers', () => {
  it('returns no files when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await nativePickers.pickFiles()).toEqual([]);
  });

  it('marks the photo picker as a system prompt, so that the app lock stays off', async () => {
    let wasPromptOpen = false;
    jest.mocked(launchImageLibraryAsync).mockImplementation(async () => {
      wasPromptOpen = isSystemPromptOpen();
      return { canceled: true, assets: null };
    });
    await nativePickers.pickPhotos(1);
    expect(wasPromptOpen).toBe(true);
  });
});
