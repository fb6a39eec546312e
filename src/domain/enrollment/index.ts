export {
  createCoveredPlan,
  getAnnualPremium,
  getDefaultStartDate,
  MAX_CANDIDATE_COUNT,
  MIN_CANDIDATE_COUNT,
} from './candidate';
export { buildCostChart, CHART_INTERVAL_COUNT, formatAxisAmount, type CostChart } from './chart';
export { listEnrollmentChecks } from './checklist';
export {
  comparePlans,
  rankOutcomes,
  SCENARIOS,
  type Comparison,
  type ComparisonInput,
  type PlanOutcome,
  type Scenario,
} from './comparison';
export { projectPlanCost, type PlanCost } from './projection';
export { describeRanges, describeRecommendation } from './recommendation';
export { getEnrollmentReminders } from './reminders';
export { findTermQuestions, type TermQuestions } from './term-questions';
export * from './usage';
export { summarizeBilledUsage, type BilledUsage, type BillSource } from './usage-from-bills';
export * from './usage-presets';
export type { TaxOptions } from './tax-savings';
