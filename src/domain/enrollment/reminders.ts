import type { CalendarDate } from '../calendar-date';
import { createDeadlineReminders } from '../deadline-reminders';
import type { Reminder } from '../reminder';

type EnrollmentDeadline = { id: string; path: string; deadline: CalendarDate };

export function getEnrollmentReminders(enrollment: EnrollmentDeadline, now: Date): Reminder[] {
  return createDeadlineReminders(
    {
      ...enrollment,
      id: `enrollment:${enrollment.id}`,
      titlePrefix: 'Open enrollment ends',
      body: 'Open Evenbill to review your comparison, then enroll.',
    },
    now,
  );
}
