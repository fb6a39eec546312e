import {
  createEmptyUsage,
  NO_ROUTINE_CARE,
  type HouseholdUsage,
  type MemberUsage,
  type ExpectedProcedure,
  type RoutineCounts,
  type RoutinePrices,
} from './usage';

/** Round starting points chosen for this app, not survey data. The form shows each for editing. */
export const ASSUMED_PRICES: RoutinePrices = {
  visits: 150_00,
  specialistVisits: 250_00,
  therapyVisits: 140_00,
  prescriptionsMonthly: 20_00,
  brandPrescriptionsMonthly: 400_00,
};

export const USAGE_LEVELS = ['none', 'low', 'medium', 'high'] as const;
export type UsageLevel = (typeof USAGE_LEVELS)[number];

export const USAGE_PRESETS: Record<UsageLevel, RoutineCounts> = {
  none: NO_ROUTINE_CARE,
  low: { ...NO_ROUTINE_CARE, visits: 1 },
  medium: {
    visits: 4,
    specialistVisits: 2,
    therapyVisits: 0,
    prescriptionsMonthly: 1,
    brandPrescriptionsMonthly: 0,
  },
  high: {
    visits: 6,
    specialistVisits: 8,
    therapyVisits: 12,
    prescriptionsMonthly: 2,
    brandPrescriptionsMonthly: 1,
  },
};

export const BIRTH: ExpectedProcedure = {
  label: 'Pregnancy and birth',
  category: 'hospital_stay',
  allowedCents: 16_000_00,
  count: 1,
};

const NEWBORN_CARE: ExpectedProcedure = {
  label: 'Newborn care',
  category: 'hospital_stay',
  allowedCents: 4_000_00,
  count: 1,
};

export const BABY: MemberUsage = {
  ...createEmptyUsage('Baby'),
  expectedProcedures: [NEWBORN_CARE],
};

/** A birth is billed to two people. Returns the one whose care is missing, if any. */
export function findMissingBirthCare({ members }: HouseholdUsage): 'mother' | 'baby' | null {
  const labels = members.flatMap((member) => member.expectedProcedures.map(({ label }) => label));
  const hasBirth = labels.includes(BIRTH.label);
  if (hasBirth === labels.includes(NEWBORN_CARE.label)) return null;
  return hasBirth ? 'baby' : 'mother';
}

export const COMMON_PROCEDURES: ExpectedProcedure[] = [
  BIRTH,
  { label: 'Outpatient surgery', category: 'outpatient_surgery', allowedCents: 8_000_00, count: 1 },
  { label: 'Hospital stay', category: 'hospital_stay', allowedCents: 25_000_00, count: 1 },
  { label: 'Emergency visit', category: 'emergency', allowedCents: 2_500_00, count: 1 },
  { label: 'MRI or CT scan', category: 'imaging', allowedCents: 1_200_00, count: 1 },
  { label: 'Physical therapy', category: 'rehabilitation', allowedCents: 120_00, count: 12 },
  { label: 'Lab tests', category: 'lab', allowedCents: 80_00, count: 4 },
];
