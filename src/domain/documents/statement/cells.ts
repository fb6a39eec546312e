import { sumCents } from '../../money';
import { removeMisreadSign, type Amount } from '../text/amounts';
import { COST_SHARE_ROLES, type Role } from './roles';

export type Cells = Partial<Record<Role, Amount>>;

const PART_ROLES: Role[] = ['discountCents', 'youOweCents', 'credit', ...COST_SHARE_ROLES];

export function getMagnitude(cells: Cells, role: Role): number {
  return Math.abs(cells[role]?.cents ?? 0);
}

/** Returns the cell of a `role` that heads two columns. */
function combineAmounts(role: Role, earlier: Amount, amount: Amount): Amount {
  // Of two charge columns the smaller is a unit price or a fee schedule; most others add up.
  if (role === 'billedCents' || role === 'balance')
    return Math.abs(earlier.cents) > Math.abs(amount.cents) ? earlier : amount;
  // A plan's benefit and its payment are one amount printed twice.
  if (role === 'planPaidCents' && earlier.cents === amount.cents) return earlier;
  if (role === 'allowedCents' || role === 'youOweCents') return amount;
  return { ...amount, cents: Math.abs(earlier.cents) + Math.abs(amount.cents) };
}

export function assignRoles(roles: readonly Role[], amounts: readonly Amount[]): Cells {
  const cells: Cells = {};
  for (let index = 0; index < roles.length; index++) {
    const role = roles[index]!;
    const amount = amounts[index]!;
    const earlier = cells[role];
    cells[role] = earlier ? combineAmounts(role, earlier, amount) : amount;
  }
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
export function isPlausible(cells: Cells): boolean {
  const billedCents = cells.billedCents ? getMagnitude(cells, 'billedCents') : Infinity;
  const allowedCents = cells.allowedCents ? getMagnitude(cells, 'allowedCents') : billedCents;
  return (
    allowedCents <= billedCents &&
    getMagnitude(cells, 'planPaidCents') <= allowedCents &&
    PART_ROLES.every((role) => getMagnitude(cells, role) <= billedCents)
  );
}

/** True when the row is plausible, and its discount and the parts of its share fit their wholes. */
export function isCoherent(cells: Cells): boolean {
  const allowedCents = getMagnitude(cells, 'allowedCents');
  const partsCents = sumCostShare(cells) ?? 0;
  const shareRoles = ['youOweCents', 'otherPaidCents', 'credit'] as const;
  const restCents =
    getMagnitude(cells, 'billedCents') - getMagnitude(cells, 'discountCents') - allowedCents;
  const hasBothParts = allowedCents > 0 && cells.billedCents && cells.discountCents?.cents;
  return (
    isPlausible(cells) &&
    (!cells.allowedCents || partsCents <= allowedCents) &&
    (!cells.youOweCents ||
      partsCents <= sumCents(shareRoles.map((role) => getMagnitude(cells, role)))) &&
    (!hasBothParts || restCents === 0 || restCents === getMagnitude(cells, 'notCoveredCents'))
  );
}

/** Returns the roles of the cells whose leading digit, read as a dollar sign, makes the row add up. */
export function findMisreadRoles(cells: Cells): Role[] {
  if (isBalanced(cells)) return [];
  return Object.entries(cells).flatMap(([role, amount]) => {
    const cents = removeMisreadSign(amount);
    const isMisread = cents !== undefined && isBalanced({ ...cells, [role]: { ...amount, cents } });
    return isMisread ? (role as Role) : [];
  });
}
