import { classifyWord, type WordClass } from './lexicon/classify-word';
import { LETTER } from './normalize';

export type LetterCase = 'lower' | 'title' | 'upper';
type Lexeme = { key: string; wordClass: WordClass; letterCase: LetterCase };

export type Word = Lexeme & {
  start: number;
  end: number;
  /** The text between the previous word and this one; a line break for the first word. */
  gap: string;
};

/** An apostrophe stays inside `O'Brien` and `don't`; the possessive `'s` does not. */
const WORD_PATTERN = new RegExp(`[${LETTER}\\d]+(?:'(?![sS]\\b)[${LETTER}]+)?`, 'g');

function getLetterCase(value: string): LetterCase {
  if (value === value.toUpperCase()) return 'upper';
  return value === value.toLowerCase() ? 'lower' : 'title';
}

/** Splits normalized `text` into classified words. `key` is the word in lower case. */
export function splitWords(text: string): Word[] {
  const lexemes = new Map<string, Lexeme>();
  const words: Word[] = [];
  let previousEnd = 0;
  for (const value of text.match(WORD_PATTERN) ?? []) {
    let lexeme = lexemes.get(value);
    if (lexeme === undefined) {
      const key = value.toLowerCase();
      lexeme = { key, wordClass: classifyWord(key), letterCase: getLetterCase(value) };
      lexemes.set(value, lexeme);
    }
    const start = text.indexOf(value, previousEnd);
    const gap = previousEnd === 0 ? '\n' : text.slice(previousEnd, start);
    previousEnd = start + value.length;
    const { key, wordClass, letterCase } = lexeme;
    words.push({ key, wordClass, letterCase, start, end: previousEnd, gap });
  }
  return words;
}

export function isLineStart(word: Word | undefined): boolean {
  return word === undefined || word.gap.includes('\n');
}

export function isSentenceStart(word: Word): boolean {
  return /[.?!\n]/.test(word.gap);
}
