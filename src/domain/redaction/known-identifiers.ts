import type { Profile } from '../profile';
import { isDistinctive } from './lexicon/classify-word';
import { LETTER, normalizeText, type NormalizedText } from './normalize';
import type { IdentifierKind } from './placeholders';
import { getMatchSpan, type Span } from './span';
import { splitWords } from './words';

/** Values to remove wherever they occur, in addition to those that the detectors find. */
export type KnownIdentifiers = {
  names?: string[];
  addresses?: string[];
  phones?: string[];
  memberIds?: string[];
  claimNumbers?: string[];
  /** Words that the user tapped in the preview. */
  hiddenWords?: string[];
  /** Maps a plan's name to its alias, such as `Plan A`. An alias is not restored. */
  replacements?: Record<string, string>;
};

export type KnownValue = { pattern: RegExp; kind: IdentifierKind; alias?: string };

const MIN_NUMBER_LENGTH = 4;
const ALPHANUMERIC_PATTERN = new RegExp(`[${LETTER}\\d]`);
/** Characters that text recognition confuses with each other. */
const CONFUSABLE_CLASSES = ['[0o]', '[1il]', '[5s]', '[8b]'];

export function getKnownIdentifiers(profile: Profile): KnownIdentifiers {
  return {
    names: [profile.name, ...profile.householdNames],
    addresses: [profile.address],
    phones: [profile.phone],
    memberIds: [profile.memberId],
  };
}

/** Returns the words of `value`, normalized and in lower case. */
export function getWordKeys(value: string): string[] {
  return splitWords(normalizeText(value)).map((word) => word.key);
}

/** Matches the words of `phrase` in order, whatever punctuation separates them. */
function compilePhrase(phrase: string, kind: IdentifierKind, alias?: string): KnownValue[] {
  const words = getWordKeys(phrase);
  if (words.length === 0) return [];
  const source = `${words.join(`[^${LETTER}\\d]{0,3}`)}(?![${LETTER}\\d])`;
  return [{ pattern: new RegExp(source, 'g'), kind, alias }];
}

/** Matches `value` with any grouping, and with the characters that a scan confuses. */
function compileNumber(value: string, kind: IdentifierKind): KnownValue[] {
  const characters = [...getWordKeys(value).join('')];
  if (characters.length < MIN_NUMBER_LENGTH) return [];
  const source = characters
    .map((character) => CONFUSABLE_CLASSES.find((set) => set.includes(character)) ?? character)
    .join('[ .-]?');
  return [{ pattern: new RegExp(`${source}(?![${LETTER}\\d]|\\.\\d\\d\\b)`, 'g'), kind }];
}

/** A part without both a letter and a second word, such as `OH` or `44240`, is too common to match. */
function splitAddress(address: string): string[] {
  const parts = [...address.split(/[\r\n]/), ...address.split(/[\r\n,]/)];
  return [...new Set(parts)].filter((part) => /[a-z]/i.test(part) && getWordKeys(part).length > 1);
}

/** A plan named `Medicare` or `2027` identifies nobody, and its alias would corrupt the text. */
function isReplaceable(planName: string): boolean {
  const words = splitWords(normalizeText(planName));
  return words.length > 1 || words.some(({ wordClass }) => isDistinctive(wordClass));
}

/** Compiles the known values. The single words of a name are left to `findNameWords`. */
export function compileKnownValues(known: KnownIdentifiers): KnownValue[] {
  const { addresses = [], phones = [], memberIds = [], claimNumbers = [] } = known;
  const { names = [], hiddenWords = [], replacements = {} } = known;
  return [
    ...Object.entries(replacements)
      .filter(([name]) => isReplaceable(name))
      .flatMap(([name, alias]) => compilePhrase(name, 'HIDDEN', alias)),
    ...names
      .filter((name) => getWordKeys(name).length > 1)
      .flatMap((name) => compilePhrase(name, 'NAME')),
    ...memberIds.flatMap((memberId) => compileNumber(memberId, 'MEMBER_ID')),
    ...claimNumbers.flatMap((claimNumber) => compileNumber(claimNumber, 'CLAIM')),
    ...phones.flatMap((phone) => compileNumber(phone, 'PHONE')),
    ...addresses.flatMap(splitAddress).flatMap((part) => compilePhrase(part, 'ADDRESS')),
    ...hiddenWords.flatMap((word) => compilePhrase(word, 'HIDDEN')),
  ];
}

export function findKnownValues({ lowerCaseText }: NormalizedText, values: KnownValue[]): Span[] {
  return values.flatMap(({ pattern, kind, alias }) =>
    Array.from(lowerCaseText.matchAll(pattern))
      .filter((match) => !ALPHANUMERIC_PATTERN.test(lowerCaseText.charAt(match.index - 1)))
      .map((match) => ({ ...getMatchSpan(match, kind), alias })),
  );
}
