import { findProcedureCodes } from '../text/codes';
import { findDates } from '../text/dates';
import type { Source } from '../text/source';
import type { ServiceRow } from './describe-row';

const CODE_CELL_PATTERN = /^[a-z\d]\d{3}[a-z\d](?:[- ][a-z\d]{2})?$/i;
/** A line or tooth number may precede the date. */
const DATE_CELL_PATTERN = /^(?:\d\d? )?\d{4}-\d\d-\d\d$/;

/** Returns the only run of `rowCount` consecutive lines that match `cellPattern`. */
function findColumn(source: Source, rowCount: number, cellPattern: RegExp): string[] {
  const runs: string[][] = [[]];
  for (const { text } of source.lines) {
    if (cellPattern.test(text)) runs[runs.length - 1]!.push(text);
    else if (runs[runs.length - 1]!.length > 0) runs.push([]);
  }
  const columns = runs.filter(({ length }) => length === rowCount);
  return columns.length === 1 ? columns[0]! : [];
}

/** Gives `rows` the codes and dates that text recognition returned as columns of their own. */
export function attachDetachedColumns(source: Source, rows: ServiceRow[]): void {
  if (rows.length < 2) return;
  if (!rows.slice(1).some(({ details }) => details.code)) {
    findColumn(source, rows.length, CODE_CELL_PATTERN).forEach((text, index) => {
      const { code, modifier } = findProcedureCodes(text)[0] ?? {};
      Object.assign(rows[index]!.details, { code, modifier });
    });
  }
  // Two dates in a row are as often the statement's date and its due date.
  if (rows.length > 2 && !rows.slice(1).some(({ details }) => details.serviceDate)) {
    findColumn(source, rows.length, DATE_CELL_PATTERN).forEach(
      (text, index) => (rows[index]!.details.serviceDate = findDates(text)[0]),
    );
  }
}
