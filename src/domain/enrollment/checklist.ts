import type { Comparison } from './comparison';

export type EnrollmentCheck = { id: string; title: string; detail: string };

const GENERAL_CHECKS: EnrollmentCheck[] = [
  {
    id: 'doctors',
    title: 'Are your doctors and hospital in network?',
    detail: 'These totals count in-network care only. Ask each office by the plan’s exact name.',
  },
  {
    id: 'drugs',
    title: 'Are your drugs on the plan’s list?',
    detail: 'Check each drug’s tier, and whether it needs approval first.',
  },
  {
    id: 'referrals',
    title: 'Do you need referrals for specialists?',
    detail: 'HMOs often require one from your primary doctor.',
  },
];

const HSA_CHECK: EnrollmentCheck = {
  id: 'hsa',
  title: 'Does anything block an HSA?',
  detail: 'A regular health FSA does, even your spouse’s. So does being on Medicare.',
};

/** Returns what the user must verify because the calculation cannot. */
export function listEnrollmentChecks({ outcomes }: Comparison): EnrollmentCheck[] {
  const hasHsaPlan = outcomes.some(({ plan }) => plan.isHsaEligible);
  return hasHsaPlan ? [...GENERAL_CHECKS, HSA_CHECK] : GENERAL_CHECKS;
}
