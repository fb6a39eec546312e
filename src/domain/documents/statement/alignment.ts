import type { Amount } from '../text/amounts';
import type { Role } from './roles';

export type Cells = Partial<Record<Role, Amount>>;

const MAX_ALIGNMENTS = 70;
const MAX_ROW_AMOUNTS = 20;

function getMagnitude(cells: Cells, role: Role): number {
  return Math.abs(cells[role]?.cents ?? 0);
}

function assignRoles(roles: readonly Role[], amounts: readonly Amount[]): Cells {
  const cells: Cells = {};
  roles.forEach((role, index) => {
    const amount = amounts[index]!;
    const earlier = cells[role];
    // Of two charge columns the smaller is a unit price or a fee schedule; most others add up.
    if (earlier && role === 'billedCents' && Math.abs(earlier.cents) > Math.abs(amount.cents))
      return;
    // A plan's benefit and its payment are one amount printed twice.
    if (role === 'planPaidCents' && earlier?.cents === amount.cents) return;
    const isSummed =
      earlier && role !== 'billedCents' && role !== 'allowedCents' && role !== 'youOweCents';
    cells[role] = isSummed
      ? { ...amount, cents: Math.abs(earlier.cents) + Math.abs(amount.cents) }
      : amount;
  });
  return cells;
}

/** Returns the sum of the deductible, copay and coinsurance cells, if there is one. */
export function sumCostShare(cells: Cells): number | undefined {
  if (!cells.deductibleCents && !cells.copayCents && !cells.coinsuranceCents && !cells.costShare)
    return undefined;
  return (
    getMagnitude(cells, 'deductibleCents') +
    getMagnitude(cells, 'copayCents') +
    getMagnitude(cells, 'coinsuranceCents') +
    getMagnitude(cells, 'costShare')
  );
}

/** True when the payments and the patient's share account for the whole price. */
export function isBalanced(cells: Cells): boolean {
  const paidCents = getMagnitude(cells, 'planPaidCents') + getMagnitude(cells, 'otherPaidCents');
  const owed = cells.youOweCents ?? cells.amountDue ?? cells.balance;
  const notCoveredCents = getMagnitude(cells, 'notCoveredCents');
  const shareCents = owed
    ? Math.abs(owed.cents) + getMagnitude(cells, 'credit')
    : sumCostShare(cells);
  if (shareCents === undefined) return false;
  const netCents = getMagnitude(cells, 'billedCents') - getMagnitude(cells, 'discountCents');
  const prices = cells.allowedCents ? [getMagnitude(cells, 'allowedCents'), netCents] : [netCents];
  return prices.some(
    (priceCents) =>
      priceCents === paidCents + shareCents ||
      priceCents === paidCents + shareCents + notCoveredCents,
  );
}

/** True when no part exceeds the charge, and the plan paid no more than it allowed. */
function isPlausible(cells: Cells): boolean {
  const billedCents = cells.billedCents ? getMagnitude(cells, 'billedCents') : Infinity;
  const allowedCents = cells.allowedCents ? getMagnitude(cells, 'allowedCents') : billedCents;
  return (
    allowedCents <= billedCents &&
    getMagnitude(cells, 'planPaidCents') <= allowedCents &&
    getMagnitude(cells, 'discountCents') <= billedCents &&
    getMagnitude(cells, 'youOweCents') <= billedCents
  );
}

function scoreCells(cells: Cells): number {
  return (isPlausible(cells) ? 2 : 0) + (isBalanced(cells) ? 1 : 0);
}

/** Returns each way to keep `count` of `items` in order, up to one more than `MAX_ALIGNMENTS`. */
function listSubsequences<T>(items: readonly T[], count: number): T[][] {
  const results: T[][] = [];
  const extend = (chosen: T[], startIndex: number): void => {
    if (chosen.length === count) results.push(chosen);
    else {
      const lastIndex = items.length - count + chosen.length;
      for (
        let index = startIndex;
        index <= lastIndex && results.length <= MAX_ALIGNMENTS;
        index++
      ) {
        extend([...chosen, items[index]!], index + 1);
      }
    }
  };
  extend([], 0);
  return results;
}

/** Keeps the cells on which all `candidates` agree. */
function intersectCells(candidates: Cells[]): Cells {
  const [first = {}, ...others] = candidates;
  return Object.fromEntries(
    Object.entries(first).filter(([role, amount]) =>
      others.every((other) => other[role as Role]?.cents === amount.cents),
    ),
  );
}

/** True when the plan paid the whole price, so that the cell of the patient's share may be blank. */
function isPaidInFull(cells: Cells): boolean {
  const priceCents = (cells.allowedCents ?? cells.billedCents)?.cents;
  return (
    !cells.youOweCents && priceCents !== undefined && cells.planPaidCents?.cents === priceCents
  );
}

/** True when the patient's share is present, and no less than its parts. */
function hasConsistentShare(cells: Cells): boolean {
  return (
    cells.youOweCents !== undefined &&
    (sumCostShare(cells) ?? 0) <= getMagnitude(cells, 'youOweCents')
  );
}

/** Aligns a row that has blank cells or extra columns. Only the arithmetic can place its amounts. */
function alignUnequal(roles: Role[], amounts: Amount[]): Cells {
  if (amounts.length > MAX_ROW_AMOUNTS) return {};
  // One missing cell may be any that the scan lost. Several are blank, which a charge never is.
  const isSparse = roles.length - amounts.length > 1;
  const fixedRoles = isSparse && roles[0] === 'billedCents' ? roles.slice(0, 1) : [];
  const candidates =
    amounts.length < roles.length
      ? listSubsequences(roles.slice(fixedRoles.length), amounts.length - fixedRoles.length).map(
          (kept) => assignRoles(fixedRoles.concat(kept), amounts),
        )
      : listSubsequences(amounts, roles.length).map((kept) => assignRoles(roles, kept));
  const largestCents = Math.max(...amounts.map(({ cents }) => Math.abs(cents)));
  // The cell that is missing may be the charge itself, when the rest adds up without it.
  const isChargePossible = (cells: Cells): boolean =>
    cells.billedCents
      ? getMagnitude(cells, 'billedCents') === largestCents
      : amounts.length === roles.length - 1 && amounts.length > 2;
  const balanced = candidates.filter(
    (cells) =>
      isChargePossible(cells) && isPlausible(cells) && (isBalanced(cells) || isPaidInFull(cells)),
  );
  if (balanced.length > 0 && candidates.length <= MAX_ALIGNMENTS) {
    // In a sparse row, the share is blank only when the plan paid everything.
    const withShare =
      isSparse && !balanced.some(isPaidInFull) ? balanced.filter(hasConsistentShare) : [];
    return intersectCells(withShare.length > 0 ? withShare : balanced);
  }

  const [first, second] = amounts;
  const isLargest = Math.abs(first!.cents) === largestCents;
  const isRunningBalance = roles.includes('balance') && amounts.length === 2 && second;
  const isCharge = roles[0] === 'billedCents' ? isLargest || isRunningBalance : false;
  if (isCharge) return { billedCents: first };
  return amounts.length === 1 && roles.join() === 'unitPrice,billedCents'
    ? { billedCents: first }
    : {};
}

/** Gives each of a row's `amounts` its role, by the reading that fits the arithmetic best. */
export function alignAmounts(readings: Role[][], amounts: Amount[]): Cells {
  const fitting = readings.filter((roles) => roles.length === amounts.length);
  if (fitting.length === 0) {
    const distinct = readings.filter((roles) => new Set(roles).size === roles.length);
    const longest = (distinct.length > 0 ? distinct : readings).reduce((best, roles) =>
      roles.length > best.length ? roles : best,
    );
    const cells = Object.entries(alignUnequal(longest, amounts));
    return Object.fromEntries(
      cells.map(([role, amount]) => [role, { ...amount, isInferred: true }]),
    );
  }
  const candidates = fitting.map((roles) => assignRoles(roles, amounts));
  if (candidates.length === 1) return candidates[0]!;
  const rank = (cells: Cells): number => scoreCells(cells) + Object.keys(cells).length * 4;
  return candidates.reduce((best, cells) => (rank(cells) > rank(best) ? cells : best));
}

function splitIntoRows(amounts: Amount[], columnCount: number, isColumnMajor: boolean): Amount[][] {
  const rowCount = amounts.length / columnCount;
  return Array.from({ length: rowCount }, (_, row) =>
    Array.from(
      { length: columnCount },
      (_, column) => amounts[isColumnMajor ? column * rowCount + row : row * columnCount + column]!,
    ),
  );
}

/**
 * Splits amounts that arrived one per line into rows. They may run across or down the table;
 * returns no rows when neither order is plausible.
 */
export function alignAmountBlock(readings: Role[][], amounts: Amount[]): Cells[] {
  const candidates = readings
    .filter((roles) => amounts.length % roles.length === 0)
    .flatMap((roles) =>
      [false, true].map((isColumnMajor) =>
        splitIntoRows(amounts, roles.length, isColumnMajor).map((row) => assignRoles(roles, row)),
      ),
    )
    .filter((rows) => rows.every(isPlausible));
  const rank = (rows: Cells[]): number =>
    Object.keys(rows[0]!).length + rows.filter(isBalanced).length / rows.length;
  return candidates.reduce<Cells[]>(
    (best, rows) => (best.length === 0 || rank(rows) > rank(best) ? rows : best),
    [],
  );
}
