import { DATE_SOURCE } from './dates';
import { findNameCandidates, GENERATION_SUFFIXES } from './name-candidates';
import { isName, type NameContext } from './name-evidence';
import type { NormalizedText } from './normalize';
import type { Span } from './span';
import { isLineStart, type Word } from './words';

/** One more word, then the end of the line or a credential. */
const NAME_END_PATTERN = /^ [a-z]+(?:\n|$|, (?:m\.?d|d\.?o|np|pa|dds)\b)/;
/** A statement can name the patient or the clinician after the date of each row. */
const NAME_COLUMN_PATTERN =
  /\b(?:date|dos)[ |]{1,3}(?:patient(?: name)?|name|provider)[ |]{1,3}(?:desc|code|cpt|service|proc|provider)/;
const ROW_DATE_PATTERN = new RegExp(`\\n[ |]{0,2}${DATE_SOURCE}[ |]{1,3}$`);
const CONTEXT_LENGTH = 48;
const MIN_DOCUMENT_LINE_COUNT = 3;

/** Includes `Jr`, and a surname that is ordinary vocabulary, as in `Patient: Ann Doctor`. */
function includesNextWord({ cue, first, fullWords, next, after }: NameContext): boolean {
  if (!next || !/^,? $/.test(next.gap)) return false;
  if (GENERATION_SUFFIXES.has(next.key)) return true;
  const isLastOnLine = NAME_END_PATTERN.test(after) && next.wordClass === 'common';
  const isNameLine = cue === 'person' || isLineStart(first);
  return isNameLine && fullWords.length === 1 && isLastOnLine && next.letterCase !== 'lower';
}

/** Includes a short first name that is also an abbreviation, as in `Pa Houa Xiong`. */
function getNameStart({ cue, first, previous }: NameContext): number {
  if (cue || !previous || first.gap !== ' ' || !isLineStart(previous)) return first.start;
  const isShortName =
    previous.wordClass === 'common' && previous.letterCase === 'title' && previous.key.length === 2;
  return isShortName ? previous.start : first.start;
}

/** Classifies the words inside `spans` as numbers, so that `Austin, TX` is not read as a name. */
function maskWords(words: Word[], spans: Span[]): Word[] {
  const maskedWords = words.slice();
  let index = 0;
  for (const { start, end } of spans) {
    for (let word = words[index]; word && word.start < end; word = words[++index]) {
      if (word.start >= start) maskedWords[index] = { ...word, wordClass: 'number' };
    }
  }
  return maskedWords;
}

/**
 * Finds people's names from the evidence around them, and returns their spans and words.
 * `valueSpans` are the addresses and numbers already found, sorted and disjoint.
 */
export function findNames(
  normalized: NormalizedText,
  allWords: Word[],
  valueSpans: Span[],
): { spans: Span[]; nameWords: Word[] } {
  const { text, lowerCaseText } = normalized;
  const words = maskWords(allWords, valueSpans);
  const valueStarts = new Set(valueSpans.map((span) => span.start));
  const spans: Span[] = [];
  const nameWords: Word[] = [];
  const isInDocument = text.split('\n', MIN_DOCUMENT_LINE_COUNT).length === MIN_DOCUMENT_LINE_COUNT;
  const hasCapitals = text !== lowerCaseText;
  const hasNameColumn = NAME_COLUMN_PATTERN.test(lowerCaseText);
  const candidates = findNameCandidates(normalized, words);
  for (const { startIndex, endIndex, cue } of candidates) {
    const first = words[startIndex];
    const last = words[endIndex - 1];
    const next = words[endIndex];
    if (!first || !last) continue;
    const fullWords = words.slice(startIndex, endIndex).filter((word) => word.key.length > 1);
    const isNameCell =
      hasNameColumn &&
      ROW_DATE_PATTERN.test(
        lowerCaseText.slice(Math.max(0, first.start - CONTEXT_LENGTH), first.start),
      );
    const context: NameContext = {
      cue: isNameCell ? 'person' : cue,
      first,
      fullWords,
      initialCount: endIndex - startIndex - fullWords.length,
      previous: words[startIndex - 1],
      next,
      after: lowerCaseText.slice(last.end, last.end + CONTEXT_LENGTH),
      originalAfter: text.slice(last.end, last.end + CONTEXT_LENGTH),
      precedesIdentifier: next !== undefined && valueStarts.has(next.start),
      isInDocument,
      hasCapitals,
    };
    if (!isName(context)) continue;
    const end = next && includesNextWord(context) ? next.end : last.end;
    spans.push({ start: getNameStart(context), end, kind: 'NAME' });
    nameWords.push(...fullWords);
  }
  return { spans, nameWords };
}
