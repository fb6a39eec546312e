import { countDaysBetween, type CalendarDate } from '../calendar-date';
import { formatCount } from '../plural';
import type { Appeal, AppealDraft, AppealOutcome } from './appeal';
import { calculateFilingDeadline, calculateReplyDeadline } from './deadlines';

/** `late`: unsent after the filing deadline. `overdue`: unanswered after the reply deadline. */
export type DatedStatus = {
  stage: 'unsent' | 'late' | 'waiting' | 'overdue';
  dueDate: CalendarDate;
  /** Negative after `dueDate`. */
  daysLeft: number;
};

export type AppealStatus = DatedStatus | { stage: 'automatic' | AppealOutcome; dueDate: null };

export function getAppealStatus(appeal: AppealDraft, today: CalendarDate): AppealStatus {
  if (appeal.outcome) return { stage: appeal.outcome, dueDate: null };
  const dueDate = calculateReplyDeadline(appeal) ?? calculateFilingDeadline(appeal)?.date;
  if (!dueDate) return { stage: 'automatic', dueDate: null };

  const daysLeft = countDaysBetween(today, dueDate);
  if (appeal.sentDate) return { stage: daysLeft < 0 ? 'overdue' : 'waiting', dueDate, daysLeft };
  return { stage: daysLeft < 0 ? 'late' : 'unsent', dueDate, daysLeft };
}

/** True until the appeal is marked as sent or has an outcome. */
export function isUnsent({ sentDate, outcome }: AppealDraft): boolean {
  return sentDate === null && outcome === null;
}

/** Formats `daysLeft` as `157 days left`, `Due today` or `3 days late`. */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Due today';
  return `${formatCount(Math.abs(daysLeft), 'day')} ${daysLeft > 0 ? 'left' : 'late'}`;
}

/** Returns the latest level of each dispute. */
export function getCurrentAppeals(appeals: readonly Appeal[]): Appeal[] {
  const supersededIds = new Set(appeals.map((appeal) => appeal.previousAppealId));
  return appeals.filter((appeal) => !supersededIds.has(appeal.id));
}

/**
 * Returns the appeal with the earliest due date. A date that has passed ranks last, so that an
 * abandoned appeal never hides one that can still be sent on time.
 */
export function findNextDeadline(
  appeals: readonly Appeal[],
  today: CalendarDate,
): { appeal: Appeal; status: DatedStatus } | undefined {
  const entries = appeals
    .flatMap((appeal) => {
      const status = getAppealStatus(appeal, today);
      return status.dueDate === null ? [] : [{ appeal, status }];
    })
    .sort((first, second) => first.status.daysLeft - second.status.daysLeft);
  return entries.find((entry) => entry.status.daysLeft >= 0) ?? entries.at(-1);
}
