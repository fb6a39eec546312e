import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { replaceRecords } from '@/db/records';
import { useServices } from '@/services/context';

import { refreshDatabaseQueries, writeDatabase } from './database';

/** Deletes every record, image, export, cache and reminder. Running it again is harmless. */
export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { files, reminders, storage } = services;
  return useMutation({
    async mutationFn() {
      // Rows go first, so an interruption cannot leave a record without its images.
      writeDatabase(services, (context) => replaceRecords(context, []));
      for (const path of storage.listImageFiles()) files.deleteFile(path);
      storage.clearCache();
      await reminders.replaceAll([]);
    },
    onSettled: () => refreshDatabaseQueries(queryClient),
  });
}
