import {
  buildCodeBlocks,
  buildRangeBlocks,
  buildShareBlocks,
  buildWarningBlocks,
} from '@/components/coverage/print-blocks';
import { formatDate } from '@/domain/calendar-date';
import { describeQuote, getHeadline, listFirmPriceSteps, type PriceRange } from '@/domain/coverage';
import { formatMoney } from '@/domain/money';
import type { PrintBlock, PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import { analyzePrices, getPriceHeadline, type PlanShare, type SettingPrice } from './analysis';
import type { EstimatorRun } from './types';

function buildMarketBlocks(
  { input, state }: EstimatorRun,
  range: PriceRange,
  settingPrices: SettingPrice[],
): PrintBlock[] {
  const blocks: PrintBlock[] = [
    { kind: 'summary', ...getPriceHeadline(input.zip, range) },
    ...buildRangeBlocks([{ label: 'Any place of care', range }, ...settingPrices]),
  ];
  if (state.quoteCents === null) return blocks;
  const { title, body } = describeQuote(state.quoteCents, range);
  return [
    ...blocks,
    { kind: 'notice', title, text: `You were quoted ${formatMoney(state.quoteCents)}. ${body}` },
  ];
}

function buildPlanShareBlocks({ title, scenario, estimate, warnings }: PlanShare): PrintBlock[] {
  const { label, figure, caption } = getHeadline(estimate);
  return [
    { kind: 'heading', text: title },
    {
      kind: 'paragraph',
      text: estimate.pricing ? `${label} ${figure} ${caption}` : `${figure}. ${caption}`,
    },
    ...(estimate.pricing ? buildShareBlocks(scenario, estimate.pricing.share) : []),
    ...buildWarningBlocks(warnings),
  ];
}

export function buildEstimatorDocument(run: EstimatorRun): PrintDocument {
  const { input, output } = run;
  const { marketRange, settingPrices, planShare } = analyzePrices(run);
  const steps = listFirmPriceSteps(input.category, planShare !== null);
  const contents = [
    { label: 'Included', items: output?.includedItems ?? [] },
    { label: 'Often billed on top', items: output?.extraItems ?? [] },
  ].filter(({ items }) => items.length > 0);
  const advice: PrintBlock[] = [
    { kind: 'heading', text: 'Get a firm price' },
    {
      kind: 'list',
      isNumbered: true,
      items: steps.map(({ title, detail }) => `${title}. ${detail}`),
    },
    ...buildExplanationBlocks(run),
  ];
  return {
    title: run.title,
    subtitle: `ZIP ${input.zip} · Estimated ${formatDate(input.today)}`,
    blocks: [
      ...(marketRange ? buildMarketBlocks(run, marketRange, settingPrices) : []),
      {
        kind: 'columns',
        columns: planShare ? [buildPlanShareBlocks(planShare), advice] : [advice],
      },
      ...contents.map(({ label, items }): PrintBlock => ({
        kind: 'note',
        text: `${label}: ${items.join(' · ')}`,
      })),
      ...buildCodeBlocks(output?.suggestedCodes ?? []),
    ],
  };
}
