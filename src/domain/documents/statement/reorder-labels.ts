import { isHeadingLine } from './headings';
import { classifyLabel } from './roles';
import { scanLine, type ScannedLine } from './scan-lines';

/** An amount and its label in reading order, and the index of the line after them. */
type Caption = { lines: ScannedLine[]; endIndex: number };

const MIN_CAPTION_COUNT = 2;
const MAX_EXPLANATION_LINES = 8;
const MIN_EXPLANATION_LENGTH = 30;

function isLabelLine(line: ScannedLine | undefined): boolean {
  if (!line || line.amounts.length > 0 || / is /i.test(line.text)) return false;
  return (line.isHeading || /total$/i.test(line.text)) && classifyLabel(line.text) !== undefined;
}

function isExplanation(line: ScannedLine | undefined): boolean {
  if (!line || line.isHeading || line.amounts.length > 0) return false;
  return line.text.length >= MIN_EXPLANATION_LENGTH || line.text.endsWith('.');
}

/** Returns the index of the first line from `startIndex`, in `direction`, that is no explanation. */
function skipExplanation(lines: ScannedLine[], startIndex: number, direction: 1 | -1): number {
  let count = 0;
  while (count < MAX_EXPLANATION_LINES && isExplanation(lines[startIndex + count * direction]))
    count++;
  return startIndex + count * direction;
}

/** Reads the amount at `index` with the label that follows it, on its line or the next. */
function readCaption(lines: ScannedLine[], index: number): Caption | undefined {
  const line = lines[index];
  if (line?.amounts.length !== 1) return undefined;
  if (line.isAmountOnly) {
    if (!lines[index + 1]?.isHeading || !isLabelLine(lines[index + 1])) return undefined;
    const endIndex = skipExplanation(lines, index + 2, 1);
    return { lines: [lines[index + 1]!, line, ...lines.slice(index + 2, endIndex)], endIndex };
  }
  const label = line.gaps[1]!;
  if (line.gaps[0] !== '' || !isHeadingLine(label) || !classifyLabel(label)) return undefined;
  const text = `${label.trim()} ${line.text.slice(0, -label.length)}`;
  const endIndex = skipExplanation(lines, index + 1, 1);
  return {
    lines: [scanLine({ text, layout: text }), ...lines.slice(index + 1, endIndex)],
    endIndex,
  };
}

/**
 * Moves each label before its amount where a summary prints it after, as a caption. Such a run
 * starts with an amount that has no label, and ends with a label that has no amount.
 */
export function moveLabelsAboveAmounts(lines: ScannedLine[]): ScannedLine[] {
  const result = [...lines];
  for (let startIndex = 0; startIndex < lines.length; startIndex++) {
    let caption = readCaption(lines, startIndex);
    if (!caption) continue;
    const captions: Caption[] = [];
    for (; caption; caption = readCaption(lines, caption.endIndex)) captions.push(caption);
    const { endIndex } = captions[captions.length - 1]!;
    const isCaptioned =
      captions.length >= MIN_CAPTION_COUNT &&
      !isLabelLine(lines[skipExplanation(lines, startIndex - 1, -1)]) &&
      !lines[startIndex - 1]?.isAmountOnly &&
      !lines[endIndex]?.isAmountOnly;
    if (isCaptioned) {
      captions
        .flatMap((found) => found.lines)
        .forEach((line, offset) => (result[startIndex + offset] = line));
    }
    startIndex = endIndex - 1;
  }
  return result;
}
