import { replaceResultReminders } from '@/db/result-reminders';
import { toCalendarDate } from '@/domain/calendar-date';
import type { Reminder } from '@/domain/reminder';

import { useDatabaseMutation } from './database';

/** Returns a function that makes `reminders` the stored reminders of one result. */
export function useStoreReminders(resultId: string): (reminders: readonly Reminder[]) => void {
  const { mutate } = useDatabaseMutation(replaceResultReminders);
  return (reminders) =>
    mutate({
      resultId,
      reminders: reminders.map(({ fireAt, title, body }) => ({
        date: toCalendarDate(fireAt),
        title,
        body,
      })),
    });
}
