import { concatBytes } from '@noble/hashes/utils.js';

import type { BackupFiles, FileReader, FileWriter } from '@/services/account';

const PICKED_FILE = { uri: 'cache/picked', name: 'Evenbill-backup.evenbill' };

/** Keeps the cache directory in memory. The picker returns the file that was last shared. */
export class FakeBackupFiles implements BackupFiles {
  readonly cache = new Map<string, Uint8Array>();
  /** The copy outside the app. Null cancels the picker. */
  sharedBytes: Uint8Array | null = null;
  isFull = false;

  createFile(name: string): FileWriter {
    const uri = `cache/${name}`;
    const parts: Uint8Array[] = [];
    return {
      uri,
      write: async (bytes) => {
        if (this.isFull) throw new Error(`No space left to write "${uri}"`);
        parts.push(bytes);
      },
      close: () => void this.cache.set(uri, concatBytes(...parts)),
    };
  }

  openFile(uri: string): FileReader {
    const bytes = this.getBytes(uri);
    let offset = 0;
    return {
      async read(byteCount) {
        offset += byteCount;
        return bytes.slice(offset - byteCount, offset);
      },
      close() {},
    };
  }

  async shareFile(uri: string): Promise<void> {
    this.sharedBytes = this.getBytes(uri);
  }

  async pickFile(): Promise<{ uri: string; name: string } | null> {
    if (!this.sharedBytes) return null;
    this.cache.set(PICKED_FILE.uri, this.sharedBytes);
    return PICKED_FILE;
  }

  private getBytes(uri: string): Uint8Array {
    const bytes = this.cache.get(uri);
    if (!bytes) throw new Error(`No file at "${uri}"`);
    return bytes;
  }
}
