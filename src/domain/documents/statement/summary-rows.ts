import type { ServiceRow, Services } from './describe-row';
import type { LabeledAmount } from './reader-state';
import type { Role } from './roles';
import { sumCharges } from './totals';

const MIN_MATCHING_AMOUNT_COUNT = 3;
const TOTAL_DESCRIPTION_PATTERN = /^(?:totals?)?$/i;

function createTotals({ cells }: ServiceRow): LabeledAmount[] {
  return Object.entries(cells).map(([role, amount]) => ({
    role: role as Role,
    amount,
    isTotal: true,
    isSubtotal: false,
    leadText: '',
  }));
}

/** True when `row` names no service and repeats the sum of the rows `above` it. */
function isTotalOf(row: ServiceRow, above: ServiceRow[]): boolean {
  const { details, amounts, cells } = row;
  if (details.isIdentified || !cells.billedCents || above.length === 0) return false;
  // The footer or the stray text beside a row of totals can look like a description.
  const isUnlikeServices =
    TOTAL_DESCRIPTION_PATTERN.test(details.description) ||
    above.every(
      (service) =>
        service.details.isIdentified &&
        (above.length > 1 || service.amounts.length < amounts.length),
    ) ||
    (above.length > 1 && amounts.length >= MIN_MATCHING_AMOUNT_COUNT);
  const hasEveryColumn = amounts.length >= above[0]!.amounts.length;
  return isUnlikeServices && hasEveryColumn && sumCharges(above) === cells.billedCents.cents;
}

/** Returns the last row of each table, if it is the sum of the others. */
function findUnlabeledTotals(rows: ServiceRow[]): ServiceRow[] {
  let startIndex = 0;
  return rows.filter((row, index) => {
    if (rows[index + 1] && rows[index + 1]!.header === row.header) return false;
    const above = rows.slice(startIndex, index);
    startIndex = index + 1;
    return isTotalOf(row, above);
  });
}

/** Returns the rows of a first table that only sums up, by provider or visit, the tables after it. */
function findSummaryTable(rows: ServiceRow[]): ServiceRow[] {
  const tableRows = rows.filter(({ header }) => header);
  const summary = tableRows.filter(({ header }) => header === tableRows[0]!.header);
  const details = tableRows.slice(summary.length);
  const detailCents = sumCharges(details);
  const isSummary =
    summary.every((row) => !row.details.code) &&
    (details.length > summary.length || details.some((row) => row.details.code)) &&
    detailCents !== undefined &&
    detailCents === sumCharges(summary);
  return isSummary ? summary : [];
}

/** Takes the rows that sum up other rows out of `rows`, so that no charge counts twice. */
export function separateSummaryRows(rows: ServiceRow[], labeledAmounts: LabeledAmount[]): Services {
  const [onlyRow] = rows;
  const isStrip =
    rows.length === 1 &&
    onlyRow!.cells.billedCents &&
    !onlyRow!.details.isIdentified &&
    TOTAL_DESCRIPTION_PATTERN.test(onlyRow!.details.description) &&
    !labeledAmounts.some(({ role }) => role === 'billedCents');
  const totalRows = isStrip ? rows : findUnlabeledTotals(rows);
  const otherRows = rows.filter((row) => !totalRows.includes(row));
  const summaryRows = new Set(findSummaryTable(otherRows));
  return {
    rows: otherRows.filter((row) => !summaryRows.has(row)),
    labeledAmounts: [...labeledAmounts, ...totalRows.flatMap(createTotals)],
  };
}
