import { findProcedureCodes } from '../text/codes';
import { findDates } from '../text/dates';
import { classifyLabel } from './roles';
import { scanLine, type ScannedLine } from './scan-lines';

const DATE_ROW_PATTERN = /^(?:dates? of service|service dates?|dos):?(?: \d{4}-\d\d-\d\d){2,}$/i;
const CODE_ROW_PATTERN = /^(?:(?:procedure|cpt|billing)(?: code)?|code):?(?: \w\d{3}\w){2,}$/i;
const MAX_TEXT_ROW_COUNT = 3;
const MIN_AMOUNT_ROW_COUNT = 2;

/** True for a label, an amount for each service, and at most a total. */
function isAmountRow(line: ScannedLine | undefined, serviceCount: number): boolean {
  if (!line || ![serviceCount, serviceCount + 1].includes(line.amounts.length)) return false;
  const [label = '', ...gaps] = line.gaps;
  return gaps.every((gap) => gap.trim() === '') && classifyLabel(label) !== undefined;
}

function getAmountText({ text, amounts }: ScannedLine, column: number): string {
  const amount = amounts[column]!;
  return text.slice(amount.startIndex, amount.endIndex);
}

/** Reads the table whose row of dates or codes is at `startIndex`. `endIndex` is the line after it. */
function readTable(
  lines: ScannedLine[],
  startIndex: number,
): { rows: ScannedLine[]; endIndex: number } | undefined {
  const firstText = lines[startIndex]!.text;
  const firstCodes = findProcedureCodes(firstText).map(({ matchedText }) => matchedText);
  const titles = firstCodes.length > 0 ? firstCodes : findDates(firstText);
  const below = lines.slice(startIndex + 1, startIndex + 2 + MAX_TEXT_ROW_COUNT);
  const textRowCount = below.findIndex(({ amounts }) => amounts.length > 0);
  if (textRowCount < 0) return undefined;
  const amountIndex = startIndex + 1 + textRowCount;
  let endIndex = amountIndex;
  while (isAmountRow(lines[endIndex], titles.length)) endIndex++;
  const amountRows = lines.slice(amountIndex, endIndex);
  if (amountRows.length < MIN_AMOUNT_ROW_COUNT) return undefined;

  const codes = below
    .slice(0, textRowCount)
    .map(({ text }) => findProcedureCodes(text))
    .find(({ length }) => length === titles.length);
  const rowTitles = titles.map((title, column) => `${title} ${codes?.[column]?.matchedText ?? ''}`);
  if (amountRows.every(({ amounts }) => amounts.length > titles.length)) rowTitles.push('Total');
  const cellRows = [
    ['Date', ...amountRows.map(({ gaps }) => gaps[0]!.replace(':', ''))],
    ...rowTitles.map((title, column) => [
      title,
      ...amountRows.map((line) => getAmountText(line, column)),
    ]),
  ].map((cells) => cells.map((cell) => cell.trim()));
  const rows = cellRows.map((cells) =>
    scanLine({ text: cells.join(' '), layout: cells.join('  ') }),
  );
  return { rows, endIndex };
}

/** Rewrites as rows each table that has a column for each service and its labels on the left. */
export function transposeServiceColumns(lines: ScannedLine[]): ScannedLine[] {
  const result: ScannedLine[] = [];
  for (let index = 0; index < lines.length;) {
    const { text } = lines[index]!;
    const table =
      DATE_ROW_PATTERN.test(text) || CODE_ROW_PATTERN.test(text)
        ? readTable(lines, index)
        : undefined;
    if (table) result.push(...table.rows);
    else result.push(lines[index]!);
    index = table?.endIndex ?? index + 1;
  }
  return result;
}
