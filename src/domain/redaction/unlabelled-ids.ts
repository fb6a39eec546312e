import { MEANINGFUL_NUMBER_PATTERN } from './number-shapes';
import { getMatchSpan, matchAtIndexes, type Span } from './span';
import type { Word } from './words';

/** At least six characters, one of them a digit; or groups, as in `QWX 650 344 432`. */
const CANDIDATE_PATTERN =
  /[a-z]{3} \d{3} \d{3} \d{3}\b|(?=[a-z\d_-]{6})[a-z]{0,12}[-_]?\d[a-z\d]*(?:[-_*][a-z\d]+)*/y;
const MIN_CANDIDATE_LENGTH = 6;
const MIN_LONG_ID_LENGTH = 7;
const MIN_DIGIT_COUNT = 5;
/** Six digits, but neither a round amount nor a date such as `030426`. */
const SHORT_NUMBER_PATTERN = /^(?!(?:0\d|1[0-2])[0-3]\d[23]\d|\d{4}00)\d{6}$/;
/** Letters and digits alternate this often only in a generated value: `7KQ2M9XD`. */
const RANDOM_VALUE_PATTERN = /^[a-z]*(?:\d+[a-z]+){2,}\d*$/;
/** Practice software numbers a chart with letters of the name and a counter: `SMIJO000`. */
const CHART_NUMBER_PATTERN = /^[a-z]{4,6}0\d{2,3}$/;
const DOSE_PATTERN = /\d(?:mc?g|ml|meq|gm|iu|cm|mm|in|hr|x\d)/;

function isUnlabelledId(value: string): boolean {
  if (value.length < MIN_LONG_ID_LENGTH) return SHORT_NUMBER_PATTERN.test(value);
  const isIdShaped =
    value.replace(/\D/g, '').length >= MIN_DIGIT_COUNT ||
    (RANDOM_VALUE_PATTERN.test(value) && !DOSE_PATTERN.test(value));
  return isIdShaped && !MEANINGFUL_NUMBER_PATTERN.test(value);
}

function isChartNumber(text: string, { 0: value, index }: RegExpExecArray): boolean {
  const isWholeLine =
    (text[index - 1] ?? '\n') === '\n' && (text[index + value.length] ?? '\n') === '\n';
  return isWholeLine && CHART_NUMBER_PATTERN.test(value);
}

/** A drug code after its label, or a procedure code and its modifier after a revenue code. */
function isCodeInContext(value: string, before: string): boolean {
  if (/ndc[ :#]*$/.test(before)) return true;
  return /\b0\d{3}\s$/.test(before) && /^\d{5}(?:2[567]|5\d|7[3-9]|91)$/.test(value);
}

/** Returns the indexes at which a candidate can start, so that no pattern scans the text. */
function listCandidateIndexes(words: Word[]): number[] {
  const indexes: number[] = [];
  words.forEach((word, index) => {
    if (word.wordClass !== 'number' && word.gap !== '-') return;
    const { key, gap } = word;
    const previous = words[index - 1];
    const followsPrefix = gap === ' ' && previous?.wordClass === 'unknown';
    if (previous && (gap === '-' || gap === '_' || followsPrefix)) indexes.push(previous.start);
    if (key.length < MIN_CANDIDATE_LENGTH) return;
    // Inside a sentence, six digits are as often an amount.
    const isInSentence = gap === ' ' && previous?.letterCase === 'lower';
    if (key.length >= MIN_LONG_ID_LENGTH || !isInSentence) indexes.push(word.start);
  });
  return indexes;
}

/** Finds the values in lower-case `text` that only an identifier is shaped like. */
export function findUnlabelledIds(text: string, words: Word[]): Span[] {
  return matchAtIndexes(text, CANDIDATE_PATTERN, listCandidateIndexes(words))
    .filter((match) => isUnlabelledId(match[0]) || isChartNumber(text, match))
    .filter(
      ({ 0: value, index }) => !isCodeInContext(value, text.slice(Math.max(0, index - 6), index)),
    )
    .map((match) => getMatchSpan(match, 'ID'));
}
