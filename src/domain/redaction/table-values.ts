import { BIRTH_LABEL_SOURCE, DATE_SOURCE } from './dates';
import { ID_LABEL_SOURCE } from './id-numbers';
import type { NormalizedText } from './normalize';
import { isLineItem, isQuantity, MEANINGFUL_NUMBER_PATTERN } from './number-shapes';
import { getMatchSpan, type Span } from './span';

const MAX_HEADING_LINE_COUNT = 8;
const MAX_HEADING_LENGTH = 120;
/** A diagnosis code without its period, such as `E11649`. */
const MAX_CODE_LENGTH = 6;
const ID_HEADING_PATTERN = new RegExp(
  `\\b(?:${ID_LABEL_SOURCE})\\.? ?(?:number|no\\b|id\\b|#|:?$)|\\b(?:mrn|id)\\b`,
  'm',
);
const BIRTH_HEADING_PATTERN = new RegExp(`${BIRTH_LABEL_SOURCE}\\b`);
const CODE_HEADING_PATTERN = /\b(?:code|cpt|hcpcs|procedure|description)\b/;
const SENTENCE_PATTERN = /\b(?:the|is|are|we|i|my|was|to|for)\b/;
const DATE_PATTERN = new RegExp(`\\b${DATE_SOURCE}`, 'g');
const CELL_PATTERN = new RegExp(
  `${DATE_SOURCE}|\\b((?:[a-z]+-){0,2}[a-z]*\\d[a-z\\d-]{3,}|[a-z]{3,4}\\d{2,3}\\b)`,
  'g',
);

/** Lines of labels, and the offset and text of as many following lines of values. */
type Table = { heading: string; hasCodeColumn: boolean; start: number; values: string };

function isHeadingLine(line: string): boolean {
  return line.length <= MAX_HEADING_LENGTH && !/\d/.test(line) && !SENTENCE_PATTERN.test(line);
}

function isLabelLine(line: string): boolean {
  return ID_HEADING_PATTERN.test(line) || BIRTH_HEADING_PATTERN.test(line);
}

/** The values end where a sentence starts. */
function joinValueLines(lines: string[]): string {
  const sentenceIndex = lines.findIndex((line) => SENTENCE_PATTERN.test(line));
  return (sentenceIndex < 0 ? lines : lines.slice(0, sentenceIndex)).join('\n');
}

function findTables(text: string): Table[] {
  const lines = text.split('\n');
  const tables: Table[] = [];
  let headingLines: string[] = [];
  let start = 0;
  lines.forEach((line, index) => {
    if (isHeadingLine(line)) {
      if (headingLines.push(line) > MAX_HEADING_LINE_COUNT) headingLines.shift();
    } else if (headingLines.length > 0) {
      const labelFlags = headingLines.map(isLabelLine);
      if (labelFlags.includes(true)) {
        const labelLines = headingLines.slice(
          labelFlags.indexOf(true),
          labelFlags.lastIndexOf(true) + 1,
        );
        const values = joinValueLines(lines.slice(index, index + labelLines.length));
        const hasCodeColumn = headingLines
          .slice(labelFlags.indexOf(true))
          .some((headingLine) => CODE_HEADING_PATTERN.test(headingLine));
        tables.push({ heading: labelLines.join('\n'), hasCodeColumn, start, values });
      }
      headingLines = [];
    }
    start += line.length + 1;
  });
  return tables;
}

/** A value line that has its own label belongs to no heading above it. */
function hasOwnLabel(values: string, index: number): boolean {
  return /(?::|cpt|code) ?$/.test(values.slice(Math.max(0, index - 5), index));
}

function isCode(cell: string): boolean {
  return cell.length <= MAX_CODE_LENGTH || MEANINGFUL_NUMBER_PATTERN.test(cell);
}

function findIdCells({ heading, hasCodeColumn, values }: Table): Span[] {
  if (!ID_HEADING_PATTERN.test(heading)) return [];
  return Array.from(values.matchAll(CELL_PATTERN))
    .filter(({ 1: cell, index }) => cell && !/^20\d\d$/.test(cell) && !hasOwnLabel(values, index))
    .filter(({ 0: cell, index }) => !((hasCodeColumn || values[index - 1] === '(') && isCode(cell)))
    .map((match) => getMatchSpan(match, 'ID'))
    .filter((span) => !isQuantity(values, span) && !isLineItem(values, span.start));
}

/** The birth date has the same position among the dates as its label has among the date labels. */
function findBirthDateCell({ heading, values }: Table): Span[] {
  const labelIndex = heading.search(BIRTH_HEADING_PATTERN);
  if (labelIndex < 0) return [];
  const position = heading.slice(0, labelIndex).match(/\b(?:dates?|dos)\b/g)?.length ?? 0;
  const match = Array.from(values.matchAll(DATE_PATTERN))[position];
  if (!match || hasOwnLabel(values, match.index)) return [];
  // A date that repeats on the next line belongs to a column of service dates.
  const isRepeated = values.startsWith(`\n${match[0]}`, match.index + match[0].length);
  return isRepeated ? [] : [getMatchSpan(match, 'BIRTH_DATE')];
}

/**
 * Finds values that are not next to their labels: a row under a row of headings, or a column of
 * values that text recognition returned after its column of labels.
 */
export function findTableValues({ lowerCaseText }: NormalizedText): Span[] {
  return findTables(lowerCaseText).flatMap((table) =>
    [...findBirthDateCell(table), ...findIdCells(table)].map(({ start, end, kind }) => ({
      start: table.start + start,
      end: table.start + end,
      kind,
    })),
  );
}
