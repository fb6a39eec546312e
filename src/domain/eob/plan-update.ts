import type { AmountsMetIncrement } from '../amounts-met';
import { sumCents } from '../money';
import type { PlanDraft } from '../plan';
import { getPlanStatus } from '../plan-year';
import { splitPatientShare } from './breakdown';
import type { EobStatement } from './types';

/**
 * Returns what the claim adds to the in-network amounts met of `plan`, or null when it adds
 * nothing. Denied charges and balance bills count toward neither limit.
 */
export function getAmountsMetIncrement(
  statement: EobStatement,
  plan: PlanDraft,
): AmountsMetIncrement | null {
  const { serviceDate, network, youOweOrigin } = statement;
  if (network === 'out' || youOweOrigin === 'unverified') return null;
  if (serviceDate !== undefined && getPlanStatus(plan, serviceDate) !== 'active') return null;

  const parts = splitPatientShare(statement).filter(
    ({ kind }) => kind !== 'denied' && kind !== 'above_allowed',
  );
  if (parts.length === 0) return null;
  return {
    deductibleCents: parts.find(({ kind }) => kind === 'deductible')?.cents ?? 0,
    oopCents: sumCents(parts.map(({ cents }) => cents)),
  };
}
