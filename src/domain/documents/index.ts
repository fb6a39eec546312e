export { parseBenefitSummary } from './parse-benefit-summary';
export { parseDenial } from './parse-denial';
export { parseStatement, toLineItemDrafts } from './parse-statement';
export { suggestDocumentKind } from './suggest-kind';
export type * from './types';
