/** Invented figures for the coverage and estimator samples. They are not market data. */
const TYPICAL_DOLLARS: Record<string, number> = {
  primary_care: 160,
  specialist: 240,
  mental_health: 140,
  urgent_care: 220,
  emergency: 2_200,
  ambulance: 1_300,
  lab: 60,
  xray: 220,
  imaging: 1_100,
  rehabilitation: 120,
  outpatient_surgery: 2_800,
  hospital_stay: 24_000,
  generic_drug: 20,
  brand_drug: 540,
  equipment: 800,
};
const DEFAULT_TYPICAL_DOLLARS = 600;

export type SampleRange = { lowCents: number; typicalCents: number; highCents: number };

/** Scales the typical price of `category` by the low, typical and high factor. */
export function buildSampleRange(
  category: string,
  [low, typical, high]: [number, number, number] = [0.4, 1, 2.4],
): SampleRange {
  const dollars = TYPICAL_DOLLARS[category] ?? DEFAULT_TYPICAL_DOLLARS;
  const scaleToCents = (factor: number): number => Math.round(dollars * factor) * 100;
  return {
    lowCents: scaleToCents(low),
    typicalCents: scaleToCents(typical),
    highCents: scaleToCents(high),
  };
}

export function listSampleCodes(procedure: string): object[] {
  if (!/knee/i.test(procedure) || !/mri/i.test(procedure)) return [];
  return [{ system: 'CPT', code: '73721', description: 'Knee MRI without dye' }];
}

/** Lets a developer see the state for text that the model cannot price. */
export function isUnpriceable(procedure: string): boolean {
  return /^something\b/i.test(procedure);
}

export const UNPRICEABLE_TEXT =
  'That is too general to price. Try the name on your doctor’s order.';
