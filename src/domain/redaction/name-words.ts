import { isDistinctive, isVocabulary } from './lexicon/classify-word';
import { GENERATION_SUFFIXES, NAME_PARTICLES } from './name-candidates';
import type { Span } from './span';
import { isSentenceStart, type Word } from './words';

/** The words of a request's names. Those outside `standalone` count only beside another. */
export type NameKeys = { all: Set<string>; standalone: Set<string> };

export const AUXILIARY_NAMES = new Set(['will', 'may']);
export const DETERMINERS = new Set(['a', 'an', 'the', 'my', 'your', 'our', 'this']);
/** Given names that, in lower case, are nearly always the ordinary word. */
const FREQUENT_WORDS = new Set([
  ...AUXILIARY_NAMES,
  'bill',
  'chance',
  'gene',
  'hope',
  'mark',
  'max',
]);
const SUBJECT_PATTERN = /^(?:i|it|my|the|this|that|they|we|you|he|she)$/;
const MIN_DISTINCTIVE_LENGTH = 3;
const NAME_GAP_PATTERN = /^(?:, ?| |-|\. )$/;

/** Whether a capitalized word that is both a name and an ordinary word is the name here. */
export function isUsedAsName(
  word: Word,
  previous: Word | undefined,
  next: Word | undefined,
): boolean {
  if (word.letterCase !== 'title') return false;
  const follower = next?.gap === ' ' ? next : undefined;
  const isHeadingWord = (neighbor: Word | undefined): boolean =>
    neighbor?.wordClass === 'common' && neighbor.letterCase === 'title';
  // `May 5`, `Grace Period`, `Itemized Bill`, `X-Ray`
  if (follower?.wordClass === 'number' || isHeadingWord(follower)) return false;
  if (word.gap === '-' || (word.gap === ' ' && isHeadingWord(previous))) return false;
  // `White blood cells`, but not `Grace needs`
  if (
    isSentenceStart(word) &&
    follower?.wordClass === 'common' &&
    !/(?:s|ed)$/.test(follower.key)
  ) {
    return false;
  }
  // `Will my plan`, `May I`
  return !(AUXILIARY_NAMES.has(word.key) && SUBJECT_PATTERN.test(follower?.key ?? ''));
}

/** People type `is grace covered`, but also `a grace period` and `my bill`. */
function isTypedAsName(word: Word, previous: Word | undefined, next: Word | undefined): boolean {
  if (word.wordClass !== 'ambiguousGiven' && word.wordClass !== 'unknown') return false;
  if (FREQUENT_WORDS.has(word.key) || DETERMINERS.has(previous?.key ?? '')) return false;
  return next?.key !== 'period' && next?.key !== 'visit';
}

/** Whether the word at `index + step`, or the one past an initial there, is in `nameKeys`. */
function hasNameNeighbor(
  words: Word[],
  index: number,
  step: 1 | -1,
  nameKeys: Set<string>,
): boolean {
  const isJoined = (from: number): boolean =>
    NAME_GAP_PATTERN.test(words[Math.max(from, from + step)]?.gap ?? '');
  const neighbor = words[index + step];
  if (!neighbor || !isJoined(index)) return false;
  if (neighbor.wordClass !== 'initial') return nameKeys.has(neighbor.key);
  return isJoined(index + step) && nameKeys.has(words[index + 2 * step]?.key ?? '');
}

function isNameWord(words: Word[], index: number, { all, standalone }: NameKeys): boolean {
  const previous = words[index - 1];
  const word = words[index];
  const next = words[index + 1];
  if (!word) return false;
  const { key, wordClass } = word;
  const canStandAlone =
    standalone.has(key) && !NAME_PARTICLES.has(key) && !GENERATION_SUFFIXES.has(key);
  if (canStandAlone && isDistinctive(wordClass) && key.length >= MIN_DISTINCTIVE_LENGTH)
    return true;
  if (hasNameNeighbor(words, index, -1, all) || hasNameNeighbor(words, index, 1, all)) return true;
  if (!canStandAlone) return false;
  if (word.letterCase === 'lower') return isTypedAsName(word, previous, next);
  return word.wordClass !== 'function' && isUsedAsName(word, previous, next);
}

/** Includes the initial in `M. Quintanilla`. */
function getStartWithInitial(word: Word, previous: Word | undefined): number {
  const hasInitial = word.gap === '. ' && previous?.wordClass === 'initial' && previous.gap !== "'";
  return hasInitial ? previous.start : word.start;
}

/** A detected surname such as `Card` is vocabulary elsewhere; the profile's words are certain. */
export function collectNameKeys(profileKeys: string[], detectedWords: Word[]): NameKeys {
  const keys = { all: new Set(profileKeys), standalone: new Set(profileKeys) };
  for (const { key, wordClass } of detectedWords) {
    keys.all.add(key);
    if (!isVocabulary(wordClass)) keys.standalone.add(key);
  }
  return keys;
}

/** Finds every further use of the words in `nameKeys`. Adjacent words form one span. */
export function findNameWords(words: Word[], nameKeys: NameKeys): Span[] {
  const spans: Span[] = [];
  const { all } = nameKeys;
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index];
    if (!word || !all.has(word.key) || !isNameWord(words, index, nameKeys)) continue;
    const previousSpan = spans.at(-1);
    const isAdjacent =
      previousSpan?.end === word.start - word.gap.length && NAME_GAP_PATTERN.test(word.gap);
    if (previousSpan && isAdjacent) previousSpan.end = word.end;
    else
      spans.push({
        start: getStartWithInitial(word, words[index - 1]),
        end: word.end,
        kind: 'NAME',
      });
  }
  return spans;
}
