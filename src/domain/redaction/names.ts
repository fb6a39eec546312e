import { findNameCandidates, GENERATION_SUFFIXES, type NameCandidate } from './name-candidates';
import { findNameCues } from './name-cues';
import type { NormalizedText } from './normalize';
import type { Span } from './span';
import { isLineStart, type Word } from './words';

/** A candidate with its surroundings. */
type NameContext = {
  cue: NameCandidate['cue'];
  first: Word;
  /** The words of the candidate other than initials. */
  fullWords: Word[];
  initialCount: number;
  previous: Word | undefined;
  next: Word | undefined;
  /** The lower-case text that follows the candidate. */
  after: string;
  precedesIdentifier: boolean;
  isInDocument: boolean;
};

const CONTEXT_LENGTH = 48;
const MIN_DOCUMENT_LINE_COUNT = 3;
const ORGANIZATION_PATTERN =
  /^(?:'s)?(?: (?:and|&|[a-z]+)){0,3}? (?:hospital|clinic|center|health(?:care)?|medical|medicine|group|associates|pharmacy|insurance|plan|mutual|imaging|radiology|lab(?:s|oratory|oratories)?|care|services|university|institute|partners|physicians|inc|llc|company|advantage|[hpe][mp]o)\b(?! ?(?:[a-z]+ ?){0,2}[:#])/;
const EPONYM_PATTERN =
  /^(?:'s)? (?:disease|syndrome|palsy|disorder|lymphoma|sarcoma|esophagus|cyst|fracture|procedure|reflex|monitor|catheter|act|county)\b|^ surgery/;
const CREDENTIAL_PATTERN =
  /^(?:,? (?:m\.?d|d\.o|r\.?n|ph\.?d|psy\.?d|pa-c|f?np|aprn|crna|lcsw|lmft|lpc|dds|dmd|dpm|dpt|esq|jr|sr|iii)|, (?:do|pa|pt|od|dc))\b(?! (?:you|i|we|not)\b)/;
const PERSONAL_DETAIL_PATTERN =
  /^(?:,? \(?(?:dob|d\.o\.b|date of birth|born|age \d|mrn|member id|acct|account (?:n|#))|, you\b|,? \(?my (?:son|daughter|child|wife|husband)|'s (?:therap|doctor|claim|appointment|visit|school|mother|father|mom|dad|surgery|plan|insurance|bill))/;
const LABEL_PATTERN = /^ (?:[a-z]+ ){0,2}[a-z]+ ?[:#]/;
const TABLE_CELL_PATTERN = /^\n(?:\$|\d+(?:\n|[.,]\d))/;

function isDistinctive({ wordClass }: Word): boolean {
  return wordClass === 'given' || wordClass === 'unknown';
}

function hasGivenName({ fullWords }: NameContext): boolean {
  return fullWords.some(({ wordClass }) => wordClass === 'given');
}

/** `Will Bishop` and `Grace Okafor`, but not `Will Ozempic help` or `will cover`. */
function isAmbiguousFullName({ first, fullWords, next, previous }: NameContext): boolean {
  if (first.wordClass !== 'ambiguousGiven' || first.letterCase === 'lower') return false;
  const isQuestion =
    ['will', 'may'].includes(first.key) &&
    (previous === undefined || /[.?!\n]/.test(first.gap)) &&
    next?.gap === ' ';
  const isPlainCapitals = first.letterCase === 'upper' && !isLineStart(first);
  return fullWords.length > 1 && !isQuestion && !isPlainCapitals;
}

/** Whether the candidate fills its line, or its column of the line. */
function isStandalone({ first, next, after }: NameContext): boolean {
  const endsColumn = isLineStart(next) || LABEL_PATTERN.test(after) || after.startsWith(' |');
  return isLineStart(first) && endsColumn;
}

function isStandaloneName(context: NameContext): boolean {
  const { first, fullWords, initialCount, after, isInDocument } = context;
  if (fullWords.length < 2 || !isStandalone(context) || !fullWords.some(isDistinctive))
    return false;
  if (initialCount > 0) return true;
  // Two unknown words alone in a form field are more often a drug or a procedure.
  return isInDocument && first.letterCase !== 'lower' && !TABLE_CELL_PATTERN.test(after);
}

function isIntroducedName({ first, fullWords, previous, next }: NameContext): boolean {
  if (first.letterCase === 'title') return true;
  // Capitals stand out only where the surrounding text has none.
  if (first.letterCase === 'upper' && previous?.letterCase !== 'upper') return fullWords.length > 1;
  if (first.gap.includes(',') && next?.gap.includes(',')) return true;
  const isAuxiliary = first.key === 'will' || first.key === 'may';
  if (first.wordClass === 'ambiguousGiven') return !isAuxiliary;
  // `my son kenzo needs`: an unknown word between a relation and a verb.
  return first.wordClass === 'unknown' && /^(?:is|was|has|had|needs?|takes)$/.test(next?.key ?? '');
}

function isName(context: NameContext): boolean {
  const { cue, first, fullWords, initialCount, after, previous } = context;
  if (cue === 'person') return fullWords.length > 0 || initialCount > 1;
  if (fullWords.length === 0) return false;
  if (CREDENTIAL_PATTERN.test(after)) return first.letterCase !== 'lower' || fullWords.length > 1;

  const isGivenAndSurname = hasGivenName(context) && fullWords.length > 1;
  if (cue === undefined && EPONYM_PATTERN.test(after)) return false;
  if (isGivenAndSurname) return true;
  const isCapitalizedPhrase = context.next?.letterCase !== 'lower' || first.letterCase === 'lower';
  if (cue !== 'prose' && isCapitalizedPhrase && ORGANIZATION_PATTERN.test(after)) {
    return context.precedesIdentifier && fullWords.length > 1;
  }
  if (hasGivenName(context) || isAmbiguousFullName(context)) return previous?.key !== 'st';
  if (cue === 'party') return fullWords.some(isDistinctive) || context.next?.gap !== ' ';
  if (cue === 'prose' && isIntroducedName(context)) return true;
  if (first.letterCase !== 'lower' && PERSONAL_DETAIL_PATTERN.test(after)) return true;
  if (fullWords.length > 1 && context.precedesIdentifier) return true;
  // `Adaeze N. Okonkwo` in running text.
  if (fullWords.length > 1 && initialCount > 0 && first.letterCase === 'title') return true;
  return isStandaloneName(context);
}

/** Includes `Jr`, and a surname that is ordinary vocabulary, as in `Patient: Ann Doctor`. */
function includesNextWord({ cue, fullWords, next, after }: NameContext): boolean {
  if (!next || !/^,? $/.test(next.gap)) return false;
  if (GENERATION_SUFFIXES.has(next.key)) return true;
  const isLastOnLine = /^ [a-z]+(?:\n|$)/.test(after);
  return cue === 'person' && fullWords.length === 1 && isLastOnLine && next.letterCase !== 'lower';
}

/** Classifies the words inside `spans` as numbers, so that `Austin, TX` is not read as a name. */
function maskWords(words: Word[], spans: Span[]): Word[] {
  let spanIndex = 0;
  return words.map((word) => {
    while ((spans[spanIndex]?.end ?? Infinity) <= word.start) spanIndex += 1;
    const isMasked = (spans[spanIndex]?.start ?? Infinity) <= word.start;
    return isMasked && word.wordClass !== 'number' ? { ...word, wordClass: 'number' } : word;
  });
}

/**
 * Finds people's names from the evidence around them, and returns their spans and words.
 * `valueSpans` are the addresses and numbers already found, sorted and disjoint.
 */
export function findNames(
  { text, lowerCaseText }: NormalizedText,
  allWords: Word[],
  valueSpans: Span[],
): { spans: Span[]; nameWords: Word[] } {
  const words = maskWords(allWords, valueSpans);
  const valueStarts = new Set(valueSpans.map((span) => span.start));
  const spans: Span[] = [];
  const nameWords: Word[] = [];
  const isInDocument = text.split('\n', MIN_DOCUMENT_LINE_COUNT).length === MIN_DOCUMENT_LINE_COUNT;
  const candidates = findNameCandidates(words, findNameCues(text, lowerCaseText));
  for (const { startIndex, endIndex, cue } of candidates) {
    const [first, last, next] = [words[startIndex], words[endIndex - 1], words[endIndex]];
    if (!first || !last) continue;
    const fullWords = words.slice(startIndex, endIndex).filter((word) => word.key.length > 1);
    const context: NameContext = {
      cue,
      first,
      fullWords,
      initialCount: endIndex - startIndex - fullWords.length,
      previous: words[startIndex - 1],
      next,
      after: lowerCaseText.slice(last.end, last.end + CONTEXT_LENGTH),
      precedesIdentifier: next !== undefined && valueStarts.has(next.start),
      isInDocument,
    };
    if (!isName(context)) continue;
    const end = next && includesNextWord(context) ? next.end : last.end;
    spans.push({ start: first.start, end, kind: 'NAME' });
    nameWords.push(...fullWords);
  }
  return { spans, nameWords };
}
