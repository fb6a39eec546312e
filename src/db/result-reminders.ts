import { eq } from 'drizzle-orm';

import { toLocalTime } from '@/domain/calendar-date';
import { REMINDER_HOUR, type Reminder } from '@/domain/reminder';

import type { Database, WriteContext } from './database';
import { resultReminders } from './schema/results';

type ResultReminder = Pick<typeof resultReminders.$inferSelect, 'date' | 'title' | 'body'>;

export function listAllResultReminders(db: Database): Reminder[] {
  return db
    .select()
    .from(resultReminders)
    .all()
    .map(({ id, resultId, date, title, body }) => ({
      id,
      title,
      body,
      fireAt: toLocalTime(date, REMINDER_HOUR),
      path: `/results/${resultId}`,
    }));
}

export function replaceResultReminders(
  { db }: WriteContext,
  { resultId, reminders }: { resultId: string; reminders: readonly ResultReminder[] },
): void {
  db.delete(resultReminders).where(eq(resultReminders.resultId, resultId)).run();
  reminders.forEach(({ date, title, body }, index) => {
    const id = `result:${resultId}:${index}`;
    db.insert(resultReminders).values({ id, resultId, date, title, body }).run();
  });
}
