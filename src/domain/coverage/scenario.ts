import { getService, type CatalogService } from '../catalog';
import { calculateCostShare, type CostShare, type CostShareService } from '../cost-share';
import {
  getCopayTerms,
  getCostShareTerms,
  hasClosedNetwork,
  isPrivateCoverage,
  type PlanDraft,
} from '../plan';
import { getPlanStatus } from '../plan-year';
import { applyAmountsMet, getPlanYears } from './plan-terms';
import type {
  CallAnswers,
  CoverageControls,
  CoverageQuery,
  Network,
  PlanYearChoice,
} from './query';

/** A query with its answers and controls resolved: everything but the price. */
export type Scenario = {
  query: CoverageQuery;
  answers: CallAnswers;
  service: CatalogService | undefined;
  planYear: PlanYearChoice;
  /** The plan's terms and amounts met in `planYear`. */
  plan: PlanDraft;
  network: Network;
};

/** Why the plan would pay nothing. */
export type Exclusion =
  'closed_network' | 'approval_denied' | 'excluded_benefit' | 'drug_only_plan';

/** Original Medicare has no provider network. */
export function hasNetwork(plan: PlanDraft): boolean {
  return plan.coverageSource !== 'original_medicare';
}

export function createScenario(
  query: CoverageQuery,
  answers: CallAnswers,
  controls: CoverageControls = {},
): Scenario {
  const planYears = getPlanYears(query);
  const isAfterRenewal = getPlanStatus(planYears.current, query.serviceDate) === 'ended';
  const planYear = controls.planYear ?? (isAfterRenewal ? 'next' : 'current');
  const { deductibleMetCents, recordedOn } = answers;
  const plan =
    planYear === 'next'
      ? planYears.next
      : applyAmountsMet(planYears.current, { deductibleMetCents }, recordedOn ?? query.today);
  const isOut =
    hasNetwork(plan) && (controls.network ?? answers.network ?? query.network) === 'out';
  return {
    query,
    answers,
    service: getService(query.serviceId),
    planYear,
    plan,
    network: isOut ? 'out' : 'in',
  };
}

export function isEmergency({ query }: Scenario): boolean {
  return query.category === 'emergency' || query.careSetting === 'emergency_room';
}

export function isAirAmbulance({ service }: Scenario): boolean {
  return service?.id === 'air-ambulance';
}

/** Emergency care is unplanned: it needs no approval, and a closed network still pays for it. */
export function isUnplanned(scenario: Scenario): boolean {
  return isEmergency(scenario) || scenario.query.category === 'ambulance';
}

/**
 * Returns the network whose terms apply. Emergency care and air ambulances take in-network terms
 * (42 USC 300gg-111, -112). A plan of unknown source may be a short-term plan, which is exempt.
 */
export function getBillingNetwork(scenario: Scenario): Network {
  const isProtected = isEmergency(scenario) || isAirAmbulance(scenario);
  return isProtected && scenario.plan.coverageSource !== 'other' ? 'in' : scenario.network;
}

/** The $0 rule binds private plans only; Medicare and Medicaid keep their own lists. */
export function isFreePreventive(scenario: Scenario): boolean {
  return (
    scenario.service?.isPreventive === true &&
    scenario.network === 'in' &&
    isPrivateCoverage(scenario.plan.coverageSource) &&
    !isEmergency(scenario)
  );
}

export function getExclusion(scenario: Scenario): Exclusion | null {
  const { answers, plan, query } = scenario;
  if (answers.approval === 'denied') return 'approval_denied';
  if (answers.approval === 'excluded') return 'excluded_benefit';
  const isDrug = query.category === 'generic_drug' || query.category === 'brand_drug';
  if (plan.coverageSource === 'part_d' && !isDrug) return 'drug_only_plan';
  return hasClosedNetwork(plan) && scenario.network === 'out' && !isUnplanned(scenario)
    ? 'closed_network'
    : null;
}

/** Returns the arguments of `calculateCostShare` that do not depend on the price. */
export function getServiceTerms(scenario: Scenario): Omit<CostShareService, 'allowedCents'> {
  const { plan, query } = scenario;
  const network = getBillingNetwork(scenario);
  // Copays are in-network terms. Without out-of-network terms they stay, as a lower bound.
  const hasOutOfNetworkTerms = network === 'out' && plan.outOfNetwork !== null;
  return {
    network,
    preventive: isFreePreventive(scenario),
    covered: getExclusion(scenario) === null,
    ...(hasOutOfNetworkTerms ? {} : getCopayTerms(plan.copays, query.category)),
  };
}

/** Splits `priceCents`, which out of network is the provider's charge. */
export function calculateScenarioShare(scenario: Scenario, priceCents: number): CostShare {
  const terms = getServiceTerms(scenario);
  const hasAllowedAmount = terms.network === 'out' && terms.covered;
  const allowedLimitCents = (hasAllowedAmount ? scenario.answers.allowedCents : null) ?? priceCents;
  return calculateCostShare(getCostShareTerms(scenario.plan), {
    ...terms,
    allowedCents: Math.min(priceCents, allowedLimitCents),
    billedCents: priceCents,
  });
}

/** True when an unknown allowed amount or unknown out-of-network terms can only raise the share. */
export function isLowerBound(scenario: Scenario): boolean {
  const { network, covered } = getServiceTerms(scenario);
  const isFullyKnown =
    scenario.plan.outOfNetwork !== null && scenario.answers.allowedCents !== null;
  return network === 'out' && covered === true && !isFullyKnown;
}
