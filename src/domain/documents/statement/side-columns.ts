import { findProcedureCodes } from '../text/codes';
import { classifyLabel } from './roles';
import { scanLine, type ScannedLine } from './scan-lines';

/** True for a line such as `Pharmacy $80.00 Total charges $950.00`. */
function hasSummaryBeside({ amounts, gaps }: ScannedLine): boolean {
  const [service = '', label = ''] = gaps;
  return (
    amounts.length === 2 &&
    /^ [a-z ]{8,30}:? $/i.test(label) &&
    /^[a-z][^.:]*$/i.test(service) &&
    classifyLabel(label) !== undefined &&
    classifyLabel(service) === undefined &&
    findProcedureCodes(service).length === 0
  );
}

/** Separates the lines on which a list of charges stands beside a box of totals. */
export function splitSideColumns(lines: ScannedLine[]): ScannedLine[] {
  // One such line is more often a sentence.
  const sharedLines = new Set(lines.filter(hasSummaryBeside));
  if (sharedLines.size < 2) return lines;
  return lines.flatMap((line) => {
    if (!sharedLines.has(line)) return line;
    const { endIndex } = line.amounts[0]!;
    const parts = [line.text.slice(0, endIndex), line.text.slice(endIndex + 1)];
    return parts.map((text) => scanLine({ text, layout: text }));
  });
}
