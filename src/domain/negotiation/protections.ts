import { HELP_LINES } from '../help-lines';
import type { LegalRight } from '../legal-right';
import { isPrivateCoverage } from '../plan';
import type { NegotiationCase } from './types';

export type Protection = LegalRight & {
  kind:
    | 'surprise_billing'
    | 'facility_billing'
    | 'ground_ambulance'
    | 'estimate_dispute'
    | 'financial_assistance'
    | 'itemized_bill';
};

/** The least excess over a good-faith estimate that can be disputed under 45 CFR 149.620. */
const ESTIMATE_DISPUTE_CENTS = 400_00;

const HELP_DESK = `The No Surprises Help Desk is ${HELP_LINES.noSurprises}.`;

/** The No Surprises Act covers private plans. An unknown plan is assumed to be one. */
function mayFaceSurpriseBill({ insuranceStatus, plan }: NegotiationCase): boolean {
  const mayBeOutOfNetwork = insuranceStatus === 'out' || insuranceStatus === 'unknown';
  return mayBeOutOfNetwork && (plan === null || isPrivateCoverage(plan.coverageSource));
}

/** True when a network contract or federal law limits the patient to in-network cost sharing. */
export function isLimitedToNetworkShare(negotiationCase: NegotiationCase): boolean {
  const { careSetting, insuranceStatus } = negotiationCase;
  const isProtectedCare = careSetting === 'emergency' || careSetting === 'air_ambulance';
  return insuranceStatus === 'in' || (isProtectedCare && mayFaceSurpriseBill(negotiationCase));
}

function getSurpriseBillingProtection(negotiationCase: NegotiationCase): Protection | null {
  if (!mayFaceSurpriseBill(negotiationCase)) return null;
  switch (negotiationCase.careSetting) {
    case 'emergency':
      return {
        kind: 'surprise_billing',
        title: 'No surprise bills for emergencies',
        detail: `With a job or Marketplace plan, you owe only your in-network share, even out of network. ${HELP_DESK}`,
        citation: '42 USC 300gg-111(a), 300gg-131',
      };
    case 'air_ambulance':
      return {
        kind: 'surprise_billing',
        title: 'No surprise bills for air ambulances',
        detail: `With a job or Marketplace plan that covers the flight, you owe only your in-network share. ${HELP_DESK}`,
        citation: '42 USC 300gg-112, 300gg-135',
      };
    case 'hospital':
      return {
        kind: 'facility_billing',
        title: 'No surprise bills at an in-network hospital',
        detail: `An out-of-network doctor there can’t bill you extra without your signed consent, and never for anesthesia, radiology or lab work. ${HELP_DESK}`,
        citation: '42 USC 300gg-132',
      };
    case 'ground_ambulance':
      return {
        kind: 'ground_ambulance',
        title: 'Ground ambulances depend on your state',
        detail:
          'The federal ban on surprise bills doesn’t cover them. Ask your state’s insurance department whether state law does.',
        citation: null,
      };
    case 'office':
      return null;
  }
}

/** Returns how far the bill exceeds a good-faith estimate; 0 when no estimate applies. */
export function getExcessOverEstimate(negotiationCase: NegotiationCase): number {
  const { insuranceStatus, estimateCents, askedCents } = negotiationCase;
  if (insuranceStatus !== 'self_pay' || estimateCents === null) return 0;
  return Math.max(0, askedCents - estimateCents);
}

const ESTIMATE_DISPUTE: Protection = {
  kind: 'estimate_dispute',
  title: 'You can dispute a bill above its estimate',
  detail: `It is at least $400 over. Start the federal dispute within 120 days of getting the bill, and collections must pause. ${HELP_DESK}`,
  citation: '45 CFR 149.620',
};

const FINANCIAL_ASSISTANCE: Protection = {
  kind: 'financial_assistance',
  title: 'Nonprofit hospitals must offer assistance',
  detail:
    'You have at least 240 days from the first bill to apply, insured or not. Each hospital sets its own income limits.',
  citation: '26 USC 501(r)',
};

const MEDICARE_ITEMIZED_BILL: Protection = {
  kind: 'itemized_bill',
  title: 'You can get an itemized statement',
  detail: 'With Medicare, the provider must send one within 30 days of your written request.',
  citation: '42 USC 1395b-7(b)',
};

const BILLING_RECORDS: Protection = {
  kind: 'itemized_bill',
  title: 'You can get your billing records',
  detail: 'Ask in writing. The provider has 30 days, and may extend that once by 30 more.',
  citation: '45 CFR 164.524',
};

/** Returns the federal protections that apply to the case, strongest first. */
export function findProtections(negotiationCase: NegotiationCase): Protection[] {
  const { careSetting, plan } = negotiationCase;
  return [
    getSurpriseBillingProtection(negotiationCase),
    getExcessOverEstimate(negotiationCase) >= ESTIMATE_DISPUTE_CENTS ? ESTIMATE_DISPUTE : null,
    careSetting === 'emergency' || careSetting === 'hospital' ? FINANCIAL_ASSISTANCE : null,
    plan?.coverageSource === 'original_medicare' ? MEDICARE_ITEMIZED_BILL : BILLING_RECORDS,
  ].filter((protection) => protection !== null);
}
