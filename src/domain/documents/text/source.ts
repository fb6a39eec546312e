import { normalizeDates } from './dates';
import { pairLabels } from './label-rows';
import { memoize } from './memoize';
import { joinHyphenatedWords, repairWords, splitJoinedWords } from './vocabulary';

/** Names, numbers and dates are searched for in this many leading characters: about three pages. */
const FRONT_MATTER_LENGTH = 8_000;

/** In `$3,60064`, the thousands separator shows where the decimal point was. */
const LOST_POINT_PATTERN = /(\$\d{1,3}(?:,\d{3}){1,2})(\d\d)\b(?![.,]\d)/g;
/** A fixed-width printer leaves so much space around the point that the cents become a line. */
const DETACHED_CENTS_PATTERN = /^(\d{1,3}(?:,\d{3})?)\n{1,2}(\d\d-?)$/gm;

/** The Spanish half of a bilingual label. */
const TRANSLATED_LABEL_PATTERN =
  / ?\/ ?(?:fecha|nombre|n[uú]m|reclam|cuenta|paciente|vence)[^:\n\d]{0,30}:/gi;

/** An amount, a code or a date alone on its line, which needs no repair. */
const NUMBER_CELL_PATTERN = /^\$?\d+(?:[.,-]\d+){0,3}$/;

export type SourceLine = {
  /** Trimmed, with single spaces and no table rules. */
  text: string;
  /** With the original gaps and table rules, which separate cells. */
  layout: string;
};

export type Source = {
  /** No line is empty. */
  lines: SourceLine[];
  /** The lines' `text`, joined by `\n`. */
  text: string;
  frontMatter: string;
};

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\r\n?|[\f\v\u0085\u2028\u2029]/g, '\n')
    .replace(/[\u00ad\u200b-\u200f\ufeff]|\*\*/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’`]/g, "'")
    .replace(/[│┃║¦]/g, '|')
    .replace(LOST_POINT_PATTERN, '$1.$2');
}

function joinDetachedCents(text: string): string {
  return text.includes('\n00\n') ? text.replace(DETACHED_CENTS_PATTERN, '$1.$2') : text;
}

/** Returns null for a line that is empty or only a rule. */
function createLine(rawLine: string): SourceLine | null {
  if (NUMBER_CELL_PATTERN.test(rawLine)) return { text: rawLine, layout: rawLine };
  if (!/[a-z\d]|^\s{0,80}--?\s{0,80}$/i.test(rawLine)) return null;
  const layout = repairWords(rawLine);
  const hasLeaders = layout.includes('...') || layout.includes('__');
  const text = (hasLeaders ? layout.replace(/\.{3,}|_{2,}/g, ' ') : layout)
    .replace(/[\s|]{2,}|[\t|]/g, ' ')
    .trim();
  return { text, layout };
}

/** Normalizes the spelling of `rawText`, so that each parser handles one spelling. */
export function createSource(rawText: string): Source {
  const joinedText = joinDetachedCents(
    joinHyphenatedWords(splitJoinedWords(normalizeCharacters(rawText))),
  );
  const lines = normalizeDates(joinedText)
    .split('\n')
    .map(memoize(createLine))
    .filter((line) => line !== null);
  const text = lines.map((line) => line.text).join('\n');
  const frontLines = text
    .slice(0, FRONT_MATTER_LENGTH)
    .replace(TRANSLATED_LABEL_PATTERN, ':')
    .split('\n');
  return { lines, text, frontMatter: pairLabels(frontLines).join('\n') };
}

/** Returns the first capture group of the first of `patterns` that matches `text`. */
export function findFirstCapture(text: string, patterns: readonly RegExp[]): string | undefined {
  for (const pattern of patterns) {
    const capture = pattern.exec(text)?.[1];
    if (capture) return capture;
  }
  return undefined;
}
