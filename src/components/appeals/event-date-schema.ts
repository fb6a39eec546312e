import type { z } from 'zod';

import { formatDate, type CalendarDate } from '@/domain/calendar-date';
import { dateSchema } from '@/libs/form-schemas';

/** The date of something that happened from `earliestDate` up to `today`. */
export function createEventDateSchema(
  earliestDate: CalendarDate,
  today: CalendarDate,
): z.ZodType<CalendarDate, CalendarDate | null> {
  return dateSchema
    .refine((date) => date <= today, 'This date is in the future')
    .refine((date) => date >= earliestDate, `Choose ${formatDate(earliestDate)} or later`);
}
