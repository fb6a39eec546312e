import { extractTextFromPage, getPageCount } from 'expo-pdf-text-extract';

import type { PdfReader } from '../capture';

const PASSWORD_ERROR_CODES: unknown[] = ['PASSWORD_REQUIRED', 'INCORRECT_PASSWORD'];

function isPasswordError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && PASSWORD_ERROR_CODES.includes(error.code);
}

export const nativePdfReader: PdfReader = {
  async openPdf(uri, password) {
    try {
      return {
        status: 'opened',
        pageCount: await getPageCount(uri, password),
        readPage: (pageIndex) => extractTextFromPage(uri, pageIndex + 1, password),
      };
    } catch (error) {
      // The platforms use different codes for an unreadable file, so every other error means that.
      return { status: isPasswordError(error) ? 'locked' : 'damaged' };
    }
  },
};
