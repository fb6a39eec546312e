import { scheduleNotificationAsync } from 'expo-notifications';

import type { Reminder } from '@/domain/reminder';

import { createNativeReminders } from '../native/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const HOUR_MS = 3_600_000;

function createReminder(id: string, delayMs: number): Reminder {
  return { id, fireAt: new Date(Date.now() + delayMs), title: 'Due', body: 'Open', path: '/' };
}

test('a reminder whose time has passed is skipped, and the later one is scheduled', async () => {
  await createNativeReminders().replaceAll([
    createReminder('past', -HOUR_MS),
    createReminder('future', HOUR_MS),
  ]);
  const requests = jest.mocked(scheduleNotificationAsync).mock.calls;
  expect(requests.map(([{ identifier }]) => identifier)).toEqual(['future']);
});
