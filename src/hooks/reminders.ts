import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { listUpcomingReminders } from '@/db/reminders';
import { showFailure } from '@/libs/toast';
import { useServices } from '@/services/context';
import type { ReminderPermission } from '@/services/types';

import { useDatabaseQuery } from './database';

const PERMISSION_KEY = ['reminder-permission'];

type PermissionState = {
  /** Undefined until the first answer from the system. */
  permission: ReminderPermission | undefined;
  requestPermission: () => Promise<ReminderPermission>;
};

export function useReminderPermission(): PermissionState {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => reminders.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  async function requestPermission(): Promise<ReminderPermission> {
    const answer = await reminders.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, answer);
    return answer;
  }
  return { permission, requestPermission };
}

/** Keeps the scheduled notifications equal to the records, at launch and after every write. */
export function useReminderSync(): void {
  const { reminders, clock } = useServices();
  const { permission } = useReminderPermission();
  // Timestamps, unlike `Date` objects, let an unchanged list keep its identity across reads.
  const upcoming = useDatabaseQuery(['reminders'], (db) =>
    listUpcomingReminders(db, clock.getNow()).map((reminder) => ({
      ...reminder,
      fireAt: reminder.fireAt.getTime(),
    })),
  );
  useEffect(() => {
    if (permission === undefined) return;
    const scheduled = permission === 'granted' ? upcoming : [];
    reminders
      .replaceAll(scheduled.map((reminder) => ({ ...reminder, fireAt: new Date(reminder.fireAt) })))
      .catch(() => showFailure('Couldn’t set your reminders. Reopen Evenbill to try again.'));
  }, [reminders, upcoming, permission]);
}

export function useReminderTaps(): void {
  const { reminders } = useServices();
  useEffect(() => reminders.subscribeToTaps((path) => router.push(path)), [reminders]);
}
