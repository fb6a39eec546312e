import { addCalendarDays, toLocalTime } from '../calendar-date';
import { createDeadlineReminders } from '../deadline-reminders';
import { REMINDER_HOUR, type Reminder } from '../reminder';
import { getAppealPath, type Appeal } from './appeal';
import {
  calculateContinuationDeadline,
  calculateFilingDeadline,
  calculateReplyDeadline,
} from './deadlines';

function createReminders(appeal: Appeal, now: Date): Reminder[] {
  if (appeal.outcome) return [];
  const id = `appeal:${appeal.id}`;
  const path = getAppealPath(appeal.id);

  const replyDeadline = calculateReplyDeadline(appeal);
  if (replyDeadline) {
    const fireAt = toLocalTime(addCalendarDays(replyDeadline, 1), REMINDER_HOUR);
    const title = 'Have you heard back on your appeal?';
    const body = 'Record the decision, or send a follow-up letter.';
    return fireAt > now ? [{ id: `${id}:reply`, fireAt, title, body, path }] : [];
  }

  const body = 'Open Evenbill to finish and send it.';
  const notices = [
    {
      id: `${id}:continuation`,
      deadline: calculateContinuationDeadline(appeal),
      titlePrefix: 'An early appeal step is due',
    },
    { id, deadline: calculateFilingDeadline(appeal)?.date, titlePrefix: 'An appeal is due' },
  ];
  return notices.flatMap(({ deadline, ...notice }) =>
    deadline ? createDeadlineReminders({ ...notice, deadline, body, path }, now) : [],
  );
}

/** Returns the reminders of `appeals` that fire after `now`. */
export function getAppealReminders(appeals: readonly Appeal[], now: Date): Reminder[] {
  return appeals.flatMap((appeal) => createReminders(appeal, now));
}
