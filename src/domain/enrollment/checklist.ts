import type { Comparison } from './comparison';

const GENERAL_CHECKS = [
  'Are your doctors and hospital in network?',
  'Are your drugs on the plan’s drug list?',
  'Will you need referrals to see specialists?',
];

const HSA_CHECK =
  'Can you open an HSA? Medicare blocks it, and so does a regular health FSA, even your spouse’s.';

/** Returns what the user must verify because the calculation cannot. */
export function listEnrollmentChecks({ outcomes }: Comparison): string[] {
  const hasHsaPlan = outcomes.some(({ plan }) => plan.isHsaEligible);
  return hasHsaPlan ? [...GENERAL_CHECKS, HSA_CHECK] : GENERAL_CHECKS;
}
