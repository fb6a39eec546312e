// Finds names by their position in the layout, whatever their words mean in the vocabulary.
import { MAX_BLOCK_LINE_COUNT, readBlockCell } from './address-blocks';
import {
  findCellBelow,
  findLineStart,
  isCellStart,
  isColumnOrLineStart,
  isLabelWord,
  type WordRange,
} from './cells';
import { isMedicalWord, isVocabulary } from './lexicon/classify-word';
import { findNameCue } from './name-cues';
import { canBeInName, hasMedicalWord, isCredential, isJoined, widenToCell } from './name-extent';
import { CREDENTIALS } from './name-patterns';
import type { NormalizedText } from './normalize';
import type { Span } from './span';
import { findWordIndex, isLineStart, type Word } from './words';

const LETTERHEAD_LINE_COUNT = 6;
const MAX_LETTERHEAD_NAME_WORD_COUNT = 4;
/** What a label, a closing or a greeting ends in. */
const CUE_GAPS = new Set([': ', ':\n', ',\n']);
const PERSON_LABELS = new Set(
  'beneficiary enrollee guarantor insured member patient policyholder ship subscriber'.split(' '),
);
/** `Patient balance` heads no name. */
const AMOUNT_LABELS = new Set(['amount', 'balance', 'due', 'payment', 'total']);
const CUE_WORDS = new Set([...PERSON_LABELS, 'dear', 'hello', 'for', 'by', 'to', 'name']);

/** Reads the cell around `words[index]` as a name of several words. */
function readNameCell(words: Word[], index: number | undefined): WordRange | undefined {
  if (index === undefined || !canBeInName(words, index)) return undefined;
  const range = widenToCell(words, [index, index + 1]);
  return range && range[1] - range[0] > 1 ? range : undefined;
}

/** Drops a `range` that can be a title or a service, as it consists of vocabulary or is medical. */
function filterUncommonRange(words: Word[], range: WordRange | undefined): WordRange | undefined {
  if (!range || range[1] - range[0] < 2) return undefined;
  const classes = words.slice(...range).map(({ wordClass }) => wordClass);
  if (classes.includes('given')) return range;
  return classes.every(isVocabulary) || hasMedicalWord(words, range) ? undefined : range;
}

function readUncommonNameCell(words: Word[], index: number | undefined): WordRange | undefined {
  return filterUncommonRange(words, readNameCell(words, index));
}

/** Finds the cell before the address at `index`, or the leading cells of the lines above it. */
function findAddressees(text: string, words: Word[], index: number): (WordRange | undefined)[] {
  if (!isLineStart(words[index])) return [readNameCell(words, index - 1)];
  const ranges: WordRange[] = [];
  let lineIndex = findLineStart(words, index, -1);
  for (let count = 0; count < MAX_BLOCK_LINE_COUNT && lineIndex !== undefined; count += 1) {
    // An ID, a date or another column's label can stand between a name and its street.
    if (words[lineIndex]?.wordClass !== 'number' && !isLabelWord(words[lineIndex])) {
      // The nearest line need not be printed like a name: `c/o The Gatehouse`.
      const range =
        ranges.length > 0
          ? readUncommonNameCell(words, lineIndex)
          : (readNameCell(words, lineIndex) ??
            filterUncommonRange(words, readBlockCell(text, words, lineIndex)));
      if (!range) break;
      ranges.push(range);
    }
    lineIndex = findLineStart(words, lineIndex, -1);
  }
  return ranges;
}

/** Finds the cell at `index` if a person's label, a greeting or a closing precedes it. */
function findLabelledName(
  normalized: NormalizedText,
  words: Word[],
  index: number,
): WordRange | undefined {
  const range = readNameCell(words, index);
  const cue = range && findNameCue(normalized, words, index);
  if (!range || !cue) return undefined;
  if (cue === 'person' || cue === 'party') return range;
  if (cue === 'prose' && words[range[1] - 1]?.wordClass === 'initial') return range;
  // `Member KEY, ORSOLYA` has no colon, but its label starts a cell.
  return isColumnOrLineStart(words[index - 1]) ? filterUncommonRange(words, range) : undefined;
}

/** Finds the cell below `words[index]` if that is a column heading such as `Patient name`. */
function findNameBelowLabel(words: Word[], index: number): WordRange | undefined {
  if (!isColumnOrLineStart(words[index])) return undefined;
  const nextIndex = index + (/^(?:name|to)$/.test(words[index + 1]?.key ?? '') ? 2 : 1);
  const isAmount = isJoined(words, nextIndex) && AMOUNT_LABELS.has(words[nextIndex]?.key ?? '');
  if (isAmount || !isCellStart(words, nextIndex)) return undefined;
  return readUncommonNameCell(words, findCellBelow(words, index));
}

/** Finds the short lines at the top of a document that are neither titles nor organizations. */
function findLetterheadNames(words: Word[]): WordRange[] {
  const ranges: WordRange[] = [];
  let index: number | undefined = 0;
  for (let count = 0; count < LETTERHEAD_LINE_COUNT && index !== undefined; count += 1) {
    // An account number can precede the name.
    const numberCount: number = words[index]?.wordClass === 'number' ? 1 : 0;
    const range = readUncommonNameCell(words, index + numberCount);
    index = findLineStart(words, index, 1);
    if (!range || range[1] - range[0] > MAX_LETTERHEAD_NAME_WORD_COUNT) continue;
    // A code or an amount follows the name of a drug or a service.
    const next = words[range[1]];
    if (next && isColumnOrLineStart(next) && next.wordClass !== 'number') ranges.push(range);
  }
  return ranges;
}

function isSurname(words: Word[], index: number): boolean {
  return !isVocabulary(words[index]?.wordClass ?? 'common') && canBeInName(words, index);
}

/** Finds `Ann Key, MD` and both parts of `KEY MD, ANN`, where the credential is at `index`. */
function findCredentialName(words: Word[], index: number): WordRange | undefined {
  const word = words[index];
  if (!word || !isCredential(word) || !isJoined(words, index)) return undefined;
  const startsWithGivenName =
    words[index - 2]?.wordClass === 'given' && words[index - 1]?.gap === ' ';
  const isInverted = word.gap === ' ' && words[index + 1]?.gap[0] === ',' && !startsWithGivenName;
  if (isInverted && canBeInName(words, index - 1) && canBeInName(words, index + 1)) {
    const range: WordRange = [index - 1, index + 2];
    const cell = widenToCell(words, range);
    if (cell && !hasMedicalWord(words, cell)) return cell;
    if (isSurname(words, index - 1) && !isJoined(words, index + 2)) return range;
  }
  // `Evaluation Low Complexity, DO` is a service.
  const cell = readNameCell(words, index - 1);
  return cell && (isSurname(words, cell[0]) || isSurname(words, index - 1)) ? cell : undefined;
}

/** Finds `T. Key` and `KEY, T` as a cell, or the latter before a code. The initial is at `index`. */
function findInitialName(words: Word[], index: number): WordRange | undefined {
  const gap = words[index]?.gap ?? '';
  if (words[index + 1]?.gap === '. ' && /[\n:|]/.test(gap) && isSurname(words, index + 1)) {
    return widenToCell(words, [index, index + 2]);
  }
  if (!/^, ?$/.test(gap) || !isSurname(words, index - 1)) return undefined;
  const isCode = (codeIndex: number): boolean => /^\w\d{4}$/.test(words[codeIndex]?.key ?? '');
  // `73030 SHLDR, L` and `XR SHLDR, L` name a side of the body.
  if (isCode(index - 2) || !canBeInName(words, index)) return undefined;
  if (isJoined(words, index - 1) && isMedicalWord(words[index - 2]?.key ?? '')) return undefined;
  const range: WordRange = [index - 1, index + 1];
  return widenToCell(words, range) ?? (isCode(index + 1) ? range : undefined);
}

/** Finds the cells that hold names. `valueSpans` are the addresses and numbers already found. */
export function findNameCells(
  normalized: NormalizedText,
  words: Word[],
  valueSpans: Span[],
): WordRange[] {
  const ranges: (WordRange | undefined)[] = findLetterheadNames(words);
  for (const { kind, start } of valueSpans) {
    if (kind !== 'ADDRESS') continue;
    ranges.push(...findAddressees(normalized.lowerCaseText, words, findWordIndex(words, start)));
  }
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index];
    if (!word || word.wordClass === 'number' || word.letterCase === 'lower') continue;
    const { key, gap } = word;
    if (word.wordClass === 'initial') ranges.push(findInitialName(words, index));
    else if (PERSON_LABELS.has(key)) ranges.push(findNameBelowLabel(words, index));
    else if (gap === ' ' ? CUE_WORDS.has(words[index - 1]?.key ?? '') : CUE_GAPS.has(gap)) {
      ranges.push(findLabelledName(normalized, words, index));
    } else if (CREDENTIALS.has(key)) ranges.push(findCredentialName(words, index));
  }
  return ranges.filter((range) => range !== undefined);
}
