import { isPrivateCoverage, PLAN_TYPE_LABELS } from '../plan';
import {
  getBillingNetwork,
  getExclusion,
  hasNetwork,
  isAirAmbulance,
  isEmergency,
  isUnplanned,
  type Scenario,
} from './scenario';
import type { CoverageWarning } from './warning';

function checkEmergency(scenario: Scenario): CoverageWarning | null {
  if (!isPrivateCoverage(scenario.plan.coverageSource)) {
    if (!isEmergency(scenario)) return null;
    return {
      id: 'emergency_protection',
      severity: 'safety',
      title: 'In an emergency, go',
      body: 'Don’t wait to check costs or networks. Ask your plan afterwards how it handles emergency care.',
    };
  }
  if (isAirAmbulance(scenario)) {
    return {
      id: 'emergency_protection',
      severity: 'protection',
      title: 'Air ambulances can’t surprise-bill you',
      body: 'If your plan pays for air ambulances, federal law limits you to your in-network share, even out of network.',
    };
  }
  if (!isEmergency(scenario)) return null;
  return {
    id: 'emergency_protection',
    severity: 'safety',
    title: 'In an emergency, go. You’re protected',
    body: 'Federal law limits you to your in-network share at any emergency room, with no approval needed and no extra bill for being out of network.',
  };
}

function checkGroundAmbulance(scenario: Scenario): CoverageWarning | null {
  const isGround = scenario.query.category === 'ambulance' && !isAirAmbulance(scenario);
  if (!isGround || !isPrivateCoverage(scenario.plan.coverageSource)) return null;
  return {
    id: 'ground_ambulance',
    severity: 'caution',
    title: 'Ground ambulances can bill you extra',
    body: 'The federal surprise-bill law leaves them out, though some states protect you. In an emergency, call 911 anyway.',
  };
}

function checkOutOfNetwork(scenario: Scenario): CoverageWarning | null {
  const { plan, answers } = scenario;
  const exclusion = getExclusion(scenario);
  if (exclusion === 'closed_network') {
    return {
      id: 'closed_network',
      severity: 'critical',
      title: `An ${PLAN_TYPE_LABELS[plan.type]} usually pays nothing out of network`,
      body: 'Except in an emergency, and it won’t count toward your deductible. If no one in network can do this, ask your insurer for a network exception first.',
    };
  }
  if (exclusion || getBillingNetwork(scenario) === 'in') return null;
  if (!plan.outOfNetwork) {
    return {
      id: 'missing_out_of_network_terms',
      severity: 'critical',
      title: 'Expect to pay more than this',
      body: 'Your plan has no out-of-network terms saved, so this uses the in-network ones. Most plans have a separate, higher deductible, and the provider can bill you above what the plan allows.',
    };
  }
  if (answers.allowedCents !== null || !isPrivateCoverage(plan.coverageSource)) return null;
  return {
    id: 'balance_bill',
    severity: 'caution',
    title: 'You could be billed the difference',
    body: 'Your plan may allow less than this price. You would owe the rest, and no maximum limits it. Ask your insurer for the allowed amount.',
  };
}

function checkUnknownNetwork(scenario: Scenario): CoverageWarning | null {
  const { query, answers, plan, network } = scenario;
  const isUnknown = query.network === 'unknown' && answers.network === null && hasNetwork(plan);
  if (!isUnknown || network === 'out' || isUnplanned(scenario)) return null;
  return {
    id: 'network_unknown',
    severity: 'caution',
    title: 'Confirm the provider is in network',
    body: 'This figure assumes so. Ask your insurer, since “we take your insurance” doesn’t mean in network.',
  };
}

/** 42 USC 300gg-132 reaches hospitals and surgery centers, not offices or imaging centers. */
function checkSurpriseBilling(scenario: Scenario): CoverageWarning | null {
  const { careSetting, category } = scenario.query;
  const isAtFacility = careSetting
    ? ['surgery_center', 'hospital_outpatient', 'hospital_inpatient'].includes(careSetting)
    : category === 'hospital_stay' || category === 'outpatient_surgery';
  if (!isAtFacility || isEmergency(scenario) || !isPrivateCoverage(scenario.plan.coverageSource))
    return null;
  return {
    id: 'surprise_billing',
    severity: 'protection',
    title: 'The law limits surprise bills',
    body: 'At an in-network hospital or surgery center, out-of-network doctors can charge only your in-network share. You don’t have to sign a form that gives this up.',
  };
}

export function getNetworkWarnings(scenario: Scenario): (CoverageWarning | null)[] {
  return [
    checkEmergency,
    checkGroundAmbulance,
    checkOutOfNetwork,
    checkUnknownNetwork,
    checkSurpriseBilling,
  ].map((check) => check(scenario));
}
