import { addCalendarDays, getYear, type CalendarDate } from '../calendar-date';
import { calculateCostShare, getRemainingLimits, type CostShare } from '../cost-share';
import { getHsaDeadline, getHsaLimit } from '../hsa';
import { getCostShareTerms, type PlanDraft } from '../plan';
import { createRenewedPlan, getPlanPeriod, getPlanStatus, type PlanStatus } from '../plan-year';
import { getFsaStatus, type FsaInput, type FsaStatus } from './fsa';

export type HsaInput = {
  balanceCents: number | null;
  /** For the tax year, employer money included. */
  contributedCents: number | null;
  isFamily: boolean;
  hasCatchUp: boolean;
};

export type YearEndInput = {
  plan: PlanDraft;
  fsa: FsaInput | null;
  hsa: HsaInput | null;
  /** Fixes the tax year that `hsa.contributedCents` belongs to. */
  enteredOn: CalendarDate;
};

export type HsaStatus = {
  taxYear: number;
  deadline: CalendarDate;
  balanceCents: number | null;
  contributedCents: number | null;
  /** Null when the yearly table lacks `taxYear`. */
  limitCents: number | null;
  /** Null when the limit or the amount contributed is unknown. */
  remainingCents: number | null;
};

export type YearEndOutlook = {
  today: CalendarDate;
  enteredOn: CalendarDate;
  planStatus: PlanStatus;
  planEndDate: CalendarDate;
  resetDate: CalendarDate;
  deductibleRemainingCents: number;
  oopRemainingCents: number;
  /** FSA money that is lost unless the user acts. HSA money is never at risk. */
  atRiskCents: number;
  fsa: FsaStatus | null;
  hsa: HsaStatus | null;
};

/** Returns the calendar year, within the plan year, that is closest to `today`. */
export function getHsaTaxYear(
  plan: Pick<PlanDraft, 'year' | 'startDate'>,
  today: CalendarDate,
): number {
  const { startDate, endDate } = getPlanPeriod(plan);
  return Math.min(Math.max(getYear(today), getYear(startDate)), getYear(endDate));
}

function getHsaStatus(hsa: HsaInput, taxYear: number): HsaStatus {
  const limitCents = getHsaLimit(taxYear, hsa);
  return {
    taxYear,
    deadline: getHsaDeadline(taxYear),
    balanceCents: hsa.balanceCents,
    contributedCents: hsa.contributedCents,
    limitCents,
    remainingCents:
      limitCents === null || hsa.contributedCents === null
        ? null
        : Math.max(0, limitCents - hsa.contributedCents),
  };
}

/** Calculates the dates and amounts as of `today`, so a saved result stays current. */
export function getYearEndOutlook(input: YearEndInput, today: CalendarDate): YearEndOutlook {
  const { plan } = input;
  const { endDate } = getPlanPeriod(plan);
  const remaining = getRemainingLimits(getCostShareTerms(plan));
  const fsa = input.fsa && getFsaStatus(plan, input.fsa, today);
  return {
    today,
    enteredOn: input.enteredOn,
    planStatus: getPlanStatus(plan, today),
    planEndDate: endDate,
    resetDate: addCalendarDays(endDate, 1),
    deductibleRemainingCents: Math.min(remaining.deductibleCents, remaining.oopCents),
    oopRemainingCents: remaining.oopCents,
    atRiskCents: fsa && fsa.phase !== 'closed' ? fsa.expiringCents : 0,
    fsa,
    hsa: input.hsa && getHsaStatus(input.hsa, getHsaTaxYear(plan, input.enteredOn)),
  };
}

export type ResetComparison = { before: CostShare; after: CostShare; differenceCents: number };

/** Prices one service in this plan year, and in the next with the same terms and nothing met. */
export function compareAcrossReset(plan: PlanDraft, allowedCents: number): ResetComparison {
  const renewedPlan = createRenewedPlan(plan, getPlanPeriod(plan).endDate);
  const before = calculateCostShare(getCostShareTerms(plan), { allowedCents });
  const after = calculateCostShare(getCostShareTerms(renewedPlan), { allowedCents });
  return { before, after, differenceCents: after.youOweCents - before.youOweCents };
}
