import { countDaysBetween, type CalendarDate } from '../../calendar-date';
import { findRowRemarkCodes } from '../remarks';
import { findProcedureCodes } from '../text/codes';
import { findDates, findYearlessDate, removeDates } from '../text/dates';
import type { StatementLine } from '../types';
import type { LabeledAmount, Row } from './reader-state';

type RowDescription = Pick<
  StatementLine,
  'code' | 'modifier' | 'description' | 'serviceDate' | 'units' | 'remarkCodes' | 'isDenied'
> & {
  /** True when the row has its own code or date, which other text with an amount lacks. */
  isIdentified: boolean;
};

export type ServiceRow = Row & { details: RowDescription };
export type Services = { rows: ServiceRow[]; labeledAmounts: LabeledAmount[] };

const MAX_DESCRIPTION_LENGTH = 120;
const MAX_POSTING_DELAY_DAYS = 730;
const NOISE_PATTERN =
  /\b(?:rev(?:enue)?(?: code)?:? ?\d{3,4}|0\d{3}|\d{6}|cpt|procedure:|service(?: received| \d+)?:|on ?$|hcpcs|cdt|(?:procedure )?code:|description:|(?:date of )?service:|(?:description|type) of service:?|dos:?|date:|(?:amount )?(?:billed|charged?):? ?$|(?:CO|PR|OA|PI)-\d+|(?:paid|denied|approved|processed) ?$)(?!\w)|\*\w{1,4}/gi;
const OTHER_DATE_PATTERN = /\b(?:born|dob|due(?: by| date)?|pay by):? [\d-]{10}/i;
const UNITS_PATTERN =
  /\b(?:qty|quantity|units?):? ?(\d{1,3})\b|(?:^|\s)x ?(\d{1,3})[\s@]*$|\b(\d{1,3}) (?:[a-z]+ )?@\s*$/i;

function cleanDescription(text: string): string {
  return text
    .replace(/ {2,}/g, ' ')
    .replace(NOISE_PATTERN, ' ')
    .replace(/\([ :]*\)/g, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(
      /^(?:[\s/:,.•*#)-]|(?:line |item )?\d{1,2}[.):]? (?!(?:mg|ml|hr|cm|min|views?|days?|hours?)\b))+/i,
      '',
    )
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .replace(/[\s/:,(-]{1,12}$/, '');
}

/** The quantity is the integer next to the amounts, or else the only integer in the row. */
function findUnits(text: string, hasUnitsColumn: boolean): RegExpExecArray | null {
  const labeled = UNITS_PATTERN.exec(text);
  if (labeled || !hasUnitsColumn) return labeled;
  return /(?:^|\s)([1-9]\d{0,2})\s*$/.exec(text) ?? /^\s*([1-9]\d{0,2})\s/.exec(text);
}

/** A posting date or the end of a range is never before the service, but a birth date is. */
function selectServiceDate(dates: CalendarDate[]): CalendarDate | undefined {
  if (dates.length < 2) return dates[0];
  const latestDate = dates.sort()[dates.length - 1]!;
  return dates.find((date) => countDaysBetween(date, latestDate) <= MAX_POSTING_DELAY_DAYS);
}

/** Reads everything in `row` but its amounts. `anchorDate` supplies a year that is not printed. */
export function describeRow(row: Row, anchorDate: CalendarDate | undefined): RowDescription {
  const fullText = `${row.text} ${row.noteText}`;
  const dates = findDates(fullText.replace(OTHER_DATE_PATTERN, ''));
  const yearless = dates.length === 0 ? findYearlessDate(row.text.trim(), anchorDate) : undefined;
  const undatedText = (
    yearless ? row.text.replace(yearless.matchedText, ' ') : removeDates(row.text)
  ).replace(/\n/g, ' ');
  const ownCode = findProcedureCodes(undatedText)[0] ?? findProcedureCodes(row.noteText)[0];
  const code = ownCode ?? findProcedureCodes(row.continuationText)[0];
  const uncodedText = ownCode ? undatedText.replace(ownCode.matchedText, ' ') : undatedText;
  const units = findUnits(uncodedText, row.header?.hasUnits ?? false);
  const words = units
    ? uncodedText.slice(0, units.index) + uncodedText.slice(units.index + units[0].length)
    : uncodedText;
  const ownDate = selectServiceDate(dates) ?? yearless?.date;
  return {
    code: code?.code,
    modifier: code?.modifier,
    description: cleanDescription(words),
    serviceDate: ownDate ?? (yearless ? undefined : row.sectionDate),
    units: units ? Number(units[1] ?? units[2] ?? units[3]) || undefined : undefined,
    remarkCodes: findRowRemarkCodes(
      row.text,
      ownCode || dates.length > 0 ? removeDates(row.noteText) : row.noteText,
    ),
    isDenied: /\bdenied\b/i.test(fullText),
    isIdentified: ownCode !== undefined || dates.length > 0 || yearless !== undefined,
  };
}

/** A table may print a date once for the rows of that day. */
export function fillOmittedDates(rows: ServiceRow[]): void {
  rows.forEach(({ header, followsRow, details }, index) => {
    if (header && followsRow) details.serviceDate ??= rows[index - 1]?.details.serviceDate;
  });
}
