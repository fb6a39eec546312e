import { classifyLabel, findRoles, isTitle, splitWords } from './roles';
import { scanLine, type ScannedLine } from './scan-lines';

type Column = { heading: string; cells: ScannedLine[]; startIndex: number; endIndex: number };

const MAX_HEADING_WORDS = 5;

function isColumnHeading(line: ScannedLine): boolean {
  return (
    line.isHeading &&
    !isTitle(line.text) &&
    line.text.split(' ').length <= MAX_HEADING_WORDS &&
    !/^totals?:?$/i.test(line.text)
  );
}

/** Splits `lines` at each heading. A column of amounts ends at its last amount. */
function listColumns(lines: ScannedLine[]): Column[] {
  const columns: Column[] = [];
  let index = 0;
  while (index < lines.length) {
    const startIndex = index;
    while (lines[index] && isColumnHeading(lines[index]!)) index++;
    const cellIndex = index;
    const isAmountColumn = lines[index]?.isAmountOnly;
    const isCell = (line: ScannedLine): boolean =>
      isAmountColumn ? line.isAmountOnly : line.amounts.length === 0 && !isColumnHeading(line);
    while (lines[index] && isCell(lines[index]!)) index++;
    if (index === startIndex) index++;
    if (cellIndex === startIndex) continue;
    // A stack of totals has as many labels as amounts, and is no column of the table above it.
    const labels = lines.slice(startIndex, cellIndex);
    if (
      (labels.length > 2 || labels.every(({ text }) => text.includes(' '))) &&
      labels.length === index - cellIndex &&
      labels.every(({ text }) => classifyLabel(text))
    )
      continue;
    const heading = labels.map((line) => line.text).join(' ');
    columns.push({ heading, cells: lines.slice(cellIndex, index), startIndex, endIndex: index });
  }
  return columns;
}

function isChargeColumn({ heading, cells }: Column): boolean {
  const roles = findRoles(splitWords(heading).join(' ')).map(({ role }) => role);
  return cells[0]!.isAmountOnly && (roles.includes('billedCents') || roles.join() === 'generic');
}

/** Groups adjacent columns that have the same number of cells, give or take a total. */
function groupTables(columns: Column[]): Column[][] {
  const tables: Column[][] = [];
  for (const column of columns.filter(({ cells }) => cells.length >= 2)) {
    const table = tables[tables.length - 1];
    const last = table?.[table.length - 1];
    const isSameTable =
      last?.endIndex === column.startIndex &&
      Math.abs(last.cells.length - column.cells.length) <= 1;
    if (isSameTable) table!.push(column);
    else tables.push([column]);
  }
  return tables.filter((table) => table.length >= 2 && table.some(isChargeColumn));
}

function createRows(table: Column[]): ScannedLine[] {
  const amountColumns = table.filter(({ cells }) => cells[0]!.isAmountOnly);
  const rowCount = Math.min(...amountColumns.map(({ cells }) => cells.length));
  // Extra text is a wrapped cell, which would shift the rest of its column.
  const columns = table.filter(
    (column) => amountColumns.includes(column) || column.cells.length <= rowCount,
  );
  const texts = [
    columns.map(({ heading }) => heading).join('  '),
    ...Array.from({ length: rowCount }, (_, row) =>
      columns.map(({ cells }) => cells[row]?.text ?? '').join('  '),
    ),
  ];
  return texts.map((layout) => scanLine({ layout, text: layout.replace(/ +/g, ' ').trim() }));
}

/** Rewrites as rows each table that text recognition returned one whole column at a time. */
export function transposeColumns(lines: ScannedLine[]): ScannedLine[] {
  const parts: ScannedLine[][] = [];
  let index = 0;
  for (const table of groupTables(listColumns(lines))) {
    parts.push(lines.slice(index, table[0]!.startIndex), createRows(table));
    index = table[table.length - 1]!.endIndex;
  }
  return [...parts, lines.slice(index)].flat();
}
