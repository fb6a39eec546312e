export * from './checklist';
export * from './estimate';
export * from './plan-terms';
export * from './price-range';
export * from './query';
export { describeRule, type CoverageRule } from './rule';
export {
  calculateScenarioShare,
  createScenario,
  hasNetwork,
  isLowerBound,
  type Scenario,
} from './scenario';
export * from './steps';
export type { CoverageWarning, WarningSeverity } from './warning';
export { getCoverageWarnings } from './warnings';
export * from './firm-price';
export * from './headline';
