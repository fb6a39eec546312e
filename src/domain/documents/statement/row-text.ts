import { findProcedureCodes } from '../text/codes';
import { DATE_SOURCE, findDates } from '../text/dates';
import { joinText, MAX_ROW_TEXT_LINES, type Block, type ReaderState } from './reader-state';
import type { ScannedLine } from './scan-lines';

const DATE_LINE_PATTERN = new RegExp(`^${DATE_SOURCE}`);
const REMARK_CELL_PATTERN =
  /^(?:[A-Z]{1,3}|[A-Z]{1,2}-?\d{1,3}|paid|denied|Paid|Denied|PAID|DENIED)$/;
const SENTENCE_PATTERN =
  /\b(?:you|your|we|our|is|are|was|were|will|please|must|if|pay|save|call)\b/i;
/** A code that is printed below its service's description. */
const CODE_CAPTION_PATTERN =
  /^(?:\([a-z :]{0,16}\w\d{3}\w\)|(?:cpt|hcpcs)(?: code)?:? \w\d{3}\w)$/i;
const MAX_CONTINUATION_LINES = 3;
const MAX_UNHEADED_CELL_LINES = 4;

export function isSentence(text: string): boolean {
  return SENTENCE_PATTERN.test(text);
}

export function isRemarkCell(text: string): boolean {
  return REMARK_CELL_PATTERN.test(text);
}

export function startsWithDate(text: string): boolean {
  return DATE_LINE_PATTERN.test(text);
}

/** Gives the previous row its last cells or its wrapped text. Returns the lines that the next row may use. */
export function extendPreviousRow(state: ReaderState, lines: ScannedLine[]): ScannedLine[] {
  const row = state.rows[state.rows.length - 1];
  if (!row || !state.isTableOpen || lines.length === 0) return lines;
  const firstText = lines[0]!.text;
  if (row.text.trim() === '' && row.header?.isTextLast) {
    row.text = joinText(lines.slice(0, MAX_ROW_TEXT_LINES));
  } else if (!row.noteText.trim() && isRemarkCell(firstText)) {
    row.noteText = firstText;
  } else if (CODE_CAPTION_PATTERN.test(firstText) && findProcedureCodes(row.text).length === 0) {
    row.continuationText ||= firstText;
    return lines.slice(1);
  } else if (!state.isTextAbove && lines.length <= MAX_CONTINUATION_LINES) {
    row.continuationText ||= joinText(lines);
  }
  return lines;
}

/** Outside a table, a row's text is the line above, or starts at the cells of its date and code. */
function countUnheadedTextLines(lead: ScannedLine[]): number {
  const texts = lead.slice(-MAX_UNHEADED_CELL_LINES).map(({ text }) => text);
  const codeIndex = texts.findIndex((text) => /^\w\d{3}\w$|\(\w\d{3}\w\)$/.test(text));
  if (codeIndex < 0)
    return /^(?:cpt(?: code)?:? )?\S+$/i.test(texts[texts.length - 1] ?? '') ? 2 : 1;
  const cellCount = texts.length - codeIndex;
  const isDated =
    startsWithDate(lead[lead.length - cellCount - 1]?.text ?? '') &&
    !lead[lead.length - cellCount - 2]?.isHeading;
  return Math.max(cellCount + Number(isDated), texts[codeIndex]!.endsWith(')') ? 1 : 2);
}

/** Returns the text of the row in `block`: from its own line, and from the lines above if needed. */
export function readRowText(
  state: ReaderState,
  { line, lead }: Block,
): { text: string; noteText: string } {
  if (line.isAmountOnly && state.header?.isTextLast) return { text: '', noteText: '' };
  const [before = '', ...after] = line.gaps;
  if (before.trim() === '' && !line.isAmountOnly) {
    const hasOnlyNotes = after.every((gap) => !/[a-z]{3}/i.test(gap));
    const isTextAbove = state.isTableOpen && (state.isTextAbove ?? hasOnlyNotes);
    if (!isTextAbove) return { text: after.join(' '), noteText: '' };
  }

  const noteText = after.join(' ');
  const isOwnedByPreviousRow = state.rows[state.rows.length - 1]?.noteText === lead[0]?.text;
  const above = lead
    .slice(isOwnedByPreviousRow ? 1 : 0)
    .slice(state.isTableOpen ? -MAX_ROW_TEXT_LINES : -countUnheadedTextLines(lead));
  const aboveText = joinText(above);
  // Medicare prints whether it approved the service between its description and its amounts.
  const hasWords = /[a-z]{3}/i.test(before) && !/^yes $/i.test(before);
  if (state.isTableOpen) {
    state.isTextAbove ??=
      line.isAmountOnly ||
      before === '' ||
      (above.length <= MAX_CONTINUATION_LINES &&
        !(hasWords && startsWithDate(before)) &&
        (findProcedureCodes(aboveText).length > 0 || startsWithDate(aboveText)) &&
        findProcedureCodes(before).length === 0);
  }
  if ((state.isTableOpen && state.isTextAbove) || (!hasWords && !/\d{4}/.test(before))) {
    return { text: `${aboveText}\n${before}`, noteText };
  }
  const lineAbove = above[above.length - 1]?.text ?? '';
  if (state.isTableOpen && startsWithDate(lineAbove)) state.sectionDate = findDates(lineAbove)[0];
  return { text: before, noteText };
}

/** Distributes the dates, codes and descriptions in `lead` over `rowCount` rows. */
export function splitRowTexts(lead: ScannedLine[], rowCount: number): string[] {
  const dates: string[] = [];
  const codes: string[] = [];
  const descriptions: string[] = [];
  for (const { text } of lead) {
    if (startsWithDate(text)) dates.push(text);
    else if (findProcedureCodes(text).length > 0) codes.push(text);
    else if (/[a-z]{3}/i.test(text) && !/^totals?:?$/i.test(text)) descriptions.push(text);
  }
  const isFirstRowOnly = dates.length <= 1 && codes.length <= 1 && descriptions.length !== rowCount;
  if (isFirstRowOnly) return [joinText(lead.slice(-MAX_ROW_TEXT_LINES))];
  // The last row may be the totals, which have no text. Other counts would shift a column.
  const columns = [dates, codes, descriptions].filter(
    ({ length }) => length > 1 && (length === rowCount || length === rowCount - 1),
  );
  return Array.from({ length: rowCount }, (_, row) =>
    columns.map((column) => column[row] ?? '').join(' '),
  );
}
