import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_FILE_BYTES } from '@/domain/limits';

import type { Files } from '../capture';

/** About 240 dots per inch on a US Letter page, which keeps 6-point print legible. */
const MAX_IMAGE_PIXELS = 2600;
const JPEG_QUALITY = 0.8;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getWritableFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/**
 * The recognizer ignores EXIF orientation on iOS and does not percent-decode its path. The
 * manipulator applies the orientation, drops the metadata and names its output with a UUID.
 */
async function prepareImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_IMAGE_PIXELS,
    maxHeight: MAX_IMAGE_PIXELS,
  });
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Thirty decoded pages would exhaust memory before the garbage collector releases them.
    image.release();
    context.release();
  }
}

export const nativeFiles: Files = {
  getUri: (path) => getFile(path).uri,
  readBytes: (path) => getFile(path).bytes(),
  writeBytes: (path, bytes) => getWritableFile(path).write(bytes),
  copyFile: (uri, path) => new File(uri).copy(getWritableFile(path)),
  deleteFile: (path) => deleteIfPresent(getFile(path)),
  deleteTemporaryFile: (uri) => {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
  prepareImage,
  isStorageFull: () => Paths.availableDiskSpace < MAX_FILE_BYTES,
};
