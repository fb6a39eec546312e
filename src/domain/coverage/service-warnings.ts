import { getService } from '../catalog';
import { formatMoneyRounded } from '../money';
import { isPrivateCoverage } from '../plan';
import {
  formatBillers,
  getOtherBillers,
  isAuthorizationLikely,
  isReferralLikely,
} from './requirements';
import { calculateScenarioShare, getExclusion, isFreePreventive, type Scenario } from './scenario';
import type { CoverageWarning } from './warning';

function checkAuthorization(scenario: Scenario): CoverageWarning | null {
  const { approval } = scenario.answers;
  if (approval === 'denied' || approval === 'excluded') {
    return {
      id: 'approval_denied',
      severity: 'critical',
      title: 'Get the refusal in writing',
      body: 'A written denial gives the reason and your deadline. You can appeal it before you get the care.',
    };
  }
  if (approval === 'pending') {
    return {
      id: 'prior_authorization',
      severity: 'critical',
      title: 'Wait for the approval',
      body: 'Your insurer requires it. If you go ahead without it, you may owe the full price.',
    };
  }
  if (approval !== 'unknown' || getExclusion(scenario) || !isAuthorizationLikely(scenario))
    return null;
  return {
    id: 'prior_authorization',
    severity: 'caution',
    title: 'Ask about prior authorization',
    body: 'Many plans deny this when it wasn’t approved first.',
  };
}

function checkReferral(scenario: Scenario): CoverageWarning | null {
  if (getExclusion(scenario) || !isReferralLikely(scenario)) return null;
  return {
    id: 'referral',
    severity: 'caution',
    title: 'You may need a referral',
    body: 'Most HMOs pay for this only when your primary care doctor sends you.',
  };
}

function checkCommonExclusion({ service, answers }: Scenario): CoverageWarning | null {
  if (!service?.isOftenExcluded || answers.approval !== 'unknown') return null;
  return {
    id: 'often_excluded',
    severity: 'critical',
    title: 'Many medical plans leave this out',
    body: 'This figure holds only if yours includes it. If not, you pay the full price. Look under “Excluded services” in your summary of benefits.',
  };
}

function checkPreventiveStatus(
  scenario: Scenario,
  priceCents: number | null,
): CoverageWarning | null {
  const { service, plan, network } = scenario;
  const counterpart = getService(service?.counterpartId);
  if (!service || (!service.isPreventive && !counterpart) || getExclusion(scenario)) return null;
  if (!isPrivateCoverage(plan.coverageSource)) {
    return {
      id: 'preventive_conditions',
      severity: 'caution',
      title: 'Ask if this is free preventive care',
      body: 'Your coverage has its own list of free screenings and vaccines. This figure uses your usual share, so you may pay less.',
    };
  }
  if (network === 'out') {
    return {
      id: 'preventive_conditions',
      severity: 'caution',
      title: 'Preventive care is free only in network',
      body: 'Out of network, your plan can charge your usual share even for a routine screening.',
    };
  }
  if (!isFreePreventive(scenario)) {
    return {
      id: 'screening_or_diagnostic',
      severity: 'caution',
      title: 'A routine screening could be $0',
      body: 'This figure is for a test ordered because of symptoms or a condition. If you have none and are due for screening, ask for it to be ordered as one.',
    };
  }
  if (!counterpart) {
    return {
      id: 'preventive_conditions',
      severity: 'caution',
      title: '$0 only when billed as preventive',
      body: 'Age and timing rules apply, and plans from before March 2010 can charge. Care for a problem at the same visit can be billed separately.',
    };
  }
  const diagnosticCost =
    priceCents === null
      ? 'your usual share'
      : `about ${formatMoneyRounded(calculateScenarioShare({ ...scenario, service: counterpart }, priceCents).youOweCents)}`;
  return {
    id: 'screening_or_diagnostic',
    severity: 'caution',
    title: '$0 only as a screening',
    body: `If it is ordered because of symptoms, it is diagnostic and you would pay ${diagnosticCost}. Age and timing rules apply too.`,
  };
}

function checkSeparateBills(scenario: Scenario): CoverageWarning | null {
  const billers = getOtherBillers(scenario);
  if (billers.length === 0) return null;
  return {
    id: 'separate_bills',
    severity: 'note',
    title: 'Expect more than one bill',
    body: `The ${formatBillers(billers)} may bill separately. A quote often leaves that out.`,
  };
}

function checkPerVisit({ service }: Scenario): CoverageWarning | null {
  if (!service?.isPerVisit) return null;
  return {
    id: 'per_visit',
    severity: 'note',
    title: 'This is for one visit',
    body: 'Care like this usually takes several, and some plans limit how many they pay for in a year.',
  };
}

function checkUnknownCategory({ service, query, plan }: Scenario): CoverageWarning | null {
  if (service || query.category !== 'other' || plan.copays.length === 0) return null;
  return {
    id: 'unknown_category',
    severity: 'note',
    title: 'A copay may apply instead',
    body: 'No kind of care was chosen, so this uses your deductible and coinsurance.',
  };
}

export function getServiceWarnings(
  scenario: Scenario,
  priceCents: number | null,
): (CoverageWarning | null)[] {
  return [
    checkCommonExclusion,
    checkAuthorization,
    checkPreventiveStatus,
    checkReferral,
    checkSeparateBills,
    checkPerVisit,
    checkUnknownCategory,
  ].map((check) => check(scenario, priceCents));
}
