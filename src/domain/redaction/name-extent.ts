// Once part of a name is known, these rules find the adjacent words that belong to it.
import {
  findCellEnd,
  isCellStart,
  isColumnOrLineStart,
  isLabelWord,
  type WordRange,
} from './cells';
import { isDistinctive, isMedicalWord, isVocabulary } from './lexicon/classify-word';
import {
  FUNCTION_WORD_NAMES,
  GENERATION_SUFFIXES,
  NAME_PARTICLES,
  type NameCandidate,
} from './name-candidates';
import type { NameCue } from './name-cues';
import { CREDENTIALS, isNonNameWord, isOrganizationWord, MONTH_NAMES } from './name-patterns';
import { isLineStart, type Word } from './words';

const MAX_NAME_WORD_COUNT = 8;
const MAX_PARTICLE_LENGTH = 4;
/** A service follows a procedure or charge code; a name follows a longer account number. */
const MAX_CODE_LENGTH = 8;
/** Quotes enclose a nickname, and an apostrophe starts a particle: `van 't Hof`. */
const NAME_GAPS = new Set(['-', ',', ', ', '. ', ' "', '" ', ' “', '” ', " '", "' "]);

/** `Pa` and `Do` are names, and so is `DO` at the start of a cell. */
export function isCredential({ key, letterCase, gap }: Word): boolean {
  if (!CREDENTIALS.has(key) || (key.length === 2 && letterCase === 'title')) return false;
  return gap === ' ' || !/[\n:]/.test(gap);
}

function isUncommon(word: Word | undefined): boolean {
  return word !== undefined && isDistinctive(word.wordClass);
}

function isVerb(word: Word | undefined): boolean {
  return word?.letterCase === 'lower' && /(?:s|ed)$/.test(word.key);
}

/** A short lower-case word inside a name: `ap Rhys`, `de la Cruz`, `Min-jun`. */
function isParticle({ key, gap, wordClass }: Word, next: Word | undefined): boolean {
  if (NAME_PARTICLES.has(key)) return true;
  if (key.length > MAX_PARTICLE_LENGTH) return false;
  if (gap === '-') return true;
  if (next?.gap !== ' ' || key === 'a') return false;
  const precedesNamePart = next.letterCase === 'title' || NAME_PARTICLES.has(next.key);
  return precedesNamePart && (key === 'an' || !isVocabulary(wordClass));
}

/** Whether `words[index]` is printed like a name, whatever it means in the vocabulary. */
export function canBeInName(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || word.wordClass === 'number' || isLabelWord(word)) return false;
  const { key, gap } = word;
  const next = words[index + 1];
  // `ANH DO DDS`
  if (isCredential(word)) return key === 'do' && gap === ' ' && CREDENTIALS.has(next?.key ?? '');
  if (word.letterCase === 'lower') return isParticle(word, next);
  // A label ends in a colon, but so does a greeting. `M.D.` is no initial.
  if (next?.gap === '.' || (next?.gap[0] === ':' && words[index - 2]?.key !== 'dear')) return false;
  if (next?.wordClass === 'number' && next.gap === ' ' && MONTH_NAMES.has(key)) return false;
  if (word.wordClass !== 'function') return !isNonNameWord(key);
  if (FUNCTION_WORD_NAMES.has(key) || gap === '-') return true;
  // `Kari Ås`, `Odd Even Berg`: a title has ordinary words around its function words.
  if (word.letterCase !== 'title' || gap !== ' ' || !isUncommon(words[index - 1])) return false;
  return isColumnOrLineStart(next) || isUncommon(next);
}

/** Whether the gap before `words[index]` can be inside a name. */
export function isJoined(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || word.isColumnStart) return false;
  if (word.gap === ' ') return true;
  // `Mary (Molly) Fine`
  if (word.gap === ' (') return words[index + 1]?.gap === ') ' && canBeInName(words, index + 1);
  if (word.gap === ') ') return words[index - 1]?.gap === ' (';
  if (!NAME_GAPS.has(word.gap)) return false;
  return word.gap !== '. ' || /^(?:[a-z]|st|ma)$/.test(words[index - 1]?.key ?? '');
}

export function hasMedicalWord(words: Word[], range: WordRange): boolean {
  return words.slice(...range).some(({ key }) => isMedicalWord(key));
}

/** Whether a name can start at `words[index]`: a cell does, or a label, ID or other name ends. */
function canStartName(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || isColumnOrLineStart(word) || word.gap.includes(':')) return true;
  const previous = words[index - 1];
  if (!previous || word.letterCase === 'lower') return false;
  if (word.gap[0] === ',' && CREDENTIALS.has(previous.key)) return true;
  if (previous.wordClass === 'number') return previous.key.length > MAX_CODE_LENGTH;
  if (previous.key === 'for' && isLineStart(previous)) return true;
  return previous.letterCase === 'lower' || previous.key === 'dear' || isLabelWord(previous);
}

/** Whether a name can end before `words[index]`, unlike the first words of `Oak Valley Clinic`. */
function canEndName(words: Word[], index: number): boolean {
  const next = words[index];
  if (next?.gap !== ' ' || next.isColumnStart) return next?.gap !== ' & ';
  if (next.wordClass === 'number' || isCredential(next)) return true;
  if (next.wordClass === 'function' || next.key.length === 1) return next.letterCase === 'lower';
  if (isOrganizationWord(next.key)) return false;
  // The label can have two words: `Notice date`.
  const following = words[index + 1];
  return isCellStart(words, index) || (isLabelWord(following) && !isColumnOrLineStart(following));
}

/** Returns the end of the words from `end` on that are printed like the name at `start`. */
function findNameEnd(words: Word[], start: number, end: number): number {
  const maxEnd = start + MAX_NAME_WORD_COUNT;
  while (end < maxEnd && isJoined(words, end) && canBeInName(words, end)) end += 1;
  return end;
}

function findNameStart(words: Word[], start: number, end: number): number {
  const minStart = end - MAX_NAME_WORD_COUNT;
  while (start > minStart && isJoined(words, start) && canBeInName(words, start - 1)) start -= 1;
  return start;
}

/** Returns the cell around `range`, if all of it is printed like a name. */
export function widenToCell(words: Word[], range: WordRange): WordRange | undefined {
  const end = findNameEnd(words, range[0], range[1]);
  if (!canEndName(words, end)) return undefined;
  const start = findNameStart(words, range[0], end);
  return canStartName(words, start) ? [start, end] : undefined;
}

/** The surname that a line break separated from its first name, after a label or before a credential. */
function isWrappedSurname(words: Word[], { startIndex, endIndex, cue }: NameCandidate): boolean {
  const first = words[startIndex];
  const next = words[endIndex];
  if (!first || !next || isLineStart(first) || !/^\.?\n$/.test(next.gap)) return false;
  const endsInInitial = words[endIndex - 1]?.wordClass === 'initial';
  if (!endsInInitial && (next.gap !== '\n' || endIndex - startIndex > 1)) return false;
  if (!isUncommon(next) || next.letterCase !== first.letterCase) return false;
  const following = words[endIndex + 1];
  if (cue === 'person' || cue === 'party') {
    // A label, or a drug and its dose, can start the next line too.
    const hasDose = following?.gap === ' ' && following.wordClass === 'number';
    return !hasDose && !following?.gap.includes(':');
  }
  return following?.gap === ', ' && (CREDENTIALS.has(following.key) || following.key === 'm');
}

/** After a person's label or title, the rest of the cell belongs to the name, even in lower case. */
function findLabelledCellEnd(words: Word[], [start, end]: WordRange): number | undefined {
  const cellEnd = isJoined(words, end) ? findCellEnd(words, end - 1) : undefined;
  if (cellEnd === undefined || cellEnd === end) return undefined;
  const first = words[start];
  const isName = words.slice(end, cellEnd).every((word, offset) => {
    if (!isJoined(words, end + offset) || word.letterCase !== first?.letterCase) return false;
    if (word.wordClass === 'function') return FUNCTION_WORD_NAMES.has(word.key);
    return word.wordClass !== 'number' && !isCredential(word) && !isNonNameWord(word.key);
  });
  // `dr. key ordered tests` is a sentence, and `Ann Key Knee Brace` ends in a service.
  const isAmbiguous = first?.gap === '. ' || hasMedicalWord(words, [end, cellEnd]);
  return isName && (cellEnd - end === 1 || !isAmbiguous) ? cellEnd : undefined;
}

/** Returns the whole name that `candidate` is a part of. */
export function widenName(words: Word[], candidate: NameCandidate, cue?: NameCue): WordRange {
  const { startIndex, endIndex } = candidate;
  const next = words[endIndex];
  const hasSuffix = next && GENERATION_SUFFIXES.has(next.key) && isJoined(words, endIndex);
  if (hasSuffix || isWrappedSurname(words, candidate)) return [startIndex, endIndex + 1];
  const cellEnd = cue === 'person' ? findLabelledCellEnd(words, [startIndex, endIndex]) : undefined;
  if (cellEnd !== undefined) return [startIndex, cellEnd];
  const end = findNameEnd(words, startIndex, endIndex);
  const endsCell = canEndName(words, end);
  if (endsCell && (end === endIndex || !hasMedicalWord(words, [endIndex, end]))) {
    // In `Call Ann about it`, the capital starts a sentence.
    const start = findNameStart(words, startIndex, end);
    const isWider = start < startIndex && canStartName(words, start);
    return [isWider && !hasMedicalWord(words, [start, startIndex]) ? start : startIndex, end];
  }
  // A cue or a verb shows a surname: `Dr. Ann Key said`, `Ann Key asked`, not `Ann Limited exam`.
  const isTitleCase = next?.letterCase === 'title';
  const precedesVerb = isTitleCase && isVerb(words[endIndex + 1]);
  const lacksSurname = cue && endIndex - startIndex === 1 && (endsCell || isTitleCase);
  return [startIndex, precedesVerb || lacksSurname ? Math.min(end, endIndex + 1) : endIndex];
}
