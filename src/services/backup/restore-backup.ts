import { listImagePaths, replaceRecords } from '@/db/records';
import type { ProgressListener } from '@/domain/backup';

import type { BackupServices } from './export-backup';
import { readBackupFrames, type OpenedBackup } from './open-backup';

function deleteUnusedImages({ database, files, storage }: BackupServices): void {
  try {
    const usedPaths = new Set(listImagePaths(database));
    for (const path of storage.listImageFiles()) {
      if (!usedPaths.has(path)) files.deleteFile(path);
    }
  } catch {
    // The outcome is already decided. The next restore or "Delete all data" removes what is left.
  }
}

/**
 * Replaces every record and image, or nothing. The backup's images are first added beside the
 * current ones, so the one transaction on the records is the only step that changes what the user has.
 */
export async function restoreBackup(
  services: BackupServices,
  { backup, onProgress }: { backup: OpenedBackup; onProgress: ProgressListener },
): Promise<void> {
  const { clock, createId, database, files, storage } = services;
  // A path has a random id and is never rewritten, so an image in use is identical to its backup.
  const storedPaths = new Set(storage.listImageFiles());
  const intactPaths = new Set(listImagePaths(database).filter((path) => storedPaths.has(path)));
  try {
    await readBackupFrames(services, backup, {
      async onImage(path, bytes) {
        if (!intactPaths.has(path)) await files.writeBytes(path, bytes);
      },
      onFraction: (fraction) => onProgress({ step: 'restore', fraction }),
    });
    const now = clock.getNow().toISOString();
    database.transaction((db) => replaceRecords({ db, now, createId }, backup.chunks));
  } finally {
    deleteUnusedImages(services);
  }
}
