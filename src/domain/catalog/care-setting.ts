import type { BenefitCategory } from '../plan';

export const CARE_SETTINGS = [
  'office',
  'telehealth',
  'freestanding_center',
  'surgery_center',
  'hospital_outpatient',
  'hospital_inpatient',
  'emergency_room',
] as const;
export type CareSetting = (typeof CARE_SETTINGS)[number];
export const CARE_SETTING_LABELS: Record<CareSetting, string> = {
  office: 'Doctor’s office or clinic',
  telehealth: 'Video visit',
  freestanding_center: 'Independent center or lab',
  surgery_center: 'Surgery center',
  hospital_outpatient: 'Hospital, same day',
  hospital_inpatient: 'Hospital, overnight',
  emergency_room: 'Emergency room',
};

const VISIT_SETTINGS: CareSetting[] = ['telehealth', 'office', 'hospital_outpatient'];
const TEST_SETTINGS: CareSetting[] = ['freestanding_center', 'office', 'hospital_outpatient'];

const SETTINGS_BY_CATEGORY: Record<BenefitCategory, readonly CareSetting[]> = {
  primary_care: VISIT_SETTINGS,
  specialist: VISIT_SETTINGS,
  mental_health: VISIT_SETTINGS,
  urgent_care: ['telehealth', 'freestanding_center', 'hospital_outpatient'],
  emergency: ['emergency_room'],
  ambulance: [],
  lab: TEST_SETTINGS,
  xray: TEST_SETTINGS,
  imaging: TEST_SETTINGS,
  rehabilitation: ['freestanding_center', 'hospital_outpatient'],
  outpatient_surgery: ['office', 'surgery_center', 'hospital_outpatient'],
  hospital_stay: ['hospital_inpatient'],
  generic_drug: [],
  brand_drug: [],
  equipment: [],
  other: ['office', 'freestanding_center', 'surgery_center', 'hospital_outpatient'],
};

/** Returns the settings where `category` is usually provided; empty when none applies. */
export function getCareSettings(category: BenefitCategory): readonly CareSetting[] {
  return SETTINGS_BY_CATEGORY[category];
}
