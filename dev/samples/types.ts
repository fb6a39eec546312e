import type { WriteContext } from '@/db/database';
import type { CalendarDate } from '@/domain/calendar-date';

/** Writes sample records, dated relative to `today`. */
export type InsertSamples = (context: WriteContext, today: CalendarDate) => void;

export type SampleSets = Record<string, InsertSamples>;
