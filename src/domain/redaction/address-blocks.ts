// The lines above a city belong to its address, whatever words they hold.
import { findCellEnd, findLineStart, isLabelWord, type WordRange } from './cells';
import { DATE_SOURCE } from './dates';
import { isMedicalWord, isVocabulary } from './lexicon/classify-word';
import { isNonNameWord } from './name-patterns';
import type { Span } from './span';
import { isLineStart, type Word } from './words';

export const MAX_BLOCK_LINE_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 4;
const LABEL_OR_VALUE_PATTERN = new RegExp(`[:$]|\\.\\d\\d\\b|^\\W?${DATE_SOURCE}| 20[23]\\d$`);

function isNumber({ wordClass }: Word): boolean {
  return wordClass === 'number';
}

/** Whether `cell` is a sentence, a service, a title or an organization. */
function isOutsideBlock(cell: Word[]): boolean {
  const vocabulary = cell.filter(({ wordClass }) => isVocabulary(wordClass));
  const hasFunctionWord = vocabulary.some(({ wordClass }) => wordClass === 'function');
  if (hasFunctionWord && vocabulary.length >= MIN_SENTENCE_WORD_COUNT) return true;
  if (vocabulary.filter(({ key }) => isMedicalWord(key) && !isNonNameWord(key)).length > 1)
    return true;
  return !cell.some(isNumber) && cell.some(({ key }) => isNonNameWord(key));
}

/** Reads the leading cell of the line at `index`, unless that line ends an address block. */
export function readBlockCell(text: string, words: Word[], index: number): WordRange | undefined {
  const first = words[index];
  const endIndex = isLabelWord(first) ? undefined : findCellEnd(words, index);
  if (!first || endIndex === undefined) return undefined;
  const cell = words.slice(index, endIndex);
  // The adjacent characters can be a dollar sign and a colon.
  const value = text.slice(Math.max(0, first.start - 1), (cell.at(-1)?.end ?? 0) + 1).trim();
  return LABEL_OR_VALUE_PATTERN.test(value) || isOutsideBlock(cell) ? undefined : [index, endIndex];
}

/**
 * Finds the lines above the city at `cityIndex`, up to the address that ends at text index
 * `minIndex`. Above the first, a cell without a number is left to `findNameCells` as an addressee.
 */
export function findStreetLines(
  text: string,
  words: Word[],
  cityIndex: number,
  minIndex: number,
): Span[] {
  const spans: Span[] = [];
  let index = isLineStart(words[cityIndex]) ? findLineStart(words, cityIndex, -1) : undefined;
  while (index !== undefined && spans.length < MAX_BLOCK_LINE_COUNT) {
    const start = words[index]?.start ?? 0;
    const range = start < minIndex ? undefined : readBlockCell(text, words, index);
    if (!range) break;
    const cell = words.slice(...range);
    // A number alone is an ID or an amount.
    if (cell.some(isNumber) ? cell.length === 1 : spans.length > 0) break;
    spans.push({ start, end: cell.at(-1)?.end ?? start, kind: 'ADDRESS' });
    index = findLineStart(words, index, -1);
  }
  return spans;
}
