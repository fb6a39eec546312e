import { sumCents } from '../money';
import { sumStatementLines } from './totals';
import { EOB_AMOUNT_KEYS, type EobAmountKey, type EobLine, type EobStatement } from './types';

export type EobTotals = Partial<Record<EobAmountKey, number>>;

export type SharePartKind =
  'deductible' | 'copay' | 'coinsurance' | 'denied' | 'above_allowed' | 'unspecified';

export type SharePart = { kind: SharePartKind; cents: number };

/** Returns each column's total: the sum of the lines where all have it, else the printed one. */
export function getEobTotals(statement: EobStatement): EobTotals {
  const totals: EobTotals = {
    billedCents: statement.totalBilledCents,
    allowedCents: statement.totalAllowedCents,
    planPaidCents: statement.totalPlanPaidCents,
    youOweCents: statement.youOweCents,
  };
  // A denied line often prints no allowed amount, which must not blank the whole column.
  const lines = statement.lines.map((line) =>
    line.isDenied ? { ...line, allowedCents: line.allowedCents ?? 0 } : line,
  );
  for (const key of EOB_AMOUNT_KEYS) totals[key] = sumStatementLines(lines, key) ?? totals[key];
  return totals;
}

function getAboveAllowedCents(line: EobLine): number {
  const { allowedCents, planPaidCents, youOweCents, otherPaidCents = 0 } = line;
  if (allowedCents === undefined || planPaidCents === undefined || youOweCents === undefined) {
    return 0;
  }
  const unpaidCents = Math.max(
    0,
    Math.abs(allowedCents) - Math.abs(planPaidCents + otherPaidCents),
  );
  return Math.sign(youOweCents) * Math.max(0, Math.abs(youOweCents) - unpaidCents);
}

/** Splits what the patient owes by reason. The parts are positive and sum to `youOweCents`. */
export function splitPatientShare(statement: EobStatement): SharePart[] {
  const paidLines = statement.lines.filter((line) => !line.isDenied);
  const deniedLines = statement.lines.filter((line) => line.isDenied);
  const candidates: SharePart[] = [
    {
      kind: 'denied',
      cents: sumCents(deniedLines.map((line) => line.youOweCents ?? line.billedCents ?? 0)),
    },
    { kind: 'above_allowed', cents: sumCents(paidLines.map(getAboveAllowedCents)) },
    { kind: 'deductible', cents: statement.deductibleCents ?? 0 },
    { kind: 'copay', cents: sumCents(paidLines.map((line) => line.copayCents ?? 0)) },
    { kind: 'coinsurance', cents: sumCents(paidLines.map((line) => line.coinsuranceCents ?? 0)) },
    { kind: 'unspecified', cents: Infinity },
  ];
  let remainingCents = statement.youOweCents ?? 0;
  return candidates.flatMap(({ kind, cents }) => {
    const partCents = Math.min(cents, remainingCents);
    if (partCents <= 0) return [];
    remainingCents -= partCents;
    return [{ kind, cents: partCents }];
  });
}

/** Returns the part of the charge that nobody pays; undefined when the totals do not determine it. */
export function calculateDiscount(statement: EobStatement): number | undefined {
  const { billedCents, allowedCents, planPaidCents } = getEobTotals(statement);
  const { youOweCents } = statement;
  const isExcessPassedOn = statement.lines.some(
    (line) => line.isDenied || getAboveAllowedCents(line) > 0,
  );
  if (billedCents !== undefined && allowedCents !== undefined && !isExcessPassedOn) {
    return Math.max(0, billedCents - allowedCents);
  }
  if (billedCents === undefined || planPaidCents === undefined || youOweCents === undefined) {
    return undefined;
  }
  const otherPaidCents = sumCents(statement.lines.map((line) => line.otherPaidCents ?? 0));
  return Math.max(0, billedCents - planPaidCents - otherPaidCents - youOweCents);
}
