import { classifyWord, type WordClass } from './lexicon/classify-word';
import { LETTER, type NormalizedText } from './normalize';
import { countLeading } from './search';

export type LetterCase = 'lower' | 'title' | 'upper';
type Lexeme = { key: string; wordClass: WordClass; letterCase: LetterCase };

export type Word = Lexeme & {
  start: number;
  end: number;
  /** The text between the previous word and this one; a line break for the first word. */
  gap: string;
  /** Whether a bar, or several spaces that normalization reduced to one, precede the word. */
  isColumnStart: boolean;
};

/** An apostrophe stays inside `O'Brien` and `don't`; the possessive `'s` does not. */
const WORD_PATTERN = new RegExp(`([${LETTER}\\d]+(?:'(?![sS]\\b)[${LETTER}]+)?)`);

function getLetterCase(value: string, key: string): LetterCase {
  if (value === value.toUpperCase()) return 'upper';
  return value === key ? 'lower' : 'title';
}

/** Splits normalized `text` into classified words. `key` is the word in lower case. */
export function splitWords({ text, reducedRunEnds }: NormalizedText): Word[] {
  const lexemes = new Map<string, Lexeme>();
  const words: Word[] = [];
  // Gaps and words alternate.
  const parts = text.split(WORD_PATTERN);
  let end = 0;
  let runIndex = 0;
  let runEnd = -1;
  for (let index = 1; index < parts.length; index += 2) {
    const value = parts[index] ?? '';
    let lexeme = lexemes.get(value);
    if (lexeme === undefined) {
      const key = value.toLowerCase();
      lexeme = { key, wordClass: classifyWord(key), letterCase: getLetterCase(value, key) };
      lexemes.set(value, lexeme);
    }
    let gap = parts[index - 1] ?? '';
    const start = end + gap.length;
    end = start + value.length;
    if (index === 1) gap = '\n';
    while (runEnd < start) runEnd = reducedRunEnds[runIndex++] ?? text.length;
    const isAfterRun = runEnd === start;
    const isColumnStart =
      gap === ' ' ? isAfterRun : (isAfterRun && gap.endsWith(' ')) || gap.includes('|');
    const { key, wordClass, letterCase } = lexeme;
    words.push({ key, wordClass, letterCase, start, end, gap, isColumnStart });
  }
  return words;
}

export function isLineStart(word: Word | undefined): boolean {
  return word === undefined || (word.gap !== ' ' && word.gap.includes('\n'));
}

export function isSentenceStart(word: Word): boolean {
  return /[.?!\n]/.test(word.gap);
}

/** Returns the index of the first word that starts at or after `textIndex`. */
export function findWordIndex(words: Word[], textIndex: number): number {
  return countLeading(words, ({ start }) => start < textIndex);
}
