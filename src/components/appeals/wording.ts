import type { AppealStatus, FilingDeadline } from '@/domain/appeals';
import { formatLongDate, type CalendarDate } from '@/domain/calendar-date';
import type { Tone } from '@/libs/theme';

export const STAGE_BADGES: Record<AppealStatus['stage'], { label: string; tone: Tone }> = {
  unsent: { label: 'To send', tone: 'warning' },
  late: { label: 'Not sent', tone: 'danger' },
  automatic: { label: 'In review', tone: 'blue' },
  waiting: { label: 'Sent', tone: 'blue' },
  overdue: { label: 'No reply', tone: 'danger' },
  won: { label: 'Approved', tone: 'success' },
  partial: { label: 'Partly approved', tone: 'success' },
  lost: { label: 'Denied', tone: 'neutral' },
};

export const DEADLINE_ORIGINS: Record<FilingDeadline['basis'], string> = {
  custom: 'The date in your notice, or the one you entered',
  notice: 'Calculated from the days that your notice allows',
  law: 'Calculated from the rules for your coverage',
  target: 'A target, not a legal limit. Check your notice',
};

export function describeShortDeadline(laterLegalDate: CalendarDate): string {
  return `The law should give you until ${formatLongDate(laterLegalDate)}. Send it by the earlier date to be safe.`;
}
