import { BackupError } from '@/domain/backup';

import type { CipherKey, FileReader, FileWriter } from '../account';

const LENGTH_BYTES = 4;
/** Far above any image or table chunk. It keeps a damaged length from exhausting memory. */
const MAX_FRAME_BYTES = 128 * 1024 * 1024;

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(LENGTH_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

/** A frame is a length and a sealed message. Its index is authenticated, so none can be moved. */
export function createFrameWriter(
  writer: FileWriter,
  key: CipherKey,
): (plaintext: Uint8Array) => Promise<void> {
  let frameIndex = 0;
  return async (plaintext) => {
    const sealed = await key.encrypt(plaintext, encodeUint32(frameIndex++));
    await writer.write(encodeUint32(sealed.length));
    await writer.write(sealed);
  };
}

/** The returned function rejects with `damaged_file` when the next frame is missing or altered. */
export function createFrameReader(reader: FileReader, key: CipherKey): () => Promise<Uint8Array> {
  let frameIndex = 0;
  return async () => {
    const prefix = await reader.read(LENGTH_BYTES);
    if (prefix.length < LENGTH_BYTES) throw new BackupError('damaged_file');
    const byteCount = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
    if (byteCount > MAX_FRAME_BYTES) throw new BackupError('damaged_file');

    const sealed = await reader.read(byteCount);
    return key.decrypt(sealed, encodeUint32(frameIndex++)).catch((cause: unknown) => {
      throw new BackupError('damaged_file', { cause });
    });
  };
}
