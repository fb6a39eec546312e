import { findStreetLines } from './address-blocks';
import { findCellEnd, findLineStart, isCellStart, isLabelWord, MAX_CELL_WORD_COUNT } from './cells';
import { isVocabulary } from './lexicon/classify-word';
import { isState, isZipOfState } from './lexicon/states';
import type { NormalizedText } from './normalize';
import { matchAt } from './search';
import { getMatchSpan, type Span } from './span';
import { findStreets, isHouseNumber } from './streets';
import { findWordIndex, isLineStart, type Word } from './words';

const MAX_CITY_WORD_COUNT = 4;
/** `5-DIGIT` and `AADC` are in the presort line above a mailing address. */
const ZIP_LABEL_PATTERN = /(?<=\b(?:(?:zip|postal)(?: ?code)?(?: is)?|5-digit|aadc)[ :\n]{1,3})/y;
/** A city with the postal code of Canada, the UK, Australia, India or most of Europe. */
const FOREIGN_LOCALITY_PATTERN =
  /^(?:[a-z][a-z .,'-]{2,30} (?:[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}|\d{4}|\d{3} ?\d{3})|\d{4,5} [a-z][a-z '-]{2,24})$/;
/** The rest of a line, then a line that could hold a postal code other than a ZIP code. */
const POSTAL_LINE_PATTERN = /[^\n]{0,120}\n(?:\d{4}|[^\n\d]{3,36}(?!\d{5}\b)\d)/y;
const CITY_AND_STATE_PATTERN =
  /\.?(?:,| in) [a-z .'-]{3,24}, (?:(?:new|north|south|west|rhode) )?([a-z]{2,13})(?=[.,\n]|$)/y;
/** These stand before a procedure code, where a state stands before a ZIP code. */
const SERVICE_ABBREVIATIONS = new Set('ct dx er im iv lt mr ot pt rt us xr'.split(' '));
const ZIP_LENGTH = 5;
/** A scan reads 0 as `O`, and 1 as `l` or `I`. */
const ZIP_WORD_PATTERN = /^[\doil]{5}(?:\d{4})?$/;
const ZIP_EXTENSION_PATTERN = /^ ?- ?\d{4}\b/;
const ADDRESS_GAP_PATTERN = /^\.?,? ?$|^-$|^'$/;

/** Returns the index of the first word of the city before the state at `stateIndex`. */
function findCityIndex(words: Word[], stateIndex: number): number {
  let index = stateIndex;
  while (stateIndex - index < MAX_CITY_WORD_COUNT) {
    const previous = words[index - 1];
    const gap = words[index]?.gap ?? '';
    // With one cell per line, the state has a line of its own.
    const isStateCell = index === stateIndex && gap === '\n' && words[index + 1]?.gap === '\n';
    if (!previous || !(isStateCell || ADDRESS_GAP_PATTERN.test(gap))) break;
    if (previous.wordClass === 'number') break;
    // `The Woodlands`, `King of Prussia`
    const isNearLineStart = isLineStart(previous) || isLineStart(words[index - 2]);
    const isInCityName =
      isNearLineStart && index < stateIndex && /^(?:the|o[frn])$/.test(previous.key);
    if (previous.wordClass === 'function' && !isInCityName) break;
    const hasOtherCase =
      previous.letterCase === 'lower' && words[stateIndex]?.letterCase !== 'lower';
    if (hasOtherCase && !isInCityName) break;
    index -= 1;
  }
  return index;
}

/** A house number, or one word and its number: `Lot 7`, `Slip 22`. */
function isStreetStart(words: Word[], index: number): boolean {
  const word = words[index];
  const next = words[index + 1];
  if (!word || !next || isLineStart(next)) return false;
  if (isHouseNumber(word)) return next.gap === ' ' || isLineStart(word) || word.gap.includes(':');
  const isUnitWord = word.wordClass !== 'function' && !isLabelWord(word);
  return (
    isUnitWord &&
    next.gap === ' ' &&
    isHouseNumber(next) &&
    words[index + 2]?.wordClass !== 'number'
  );
}

/** Returns the index of a street that starts the line, or the clause, before `cityIndex`. */
function findLeadingStreetIndex(words: Word[], cityIndex: number): number {
  const minIndex = Math.max(0, cityIndex - MAX_CELL_WORD_COUNT);
  for (let index = cityIndex - 1; index >= minIndex; index -= 1) {
    const word = words[index];
    if (!word) break;
    const startsCell = isLineStart(word) || word.gap.includes(':');
    if ((startsCell || /[,|•·] $/.test(word.gap)) && isStreetStart(words, index)) return index;
    if (startsCell) break;
    if (index === cityIndex - 1 && isHouseNumber(word) && words[cityIndex]?.gap === ' ') {
      return isLineStart(words[index - 1]) && isStreetStart(words, index - 1) ? index - 1 : index;
    }
    if (/[$/]|^\.$/.test(word.gap) && word.wordClass === 'number') break;
  }
  return -1;
}

/** Returns the state that ends at `index`, with the periods of `N.Y.` and `Okla.` resolved, and its first index. */
function readState(words: Word[], index: number): { state?: Word; stateIndex: number } {
  const first = words[index - 1];
  const last = words[index];
  if (last && words[index + 1]?.gap === '. ' && isState(`${last.key}.`)) {
    return { state: { ...last, key: `${last.key}.` }, stateIndex: index };
  }
  if (first?.wordClass !== 'initial' || last?.wordClass !== 'initial' || last.gap !== '.') {
    return { state: last, stateIndex: index };
  }
  return { state: { ...first, key: first.key + last.key }, stateIndex: index - 1 };
}

/** Finds the `City, ST 12345` that ends at `zipIndex`, with its street even if the type is unknown. */
function findLocality(
  normalized: NormalizedText,
  words: Word[],
  zipIndex: number,
  streetEnds: Set<number>,
  previousEnd: number,
): Span[] {
  const zip = words[zipIndex];
  if (!zip) return [];
  const text = normalized.lowerCaseText;
  const extension = ZIP_EXTENSION_PATTERN.exec(text.slice(zip.end, zip.end + 8))?.[0] ?? '';
  const end = zip.end + extension.length;
  if (matchAt(ZIP_LABEL_PATTERN, text, zip.start))
    return [{ start: zip.start, end, kind: 'ADDRESS' }];

  const { state, stateIndex } = readState(words, zipIndex - 1);
  if (!state || !/^[.,]?[ \n]$/.test(zip.gap)) return [];
  if (!isState(state.key) && state.key.length !== 2 && state.key !== 'usa') return [];
  const cityIndex = findCityIndex(words, stateIndex);
  const city = words.slice(cityIndex, stateIndex);
  const followsStreet =
    city.length > 0 &&
    [words[cityIndex - 1], ...city].some((word) => word && streetEnds.has(word.end));
  const hasComma = state.gap.includes(',');
  const hasProperName = city.some((word) => !isVocabulary(word.wordClass));
  const nextIndex = zipIndex + (extension ? 2 : 1);
  const startsLine = city.length > 0 && isLineStart(city[0]);
  const isWholeCell = startsLine && isCellStart(words, nextIndex);
  const isStateCapitalized = state.letterCase !== 'lower' || city[0]?.letterCase === 'lower';
  const streetStart = words[findLeadingStreetIndex(words, cityIndex)];
  const isLocality = isZipOfState(zip.key, state.key)
    ? hasProperName ||
      /^[a-z]{3,}$/.test(state.key) ||
      extension !== '' ||
      (hasComma && state.letterCase !== 'lower') ||
      (isWholeCell && isStateCapitalized && state.key !== 'or')
    : hasComma &&
      isStateCapitalized &&
      !SERVICE_ABBREVIATIONS.has(state.key) &&
      (streetStart && isState(state.key)
        ? hasProperName || isLineStart(words[nextIndex])
        : isWholeCell && hasProperName);
  if (!isLocality && !followsStreet) return [];

  const start = (streetStart ?? city[0] ?? state).start;
  return [...findStreetLines(text, words, cityIndex, previousEnd), { start, end, kind: 'ADDRESS' }];
}

function findLocalities(normalized: NormalizedText, words: Word[], streets: Span[]): Span[] {
  const streetEnds = new Set(streets.map((street) => street.end));
  const spans: Span[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index];
    if (word?.wordClass !== 'number' || word.key.length < ZIP_LENGTH) continue;
    const previous = words[index - 1];
    if (!previous || !ZIP_WORD_PATTERN.test(word.key)) continue;
    // A misread state such as `1L` is classified as a number.
    if (previous.wordClass === 'number' && !isState(previous.key)) continue;
    spans.push(...findLocality(normalized, words, index, streetEnds, spans.at(-1)?.end ?? 0));
  }
  return spans;
}

/** Finds a foreign city and postal code at the start of the line below `street`. */
function findForeignLocality(
  normalized: NormalizedText,
  words: Word[],
  street: Span,
): Span | undefined {
  if (!matchAt(POSTAL_LINE_PATTERN, normalized.text, street.end)) return undefined;
  const startIndex = findLineStart(words, findWordIndex(words, street.end) - 1, 1);
  if (startIndex === undefined) return undefined;
  const cell = words.slice(startIndex, findCellEnd(words, startIndex) ?? startIndex);
  const start = cell[0]?.start ?? 0;
  const end = cell.at(-1)?.end ?? 0;
  if (!FOREIGN_LOCALITY_PATTERN.test(normalized.lowerCaseText.slice(start, end))) return undefined;
  const hasOrdinaryWord = cell.some(({ wordClass }) => wordClass === 'common');
  const isDate = /\b20[23]\d$/.test(normalized.text.slice(start, end));
  const isLineItem = /^ [$\d]/.test(normalized.text.slice(end, end + 2));
  return hasOrdinaryWord || isDate || isLineItem ? undefined : { start, end, kind: 'ADDRESS' };
}

/** Finds `, Salem, Oregon` after a street, where no ZIP code marks the end of the address. */
function findCityAfterStreet(text: string, { end }: Span): Span | undefined {
  const match = matchAt(CITY_AND_STATE_PATTERN, text, end);
  return match && isState(match[1] ?? '') ? getMatchSpan(match, 'ADDRESS') : undefined;
}

/** Finds street addresses, post office boxes and localities. The spans can overlap. */
export function findAddresses(normalized: NormalizedText, words: Word[]): Span[] {
  const streets = findStreets(normalized.lowerCaseText, words);
  const spans = [...streets, ...findLocalities(normalized, words, streets)];
  for (const street of streets) {
    const city =
      findCityAfterStreet(normalized.lowerCaseText, street) ??
      findForeignLocality(normalized, words, street);
    if (city) spans.push(city);
  }
  return spans;
}
