import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Caption } from '@/components/ui/text';
import { listUpcomingReminders } from '@/db/reminders';
import { countAllRecords } from '@/domain/backup';
import { formatLongDate, toCalendarDate } from '@/domain/calendar-date';
import { formatCount } from '@/domain/plural';
import { useRecordCounts, useRestoreBackup } from '@/hooks/backup';
import { useReminderPermission } from '@/hooks/reminders';
import { playFailureHaptic } from '@/libs/haptics';
import { showSuccess } from '@/libs/toast';
import type { OpenedBackup } from '@/services/backup/open-backup';
import { useServices } from '@/services/context';

import { BackupProgressView } from './progress-view';
import { RecordSummary } from './record-summary';
import { RestoreFailure } from './restore-failure';

/** Shows what a validated backup holds, and restores it once the user confirms. */
export function RestoreReview({ backup }: { backup: OpenedBackup }): ReactElement {
  const { clock, database, dialogs } = useServices();
  const { requestPermission } = useReminderPermission();
  const restoreTask = useRestoreBackup();
  const currentCount = countAllRecords(useRecordCounts());
  const currentRecords = formatCount(currentCount, 'record');

  function finishRestore(): void {
    showSuccess('Your records are restored');
    router.dismissTo('/');
    // A new phone has not been asked yet, and the restored deadlines need their reminders.
    if (listUpcomingReminders(database, clock.getNow()).length > 0) void requestPermission();
  }

  async function confirmRestore(): Promise<void> {
    const isConfirmed =
      currentCount === 0 ||
      (await dialogs.confirm({
        title: 'Replace your records?',
        message: `The backup replaces the ${currentRecords} on this phone. This can’t be undone.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    restoreTask.mutate(backup, { onSuccess: finishRestore, onError: playFailureHaptic });
  }

  if (restoreTask.progress) {
    return (
      <Screen title="Restore">
        <BackupProgressView
          steps={['deriveKey', 'verify', 'restore']}
          progress={restoreTask.progress}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Restore"
      footer={<Button label="Restore this backup" onPress={confirmRestore} />}
    >
      <RestoreFailure error={restoreTask.error} />
      <RecordSummary
        label={`Backup from ${formatLongDate(toCalendarDate(new Date(backup.createdAt)))}`}
        counts={backup.counts}
      />
      <Notice
        tone="success"
        title="The file is complete"
        message="Every record and photo was checked."
      />
      {currentCount > 0 && (
        <Notice
          title={`This phone has ${currentRecords}`}
          message="Restoring replaces everything here. Whatever isn’t in the backup is lost."
        />
      )}
      <Caption>Reminders are set again. Your subscription and app lock don’t change.</Caption>
    </Screen>
  );
}
