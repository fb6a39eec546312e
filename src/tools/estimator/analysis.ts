import { CARE_SETTING_LABELS, type CareSetting } from '@/domain/catalog';
import {
  calculateScenarioShare,
  createScenario,
  EMPTY_CALL_ANSWERS,
  estimateCoverage,
  getCoverageWarnings,
  hasNetwork,
  selectPrice,
  type CoverageEstimate,
  type CoverageHeadline,
  type CoverageWarning,
  type PriceRange,
  type Scenario,
} from '@/domain/coverage';
import { formatMoneyRounded } from '@/domain/money';
import { AI_ESTIMATE_LABEL } from '@/domain/tool';

import type { EstimatorRun } from './types';

export type SettingPrice = {
  careSetting: CareSetting;
  label: string;
  range: PriceRange;
  /** The user's share of the typical price; null without a plan. */
  shareCents: number | null;
};

export type PlanShare = {
  title: string;
  scenario: Scenario;
  estimate: CoverageEstimate;
  warnings: CoverageWarning[];
};

type PriceAnalysis = {
  marketRange: PriceRange | null;
  /** Cheapest first. */
  settingPrices: SettingPrice[];
  /** In network and today; null without a plan. */
  planShare: PlanShare | null;
};

export function analyzePrices({ input, state, output }: EstimatorRun): PriceAnalysis {
  const { plan, today } = input;
  const marketRange = output?.priceRange ?? null;
  const scenario =
    plan &&
    createScenario(
      {
        ...input,
        plan,
        network: 'in',
        quoteCents: state.quoteCents,
        serviceDate: today,
        careSetting: null,
      },
      EMPTY_CALL_ANSWERS,
    );
  const price = scenario && selectPrice(scenario, {}, marketRange);

  const settingPrices = (output?.settingPrices ?? [])
    .map(({ careSetting, priceRange }) => ({
      careSetting,
      label: CARE_SETTING_LABELS[careSetting],
      range: priceRange,
      shareCents: scenario && calculateScenarioShare(scenario, priceRange.typicalCents).youOweCents,
    }))
    .sort((first, second) => first.range.typicalCents - second.range.typicalCents);

  return {
    marketRange,
    settingPrices,
    planShare: scenario && {
      title: hasNetwork(scenario.plan) ? 'Your share, in network' : 'Your share',
      scenario,
      estimate: estimateCoverage(scenario, price, marketRange),
      warnings: getCoverageWarnings(scenario, price?.cents ?? null),
    },
  };
}

export function getPriceHeadline(zip: string, range: PriceRange): CoverageHeadline {
  return {
    label: `Typical price near ${zip}`,
    figure: formatMoneyRounded(range.typicalCents),
    caption: AI_ESTIMATE_LABEL,
  };
}
