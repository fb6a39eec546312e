import { GENERATION_SUFFIXES, NAME_PARTICLES } from './name-candidates';
import type { Span } from './span';
import type { Word } from './words';

const MIN_DISTINCTIVE_LENGTH = 3;
const NAME_GAP_PATTERN = /^(?:,? |-|\. )$/;

/** Whether a capitalized word that is both a name and an ordinary word is the name here. */
function isUsedAsName(word: Word, previous: Word | undefined, next: Word | undefined): boolean {
  if (word.letterCase !== 'title') return false;
  const follower = next?.gap === ' ' ? next : undefined;
  const isHeadingWord = (neighbor: Word | undefined): boolean =>
    neighbor?.wordClass === 'common' && neighbor.letterCase === 'title';
  // `May 5`, `Grace Period`, `Itemized Bill`, `X-Ray`
  if (follower?.wordClass === 'number' || isHeadingWord(follower)) return false;
  if (word.gap === '-' || (word.gap === ' ' && isHeadingWord(previous))) return false;
  // `Will my plan`, `May I`
  const isAuxiliary = word.key === 'will' || word.key === 'may';
  return !(
    isAuxiliary && /^(?:i|it|my|the|this|that|they|we|you|he|she)$/.test(follower?.key ?? '')
  );
}

function isNameWord(words: Word[], index: number, nameKeys: Set<string>): boolean {
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  if (!word) return false;
  const isNextToNameWord =
    (previous && nameKeys.has(previous.key) && NAME_GAP_PATTERN.test(word.gap)) ||
    (next && nameKeys.has(next.key) && NAME_GAP_PATTERN.test(next.gap));
  if (isNextToNameWord) return true;
  if (NAME_PARTICLES.has(word.key) || GENERATION_SUFFIXES.has(word.key)) return false;
  const isDistinctive =
    word.wordClass === 'given' ||
    (word.wordClass === 'unknown' && word.key.length >= MIN_DISTINCTIVE_LENGTH);
  return isDistinctive || (word.wordClass !== 'function' && isUsedAsName(word, previous, next));
}

/** Finds every further use of the words in `nameKeys`. Adjacent words form one span. */
export function findNameWords(words: Word[], nameKeys: Set<string>): Span[] {
  const spans: Span[] = [];
  words.forEach((word, index) => {
    if (!nameKeys.has(word.key) || !isNameWord(words, index, nameKeys)) return;
    const previousSpan = spans.at(-1);
    const isAdjacent = previousSpan?.end === word.start - 1 && NAME_GAP_PATTERN.test(word.gap);
    if (previousSpan && isAdjacent) previousSpan.end = word.end;
    else spans.push({ start: word.start, end: word.end, kind: 'NAME' });
  });
  return spans;
}
