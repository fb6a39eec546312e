import { isCalendarDate, type CalendarDate } from '../calendar-date';
import { DATE_SOURCE } from './text/dates';
import { findFirstCapture } from './text/source';

function createDatePattern(labelSource: string): RegExp {
  return new RegExp(
    String.raw`(?:${labelSource})[\s:.(-]{0,4}(?:(?:is|was|on|by|of) )?(${DATE_SOURCE})`,
    'im',
  );
}

const SERVICE_DATE_PATTERN = new RegExp(
  String.raw`\b(?:dates?(?:\(s\))? of (?:service|visit|care|admission|exam|surgery|call|transport)s?|(?:service|visit|admit|admission|encounter|fill|treatment|procedure|exam|surgery|collection|transport) dates?(?:\(s\))?|date filled|dos|visit(?:ed)?|admitted|services? (?:(?:provided|received|rendered) )?(?:on|from)|you (?:had|received) on)(?<!(?:next|last|previous|follow-up) \w+(?: date)?)[\s:.-]{0,4}(?:on |from )?(${DATE_SOURCE})(?:\s?(?:-|to|through|thru|,|and|discharged?(?: date)?:?)\s?(${DATE_SOURCE}))?`,
  'i',
);
const NOTICE_DATE_PATTERN = createDatePattern(
  String.raw`\b(?<!(?:original|initial|previous|prior) )(?:date of (?:this |the )?(?:notice|denial|letter|determination|decision|notification|mailing)|(?:notice|denial|letter|determination|decision|notification|mail(?:ing)?|issue) date|date (?:issued|mailed|denied|sent)|(?:this )(?:notice|letter) (?:is )?dated)`,
);
const EMAIL_DATE_PATTERN = createDatePattern(String.raw`^(?:sent|date):(?: [a-z]{3,9},)?`);
/** In the answer to an appeal, this is the earlier denial. */
const DENIED_ON_PATTERN = createDatePattern(String.raw`\bdenied on`);
const STATEMENT_DATE_PATTERN = createDatePattern(
  String.raw`\b(?:(?:statement|bill(?:ing)?|invoice|eob|print) date|date (?:of (?:statement|bill|invoice)|printed)|printed)`,
);
/** "Date:" that no other word qualifies. */
const BARE_DATE_PATTERN = createDatePattern(
  String.raw`(?<!(?:service|birth|due|visit|effective|received|request|admit|admission|discharge|start|end|paid|payment|claim|fill|termination|submission|deadline|appeal|procedure|to|denial|exam|order|[a-z]{3}ion|surgery|injury|delivery) |(?:service|birth|due|effective|visit)\n)\bdated?(?=:)|(?<!(?:service|birth|due|effective)\n)^dated?(?= )`,
);
/** A date alone on its line, unless the line above is its label or an unfinished sentence. */
const UNLABELED_DATE_PATTERN = new RegExp(
  String.raw`(?<!(?::|\b(?:dob|dos|birth|service|date|on|by|than|of|from|to|received|code|description|amount|charges?)|(?<!(?:since|birth|dob|effective): )${DATE_SOURCE})\n)^(${DATE_SOURCE})$`,
  'im',
);
/** A date at the end of the first line, beside the sender's name. */
const LETTERHEAD_DATE_PATTERN = new RegExp(
  String.raw`^[^:\d\n]{3,60}(?<!\b(?:on|of|by|dob|dos|date|service|birth|from|than)) (${DATE_SOURCE})\n`,
  'i',
);
const PROCESSED_DATE_PATTERN = createDatePattern(String.raw`\b(?:process(?:ed|ing)(?: date)?)`);
const DUE_DATE_PATTERN = createDatePattern(
  String.raw`\b(?:due date|date due|due(?: on or before)?|pay(?:ment)? by|pay (?:\S+ )?by)`,
);

function findDate(text: string, patterns: RegExp[]): CalendarDate | undefined {
  const date = findFirstCapture(text, patterns);
  return date && isCalendarDate(date) ? date : undefined;
}

export function findServiceDateRange(
  text: string,
): { startDate: CalendarDate; endDate: CalendarDate } | undefined {
  const [, startDate, endDate] = SERVICE_DATE_PATTERN.exec(text) ?? [];
  return startDate && isCalendarDate(startDate)
    ? { startDate, endDate: endDate ?? startDate }
    : undefined;
}

export function findStatementDate(text: string): CalendarDate | undefined {
  return findDate(text, [STATEMENT_DATE_PATTERN, BARE_DATE_PATTERN, PROCESSED_DATE_PATTERN]);
}

/** Returns the date from which an appeal window runs. The most explicit label wins. */
export function findNoticeDate(text: string): CalendarDate | undefined {
  return findDate(text, [
    NOTICE_DATE_PATTERN,
    STATEMENT_DATE_PATTERN,
    BARE_DATE_PATTERN,
    EMAIL_DATE_PATTERN,
    UNLABELED_DATE_PATTERN,
    LETTERHEAD_DATE_PATTERN,
    DENIED_ON_PATTERN,
    PROCESSED_DATE_PATTERN,
  ]);
}

export function findDueDate(text: string): CalendarDate | undefined {
  return findDate(text, [DUE_DATE_PATTERN]);
}
