import * as Notifications from 'expo-notifications';

import type { Reminder } from '@/domain/reminder';

import { runSystemPrompt } from '../system-prompt';
import type { ReminderPermission, Reminders } from '../types';

const CHANNEL_ID = 'reminders';
const MIN_LEAD_TIME_MS = 2000;

/** Android shows its permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deadline reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, fireAt, title, body, path } of reminders) {
    // iOS rejects a past date, which would leave the later reminders unscheduled.
    if (fireAt.getTime() < Date.now() + MIN_LEAD_TIME_MS) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createNativeReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  let lastReplacement = Promise.resolve();

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await runSystemPrompt(() => Notifications.requestPermissionsAsync()));
    },
    replaceAll(reminders) {
      // Replacements run in order, so an older list cannot finish after a newer one.
      const replaceReminders = (): Promise<void> => scheduleReminders(reminders);
      lastReplacement = lastReplacement.then(replaceReminders, replaceReminders);
      return lastReplacement;
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
