import type { TableChunk } from '@/db/record-tables';
import { countRecords, listImagePaths, migrateSnapshot } from '@/db/records';
import { BackupError, type ProgressListener, type RecordCounts } from '@/domain/backup';

import type { CipherKey, FileReader } from '../account';
import type { BackupServices } from './export-backup';
import { createFrameReader } from './frames';
import { readHeader, unlockHeader, type Header } from './header';
import { imagePathsSchema, parseManifest, type Manifest } from './manifest';

/** A backup that has passed every check. `chunks` are in the current schema. */
export type OpenedBackup = {
  uri: string;
  key: CipherKey;
  createdAt: string;
  chunks: TableChunk[];
  counts: RecordCounts;
};

type FileServices = Pick<BackupServices, 'backupFiles'>;

async function readFile<Result>(
  { backupFiles }: FileServices,
  uri: string,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = backupFiles.openFile(uri);
  try {
    return await read(reader);
  } finally {
    reader.close();
  }
}

/** Reports any failure of `validate` as a damaged file, unless it is a `BackupError` already. */
async function runValidation<Result>(validate: () => Promise<Result>): Promise<Result> {
  try {
    return await validate();
  } catch (cause) {
    throw cause instanceof BackupError ? cause : new BackupError('damaged_file', { cause });
  }
}

/** Rejects a foreign file or a newer format, so the user is not asked for a passphrase in vain. */
export function checkBackupFile(services: FileServices, uri: string): Promise<Header> {
  return readFile(services, uri, readHeader);
}

type FrameListeners = {
  onImage?: (path: string, bytes: Uint8Array) => Promise<void>;
  onFraction: (fraction: number) => void;
};

/** Decrypts the whole file. Only one image is in memory at a time. */
export function readBackupFrames(
  services: FileServices,
  { uri, key }: Pick<OpenedBackup, 'uri' | 'key'>,
  { onImage, onFraction }: FrameListeners,
): Promise<{ manifest: Manifest; chunks: TableChunk[] }> {
  return readFile(services, uri, async (reader) => {
    await readHeader(reader);
    const readFrame = createFrameReader(reader, key);
    const readText = async (): Promise<string> => new TextDecoder().decode(await readFrame());
    const manifest = await runValidation(async () => parseManifest(await readText()));
    const frameCount = manifest.chunks.length + manifest.imagePaths.length;

    const chunks: TableChunk[] = [];
    for (const chunk of manifest.chunks) {
      chunks.push({ ...chunk, rowsJson: await readText() });
      onFraction(chunks.length / frameCount);
    }
    for (const [index, path] of manifest.imagePaths.entries()) {
      const bytes = await readFrame();
      await onImage?.(path, bytes);
      onFraction((chunks.length + index + 1) / frameCount);
    }
    return { manifest, chunks };
  });
}

/** Validates every byte and row of the backup at `uri`, and writes nothing. */
export async function openBackup(
  services: BackupServices,
  { uri, ...keyOptions }: { uri: string; passphrase: string; onProgress: ProgressListener },
): Promise<OpenedBackup> {
  const header = await checkBackupFile(services, uri);
  const key = await unlockHeader(header, { ...keyOptions, cipher: services.cipher });
  const { manifest, chunks } = await readBackupFrames(
    services,
    { uri, key },
    { onFraction: (fraction) => keyOptions.onProgress({ step: 'verify', fraction }) },
  );

  const { schemaVersion, createdAt } = manifest;
  const scratch = await services.openScratchDatabase();
  try {
    return await runValidation(async () => {
      const migratedChunks = await migrateSnapshot(scratch.database, { schemaVersion, chunks });
      imagePathsSchema.parse(listImagePaths(scratch.database));
      const counts = countRecords(scratch.database);
      return { uri, key, createdAt, chunks: migratedChunks, counts };
    });
  } finally {
    scratch.close();
  }
}
