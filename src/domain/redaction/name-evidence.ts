import { isDistinctive } from './lexicon/classify-word';
import { THING_LABEL_PATTERN, type NameCue } from './name-cues';
import { AUXILIARY_NAMES, DETERMINERS, isUsedAsName } from './name-words';
import { isLineStart, isSentenceStart, type Word } from './words';

/** A name candidate with its surroundings. */
export type NameContext = {
  cue: NameCue | undefined;
  first: Word;
  /** The words of the candidate other than initials. */
  fullWords: Word[];
  initialCount: number;
  previous: Word | undefined;
  next: Word | undefined;
  /** The text that follows the candidate, in lower case and in its original case. */
  after: string;
  originalAfter: string;
  /** Whether an address, birth date or number follows directly. */
  precedesIdentifier: boolean;
  isInDocument: boolean;
  hasCapitals: boolean;
};

const ORGANIZATION_PATTERN =
  /^(?:'s)?(?: (?:&|[a-z]+)){0,3}? (?:hospital|clinic|center|health(?:care)?|medical|medicine|group|associates|pharmacy|insurance|plan|mutual|imaging|radiology|lab(?:s|oratory|oratories)?|care|services|university|institute|partners|physicians|inc|llc|company|drugs|advantage|[hpe][mp]o)\b(?! ?(?:[a-z]+ ?){0,2}[:#])/;
const EPONYM_PATTERN =
  /^(?:'s)? (?:disease|syndrome|palsy|disorder|lymphoma|sarcoma|esophagus|cyst|fracture|procedure|reflex|monitor|catheter|drain|act|county)\b|^ surgery/;
const CREDENTIAL_PATTERN =
  /^(?:,? (?:m\.?d|d\.o|r\.?n|ph\.?d|psy\.?d|pa-c|f?np|aprn|crna|lcsw|lmft|lpc|dds|dmd|dpm|dpt|pharmd|esq|jr|sr|iii)|, (?:do|pa|pt|od|dc))\b(?! (?:you|i|we|not)\b)/;
const PERSONAL_DETAIL_PATTERN =
  /^(?:,? \(?(?:dob|d\.o\.b|date of birth|born|age \d|mrn|member id|relationship:|acct|(?:account|reference|claim) (?:n[ou]|#))|, you(?:r (?:claim|appeal|bill|account|payment|request))?\b| \((?:self|spouse|son|daughter|child|dependent|subscriber)\)|,? \(?my (?:son|daughter|child|wife|husband)|[.,] s?he\b|'s (?:therap|doctor|claim|appointment|visit|school|mother|father|mom|dad|surgery|plan|insurance|bill))/;
const LABEL_PATTERN = /^ (?:[a-z]+ ){0,2}[a-z]+ ?[:#]|^ (?:\||page \d|this is not a bill)/;
const TABLE_CELL_PATTERN = /^\n(?:\$|\d+(?:\n|[.,]\d))/;
/** A code or amount follows an abbreviated service such as `Hep B Surf Ag`. */
const LINE_ITEM_END_PATTERN = /^(?: \w+){0,3}?[ \n](?:\w\d{4}\b|\$|[\d,]+\.\d\d)/;
const VERB_PATTERN = /^(?:is|was|has|had|needs?|takes)$/;
const MONTH_NAMES = new Set(['april', 'may', 'june', 'august', 'jan']);
/** Shorter capitalized words are abbreviations as often as names. */
const MIN_UNLISTED_NAME_LENGTH = 3;

function hasDistinctiveWord({ fullWords }: NameContext): boolean {
  return fullWords.some(({ wordClass }) => isDistinctive(wordClass));
}

function hasGivenName({ fullWords }: NameContext): boolean {
  return fullWords.some(({ wordClass }) => wordClass === 'given');
}

function isListedFullName({ first, fullWords }: NameContext): boolean {
  const isListed = ({ wordClass }: Word): boolean => ['given', 'surname'].includes(wordClass);
  return fullWords.length > 1 && first.key !== 'st' && fullWords.some(isListed);
}

/** `Klaus Medical Center` and `St. Luke's Hospital`, but not `Emma needs medical care`. */
function isOrganization(context: NameContext): boolean {
  const { first, after, originalAfter } = context;
  const suffix = ORGANIZATION_PATTERN.exec(after)?.[0];
  if (suffix === undefined) return false;
  if (first.key === 'st') return true;
  if (first.letterCase === 'title') {
    return !/ (?!and )[a-z]/.test(originalAfter.slice(0, suffix.length));
  }
  return !hasGivenName(context) || /^ [a-z]+$/.test(suffix);
}

/** `Will Kesimpta be covered?` */
function isQuestionOpening({ first, next }: NameContext): boolean {
  return AUXILIARY_NAMES.has(first.key) && isSentenceStart(first) && next?.gap === ' ';
}

/** `Will Bishop` and `me and Bob`, but not `in May` or `the Bill`. */
function isAmbiguousGivenName({ first, fullWords, next, previous }: NameContext): boolean {
  if (first.wordClass !== 'ambiguousGiven' || first.letterCase === 'lower') return false;
  if (fullWords.length === 1) {
    const isInSentence = first.gap === ' ' && previous?.letterCase === 'lower';
    if (!isInSentence || MONTH_NAMES.has(first.key) || DETERMINERS.has(previous.key)) return false;
    return isUsedAsName(first, previous, next);
  }
  return first.letterCase === 'title' || isLineStart(first);
}

function isIntroducedName({ first, fullWords, previous, next }: NameContext): boolean {
  if (first.letterCase === 'title' || first.wordClass === 'surname') return true;
  // Capitals stand out only where the surrounding text has none.
  if (first.letterCase === 'upper' && previous?.letterCase !== 'upper') return fullWords.length > 1;
  const isUnlistedPair =
    fullWords.length > 1 && fullWords.every(({ wordClass }) => isDistinctive(wordClass));
  if (isUnlistedPair) return true;
  if (first.gap.includes(',') && next?.gap.includes(',')) return true;
  // `your doctor (max allowed)`
  if (first.gap.includes('(') && next?.gap === ' ') return false;
  if (first.wordClass === 'ambiguousGiven') return !AUXILIARY_NAMES.has(first.key);
  // `my son kenzo needs`: an unknown word between a relation and a verb.
  return first.wordClass === 'unknown' && VERB_PATTERN.test(next?.key ?? '');
}

/** Two or more capitalized words inside a sentence: `services for Perpetua Lindqvist on`. */
function isProperNounInSentence({ first, fullWords, previous, next }: NameContext): boolean {
  const isInSentence =
    (/^,? $/.test(first.gap) && previous?.letterCase === 'lower') ||
    (next?.gap === ' ' && next.letterCase === 'lower');
  const longWords = fullWords.filter(
    ({ key, gap }, index) =>
      key.length >= MIN_UNLISTED_NAME_LENGTH && (index === 0 || !/[-,]/.test(gap)),
  );
  return isInSentence && first.letterCase !== 'lower' && longWords.length > 1;
}

/** Capitalized words outside the vocabulary, after a label that no cue lists: `Payor of record:`. */
function isLabelledProperNoun({ first, fullWords, previous }: NameContext): boolean {
  if (!first.gap.includes(':') || first.letterCase === 'lower') return false;
  const label = previous?.key ?? '';
  if (label === 'name' || THING_LABEL_PATTERN.test(label)) return false;
  return fullWords.every(({ wordClass, gap }) => isDistinctive(wordClass) && gap !== '-');
}

/** A candidate that fills its line, or its column of the line. */
function isStandaloneName(context: NameContext): boolean {
  const { first, next, initialCount, after, isInDocument, hasCapitals } = context;
  if (!isLineStart(first) || !(isLineStart(next) || LABEL_PATTERN.test(after))) return false;
  if (initialCount > 0) return true;
  // Two unknown words alone in a form field or a table cell are more often a drug or a procedure.
  const isCapitalized = first.letterCase !== 'lower' || !hasCapitals;
  return isInDocument && isCapitalized && !TABLE_CELL_PATTERN.test(after);
}

/** A name of several words, none of them in the name lists, that no label announces. */
function isUnlistedFullName(context: NameContext): boolean {
  const { cue, first, fullWords, initialCount, after, precedesIdentifier } = context;
  if (fullWords.length < 2) return false;
  if (precedesIdentifier || cue === 'subject') return true;
  if (!hasDistinctiveWord(context)) return false;
  const isInitialDistinct =
    first.letterCase === 'title' || fullWords.some(({ gap }, index) => index > 0 && gap === '. ');
  const hasMiddleInitial =
    initialCount > 0 && isInitialDistinct && !LINE_ITEM_END_PATTERN.test(after);
  return (
    hasMiddleInitial ||
    isLabelledProperNoun(context) ||
    isProperNounInSentence(context) ||
    isStandaloneName(context)
  );
}

/** A capitalized word set off at the end of an exclamation: `Good news, Thandeka!` */
function isVocative(context: NameContext): boolean {
  const { first, after } = context;
  return (
    first.gap === ', ' &&
    first.letterCase === 'title' &&
    after.startsWith('!') &&
    hasDistinctiveWord(context)
  );
}

/** Decides from the strongest evidence down. */
export function isName(context: NameContext): boolean {
  const { cue, first, fullWords, initialCount, after, previous, next } = context;
  if (cue === 'person') return fullWords.length > 0 || initialCount > 1;
  if (fullWords.length === 0) return false;
  // `Provider May Bill You`
  if (AUXILIARY_NAMES.has(first.key) && fullWords[1]?.key === 'bill') return false;
  if (CREDENTIAL_PATTERN.test(after)) return first.letterCase !== 'lower' || fullWords.length > 1;
  if (cue === undefined && EPONYM_PATTERN.test(after)) return false;
  if (isListedFullName(context)) return true;
  if (cue !== 'prose' && isOrganization(context)) return false;
  if (cue === undefined && !hasGivenName(context) && isQuestionOpening(context)) return false;
  if (hasGivenName(context) || isAmbiguousGivenName(context)) return previous?.key !== 'st';
  if (cue === 'party') return hasDistinctiveWord(context) || next?.gap !== ' ';
  if (cue === 'prose' && isIntroducedName(context)) return true;
  if (first.letterCase !== 'lower' && PERSONAL_DETAIL_PATTERN.test(after)) return true;
  return isVocative(context) || isUnlistedFullName(context);
}
