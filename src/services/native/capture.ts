import { extractTextFromImage } from 'expo-text-extractor';

import type { CaptureServices } from '../capture';
import { nativeCamera } from './camera';
import { nativeFiles } from './files';
import { nativePdfReader } from './pdf-reader';
import { nativePickers } from './pickers';

export function createNativeCaptureServices(): CaptureServices {
  return {
    files: nativeFiles,
    camera: nativeCamera,
    pickers: nativePickers,
    pdfReader: nativePdfReader,
    textRecognizer: {
      recognizeText: async (imageUri) => (await extractTextFromImage(imageUri)).join('\n'),
    },
  };
}
