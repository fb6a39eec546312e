import type { Amount } from '../text/amounts';
import {
  assignRoles,
  getMagnitude,
  isBalanced,
  isPlausible,
  sumCostShare,
  type Cells,
} from './cells';
import { OWED_ROLES, type Role } from './roles';

const MAX_ALIGNMENTS = 70;
const MAX_ROW_AMOUNTS = 20;
const MAX_UNREAD_COLUMNS = 2;

/** Returns each way to keep `count` of `items` in order, up to one more than `MAX_ALIGNMENTS`. */
function listSubsequences<T>(items: readonly T[], count: number): T[][] {
  const results: T[][] = [];
  const chosen: T[] = [];
  const extend = (length: number, startIndex: number): void => {
    if (length === count) {
      results.push(chosen.slice());
      return;
    }
    const lastIndex = items.length - count + length;
    for (let index = startIndex; index <= lastIndex && results.length <= MAX_ALIGNMENTS; index++) {
      chosen[length] = items[index]!;
      extend(length + 1, index + 1);
    }
  };
  extend(0, 0);
  return results;
}

/** Every row of a table has the same `roles`, so their arrangements are listed once. */
const arrangementsByRoles = new WeakMap<Role[], Map<string, Role[][]>>();

/** Returns each way to keep `count` of `roles` that includes the first `fixedCount`. */
function listArrangements(roles: Role[], fixedCount: number, count: number): Role[][] {
  const arrangementsByKey = arrangementsByRoles.get(roles) ?? new Map<string, Role[][]>();
  const key = `${fixedCount} ${count}`;
  const arrangements =
    arrangementsByKey.get(key) ??
    listSubsequences(roles.slice(fixedCount), count - fixedCount).map((kept) =>
      roles.slice(0, fixedCount).concat(kept),
    );
  arrangementsByRoles.set(roles, arrangementsByKey.set(key, arrangements));
  return arrangements;
}

/** Counts the leading columns that a sparse row certainly fills: the charge, and its two parts. */
function countLeadingColumns(roles: Role[], amounts: Amount[]): number {
  if (roles[0] !== 'billedCents') return 0;
  const [billed = 0, first = 0, second = 0] = amounts.map(({ cents }) => Math.abs(cents));
  const hasBothParts =
    roles.slice(1, 3).sort().join() === 'allowedCents,discountCents' &&
    amounts.length > 3 &&
    billed === first + second;
  return hasBothParts ? 3 : 1;
}

/** Returns each possible alignment, or none when they are too many for the arithmetic to decide. */
function listCandidates(roles: Role[], amounts: Amount[], isSparse: boolean): Cells[] {
  if (amounts.length > roles.length) {
    // The column whose heading was not read may be the share, which its parts then cannot check.
    if (!roles.some((role) => OWED_ROLES.includes(role))) return [];
    if (amounts.length > roles.length + MAX_UNREAD_COLUMNS) return [];
    const selections = listSubsequences(amounts, roles.length);
    return selections.length > MAX_ALIGNMENTS
      ? []
      : selections.map((kept) => assignRoles(roles, kept));
  }
  // One missing cell may be any that the scan lost. Several are blank, which a charge never is.
  const fixedCount = isSparse ? countLeadingColumns(roles, amounts) : 0;
  const arrangements = listArrangements(roles, fixedCount, amounts.length);
  return arrangements.length > MAX_ALIGNMENTS
    ? []
    : arrangements.map((kept) => assignRoles(kept, amounts));
}

/** Keeps the cells on which all `candidates` agree. */
function intersectCells(candidates: Cells[]): Cells {
  const [first = {}, ...others] = candidates;
  if (others.length === 0) return first;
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
export function alignUnequal(roles: Role[], amounts: Amount[]): Cells {
  if (amounts.length > MAX_ROW_AMOUNTS) return {};
  const isSparse = roles.length - amounts.length > 1;
  const candidates = listCandidates(roles, amounts, isSparse);
  const largestCents = Math.max(...amounts.map(({ cents }) => Math.abs(cents)));
  // The cell that is missing may be the charge itself, when the rest adds up without it.
  const isChargePossible = (cells: Cells): boolean =>
    cells.billedCents
      ? getMagnitude(cells, 'billedCents') === largestCents
      : amounts.length === roles.length - 1 && amounts.length > 2;
  const balanced = candidates.filter(
    (cells) =>
      (isBalanced(cells) || isPaidInFull(cells)) && isChargePossible(cells) && isPlausible(cells),
  );
  if (balanced.length > 0) {
    // In a sparse row, the share is blank only when the plan paid everything.
    const withShare =
      isSparse && !balanced.some(isPaidInFull) ? balanced.filter(hasConsistentShare) : [];
    return intersectCells(withShare.length > 0 ? withShare : balanced);
  }

  const [first, second] = amounts;
  const isLargest = Math.abs(first!.cents) === largestCents;
  const isRunningBalance = roles.includes('balance') && amounts.length === 2 && second;
  const isCharge =
    roles[0] === 'billedCents'
      ? isLargest || isRunningBalance
      : amounts.length === 1 && roles.join() === 'unitPrice,billedCents';
  return isCharge ? { billedCents: first } : {};
}
