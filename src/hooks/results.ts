import { deleteResult, getResult, updateResult, type ToolResult } from '@/db/results';
import { useServices } from '@/services/context';

import { useDatabaseMutation, useDatabaseQuery, type DatabaseMutation } from './database';

export function useResult(id: string | null | undefined): ToolResult | null {
  return useDatabaseQuery(['results', id], (db) => (id ? getResult(db, id) : null));
}

export function useUpdateResult(): DatabaseMutation<Parameters<typeof updateResult>[1]> {
  return useDatabaseMutation(updateResult, ['results']);
}

type ConfirmDeletion = (
  result: Pick<ToolResult, 'id' | 'title'>,
  onConfirmed?: () => void,
) => Promise<void>;

/** Returns a function that asks, then deletes a result with its reminders. */
export function useConfirmResultDeletion(): ConfirmDeletion {
  const { dialogs } = useServices();
  const { mutate } = useDatabaseMutation(deleteResult);
  return async ({ id, title }, onConfirmed) => {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${title}”?`,
      message: 'This result and its reminders will be removed from this phone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    mutate(id);
  };
}
