import { DATE_SOURCE } from './dates';
import { isColumnStart } from './fields';
import { findNameCandidates, type NameCandidate } from './name-candidates';
import { isAnchoredName, isName, type NameContext } from './name-evidence';
import { extendCandidate } from './name-extent';
import type { NormalizedText } from './normalize';
import type { Span } from './span';
import type { Word } from './words';

/** A statement can name the patient or the clinician after the date of each row. */
const NAME_COLUMN_PATTERN =
  /\b(?:date|dos)[ |]{1,3}(?:patient(?: name)?|name|provider)[ |]{1,3}(?:desc|code|cpt|service|proc|provider)/;
/** A family's ledger names the patient between the description and the amount of each row. */
const LATE_NAME_COLUMN_PATTERN =
  /description[ |]{1,3}patient(?:(?:'s)? name)?[ |]{1,3}(?:charge|fee|amount)/;
const ROW_AMOUNT_PATTERN = /^[ |]{1,3}[$(-]{0,2}[\d,]+\.\d\d/;
const ROW_DATE_PATTERN = new RegExp(`\\n[ |]{0,2}${DATE_SOURCE}[ |]{1,3}$`);
const CONTEXT_LENGTH = 48;
const MIN_DOCUMENT_LINE_COUNT = 3;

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

/** Returns a function that describes the surroundings of a candidate among `words`. */
function createContextReader(
  normalized: NormalizedText,
  words: Word[],
  valueSpans: Span[],
): (candidate: NameCandidate) => NameContext | undefined {
  const { text, lowerCaseText } = normalized;
  const valueKindsByStart = new Map(valueSpans.map(({ start, kind }) => [start, kind]));
  const valueEnds = new Set(valueSpans.map((span) => span.end));
  const isInDocument = text.split('\n', MIN_DOCUMENT_LINE_COUNT).length === MIN_DOCUMENT_LINE_COUNT;
  const hasCapitals = text !== lowerCaseText;
  const hasNameColumn = NAME_COLUMN_PATTERN.test(lowerCaseText);
  const hasLateNameColumn = LATE_NAME_COLUMN_PATTERN.test(lowerCaseText);
  return ({ startIndex, endIndex, cue }) => {
    const first = words[startIndex];
    const last = words[endIndex - 1];
    if (!first || !last) return undefined;
    const previous = words[startIndex - 1];
    const next = words[endIndex];
    const fullWords = words.slice(startIndex, endIndex).filter((word) => word.key.length > 1);
    const isNameCell =
      hasNameColumn &&
      ROW_DATE_PATTERN.test(
        lowerCaseText.slice(Math.max(0, first.start - CONTEXT_LENGTH), first.start),
      );
    const after = lowerCaseText.slice(last.end, last.end + CONTEXT_LENGTH);
    const isLateNameCell =
      hasLateNameColumn &&
      (previous?.wordClass !== 'number' || first.gap.includes(')')) &&
      isColumnStart(normalized, first) &&
      ROW_AMOUNT_PATTERN.test(after);
    return {
      cue: isNameCell || isLateNameCell ? 'person' : cue,
      first,
      fullWords,
      initialCount: endIndex - startIndex - fullWords.length,
      previous,
      next,
      after,
      originalAfter: text.slice(last.end, last.end + CONTEXT_LENGTH),
      followsIdentifier: previous !== undefined && valueEnds.has(previous.end),
      nextValueKind: next && valueKindsByStart.get(next.start),
      isInDocument,
      hasCapitals,
    };
  };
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
  const words = maskWords(allWords, valueSpans);
  const readContext = createContextReader(normalized, words, valueSpans);
  const spans: Span[] = [];
  const nameWords: Word[] = [];
  for (const candidate of findNameCandidates(normalized, words)) {
    const context = readContext(candidate);
    if (!context) continue;
    const extended = extendCandidate(normalized, words, { ...candidate, cue: context.cue });
    const foundWords = words.slice(extended.startIndex, extended.endIndex);
    if (!isName(context)) {
      const isExtended = foundWords.length > candidate.endIndex - candidate.startIndex;
      const extendedContext = isExtended ? readContext(extended) : undefined;
      if (!extendedContext || !isAnchoredName(extendedContext)) continue;
    }
    spans.push({
      start: foundWords[0]?.start ?? 0,
      end: foundWords.at(-1)?.end ?? 0,
      kind: 'NAME',
    });
    nameWords.push(...foundWords.filter((word) => word.key.length > 1));
  }
  return { spans, nameWords };
}
