import { findAmounts, type Amount } from '../text/amounts';
import { memoize } from '../text/memoize';
import type { Source, SourceLine } from '../text/source';
import { isHeadingLine } from './headings';

export type ScannedLine = SourceLine & {
  amounts: Amount[];
  /** The text before each amount, then the text after the last. */
  gaps: string[];
  /** True when the line has amounts and no words. */
  isAmountOnly: boolean;
  isHeading: boolean;
};

/** A longer line is a paragraph, not a table row or a label. */
const MAX_LINE_LENGTH = 600;
const MAX_BLANK_CELL_LENGTH = 3;
const BLANK_CELL_PATTERN = /(?<=^| )(?:0|--?|n\/a)(?= |$)/gi;
const TRAILING_INTEGER_PATTERN = /\d{1,4}$/;
const TOTAL_LABEL_PATTERN = /\b(?:total|due|owe|billed|charges|paid|allowed):? \d{1,4}$/i;
const TYPED_ROW_PATTERN = /^(?:\d{4}-\d\d-\d\d )?[\dA-V]\d{4} \D+ (?:\d )?\d{2,4}$/i;
const COMMENT_PATTERN =
  /\((?=[^()]{0,120}[a-z]{3})[^()]{8,160}\)| \$?[\d,.]+ (?:applied|was applied) to\b/i;

function createAmount(dollars: number, startIndex: number, length: number): Amount {
  return { cents: dollars * 100, startIndex, endIndex: startIndex + length, hasDollarSign: false };
}

/** Adds the cells that print zero as `0`, a dash or `N/A`. They follow the row's first amount. */
function addBlankCells(text: string, amounts: Amount[]): Amount[] {
  const firstEndIndex = amounts[0]!.endIndex;
  if (firstEndIndex === text.length || !/ (?:0|--?|n\/a)(?: |$)/i.test(text.slice(firstEndIndex)))
    return amounts;
  const blanks = [...text.matchAll(BLANK_CELL_PATTERN)]
    .filter(({ index }) => index > firstEndIndex && !/^\S+ [a-z]{3}/i.test(text.slice(index)))
    .map((match) => ({
      ...createAmount(0, match.index, match[0].length),
      isInferred: match[0] !== '0',
    }));
  return [...amounts, ...blanks].sort((first, second) => first.startIndex - second.startIndex);
}

/** Drops the amounts in a comment on another amount, as in `$0.00 (deductible met: $500)`. */
function removeCommentAmounts(text: string, amounts: Amount[]): Amount[] {
  const mayHaveComment = amounts.length > 1 && (text.includes('(') || /applied/i.test(text));
  const comment = mayHaveComment ? COMMENT_PATTERN.exec(text) : null;
  if (!comment) return amounts;
  const endIndex = comment.index + comment[0].length;
  const outside = amounts.filter(
    ({ startIndex }) => startIndex < comment.index || startIndex >= endIndex,
  );
  return outside.length > 0 ? outside : amounts;
}

/** Reads whole dollars without a sign, as people type them. */
function findIntegerAmounts(text: string): Amount[] {
  const match = TRAILING_INTEGER_PATTERN.exec(text)!;
  return [createAmount(Number(match[0]), match.index, match[0].length)];
}

/** An empty cell between the amounts of a ruled row holds a column's position. */
function fillEmptyCells({ text, layout }: SourceLine): string {
  if (layout.length > MAX_LINE_LENGTH || !/\| *\|/.test(layout) || !/\d\.\d\d/.test(layout))
    return text;
  const cells = layout
    .trim()
    .replace(/^\||\|$/g, '')
    .split('|')
    .map((cell) => cell.trim());
  const firstIndex = cells.findIndex((cell) => /\d\.\d\d/.test(cell));
  const lastIndex = cells.length - 1 - [...cells].reverse().findIndex(Boolean);
  return cells
    .map((cell, index) => (cell === '' && index > firstIndex && index < lastIndex ? '-' : cell))
    .filter(Boolean)
    .join(' ');
}

function listAmounts(text: string, previous: ScannedLine | undefined, isTyped: boolean): Amount[] {
  if (text.length > MAX_LINE_LENGTH) return [];
  const amounts = findAmounts(text);
  if (amounts.length > 0) return addBlankCells(text, removeCommentAmounts(text, amounts));
  if (text.length <= MAX_BLANK_CELL_LENGTH) {
    const isBlankCell = previous?.isAmountOnly && /^(?:0|--?|n\/a)$/i.test(text);
    return isBlankCell ? [{ ...createAmount(0, 0, text.length), isInferred: text !== '0' }] : [];
  }
  const hasWholeDollars =
    / \d+$/.test(text.slice(-5)) &&
    (TOTAL_LABEL_PATTERN.test(text) || (isTyped && TYPED_ROW_PATTERN.test(text)));
  return hasWholeDollars ? findIntegerAmounts(text) : [];
}

/** `isTyped` is true for a statement whose amounts have neither a sign nor cents. */
export function scanLine(line: SourceLine, previous?: ScannedLine, isTyped = false): ScannedLine {
  const text = line.layout.includes('|') ? fillEmptyCells(line) : line.text;
  const amounts = listAmounts(text, previous, isTyped);
  if (amounts[0]?.startIndex === 0 && amounts[0].endIndex === text.length) {
    return {
      text,
      layout: line.layout,
      amounts,
      gaps: ['', ''],
      isAmountOnly: true,
      isHeading: false,
    };
  }
  const gaps: string[] = [];
  let isAmountOnly = amounts.length > 0;
  for (let index = 0; index <= amounts.length; index++) {
    const gap = text.slice(amounts[index - 1]?.endIndex ?? 0, amounts[index]?.startIndex);
    gaps.push(gap);
    isAmountOnly &&= gap.length < 2 || !/[a-z]{2}|\d{3}(?!%)/i.test(gap);
  }
  const isHeading = amounts.length === 0 && isHeadingLine(text);
  return { text, layout: line.layout, amounts, gaps, isAmountOnly, isHeading };
}

export function scanLines(source: Source): ScannedLine[] {
  const lines: ScannedLine[] = [];
  const isTyped =
    !/\$ ?\d|\d\.\d\d/.test(source.text) && /\btotal:? \d|\d,\d{3}$/im.test(source.text);
  const scanOnce = memoize((line: SourceLine) => scanLine(line, undefined, isTyped));
  for (const line of source.lines) {
    // Only a blank cell depends on the line above it.
    const previous = lines[lines.length - 1];
    const mayBeBlankCell = previous?.isAmountOnly && line.text.length <= MAX_BLANK_CELL_LENGTH;
    lines.push(mayBeBlankCell ? scanLine(line, previous, isTyped) : scanOnce(line));
  }
  return lines;
}
