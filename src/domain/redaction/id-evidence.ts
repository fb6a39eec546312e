import { isLabelWord } from './cells';
import { classifyWord, isMedicalWord, isVocabulary } from './lexicon/classify-word';
import type { NormalizedText } from './normalize';
import { isLineItem, MEANINGFUL_NUMBER_PATTERN, PROCEDURE_CODE_SOURCE } from './number-shapes';
import type { Span } from './span';
import type { Word } from './words';

/** A lower-case token that holds a digit, and the words on both sides of it. */
export type NumberToken = Span & { value: string; previous?: Word; next?: Word };

const CONTEXT_LENGTH = 64;
/** A few lines. */
const MAX_HEADING_DISTANCE = 160;
const MAX_TABLE_DISTANCE = 600;
/** A procedure, revenue or diagnosis code, or whole dollars: shapes that an ID can have too. */
const CODE_SHAPE_PATTERN = new RegExp(
  `^(?:0?${PROCEDURE_CODE_SOURCE}|[a-z]\\d\\d[a-z\\d]{1,3}|\\d{3,4}(?: \\d{3,4})*)$`,
);
/** Visits, tests, imaging and HCPCS codes. */
const FREQUENT_CODE_PATTERN = /^[a-z7-9]\d{4}\b/;
const NON_ID_SHAPE_PATTERN = new RegExp(
  `^(?:${[
    '(?:19|20)\\d\\d|(?:0\\d|1[0-2])[0-3]\\d[23]\\d', // year, or date such as `030426`
    '\\d{2,4}00', // round amount
    '0[1-9]\\d\\d(?:-.*)?|99[2-4]\\d\\d', // revenue code, or visit code
    '[\\dx-]{1,9}(?:[a-z]{1,2}|[a-z]+s|mcg|meq|min|day|tab|cap|view)(?:-.*)?(?<!(?!109)\\d{4}-?[a-z])', // quantity or time
    'icd-?\\d\\d?(?:-?[a-z]+)?', // code set
    '\\d{1,3}-[a-z]{2,}', // chemical name or duration
    '\\d{1,3}(?:-\\d{1,3})+|[a-z]\\d\\d?(?:-[a-z]?\\d\\d?)+', // range, or spinal level
    '(?:co|pr|oa|pi|cr|ma|ca|[mn])-?[ab]?\\d{1,3}|[a-z]{1,2}-\\d\\d?', // adjustment code, or tumor marker
  ].join('|')})$`,
);
const MEANING_LABEL_PATTERN =
  /\b(?:cod(?:e|es|igo)|cpt|cdt|hcpcs|icd|ndc|drg|dx|diagnos[ei]s|proc(?:edures?)?|rev|services?|items?|mod|form|section|guidelines?|criteria|mcg|bulletin|[ln]cd|amount|total|balance|charges?|billed|paid|owe|due|denied|approved|requested|auth(?:orization)?)\b(?:[ :#(-]|\(s\)|10|\b(?:cm|is|was)\b)*$/;
/** The heading of a column of codes, or the amounts of a line item. */
const CHARGE_TABLE_PATTERN =
  /cpt|hcpc?s|\b(?:(?<!lab |zip )codes?|cdt|proc(?:edures?)?|description|diagnos[ei]s|dx)\b|\.\d\d \$?[\d,]+\.\d\d \$?[\d,]+\.\d\d/;
/** An amount or another code is in the same row, or in the adjacent cell. */
const ROW_BEFORE_PATTERN = /$(?<=(?:\d\.\d\d|\$[\d,]+|\b[a-z\d]\d{4})[ \n,;|+&/-]{1,3})/;
const ROW_AFTER_PATTERN = /^[^\n]*(?:\$|\d\.\d)|\n(?:\$|[\d,]+\.\d\d)|^\W{1,3}(?:and )?\w\d{4}\b/;
const ALTERNATING_VALUE_PATTERN = /^[a-z]+(?:\d+[a-z]+){2,}$/;
/** A person's field that ends in parentheses, or a noun that a number makes specific. */
const ID_CUE_PATTERN =
  /$(?<=\b(?:(?:member|patient|guarantor|subscriber|name): ?[a-z .,'-]+\(|(?:statement|stmt|remittance|cert|ext|file|pin|(?:by|\d\d) check)[.:]? ))/;

/** Whether `word`, which `gap` separates from a token, makes the token part of a phrase. */
function isPhraseWord(word: Word | undefined, gap: string, isUnderHeading: boolean): boolean {
  if (!word || word.wordClass === 'number' || gap.includes('\n')) return false;
  if (isMedicalWord(word.key)) return true;
  if (gap.includes(':')) return false;
  if (gap.endsWith('(') && isVocabulary(word.wordClass)) return true;
  if (word.letterCase === 'lower' && word.wordClass === 'function') return true;
  if (isLabelWord(word)) return false;
  return word.letterCase === 'lower' || (!isUnderHeading && isVocabulary(word.wordClass));
}

/** Whether an ID heading at `headingIndex` is just above `index`, and heads no table of charges. */
function isUnderIdHeading(text: string, headingIndex: number, index: number): boolean {
  if (index - headingIndex > MAX_HEADING_DISTANCE) return false;
  const before = text.slice(Math.max(0, headingIndex - MAX_HEADING_DISTANCE), headingIndex);
  const earlierHeadings = before.replace(/^[^]*\d/, '');
  return !CHARGE_TABLE_PATTERN.test(earlierHeadings + text.slice(headingIndex, index));
}

/** Whether `value` includes a word, as `covid-19` and `Final2026` do. */
function includesWord(value: string): boolean {
  return (value.match(/[a-z]{3,}/g) ?? []).some(
    (part) => isMedicalWord(part) || (part.length > 3 && isVocabulary(classifyWord(part))),
  );
}

/**
 * A short token is an identifier unless its shape or its surroundings show an amount, a date, a
 * quantity, a code or a citation. `headingIndex` is the index of the last ID heading before it.
 */
export function isIdInContext(
  { lowerCaseText: text }: NormalizedText,
  { value, start, end, previous, next }: NumberToken,
  headingIndex = -Infinity,
): boolean {
  const isFrequentCode = FREQUENT_CODE_PATTERN.test(value);
  const isUnderHeading = isUnderIdHeading(text, headingIndex, start);
  if (isFrequentCode && !isUnderHeading && isLineItem(text, start)) return false;
  if (NON_ID_SHAPE_PATTERN.test(value)) return false;
  const isCodeShaped = CODE_SHAPE_PATTERN.test(value);
  if (!isCodeShaped && (MEANINGFUL_NUMBER_PATTERN.test(value) || includesWord(value))) return false;
  if (isCodeShaped && !isUnderHeading && /^\w\d{4}$/.test(previous?.key ?? '')) return false;
  if (ALTERNATING_VALUE_PATTERN.test(value)) return true;

  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  if (MEANING_LABEL_PATTERN.test(before)) return false;
  if (ID_CUE_PATTERN.test(before)) return true;
  const isInPhrase =
    isPhraseWord(previous, text.slice(previous?.end, start), isUnderHeading) ||
    isPhraseWord(next, next?.gap ?? '', isUnderHeading);
  // In a sentence, a diagnosis code has its period: `E11.649`.
  const isUndottedCode = /^[a-z]\d{5}$/.test(value);
  const isInRow = ROW_BEFORE_PATTERN.test(before) || ROW_AFTER_PATTERN.test(after);
  if (isCodeShaped && !isUnderHeading && (isInRow || isInPhrase) && !isUndottedCode) return false;
  // With one cell per line, the description of a service is on the adjacent line.
  const isCell = before.endsWith('\n') && after.startsWith('\n');
  const rowWords = [before.split('\n').at(-1), after.split('\n', 1)[0]].join(' ').split(/\W/);
  const isService = (isCell ? [previous?.key ?? '', next?.key ?? ''] : rowWords).some(
    isMedicalWord,
  );

  if (!isCodeShaped) {
    // Inside a sentence, six digits are as often an amount, and two belong to a term: `PCV13`.
    if (/^\d+$/.test(value)) return !(previous?.letterCase === 'lower' && before.endsWith(' '));
    if (/(?:\d\D*){4}|^[a-z]+0\d\d$/.test(value)) return true;
    return !isService && (isUnderHeading || !(isInRow || (isInPhrase && !/\d{3}/.test(value))));
  }
  if (isInPhrase) return isUndottedCode && !isService && !ROW_BEFORE_PATTERN.test(before);
  if (isUnderHeading) {
    const isDescribed = isService || (next?.gap === ' ' && next.wordClass === 'common');
    return !(isDescribed && (isFrequentCode || isLineItem(text, start)));
  }
  // Four digits can be whole dollars, and a text of one line is a form field such as a ZIP code.
  if (isInRow || isService || !/^(?:[a-z]?\d{5}|00)/.test(value) || !text.includes('\n'))
    return false;
  if (isFrequentCode && /[a-z] ?[(:]\s?$/.test(before)) return false;
  return !CHARGE_TABLE_PATTERN.test(text.slice(Math.max(0, start - MAX_TABLE_DISTANCE), start));
}
