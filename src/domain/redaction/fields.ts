import type { NormalizedText } from './normalize';
import { isLineStart, type Word } from './words';

/** First words of the labels that share a line with a name or an address. */
const LABEL_WORDS = new Set(
  `account acct address admit age amount attending auth balance birth claim contact customer date
  diagnosis dob dos due email employee employer fax gender group guarantor id insurance insured
  invoice location medicare member mrn name npi number page patient payment phone plan policy
  ordering provider ref reference referring rendering relationship service services sex ssn statement status subscriber tel
  total visit`.split(/\s+/),
);

export function isLabelWord(word: Word): boolean {
  return LABEL_WORDS.has(word.key);
}

/** Whether `word` starts another line, column or label, and so ends the value before it. */
export function isFieldStart(normalized: NormalizedText, word: Word | undefined): boolean {
  if (word === undefined || isLineStart(word) || isLabelWord(word)) return true;
  return normalized.text[word.end] === ':' || word.isColumnStart;
}

/** Returns the index after the last word of the field that starts at `startIndex`. */
export function findFieldEnd(
  normalized: NormalizedText,
  words: Word[],
  startIndex: number,
  maxWordCount: number,
): number | undefined {
  for (let index = startIndex + 1; index <= startIndex + maxWordCount; index += 1) {
    if (isFieldStart(normalized, words[index])) return index;
  }
  return undefined;
}
