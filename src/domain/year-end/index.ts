export { listYearEndSteps, type YearEndStep } from './checklist';
export { getFsaStatus, type FsaInput, type FsaStatus } from './fsa';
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
