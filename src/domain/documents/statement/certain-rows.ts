import { isBalanced } from './cells';
import type { ServiceRow } from './describe-row';
import { isHeadingLine } from './headings';
import { removeUnmatchedCredits } from './ledger';
import { isSentence } from './row-text';

/** A wrapped sentence can hold a date and an amount, like a row outside a table. */
export function isServiceDescription(description: string): boolean {
  return /[a-z]/i.test(description) && !isSentence(description);
}

/** True when `row` continues a list of services, though it has neither a code nor a date. */
function continuesServices(row: ServiceRow, previous: ServiceRow | undefined): boolean {
  const { followsRow, amounts, details, text } = row;
  return (
    followsRow === true &&
    amounts.length === previous?.amounts.length &&
    amounts[0]!.cents > 0 &&
    isServiceDescription(details.description) &&
    !text.includes(':') &&
    !isHeadingLine(details.description)
  );
}

/** Returns the rows that are services whatever the totals say. */
export function listCertainRows(rows: ServiceRow[]): ServiceRow[] {
  const hasIdentifiedRow = rows.some(({ details }) => details.isIdentified);
  const hasWideRow = rows.some(({ header, amounts }) => header && amounts.length > 2);
  const hasTable = rows.some(({ header }) => header);
  const isService = ({ header, details, amounts, cells, text, noteText }: ServiceRow): boolean => {
    if (details.code) return true;
    // Only a sentence has a period after its date.
    if (amounts.length === 1 && details.description.endsWith(' .')) return false;
    const isDescribed = isServiceDescription(details.description);
    if (details.isIdentified) return header !== undefined || isDescribed;
    if (!header) {
      const hasOnlyAmountsAfterText = !text.startsWith(' ') && !/[a-z]{4}/i.test(noteText);
      return amounts.length > 2 && !hasTable && isDescribed && hasOnlyAmountsAfterText;
    }
    if (!cells.billedCents) return !hasIdentifiedRow && isDescribed;
    if (cells.billedCents.cents === 0) return false;
    if (!isDescribed) return amounts.length > 2 && isBalanced(cells);
    return amounts.length > 1 || !(hasIdentifiedRow || hasWideRow);
  };
  let previous: ServiceRow | undefined;
  // Above the first table is the page's header, where a ZIP code can look like a service's code.
  const tableIndex = rows.findIndex(({ header, details }) => header && details.code);
  const certainRows = rows.filter((row, index) => {
    if (index < tableIndex && !row.header) return false;
    previous = isService(row) || continuesServices(row, previous) ? row : undefined;
    return previous !== undefined;
  });
  // A few described amounts among many bare ones are a fragment of a table that was read by column.
  const isFragment =
    !hasIdentifiedRow && certainRows.length * 2 < rows.filter(({ header }) => header).length;
  return isFragment ? [] : removeUnmatchedCredits(certainRows);
}
