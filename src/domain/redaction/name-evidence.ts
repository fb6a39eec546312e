import { isDistinctive } from './lexicon/classify-word';
import { THING_LABEL_PATTERN, type NameCue } from './name-cues';
import {
  CREDENTIAL_PATTERN,
  DOSE_PATTERN,
  DRUG_VERB_PATTERN,
  EPONYM_PATTERN,
  LABEL_PATTERN,
  LINE_ITEM_END_PATTERN,
  MONTH_NAMES,
  NAME_PREPOSITION_PATTERN,
  ORGANIZATION_PATTERN,
  PERSONAL_DETAIL_PATTERN,
  PERSONAL_PREDICATE_PATTERN,
  TABLE_CELL_PATTERN,
  VERB_PATTERN,
} from './name-patterns';
import { AUXILIARY_NAMES, DETERMINERS, isUsedAsName } from './name-words';
import type { IdentifierKind } from './placeholders';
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
  /** Whether an address, birth date or number comes directly before. */
  followsIdentifier: boolean;
  /** The kind of the address, birth date or number that follows directly. */
  nextValueKind: IdentifierKind | undefined;
  isInDocument: boolean;
  hasCapitals: boolean;
  /** Whether the text has a word that heads a list of services or drugs. */
  hasServices: boolean;
};

/** Shorter capitalized words are abbreviations as often as names. */
const MIN_UNLISTED_NAME_LENGTH = 3;

function hasDistinctiveWord({ fullWords }: NameContext): boolean {
  return fullWords.some(({ wordClass }) => isDistinctive(wordClass));
}

/** In a document without any capital, lower case says nothing against a name. */
function isCapitalized({ first, isInDocument, hasCapitals }: NameContext): boolean {
  return first.letterCase !== 'lower' || (isInDocument && !hasCapitals);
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

/** Where all words are capitalized, the words on both sides show a sentence: `FOR ABENA ADJEI ON`. */
function isInUpperCaseSentence({ first, fullWords, previous, next, after }: NameContext): boolean {
  if (first.letterCase !== 'upper') return false;
  const precedesVerb = next?.gap === ' ' && VERB_PATTERN.test(next.key);
  const endsPhrase = next?.gap !== ' ' || next.wordClass === 'function';
  const followsPreposition = endsPhrase && NAME_PREPOSITION_PATTERN.test(previous?.key ?? '');
  if (!precedesVerb && !followsPreposition) return false;
  return (
    fullWords.every(({ wordClass }) => isDistinctive(wordClass)) &&
    !LINE_ITEM_END_PATTERN.test(after)
  );
}

/** Two or more capitalized words inside a sentence: `services for Perpetua Lindqvist on`. */
function isProperNounInSentence(context: NameContext): boolean {
  const { first, fullWords, previous, next, after } = context;
  const longWords = fullWords.filter(
    ({ key, gap }, index) =>
      key.length >= MIN_UNLISTED_NAME_LENGTH && (index === 0 || !/[-,]/.test(gap)),
  );
  if (first.letterCase === 'lower' || longWords.length < 2) return false;
  if (DRUG_VERB_PATTERN.test(previous?.key ?? '') || DOSE_PATTERN.test(after)) return false;
  return (
    (/^,? $/.test(first.gap) && previous?.letterCase === 'lower') ||
    (next?.gap === ' ' && next.letterCase === 'lower') ||
    isInUpperCaseSentence(context)
  );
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
  const { first, next, initialCount, after, isInDocument } = context;
  // A charge code precedes a service, as an account number precedes a name.
  const startsField = isLineStart(first) || (context.followsIdentifier && first.gap.includes('|'));
  if (context.followsIdentifier && !context.hasServices && isCapitalized(context)) return true;
  if (!startsField || !(isLineStart(next) || LABEL_PATTERN.test(after))) return false;
  if (initialCount > 0) return true;
  // Two unknown words alone in a form field or a table cell are more often a drug or a procedure.
  return (
    (isInDocument || context.followsIdentifier) &&
    isCapitalized(context) &&
    !TABLE_CELL_PATTERN.test(after)
  );
}

/** A name of several words, none of them in the name lists, that no label announces. */
function isUnlistedFullName(context: NameContext): boolean {
  const { cue, first, fullWords, initialCount, after, nextValueKind } = context;
  if (fullWords.length < 2) return false;
  if (nextValueKind !== undefined || cue === 'subject') return true;
  const isInverted = fullWords[1]?.gap.includes(',') === true && isLineStart(first);
  if (!hasDistinctiveWord(context)) return isInverted && isStandaloneName(context);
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

/** One unlisted word as the subject of what only a person does: `Ignatius was admitted`. */
function isPersonalSubject({ first, fullWords, previous, after }: NameContext): boolean {
  if (first.key.length < MIN_UNLISTED_NAME_LENGTH || fullWords.length === 0) return false;
  const followsDeterminer = first.gap === ' ' && DETERMINERS.has(previous?.key ?? '');
  if (followsDeterminer || (first.letterCase === 'lower' && !isDistinctive(first.wordClass))) {
    return false;
  }
  return PERSONAL_PREDICATE_PATTERN.test(after);
}

/** Decides from the strongest evidence down. */
export function isName(context: NameContext): boolean {
  const { cue, first, fullWords, initialCount, after, previous, next } = context;
  if (cue === 'person') return fullWords.length > 0 || initialCount > 1;
  if (fullWords.length === 0) return false;
  // `Provider May Bill You`
  if (AUXILIARY_NAMES.has(first.key) && fullWords[1]?.key === 'bill') return false;
  if (CREDENTIAL_PATTERN.test(after))
    return first.letterCase !== 'lower' || fullWords.length + initialCount > 1;
  if (cue === undefined && EPONYM_PATTERN.test(after)) return false;
  if (isListedFullName(context)) return true;
  if (cue !== 'prose' && isOrganization(context)) return false;
  if (cue === undefined && !hasGivenName(context) && isQuestionOpening(context)) return false;
  if (hasGivenName(context) || isAmbiguousGivenName(context)) return previous?.key !== 'st';
  if (cue === 'party') {
    // A name of ambiguous words has an initial, or is inverted: `Name: RICE, REED R`.
    const isFormal = initialCount > 0 || fullWords[1]?.gap.includes(',') === true;
    return hasDistinctiveWord(context) || next?.gap !== ' ' || isFormal;
  }
  if (cue === 'prose' && isIntroducedName(context)) return true;
  if (isCapitalized(context) && PERSONAL_DETAIL_PATTERN.test(after)) return true;
  return isPersonalSubject(context) || isVocative(context) || isUnlistedFullName(context);
}
