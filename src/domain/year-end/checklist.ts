import { addCalendarDays, formatDate, type CalendarDate } from '../calendar-date';
import { getHsaDeadline } from '../hsa';
import { formatMoneyShort } from '../money';
import type { FsaStatus } from './fsa';
import type { HsaStatus, YearEndOutlook } from './outlook';

const BOOKING_LEAD_DAYS = 30;

export type YearEndStepId =
  | 'confirm_fsa_rule'
  | 'book_care'
  | 'get_care'
  | 'spend_fsa'
  | 'file_claims'
  | 'ask_about_fsa'
  | 'fund_hsa'
  | 'fund_prior_hsa';

export type YearEndStep = {
  /** Stable as time passes, so that ticks survive. */
  id: YearEndStepId;
  date: CalendarDate;
  /** False when `date` is only a suggestion, which moves forward once it has passed. */
  isDeadline: boolean;
  title: string;
  detail: string;
};

function getPreparationDate(deadline: CalendarDate, today: CalendarDate): CalendarDate {
  const date = addCalendarDays(deadline, -BOOKING_LEAD_DAYS);
  return date > today ? date : today;
}

function listCareSteps(outlook: YearEndOutlook): YearEndStep[] {
  const { planStatus, planEndDate, deductibleRemainingCents, oopRemainingCents, today } = outlook;
  if (planStatus === 'ended') return [];
  let detail = `You have ${formatMoneyShort(deductibleRemainingCents)} of your deductible left. Care that costs less than that gains nothing from being rushed.`;
  if (deductibleRemainingCents === 0)
    detail = 'Your deductible is met, so your plan shares the cost until then.';
  if (oopRemainingCents === 0)
    detail = 'You have reached your maximum, so covered in-network care is free until then.';
  return [
    {
      id: 'book_care',
      date: getPreparationDate(planEndDate, today),
      isDeadline: false,
      title: 'Book any care you have put off',
      detail: 'Include your free yearly checkup. Ask whether anything needs approval first.',
    },
    {
      id: 'get_care',
      date: planEndDate,
      isDeadline: true,
      title: 'Get that care before your plan resets',
      detail,
    },
  ];
}

function createConfirmationStep(fsa: FsaStatus, today: CalendarDate): YearEndStep {
  return {
    id: 'confirm_fsa_rule',
    date: getPreparationDate(fsa.spendDeadline, today),
    isDeadline: false,
    title:
      fsa.rule === null ? 'Ask what happens to leftover FSA money' : 'Ask how much carries over',
    detail: 'Your benefits office knows. Until then, this plan assumes that you lose all of it.',
  };
}

function createClaimStep(fsa: FsaStatus): YearEndStep {
  const eligibility = `Only care you got by ${formatDate(fsa.spendDeadline)} counts.`;
  return {
    id: 'file_claims',
    date: fsa.claimDeadline,
    isDeadline: true,
    title: 'Send in your FSA receipts',
    detail: fsa.isClaimDeadlineAssumed
      ? `${eligibility} This is a common filing date; confirm yours, as it can be earlier.`
      : eligibility,
  };
}

function listFsaSteps(fsa: FsaStatus, today: CalendarDate): YearEndStep[] {
  if (fsa.phase === 'closed') {
    const title = 'Ask whether late FSA claims are accepted';
    const detail = 'Employers set their own filing date, so yours may still be open.';
    const isWorthAsking = fsa.expiringCents > 0 && fsa.isClaimDeadlineAssumed;
    return isWorthAsking
      ? [{ id: 'ask_about_fsa', date: today, isDeadline: false, title, detail }]
      : [];
  }
  const steps = [createClaimStep(fsa)];
  if (fsa.expiringCents > 0) {
    steps.unshift({
      id: 'spend_fsa',
      date: fsa.spendDeadline,
      isDeadline: true,
      title: `Use ${formatMoneyShort(fsa.expiringCents)} of your FSA`,
      detail: 'The day you get the care counts, not the day you pay.',
    });
  }
  if (fsa.rule === null || fsa.isCarryoverLimitUnknown) {
    steps.unshift(createConfirmationStep(fsa, today));
  }
  return steps;
}

function describeHsaLimit({ taxYear, limitCents, remainingCents }: HsaStatus): string {
  if (limitCents === null) return `Evenbill doesn’t have the ${taxYear} limit yet; check irs.gov.`;
  const limit = `${formatMoneyShort(limitCents)} limit`;
  return remainingCents === null
    ? `The ${limit} includes your employer’s money, and assumes a full year of HSA coverage.`
    : `${formatMoneyShort(remainingCents)} of the ${limit} is left, if you had HSA coverage all year.`;
}

function listHsaSteps(hsa: HsaStatus, today: CalendarDate): YearEndStep[] {
  const steps: YearEndStep[] = [];
  const priorYear = hsa.taxYear - 1;
  if (today >= `${hsa.taxYear}-01-01` && today <= getHsaDeadline(priorYear)) {
    steps.push({
      id: 'fund_prior_hsa',
      date: getHsaDeadline(priorYear),
      isDeadline: true,
      title: `Add to your HSA for ${priorYear}, if you can`,
      detail: `Only if you had an HSA plan in ${priorYear}. Tell the bank which year it is for.`,
    });
  }
  if (hsa.remainingCents !== 0) {
    steps.push({
      id: 'fund_hsa',
      date: hsa.deadline,
      isDeadline: true,
      title: `Add to your HSA for ${hsa.taxYear}, if you can`,
      detail: describeHsaLimit(hsa),
    });
  }
  return steps;
}

/** Returns the steps in date order. A deadline that has passed since `enteredOn` stays listed. */
export function listYearEndSteps(outlook: YearEndOutlook): YearEndStep[] {
  const { fsa, hsa, today } = outlook;
  return [
    ...(fsa ? listFsaSteps(fsa, today) : []),
    ...listCareSteps(outlook),
    ...(hsa ? listHsaSteps(hsa, today) : []),
  ]
    .filter((step) => step.date >= outlook.enteredOn)
    .sort((left, right) => left.date.localeCompare(right.date));
}
