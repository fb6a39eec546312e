import { classifyLabel } from './roles';
import type { ScannedLine } from './scan-lines';

const MIN_PAIR_COUNT = 2;

function isLabelLine(line: ScannedLine | undefined): boolean {
  return line?.isHeading === true && classifyLabel(line.text) !== undefined;
}

function isSingleAmount(line: ScannedLine | undefined): boolean {
  return line?.isAmountOnly === true && line.amounts.length === 1;
}

/**
 * Moves each label above its amount where a summary prints it below, as a caption. Such a run
 * starts with an amount that has no label, and ends with a label that has no amount.
 */
export function moveLabelsAboveAmounts(lines: ScannedLine[]): ScannedLine[] {
  const result = [...lines];
  for (let startIndex = 0; startIndex < lines.length; startIndex++) {
    let endIndex = startIndex;
    while (isSingleAmount(lines[endIndex]) && isLabelLine(lines[endIndex + 1])) endIndex += 2;
    const isCaptioned =
      endIndex - startIndex >= MIN_PAIR_COUNT * 2 &&
      !isLabelLine(lines[startIndex - 1]) &&
      !lines[endIndex]?.isAmountOnly;
    for (let index = startIndex; isCaptioned && index < endIndex; index += 2) {
      [result[index], result[index + 1]] = [lines[index + 1]!, lines[index]!];
    }
    startIndex = Math.max(startIndex, endIndex - 1);
  }
  return result;
}
