import { isCalendarDate, type CalendarDate } from '../calendar-date';
import { DATE_SOURCE } from './text/dates';
import { findFirstCapture } from './text/source';

const WEEKDAY = String.raw`(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}`;

function createDatePattern(labelSource: string): RegExp {
  return new RegExp(
    String.raw`(?:${labelSource})[\s:.(-]{0,4}(?:(?:is|was|on|by|of):?\s)?(?:${WEEKDAY},?\s)?(${DATE_SOURCE})`,
    'im',
  );
}

const SERVICE_EVENT =
  'service|svc|visit|care|admission|exam|surgery|call|transport|treatment|procedure|collection';
export const SERVICE_LABEL_SOURCE = String.raw`\b(?:dates?(?:\(s\))?\sof\s(?:${SERVICE_EVENT})s?|(?:${SERVICE_EVENT}|service start|admit|encounter|fill) dates?(?:\(s\))?|service period|episode of care|(?<![a-z] )(?:seen|service:)|care received|services of|incurred(?=:)|date (?:filled|seen|collected|admitted)|dos|visit(?:ed)?|admitted|services?\s(?:(?:provided|received|rendered)\s)?(?:on|from|between)|services? (?:provided|rendered))(?<!(?:next|last|previous|follow-up|member|customer|(?:notes|records) from \w+) \w+(?: date| on)?)`;
const SERVICE_DATE_PATTERN = new RegExp(
  String.raw`${SERVICE_LABEL_SOURCE}[\s:.)-]{0,4}(?:(?:on|from|of|was|is):?\s)?(?:${WEEKDAY},?\s)?(${DATE_SOURCE})(?:\s?(?:-|to|through|thru|,|and|discharged?(?: date)?:?)\s?(${DATE_SOURCE}))?`,
  'i',
);
const NOT_EARLIER = String.raw`\b(?<!(?:original|initial|previous|prior) )`;
const NOTICE_DATE_PATTERN = createDatePattern(
  String.raw`${NOT_EARLIER}(?:date\sof\s(?:this\s|the\s)?(?:notice|letter|notification|mailing)|(?:notice|letter|notification|mail(?:ing)?|issue|today's) date|date (?:issued|mailed|sent)|(?:letter|notice) generated|(?:this )(?:notice|letter) (?:is )?dated|this (?:denial )?(?:notice|letter)(?= \())|^(?:notice )?(?:mailed|issued)|^notice sent`,
);
/** In the answer to an appeal, a bare "Denial date" is the earlier denial. */
const APPEAL_DECISION_PATTERN = createDatePattern(
  String.raw`\bappeal (?:decision|determination) date`,
);
const DECISION_DATE_PATTERN = createDatePattern(
  String.raw`${NOT_EARLIER}(?:date\sof\s(?:this\s|the\s)?(?:denial|determination|decision)|(?:denial|determination|decision) date|date denied)`,
);
/** An e-mail's header, or the time stamp of a portal message. A fax machine's stamp is neither. */
const MESSAGE_DATE_PATTERN = createDatePattern(
  String.raw`^(?:sent:?|date:)|^(?=(?:${WEEKDAY},? )?${DATE_SOURCE},? (?:at )?\d\d?:\d\d(?!.*\b(?:fax|p\. ?\d|page)))`,
);
/** In the answer to an appeal, this is the earlier denial. */
const DENIED_ON_PATTERN = createDatePattern(String.raw`\bdenied on`);
const STATEMENT_DATE_PATTERN = createDatePattern(
  String.raw`\b(?:(?:statement|bill(?:ing)?|invoice|eob|print) date|date (?:of (?:statement|bill|invoice)|printed)|printed)`,
);
/** "Date:" that no other word qualifies. */
const BARE_DATE_PATTERN = createDatePattern(
  String.raw`(?<!(?:service|birth|due|visit|effective|received|request|admit|admission|discharge|start|end|paid|payment|claim|fill|termination|submission|deadline|appeal|procedure|to|denial|exam|order|[a-z]{3}ion|surgery|injury|delivery|review|reviewed|submitted|requested|written|processed|expiry) |(?:service|birth|due|effective|visit)\n)\bdated?(?=:)|(?<!(?:service|birth|due|effective)\n)^dated?(?= |\n${DATE_SOURCE}\n[a-z])`,
);
/**
 * A date alone on its line, or beside another column's label, unless the line above is its label or an unfinished sentence.
 * A date before 2010 is taken for a birth date.
 */
const UNLABELED_DATE_PATTERN = new RegExp(
  String.raw`(?<!(?::|\b(?:dob|dos|birth|service|date|on|by|than|of|from|to|received|effective|code|description|amount|charges?)|(?<!(?:since|birth|dob|effective|request): )${DATE_SOURCE})\n)^(?:${WEEKDAY},? )?(?=20[1-9])(${DATE_SOURCE})(?: page \d.*| [a-z][a-z #]{2,24}: .*)?$`,
  'im',
);
/** A date at the end of the first line, or of an address line: the letterhead's right-hand column. */
const LETTERHEAD_DATE_PATTERN = new RegExp(
  String.raw`(?:^[^:\d\n]{3,60}(?<!\b(?:on|of|by|dob|dos|date|dated|service|birth|from|than|effective))|\b[a-z]{2},? \d{5}(?:-\d{4})?) (${DATE_SOURCE})\n`,
  'i',
);
const LETTERHEAD_LENGTH = 500;
const PROCESSED_DATE_PATTERN = createDatePattern(String.raw`\b(?:process(?:ed|ing)(?: date)?)`);
const DUE_DATE_PATTERN = createDatePattern(
  String.raw`\b(?<!appeals? (?:is |are )?)(?:due date|date due|payment deadline|(?:due|payable)(?:\sin\sfull)?\s(?:on\sor\sbefore|by|on|before|no\slater\sthan))`,
);
/** At the end of a line, "Amount due" is a column heading, and the date below it starts a row. */
const BARE_DUE_PATTERN = createDatePattern(
  String.raw`\b(?<!(?:past|appeals?|appeals? is) )due(?!:?\n)|(?:^|\b(?<!appeal )(?:is|payment) )due`,
);
const PAY_BY_PATTERN = createDatePattern(
  String.raw`\b(?:pay|remit|(?<!(?:insurance|plan|last|a) )payment)(?:\s(?!appeal|was|made|posted)[\w$,.]*\w){0,6}?\s(?:by|on\sor\sbefore|before|no\slater\sthan)`,
);
/** In a right-hand column, the date ends the next line, after a total of the left-hand column. */
const WRAPPED_DUE_PATTERN = createDatePattern(
  String.raw`\b(?:due (?:by|on|date)|pay by):?\n[a-z /]{3,40}:? -?\$?[\d,]+\.\d\d(?= ${DATE_SOURCE}$)`,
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

export function findLabeledDocumentDate(text: string): CalendarDate | undefined {
  return findDate(text, [NOTICE_DATE_PATTERN, DECISION_DATE_PATTERN, STATEMENT_DATE_PATTERN]);
}

/** Returns the date from which an appeal window runs. The most explicit label wins. */
export function findNoticeDate(text: string): CalendarDate | undefined {
  const noticeDate = findDate(text, [NOTICE_DATE_PATTERN, APPEAL_DECISION_PATTERN]);
  if (noticeDate) return noticeDate;
  const labeledDate = findDate(text, [
    DECISION_DATE_PATTERN,
    STATEMENT_DATE_PATTERN,
    BARE_DATE_PATTERN,
    MESSAGE_DATE_PATTERN,
  ]);
  if (!labeledDate) {
    return findDate(text, [
      UNLABELED_DATE_PATTERN,
      LETTERHEAD_DATE_PATTERN,
      DENIED_ON_PATTERN,
      PROCESSED_DATE_PATTERN,
    ]);
  }
  // These labels can also name an event that the letter recounts, which precedes the letter's date.
  const headDate = findDate(text.slice(0, LETTERHEAD_LENGTH), [UNLABELED_DATE_PATTERN]);
  return headDate && headDate > labeledDate ? headDate : labeledDate;
}

export function findDueDate(text: string): CalendarDate | undefined {
  return findDate(text, [DUE_DATE_PATTERN, BARE_DUE_PATTERN, PAY_BY_PATTERN, WRAPPED_DUE_PATTERN]);
}
