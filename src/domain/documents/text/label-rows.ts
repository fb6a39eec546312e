import { DATE_SOURCE } from './dates';
import { isLabelWord } from './vocabulary';

type ValueType = { label: RegExp; value: RegExp };
/** Lines that may hold labels. `endIndex` is the index of the next line, which has a digit. */
type Block = { labelLines: string[]; startIndex: number; endIndex: number };

const DATE_TYPE: ValueType = {
  label:
    /\b(?:dates?(?:\(s\))? of (?:this )?[a-z]+|(?:statement|due|service|notice|denial|letter|bill(?:ing)?|invoice|birth|admit|admission|discharge|received|receipt|process(?:ed)?|post|paid|payment|issue|visit|print|fill|decision|effective) dates?(?:\(s\))?|date (?:due|received|processed|paid|issued|filled)|(?:processed|received|paid|issued) on|(?:due|pay) by|dob|dos|date)(?![a-z])/gi,
  /** A range is one value. */
  value: new RegExp(String.raw`${DATE_SOURCE}(?: ?(?:-|to|through|thru) ?${DATE_SOURCE})?`, 'gi'),
};
const ID_TYPE: ValueType = {
  label:
    /(?:\bclaim(?: ?\/ ?ref[a-z]*)? ?|\bid |\bgroup ?)?(?:\b(?:number|no|id|mrn|npi)\b|#)|\bgroup(?= claim| member)/gi,
  value: new RegExp(
    String.raw`(?<!\S)(?!${DATE_SOURCE})(?=[a-z-]*\d)[a-z\d][a-z\d-]{3,}(?!\S)`,
    'gi',
  ),
};
/** The words of header labels that are not also words of column headings. */
const HEADER_WORD_PATTERN =
  /^(?:group|subscriber|guarantor|relationship|employer|policy|invoice|enclosed|physician|prescriber|reference|check|phone|page|chart|business)$/;
const SENTENCE_PATTERN = /\b(?:the|or|is|are|was|were|our|if|with|within|after|include)\b/i;
const ADDRESS_PATTERN = /^p\.? ?o\.? box \d+$|\b[a-z]{2},? \d{5}(?:-\d{4})?$/i;
/** A quick test for a date or ID label. */
const LABEL_HINT_PATTERN = /date|dob|dos|claim|\bid\b|number|#|\bby\b/i;
const DIGIT_PATTERN = /\d/;
const MAX_LABEL_LINES = 12;
const MAX_ADDRESS_LINES = 2;
const MAX_LABEL_LENGTH = 40;

function listMatches(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

/** True when `line` has labels and nothing else, so that its values must be on later lines. */
function isLabelLine(line: string): boolean {
  if (DIGIT_PATTERN.test(line)) return false;
  if (line.endsWith(':')) return line.length <= MAX_LABEL_LENGTH;
  if (line.includes(':')) return false;
  const rest = line.replace(DATE_TYPE.label, ' ').replace(ID_TYPE.label, ' ');
  return listMatches(rest.toLowerCase(), /[a-z]+/g).every(
    (word) => isLabelWord(word) || HEADER_WORD_PATTERN.test(word),
  );
}

function isValueOf(label: string, value: string): boolean {
  if (value.includes(':')) return false;
  if (label.search(DATE_TYPE.label) >= 0) return value.search(DATE_TYPE.value) >= 0;
  if (label.search(ID_TYPE.label) >= 0) return value.search(ID_TYPE.value) >= 0;
  if (/\b(?:name|patient|member|provider):?$/i.test(label)) return /^[a-z]{2}\D*$/i.test(value);
  return value.search(DATE_TYPE.value) !== 0;
}

/**
 * Pairs the column of labels that ends at `endIndex` with the column of values that starts there.
 * Returns no pair unless each value has its label's type, since one lost line shifts all the rest.
 */
function pairColumns(lines: readonly string[], endIndex: number): string[] {
  let startIndex = endIndex;
  while (startIndex > 0 && isLabelLine(lines[startIndex - 1]!)) {
    if (endIndex - --startIndex > MAX_LABEL_LINES) return [];
  }
  const labels = lines.slice(startIndex, endIndex);
  const values = lines.slice(endIndex, endIndex + labels.length);
  const isAligned =
    labels.length > 1 &&
    values.length === labels.length &&
    labels.every(
      (label, index) =>
        listMatches(label, DATE_TYPE.label).length + listMatches(label, ID_TYPE.label).length < 2 &&
        isValueOf(label, values[index]!),
    );
  return isAligned
    ? labels.map((label, index) => `${label.replace(/:$/, '')}: ${values[index]}`)
    : [];
}

/** Pairs the labels of one type with the values of that type, in order, if their counts agree. */
function pairByType(type: ValueType, labelLines: string[], valueLines: string[]): string[] {
  const labels = listMatches(labelLines.join('\n'), type.label);
  const firstValues = listMatches(valueLines[0] ?? '', type.value);
  const isRow =
    firstValues.length > 1 || labelLines.filter((line) => line.search(type.label) >= 0).length < 2;
  const valueText = isRow ? (valueLines[0] ?? '') : valueLines.join('\n');
  const values = listMatches(valueText, type.value);
  // A value beside a label of its own belongs to that label.
  if (values.length !== labels.length || /[a-z#]:|\bdate\b/i.test(valueText)) return [];
  // A bare "Date" heads a column of transactions; it is not the date of the document.
  return labels.flatMap((label, index) =>
    /^(?:date|number|no|id|#)$/i.test(label) ? [] : `${label}: ${values[index]}`,
  );
}

/** Returns the lines without digits above `endIndex`, and the end of the line above those. */
function listLabelCandidates(lines: readonly string[], endIndex: number): string[] {
  const candidates: string[] = [];
  for (let index = endIndex - 1; index >= Math.max(0, endIndex - MAX_LABEL_LINES); index--) {
    const line = lines[index]!;
    let startIndex = DIGIT_PATTERN.test(line) ? line.length : 0;
    while (startIndex > 0 && !DIGIT_PATTERN.test(line[startIndex - 1]!)) startIndex--;
    const text = line.slice(startIndex);
    candidates.unshift(SENTENCE_PATTERN.test(text) || /: \S.*[^:]$/.test(text) ? '' : text);
    if (startIndex > 0) break;
  }
  const firstIndex = candidates.findIndex((text) => LABEL_HINT_PATTERN.test(text));
  return firstIndex < 0 ? [] : candidates.slice(firstIndex);
}

/** Writes the pairs of two aligned columns into `result`. Returns false if there are none. */
function rewriteColumns(lines: readonly string[], block: Block, result: string[]): boolean {
  // Values without digits, such as names, can precede `block.endIndex`.
  for (let index = block.endIndex; index > block.startIndex; index--) {
    const pairs = pairColumns(lines, index);
    if (index + pairs.length <= block.endIndex) continue;
    pairs.forEach((pair, offset) => {
      result[index - pairs.length + offset] = pair;
      result[index + offset] = '';
    });
    return true;
  }
  return false;
}

/** True when only labels follow the first label of `type`, so that none has its value beside it. */
function hasOnlyLabels(labelText: string, type: ValueType): boolean {
  const startIndex = labelText.search(type.label);
  const labelLines = labelText.slice(startIndex).split('\n');
  return startIndex >= 0 && labelLines.every((line) => line !== '' && isLabelLine(line));
}

/** Writes the block's date and ID pairs into `result`, between its labels and its values. */
function rewriteByType(lines: readonly string[], block: Block, result: string[]): void {
  const { labelLines, startIndex, endIndex } = block;
  const labelText = labelLines.join('\n');
  const hasSeveralDates = listMatches(labelText, DATE_TYPE.label).length > 1;
  // An address in the left-hand column can come between the labels and their values.
  const valueLines = lines
    .slice(endIndex, endIndex + labelLines.length + MAX_ADDRESS_LINES)
    .filter((line) => !ADDRESS_PATTERN.test(line))
    .slice(0, labelLines.length);
  const pairs = [DATE_TYPE, ID_TYPE]
    .filter((type) => (type === DATE_TYPE && hasSeveralDates) || hasOnlyLabels(labelText, type))
    .flatMap((type) => pairByType(type, labelLines, valueLines));
  if (hasSeveralDates) {
    labelLines.forEach((text, offset) => {
      const index = startIndex + offset;
      result[index] = result[index]!.replace(text, () => text.replace(DATE_TYPE.label, ''));
    });
  }
  // "Values:" keeps the last label from taking the first value.
  if (pairs.length > 0 || hasSeveralDates)
    result[endIndex - 1] += `\n${[...pairs, 'Values:'].join('\n')}`;
}

/**
 * Rewrites a row or column of labels that precedes its values as `label: value` lines. Read in
 * running order, the last label would take the first value. Unpaired date labels are dropped.
 */
export function pairLabels(lines: readonly string[]): string[] {
  const result = [...lines];
  for (let endIndex = 1; endIndex < lines.length; endIndex++) {
    const isAfterText = !DIGIT_PATTERN.test(lines[endIndex - 1]!.slice(-2));
    if (!isAfterText || !DIGIT_PATTERN.test(lines[endIndex]!) || result[endIndex] === '') continue;
    const labelLines = listLabelCandidates(lines, endIndex);
    if (labelLines.length === 0) continue;
    const block = { labelLines, startIndex: endIndex - labelLines.length, endIndex };
    if (!rewriteColumns(lines, block, result)) rewriteByType(lines, block, result);
  }
  return result.filter((line) => line !== '');
}
