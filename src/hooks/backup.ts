import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { countRecords } from '@/db/records';
import type { BackupProgress, ProgressListener, RecordCounts } from '@/domain/backup';
import { exportBackup, type ExportedBackup } from '@/services/backup/export-backup';
import { checkBackupFile, openBackup, type OpenedBackup } from '@/services/backup/open-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import { useServices } from '@/services/context';

import { refreshDatabaseQueries, useDatabaseQuery } from './database';

export type BackupTask<Input, Result> = UseMutationResult<Result, Error, Input> & {
  /** Null when the task is not running. */
  progress: BackupProgress | null;
};

/** Leaving the screen cancels the task at its next progress report. */
function useBackupTask<Input, Result>(
  firstStep: BackupProgress['step'],
  runTask: (input: Input, onProgress: ProgressListener) => Promise<Result>,
): BackupTask<Input, Result> {
  const [step, setStep] = useState(firstStep);
  const [percent, setPercent] = useState(0);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function reportProgress(progress: BackupProgress): void {
    if (!isMounted.current) throw new Error('Backup task was cancelled because its screen closed');
    setStep(progress.step);
    // Whole percents limit thousands of reports to 100 renders.
    setPercent(Math.floor(progress.fraction * 100));
  }

  const mutation = useMutation({
    mutationFn: (input: Input) => runTask(input, reportProgress),
    onMutate: () => reportProgress({ step: firstStep, fraction: 0 }),
  });
  return { ...mutation, progress: mutation.isPending ? { step, fraction: percent / 100 } : null };
}

export function useRecordCounts(): RecordCounts {
  return useDatabaseQuery(['record-counts'], countRecords);
}

export function useExportBackup(): BackupTask<string, ExportedBackup> {
  const services = useServices();
  return useBackupTask('deriveKey', (passphrase, onProgress) =>
    exportBackup(services, { passphrase, onProgress }),
  );
}

export type PickedBackup = { uri: string; name: string };

/** Resolves to null when the picker is cancelled. The copy is deleted when it is no longer shown. */
export function usePickBackup(): UseMutationResult<PickedBackup | null, Error, void> {
  const services = useServices();
  const { backupFiles, files } = services;
  const mutation = useMutation({
    async mutationFn() {
      const file = await backupFiles.pickFile();
      if (!file) return null;
      await checkBackupFile(services, file.uri).catch((error: unknown) => {
        files.deleteTemporaryFile(file.uri);
        throw error;
      });
      return file;
    },
  });
  const uri = mutation.data?.uri;
  useEffect(() => (uri ? () => files.deleteTemporaryFile(uri) : undefined), [files, uri]);
  return mutation;
}

export function useOpenBackup(): BackupTask<{ uri: string; passphrase: string }, OpenedBackup> {
  const services = useServices();
  return useBackupTask('deriveKey', (input, onProgress) =>
    openBackup(services, { ...input, onProgress }),
  );
}

/** The refresh also rebuilds the reminders, which follow the records. */
export function useRestoreBackup(): BackupTask<OpenedBackup, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useBackupTask('restore', async (backup, onProgress) => {
    await restoreBackup(services, { backup, onProgress });
    await refreshDatabaseQueries(queryClient);
  });
}
