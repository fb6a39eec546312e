import { findIdEnd } from './id-cells';
import { isIdInContext, type NumberToken } from './id-evidence';
import type { NormalizedText } from './normalize';
import { isQuantity, MEANINGFUL_NUMBER_PATTERN } from './number-shapes';
import { matchAt } from './search';
import type { Span } from './span';
import type { Word } from './words';

/** A value printed in groups, as in `QWX 650 344 432`, or else one token that holds a digit. */
const TOKEN_PATTERN = new RegExp(
  [
    '(?:(?<=[a-z]{3}[ \\n])\\d{1,3} \\d{3} \\d{3}|[1-9]\\d{3}(?: \\d{4}){2,3}|\\d{3}(?:\\.\\d{3}){2}|\\d\\d/\\d{5,9}|\\d{6,12}/\\d{1,6})\\b(?![.,/-]\\d)',
    '(?:[a-z]{1,12}[-_]){0,2}[a-z]{0,12}\\d[a-z\\d]*(?:[-_*][a-z\\d]+)*',
  ].join('|'),
  'y',
);
const MIN_ID_LENGTH = 4;
const MIN_LONG_ID_LENGTH = 7;
const MIN_LONG_ID_DIGIT_COUNT = 5;
/** Letters and digits alternate this often only in a generated value: `7KQ2M9XD`. */
const RANDOM_VALUE_PATTERN = /^[a-z]*(?:\d+[a-z]+){2,}\d*$/;
const DOSE_PATTERN = /\d(?:mc?g|ml|meq|gm|iu|cm|mm|in|hr|x\d)/;
/** Without a label, further groups must end in a digit, and none can be a procedure or revenue code. */
const ID_TAIL_PATTERN = /^(?!.* (?:\w\d{4}|0\d{3})\b).*\d$/;
const JOINER_PATTERN = /^[-_]$/;

/** Whether only an identifier is shaped like `value`, so that its context does not matter. */
function isLongId(value: string): boolean {
  if (value.length < MIN_LONG_ID_LENGTH || value.includes(' ')) return false;
  const isIdShaped =
    value.replace(/\D/g, '').length >= MIN_LONG_ID_DIGIT_COUNT ||
    (RANDOM_VALUE_PATTERN.test(value) && !DOSE_PATTERN.test(value));
  return isIdShaped && !MEANINGFUL_NUMBER_PATTERN.test(value);
}

/** A drug code after its label, or a procedure code and its modifier after a revenue code. */
function isLongCode(text: string, { value, start }: NumberToken): boolean {
  const before = text.slice(Math.max(0, start - 6), start);
  if (/ndc[ :#]*$/.test(before)) return true;
  return /\b0\d{3}\s$/.test(before) && /^\d{5}(?:2[567]|5\d|7[3-9]|91)$/.test(value);
}

/** Capitals that spell no word belong to the number after them: `KQW 404177`. */
function isIdPrefix({ key, letterCase, wordClass }: Word): boolean {
  return wordClass === 'unknown' && letterCase === 'upper' && key.length <= 3;
}

/** Skips the parts of amounts and dates, which are most of the numbers in a document. */
function canStartToken({ key, gap }: Word, next: Word | undefined): boolean {
  if (key.length > MIN_ID_LENGTH) return true;
  if (gap === '/' || gap === '.' || gap.endsWith('$')) return false;
  if (key.length === MIN_ID_LENGTH || gap === '-' || next?.gap === '-') return true;
  if (gap === '\n' && next?.gap === ' ' && next.wordClass === 'number') return true;
  // `650 344 432`, `41/84414`
  return next?.wordClass === 'number' && key.length + next.key.length > MIN_ID_LENGTH + 1;
}

/** Reads the token whose first number is `words[index]`. */
function readToken(text: string, words: Word[], index: number): NumberToken | undefined {
  let startIndex = index;
  while (index - startIndex < 2 && JOINER_PATTERN.test(words[startIndex]?.gap ?? '')) {
    if (words[startIndex - 1]?.wordClass === 'number') break;
    startIndex -= 1;
  }
  const start = words[startIndex]?.start ?? 0;
  const value = matchAt(TOKEN_PATTERN, text, start)?.[0];
  if (value === undefined || value.length < MIN_ID_LENGTH) return undefined;
  const end = start + value.length;
  let endIndex = index + 1;
  while ((words[endIndex]?.start ?? end) < end) endIndex += 1;
  return { value, start, end, kind: 'ID', previous: words[startIndex - 1], next: words[endIndex] };
}

/**
 * Finds the identifiers that no label precedes, outside `foundSpans` (sorted and disjoint).
 * `headingIndexes` are the ascending text indexes of the ID labels that have no value beside them.
 */
export function findUnlabelledIds(
  normalized: NormalizedText,
  words: Word[],
  foundSpans: Span[],
  headingIndexes: number[],
): Span[] {
  const text = normalized.lowerCaseText;
  const spans: Span[] = [];
  let spanIndex = 0;
  let headingCount = 0;
  let tokenEnd = 0;
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index];
    if (word?.wordClass !== 'number' || word.start < tokenEnd) continue;
    if (!canStartToken(word, words[index + 1])) continue;
    while ((foundSpans[spanIndex]?.end ?? Infinity) <= word.start) spanIndex += 1;
    const isFound = (foundSpans[spanIndex]?.start ?? Infinity) <= word.start;
    // A label can be the prefix of its value: `CLM-26-0904`.
    const hasPrefixWord = word.gap === '-' && words[index - 1]?.wordClass !== 'number';
    const token = isFound && !hasPrefixWord ? undefined : readToken(text, words, index);
    if (!token || isQuantity(text, token)) continue;
    while ((headingIndexes[headingCount] ?? Infinity) < token.start) headingCount += 1;
    const isId = isLongId(token.value)
      ? !isLongCode(text, token)
      : isIdInContext(normalized, token, headingIndexes[headingCount - 1]);
    if (isId || !token.value.includes(' ')) tokenEnd = token.end;
    if (!isId) continue;
    const { previous, start } = token;
    const cellEnd = findIdEnd(text, words, token.end);
    const end = ID_TAIL_PATTERN.test(text.slice(token.end, cellEnd)) ? cellEnd : token.end;
    const hasPrefix = previous?.end === start - 1 && word.gap === ' ' && isIdPrefix(previous);
    spans.push({ start: hasPrefix ? previous.start : start, end, kind: 'ID' });
  }
  return spans;
}
