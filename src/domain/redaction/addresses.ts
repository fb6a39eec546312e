import { isVocabulary } from './lexicon/classify-word';
import { isState, isZipOfState } from './lexicon/states';
import type { NormalizedText } from './normalize';
import { findPatternSpans, mergeSpans, type Span } from './span';
import { isLineStart, type Word } from './words';

const MAX_STREET_WORD_COUNT = 5;
const MAX_CITY_WORD_COUNT = 4;
const STREET_TYPES = new Set(
  'street avenue ave road rd boulevard blvd lane ln parkway pkwy highway hwy terrace crescent mews turnpike plaza'.split(
    ' ',
  ),
);
/** Also medical abbreviations or ordinary words: `1 Head CT`, `2 visits Dr`. */
const AMBIGUOUS_STREET_TYPES = new Set(
  'st dr drive ct court way pl place cir circle loop trail trl ter square sq pike row run path cove ridge crossing alley route broadway'.split(
    ' ',
  ),
);
/** These come before the street's name: `1200 Avenue K`, `88 Camino Real`. */
const LEADING_STREET_TYPES = new Set(
  'avenida avenue ave calle camino paseo highway hwy'.split(' '),
);
const ALL_STREET_TYPES = new Set([
  ...STREET_TYPES,
  ...AMBIGUOUS_STREET_TYPES,
  ...LEADING_STREET_TYPES,
]);
/** These start the line above a city in place of a house number. */
const DELIVERY_WORDS = new Set('bldg cmr lot one psc rr space spc trlr unit urb'.split(' '));
const LEADING_STREET_NAME_PATTERN = / (?:(?:del?|las?|los) ){0,2}[a-z\d]+/y;
const STREET_SUFFIX_PATTERN =
  /(?:\.? (?:[ns][ew]|[nsew]|north|south|east|west)\b)?(?:\.?,?[ \n](?:(?:apt|apartment|unit|suite|ste|lot|bldg|floor|fl)\b\.? ?#? ?|# ?)(?:[a-z]?-?\d{1,5}-?[a-z]?|[a-z])\b)?/y;
const BOX_PATTERN =
  /\b(?:p\.? ?[o0]\.? ?|post office |(?:rr|hc|psc) \d{1,4},? )b[o0]x ?#?\d{1,7}\b/g;
const APARTMENT_PATTERN = /\b(?:apt|apartment)\.? ?#?[a-z]?\d{1,5}[a-z]?\b/g;
const LABELLED_STREET_PATTERN =
  /\b(?:address|addr|street|live at|lives at)(?: is)?[ :\n]{1,3}(\d{1,6}[a-z]? [a-z][^\n,.:$]{2,40}?)(?=[\n,.]|$| [a-z]+:| and )/g;
/** `5-DIGIT` and `AADC` are in the presort line above a mailing address. */
const LABELLED_ZIP_PATTERN =
  /\b(?:(?:zip|postal)(?: ?code)?(?: is)?|5-digit|aadc)[ :\n]{1,3}(\d{5}(?:-\d{4})?)\b/g;
const CITY_AND_STATE_PATTERN =
  /^\.?(?:,| in) [a-z .'-]{3,24}, (?:(?:new|north|south|west|rhode) )?([a-z]+)(?=[.,\n]|$)/;
const MAX_LOCALITY_LENGTH = 50;
/** These stand before a procedure code, where a state stands before a ZIP code. */
const SERVICE_ABBREVIATIONS = new Set([
  'ct',
  'dx',
  'er',
  'im',
  'iv',
  'lt',
  'mr',
  'ot',
  'pt',
  'rt',
  'us',
  'xr',
]);
const ZIP_WORD_PATTERN = /^[\do]{5}(?:\d{4})?$/;
const ZIP_EXTENSION_PATTERN = /^ ?- ?\d{4}\b/;
const ADDRESS_GAP_PATTERN = /^\.?,? ?$|^-$|^'$/;

function isHouseNumber({ key, gap }: Word): boolean {
  return /^(?:[nsew]\d{1,4})?[nsew]?\d{1,6}[a-z]?$/.test(key) && !/[$/.,]$/.test(gap);
}

/** Returns the index of the house number before the street type at `typeIndex`, or -1. */
function findHouseNumberIndex(words: Word[], typeIndex: number, isTypeCertain: boolean): number {
  const minIndex = Math.max(0, typeIndex - MAX_STREET_WORD_COUNT);
  for (let index = typeIndex - 1; index >= minIndex; index -= 1) {
    const word = words[index];
    if (!word || !/^\.? $|^[-']$/.test(words[index + 1]?.gap ?? '')) break;
    if (index < typeIndex - 1 && isHouseNumber(word)) {
      const isHyphenated = word.gap === '-' && words[index - 1]?.wordClass === 'number';
      return isHyphenated ? index - 1 : index;
    }
    if (word.wordClass === 'number' && !/^\d{1,3}(?:st|nd|rd|th)?$/.test(word.key)) break;
    if (word.wordClass === 'function' && word.key !== 'of' && word.key !== 'any') break;
    const isOrdinary = word.wordClass === 'common' || word.key === 'head';
    if (isOrdinary && !isTypeCertain && word.key !== 'main') break;
  }
  return -1;
}

function findTypeFirstStreet(text: string, type: Word, previous: Word | undefined): Span[] {
  if (!LEADING_STREET_TYPES.has(type.key) || type.gap !== ' ') return [];
  if (!previous || !isHouseNumber(previous)) return [];
  LEADING_STREET_NAME_PATTERN.lastIndex = type.end;
  const name = LEADING_STREET_NAME_PATTERN.exec(text)?.[0];
  return name ? [{ start: previous.start, end: type.end + name.length, kind: 'ADDRESS' }] : [];
}

function findStreets(text: string, words: Word[]): Span[] {
  const spans: Span[] = [];
  words.forEach((word, index) => {
    if (!ALL_STREET_TYPES.has(word.key)) return;
    spans.push(...findTypeFirstStreet(text, word, words[index - 1]));
    const isTypeCertain = STREET_TYPES.has(word.key);
    const houseNumber = words[findHouseNumberIndex(words, index, isTypeCertain)];
    if (!houseNumber) return;
    STREET_SUFFIX_PATTERN.lastIndex = word.end;
    const suffixLength = STREET_SUFFIX_PATTERN.exec(text)?.[0].length ?? 0;
    spans.push({ start: houseNumber.start, end: word.end + suffixLength, kind: 'ADDRESS' });
  });
  return spans;
}

/** Returns the index of the first word of the city before the state at `stateIndex`. */
function findCityIndex(words: Word[], stateIndex: number): number {
  let index = stateIndex;
  while (stateIndex - index < MAX_CITY_WORD_COUNT) {
    const previous = words[index - 1];
    const gap = words[index]?.gap ?? '';
    // With one cell per line, the state has a line of its own.
    const isStateCell = index === stateIndex && gap === '\n' && words[index + 1]?.gap === '\n';
    if (!previous || !(isStateCell || ADDRESS_GAP_PATTERN.test(gap))) break;
    if (previous.wordClass === 'number' || previous.wordClass === 'function') break;
    if (previous.letterCase === 'lower' && words[stateIndex]?.letterCase !== 'lower') break;
    index -= 1;
  }
  return index;
}

/** Returns the index of a house number that starts the line, or the clause, before `cityIndex`. */
function findLeadingStreetIndex(words: Word[], cityIndex: number): number {
  const minIndex = Math.max(0, cityIndex - 2 * MAX_STREET_WORD_COUNT);
  for (let index = cityIndex - 1; index >= minIndex; index -= 1) {
    const word = words[index];
    if (!word) break;
    if (isLineStart(word) || word.gap.includes(':')) {
      const isStreetStart = isHouseNumber(word) || DELIVERY_WORDS.has(word.key);
      return isStreetStart && !isLineStart(words[index + 1]) ? index : -1;
    }
    if (index === cityIndex - 1 && isHouseNumber(word) && words[cityIndex]?.gap === ' ')
      return index;
    const isHalf = word.key === '2' && words[index - 1]?.key === '1';
    if (/[$/]|^\.$/.test(word.gap) && word.wordClass === 'number' && !isHalf) break;
  }
  return -1;
}

/** Finds `City, ST 12345`, with the street before it even when its type is unknown. */
function findLocalities(text: string, words: Word[], streetEnds: Set<number>): Span[] {
  const spans: Span[] = [];
  words.forEach((zip, zipIndex) => {
    if (zip.wordClass !== 'number') return;
    const state = words[zipIndex - 1];
    if (!state || state.wordClass === 'number' || !ZIP_WORD_PATTERN.test(zip.key)) return;
    if (!isState(state.key) && state.key.length !== 2 && state.key !== 'usa') return;
    if (!/^[.,]?[ \n]$/.test(zip.gap)) return;
    const cityIndex = findCityIndex(words, zipIndex - 1);
    const city = words.slice(cityIndex, zipIndex - 1);
    const followsStreet = [words[cityIndex - 1], ...city].some(
      (word) => word && streetEnds.has(word.end),
    );
    const hasComma = state.gap.includes(',');
    const hasProperName = city.some((word) => !isVocabulary(word.wordClass));
    const extension = ZIP_EXTENSION_PATTERN.exec(text.slice(zip.end, zip.end + 8))?.[0] ?? '';
    const isWholeLine =
      isLineStart(words[cityIndex]) && isLineStart(words[zipIndex + (extension ? 2 : 1)]);
    const isLocality = isZipOfState(zip.key.replaceAll('o', '0'), state.key)
      ? hasProperName || (hasComma && state.letterCase !== 'lower') || state.key.length > 2
      : isWholeLine && hasComma && hasProperName && !SERVICE_ABBREVIATIONS.has(state.key);
    if (!isLocality && !(followsStreet && city.length > 0)) return;

    const first = words[findLeadingStreetIndex(words, cityIndex)] ?? city[0] ?? state;
    spans.push({ start: first.start, end: zip.end + extension.length, kind: 'ADDRESS' });
  });
  return spans;
}

/** Finds `, Salem, Oregon` after a street, where no ZIP code marks the end of the address. */
function findCitiesAfterStreets(text: string, streets: Span[]): Span[] {
  return streets.flatMap(({ end }): Span[] => {
    const match = CITY_AND_STATE_PATTERN.exec(text.slice(end, end + MAX_LOCALITY_LENGTH));
    if (!match || !isState(match[1] ?? '')) return [];
    return [{ start: end, end: end + match[0].length, kind: 'ADDRESS' }];
  });
}

/** Finds street addresses, post office boxes and localities, in text order. */
export function findAddresses({ lowerCaseText: text }: NormalizedText, words: Word[]): Span[] {
  const streets = [
    ...findStreets(text, words),
    ...findPatternSpans(text, BOX_PATTERN, 'ADDRESS'),
    ...findPatternSpans(text, LABELLED_STREET_PATTERN, 'ADDRESS'),
  ];
  return mergeSpans([
    ...streets,
    ...findLocalities(text, words, new Set(streets.map((street) => street.end))),
    ...findPatternSpans(text, APARTMENT_PATTERN, 'ADDRESS'),
    ...findCitiesAfterStreets(text, streets),
    ...findPatternSpans(text, LABELLED_ZIP_PATTERN, 'ADDRESS'),
  ]);
}
