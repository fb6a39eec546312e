type TieredLimit = { selfOnlyCents: number; familyCents: number };

export type YearlyLimits = {
  /** Includes employer contributions. */
  hsaContribution: TieredLimit;
  hsaCatchUpCents: number;
  hdhpMinimumDeductible: TieredLimit;
  acaOopCap: TieredLimit;
  /** The most that may carry over out of this year. */
  fsaCarryoverCents: number;
};

/** Sources and the update procedure are in docs/reference-tables.md. */
const YEARLY_LIMITS: Record<number, YearlyLimits> = {
  2025: {
    hsaContribution: { selfOnlyCents: 4_300_00, familyCents: 8_550_00 },
    hsaCatchUpCents: 1_000_00,
    hdhpMinimumDeductible: { selfOnlyCents: 1_650_00, familyCents: 3_300_00 },
    acaOopCap: { selfOnlyCents: 9_200_00, familyCents: 18_400_00 },
    fsaCarryoverCents: 660_00,
  },
  2026: {
    hsaContribution: { selfOnlyCents: 4_400_00, familyCents: 8_750_00 },
    hsaCatchUpCents: 1_000_00,
    hdhpMinimumDeductible: { selfOnlyCents: 1_700_00, familyCents: 3_400_00 },
    acaOopCap: { selfOnlyCents: 10_600_00, familyCents: 21_200_00 },
    fsaCarryoverCents: 680_00,
  },
  2027: {
    hsaContribution: { selfOnlyCents: 4_500_00, familyCents: 9_000_00 },
    hsaCatchUpCents: 1_000_00,
    hdhpMinimumDeductible: { selfOnlyCents: 1_750_00, familyCents: 3_500_00 },
    acaOopCap: { selfOnlyCents: 12_000_00, familyCents: 24_000_00 },
    fsaCarryoverCents: 700_00,
  },
};

/** Returns the federal limits of `year`, or undefined when the table lacks that year. */
export function getYearlyLimits(year: number): YearlyLimits | undefined {
  return YEARLY_LIMITS[year];
}
