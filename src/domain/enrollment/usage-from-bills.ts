import type { Bill, LineItemDraft } from '../bill';
import { groupDuplicateLines } from '../bills/duplicates';
import { getServiceKey, listActiveLines } from '../bills/line-amounts';
import { matchService } from '../catalog';
import { sumCents } from '../money';
import type { BenefitCategory } from '../plan';
import {
  createEmptyUsage,
  MAX_CARE_COUNT,
  ROUTINE_CARE,
  ROUTINE_KINDS,
  type ExpectedProcedure,
  type MemberUsage,
  type RoutinePrices,
} from './usage';
import { ASSUMED_PRICES } from './usage-presets';

const OTHER_CARE_LABEL = 'Other care from bills';

export type UsageBill = Pick<Bill, 'id' | 'provider' | 'serviceDate'> & { lines: LineItemDraft[] };

/** How one bill contributed to the usage. */
export type BillSource = {
  bill: UsageBill;
  allowedCents: number;
  duplicateCount: number;
  preventiveCount: number;
  /** Lines without an allowed amount. A billed amount would overstate the care. */
  unpricedCount: number;
};

export type BilledUsage = { member: MemberUsage; prices: RoutinePrices; sources: BillSource[] };

type BilledService = { label: string; category: BenefitCategory; allowedCents: number };

/** `earlierKeys` identifies the lines of earlier bills, so a bill entered twice counts once. */
function readBill(bill: UsageBill, earlierKeys: Set<string>) {
  const source = { bill, allowedCents: 0, duplicateCount: 0, preventiveCount: 0, unpricedCount: 0 };
  const services: BilledService[] = [];
  const keys: string[] = [];
  const copyIndexes = groupDuplicateLines(bill.lines, bill.serviceDate).flatMap((group) =>
    group
      .sort((left, right) => (right.line.allowedCents ?? -1) - (left.line.allowedCents ?? -1))
      .slice(1)
      .map(({ index }) => index),
  );
  for (const { line, index } of listActiveLines(bill.lines, bill.serviceDate)) {
    const { allowedCents } = line;
    const provider = bill.provider.trim().toLowerCase();
    const key = [provider, getServiceKey(line, bill.serviceDate), allowedCents].join('|');
    const match = matchService(line.description);
    if (copyIndexes.includes(index) || earlierKeys.has(key)) source.duplicateCount++;
    else if (!allowedCents) source.unpricedCount++;
    else if (match?.isPreventive) source.preventiveCount++;
    else {
      const { name: label = OTHER_CARE_LABEL, category = 'other' } = match ?? {};
      services.push({ label, category, allowedCents });
      source.allowedCents += allowedCents;
      keys.push(key);
    }
  }
  return { source, services, keys };
}

function getAveragePrice(services: readonly BilledService[]): number {
  return Math.round(sumCents(services.map((service) => service.allowedCents)) / services.length);
}

function groupProcedures(services: readonly BilledService[]): ExpectedProcedure[] {
  const firstServices = new Map(services.map((service) => [service.label, service]));
  return [...firstServices.values()].map(({ label, category }) => {
    const group = services.filter((service) => service.label === label);
    const totalCents = sumCents(group.map((service) => service.allowedCents));
    // No copay applies to unrecognized care, so its count has no effect on the cost.
    const count = category === 'other' ? 1 : Math.min(group.length, MAX_CARE_COUNT);
    return { label, category, count, allowedCents: Math.round(totalCents / count) };
  });
}

/** Summarizes `bills` at allowed amounts. Bills name no patient, so all care goes to one member. */
export function summarizeBilledUsage(bills: readonly UsageBill[], name: string): BilledUsage {
  const earlierKeys = new Set<string>();
  const readings = bills.map((bill) => {
    const reading = readBill(bill, earlierKeys);
    for (const key of reading.keys) earlierKeys.add(key);
    return reading;
  });

  const member = createEmptyUsage(name);
  const prices = { ...ASSUMED_PRICES };
  const remainingServices = new Set(readings.flatMap(({ services }) => services));
  for (const kind of ROUTINE_KINDS) {
    const { category, periodsPerYear } = ROUTINE_CARE[kind];
    const matches = [...remainingServices].filter((service) => service.category === category);
    member[kind] = Math.min(Math.floor(matches.length / periodsPerYear), MAX_CARE_COUNT);
    const routineServices = matches.slice(0, member[kind] * periodsPerYear);
    if (routineServices.length > 0) prices[kind] = getAveragePrice(routineServices);
    for (const service of routineServices) remainingServices.delete(service);
  }
  member.expectedProcedures = groupProcedures([...remainingServices]);
  return { member, prices, sources: readings.map(({ source }) => source) };
}
