import type { ParsedBenefitSummary } from '../types';
import { readCoinsurance } from './coinsurance';
import { readCopays } from './copays';
import { findServiceRows } from './service-rows';

type CostSharing = Pick<
  ParsedBenefitSummary,
  'copays' | 'coinsurancePct' | 'outOfNetworkCoinsurancePct'
>;

const CHART_START_PATTERN = /services\syou\smay(?:\sneed)?|common\s?medical\s?event(?!s)/;
const CHART_END_PATTERN = /excluded ?services ?(?:&|and) ?other|about ?these ?coverage/;
const QUESTIONS_PATTERN = /what\s?is\s?the\s?overall/;
const DEDUCTIBLE_NOTE_PATTERN = /all ?copayment[^]{0,80}after\s?your\s?deductible/;

/** Reads copays and coinsurance from lower-case `text`. */
export function readCostSharing(text: string): CostSharing {
  // The questions before the chart and the examples after it repeat its words with other amounts.
  const startIndex = text.search(CHART_START_PATTERN);
  if (startIndex < 0 && QUESTIONS_PATTERN.test(text)) return { copays: [] };
  const chart = text.slice(Math.max(0, startIndex)).split(CHART_END_PATTERN, 1)[0]!;
  const hasDeductibleNote = startIndex >= 0 && DEDUCTIBLE_NOTE_PATTERN.test(text);
  const rows = findServiceRows(chart);
  return { copays: readCopays(rows, hasDeductibleNote), ...readCoinsurance(text, chart, rows) };
}
