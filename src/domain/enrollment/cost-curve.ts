import type { CostShare } from '../cost-share';
import { MAX_AMOUNT_CENTS } from '../money';
import { createLedger, type CareService } from './ledger';
import { createGenericService, projectPlanCost, type ProjectionPlan } from './projection';

export type CurvePoint = { allowedCents: number; totalCents: number };

/** A plan's yearly total against care used: linear between points, constant after the last. */
export type CostCurve = CurvePoint[];

/** Returns the allowed amount at which `share` stops growing. */
function getSaturationCents(share: CostShare): number {
  const coinsuredCents =
    share.coinsuranceCents && Math.ceil((share.coinsuranceCents * 100) / share.coinsurancePct);
  return share.deductibleCents + share.copayCents + coinsuredCents;
}

/**
 * Returns `services` followed by unplanned care for one member after another, each until more of
 * it would cost nothing under any of `plans`.
 */
export function appendUnplannedCare(
  plans: readonly ProjectionPlan[],
  services: readonly CareService[],
  memberCount: number,
): CareService[] {
  const ledgers = plans.map(createLedger);
  for (const ledger of ledgers) services.forEach(ledger.applyService);

  const extendedServices = [...services];
  for (let memberIndex = 0; memberIndex < memberCount; memberIndex++) {
    const unlimitedService = createGenericService(memberIndex, MAX_AMOUNT_CENTS);
    const saturationAmounts = ledgers.map((ledger) =>
      getSaturationCents(ledger.previewService(unlimitedService)),
    );
    const service = createGenericService(memberIndex, Math.max(...saturationAmounts));
    for (const ledger of ledgers) ledger.applyService(service);
    extendedServices.push(service);
  }
  return extendedServices;
}

/**
 * Builds the curve in one pass. The parts of each cost share locate the bends inside its service:
 * deductible and copay rise dollar for dollar, coinsurance at its rate, and the rest is flat.
 */
export function buildCostCurve(plan: ProjectionPlan, services: readonly CareService[]): CostCurve {
  const ledger = createLedger(plan);
  let start: CurvePoint = { allowedCents: 0, totalCents: projectPlanCost(plan, 0).totalCents };
  const curve = [start];

  function addPoint(allowedOffsetCents: number, totalOffsetCents: number): CurvePoint {
    const point = {
      allowedCents: start.allowedCents + allowedOffsetCents,
      totalCents: start.totalCents + totalOffsetCents,
    };
    curve.push(point);
    return point;
  }

  for (const service of services) {
    if (service.allowedCents === 0) continue;
    const share = ledger.applyService(service);
    const fullPriceCents = share.deductibleCents + share.copayCents;
    if (fullPriceCents > 0 && fullPriceCents < service.allowedCents) {
      addPoint(fullPriceCents, fullPriceCents);
    }
    const saturationCents = getSaturationCents(share);
    const isMaximumReached = share.coinsuranceCents > 0 && share.oopRemainingAfterCents === 0;
    if (isMaximumReached && saturationCents < service.allowedCents) {
      addPoint(saturationCents, share.countedCents);
    }
    start = addPoint(service.allowedCents, share.countedCents);
  }
  return curve;
}

/** Returns the total on `curve` at `allowedCents`, rounded to a cent. */
export function getCurveTotal(curve: CostCurve, allowedCents: number): number {
  let lowIndex = 0;
  let highIndex = curve.length;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (curve[middleIndex]!.allowedCents <= allowedCents) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  const start = curve[lowIndex]!;
  const end = curve[highIndex];
  if (!end) return start.totalCents;
  const slope = (end.totalCents - start.totalCents) / (end.allowedCents - start.allowedCents);
  return Math.round(start.totalCents + slope * (allowedCents - start.allowedCents));
}
