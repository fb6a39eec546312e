import { matchAt } from './search';
import { getMatchSpan, type Span } from './span';
import { isLineStart, type Word } from './words';

function createWordSet(list: string): Set<string> {
  return new Set(list.split(/\s+/));
}

const MAX_STREET_WORD_COUNT = 6;
const STREET_TYPES = createWordSet(
  `street avenue ave road rd boulevard blvd lane ln parkway pkwy highway hwy terrace crescent mews
  turnpike tpke plaza expressway expy freeway fwy causeway skyway xing`,
);
/** Also medical abbreviations or ordinary words: `1 Head CT`, `2 visits Dr`. */
const AMBIGUOUS_STREET_TYPES = createWordSet(
  `st dr drive ct court way pl place cir circle loop trail trl ter square sq pike row run path cove
  cv ridge crossing alley route rte broadway`,
);
/** Also parts of a clinic's name, so these count only at the end of a street. */
const LANDSCAPE_STREET_TYPES = createWordSet(
  `bend bluff commons creek crest estates garden gardens glen green grove heights hill hills hollow
  hts junction knoll landing manor meadow meadows park pass point pointe station trace view village
  vista walk`,
);
/** These come before the street's name or number: `1200 Avenue K`, `88 Camino Real`, `90 FM 1960`. */
const LEADING_STREET_TYPES = createWordSet(
  'avenida avenue ave calle camino carrera paseo rua rue via highway hwy route rte fm',
);
/** A unit's number ends a street of any type. */
const UNIT_WORDS = createWordSet('apt apartment suite ste trlr spc');
/** Vocabulary that is frequent in the names of streets. */
const STREET_NAME_WORDS = createWordSet(
  `any center college country county first front high main new of old school second state the third
  university us`,
);

const STREET_GAPS = new Set([' ', '. ', '-', "'"]);

const ROUTE_NUMBER = '\\d{1,4}[a-z]?\\b(?![.,/-]\\d)';
const UNIT = `\\.?,?[ \\n](?:(?:apt|apartment|unit|suite|ste|lot|bldg|floor|fl|rm|room|ph|trlr|spc|space|pmb)\\b\\.? ?#? ?|# ?)(?:[a-z]?-?\\d{1,5}-?[a-z]?|[a-z])\\b(?![./]\\d)`;
const STREET_SUFFIX_PATTERN = new RegExp(
  `(?:(?<=(?:county|state|township|twp|co) r(?:oa)?d|route|rte|highway|hwy) ${ROUTE_NUMBER})?` +
    `(?:\\.? (?:[ns][ew]|[nsew]|north|south|east|west)\\b)?(?:${UNIT}){0,2}` +
    '(?:,? (?:rear|upper|lower|bsmt|\\d{1,2}[a-z])(?=[,\\n]|$))?',
  'y',
);
const LEADING_STREET_NAME_PATTERN = new RegExp(
  ` (?:(?:del?|du|des|las?|los|of|the|sainte?|santa|san) ){0,2}(?:[a-z]+\\b|${ROUTE_NUMBER})`,
  'y',
);
const STREET_END_PATTERN = /[,.\n]|$| (?:[a-z]+ ){0,2}[a-z]+ ?[:#]/y;

/** A bare `Box 12` must fill its line, since forms number their boxes too. */
const BOX_PATTERN =
  /(?:(?:p\.? ?[o0]\.? ?|post office |(?:rr|hc|psc|route|rt) \d{1,4},? )b[o0]x|pmb) ?#?\d{1,7}\b|(?<![^\n])box \d{1,7}(?![^\n])/y;
const APARTMENT_PATTERN = /(?:apt|apartment)\.? ?#?[a-z]?\d{1,5}[a-z]?\b/y;
const LABELLED_STREET_PATTERN =
  /(?:address|addr|street|lives? at|moved to)(?: is)?[ :\n]{1,3}(\d{1,6}[a-z]?(?: [a-z][^\n,.:$]{2,40}?)?)(?=\n|[,.](?!\d)|$| [a-z]+(?::| #:)| and )/y;
/** A line that starts with a unit: `Flat 12, Palm Court`. */
const UNIT_LINE_PATTERN =
  /(?<![^\n])(?:flat|plot|house no\.?) ?#?[a-z]?-?\d{1,4}[a-z]?,? (?:\d{1,4} )?[a-z][a-z ,'-]{3,40}?(?=\n|$| (?:[a-z]+ )?[a-z]+ ?[:#]| phone)/y;
/** Streets without a type: `7469 Broadway`, and the grid address `350 W 1200 S`. */
const UNTYPED_STREET_PATTERN = /(?<![$/.,])\d{1,5} (?:broadway|[nsew]\.? \d{2,5} [nsew])\b/y;
/** The pattern to try at a word, so that none scans the text. A first group excludes the label. */
const PATTERNS_BY_WORD = new Map<string, RegExp>(
  (
    [
      ['p po p0 pob0x pobox post rr hc psc route rt box pmb', BOX_PATTERN],
      ['apt apartment', APARTMENT_PATTERN],
      ['address addr street live lives moved', LABELLED_STREET_PATTERN],
      ['flat plot house', UNIT_LINE_PATTERN],
    ] as const
  ).flatMap(([keys, pattern]) => keys.split(' ').map((key) => [key, pattern] as const)),
);
const UNTYPED_STREET_WORDS = createWordSet('broadway n s e w');
const STREET_KEYWORDS = new Set([
  ...STREET_TYPES,
  ...AMBIGUOUS_STREET_TYPES,
  ...LANDSCAPE_STREET_TYPES,
  ...LEADING_STREET_TYPES,
  ...UNIT_WORDS,
  ...UNTYPED_STREET_WORDS,
  ...PATTERNS_BY_WORD.keys(),
]);

export function isHouseNumber({ key, gap }: Word): boolean {
  return /^(?:[nsew]\d{1,4})?[nsew]?\d{1,6}[a-z]?$/.test(key) && !/[$/.,]$/.test(gap);
}

/** Returns the house number before the street type at `typeIndex`. */
function findHouseNumber(words: Word[], typeIndex: number, isCertain: boolean): Word | undefined {
  const minIndex = Math.max(0, typeIndex - MAX_STREET_WORD_COUNT);
  for (let index = typeIndex - 1; index >= minIndex; index -= 1) {
    const word = words[index];
    if (!word || !STREET_GAPS.has(words[index + 1]?.gap ?? '')) break;
    if (index < typeIndex - 1 && isHouseNumber(word)) {
      const previous = words[index - 1];
      return word.gap === '-' && previous?.wordClass === 'number' ? previous : word;
    }
    if (word.wordClass === 'number' && !/^\d{1,3}(?:st|nd|rd|th)?$/.test(word.key)) break;
    if (STREET_NAME_WORDS.has(word.key) && (isCertain || word.letterCase !== 'lower')) continue;
    if (word.wordClass === 'function') break;
    const isOrdinary = word.wordClass === 'common' || word.key === 'head';
    if (isOrdinary && !isCertain && word.key !== 'main') break;
  }
  return undefined;
}

/** Extends a street that ends at `end` over its route number, direction and unit. */
function createStreetSpan(text: string, start: number, end: number): Span {
  const suffixLength = matchAt(STREET_SUFFIX_PATTERN, text, end)?.[0].length ?? 0;
  return { start, end: end + suffixLength, kind: 'ADDRESS' };
}

function findTypeLastStreet(text: string, words: Word[], type: Word, index: number): Span | null {
  const isUnit = UNIT_WORDS.has(type.key) && words[index + 1]?.wordClass === 'number';
  const isLandscape =
    LANDSCAPE_STREET_TYPES.has(type.key) && matchAt(STREET_END_PATTERN, text, type.end) !== null;
  const isCertain = STREET_TYPES.has(type.key);
  if (!isCertain && !isUnit && !isLandscape && !AMBIGUOUS_STREET_TYPES.has(type.key)) return null;
  const houseNumber = findHouseNumber(words, index, isCertain || isUnit);
  if (!houseNumber) return null;
  // `99213 Maple Grove` is a procedure code and a clinic, and `2 Lateral View` a service.
  const canBeCodeOrCount =
    /^(?:\d|0\d{3}|\d{5})$/.test(houseNumber.key) && houseNumber.gap !== ': ';
  if (canBeCodeOrCount && (isLandscape || type.key === 'suite')) return null;
  return createStreetSpan(text, houseNumber.start, isUnit ? type.start - 1 : type.end);
}

function findTypeFirstStreet(text: string, words: Word[], type: Word, index: number): Span | null {
  if (!LEADING_STREET_TYPES.has(type.key) || type.gap !== ' ') return null;
  const hasDirection = /^[nsew]$/.test(words[index - 1]?.key ?? '');
  const houseNumber = words[index - (hasDirection ? 2 : 1)];
  if (!houseNumber || !isHouseNumber(houseNumber)) return null;
  // `99213 via Zoom`, `96372 route IM`
  const isAmbiguous = type.key === 'via' || type.key === 'route';
  if (isAmbiguous && (houseNumber.key.length === 5 || !isLineStart(houseNumber))) return null;
  const name = matchAt(LEADING_STREET_NAME_PATTERN, text, type.end)?.[0];
  return name ? createStreetSpan(text, houseNumber.start, type.end + name.length) : null;
}

function findUntypedStreet(text: string, word: Word, previous: Word | undefined): Span | null {
  if (!previous || !UNTYPED_STREET_WORDS.has(word.key)) return null;
  const street = matchAt(UNTYPED_STREET_PATTERN, text, previous.start)?.[0];
  return street ? createStreetSpan(text, previous.start, previous.start + street.length) : null;
}

function findPatternStreet(text: string, { key, start }: Word): Span | null {
  const pattern = PATTERNS_BY_WORD.get(key);
  const match = pattern && matchAt(pattern, text, start);
  return match ? getMatchSpan(match, 'ADDRESS', match[1]) : null;
}

/** Finds the streets, boxes and units in lower-case `text`. The spans can overlap. */
export function findStreets(text: string, words: Word[]): Span[] {
  const streets: Span[] = [];
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const word = words[wordIndex];
    if (!word || !STREET_KEYWORDS.has(word.key)) continue;
    const span =
      findTypeLastStreet(text, words, word, wordIndex) ??
      findTypeFirstStreet(text, words, word, wordIndex) ??
      findUntypedStreet(text, word, words[wordIndex - 1]) ??
      findPatternStreet(text, word);
    if (span) streets.push(span);
  }
  return streets;
}
