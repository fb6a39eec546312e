import type { CalendarDate } from '../../calendar-date';
import { findServiceDateRange } from '../claim-dates';
import type { Amount } from '../text/amounts';
import { findProcedureCodes } from '../text/codes';
import { DATE_SOURCE, findDates } from '../text/dates';
import { alignAmountBlock, alignAmounts, type Cells } from './alignment';
import { readHeader, type Header } from './headings';
import { classifyLabel, type Label, type Role } from './roles';
import type { ScannedLine } from './scan-lines';

export type Row = {
  cells: Cells;
  amounts: Amount[];
  /** The text that describes the service. */
  text: string;
  /** The text between and after the amounts: remark codes and a status. */
  noteText: string;
  /** Lines below the row, which may hold its code. */
  continuationText: string;
  /** The service date printed above the row. */
  sectionDate?: CalendarDate;
  header?: Header;
};

export type LabeledAmount = Label & {
  amount: Amount;
  /** The text since the previous amount. */
  leadText: string;
  sectionDate?: CalendarDate;
};

export type StatementContent = { rows: Row[]; labeledAmounts: LabeledAmount[] };

/** A line with amounts, the amount-only lines below it, and the lines without amounts above it. */
type Block = { lead: ScannedLine[]; line: ScannedLine; extraLines: ScannedLine[] };

type ReaderState = StatementContent & {
  header?: Header;
  /** True from a header to its row of totals. */
  isTableOpen: boolean;
  /** True when this table prints a row's text above its amounts rather than below. */
  isTextAbove?: boolean;
  sectionDate?: CalendarDate;
};

const MAX_ROW_TEXT_LINES = 8;
const DATE_LINE_PATTERN = new RegExp(`^${DATE_SOURCE}`);
const SENTENCE_PATTERN = /\b(?:you|your|we|our|is|are|was|were|will|please|must|if)\b/i;

function splitBlocks(lines: ScannedLine[]): { blocks: Block[]; tail: ScannedLine[] } {
  const blocks: Block[] = [];
  let lead: ScannedLine[] = [];
  for (const line of lines) {
    const last = blocks[blocks.length - 1];
    if (line.amounts.length === 0) lead.push(line);
    else if (line.isAmountOnly && lead.length === 0 && last) last.extraLines.push(line);
    else {
      blocks.push({ lead, line, extraLines: [] });
      lead = [];
    }
  }
  return { blocks, tail: lead };
}

function joinText(lines: ScannedLine[]): string {
  return lines.map((line) => line.text).join('\n');
}

function listAmounts({ line, extraLines }: Block): Amount[] {
  return extraLines.length === 0
    ? line.amounts
    : [line, ...extraLines].flatMap(({ amounts }) => amounts);
}

function addLabeledAmount(state: ReaderState, label: Label, amount: Amount, leadText = ''): void {
  state.labeledAmounts.push({ ...label, amount, leadText, sectionDate: state.sectionDate });
}

function addTotals(state: ReaderState, cells: Cells, isSubtotal = false): void {
  for (const [role, amount] of Object.entries(cells)) {
    addLabeledAmount(state, { role: role as Role, isTotal: true, isSubtotal }, amount);
  }
}

/** Opens a table at the last headings in `lead`, and returns the lines below them. */
function consumeHeader(state: ReaderState, lead: ScannedLine[]): ScannedLine[] {
  let endIndex = lead.length;
  while (endIndex > 0) {
    let startIndex = endIndex;
    while (lead[startIndex - 1]?.isHeading) startIndex--;
    const header = startIndex < endIndex ? readHeader(lead.slice(startIndex, endIndex)) : undefined;
    if (header) {
      Object.assign(state, { header, isTableOpen: true, isTextAbove: undefined });
      return lead.slice(endIndex);
    }
    endIndex = startIndex - 1;
  }
  return lead;
}

function updateSectionDate(state: ReaderState, lead: ScannedLine[]): void {
  const range = lead.length > 0 ? findServiceDateRange(joinText(lead.slice(-40))) : undefined;
  if (range) state.sectionDate = range.startDate === range.endDate ? range.startDate : undefined;
}

/** Reads amounts whose labels are on the lines above them, one label a line. */
function readStackedLabels(state: ReaderState, block: Block): boolean {
  const amounts = listAmounts(block);
  const labelLines = block.lead.slice(-amounts.length);
  if (!block.line.isAmountOnly || labelLines.length < amounts.length) return false;
  const labels = labelLines.map((line) =>
    findProcedureCodes(line.text).length > 0 ? undefined : classifyLabel(line.text),
  );
  if (!labels.every((label) => label !== undefined)) return false;
  const isFirstCell =
    state.rows.length === 0 &&
    labelLines.length === 1 &&
    labels[0]!.role === 'generic' &&
    !labels[0]!.isTotal;
  if (isFirstCell) return false;
  // More labels than amounts: which amount is missing is unknown.
  const extraLine = block.lead[block.lead.length - amounts.length - 1];
  const extraRole =
    extraLine?.isHeading && !/summary|detail|statement|totals/i.test(extraLine.text)
      ? classifyLabel(extraLine.text)?.role
      : undefined;
  if (extraRole && extraRole !== 'generic' && extraRole !== 'ignored') return false;
  const leadText = joinText(
    block.lead.slice(-MAX_ROW_TEXT_LINES - amounts.length, -amounts.length),
  );
  labels.forEach((label, index) =>
    addLabeledAmount(state, label, amounts[index]!, index === 0 ? leadText : ''),
  );
  return true;
}

/** Reads a line on which each amount follows its own label. */
function readInlineLabels(state: ReaderState, { line }: Block, lead: ScannedLine[]): boolean {
  const labelTexts = line.gaps.slice(0, -1);
  if (labelTexts.length > 1 && !/[a-z]{3}/i.test(labelTexts[1]!)) return false;
  const hasCode = findProcedureCodes(labelTexts[0]!).length > 0;
  if (
    hasCode &&
    labelTexts.length === 1 &&
    !/\b(?:billed|total)\b/i.test(labelTexts[0]!.slice(-15))
  )
    return false;
  const labels = labelTexts.map(
    (text, index) =>
      classifyLabel(text) ??
      (index === 0 && (hasCode || labelTexts.length > 1)
        ? classifyLabel(/(?:amount )?\w+:? ?$/i.exec(text)?.[0] ?? '')
        : undefined),
  );
  if (labels.filter(Boolean).length < Math.min(2, labels.length)) return false;
  const leadText = `${joinText(lead.slice(-MAX_ROW_TEXT_LINES))}\n${labelTexts[0]}`;
  labels.forEach((label, index) => {
    if (label) addLabeledAmount(state, label, line.amounts[index]!, index === 0 ? leadText : '');
  });
  if (labels[0]?.isTotal && !labels[0].isSubtotal) state.isTableOpen = false;
  return true;
}

/** Distributes the dates, codes and descriptions in `lead` over `rowCount` rows. */
function splitRowTexts(lead: ScannedLine[], rowCount: number): string[] {
  const texts = lead.map((line) => line.text);
  const dates = texts.filter((text) => DATE_LINE_PATTERN.test(text));
  const codes = texts.filter(
    (text) => !dates.includes(text) && findProcedureCodes(text).length > 0,
  );
  const descriptions = texts.filter(
    (text) =>
      /[a-z]{3}/i.test(text) &&
      !dates.includes(text) &&
      !codes.includes(text) &&
      !/^totals?:?$/i.test(text),
  );
  const columns = [dates, codes, descriptions].filter(
    ({ length }) => length > 1 && (length === rowCount || length === rowCount - 1),
  );
  if (dates.length <= 1 && codes.length <= 1 && descriptions.length !== rowCount)
    return [texts.join(' ')];
  return Array.from({ length: rowCount }, (_, row) =>
    columns.map((column) => column[row] ?? '').join(' '),
  );
}

function addRow(
  state: ReaderState,
  row: Pick<Row, 'cells' | 'amounts' | 'text'> & Partial<Row>,
): void {
  const header = state.isTableOpen ? state.header : undefined;
  state.rows.push({
    noteText: '',
    continuationText: '',
    sectionDate: state.sectionDate,
    header,
    ...row,
  });
}

/** Returns the text of a row, giving the lines of `lead` to it or to the row above. */
function takeRowText(state: ReaderState, { line }: Block, lead: ScannedLine[]): string {
  const ownText =
    line.gaps[0]!.trim() === '' && !line.isAmountOnly ? line.gaps.join(' ') : line.gaps[0]!;
  const leadText = joinText(lead.slice(-MAX_ROW_TEXT_LINES));
  const previous = state.rows[state.rows.length - 1];
  const hasOwnIdentity = DATE_LINE_PATTERN.test(ownText) && /[a-z]{3}/i.test(ownText);
  state.isTextAbove ??=
    state.isTableOpen &&
    !hasOwnIdentity &&
    lead.length <= 3 &&
    (findProcedureCodes(leadText).length > 0 || DATE_LINE_PATTERN.test(leadText)) &&
    findProcedureCodes(ownText).length === 0;
  if (state.isTextAbove || !/[a-z]{3}|\d{4}/i.test(ownText)) {
    const usedLines = state.isTableOpen ? lead.slice(-MAX_ROW_TEXT_LINES) : lead.slice(-2);
    return `${joinText(usedLines)}\n${ownText}`;
  }
  if (previous && lead.length <= 3) previous.continuationText = leadText;
  const dateLine = lead[lead.length - 1]?.text ?? '';
  if (state.isTableOpen && DATE_LINE_PATTERN.test(dateLine))
    state.sectionDate = findDates(dateLine)[0];
  return ownText;
}

function readTableBlock(state: ReaderState, block: Block, lead: ScannedLine[]): void {
  const { line } = block;
  const { header } = state;
  const amounts = listAmounts(block);
  const columnCount = Math.max(0, ...(header?.readings.map((roles) => roles.length) ?? []));
  const isOneRow =
    header?.readings.some((roles) => roles.length === amounts.length) ||
    amounts.length < columnCount;
  const cellRows =
    header && block.extraLines.length > 0 && !isOneRow
      ? alignAmountBlock(header.readings, amounts)
      : [];
  if (cellRows.length > 1) {
    const texts = line.isAmountOnly
      ? splitRowTexts(lead, cellRows.length)
      : [takeRowText(state, block, lead)];
    cellRows.forEach((cells, index) =>
      addRow(state, { cells, amounts: Object.values(cells), text: texts[index] ?? '' }),
    );
    return;
  }

  const labelText = line.isAmountOnly ? (lead[lead.length - 1]?.text ?? '') : line.gaps[0]!;
  const label =
    /total/i.test(labelText) && findProcedureCodes(labelText).length === 0
      ? classifyLabel(labelText)
      : undefined;
  const isTotals =
    label?.isTotal ||
    label?.isSubtotal ||
    (state.isTableOpen && !header?.hasDescriptionColumn && line.isAmountOnly && lead.length === 0);
  if (isTotals) {
    if (lead.length <= 3 && state.rows.length > 0)
      state.rows[state.rows.length - 1]!.continuationText = joinText(lead);
    if (header) addTotals(state, alignAmounts(header.readings, amounts), label?.isSubtotal);
    else
      addTotals(
        state,
        amounts.every(({ cents }) => cents <= amounts[0]!.cents) ? { billedCents: amounts[0] } : {},
        label?.isSubtotal,
      );
    state.isTableOpen &&= label?.isSubtotal === true;
    return;
  }

  const text = takeRowText(state, block, lead);
  const isContinuedTable =
    header &&
    !state.isTableOpen &&
    amounts.length === columnCount &&
    (columnCount > 1 || DATE_LINE_PATTERN.test(text));
  if (isContinuedTable) state.isTableOpen = true;
  if (amounts.length === 1 && SENTENCE_PATTERN.test(line.text)) return;
  const cells = state.isTableOpen && header ? alignAmounts(header.readings, amounts) : {};
  if (state.isTableOpen && !header?.hasDescriptionColumn && !cells.billedCents)
    return addTotals(state, cells);
  const noteText =
    line.gaps[0]!.trim() === '' && !line.isAmountOnly ? '' : line.gaps.slice(1).join(' ');
  addRow(state, { cells, amounts, text, noteText });
}

/** Sorts the amounts in `lines` into rows of a table and amounts that have a label. */
export function readRows(lines: ScannedLine[]): StatementContent {
  const state: ReaderState = { rows: [], labeledAmounts: [], isTableOpen: false };
  const { blocks, tail } = splitBlocks(lines);
  for (const block of blocks) {
    updateSectionDate(state, block.lead);
    if (readStackedLabels(state, block)) continue;
    const lead = consumeHeader(state, block.lead);
    if (!readInlineLabels(state, block, lead)) readTableBlock(state, block, lead);
    else if (lead.length <= 3 && state.rows.length > 0)
      state.rows[state.rows.length - 1]!.continuationText ||= joinText(lead);
  }
  const lastRow = state.rows[state.rows.length - 1];
  if (lastRow && state.isTableOpen) lastRow.continuationText ||= joinText(tail.slice(0, 1));
  return { rows: state.rows, labeledAmounts: state.labeledAmounts };
}
