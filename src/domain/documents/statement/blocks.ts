import { alignAmounts } from './alignment';
import { isBalanced } from './cells';
import type { Block, ReaderState } from './reader-state';
import { isRemarkCell, startsWithDate } from './row-text';
import type { ScannedLine } from './scan-lines';

const MIN_TOTALS_AMOUNT_COUNT = 3;
/** A coverage percentage in a cell of its own, which would split its row. */
const PERCENT_CELL_PATTERN = /^\d{1,3} ?%$/;

/** True for unlabeled totals below rows that print only a charge, unlike the rest of a wrapped row. */
function isTotalsLine({ amounts }: ScannedLine, blocks: Block[]): boolean {
  if (amounts.length < MIN_TOTALS_AMOUNT_COUNT || blocks.length < 2) return false;
  return blocks
    .slice(-2)
    .every(
      (block) =>
        !block.line.isAmountOnly &&
        block.amounts.length === 1 &&
        block.amounts[0]!.cents < amounts[0]!.cents,
    );
}

/** Groups `lines` into blocks. `tail` is the lines after the last amount. */
export function splitBlocks(lines: ScannedLine[]): { blocks: Block[]; tail: ScannedLine[] } {
  const blocks: Block[] = [];
  let lead: ScannedLine[] = [];
  for (const line of lines) {
    const last = blocks[blocks.length - 1];
    if (line.amounts.length === 0) {
      if (!PERCENT_CELL_PATTERN.test(line.text)) lead.push(line);
    } else if (line.isAmountOnly && lead.length === 0 && last && !isTotalsLine(line, blocks)) {
      for (const amount of line.amounts) last.amounts.push(amount);
    } else {
      blocks.push({ lead, line, amounts: line.amounts.slice() });
      lead = [];
    }
  }
  return { blocks, tail: lead };
}

/** With one cell per line, a remark column splits a row. Adds `next` to `block` if it is the rest. */
function joinAcrossRemark({ header }: ReaderState, block: Block, next: Block | undefined): boolean {
  if (!header || next?.lead.length !== 1 || !next.line.isAmountOnly) return false;
  const remark = next.lead[0]!.text;
  const fitsHeader = (count: number): boolean =>
    header.readings.some(({ length }) => length === count);
  const isSplit =
    !fitsHeader(block.amounts.length) && fitsHeader(block.amounts.length + next.amounts.length);
  if (!isSplit || !(isRemarkCell(remark) || /^\d{1,3}$/.test(remark))) return false;
  block.amounts.push(...next.amounts);
  block.line = { ...block.line, gaps: [...block.line.gaps.slice(0, -1), remark] };
  return true;
}

/** Adds `next` to `block` when a row takes two lines, each with some of its amounts. */
function joinSecondLine(
  { header, isTableOpen }: ReaderState,
  block: Block,
  next: Block | undefined,
): boolean {
  if (
    !isTableOpen ||
    !header?.isWrapped ||
    next?.lead.length !== 0 ||
    startsWithDate(next.line.text)
  )
    return false;
  const amounts = [...block.amounts, ...next.amounts];
  const isSplit =
    next.amounts.length > 1 &&
    Math.max(...header.readings.map(({ length }) => length)) === amounts.length;
  if (!isSplit || !isBalanced(alignAmounts(header.readings, amounts))) return false;
  const [text = '', ...gaps] = block.line.gaps;
  block.amounts = amounts;
  block.line = { ...block.line, amounts, gaps: [`${text}${next.line.gaps[0]}`, ...gaps] };
  return true;
}

/** Adds `next` to `block` if the two are one row of the open table. Returns true if it did. */
export function joinSplitRow(state: ReaderState, block: Block, next: Block | undefined): boolean {
  return joinAcrossRemark(state, block, next) || joinSecondLine(state, block, next);
}
