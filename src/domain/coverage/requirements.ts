import { BILLER_LABELS, type Biller } from '../catalog';
import type { BenefitCategory } from '../plan';
import { isUnplanned, type Scenario } from './scenario';

/** Used for free text, which has no catalog entry. */
const AUTHORIZATION_CATEGORIES: readonly BenefitCategory[] = [
  'imaging',
  'outpatient_surgery',
  'hospital_stay',
  'rehabilitation',
  'equipment',
  'brand_drug',
];
const REFERRAL_CATEGORIES: readonly BenefitCategory[] = [
  'specialist',
  'imaging',
  'rehabilitation',
  'outpatient_surgery',
  'hospital_stay',
  'other',
];
/** Obstetric and gynecological care needs no referral in an HMO. */
const SELF_REFERRAL_SERVICE_IDS = [
  'gynecology-visit',
  'vaginal-birth',
  'cesarean-birth',
  'iud-insertion',
  'contraceptive-implant',
];

export function isAuthorizationLikely(scenario: Scenario): boolean {
  const { service, query, plan } = scenario;
  if (isUnplanned(scenario) || plan.coverageSource === 'original_medicare') return false;
  return service?.isPriorAuthorizationCommon ?? AUTHORIZATION_CATEGORIES.includes(query.category);
}

export function isReferralLikely(scenario: Scenario): boolean {
  const { service, query, plan } = scenario;
  if (plan.type !== 'hmo' || isUnplanned(scenario)) return false;
  return (
    REFERRAL_CATEGORIES.includes(query.category) &&
    !SELF_REFERRAL_SERVICE_IDS.includes(service?.id ?? '')
  );
}

/** Returns who may bill besides the booked provider. A hospital adds a facility fee to anything. */
export function getOtherBillers({ service, query }: Scenario): Biller[] {
  const billers = new Set(service?.otherBillers);
  if (query.careSetting === 'hospital_outpatient') billers.add('facility');
  if (query.careSetting === 'office' || query.careSetting === 'telehealth')
    billers.delete('facility');
  return [...billers];
}

/** Formats `billers` as `facility, anesthesiologist and pathologist`. */
export function formatBillers(billers: readonly Biller[]): string {
  return billers
    .map((biller) => BILLER_LABELS[biller])
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
}
