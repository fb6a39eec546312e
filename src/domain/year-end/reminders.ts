import { createDeadlineReminders } from '../deadline-reminders';
import type { Reminder } from '../reminder';
import type { YearEndStep } from './checklist';

type YearEndChecklist = { id: string; path: string; steps: YearEndStep[]; checkedIds: string[] };

/** Returns the reminders of the unchecked deadlines. Steps on one date share their reminders. */
export function getYearEndReminders(checklist: YearEndChecklist, now: Date): Reminder[] {
  const { id, path, steps, checkedIds } = checklist;
  const openSteps = steps.filter((step) => step.isDeadline && !checkedIds.includes(step.id));
  const reminders = [...new Set(openSteps.map((step) => step.date))].flatMap((deadline) =>
    createDeadlineReminders(
      {
        id: `year-end:${id}:${deadline}`,
        deadline,
        titlePrefix: 'A year-end step is due',
        body: 'Open Evenbill to see your checklist.',
        path,
      },
      now,
    ),
  );
  return reminders.sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime());
}
