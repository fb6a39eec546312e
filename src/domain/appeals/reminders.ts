import { addCalendarDays, toCalendarDate, toLocalTime, type CalendarDate } from '../calendar-date';
import { REMINDER_HOUR, type Reminder } from '../reminder';
import { getAppealPath, type Appeal } from './appeal';
import { calculateFilingDeadline, calculateReplyDeadline } from './deadlines';

const REMINDER_LEAD_DAYS = [14, 3];
const SEND_BODY = 'Open Evenbill to finish and send it.';

type PlannedReminder = { key: string; date: CalendarDate; title: string; body: string };

function planFilingReminders(deadline: CalendarDate, nextMorning: CalendarDate): PlannedReminder[] {
  const upcoming = REMINDER_LEAD_DAYS.map((dayCount) => ({
    key: String(dayCount),
    date: addCalendarDays(deadline, -dayCount),
    title: `An appeal is due in ${dayCount} days`,
    body: SEND_BODY,
  })).filter(({ date }) => date >= nextMorning);
  if (upcoming.length > 0 || nextMorning > deadline) return upcoming;

  const title = nextMorning === deadline ? 'An appeal is due today' : 'An appeal is due very soon';
  return [{ key: 'final', date: nextMorning, title, body: SEND_BODY }];
}

function planReminders(appeal: Appeal, nextMorning: CalendarDate): PlannedReminder[] {
  if (appeal.outcome) return [];
  const replyDeadline = calculateReplyDeadline(appeal);
  if (replyDeadline) {
    const date = addCalendarDays(replyDeadline, 1);
    const body = 'Record the decision, or send a follow-up letter.';
    const title = 'Have you heard back on your appeal?';
    return date >= nextMorning ? [{ key: 'reply', date, title, body }] : [];
  }
  const deadline = calculateFilingDeadline(appeal);
  return deadline ? planFilingReminders(deadline.date, nextMorning) : [];
}

/** Returns the reminders of `appeals` that fire after `now`, earliest first. */
export function getAppealReminders(appeals: readonly Appeal[], now: Date): Reminder[] {
  const today = toCalendarDate(now);
  const nextMorning = now < toLocalTime(today, REMINDER_HOUR) ? today : addCalendarDays(today, 1);
  return appeals
    .flatMap((appeal) =>
      planReminders(appeal, nextMorning).map(({ key, date, title, body }) => ({
        id: `appeal:${appeal.id}:${key}`,
        fireAt: toLocalTime(date, REMINDER_HOUR),
        title,
        body,
        path: getAppealPath(appeal.id),
      })),
    )
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}
