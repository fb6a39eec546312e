import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';

/** A date without a time or time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export function isCalendarDate(text: string): boolean {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

/** Returns the local calendar date of `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns `date` at a local `hour`. The default, noon, is unaffected by daylight saving. */
export function toLocalTime(date: CalendarDate, hour = 12): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), hour);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalTime(date), dayCount));
}

/** Adds months, clamping the day to the last day of the target month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalTime(date), monthCount));
}

/** Returns the day count from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalTime(end), toLocalTime(start));
}

/** Formats `date` as `Dec 18, 2026`. */
export function formatDate(date: CalendarDate): string {
  return format(toLocalTime(date), 'MMM d, yyyy');
}

/** Formats `date` as `December 18, 2026`. */
export function formatLongDate(date: CalendarDate): string {
  return format(toLocalTime(date), 'MMMM d, yyyy');
}

/** Formats `date` as `Dec 18`, adding the year when it differs from the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return getYear(date) === getYear(today) ? format(toLocalTime(date), 'MMM d') : formatDate(date);
}
