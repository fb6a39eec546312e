/** A member's share above this is more likely the plan's share, typed by mistake. */
const USUAL_MAX_COINSURANCE_PCT = 50;

/** Returns a question when the deductible exceeds the maximum. Null means not entered yet. */
export function checkDeductible(
  deductibleCents: number | null,
  oopMaxCents: number | null,
): string | undefined {
  return (deductibleCents ?? 0) > (oopMaxCents ?? Infinity)
    ? 'This is above your maximum. Are they swapped?'
    : undefined;
}

/** Returns a question when `coinsurancePct` looks like the plan's share. */
export function checkCoinsurance(coinsurancePct: number | null): string | undefined {
  return coinsurancePct !== null && coinsurancePct > USUAL_MAX_COINSURANCE_PCT
    ? `Is that what your plan pays? Then your share is ${100 - coinsurancePct}%.`
    : undefined;
}
