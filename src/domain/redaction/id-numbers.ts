import { DATE_SOURCE } from './dates';
import type { NormalizedText } from './normalize';
import type { IdentifierKind } from './placeholders';
import { findPatternSpans, getMatchSpan, matchAtIndexes, type Span } from './span';
import type { Word } from './words';

/** Labels that announce an identifier by themselves. */
const LABEL_SOURCES: [IdentifierKind, string][] = [
  ['MEMBER_ID', '(?:m|rn)e(?:m|rn)ber|mbr|subscriber|policy|enrollee|insured|medicaid|miembro'],
  ['GROUP', '(?:rx)?(?:gr[o0]up|grp)'],
  ['CLAIM', 'c[l1i]a[il1](?:m|rn)s?|clm|[id]cn|reclamo'],
  ['ACCOUNT', 'acc[o0]unt|acct|invoice|guarantor|cuenta'],
  ['RECORD', 'mrn|record|chart|encounter'],
  ['MEDICARE_ID', 'medicare|mbi|hicn'],
  ['SSN', 'ssn|social(?: security)?'],
  ['ID', '[il1]\\.?d|npi|tin|ref|reference|case|confirmation|tracking|ending(?: in)?'],
];
const LABEL_KINDS = LABEL_SOURCES.map(([kind, source]) => ({
  kind,
  pattern: new RegExp(`^(?:${source})$`),
}));
export const ID_LABEL_SOURCE = LABEL_SOURCES.map(([, source]) => source).join('|');
/** Labels that a procedure code or a dose follows as often as an identifier does. */
const WEAK_LABEL_SOURCE = 'auth(?:orization)?|appeal|contract|certificate|csn|fin|har|mr|rx';
const WEAK_LABEL_PATTERN = new RegExp(`^(?:${WEAK_LABEL_SOURCE})$`);
const NUMBER_WORD_SOURCE = 'number|num|nbr|no\\b|[il1]\\.?d\\b|identification';

/** Space-separated groups, as in `LMH 882 410 573`, but not a following amount, date or count. */
const TRAILING_GROUP =
  ' (?:\\d{2,4}|\\d[a-z\\d]{1,3}|[a-z]{1,2}\\d{1,2})(?![a-z\\d%]|[-/.,]\\d| (?:day|month|year|visit|unit|mg|of |jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))';
/** A group as long as a procedure code counts only where it ends the field. */
const FINAL_GROUP = ' \\d{5,9}(?= ?(?:[\\n|]|[.,](?!\\d)|$|[a-z ]{2,20}[:#]))';
const VALUE = `(?:[a-z]{1,4} (?=\\d))?(?:[a-z]{1,8}[-*/]){0,3}[a-z]{0,8}\\d[a-z\\d]{0,30}(?:(?:[-_*/]| [-/] )[a-z]{0,8}\\d[a-z\\d]{0,30}|\\.\\d{3,8}|-[a-z]{1,4}\\b){0,6}(?:${TRAILING_GROUP}){0,5}(?:${FINAL_GROUP})?`;
const LABELLED_ID_PATTERN = new RegExp(
  `(?:(${ID_LABEL_SOURCE}|${WEAK_LABEL_SOURCE})|${NUMBER_WORD_SOURCE}|#)\\.?` +
    `((?:[ \\n]?(?:${NUMBER_WORD_SOURCE}|#)\\.?){0,2}(?: is| was| ?\\([a-z ]{1,24}\\))?[ \\n:#|=(*-]{0,6})(${VALUE})`,
  'y',
);
/** A word at which `LABELLED_ID_PATTERN` can match. A single character starts `I.D.` */
const LABEL_START_PATTERN = new RegExp(
  `^(?:${ID_LABEL_SOURCE}|${WEAK_LABEL_SOURCE}|${NUMBER_WORD_SOURCE}|[il1]$)`,
);
/** Short words that can stand between a label and a number without being a prefix of it. */
const NON_PREFIX_PATTERN =
  /^(?:for|of|on|in|to|is|was|at|by|and|or|the|a|from|with|has|had|paid|pays?|due|date|page|line|cpt|code|rev|plan|part|year|fee|only|over|last|jan|feb|mar|apr|may|june?|july?|aug|sept?|oct|nov|dec) /;
const CODE_LABEL_PATTERN = /(?:code|cpt|hcpcs|icd|ndc|drg|procedure|rev|form|line|item) ?$/;
const GROUP_THERAPY_CODE_PATTERN = /^(?:9085\d|90849|97150|92508)$/;

/** At least seven characters, one of them a digit. */
const CANDIDATE_PATTERN = /(?=[a-z\d-]{7})[a-z]{0,12}-?\d[a-z\d]*(?:-[a-z\d]+)*/y;
const MIN_CANDIDATE_LENGTH = 7;
const MIN_UNLABELLED_DIGIT_COUNT = 5;
const MIN_WEAK_VALUE_LENGTH = 5;
const MAX_COMMA_GROUP_LENGTH = 4;
const PROCEDURE_CODE = '(?:cpt|hcpcs)?-?[a-z\\d]\\d{3}[a-z\\d](?:-?[a-z][a-z\\d]|-\\d\\d?){0,3}';
const MONTH_AND_DAY = '(?:0\\d|1[0-2])[0-3]\\d';
const COMPACT_DATE = `(?:20\\d\\d${MONTH_AND_DAY}|${MONTH_AND_DAY}20[23]\\d)`;
/** Long digit strings that carry meaning rather than identity. */
const MEANINGFUL_NUMBER_PATTERN = new RegExp(
  `^(?:${[
    `${PROCEDURE_CODE}(?:-${PROCEDURE_CODE})?`,
    `(?:[a-z]{2,8})?${DATE_SOURCE}(?:t\\d+|-${DATE_SOURCE})?`,
    `${COMPACT_DATE}(?:-${COMPACT_DATE})?`,
    '[a-z]\\d{2}[a-z\\d]{3}[ads]', // ICD-10 code without its period
    '0[a-z\\d][a-z][a-z\\d]{4}', // ICD-10 procedure code
    '(?:0\\d{3}|\\d{5})-\\d{3,4}-\\d\\d?', // national drug code
    '\\d{1,4}0-\\d{1,4}0|20\\d\\d-20\\d\\d', // range of amounts or years
    'cms-\\d+', // federal form
    '\\d{1,3}0{5}', // round amount
    '\\d{3,4}[a-z]{1,2}-\\d{1,3}[a-z]?', // section of the US Code
    '[\\d-]+(?:mc?g|iu|ml|units?)', // dose
    '\\d{5}-?[a-z]{3,}(?:-[a-z]+)*', // code joined to its description
  ].join('|')})$`,
);
const MEDICARE_NUMBER_PATTERN = /\b\d[a-z][a-z\d]\d[ -]?[a-z][a-z\d]\d[ -]?[a-z]{2}\d\d\b/g;
/** The digits that a masked card or account number still shows. */
const LAST_DIGITS_PATTERN =
  /(?:xx|\*\*\*|(?:visa|mastercard|amex|discover)(?= \d)|(?:visa|card|amex|discover) x|last (?:4|four)(?: digits)?)[x*: -]{0,16}(\d{4})\b/g;
/** A code that opens the account in a payment portal, and can have too few digits for an ID. */
const ACCESS_CODE_PATTERN =
  /\b(?:access|activation|statement|security|pay) code(?: is)?[ \n:#]{1,3}((?=[a-z-]{0,16}\d)[a-z\d][a-z\d-]{3,24})\b/g;
/** Practice software numbers a chart with letters of the name and a counter: `SMIJO000`. */
const CHART_NUMBER_PATTERN = /^[a-z]{4,6}0\d{2,3}$/gm;
const LINE_ITEM_PATTERN = /[a-z\d]\d{3,4}(?:-\w\w)?[ \n|-]{1,3}[a-z][^:$]{1,60}?(?:\$|\d\.\d\d)/y;
const DATE_PREFIX_PATTERN = new RegExp(`^${DATE_SOURCE}(?![a-z-])`);

function getLabelKind(label: string): IdentifierKind {
  return LABEL_KINDS.find(({ pattern }) => pattern.test(label))?.kind ?? 'ID';
}

/** Whether the number at `span` is part of an amount, a percentage or a slash-separated date. */
export function isQuantity(text: string, { start, end }: Span): boolean {
  const before = text.slice(Math.max(0, start - 2), start);
  const after = text.slice(end, end + 2);
  if (/\$ ?$|\d[./]$/.test(before) || /^(?:[./][\do]|%)/.test(after)) return true;
  // Beside a longer value, a comma separates fields rather than thousands or cents.
  return end - start <= MAX_COMMA_GROUP_LENGTH && (/\d,$/.test(before) || /^,[\do]/.test(after));
}

/** Whether a procedure code, a description and an amount start at `index`. */
export function isLineItem(text: string, index: number): boolean {
  LINE_ITEM_PATTERN.lastIndex = index;
  return LINE_ITEM_PATTERN.test(text);
}

function isLabelledId(text: string, match: RegExpExecArray): boolean {
  const { 1: label, 2: separator = '', 3: value = '', index } = match;
  if (NON_PREFIX_PATTERN.test(value) || DATE_PREFIX_PATTERN.test(value)) return false;
  if (label === undefined && CODE_LABEL_PATTERN.test(text.slice(Math.max(0, index - 10), index))) {
    return false;
  }
  if (value.length < 3) return false;
  const isWeakLabel = WEAK_LABEL_PATTERN.test(label ?? '');
  // The label is only the start of a word: `LDL 162`, `Final2026`.
  if (label && separator === '' && (isWeakLabel ? /^[a-z]/ : /^[a-z]+ /).test(value)) return false;
  if (isWeakLabel && !/[a-z#]/.test(separator)) {
    return (
      value.length >= MIN_WEAK_VALUE_LENGTH &&
      !value.includes(' ') &&
      !MEANINGFUL_NUMBER_PATTERN.test(value)
    );
  }
  if (label === undefined || /[a-z:#]/.test(separator)) return true;
  if (separator.includes('\n') && isLineItem(text, index + match[0].length - value.length)) {
    return false;
  }
  // Nothing but a space follows the label, as in prose: `my claim 2026`, `group 90853`.
  return value.length >= 4 && !/^20\d\d$/.test(value) && !GROUP_THERAPY_CODE_PATTERN.test(value);
}

/** Returns the indexes at which a label or a candidate can start, so that no pattern scans the text. */
function listStartIndexes(
  text: string,
  words: Word[],
): { labelIndexes: number[]; candidateIndexes: number[] } {
  const labelIndexes: number[] = [];
  const candidateIndexes: number[] = [];
  const isLabelByKey = new Map<string, boolean>();
  let previousStart = 0;
  words.forEach(({ key, wordClass, start, gap }) => {
    if (gap === '-') candidateIndexes.push(previousStart);
    if (wordClass === 'number' && key.length >= MIN_CANDIDATE_LENGTH) candidateIndexes.push(start);
    let isLabel = isLabelByKey.get(key);
    if (isLabel === undefined) isLabelByKey.set(key, (isLabel = LABEL_START_PATTERN.test(key)));
    if (isLabel) labelIndexes.push(start);
    previousStart = start;
  });
  for (const { index } of text.matchAll(/#/g)) labelIndexes.push(index);
  return { labelIndexes: labelIndexes.sort((left, right) => left - right), candidateIndexes };
}

function findLabelledIds(text: string, indexes: number[]): Span[] {
  return matchAtIndexes(text, LABELLED_ID_PATTERN, indexes)
    .filter((match) => isLabelledId(text, match))
    .map((match) => getMatchSpan(match, getLabelKind(match[1] ?? ''), match[3]));
}

function isUnlabelledId(value: string): boolean {
  return (
    value.replace(/\D/g, '').length >= MIN_UNLABELLED_DIGIT_COUNT &&
    !MEANINGFUL_NUMBER_PATTERN.test(value)
  );
}

/** A drug code after its label, or a procedure code and its modifier after a revenue code. */
function isCodeInContext(value: string, before: string): boolean {
  if (/ndc[ :#]*$/.test(before)) return true;
  return /\b0\d{3}\s$/.test(before) && /^\d{5}(?:2[567]|5\d|7[3-9]|91)$/.test(value);
}

function findUnlabelledIds(text: string, indexes: number[]): Span[] {
  return matchAtIndexes(text, CANDIDATE_PATTERN, indexes)
    .filter((match) => isUnlabelledId(match[0]))
    .filter(
      ({ 0: value, index }) => !isCodeInContext(value, text.slice(Math.max(0, index - 6), index)),
    )
    .map((match) => getMatchSpan(match, 'ID'));
}

/** Finds member, group, claim, account, record and Medicare numbers, with or without a label. */
export function findIdNumbers({ lowerCaseText: text }: NormalizedText, words: Word[]): Span[] {
  const { labelIndexes, candidateIndexes } = listStartIndexes(text, words);
  return [
    ...Array.from(text.matchAll(MEDICARE_NUMBER_PATTERN), (match) =>
      getMatchSpan(match, 'MEDICARE_ID'),
    ),
    ...findPatternSpans(text, LAST_DIGITS_PATTERN, 'ACCOUNT'),
    ...findPatternSpans(text, ACCESS_CODE_PATTERN, 'ACCOUNT'),
    ...findPatternSpans(text, CHART_NUMBER_PATTERN, 'RECORD'),
    ...findLabelledIds(text, labelIndexes),
    ...findUnlabelledIds(text, candidateIndexes),
  ].filter((span) => !isQuantity(text, span));
}
