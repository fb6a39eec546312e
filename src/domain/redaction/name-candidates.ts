import { isLabelWord } from './cells';
import { isDistinctive, isVocabulary } from './lexicon/classify-word';
import { findNameCue, type NameCue } from './name-cues';
import { isOrganizationWord } from './name-patterns';
import type { NormalizedText } from './normalize';
import type { Word } from './words';

/** Consecutive words that could form one name: `words[startIndex]` up to `words[endIndex]`. */
export type NameCandidate = { startIndex: number; endIndex: number; cue: NameCue | undefined };

const MAX_NAME_WORD_COUNT = 12;
export const NAME_PARTICLES = new Set(
  'al bin da das de del della den der di dos du el la las le los st ten ter van von y'.split(' '),
);
export const GENERATION_SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv']);
/** Names that are spelled like English function words: `Minh Do`, `Two Bulls`. */
export const FUNCTION_WORD_NAMES = new Set('an do he her my no so to two you'.split(' '));

/** `Dr. Key`, but not `I saw my Dr. Surgery is next`. */
function isTitle(words: Word[], index: number): boolean {
  const word = words[index];
  if (word?.letterCase !== 'title' || !/^(?:mrs?|ms|dr)$/.test(word.key)) return false;
  return !/^(?:the|my|a|our)$/.test(words[index - 1]?.key ?? '');
}

/** Inside a line, only these words end a person's cue; finding the cue itself costs more. */
const CUE_END_WORDS = new Set('name narne is s of mr mrs ms mx miss dr sra prof'.split(' '));

function canBeNameWord({ wordClass }: Word): boolean {
  return wordClass !== 'number' && !isVocabulary(wordClass);
}

/** After a cue, `Do` in `Minh Do` is a name if it is capitalized or ends the clause. */
function isFunctionWordName(word: Word, next: Word | undefined): boolean {
  if (!FUNCTION_WORD_NAMES.has(word.key) || word.gap.includes(',')) return false;
  return word.letterCase === 'title' || (next?.gap !== ' ' && !next?.gap.includes(':'));
}

/** Vocabulary that a name encloses: `Al-Sayed`, `Ana dos Santos`. */
function isInnerNamePart(previous: Word, word: Word, next: Word | undefined): boolean {
  if (word.gap === '-') return NAME_PARTICLES.has(previous.key) && word.wordClass === 'common';
  return NAME_PARTICLES.has(word.key) && next?.gap === ' ' && isDistinctive(next.wordClass);
}

/** After a person's label, the first word can be vocabulary: `Do Thi Lan`, `Major Payne`. */
function isVocabularyName(word: Word, words: Word[], index: number): boolean {
  const next = words[index + 1];
  if (word.wordClass !== 'common') return isFunctionWordName(word, next);
  if (isLabelWord(word)) return false;
  if (word.gap === '. ' && isTitle(words, index - 1)) return !isOrganizationWord(word.key);
  if (next?.gap !== ' ' && next?.gap !== ', ' && next?.gap !== ',') return false;
  if (next.wordClass === 'initial') return next.letterCase === 'upper';
  return canBeNameWord(next) && (isDistinctive(next.wordClass) || next.letterCase !== 'lower');
}

function isJoined(previous: Word, word: Word): boolean {
  if (word.gap === ' ' || word.gap === '-') return true;
  if (word.gap === '. ' || word.gap === '.') {
    return previous.wordClass === 'initial' || previous.key === 'st' || previous.key === 'ma';
  }
  // `OKONKWO, ADAEZE`
  return (
    /^ ?, ?$/.test(word.gap) &&
    (word.letterCase === previous.letterCase || word.wordClass === 'initial')
  );
}

function hasMatchingCase(first: Word, word: Word): boolean {
  if (word.letterCase === first.letterCase || word.gap === '-') return true;
  if (NAME_PARTICLES.has(word.key) || NAME_PARTICLES.has(first.key)) return true;
  return first.letterCase !== 'lower' && word.letterCase !== 'lower';
}

/** Drops what cannot end a name: the article in `gave Emma a`, the particle in `Emma de`. */
function isDanglingWord({ key, letterCase }: Word): boolean {
  return key === 'i' || (letterCase === 'lower' && (key === 'a' || NAME_PARTICLES.has(key)));
}

function findCandidateEnd(
  normalized: NormalizedText,
  words: Word[],
  startIndex: number,
  cue: NameCue | undefined,
): number {
  const first = words[startIndex];
  if (!first) return startIndex;
  let endIndex = startIndex + 1;
  let previous = first;
  let hasComma = false;
  for (; endIndex - startIndex < MAX_NAME_WORD_COUNT; endIndex += 1) {
    const word = words[endIndex];
    if (!word) break;
    const isNamePart =
      canBeNameWord(word) ||
      isInnerNamePart(previous, word, words[endIndex + 1]) ||
      (cue !== undefined && isFunctionWordName(word, words[endIndex + 1]));
    if (!isNamePart) break;
    if (!isJoined(previous, word) || !hasMatchingCase(first, word)) break;
    // `Son` and `Child` are surnames, but also cues that start another name.
    if (!isDistinctive(previous.wordClass) && findNameCue(normalized, words, endIndex)) break;
    if (word.gap.includes(',')) {
      if (hasComma || (cue === 'prose' && word.gap !== ',' && word.wordClass !== 'initial')) break;
      hasComma = true;
    }
    previous = word;
  }
  return endIndex - startIndex > 1 && isDanglingWord(previous) ? endIndex - 1 : endIndex;
}

/** Splits `words` into maximal candidates, ignoring vocabulary, numbers and `isFound` indexes. */
export function findNameCandidates(
  normalized: NormalizedText,
  words: Word[],
  isFound: Uint8Array,
): NameCandidate[] {
  const candidates: NameCandidate[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    const word = words[startIndex];
    if (!word || word.wordClass === 'number' || isFound[startIndex]) continue;
    if (word.wordClass === 'common') {
      if (word.letterCase === 'lower') continue;
      if (word.gap === ' ' && !CUE_END_WORDS.has(words[startIndex - 1]?.key ?? '')) continue;
    }
    if (word.wordClass === 'function' && !FUNCTION_WORD_NAMES.has(word.key)) continue;
    const needsPersonCue = isVocabulary(word.wordClass);
    if (needsPersonCue && !isVocabularyName(word, words, startIndex)) continue;
    const isArticleOrPronoun = word.key === 'a' || word.key === 'i' || word.gap === "'";
    if (isArticleOrPronoun && words[startIndex + 1]?.gap !== '. ') continue;
    const cue = findNameCue(normalized, words, startIndex);
    if (needsPersonCue && cue !== 'person') continue;
    const endIndex = findCandidateEnd(normalized, words, startIndex, cue);
    candidates.push({ startIndex, endIndex, cue });
    startIndex = endIndex - 1;
  }
  return candidates;
}
