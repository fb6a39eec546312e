import { findProcedureCodes } from '../text/codes';
import type { LabeledAmount, Row, StatementContent } from './reader-state';
import { startsWithDate } from './row-text';

const SERVICE_LINE_PATTERN =
  /^(?:\d{1,2}[.)] |(?:service|description|procedure|drug|medication|line|item)(?: \w+)?:|(?:description|type) of service:? \w)/i;

/** A street or box above a city, whose ZIP code has the shape of a procedure code. */
const ADDRESS_PATTERN =
  /^(?:\d{1,6} [a-z\d].{2,50}|.{0,12}\bbox \d+)\n[a-z .]{2,30},? (?!ct|mr|us|xr|pt|ot|er|iv)[a-z]{2} \d{5}$/gim;

/** True for a date that has no label and stands directly above a service's code. */
function isCardDate(lines: string[], index: number): boolean {
  return (
    /^\d{4}-\d\d-\d\d$/.test(lines[index]!) &&
    !/(?:date|on|by|due|birth|dob):?$/i.test(lines[index - 1] ?? '') &&
    findProcedureCodes(lines[index + 1] ?? '').length > 0
  );
}

/** Returns the lines of `leadText` that name a service. */
function findServiceText(leadText: string): string {
  return leadText
    .replace(ADDRESS_PATTERN, '')
    .split('\n')
    .filter(
      (line, index, lines) =>
        isCardDate(lines, index) ||
        findProcedureCodes(line).length > 0 ||
        (SERVICE_LINE_PATTERN.test(line) && !/^service date/i.test(line)),
    )
    .join('\n');
}

/**
 * Builds rows from a statement that prints each service as a list of labeled amounts. A row starts
 * at a service's name, and ends before a total or a label that it already has.
 */
export function groupLabeledRows({ rows, labeledAmounts }: StatementContent): StatementContent {
  const labeledRows: Row[] = [];
  const ungrouped: LabeledAmount[] = [];
  let row: Row | undefined;
  for (const labeled of labeledAmounts) {
    const { amount, isTotal, sectionDate, blockIndex } = labeled;
    const role = labeled.role === 'generic' ? 'billedCents' : labeled.role;
    const text = role === 'billedCents' && !isTotal ? findServiceText(labeled.leadText) : '';
    if (text) {
      row = {
        cells: {},
        amounts: [],
        text,
        noteText: '',
        continuationText: '',
        sectionDate,
        blockIndex,
      };
      labeledRows.push(row);
    }
    if (isTotal || row?.cells[role] || (!text && /summary|totals/i.test(labeled.leadText)))
      row = undefined;
    if (row && role !== 'amountDue') {
      row.cells[role] = amount;
      row.amounts.push(amount);
    } else ungrouped.push(labeled);
  }
  // Above only the first service, a date may be the last value of the page's header.
  if (!labeledRows.slice(1).some(({ text }) => startsWithDate(text)) && labeledRows[0])
    labeledRows[0].text = labeledRows[0].text.replace(/^\d{4}-\d\d-\d\d\n/, '');
  const hasTable = rows.some(({ header }) => header);
  if (hasTable) return { rows, labeledAmounts };
  // The charge for a claim's only service is also its total.
  const isOnlyService =
    rows.length === 0 &&
    labeledRows.length === 1 &&
    !ungrouped.some(({ role }) => role === 'billedCents');
  const charges = isOnlyService ? labeledAmounts.filter(({ role }) => role === 'billedCents') : [];
  return {
    rows: [...rows, ...labeledRows].sort((first, second) => first.blockIndex! - second.blockIndex!),
    labeledAmounts: [...charges, ...ungrouped],
  };
}
