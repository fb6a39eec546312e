import { countDaysBetween, getYear, isCalendarDate, type CalendarDate } from '../../calendar-date';
import { getMonthNumber, MONTH_NAME_SOURCE } from '../../month-names';
import { memoize } from './memoize';
import { repairDigits } from './ocr-repair';

/** Matches a date in normalized text. */
export const DATE_SOURCE = String.raw`\d{4}-\d\d-\d\d`;
const DATE_PATTERN = new RegExp(String.raw`\b${DATE_SOURCE}\b`, 'g');

const MONTH = String.raw`${MONTH_NAME_SOURCE}\.?`;
const DAY = String.raw`([\dO]{1,2}|l[\dO]|\dl)(?:st|nd|rd|th)?`;
const NAMED_DATE_PATTERN = new RegExp(
  String.raw`\b(?:${MONTH}[\s-]{0,3}${DAY}(?:,\s{0,3}|[\s-]{1,3})([12][\dO]{3})|${DAY}(?: day)?(?: of)?[\s-]{0,3}${MONTH}(?:,?\s{0,3}([12][\dO]{3})|(?:-|(?<=\b\d\d[a-z]{3}))(\d{4}|\d\d)))\b(?![.,/]\d)`,
  'gi',
);
const NUMERIC_DATE_PATTERN =
  /\b([\dOolI]{1,4}) ?([/.-]) ?([\dOolI]{1,2}) ?\2 ?([\dOolI]{4}|[\dOolI]{1,2})(?![\w/](?<!\d{4}[A-Z](?=[a-z]{2}))|\.\d)/g;
/** The start of a range that prints its year once, as in `02/10-02/12/2026`. */
const RANGE_START_PATTERN =
  /\b(?<![/.-])(\d\d?)[/-](\d\d?)(?= ?- ?(\d\d?)[/-]\d\d?[/-](?:20)?(\d\d)\b(?![/-]\d))/g;
const YEARLESS_DATE_PATTERN = new RegExp(
  String.raw`^(?:(\d\d?)/(\d\d?)|${MONTH} (\d\d?))(?: ?- ?\d\d?/\d\d?)?(?![\w/])|(?<![\w/])(\d\d)/(\d\d)(?![\w/])`,
  'i',
);

function createDate(year: string, month: number, day: number): CalendarDate | undefined {
  const century = Number(year) < 60 ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return /^(?:19|20)/.test(date) && isCalendarDate(date) ? date : undefined;
}

function convertNumericDate(match: string): CalendarDate | undefined {
  const [first = '', second = '', third = ''] = repairDigits(match).split(/ ?[/.-] ?/);
  if (first.length === 4) return createDate(first, Number(second), Number(third));
  return first.length > 2 ? undefined : createDate(third, Number(first), Number(second));
}

function addRangeStartYears(text: string): string {
  return text.replace(
    RANGE_START_PATTERN,
    (_, month: string, day: string, endMonth: string, endYear: string) => {
      const year = 2000 + Number(endYear) - Number(Number(month) > Number(endMonth));
      return `${month}/${day}/${year}`;
    },
  );
}

/** True when a date in `text` is only valid day first, and none is only valid month first. */
function hasDayFirstDates(text: string): boolean {
  return (
    /\b(?:1[3-9]|2\d|3[01])([/.])(?:0?[1-9]|1[0-2])\1(?:19|20)\d\d\b/.test(text) &&
    !/\b(?:0?[1-9]|1[0-2])([/.])(?:1[3-9]|2\d|3[01])\1\d\d/.test(text)
  );
}

/**
 * Rewrites each date in `text` as `YYYY-MM-DD`. Numeric dates are month first, as in the US;
 * where the text contradicts that, they are left unread.
 */
export function normalizeDates(rawText: string): string {
  const text = addRangeStartYears(rawText);
  const isAmbiguous = hasDayFirstDates(text);
  const convertDate = memoize((match: string) => convertNumericDate(match) ?? match);
  return text
    .replace(NUMERIC_DATE_PATTERN, (match: string, ...groups: unknown[]) => {
      const offset = groups[4] as number;
      const isInsideIdentifier = /[a-z]-$/i.test(text.slice(Math.max(0, offset - 2), offset));
      return isAmbiguous || isInsideIdentifier ? match : convertDate(match);
    })
    .replace(NAMED_DATE_PATTERN, (match: string, ...groups: (string | undefined)[]) => {
      const month = groups[0] ?? groups[4]!;
      const day = repairDigits(groups[1] ?? groups[3]!);
      const year = repairDigits(groups[2] ?? groups[5] ?? groups[6]!);
      return createDate(year, getMonthNumber(month), Number(day)) ?? match;
    });
}

/** Returns the valid dates in normalized `text`, in printed order. */
export function findDates(text: string): CalendarDate[] {
  return (text.match(DATE_PATTERN) ?? []).filter(isCalendarDate);
}

export function removeDates(text: string): string {
  return text.replace(DATE_PATTERN, ' ');
}

/** Finds a date such as `03/14`, and gives it the year that puts it just before `anchorDate`. */
export function findYearlessDate(
  text: string,
  anchorDate: CalendarDate | undefined,
): { matchedText: string; date?: CalendarDate } | undefined {
  const match = YEARLESS_DATE_PATTERN.exec(text);
  if (!match) return undefined;
  if (!anchorDate) return { matchedText: match[0] };
  const month = match[3] ? getMonthNumber(match[3]) : Number(match[1] ?? match[5]);
  const day = Number(match[2] ?? match[4] ?? match[6]);
  // The anchor may be the admission date, so the service can be a little later.
  const maxDaysAfterAnchor = 45;
  const date = [1, 0, -1]
    .map((yearOffset) => createDate(String(getYear(anchorDate) + yearOffset), month, day))
    .find(
      (candidate) => candidate && countDaysBetween(anchorDate, candidate) <= maxDaysAfterAnchor,
    );
  return { matchedText: match[0], date };
}
