import type { CalendarDate } from '../../calendar-date';
import { findServiceDateRange } from '../claim-dates';
import { findProcedureCodes } from '../text/codes';
import { DATE_SOURCE, findDates } from '../text/dates';
import { joinSplitRow, splitBlocks } from './blocks';
import { readHeader, type Header } from './headings';
import { readBalanceStrip, readInlineLabels, readStackedLabels } from './read-labels';
import { readTableBlock } from './read-table';
import {
  joinText,
  type LabeledAmount,
  type ReaderState,
  type StatementContent,
} from './reader-state';
import { extendPreviousRow, startsWithDate } from './row-text';
import type { ScannedLine } from './scan-lines';

const MAX_DATE_SEARCH_LINES = 40;
const MAX_ROW_CELL_LINES = 3;
const MEDICARE_CLAIM_DATE_PATTERN = new RegExp(
  String.raw`(?<!(?:notice|between|-)\n)^(${DATE_SOURCE})(?:\n(?!${DATE_SOURCE}).*){1,4}\nservice provided`,
  'im',
);
const VISIT_TITLE_PATTERN = new RegExp(
  String.raw`^[# ]{0,5}(${DATE_SOURCE})(?: - |\n)[a-z ]{0,40}\b(?:visit|consult\w*|exam|surgery)(?: (?:at|with|to) .{1,60})?$`,
  'im',
);

/** Returns the start of the headings that end at `endIndex`, bridging a lone unknown heading. */
function findHeadingStart(lines: ScannedLine[], endIndex: number): number {
  const isBridged = (index: number): boolean =>
    index < endIndex - 2 &&
    lines[index + 1]!.isHeading &&
    lines[index - 1]?.isHeading === true &&
    /^[a-z #%.]{1,20}$/i.test(lines[index]!.text);
  let index = endIndex - 1;
  while (index >= 0 && (lines[index]!.isHeading || isBridged(index))) index--;
  return index + 1;
}

/** Each page of a statement repeats the same headings. */
function readHeaderOnce({ headersByText }: ReaderState, lines: ScannedLine[]): Header | undefined {
  const text = lines.map(({ layout }) => layout).join('\n');
  if (!headersByText.has(text)) headersByText.set(text, readHeader(lines));
  return headersByText.get(text);
}

/** Opens a table at the last headings in `lead`, and returns the lines below them. */
function consumeHeader(state: ReaderState, lead: ScannedLine[]): ScannedLine[] {
  // A row's status above the word "Totals" looks like two headings.
  const isTotalsLabel =
    state.isTableOpen && lead.length <= 2 && /^totals?:?$/i.test(lead[lead.length - 1]?.text ?? '');
  for (let endIndex = isTotalsLabel ? 0 : lead.length; endIndex > 0;) {
    const startIndex = findHeadingStart(lead, endIndex);
    const header =
      startIndex < endIndex ? readHeaderOnce(state, lead.slice(startIndex, endIndex)) : undefined;
    if (header) {
      // A code before the first amount shows that the headings came out of order.
      const isTextLast =
        header.isTextLast &&
        !lead.slice(endIndex).some(({ text }) => findProcedureCodes(text).length > 0);
      Object.assign(state, {
        header: isTextLast === header.isTextLast ? header : { ...header, isTextLast },
        isTableOpen: true,
        isTextAbove: undefined,
        modelRow: undefined,
      });
      return lead.slice(endIndex);
    }
    endIndex = startIndex - 1;
  }
  return extendPreviousRow(state, lead);
}

/** A Medicare Summary Notice heads each claim with its date of service alone on a line. */
function findMedicareClaimDate(text: string): CalendarDate | undefined {
  return findDates(MEDICARE_CLAIM_DATE_PATTERN.exec(text)?.[1] ?? '')[0];
}

function updateSectionDate(state: ReaderState, lead: ScannedLine[]): void {
  // A row that starts with its own date needs none from a label.
  if (
    lead.length === 0 ||
    (lead.length <= MAX_ROW_CELL_LINES && startsWithDate(lead[0]!.text) && state.isTableOpen)
  )
    return;
  const text = joinText(lead.slice(-MAX_DATE_SEARCH_LINES));
  const range = findServiceDateRange(text);
  if (range) state.sectionDate = range.startDate === range.endDate ? range.startDate : undefined;
  else if (/service\sapproved/i.test(text)) state.sectionDate = findMedicareClaimDate(text);
  else
    state.sectionDate =
      findDates(VISIT_TITLE_PATTERN.exec(text)?.[1] ?? '')[0] ?? state.sectionDate;
}

function addLabeledAmounts(state: ReaderState, found: LabeledAmount[]): void {
  for (const labeled of found) {
    labeled.sectionDate = state.sectionDate;
    labeled.blockIndex = state.blockIndex;
    state.labeledAmounts.push(labeled);
    if (labeled.isTotal && !labeled.isSubtotal) state.isTableOpen = false;
  }
}

/** Sorts the amounts in `lines` into rows of a table and amounts that have a label. */
export function readRows(lines: ScannedLine[]): StatementContent {
  const state: ReaderState = {
    rows: [],
    labeledAmounts: [],
    blockIndex: 0,
    isTableOpen: false,
    headersByText: new Map(),
  };
  const { blocks, tail } = splitBlocks(lines);
  let rowCount = 0;
  for (let index = 0; index < blocks.length; index++) {
    const block = blocks[index]!;
    state.isAfterRow = state.rows.length > rowCount && block.lead.length === 0;
    state.blockIndex = index;
    rowCount = state.rows.length;
    updateSectionDate(state, block.lead);
    const stacked = readStackedLabels(block).concat(readBalanceStrip(block));
    if (stacked.length > 0) {
      // A ledger can open with a balance, directly below its headings.
      if (!state.header && stacked[0]!.role === 'ignored')
        consumeHeader(state, block.lead.slice(0, -stacked.length));
      addLabeledAmounts(state, stacked);
      continue;
    }
    block.lead = consumeHeader(state, block.lead);
    if (joinSplitRow(state, block, blocks[index + 1])) index++;
    const inline = readInlineLabels(block);
    if (inline.length > 0) addLabeledAmounts(state, inline);
    else readTableBlock(state, block);
  }
  extendPreviousRow(state, tail.slice(0, state.header?.isTextLast ? undefined : 1));
  return { rows: state.rows, labeledAmounts: state.labeledAmounts };
}
