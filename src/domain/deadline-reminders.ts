import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
  toLocalTime,
  type CalendarDate,
} from './calendar-date';
import { formatCount } from './plural';
import { REMINDER_HOUR, type Reminder } from './reminder';

const LEAD_DAY_COUNTS = [14, 3];

type DeadlineNotice = Omit<Reminder, 'fireAt' | 'title'> & {
  deadline: CalendarDate;
  /** Followed by `in 14 days` or `today` in the title. */
  titlePrefix: string;
};

/** Reminds 14 and 3 days before the deadline or, when both have passed, the next morning. */
export function createDeadlineReminders(notice: DeadlineNotice, now: Date): Reminder[] {
  const { id, deadline, titlePrefix, body, path } = notice;
  const today = toCalendarDate(now);
  const nextMorning = now < toLocalTime(today, REMINDER_HOUR) ? today : addCalendarDays(today, 1);
  const remainingDayCount = countDaysBetween(nextMorning, deadline);
  if (remainingDayCount < 0) return [];

  const upcomingDayCounts = LEAD_DAY_COUNTS.filter((dayCount) => dayCount <= remainingDayCount);
  const dayCounts = upcomingDayCounts.length > 0 ? upcomingDayCounts : [remainingDayCount];
  return dayCounts.map((dayCount) => ({
    id: `${id}:${dayCount}`,
    fireAt: toLocalTime(addCalendarDays(deadline, -dayCount), REMINDER_HOUR),
    title: `${titlePrefix} ${dayCount === 0 ? 'today' : `in ${formatCount(dayCount, 'day')}`}`,
    body,
    path,
  }));
}
