import { readRecordChunks } from '@/db/record-tables';
import { listImagePaths, SCHEMA_VERSION } from '@/db/records';
import type { ProgressListener } from '@/domain/backup';
import { toCalendarDate } from '@/domain/calendar-date';

import type { Services } from '../types';
import { createFrameWriter } from './frames';
import { createHeader } from './header';
import type { Manifest } from './manifest';

export type BackupServices = Pick<
  Services,
  | 'backupFiles'
  | 'cipher'
  | 'clock'
  | 'createId'
  | 'database'
  | 'files'
  | 'openScratchDatabase'
  | 'storage'
>;

export type ExportedBackup = { uri: string; name: string };

/** Writes every record and image to one encrypted file in the cache, one image at a time. */
export async function exportBackup(
  { backupFiles, cipher, clock, database, files, storage }: BackupServices,
  { passphrase, onProgress }: { passphrase: string; onProgress: ProgressListener },
): Promise<ExportedBackup> {
  const { key, headerBytes } = await createHeader({ cipher, passphrase, onProgress });

  const now = clock.getNow();
  const chunks = readRecordChunks(database);
  const storedPaths = new Set(storage.listImageFiles());
  const manifest: Manifest = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: now.toISOString(),
    chunks: chunks.map(({ table, columns }) => ({ table, columns })),
    // A lost image must not make the other records impossible to back up.
    imagePaths: listImagePaths(database).filter((path) => storedPaths.has(path)),
  };
  const encoder = new TextEncoder();
  const frameLoaders = [
    async () => encoder.encode(JSON.stringify(manifest)),
    ...chunks.map((chunk) => async () => encoder.encode(chunk.rowsJson)),
    ...manifest.imagePaths.map((path) => () => files.readBytes(path)),
  ];

  const name = `Evenbill-${toCalendarDate(now)}.evenbill`;
  const writer = backupFiles.createFile(name);
  try {
    await writer.write(headerBytes);
    const writeFrame = createFrameWriter(writer, key);
    for (const [index, loadFrame] of frameLoaders.entries()) {
      await writeFrame(await loadFrame());
      onProgress({ step: 'encrypt', fraction: (index + 1) / frameLoaders.length });
    }
    return { uri: writer.uri, name };
  } catch (error) {
    files.deleteTemporaryFile(writer.uri);
    throw error;
  } finally {
    writer.close();
  }
}
