import type { CalendarDate } from '../../calendar-date';
import type { Amount } from '../text/amounts';
import type { Cells } from './cells';
import type { Header } from './headings';
import type { Label } from './roles';
import type { ScannedLine } from './scan-lines';

export type Row = {
  /** The index of the row's block, which keeps rows of different forms in printed order. */
  blockIndex?: number;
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
  /** True when the line above belongs to the previous row. */
  followsRow?: boolean;
};

export type LabeledAmount = Label & {
  amount: Amount;
  /** The text since the previous amount. */
  leadText: string;
  blockIndex?: number;
  sectionDate?: CalendarDate;
  /** The header that labels the amount, when it is in a row of totals. */
  header?: Header;
};

export type StatementContent = { rows: Row[]; labeledAmounts: LabeledAmount[] };

/** A line with amounts, together with the amount-only lines below it. */
export type Block = {
  /** The lines without amounts since the previous block. */
  lead: ScannedLine[];
  line: ScannedLine;
  amounts: Amount[];
};

export type ReaderState = StatementContent & {
  /** The latest header. It outlives its table, which may resume after a subtotal. */
  header?: Header;
  headersByText: Map<string, Header | undefined>;
  blockIndex: number;
  isTableOpen: boolean;
  /** True when this table prints a row's text on the lines above its amounts. */
  isTextAbove?: boolean;
  /** This table's first row that added up. */
  modelRow?: Pick<Row, 'cells' | 'amounts'>;
  /** True when the current block starts on the line below a row. */
  isAfterRow?: boolean;
  sectionDate?: CalendarDate;
};

/** The most lines that one row's text occupies, at one cell per line. */
export const MAX_ROW_TEXT_LINES = 8;

export function joinText(lines: ScannedLine[]): string {
  return lines.map((line) => line.text).join('\n');
}
