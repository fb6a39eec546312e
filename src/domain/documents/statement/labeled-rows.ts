import { findProcedureCodes } from '../text/codes';
import type { LabeledAmount, Row, StatementContent } from './reader-state';

const SERVICE_LINE_PATTERN =
  /^(?:\d{1,2}[.)] |(?:service|description|procedure|drug|medication|line|item)(?: \w+)?:|(?:description|type) of service:? \w)/i;

/** A street or box above a city, whose ZIP code has the shape of a procedure code. */
const ADDRESS_PATTERN =
  /^(?:\d{1,6} [a-z\d].{2,50}|.{0,12}\bbox \d+)\n[a-z .]{2,30},? (?!ct|mr|us|xr|pt|ot|er|iv)[a-z]{2} \d{5}$/gim;

/** Returns the lines of `leadText` that name a service. */
function findServiceText(leadText: string): string {
  return leadText
    .replace(ADDRESS_PATTERN, '')
    .split('\n')
    .filter(
      (line) =>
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
