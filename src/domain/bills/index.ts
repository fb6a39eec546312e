export { checkBill } from './check-bill';
export { groupDuplicateLines } from './duplicates';
export { getLineName, type BillFinding, type FindingKind } from './finding';
export { getSignedCents, listActiveLines, sumLineAmounts } from './line-amounts';
export { isDeniedLine } from './line-checks';
export { calculateHighestShare } from './plan-check';
export { mergeStatement, type BillContent } from './merge-statement';
export { joinGapWithDuplicate } from './explain-gap';
