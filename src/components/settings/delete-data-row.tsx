import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useDeleteAllData } from '@/hooks/data-deletion';
import { showFailure, showSuccess } from '@/libs/toast';
import { useServices } from '@/services/context';

export function DeleteDataRow(): ReactElement {
  const { dialogs } = useServices();
  const deleteAllData = useDeleteAllData();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete all data?',
      message:
        'This erases your plans, bills, documents, appeals, results, details and reminders from this phone. It can’t be undone.\n\nYour subscription, run count and app lock stay. So does any backup you saved elsewhere.',
      confirmLabel: 'Delete all data',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteAllData.mutate(undefined, {
      onSuccess() {
        showSuccess('All data deleted');
        router.navigate('/');
      },
      onError: () => showFailure('Some data couldn’t be deleted. Try again.'),
    });
  }

  return (
    <ListRow
      icon="trash"
      tone="danger"
      title="Delete all data"
      titleColor="danger"
      subtitle="Keeps your subscription and run count"
      trailing={null}
      onPress={confirmDeletion}
    />
  );
}
