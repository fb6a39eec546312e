import { addCalendarDays, toLocalTime, type CalendarDate } from './calendar-date';
import { getYearlyLimits } from './yearly-limits';

/** Days from April 15 to tax day, by weekday from Sunday. Emancipation Day is April 16. */
const TAX_DAY_OFFSETS = [2, 0, 0, 0, 0, 3, 3];

/** Returns the HSA limit of `year`, employer money included, or null for an unknown year. */
export function getHsaLimit(
  year: number,
  holder: { isFamily: boolean; hasCatchUp: boolean },
): number | null {
  const limits = getYearlyLimits(year);
  if (!limits) return null;
  const { selfOnlyCents, familyCents } = limits.hsaContribution;
  const catchUpCents = holder.hasCatchUp ? limits.hsaCatchUpCents : 0;
  return (holder.isFamily ? familyCents : selfOnlyCents) + catchUpCents;
}

/** Returns the last day to contribute for `taxYear`: the next year's federal tax day. */
export function getHsaDeadline(taxYear: number): CalendarDate {
  const april15 = `${taxYear + 1}-04-15`;
  return addCalendarDays(april15, TAX_DAY_OFFSETS[toLocalTime(april15).getDay()] ?? 0);
}
