import { isLabelWord } from './fields';
import { isMedicalWord, isVocabulary } from './lexicon/classify-word';
import { FUNCTION_WORD_NAMES, NAME_PARTICLES } from './name-candidates';
import { CREDENTIALS, NON_PERSON_WORD_PATTERN } from './name-patterns';
import { isLineStart, type Word } from './words';

/** The start index of some words, and the index after them. */
export type WordRange = [number, number];

const MAX_NAME_WORD_COUNT = 6;
const MAX_LINE_WORD_COUNT = 20;
/** An ID, a date or another column's text can stand between a name and its street. */
const MAX_SKIPPED_LINE_COUNT = 2;
const NAME_GAPS = new Set([' ', '-', ',', ', ', '. ']);

/** `Pa` and `Do` are names, and so is `DO` at the start of a field. */
function isCredential({ key, letterCase, gap }: Word): boolean {
  return CREDENTIALS.has(key) && (key.length > 2 || letterCase !== 'title') && !/[\n:]/.test(gap);
}

/** Whether `words[index]` is printed like a name, whatever it means in the vocabulary. */
function canBeInName(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || word.wordClass === 'number' || isLabelWord(word) || isCredential(word)) return false;
  const { key, gap } = word;
  if (word.letterCase === 'lower') return NAME_PARTICLES.has(key) || key === 'an';
  const nextGap = words[index + 1]?.gap ?? '';
  // A label ends in a colon, but so does a greeting. `M.D.` is no initial.
  if (nextGap === '.' || (nextGap[0] === ':' && words[index - 2]?.key !== 'dear')) return false;
  if (word.wordClass !== 'function') return !NON_PERSON_WORD_PATTERN.test(key);
  return FUNCTION_WORD_NAMES.has(key) || key === 'two' || gap === '-';
}

function isJoined(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || word.isColumnStart || !NAME_GAPS.has(word.gap)) return false;
  return word.gap !== '. ' || words[index - 1]?.wordClass === 'initial';
}

function startsField(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || word.isColumnStart || /[\n:]/.test(word.gap)) return true;
  const previous = words[index - 1];
  if (!previous || word.letterCase === 'lower') return false;
  return previous.letterCase === 'lower' || previous.key === 'dear' || isLabelWord(previous);
}

/** Whether a name can end before `words[index]`, unlike the first words of `Oak Valley Clinic`. */
function endsField(words: Word[], index: number): boolean {
  const next = words[index];
  if (next?.gap !== ' ' || next.isColumnStart) return next?.gap !== ' & ';
  if (next.wordClass === 'number' || isCredential(next)) return true;
  if (next.wordClass === 'function') return next.letterCase === 'lower';
  const isLabel = isLabelWord(next) || words[index + 1]?.gap[0] === ':';
  return isLabel && !NON_PERSON_WORD_PATTERN.test(next.key);
}

/** Returns the field around the words at `range`, if all of it is printed like a name. */
export function widenToField(words: Word[], [start, end]: WordRange): WordRange | undefined {
  const canJoin = (gapIndex: number, index: number): boolean =>
    end - start < MAX_NAME_WORD_COUNT && isJoined(words, gapIndex) && canBeInName(words, index);
  while (canJoin(start, start - 1)) start -= 1;
  while (canJoin(end, end)) end += 1;
  return endsField(words, end) && startsField(words, start) ? [start, end] : undefined;
}

export function hasMedicalWord(words: Word[], range: WordRange): boolean {
  return words.slice(...range).some(({ key }) => isMedicalWord(key));
}

/** Reads the field around `words[index]` as a name of several words. */
export function readNameField(words: Word[], index: number): WordRange | undefined {
  if (!isJoined(words, index) && !isJoined(words, index + 1)) return undefined;
  const range = canBeInName(words, index) ? widenToField(words, [index, index + 1]) : undefined;
  return range && range[1] - range[0] > 1 ? range : undefined;
}

/** Finds the cell before the street at `index`, or the leading cell of the line above it. */
export function findAddressee(words: Word[], index: number): WordRange | undefined {
  if (!isLineStart(words[index])) return readNameField(words, index - 1);
  for (let lineCount = 0; lineCount <= MAX_SKIPPED_LINE_COUNT; lineCount += 1) {
    const minIndex = index - MAX_LINE_WORD_COUNT;
    do index -= 1;
    while (index > minIndex && !isLineStart(words[index]));
    const first = words[index];
    if (!first || !isLineStart(first)) break;
    if (first.wordClass !== 'number' && !isLabelWord(first)) return readNameField(words, index);
  }
  return undefined;
}

function isSurname(words: Word[], index: number): boolean {
  return canBeInName(words, index) && !isVocabulary(words[index]?.wordClass ?? 'common');
}

/** Finds `Ann Key, MD` and both parts of `KEY MD, ANN`, where the credential is at `index`. */
export function findCredentialName(words: Word[], index: number): WordRange | undefined {
  const word = words[index];
  if (!word || !isCredential(word) || !isJoined(words, index)) return undefined;
  if (!canBeInName(words, index - 1)) return undefined;
  const isInverted = word.gap === ' ' && /^, ?$/.test(words[index + 1]?.gap ?? '');
  if (isInverted && canBeInName(words, index + 1)) {
    const range: WordRange = [index - 1, index + 2];
    const field = widenToField(words, range);
    if (field && !hasMedicalWord(words, field)) return field;
    if (isSurname(words, index - 1) && endsField(words, index + 2)) return range;
  }
  // `Evaluation Low Complexity, DO` is a service.
  const field = readNameField(words, index - 1);
  return field && (isSurname(words, field[0]) || isSurname(words, index - 1)) ? field : undefined;
}

/** Finds `T. Key` as a field, and `KEY, T` as a cell or before a code. The initial is at `index`. */
export function findInitialName(words: Word[], index: number): WordRange | undefined {
  const gap = words[index]?.gap ?? '';
  if (words[index + 1]?.gap === '. ' && /[\n:|]/.test(gap) && isSurname(words, index + 1)) {
    return endsField(words, index + 2) ? [index, index + 2] : undefined;
  }
  if (!/^, ?$/.test(gap) || !isSurname(words, index - 1)) return undefined;
  const isCode = (codeIndex: number): boolean => /^\w\d{4}$/.test(words[codeIndex]?.key ?? '');
  // `73030 SHLDR, L` and `XR SHLDR, L` name a side of the body.
  if (isCode(index - 2) || !canBeInName(words, index)) return undefined;
  if (isJoined(words, index - 1) && hasMedicalWord(words, [index - 2, index])) return undefined;
  const range: WordRange = [index - 1, index + 1];
  return widenToField(words, range) ?? (isCode(index + 1) ? range : undefined);
}
