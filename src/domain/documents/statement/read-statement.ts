import type { CalendarDate } from '../../calendar-date';
import { findDueDate, findStatementDate } from '../claim-dates';
import { readClaimFields } from '../claim-fields';
import { classifyDenialCode, classifyDenialText } from '../denial/reason';
import { readRemarks } from '../remarks';
import type { Source } from '../text/source';
import type { LineAmounts, ParsedStatement, Remark, StatementLine } from '../types';
import { getMagnitude, isBalanced, sumCostShare, type Cells } from './cells';
import { readChargeColumn } from './charge-column';
import type { ServiceRow, Services } from './describe-row';
import { attachDetachedColumns } from './detached-columns';
import { groupLabeledRows } from './labeled-rows';
import { readProseTotals } from './prose-totals';
import { readRows } from './read-rows';
import type { LabeledAmount } from './reader-state';
import { reconcileTotals } from './reconcile';
import { moveLabelsAboveAmounts } from './reorder-labels';
import { clearRoleCache } from './roles';
import { scanLines, type ScannedLine } from './scan-lines';
import { selectServiceRows } from './select-rows';
import { transposeServiceColumns } from './service-columns';
import { splitSideColumns } from './side-columns';
import { transposeColumns } from './transpose';

const AMOUNT_KEYS: (keyof LineAmounts)[] = [
  'billedCents',
  'allowedCents',
  'discountCents',
  'planPaidCents',
  'otherPaidCents',
  'deductibleCents',
  'copayCents',
  'coinsuranceCents',
  'notCoveredCents',
  'youOweCents',
];
/** Without one of these, a bare "Paid" on a receipt is the patient's own payment. */
const INSURER_PAYMENT_PATTERN =
  /\b(?:eob|explanation|not a bill|claim|allow\w*|approved|discounts?|adj\w*|deductible|owes?|responsibility|benefits?|plan|medica(?:re|id)|payer|carrier|primary|we pa\w+|ins\w*\W{1,3}(?:has |will )?(?:pa[iy]\w*|pd|pmts?|portion|share|covered)|(?:by|from) (?:your |the )?ins\w*)\b/i;
const NETWORK_PATTERN = /\b(?:network(?: status)?|provider status): ?(in|out|non)\b/i;

function isDenialRemark({ code, text = '' }: Remark): boolean {
  return (
    Boolean(classifyDenialCode(code) ?? classifyDenialText(text)) ||
    /\b(?:denied|not paid)\b/i.test(text)
  );
}

function isDeniedLine(line: StatementLine, denialCodes: Set<string>): boolean {
  if (line.planPaidCents || (line.billedCents ?? 0) < 0) return false;
  const { allowedCents, billedCents, notCoveredCents } = line;
  const isWhollyUncovered =
    Boolean(notCoveredCents) &&
    (notCoveredCents === billedCents || notCoveredCents === allowedCents);
  return (
    line.isDenied ||
    isWhollyUncovered ||
    (allowedCents === 0 && Boolean(billedCents)) ||
    line.remarkCodes.some((code) => denialCodes.has(code))
  );
}

function createLine(
  { cells, details, header }: ServiceRow,
  denialCodes: Set<string>,
): StatementLine {
  const { code, modifier, description, serviceDate, units, remarkCodes, isDenied } = details;
  const line: StatementLine = {
    code,
    modifier,
    description,
    serviceDate,
    units,
    remarkCodes,
    isDenied,
  };
  // Bills print payments as negative amounts, so only the charge tells a reversal.
  const isReversal = (cells.billedCents?.cents ?? 0) < 0;
  for (const key of AMOUNT_KEYS) {
    const cents = cells[key]?.cents;
    if (cents !== undefined) line[key] = isReversal ? 0 - Math.abs(cents) : Math.abs(cents);
  }
  line.isDenied = isDeniedLine(line, denialCodes);
  const { billedCents, discountCents, planPaidCents } = line;
  // A share that the discount does not explain shows that a heading was not read, or was misplaced.
  const hasUnreadPayment =
    (planPaidCents === undefined || header?.isWrapped) && cells.youOweCents && !isBalanced(cells);
  const isPriced =
    !line.isDenied &&
    !hasUnreadPayment &&
    Boolean(discountCents || planPaidCents || line.deductibleCents);
  if (
    isPriced &&
    billedCents !== undefined &&
    discountCents !== undefined &&
    Math.abs(discountCents) <= Math.abs(billedCents)
  ) {
    line.allowedCents ??= billedCents - discountCents;
  }
  return line;
}

function assignPaymentsToPatient(cellRows: Cells[], labeledAmounts: LabeledAmount[]): void {
  for (const cells of cellRows) {
    if (cells.planPaidCents) cells.credit ??= cells.planPaidCents;
    delete cells.planPaidCents;
  }
  for (const labeled of labeledAmounts) {
    if (labeled.role === 'planPaidCents') labeled.role = 'credit';
  }
}

/** A bare "Payment" is the plan's when it is the allowed amount less the patient's share. */
function assignPaymentToPlan(cells: Cells): void {
  if (cells.planPaidCents || !cells.credit || !cells.allowedCents) return;
  const shareCents = sumCostShare(cells) ?? NaN;
  const paidCents = getMagnitude(cells, 'credit');
  // A payment that equals the share may be the patient's.
  if (paidCents === shareCents || paidCents + shareCents !== getMagnitude(cells, 'allowedCents'))
    return;
  cells.planPaidCents = cells.credit;
  delete cells.credit;
}

function readServices(lines: ScannedLine[], anchorDate: CalendarDate | undefined): Services {
  const rowLines = moveLabelsAboveAmounts(
    transposeServiceColumns(transposeColumns(splitSideColumns(lines))),
  );
  const services = selectServiceRows(groupLabeledRows(readRows(rowLines)), anchorDate);
  const chargeColumn = services.rows.some(({ cells }) => cells.billedCents)
    ? undefined
    : readChargeColumn(lines);
  if (!chargeColumn) return services;
  const labeledAmounts = [...services.labeledAmounts, ...chargeColumn.labeledAmounts];
  return selectServiceRows({ rows: chargeColumn.rows, labeledAmounts }, anchorDate);
}

/** Reads the lines, totals and claim fields of `source`. */
export function readStatement(source: Source): ParsedStatement {
  const fields = readClaimFields(source);
  const statementDate = findStatementDate(source.frontMatter);
  const { rows, labeledAmounts } = readServices(
    scanLines(source),
    fields.serviceDate ?? statementDate,
  );
  clearRoleCache();
  attachDetachedColumns(source, rows);
  const cellRows = rows.map(({ cells }) => cells);
  const isReceipt =
    !cellRows.some((cells) => cells.allowedCents ?? cells.youOweCents) &&
    !INSURER_PAYMENT_PATTERN.test(source.frontMatter);
  if (isReceipt) assignPaymentsToPatient(cellRows, labeledAmounts);
  cellRows.forEach(assignPaymentToPlan);
  const totals = reconcileTotals(cellRows, labeledAmounts);
  if (rows.length === 0 && totals.warnings.length === 0) {
    const proseTotals = readProseTotals(source);
    totals.totalBilledCents ??= proseTotals.totalBilledCents;
    totals.youOweCents ??= proseTotals.youOweCents;
  }
  const remarks = readRemarks(
    source,
    rows.flatMap(({ details }) => details.remarkCodes),
  );
  const denialCodes = new Set(remarks.filter(isDenialRemark).map(({ code }) => code));
  const lines = rows.map((row) => createLine(row, denialCodes));
  const network = NETWORK_PATTERN.exec(source.frontMatter)?.[1]?.toLowerCase();
  const dueDate = findDueDate(source.frontMatter);
  const lineDates = lines.flatMap(({ serviceDate }) => serviceDate ?? []).sort();
  return {
    ...fields,
    ...totals,
    serviceDate: lineDates[0] ?? fields.serviceDate,
    statementDate,
    // A due date before the statement's own date may have changed places with it.
    dueDate: dueDate && statementDate && dueDate < statementDate ? undefined : dueDate,
    network: network === undefined ? undefined : network === 'in' ? 'in' : 'out',
    lines,
    remarks,
  };
}
