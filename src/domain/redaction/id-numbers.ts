import { DATE_SOURCE } from './dates';
import { findIdBelow, findIdEnd } from './id-cells';
import { classifyWord } from './lexicon/classify-word';
import type { NormalizedText } from './normalize';
import { isLineItem, isQuantity, MEANINGFUL_NUMBER_PATTERN } from './number-shapes';
import type { IdentifierKind } from './placeholders';
import { matchAt } from './search';
import { findPatternSpans, getMatchSpan, matchAtIndexes, mergeSpans, type Span } from './span';
import { findUnlabelledIds } from './unlabelled-ids';
import type { Word } from './words';

/** Labels that announce an identifier by themselves. */
const LABEL_SOURCES: [IdentifierKind, string][] = [
  [
    'MEMBER_ID',
    '(?:m|rn)e(?:m|rn)ber|mbr|subscriber|policy|enrollee|participant|insured|medicaid|miembro',
  ],
  ['GROUP', '(?:rx ?)?(?:gr[o0]up|grp)'],
  ['CLAIM', 'c[l1i]a[il1](?:m|rn)s?|clm|[id]cn|reclamo'],
  ['ACCOUNT', 'acc[o0]unt|acct|invoice|guarantor|cuenta'],
  ['RECORD', 'mrn|record|chart|encounter'],
  ['MEDICARE_ID', 'medicare|mbi|hicn'],
  ['SSN', 'ssn|social(?: security)?'],
  [
    'ID',
    '[il1]\\.?d|npi|tin|ref|reference(?: code)?|case|confirmation|tracking|receipt|ticket|accession|docket|ending(?: in)?',
  ],
];
const LABEL_KINDS = LABEL_SOURCES.map(([kind, source]) => ({
  kind,
  pattern: new RegExp(`^(?:${source})$`),
}));
const ID_LABEL_SOURCE = LABEL_SOURCES.map(([, source]) => source).join('|');
/** An ID label with no value beside it heads a cell further down. */
const ID_HEADING_PATTERN = new RegExp(
  `(?:(?:${ID_LABEL_SOURCE})\\.?:?(?=\\n| \\|| (?:date|amount|page|patient|due)\\b)|(?:mrn|id|number|nbr|acct)\\b|no\\.|(?<=(?:${ID_LABEL_SOURCE}|patient|visit|statement) )no\\b|#)(?![ :.#]{0,4}[a-z-]{0,8}\\d)`,
  'y',
);
/** Labels that a procedure code or a dose follows as often as an identifier does. */
const WEAK_LABEL_SOURCE =
  'auth(?:orization)?|appeal|contract|certificate|csn|fin|har|mr|quote|rec|rx';
const WEAK_LABEL_PATTERN = new RegExp(`^(?:${WEAK_LABEL_SOURCE})$`);
const NUMBER_WORD_SOURCE = 'numbers?|num|nbr|no\\b|[il1]\\.?d\\b|identification';

/** Short words that can stand between a label and a number without being a prefix of it. */
const NON_PREFIX =
  '(?:for|of|on|in|to|is|was|at|by|and|or|the|a(?! \\d+ \\d)|from|with|has|had|paid|pays?|due|date|page|line|cpt|code|rev|plan|part|year|fee|only|over|last|jan|feb|mar|apr|may|june?|july?|aug|sept?|oct|nov|dec)\\s';
/** Space-separated groups, as in `LMH 882 410 573`, but not a following amount, date or count. */
const TRAILING_GROUP =
  ' (?:\\d{2,4}|\\d[a-z\\d]{1,3}|[a-z]{1,2}\\d{1,2})(?![a-z\\d%]|[-/.,]\\d| (?:day|month|year|visit|unit|mg|of |jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))';
/** A group as long as a procedure code counts only where it ends the line or the table cell. */
const FINAL_GROUP = ' \\d{5,9}(?= ?[\\n|])';
/** Where a line wraps inside a value, groups of three digits stand on both sides of the break. */
const WRAPPED_GROUP = '(?<= \\d{3})\\n\\d{3}(?= \\d{3}\\b|\\n[a-z])';
const VALUE = `(?:(?!${NON_PREFIX})[a-z]{1,4}(?: (?=[a-z]?\\d)|\\n(?=\\d{6})))?(?:[a-z]{1,8}[-_*/]){0,3}[a-z]{0,8}\\d[a-z\\d]{0,30}(?:(?:[-_*/]| [-/] )[a-z]{0,8}\\d[a-z\\d]{0,30}|\\.\\d{3,8}|-[a-z]{1,4}\\b){0,6}(?:${TRAILING_GROUP}|${WRAPPED_GROUP}|${FINAL_GROUP}){0,5}`;
const LABELLED_ID_PATTERN = new RegExp(
  `(?:(${ID_LABEL_SOURCE}|${WEAK_LABEL_SOURCE})|${NUMBER_WORD_SOURCE}|#)\\.?` +
    `((?:[ \\n]?(?:${NUMBER_WORD_SOURCE}|#)\\.?){0,2}(?:'s| is| was| ?\\([a-z ]{1,24}\\))?[ \\n:#|=(*-]{0,6})(${VALUE})`,
  'y',
);
/**
 * A value without digits, which is not itself a label. A scan also reads a leading `S` as `$`, and no
 * amount follows `#`.
 */
const LETTER_ID_PATTERN = new RegExp(
  `(${ID_LABEL_SOURCE}|number)\\.?(?:(?: ?(?:${NUMBER_WORD_SOURCE}|#)\\.?){1,2}(?: is|:)?|:)[ \\n|*]{0,3}` +
    `((?<![a-z])(?:[a-z]{5,16}|[a-z]{2,8}(?:-[a-z]{2,8}){1,3})\\b(?![:'-]| ?#| (?:id|number|no)\\b)|(?<=#:? )\\$\\d{4,9}\\b(?![.,]\\d))`,
  'y',
);
const FIELD_END_PATTERN = / ?(?:[\n|)]|[.,](?!\d)|$|[a-z ]{2,20}[:#])/y;
/** Few words have four consonants in a row; most random values do. */
const CONSONANT_RUN_PATTERN = /[^aeiouy-]{4}/;
/** A word at which `LABELLED_ID_PATTERN` can match. A single character starts `I.D.` */
const LABEL_START_PATTERN = new RegExp(
  `^(?:${ID_LABEL_SOURCE}|${WEAK_LABEL_SOURCE}|${NUMBER_WORD_SOURCE}|[il1]$)`,
);
const CODE_LABEL_PATTERN = /(?:code|cpt|hcpcs|icd|ndc|drg|procedure|rev|form|line|item) ?$/;
const GROUP_THERAPY_CODE_PATTERN = /^(?:9085\d|90849|97150|92508)$/;

/** Far from any digit, `LABELLED_ID_PATTERN` would backtrack through every prefix in vain. */
const MAX_LABEL_LENGTH = 64;
const DIGIT_PATTERN = /\d/g;
const MIN_WEAK_VALUE_LENGTH = 5;
const MEDICARE_NUMBER_PATTERN = /\b\d[a-z][a-z\d]\d[ -]?[a-z][a-z\d]\d[ -]?[a-z]{2}\d\d\b/g;
/** The digits that a masked card or account number still shows. */
const LAST_DIGITS_PATTERN =
  /(?:xx|\*\*\*|(?:visa|mastercard|amex|discover)(?= \d)|(?:visa|card|amex|discover) x|last (?:4|four)(?: digits)?)[x*: -]{0,16}(\d{4})\b/g;
/** A code that opens the account in a payment portal, and can have too few digits for an ID. */
const ACCESS_CODE_PATTERN =
  / code(?<=\b(?:access|activation|statement|security|(?:quick)?pay) code)(?: is)?[ \n:#]{1,3}((?=[a-z-]{0,16}\d)[a-z\d][a-z\d-]{3,24})\b/g;
const DATE_PREFIX_PATTERN = new RegExp(`^(?![03-9]\\d{3})${DATE_SOURCE}(?![a-z-])`);

function getLabelKind(label: string): IdentifierKind {
  return LABEL_KINDS.find(({ pattern }) => pattern.test(label))?.kind ?? 'ID';
}

function isLabelledId(text: string, match: RegExpExecArray, { start, end }: Span): boolean {
  const { 1: label, 2: separator = '', index } = match;
  const value = text.slice(start, end);
  if (DATE_PREFIX_PATTERN.test(value)) return false;
  if (label === undefined && CODE_LABEL_PATTERN.test(text.slice(Math.max(0, index - 10), index))) {
    return false;
  }
  if (value.length < 3) return false;
  const isWeakLabel = WEAK_LABEL_PATTERN.test(label ?? '');
  // The label is only the start of a word: `LDL 162`, `Final2026`.
  if (label && separator === '' && (isWeakLabel ? /^[a-z]/ : /^[a-z]+ /).test(value)) return false;
  if (isWeakLabel && !/[a-z#]/.test(separator.replace(/ is| was/, ''))) {
    return (
      value.length >= MIN_WEAK_VALUE_LENGTH &&
      !value.split(' ').some((group) => MEANINGFUL_NUMBER_PATTERN.test(group))
    );
  }
  if (label === undefined || /[a-z:#]/.test(separator)) return true;
  if (separator.includes('\n') && isLineItem(text, start)) {
    return false;
  }
  // `the second claim (71046)` names a service.
  if (separator.includes('(') && /^[a-z\d]\d{4}$/.test(value)) return false;
  // Nothing but a space follows the label, as in prose: `my claim 2026`, `group 90853`.
  return value.length >= 4 && !/^20\d\d$/.test(value) && !GROUP_THERAPY_CODE_PATTERN.test(value);
}

/** Returns the indexes at which a label can start, so that no pattern scans the text. */
function listLabelIndexes(text: string, words: Word[]): number[] {
  const indexes: number[] = [];
  const isLabelByKey = new Map<string, boolean>();
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index];
    if (!word) break;
    const { key, wordClass } = word;
    // A scan reads the `I` of `ID` as `1`; no other label starts with a digit.
    if (wordClass === 'number' && key < 'a' && key !== '1' && !key.startsWith('1d')) continue;
    // A single character starts a label only in `I.D.`
    if (key.length === 1 && words[index + 1]?.key !== 'd') continue;
    if (wordClass === 'function' && key !== 'no') continue;
    let isLabel = isLabelByKey.get(key);
    if (isLabel === undefined) isLabelByKey.set(key, (isLabel = LABEL_START_PATTERN.test(key)));
    if (isLabel) indexes.push(word.start);
  }
  for (const { index } of text.matchAll(/#/g)) indexes.push(index);
  return indexes.sort((left, right) => left - right);
}

/** Also returns the `indexes` of the labels that have no value beside them. */
function findLabelledIds(
  text: string,
  words: Word[],
  indexes: number[],
): { spans: Span[]; openIndexes: number[] } {
  const spans: Span[] = [];
  const openIndexes: number[] = [];
  let endIndex = 0;
  let digitIndex = -1;
  for (const index of indexes) {
    if (index < endIndex) continue;
    if (digitIndex < index) digitIndex = matchAt(DIGIT_PATTERN, text, index)?.index ?? text.length;
    const match =
      digitIndex - index > MAX_LABEL_LENGTH ? null : matchAt(LABELLED_ID_PATTERN, text, index);
    if (!match) {
      openIndexes.push(index);
      continue;
    }
    const span = getMatchSpan(match, getLabelKind(match[1] ?? ''), match[3]);
    span.end = findIdEnd(text, words, span.end);
    const isId = isLabelledId(text, match, span);
    if (isId) spans.push(span);
    // After `Account`, `number` is tried again, since it can head the column below.
    if (isId || !match[2]?.includes('\n')) endIndex = span.end;
    // A row of headings ends in a label too, and its other values follow.
    if (!isId || match[2] === '\n') openIndexes.push(index);
  }
  return { spans, openIndexes };
}

/** Letters are an ID where they are printed in capitals, and spell no word: not `ID: PENDING`. */
function isLetterId({ text, lowerCaseText }: NormalizedText, match: RegExpExecArray): boolean {
  const { 0: field, 1: label = '', 2: value = '', index } = match;
  if (value.startsWith('$')) return true;
  const printedField = text.slice(index, index + field.length);
  if (printedField !== field && !printedField.endsWith(value.toUpperCase())) return false;
  // `Claim: Xolair` and `Group: Acme` name a drug and an employer.
  const isExplicit = /#|\b(?:id|number|no|mrn)\b/.test(field) || /^(?:acc|rx)/.test(label);
  const isWholeField =
    isExplicit && matchAt(FIELD_END_PATTERN, lowerCaseText, index + field.length);
  if (!isWholeField && !CONSONANT_RUN_PATTERN.test(value)) return false;
  return value.split('-').some((part) => classifyWord(part) === 'unknown');
}

function findLetterIds(normalized: NormalizedText, indexes: number[]): Span[] {
  return matchAtIndexes(normalized.lowerCaseText, LETTER_ID_PATTERN, indexes)
    .filter((match) => isLetterId(normalized, match))
    .map((match) => getMatchSpan(match, getLabelKind(match[1] ?? ''), match[2]));
}

/**
 * Finds member, group, claim, account, record and Medicare numbers, with or without a label.
 * `otherSpans` are the addresses, dates and contact details, whose numbers are not IDs.
 */
export function findIdNumbers(
  normalized: NormalizedText,
  words: Word[],
  otherSpans: Span[],
): Span[] {
  const text = normalized.lowerCaseText;
  const { spans: labelledSpans, openIndexes } = findLabelledIds(
    text,
    words,
    listLabelIndexes(text, words),
  );
  const spans = [
    ...findPatternSpans(text, MEDICARE_NUMBER_PATTERN, 'MEDICARE_ID'),
    ...findPatternSpans(text, LAST_DIGITS_PATTERN, 'ACCOUNT'),
    ...findPatternSpans(text, ACCESS_CODE_PATTERN, 'ACCOUNT'),
    ...labelledSpans,
    ...findLetterIds(normalized, openIndexes),
  ].filter((span) => !isQuantity(text, span));
  const headingIndexes = matchAtIndexes(text, ID_HEADING_PATTERN, openIndexes).map(
    ({ index }) => index,
  );
  spans.push(...headingIndexes.flatMap((index) => findIdBelow(text, words, index)));
  const foundSpans = mergeSpans([...otherSpans, ...spans]);
  return [...spans, ...findUnlabelledIds(normalized, words, foundSpans, headingIndexes)];
}
