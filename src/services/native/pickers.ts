import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedFile, Pickers } from '../capture';
import { runSystemPrompt } from '../system-prompt';

const PDF_MIME_TYPE = 'application/pdf';

/** The system photo picker needs no permission: it returns only what the user selects. */
async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  const { assets } = await runSystemPrompt(() =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: true,
      selectionLimit: maxCount,
    }),
  );
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? 'Photo',
    type: 'image',
    byteCount: fileSize ?? 0,
  }));
}

/** The cached copy has a UUID for a name, which the PDF reader needs on Android. */
async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await runSystemPrompt(() =>
    getDocumentAsync({
      type: [PDF_MIME_TYPE, 'image/*'],
      multiple: true,
      copyToCacheDirectory: true,
    }),
  );
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    type: mimeType === PDF_MIME_TYPE ? 'pdf' : 'image',
    byteCount: size ?? 0,
  }));
}

export const nativePickers: Pickers = { pickPhotos, pickFiles };
