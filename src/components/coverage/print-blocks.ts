import type { Schemas } from '@/api/types';
import type { CostShare } from '@/domain/cost-share';
import {
  describeLimitsAfter,
  listShareSteps,
  type CoverageWarning,
  type PriceRange,
  type Scenario,
} from '@/domain/coverage';
import { formatMoney, formatMoneyRounded } from '@/domain/money';
import { AI_ESTIMATE_LABEL, SUGGESTED_CODE_LABEL } from '@/domain/tool';
import type { PrintBlock } from '@/libs/print/document';

export function buildShareBlocks(scenario: Scenario, share: CostShare): PrintBlock[] {
  const rows = listShareSteps(scenario, share).map(({ label, detail, cents }) => ({
    label,
    detail,
    value: formatMoney(cents),
  }));
  return [
    { kind: 'rows', rows },
    { kind: 'note', text: describeLimitsAfter(scenario, share) },
  ];
}

/** Prints each labelled range as a row of low, typical and high. */
export function buildRangeBlocks(
  ranges: readonly { label: string; range: PriceRange }[],
): PrintBlock[] {
  const rows = ranges.map(({ label, range }) => [
    label,
    ...[range.lowCents, range.typicalCents, range.highCents].map(formatMoneyRounded),
  ]);
  return [
    { kind: 'table', header: ['', 'Low', 'Typical', 'High'], rows },
    { kind: 'note', text: AI_ESTIMATE_LABEL },
  ];
}

export function buildWarningBlocks(warnings: readonly CoverageWarning[]): PrintBlock[] {
  return warnings.map(({ title, body }) => ({ kind: 'notice', title, text: body }));
}

export function buildCodeBlocks(codes: readonly Schemas['SuggestedCode'][]): PrintBlock[] {
  if (codes.length === 0) return [];
  const list = codes
    .map(({ system, code, description }) => `${system} ${code} (${description})`)
    .join('; ');
  return [{ kind: 'note', text: `Billing codes, ${SUGGESTED_CODE_LABEL}: ${list}` }];
}
