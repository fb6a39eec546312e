import {
  createScenario,
  EMPTY_CALL_ANSWERS,
  estimateCoverage,
  getCoverageWarnings,
  getHeadline,
  listShareSteps,
  selectPrice,
  type CallAnswers,
  type CoverageControls,
  type CoverageQuery,
} from '@/domain/coverage';
import { formatMoney } from '@/domain/money';
import type { PlanDraft } from '@/domain/plan';

import { markText } from '../run/outgoing';
import type { RequestDraft } from '../run/types';

/** What the model is told to explain. */
type CalculatedFacts = {
  plan: PlanDraft;
  rule: string;
  calculation: string[];
  warnings: string[];
};

export function describeFacts(
  query: CoverageQuery,
  answers: CallAnswers = EMPTY_CALL_ANSWERS,
  controls: CoverageControls = {},
): CalculatedFacts {
  const scenario = createScenario(query, answers, controls);
  const price = selectPrice(scenario, controls, null);
  const estimate = estimateCoverage(scenario, price);
  const { rule, pricing } = estimate;
  const { label, figure } = getHeadline(estimate);
  return {
    plan: scenario.plan,
    rule: `${rule.sentence}. ${rule.detail}`,
    calculation: pricing
      ? [
          `Price: ${formatMoney(pricing.price.cents)}`,
          ...listShareSteps(scenario, pricing.share).map(
            (step) => `${step.label}: ${formatMoney(step.cents)} (${step.detail})`,
          ),
          `${label} ${figure}`,
        ]
      : [],
    warnings: getCoverageWarnings(scenario, price?.cents ?? null).map(
      ({ title, body }) => `${title}: ${body}`,
    ),
  };
}

export function buildCoverageRequest(query: CoverageQuery): RequestDraft<'coverage'> {
  const { plan, rule, calculation, warnings } = describeFacts(query);
  return {
    inputs: {
      procedure: markText('The care you need', query.procedure),
      category: query.category,
      network: query.network,
      careSetting: query.careSetting ?? undefined,
      rule: markText('What we calculated', rule),
      calculation: calculation.map((line) => markText('What we calculated', line)),
      warnings: warnings.map((line) => markText('What to watch for', line)),
    },
    plan,
  };
}
