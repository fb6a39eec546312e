import { isDistinctive } from './lexicon/classify-word';
import { DATE_SOURCE } from './dates';
import { findNameCandidates, FUNCTION_WORD_NAMES, type NameCandidate } from './name-candidates';
import { findNameCells } from './name-cells';
import { isName, type NameContext } from './name-evidence';
import { isJoined, widenName } from './name-extent';
import type { NormalizedText } from './normalize';
import type { Span } from './span';
import type { Word } from './words';

/** A statement can name the patient or the clinician after the date of each row. */
const NAME_COLUMN_PATTERN =
  /\b(?:date|dos)[ \n|]{1,3}(?:(?:patient|pt|member|provider|doctor|dr|name)[ \n|]{1,3}){1,3}(?:desc|code|cpt|service|proc|tooth|provider)/;
/** A family's ledger names the patient between the description and the amount of each row. */
const LATE_NAME_COLUMN_PATTERN =
  /description[ |]{1,3}patient(?:(?:'s)? name)?[ |]{1,3}(?:charge|fee|amount)/;
const ROW_AMOUNT_PATTERN = /^[ |]{1,3}[$(-]{0,2}[\d,]+\.\d\d/;
const ROW_DATE_PATTERN = new RegExp(`\\n[ |]{0,2}${DATE_SOURCE}[ \n|]{1,3}$`);
/** The second of two name columns lies between a name and the row's code. */
const ROW_NAME_PATTERN = new RegExp(`\\n[ |]{0,2}${DATE_SOURCE}[a-z ,|-]+$`);
const ROW_CODE_PATTERN = /^[ |]{1,3}\w\d{4}\b/;
const CONTEXT_LENGTH = 48;
const MIN_DOCUMENT_LINE_COUNT = 3;

/** Classifies the words inside `spans` as numbers, so that `Austin, TX` is not read as a name. */
function maskWords(words: Word[], spans: Span[]): Word[] {
  const maskedWords = words.slice();
  let index = 0;
  for (const { start, end } of spans) {
    for (let word = words[index]; word && word.start < end; word = words[++index]) {
      if (word.start < start || word.wordClass === 'number') continue;
      maskedWords[index] = { ...word, wordClass: 'number' };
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
  const hasServices = /desc|service|item|drug|charge|code|cpt/.test(lowerCaseText);
  const hasNameColumn = NAME_COLUMN_PATTERN.test(lowerCaseText);
  const hasLateNameColumn = LATE_NAME_COLUMN_PATTERN.test(lowerCaseText);
  return ({ startIndex, endIndex, cue }) => {
    const first = words[startIndex];
    const last = words[endIndex - 1];
    if (!first || !last) return undefined;
    const previous = words[startIndex - 1];
    const next = words[endIndex];
    const fullWords = words.slice(startIndex, endIndex).filter((word) => word.key.length > 1);
    const before = lowerCaseText.slice(Math.max(0, first.start - CONTEXT_LENGTH), first.start);
    const after = lowerCaseText.slice(last.end, last.end + CONTEXT_LENGTH);
    const isNameCell =
      hasNameColumn &&
      (ROW_DATE_PATTERN.test(before) ||
        (first.isColumnStart && ROW_CODE_PATTERN.test(after) && ROW_NAME_PATTERN.test(before)));
    const isLateNameCell =
      hasLateNameColumn &&
      (previous?.wordClass !== 'number' || first.gap.includes(')')) &&
      first.isColumnStart &&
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
      hasServices,
    };
  };
}

/** Whether a word of a name identifies it elsewhere, unlike an initial or `of`. */
function isRepeatable({ key, wordClass }: Word): boolean {
  return key.length > 1 && (wordClass !== 'function' || FUNCTION_WORD_NAMES.has(key));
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
  const ranges = findNameCells(normalized, words, valueSpans);
  const isInNameCell = new Uint8Array(words.length);
  for (const [start, end] of ranges) {
    // The name can continue past its cell: after a final initial, or into `Dear Ann Lee Key:`.
    const next = words[end];
    const mayContinue =
      words[end - 1]?.wordClass === 'initial' ||
      (next !== undefined && isJoined(words, end) && isDistinctive(next.wordClass));
    if (!mayContinue) isInNameCell.fill(1, start, end);
  }
  for (const candidate of findNameCandidates(normalized, words, isInNameCell)) {
    const context = readContext(candidate);
    if (context && isName(context)) ranges.push(widenName(words, candidate, context.cue));
  }
  return {
    spans: ranges.map((range) => ({
      start: words[range[0]]?.start ?? 0,
      end: words[range[1] - 1]?.end ?? 0,
      kind: 'NAME',
    })),
    nameWords: ranges.flatMap((range) => words.slice(range[0], range[1])).filter(isRepeatable),
  };
}
