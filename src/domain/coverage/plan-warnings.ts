import { countDaysBetween, formatDate } from '../calendar-date';
import { getRemainingLimits } from '../cost-share';
import { getCostShareTerms, type CoverageSource } from '../plan';
import { getPlanPeriod, getPlanStatus } from '../plan-year';
import { formatPlanYear } from './plan-terms';
import { getServiceTerms, type Scenario } from './scenario';
import type { CoverageWarning } from './warning';

/** Most claims are processed within a month, so older amounts may miss some. */
const STALE_AMOUNTS_DAYS = 30;

const PROGRAM_RULES: Partial<Record<CoverageSource, Pick<CoverageWarning, 'title' | 'body'>>> = {
  medicare_advantage: {
    title: 'Medicare Advantage has its own rules',
    body: 'The preventive-care and surprise-bill laws for private plans don’t apply. Medicare’s own rules and your plan’s Evidence of Coverage do. This figure uses only the terms you entered. For help, call 1-800-MEDICARE.',
  },
  original_medicare: {
    title: 'Medicare has its own rules',
    body: 'There is no network: ask whether the provider accepts Medicare’s approved amount. Hospital stays have a separate deductible, and a supplement may pay your share. For help, call 1-800-MEDICARE.',
  },
  part_d: {
    title: 'Part D is for prescriptions',
    body: 'Doctor and hospital care goes through your other Medicare coverage, so check it with that plan. For a drug, the plan’s drug list sets your price. For help, call 1-800-MEDICARE.',
  },
  medicaid: {
    title: 'Medicaid has its own rules',
    body: 'Your state sets the benefits, and the laws for private plans don’t apply. Costs are usually small or nothing. Ask whether the provider takes your Medicaid plan before you go.',
  },
  other: {
    title: 'Federal protections may not apply',
    body: 'Free preventive care and surprise-bill limits apply to most job and Marketplace plans. This figure doesn’t assume them. Set where your plan comes from to include them.',
  },
};

function checkPlanDates({ query, plan, planYear }: Scenario): CoverageWarning | null {
  const { startDate, endDate } = getPlanPeriod(query.plan);
  const assumption = `This assumes the same terms in ${formatPlanYear(plan)}, with nothing paid toward the deductible yet.`;
  const isRenewed = getPlanPeriod(plan).startDate !== startDate;
  if (isRenewed && getPlanStatus(query.plan, query.today) === 'ended') {
    return {
      id: 'plan_ended',
      severity: 'critical',
      title: `This plan ended ${formatDate(endDate)}`,
      body: assumption,
    };
  }
  if (planYear === 'next') {
    return {
      id: 'plan_renewal',
      severity: 'caution',
      title: `Your deductible starts over ${formatDate(getPlanPeriod(plan).startDate)}`,
      body: assumption,
    };
  }
  if (query.serviceDate >= startDate) return null;
  return {
    id: 'plan_not_started',
    severity: 'critical',
    title: `This plan starts ${formatDate(startDate)}`,
    body: 'It pays nothing for care before that day. This figure is for care on or after it.',
  };
}

export function checkAmountsMet(scenario: Scenario): CoverageWarning | null {
  const { plan, query, planYear } = scenario;
  const { covered, preventive, network } = getServiceTerms(scenario);
  const { oopCents } = getRemainingLimits(getCostShareTerms(plan), network);
  const { startDate } = getPlanPeriod(plan);
  const isStale =
    countDaysBetween(plan.amountsMetDate ?? startDate, query.today) > STALE_AMOUNTS_DAYS;
  if (!isStale || planYear === 'next' || !covered || preventive || oopCents === 0) return null;
  return {
    id: 'stale_amounts',
    severity: 'caution',
    title: 'Check what you have paid so far',
    body: `Your amounts ${plan.amountsMetDate ? `are from ${formatDate(plan.amountsMetDate)}` : 'have no date'}. If you have had care since, you may owe less.`,
  };
}

function checkCopayBeforeDeductible(scenario: Scenario): CoverageWarning | null {
  const { copayCents, copayAfterDeductible, preventive } = getServiceTerms(scenario);
  const { deductibleCents } = getRemainingLimits(getCostShareTerms(scenario.plan));
  const isCopayFirst = copayCents !== undefined && !copayAfterDeductible && !preventive;
  if (scenario.plan.type !== 'hdhp' || !isCopayFirst || deductibleCents === 0) return null;
  return {
    id: 'copay_before_deductible',
    severity: 'caution',
    title: 'This copay may start after the deductible',
    body: 'High-deductible plans usually charge the full price until you meet the deductible. Check your summary of benefits.',
  };
}

function checkProgramRules({ plan }: Scenario): CoverageWarning | null {
  const rules = PROGRAM_RULES[plan.coverageSource];
  return rules ? { id: 'program_rules', severity: 'caution', ...rules } : null;
}

export function getPlanWarnings(scenario: Scenario): (CoverageWarning | null)[] {
  return [checkPlanDates, checkProgramRules, checkCopayBeforeDeductible].map((check) =>
    check(scenario),
  );
}
