import { countDaysBetween, isCalendarDate, type CalendarDate } from '../calendar-date';
import { MONTH_NAME_SOURCE } from '../month-names';
import { findLabeledDocumentDate, findServiceDateRange, SERVICE_LABEL_SOURCE } from './claim-dates';
import { DATE_SOURCE, findDates, normalizeDates } from './text/dates';

/** A range that prints its year once: `May 4-6, 2026`, or `May 30 to June 2, 2026` once normalized. */
const NAMED_RANGE_PATTERN = new RegExp(
  String.raw`${SERVICE_LABEL_SOURCE}[\s:]{1,3}${MONTH_NAME_SOURCE}\.? (\d\d?)\s?(?:-|to|through|and)\s?(?:\d\d?,? (\d{4})|(${DATE_SOURCE}))`,
  'i',
);
const SERVICE_NOUN = String.raw`(?:visits?|care|services?|treatments?|surgery|procedures?|tests?|scans?|study|stay|exam\w*|admission|appointment|therapy|consult\w*|transport\w*|delivery|injections?|infusions?|mri|x-rays?|ultrasound|\w+(?:oscopy|ectomy|ogram|plasty)|lab work|prescription)`;
/** "The visit took place on", "care you received from Dr. Lee on". */
const PERFORMED_PATTERN = new RegExp(
  String.raw`\b(?:${SERVICE_NOUN}\b.{0,50}\b(?:(?:provided|performed|rendered|furnished|filled|dispensed|incurred|done|given|supplied|took place)|you (?:had|received|got))|you (?:were (?:seen|treated|admitted)|(?:had|received) (?:\S+ ){0,3}${SERVICE_NOUN}|underwent|visited|saw|went to))\b(.{0,70}\b(?:on|from|between)|) $`,
);
/** "Your scan at Mercy Imaging on". */
const NAMED_SERVICE_PATTERN = new RegExp(
  String.raw`\b${SERVICE_NOUN}(?: \([^)]{1,30}\))?(?: (?:at|with|by|from|to|of) .{1,50})?,? (?:on|dated) $`,
);
/** Follows the date in "your May 4, 2026 office visit". */
const FOLLOWING_SERVICE_PATTERN = new RegExp(
  String.raw`^,? (?:[a-z]+ ){0,2}${SERVICE_NOUN}\b(?: request)?`,
);
const FOLLOWING_VERB_PATTERN =
  /^,? you (?:were (?:seen|treated|admitted)|visited|went to|underwent)/;
/** An event in the handling of the claim, which has a date of its own. */
const HANDLING_PATTERN =
  /\b(?:receiv|review|den[iy]|request|submit|process|pa(?:id|yment)|sent|mail|approv|authoriz|bill|file|appeal|call|order|schedul|decid|determin|end(?:ed|s)|terminat|expir|effective|letter|notice|record|information|due)/;
const OTHER_VISIT_PATTERN =
  /\b(?:next|last|previous|earlier|upcoming|will be|same|(?:notes|records) (?:from|of|show)|member services|customer (?:service|care))\b/;
/** A row that starts with its date and a procedure code, or a date below the title of a visit. */
const UNLABELED_PATTERN = new RegExp(
  String.raw`^(?:(?:line )?\d\d? )?(${DATE_SOURCE}) [a-z\d]\d{4} [a-z]|^(?:[a-z]+ )?visit (?:with|to|at) [^\d\n]{3,60}\n(${DATE_SOURCE})$`,
  'im',
);
/** Text recognition can return a value a few lines above its label, which then has none. */
const DISPLACED_PATTERN = new RegExp(
  String.raw`(?<!(?::|date|dob|birth|notice|\bon|\bby|\d-\d\d)\n)^(${DATE_SOURCE})\n(?:[^\d\n]{1,40}\n){0,2}date of (?:service|visit|transport):?$`,
  'im',
);
/** A Medicare Summary Notice heads each claim with its date, above the provider's name and phone. */
const MEDICARE_CLAIM_PATTERN = new RegExp(
  String.raw`^${DATE_SOURCE}(?=\n[^\d\n]{3,80}\(\d{3}\) ?\d{3}-\d{4}$)`,
  'gm',
);
/** A date's context starts after a sentence end, a label, the salutation or an earlier date. */
const CONTEXT_START_PATTERN = /(?<!\b(?:dr|st|mr|ms|mrs|[a-z]))[.!?]\s|:\s|dear .*\n|\d-\d\d-\d\d/;
const DATE_PATTERN = new RegExp(DATE_SOURCE, 'g');
const CONTEXT_LENGTH = 140;
const MAX_SENTENCE_DATES = 20;
const MAX_DAYS_BEFORE_DOCUMENT = 365;

function findNamedRangeStart(text: string): CalendarDate | undefined {
  const [, month, day, year, endDate] = NAMED_RANGE_PATTERN.exec(text) ?? [];
  if (!month) return undefined;
  const [startDate] = findDates(normalizeDates(`${month} ${day}, ${year ?? endDate!.slice(0, 4)}`));
  return startDate && endDate && startDate > endDate ? undefined : startDate;
}

function isServiceContext(before: string, after: string): boolean {
  if (OTHER_VISIT_PATTERN.test(before)) return false;
  if (/\b(?:your|the|an?) $/.test(before)) {
    const service = FOLLOWING_SERVICE_PATTERN.exec(after)?.[0];
    return service !== undefined && !HANDLING_PATTERN.test(service);
  }
  if (before === 'on ') return FOLLOWING_VERB_PATTERN.test(after);
  const performed = PERFORMED_PATTERN.exec(before);
  if (performed) return !HANDLING_PATTERN.test(performed[0].replace(/you received/, ''));
  // In "we denied the scan on", the date may be the denial's.
  return NAMED_SERVICE_PATTERN.test(before) && !HANDLING_PATTERN.test(before);
}

function findDateInSentence(text: string): string | undefined {
  return [...text.matchAll(DATE_PATTERN)]
    .slice(0, MAX_SENTENCE_DATES)
    .find(({ 0: date, index }) => {
      const before = text
        .slice(Math.max(0, index - CONTEXT_LENGTH), index)
        .toLowerCase()
        .split(CONTEXT_START_PATTERN)
        .pop()!;
      const after = text.slice(index + date.length, index + date.length + 50).toLowerCase();
      return isServiceContext(
        before.replace(/\n/g, ' ').replace(/\b[a-z]{3,6}day, $/, ''),
        after.replace(/\n/g, ' '),
      );
    })?.[0];
}

function findMedicareClaimDate(text: string): string | undefined {
  if (!/medicare summary notice/i.test(text)) return undefined;
  return text.match(MEDICARE_CLAIM_PATTERN)?.sort()[0];
}

function findDisplacedDate(text: string): string | undefined {
  const date = DISPLACED_PATTERN.exec(text)?.[1];
  if (!date || !isCalendarDate(date)) return undefined;
  // Without a later date under its own label, this one could be the document's.
  const documentDate = findLabeledDocumentDate(text);
  const dayCount = documentDate ? countDaysBetween(date, documentDate) : 0;
  return dayCount > 0 && dayCount <= MAX_DAYS_BEFORE_DOCUMENT ? date : undefined;
}

/** Finds the first date of service: by its label, then in a sentence, then by its position. */
export function findServiceDate(text: string): CalendarDate | undefined {
  const date =
    findServiceDateRange(text)?.startDate ??
    findNamedRangeStart(text) ??
    findMedicareClaimDate(text) ??
    findDateInSentence(text) ??
    UNLABELED_PATTERN.exec(text)?.slice(1).find(Boolean) ??
    findDisplacedDate(text);
  return date && isCalendarDate(date) ? date : undefined;
}
