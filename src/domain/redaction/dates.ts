import type { NormalizedText } from './normalize';
import { findPatternSpans, type Span } from './span';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\.?';
/** Includes the letters that a scan returns for 0 and 1. */
const DIGIT = '[\\dol]';
const DAY = `${DIGIT}{1,2}(?:st|nd|rd|th)?`;
const SEPARATOR = ' ?[-/.] ?';

const CONTEXT_LENGTH = 20;
const YEAR = `(?:${DIGIT}{4}|${DIGIT}{2})`;
/** The part of a lower-case date before its year. A line can wrap inside it. */
const BEFORE_YEAR = [
  `${DIGIT}{1,2}${SEPARATOR}${DIGIT}{1,2}${SEPARATOR}`,
  `${MONTH}[\\s-]?${DAY}(?:,\\s?|[\\s-])`,
  `${DAY}[\\s-]?(?:of )?${MONTH},?[\\s-]?`,
].join('|');
const AFTER_YEAR = `${SEPARATOR}${DIGIT}{1,2}${SEPARATOR}${DIGIT}{1,2}`;

export const DATE_SOURCE = `(?:(?:${BEFORE_YEAR})${YEAR}|${YEAR}${AFTER_YEAR})(?!\\d)`;
export const BIRTH_LABEL_SOURCE =
  '\\b(?:d\\.? ?[o0]\\.? ?b|date\\s?[o0]f\\s?b[il1]rth|b[il1]rth\\s?(?:date|day|dt)|b-?day|born|nacimiento)';

/** After a birth label, spellings that would be too loose anywhere else count too. */
const LABELLED_BIRTH_DATE_PATTERN = new RegExp(
  `${BIRTH_LABEL_SOURCE}(?: ?\\([a-z/ -]{1,12}\\)| ?/ ?[a-z]{3,6})?(?:[ \\n:.#|=*-]|is\\b|on\\b|was\\b|in\\b){0,6}` +
    `(${DATE_SOURCE}|\\d\\d? \\d\\d? \\d{4}|\\d{6,8}|\\d\\d?/\\d{1,4}|${MONTH} \\d{1,4}|\\d{4}\\b)`,
  'g',
);
/**
 * No claim that can still be disputed has a service date before 2010. The pattern starts at the
 * year, which is rare, and captures backwards from there. A year with cents is an amount.
 */
const OLD_DATE_PATTERN = new RegExp(
  `(?:19\\d|200)\\d(?:(?<=\\b(${BEFORE_YEAR})\\d{4})(?!\\.\\d)|(?<=\\b\\d{4})${AFTER_YEAR})(?!\\d)`,
  'g',
);

/** An old date is a service's all the same after its label, or before a procedure code. */
function isServiceDate(text: string, { start, end }: Span): boolean {
  return (
    /\b(?:date of service|service date|dos):?\s$/.test(
      text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    ) ||
    ((start === 0 || text[start - 1] === '\n') &&
      /^ \w\d{4} [a-z]/.test(text.slice(end, end + CONTEXT_LENGTH)))
  );
}

export function findBirthDates({ lowerCaseText: text }: NormalizedText): Span[] {
  const oldDates = Array.from(
    text.matchAll(OLD_DATE_PATTERN),
    ({ 0: value, 1: before = '', index }): Span => {
      return { start: index - before.length, end: index + value.length, kind: 'BIRTH_DATE' };
    },
  );
  return [
    ...findPatternSpans(text, LABELLED_BIRTH_DATE_PATTERN, 'BIRTH_DATE'),
    ...oldDates.filter((span) => !isServiceDate(text, span)),
  ];
}
