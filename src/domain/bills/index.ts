export { checkBill, estimateSavings } from './check-bill';
export type { BillFinding, FindingKind } from './finding';
export { getSignedCents, sumLineAmounts } from './line-amounts';
