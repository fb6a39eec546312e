import { sumCents } from '../money';
import type { BenefitCategory } from '../plan';
import type { CareService } from './ledger';

export const MAX_MEMBER_COUNT = 10;
export const MAX_CARE_COUNT = 365;

export const ROUTINE_KINDS = [
  'visits',
  'specialistVisits',
  'therapyVisits',
  'prescriptionsMonthly',
  'brandPrescriptionsMonthly',
] as const;
export type RoutineKind = (typeof ROUTINE_KINDS)[number];

type RoutineCare = { label: string; category: BenefitCategory; periodsPerYear: 1 | 12 };

export const ROUTINE_CARE: Record<RoutineKind, RoutineCare> = {
  visits: { label: 'Doctor visits', category: 'primary_care', periodsPerYear: 1 },
  specialistVisits: { label: 'Specialist visits', category: 'specialist', periodsPerYear: 1 },
  therapyVisits: { label: 'Therapy sessions', category: 'mental_health', periodsPerYear: 1 },
  prescriptionsMonthly: { label: 'Generic drugs', category: 'generic_drug', periodsPerYear: 12 },
  brandPrescriptionsMonthly: { label: 'Brand drugs', category: 'brand_drug', periodsPerYear: 12 },
};

export type RoutineCounts = Record<RoutineKind, number>;

/** The allowed amount of one visit or one fill, in cents. */
export type RoutinePrices = Record<RoutineKind, number>;

export type ExpectedProcedure = {
  label: string;
  category: BenefitCategory;
  /** The allowed amount of one occurrence. */
  allowedCents: number;
  count: number;
};

/** One person's care in one year. Free preventive care is left out: it costs $0 in every plan. */
export type MemberUsage = RoutineCounts & { name: string; expectedProcedures: ExpectedProcedure[] };

export type HouseholdUsage = { members: MemberUsage[]; prices: RoutinePrices };

export const NO_ROUTINE_CARE: RoutineCounts = {
  visits: 0,
  specialistVisits: 0,
  therapyVisits: 0,
  prescriptionsMonthly: 0,
  brandPrescriptionsMonthly: 0,
};

export function createEmptyUsage(name: string): MemberUsage {
  return { ...NO_ROUTINE_CARE, name, expectedProcedures: [] };
}

/** Appends `member`, numbering its name when another member has it: `Child`, `Child 2`. */
export function addMember(usage: HouseholdUsage, member: MemberUsage): HouseholdUsage {
  const usedNames = new Set(usage.members.map(({ name }) => name));
  let { name } = member;
  for (let number = 2; usedNames.has(name); number++) name = `${member.name} ${number}`;
  return { ...usage, members: [...usage.members, { ...member, name }] };
}

/** Returns the routine care and procedures of `member` with yearly counts, cheapest first. */
function listCareItems(member: MemberUsage, prices: RoutinePrices): ExpectedProcedure[] {
  const routineItems = ROUTINE_KINDS.map((kind) => {
    const { label, category, periodsPerYear } = ROUTINE_CARE[kind];
    return { label, category, allowedCents: prices[kind], count: member[kind] * periodsPerYear };
  });
  return [...routineItems, ...member.expectedProcedures]
    .filter((item) => item.count > 0)
    .sort((left, right) => left.allowedCents - right.allowedCents);
}

export function sumMemberCare(member: MemberUsage, prices: RoutinePrices): number {
  return sumCents(listCareItems(member, prices).map((item) => item.allowedCents * item.count));
}

/**
 * Expands `usage` into services, person by person. `yearFraction` scales each count, rounding up,
 * so a one-time procedure is always included. See docs/enrollment.md for the order.
 */
export function listServices(usage: HouseholdUsage, yearFraction = 1): CareService[] {
  return usage.members.flatMap((member, memberIndex) =>
    listCareItems(member, usage.prices).flatMap(({ category, allowedCents, count }) =>
      Array<CareService>(Math.ceil(count * yearFraction)).fill({
        memberIndex,
        category,
        allowedCents,
      }),
    ),
  );
}

export function sumHouseholdCare({ members, prices }: HouseholdUsage): number {
  return sumCents(members.map((member) => sumMemberCare(member, prices)));
}
