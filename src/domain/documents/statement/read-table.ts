import { findProcedureCodes } from '../text/codes';
import { alignAmountBlock, alignAmounts } from './alignment';
import { isBalanced, type Cells } from './cells';
import type { Header } from './headings';
import type { Block, ReaderState, Row } from './reader-state';
import { classifyLabel, type Label, type Role } from './roles';
import { isSentence, readRowText, splitRowTexts, startsWithDate } from './row-text';

function countColumns(header: Header | undefined): number {
  return Math.max(0, ...(header?.readings.map((roles) => roles.length) ?? []));
}

function addTotals(state: ReaderState, cells: Cells, isSubtotal = false): void {
  for (const [role, amount] of Object.entries(cells)) {
    state.labeledAmounts.push({
      role: role as Role,
      amount,
      isTotal: true,
      isSubtotal,
      leadText: '',
      header: state.header,
    });
  }
}

function addRow(
  state: ReaderState,
  { cells, amounts, text, noteText }: Pick<Row, 'cells' | 'amounts' | 'text' | 'noteText'>,
): void {
  const header = state.isTableOpen ? state.header : undefined;
  state.rows.push({
    cells,
    amounts,
    text,
    noteText,
    continuationText: '',
    sectionDate: state.sectionDate,
    header,
    blockIndex: state.blockIndex,
    followsRow: state.isAfterRow,
  });
}

/** Reads a block that holds the amounts of several rows. Returns false when it holds one. */
function readSeveralRows(state: ReaderState, block: Block): boolean {
  const { header } = state;
  const { amounts, line, lead } = block;
  const isOneLine = amounts.length === line.amounts.length || line.text.includes('@');
  if (!header || isOneLine || header.readings.some((roles) => roles.length === amounts.length))
    return false;
  const cellRows = alignAmountBlock(header.readings, amounts);
  if (cellRows.length < 2) return false;
  const texts = line.isAmountOnly
    ? splitRowTexts(lead, cellRows.length)
    : [readRowText(state, block).text];
  // Amounts below one service's text are several rows only if each adds up: a heading may be unread.
  const isOneService = texts.length === 1 && findProcedureCodes(texts[0]!).length === 1;
  if (isOneService && !cellRows.every(isBalanced)) return false;
  cellRows.forEach((cells, index) =>
    addRow(state, { cells, amounts: Object.values(cells), text: texts[index] ?? '', noteText: '' }),
  );
  return true;
}

function classifyRowLabel({ line, lead }: Block): Label | undefined {
  const lineAbove = lead[lead.length - 1];
  const text = line.isAmountOnly ? (lineAbove?.text ?? '') : line.gaps[0]!;
  // With one cell per line, a description follows its code.
  const followsCode =
    line.isAmountOnly &&
    !lineAbove?.isHeading &&
    /^\w\d{4}$/.test(lead[lead.length - 2]?.text ?? '');
  const isService = followsCode || startsWithDate(text) || findProcedureCodes(text).length > 0;
  return isService ? undefined : classifyLabel(text);
}

function readTotalsRow(state: ReaderState, { amounts }: Block, isSubtotal: boolean): void {
  const isFirstLargest = amounts.every(({ cents }) => cents <= amounts[0]!.cents);
  if (state.header) addTotals(state, alignAmounts(state.header.readings, amounts), isSubtotal);
  else if (isFirstLargest) addTotals(state, { billedCents: amounts[0] }, isSubtotal);
  state.isTableOpen &&= isSubtotal;
  // Only a table of charges resumes below its totals.
  const hasCharges = state.header?.readings.some((roles) => roles.includes('billedCents'));
  if (!state.isTableOpen && !hasCharges) state.header = undefined;
}

/** Reads amounts that have no labels of their own: service rows, or a row of totals. */
export function readTableBlock(state: ReaderState, block: Block): void {
  if (state.isTableOpen && state.header?.isYearToDate) return;
  if (readSeveralRows(state, block)) return;
  const { line, lead, amounts } = block;
  const { header } = state;
  const label = classifyRowLabel(block);
  if (label?.role === 'ignored' || label?.role === 'deductibleCents') return;
  const isTotalsStrip =
    state.isTableOpen && !header?.hasDescriptionColumn && line.isAmountOnly && lead.length === 0;
  const isTotalsRow =
    (label?.isTotal || label?.isSubtotal) && !(line.isAmountOnly && header?.isTextLast);
  if (isTotalsRow || isTotalsStrip) return readTotalsRow(state, block, label?.isSubtotal ?? false);

  const fitsHeader = amounts.length === countColumns(header);
  state.isTableOpen ||= fitsHeader && (amounts.length > 1 || startsWithDate(line.text));
  if (!(fitsHeader && amounts.length > 1) && !startsWithDate(line.text) && isSentence(line.text))
    return;
  const cells =
    state.isTableOpen && header ? alignAmounts(header.readings, amounts, state.modelRow) : {};
  if (!state.modelRow && isBalanced(cells)) state.modelRow = { cells, amounts };
  const isPaymentStub = state.isTableOpen && !header?.hasDescriptionColumn && !cells.billedCents;
  if (isPaymentStub) addTotals(state, cells);
  else addRow(state, { cells, amounts, ...readRowText(state, block) });
}
