import { isFieldStart, isLabelWord } from './fields';
import { isDistinctive } from './lexicon/classify-word';
import {
  FUNCTION_WORD_NAMES,
  GENERATION_SUFFIXES,
  NON_NAME_PATTERN,
  type NameCandidate,
} from './name-candidates';
import { CREDENTIALS } from './name-patterns';
import type { NormalizedText } from './normalize';
import { isLineStart, type Word } from './words';

const MAX_EXTRA_WORD_COUNT = 3;
const VALUE_PATTERN = /^ (?:\w\d{4}\b|\$|[\d,]+\.\d\d)/;
const CONTEXT_LENGTH = 12;

function countFullWords(words: Word[]): number {
  return words.filter(({ key, gap }) => key.length > 1 && gap !== '-').length;
}

/** Whether `word` is printed like `nameWord`, and is not a word that forms put next to a name. */
function canJoinName(word: Word, nameWord: Word): boolean {
  if (word.wordClass === 'number' || word.letterCase !== nameWord.letterCase) return false;
  if (word.wordClass === 'function') return FUNCTION_WORD_NAMES.has(word.key);
  return !isLabelWord(word) && !NON_NAME_PATTERN.test(word.key);
}

/** Whether a name can end before `next`: at the end of a field, or where a sentence goes on. */
function canEndName(normalized: NormalizedText, last: Word, next: Word | undefined): boolean {
  if (normalized.text[last.end] === ':' && next?.wordClass !== 'number') return false;
  if (!next || isFieldStart(normalized, next) || next.gap !== ' ') return true;
  if (VALUE_PATTERN.test(normalized.text.slice(last.end, last.end + CONTEXT_LENGTH))) return false;
  if (next.wordClass === 'number' || NON_NAME_PATTERN.test(next.key)) return true;
  // `Dr. Ann Key asked`, but not `Ann Limited exam`
  const isNoun = next.wordClass === 'common' && !/(?:s|ed)$/.test(next.key);
  return last.letterCase === 'title' && next.letterCase === 'lower' && !isNoun;
}

/** The surname that a line break separated from its first name, after a label or before a credential. */
function isWrappedSurname(words: Word[], { startIndex, endIndex, cue }: NameCandidate): boolean {
  const first = words[startIndex];
  const next = words[endIndex];
  if (!first || !next || isLineStart(first) || !/^\.?\n$/.test(next.gap)) return false;
  if (next.gap !== '\n' && words[endIndex - 1]?.wordClass !== 'initial') return false;
  if (!isDistinctive(next.wordClass) || next.letterCase !== first.letterCase) return false;
  const following = words[endIndex + 1];
  if (cue === 'person' || cue === 'party') {
    // A label, or a drug and its dose, can start the next line too.
    const hasDose = following?.gap === ' ' && following.wordClass === 'number';
    return !hasDose && !following?.gap.includes(':');
  }
  return following?.gap === ', ' && (CREDENTIALS.has(following.key) || following.key === 'm');
}

/** Returns the end of `candidate` with a surname that is ordinary vocabulary: `Gerard Key`. */
export function findNameEnd(
  normalized: NormalizedText,
  words: Word[],
  candidate: NameCandidate,
): number {
  const { startIndex, endIndex, cue } = candidate;
  const next = words[endIndex];
  if (!next || next.wordClass === 'number') return endIndex;
  if (GENERATION_SUFFIXES.has(next.key) && /^,? $/.test(next.gap)) return endIndex + 1;
  if (!/^\.?[ \n]$/.test(next.gap)) return endIndex;
  if (isLabelWord(next) || (!cue && next.letterCase === 'lower')) return endIndex;
  const nameWords = words.slice(startIndex, endIndex);
  const nameWord = nameWords.find(({ key }) => key.length > 1);
  if (!nameWord) return endIndex;
  const isComplete = countFullWords(nameWords) > 1 && nameWords.at(-1)?.wordClass !== 'initial';
  if (!isComplete && isWrappedSurname(words, candidate)) return endIndex + 1;
  if (isComplete && cue !== 'person') return endIndex;
  // Without capitals, only a label tells a surname from the rest of a sentence.
  if (nameWord.letterCase === 'lower' && cue !== 'person') return endIndex;

  const maxEndIndex = endIndex + (cue === 'person' ? MAX_EXTRA_WORD_COUNT : 1);
  for (let index = endIndex; index < maxEndIndex; index += 1) {
    const word = words[index];
    if (!word || (word.gap !== ' ' && word.gap !== '. ') || word.isColumnStart) break;
    // `Mac an Bhaird`, `Two Bulls`
    const isInnerWord = /^(?:an|two)$/.test(word.key) && cue === 'person' && word.gap === ' ';
    if (isInnerWord && isDistinctive(words[index + 1]?.wordClass ?? 'number')) continue;
    if (!canJoinName(word, nameWord)) break;
    if (word.gap === '. ' && words[index - 1]?.wordClass !== 'initial') break;
    const following = words[index + 1];
    const endsField = isFieldStart(normalized, following) && !following?.gap.includes(':');
    // A complete name, or one in lower case, continues only if the field ends with it.
    const needsFieldEnd = isComplete || nameWord.letterCase === 'lower' || index > endIndex;
    if (needsFieldEnd ? endsField : canEndName(normalized, word, following)) return index + 1;
  }
  return endIndex;
}
