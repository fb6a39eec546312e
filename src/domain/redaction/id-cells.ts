// An ID can be printed in groups, as in `KQW 0041 77 2`. Its cell ends it.
import { findCellBelow, findCellEnd, isCellStart, isLabelWord, MAX_CELL_WORD_COUNT } from './cells';
import { DATE_SOURCE } from './dates';
import { isVocabulary } from './lexicon/classify-word';
import { isLineItem, MEANINGFUL_NUMBER_PATTERN } from './number-shapes';
import { matchAt } from './search';
import type { Span } from './span';
import { findWordIndex, type Word } from './words';

const MAX_LETTER_GROUP_LENGTH = 5;
const ID_CELL_PATTERN = /^(?=(?:\D*\d){6})[a-z\d -]+$/;
/** A date, an amount, a diagnosis code or a HCPCS code. */
const OTHER_VALUE_PATTERN = new RegExp(
  `${DATE_SOURCE}|[a-z]?\\d+(?:%|[.,/]\\d)|[a-v]\\d{4}\\b`,
  'y',
);

function isOtherValue(text: string, word: Word): boolean {
  return matchAt(OTHER_VALUE_PATTERN, text, word.start) !== null;
}

/** A number, or one short group of letters that is no ordinary word. */
function isIdGroup(word: Word, previous: Word | undefined): boolean {
  if (word.wordClass === 'number') return !/^[\d.]+(?:mc?g|ml|st|nd|rd|th)$/.test(word.key);
  const isShort = word.key.length <= MAX_LETTER_GROUP_LENGTH && word.letterCase !== 'title';
  return isShort && !isVocabulary(word.wordClass) && previous?.wordClass === 'number';
}

/** Returns the end of the cell if only groups of an ID follow text index `end`, else `end`. */
export function findIdEnd(text: string, words: Word[], end: number): number {
  const startIndex = findWordIndex(words, end);
  for (let index = startIndex; index < startIndex + MAX_CELL_WORD_COUNT; index += 1) {
    const word = words[index];
    const previous = words[index - 1];
    const endsClause = previous?.wordClass === 'number' && /^[.,;)]/.test(word?.gap ?? '');
    if (!word || endsClause || isCellStart(words, index)) return Math.max(end, previous?.end ?? 0);
    if (!/^[ -]$/.test(word.gap) || !isIdGroup(word, previous) || isOtherValue(text, word)) break;
  }
  return end;
}

/** Finds the cell below the ID heading at text index `headingIndex`. */
export function findIdBelow(text: string, words: Word[], headingIndex: number): Span[] {
  const index = findCellBelow(words, findWordIndex(words, headingIndex));
  const first = words[index ?? -1];
  if (index === undefined || !first || isLabelWord(first) || isOtherValue(text, first)) return [];
  const { start } = first;
  const end = words[(findCellEnd(words, index) ?? 0) - 1]?.end ?? start;
  const value = text.slice(start, end);
  if (!ID_CELL_PATTERN.test(value) || /[a-z]{5}/.test(value)) return [];
  if (MEANINGFUL_NUMBER_PATTERN.test(value) || isLineItem(text, start)) return [];
  return findIdEnd(text, words, first.end) === end ? [{ start, end, kind: 'ID' }] : [];
}
