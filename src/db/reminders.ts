import { getAppealReminders } from '@/domain/appeals';
import type { Reminder } from '@/domain/reminder';

import { listAppeals } from './appeals';
import type { Database } from './database';
import { listAllResultReminders } from './result-reminders';

/** iOS keeps at most 64 pending notifications. Later ones are scheduled at a later launch. */
const MAX_SCHEDULED_REMINDERS = 60;

/** Returns the reminders that should be scheduled, soonest first. */
export function listUpcomingReminders(db: Database, now: Date): Reminder[] {
  return [...getAppealReminders(listAppeals(db), now), ...listAllResultReminders(db)]
    .filter((reminder) => reminder.fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
