// A cell is a run of words that ends at a line break, a wide gap or the next label.
import { isLineStart, type Word } from './words';

/** The start index of some words, and the index after them. */
export type WordRange = [number, number];

export const MAX_CELL_WORD_COUNT = 10;
/** Bounds each search of a line, so that the time stays linear in a text without line breaks. */
const MAX_LINE_WORD_COUNT = 24;
/** First words of the labels that share a line with a name or an address. */
const LABEL_WORDS = new Set(
  `account acct address admit age amount attending auth balance beneficiary birth cardholder claim contact
  customer date diagnosis dob dos due email employee employer enrollee fax gender group guarantor id
  insurance insured invoice location medicare member mrn name npi number ordering page patient
  payment phone plan policy policyholder provider ref reference referring relationship rendering service services
  sex ssn statement status subscriber tel total visit`.split(/\s+/),
);

export function isLabelWord(word: Word | undefined): boolean {
  return word !== undefined && LABEL_WORDS.has(word.key);
}

export function isColumnOrLineStart(word: Word | undefined): boolean {
  return word === undefined || word.isColumnStart || isLineStart(word);
}

/** Whether `words[index]` starts another line, column or label, and so ends the cell before it. */
export function isCellStart(words: Word[], index: number): boolean {
  const word = words[index];
  if (!word || word.isColumnStart || LABEL_WORDS.has(word.key)) return true;
  return isLineStart(word) || words[index + 1]?.gap[0] === ':';
}

/** Returns the index after the cell at `startIndex`, unless it exceeds `MAX_CELL_WORD_COUNT`. */
export function findCellEnd(words: Word[], startIndex: number): number | undefined {
  for (let index = startIndex + 1; index <= startIndex + MAX_CELL_WORD_COUNT; index += 1) {
    if (isCellStart(words, index)) return index;
  }
  return undefined;
}

/** Returns the index of the nearest word after (`step` 1) or before (-1) `index` that starts a line. */
export function findLineStart(words: Word[], index: number, step: 1 | -1): number | undefined {
  for (let distance = 1; distance <= MAX_LINE_WORD_COUNT; distance += 1) {
    const word = words[index + step * distance];
    if (!word) break;
    if (isLineStart(word)) return index + step * distance;
  }
  return undefined;
}

/** Returns the start index of the cell on the next line that is in the column of `words[index]`. */
export function findCellBelow(words: Word[], index: number): number | undefined {
  const lineIndex = findLineStart(words, index + 1, -1);
  let cellIndex = findLineStart(words, index, 1);
  if (lineIndex === undefined || cellIndex === undefined) return undefined;
  let columnCount = words.slice(lineIndex + 1, index + 1).filter(isColumnOrLineStart).length;
  while (columnCount > 0) {
    cellIndex += 1;
    if (isLineStart(words[cellIndex])) return undefined;
    if (words[cellIndex]?.isColumnStart) columnCount -= 1;
  }
  return cellIndex;
}
