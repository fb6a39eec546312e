import { BENEFIT_CATEGORY_LABELS, type BenefitCategory, type Copay } from '../../plan';
import { findAmounts } from '../text/amounts';
import { getLabel, type ServiceRow } from './service-rows';

/** After an amount: it is a limit, a range, or a price for each day or for a long supply. */
const OTHER_AMOUNT_PATTERN =
  /^\S+\s?(?:co-?pay\w*\s?)?(?:deductible(?!\s(?:does|waived))|brand|individual|max|penalty|allowance|(?:\/|per|a|each)\s?day)|^\S+[^\d;]*(?:(?<!retail[^]*)(?:mail|home delivery)|(?:31|6[01]|90|100)[- ](?:day|to|\d))|^[^\n]*(?:substance|group)|^\$[\d.]+ ?(?:-|to) ?$/;
/** Before an amount: it is the price of a cheaper or costlier variant of the service. */
const OTHER_VARIANT_PATTERN =
  /mail|home delivery|90[- ]day|tier 1a|virtual|tele|online|group|(?:x-ray|hospital) ?[-:] $|out[- ]of[- ]network|inpatient/;
const MAIL_ORDER_HEADING_PATTERN = /(?:^|\n)[^\n$]{0,25}mail[- ]order(?![^]*retail)[^$.]*$/;
const WAIVER_PATTERN =
  /(?<!except\s)deductible\s?(?:does|waived)|(?:not|n't)\sapply(?!\sfor)|no ?deductible|not subject to (?:the )?deductible|, deductible\s(?!appl)/;
const AFTER_DEDUCTIBLE_PATTERN = /after\s?(?:the |plan )?ded|deductible,? (?:then|and|applies)/;
const WRAPPED_LINE_COUNT = 6;
const MAX_COPAY_CENTS = 3_000_00;

function isOtherVariant(row: ServiceRow): boolean {
  return (
    OTHER_VARIANT_PATTERN.test(getLabel(row)) ||
    (row.category.endsWith('_drug') && MAIL_ORDER_HEADING_PATTERN.test(row.textAbove.slice(-200)))
  );
}

function readCopay(row: ServiceRow, hasDeductibleNote: boolean): Copay | undefined {
  const label = getLabel(row);
  const cell = row.text.slice(row.costs[0]?.index, row.costs[1]?.index);
  const cents = cell.startsWith('$') ? findAmounts(cell)[0]?.cents : undefined;
  if (cents === undefined || cents > MAX_COPAY_CENTS || OTHER_AMOUNT_PATTERN.test(cell))
    return undefined;
  // The waiver often wraps below the next column's cost.
  const wrappedCell = row.text.slice(label.length).split('\n', WRAPPED_LINE_COUNT).join('\n');
  const isWaived = [label, cell, wrappedCell].some((text) => WAIVER_PATTERN.test(text));
  const afterDeductible =
    AFTER_DEDUCTIBLE_PATTERN.test(label + cell) || (hasDeductibleNote && !isWaived);
  const { category } = row;
  return { category, cents, afterDeductible, label: BENEFIT_CATEGORY_LABELS[category] };
}

/** True when `next` gives the same service a second price, as for two kinds of specialist. */
function hasSecondPrice(row: ServiceRow, next: ServiceRow | undefined): boolean {
  return (
    next?.category === row.category &&
    next.costs[0]?.text !== row.costs[0]?.text &&
    !isOtherVariant(next)
  );
}

/**
 * Reads each service's in-network copay. `hasDeductibleNote` is true when the chart says that its
 * costs are after the deductible.
 */
export function readCopays(rows: ServiceRow[], hasDeductibleNote: boolean): Copay[] {
  const copays = new Map<BenefitCategory, Copay | undefined>();
  rows.forEach((row, index) => {
    // Only a service's first row counts: later ones are other networks, supplies or plans.
    if (row.category === 'other' || copays.has(row.category)) return;
    const isUnambiguous =
      row.isAligned && !isOtherVariant(row) && !hasSecondPrice(row, rows[index + 1]);
    copays.set(row.category, isUnambiguous ? readCopay(row, hasDeductibleNote) : undefined);
  });
  return [...copays.values()].filter((copay) => copay !== undefined);
}
