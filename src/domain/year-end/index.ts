export { listYearEndSteps, type YearEndStep } from './checklist';
export { findLeftoverFsa, findYearEndPlan } from './plan-selection';
export {
  compareAcrossReset,
  getHsaTaxYear,
  getYearEndOutlook,
  type HsaStatus,
  type YearEndInput,
  type YearEndOutlook,
} from './outlook';
export { getYearEndReminders } from './reminders';
export { formatTimeLeft, summarizeOutlook } from './summary';
