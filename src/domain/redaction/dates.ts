import type { NormalizedText } from './normalize';
import { findPatternSpans, type Span } from './span';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\.?';
/** Includes the letters that a scan returns for 0 and 1. */
const DIGIT = '[\\dol]';
const DAY = `${DIGIT}{1,2}(?:st|nd|rd|th)?`;
const SEPARATOR = ' ?[-/.] ?';

/** Returns the source of a pattern for a lower-case date whose year matches `year`. */
function buildDateSource(year: string): string {
  const spellings = [
    `${DIGIT}{1,2}${SEPARATOR}${DIGIT}{1,2}${SEPARATOR}${year}`,
    `${year}${SEPARATOR}${DIGIT}{1,2}${SEPARATOR}${DIGIT}{1,2}`,
    `${MONTH}[ -]?${DAY}(?:, ?|[ -])${year}`,
    `${DAY}[ -]?(?:of )?${MONTH},?[ -]?${year}`,
  ];
  return `(?:${spellings.join('|')})(?!\\d)`;
}

export const DATE_SOURCE = buildDateSource(`(?:${DIGIT}{4}|${DIGIT}{2})`);
export const BIRTH_LABEL_SOURCE =
  '\\b(?:d\\.? ?[o0]\\.? ?b|date ?[o0]f ?b[il1]rth|b[il1]rth ?(?:date|day|dt)|b-?day|born|nacimiento)';

/** After a birth label, spellings that would be too loose anywhere else count too. */
const LABELLED_BIRTH_DATE_PATTERN = new RegExp(
  `${BIRTH_LABEL_SOURCE}(?: ?\\([a-z/ -]{1,12}\\)| ?/ ?[a-z]{3,6})?(?:[ \\n:.#|=*-]|is\\b|on\\b|was\\b|in\\b){0,6}` +
    `(${DATE_SOURCE}|\\d\\d? \\d\\d? \\d{4}|\\d{6,8}|\\d\\d?/\\d{1,4}|${MONTH} \\d{1,4}|\\d{4}\\b)`,
  'g',
);
/** No claim that can still be disputed has a service date before 2010. */
const OLD_DATE_PATTERN = new RegExp(`\\b${buildDateSource('(?:19\\d|200)\\d')}`, 'g');

export function findBirthDates({ lowerCaseText: text }: NormalizedText): Span[] {
  return [
    ...findPatternSpans(text, LABELLED_BIRTH_DATE_PATTERN, 'BIRTH_DATE'),
    ...findPatternSpans(text, OLD_DATE_PATTERN, 'BIRTH_DATE'),
  ];
}
