import { sumCents } from '../../money';
import type { Amount } from '../text/amounts';
import type { LabeledAmount, Row, StatementContent } from './reader-state';
import { classifyLabel } from './roles';
import type { ScannedLine } from './scan-lines';

const CHARGE_HEADING_PATTERN =
  /^(?:amounts?|charges?|billed|fees?|price|total charges?)(?: billed| charged)?$/i;
const DESCRIPTION_HEADING_PATTERN = /^(?:\w+ )?(?:description|services?)(?: of \w+)?$/i;
const MIN_CHARGE_COUNT = 2;

/** Returns the amounts that follow the line at `index`, one a line. */
function listAmountsBelow(lines: ScannedLine[], index: number): Amount[] {
  const amounts: Amount[] = [];
  for (
    let line = lines[++index];
    line?.isAmountOnly && line.amounts.length === 1;
    line = lines[++index]
  )
    amounts.push(line.amounts[0]!);
  return amounts;
}

/** Returns how many leading `amounts` sum to the next one, or 0. */
function countCharges(amounts: Amount[]): number {
  let runningCents = 0;
  for (const [index, { cents }] of amounts.entries()) {
    if (index >= MIN_CHARGE_COUNT && cents > 0 && cents === runningCents) return index;
    runningCents += cents;
  }
  return 0;
}

/** Returns the lines below the description heading, unless a wrapped one would shift the rest. */
function listDescriptions(lines: ScannedLine[], count: number): string[] {
  const startIndex = lines.findIndex(({ text }) => DESCRIPTION_HEADING_PATTERN.test(text)) + 1;
  const cells = lines.slice(startIndex, startIndex + count);
  const isWholeColumn =
    startIndex > 0 &&
    lines[startIndex + count]?.isHeading &&
    cells.every(({ text, amounts }) => amounts.length === 0 && /[a-z]{2}/i.test(text));
  return isWholeColumn ? cells.map(({ text }) => text) : [];
}

/** Pairs the total and the amounts below it with the labels that start at the word "Total". */
function labelTotals(lines: ScannedLine[], amounts: Amount[]): LabeledAmount[] {
  const startIndex = lines.findIndex(
    ({ text, isHeading }) => isHeading && /^(?:sub)?total/i.test(text),
  );
  const labels = lines
    .slice(startIndex, startIndex + amounts.length)
    .flatMap(({ text, amounts: own }) => (own.length === 0 && classifyLabel(text)) || []);
  const [totalCents = 0, ...laterCents] = amounts.map(({ cents }) => Math.abs(cents));
  const addsUp = sumCents(laterCents) === totalCents;
  return labels.length === amounts.length && addsUp
    ? labels.map((label, index) => ({ ...label, amount: amounts[index]!, leadText: '' }))
    : [
        {
          role: 'billedCents',
          isTotal: true,
          isSubtotal: false,
          amount: amounts[0]!,
          leadText: '',
        },
      ];
}

/**
 * Reads a bill whose column of charges was recognized apart from its other columns. The column
 * is found by its last charge being followed by the total.
 */
export function readChargeColumn(lines: ScannedLine[]): StatementContent | undefined {
  for (const [index, line] of lines.entries()) {
    if (!line.isHeading || !CHARGE_HEADING_PATTERN.test(line.text)) continue;
    const amounts = listAmountsBelow(lines, index);
    const chargeCount = countCharges(amounts);
    if (chargeCount === 0) continue;
    const descriptions = listDescriptions(lines, chargeCount);
    const rows = amounts.slice(0, chargeCount).map((amount, rowIndex): Row => ({
      cells: { billedCents: amount },
      amounts: [amount],
      text: descriptions[rowIndex] ?? '',
      noteText: '',
      continuationText: '',
    }));
    return { rows, labeledAmounts: labelTotals(lines, amounts.slice(chargeCount)) };
  }
  return undefined;
}
