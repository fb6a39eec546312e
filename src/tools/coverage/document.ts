import {
  buildCodeBlocks,
  buildRangeBlocks,
  buildShareBlocks,
  buildWarningBlocks,
} from '@/components/coverage/print-blocks';
import { formatDate } from '@/domain/calendar-date';
import { formatPlanYear, getChecklist, getHeadline, NETWORK_LABELS } from '@/domain/coverage';
import type { PrintBlock, PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import { analyzeCoverage, type CoverageAnalysis } from './analysis';
import { listAnswerRows } from './answers';
import { checkExplanation } from './explanation';
import type { CoverageRun } from './types';

/** With more warnings, the model's text would push the page past one sheet. */
const MAX_WARNINGS_WITH_EXPLANATION = 4;

function buildComparisonBlocks({
  comparison,
  comparisonNote,
  networks,
  marketRange,
  estimate,
}: CoverageAnalysis): PrintBlock[] {
  const blocks: PrintBlock[] = [
    { kind: 'heading', text: 'What if' },
    {
      kind: 'table',
      header: [
        'Plan year',
        ...(networks.length > 1
          ? networks.map((network) => NETWORK_LABELS[network])
          : ['You would pay']),
      ],
      rows: comparison.map(({ yearLabel, cells }) => [yearLabel, ...cells.map(({ text }) => text)]),
    },
    { kind: 'note', text: comparisonNote ?? '' },
  ];
  if (!marketRange || !estimate.shareRange) return blocks;
  return [
    ...blocks,
    ...buildRangeBlocks([
      { label: 'Usual price', range: marketRange },
      { label: 'You pay', range: estimate.shareRange },
    ]),
  ];
}

function buildBookingBlocks(
  { scenario }: CoverageAnalysis,
  checkedItemIds: string[],
): PrintBlock[] {
  const items = getChecklist(scenario).map(({ id, question }) => ({
    text: question,
    isChecked: checkedItemIds.includes(id),
  }));
  if (items.length === 0) return [];
  const answers = listAnswerRows(scenario.answers).map(({ label, value }) => `${label}: ${value}`);
  return [
    { kind: 'heading', text: 'Before you book' },
    { kind: 'checklist', items },
    { kind: 'note', text: answers.join(' · ') },
  ];
}

/** Two columns keep the result to one page. */
export function buildCoverageDocument(run: CoverageRun): PrintDocument {
  const analysis = analyzeCoverage(run);
  const { scenario, estimate, warnings, networks } = analysis;
  const { pricing, rule } = estimate;
  const subtitleParts = [
    `${scenario.plan.name}, ${formatPlanYear(scenario.plan)}`,
    ...(networks.length > 1 ? [NETWORK_LABELS[scenario.network]] : []),
    `Checked ${formatDate(run.input.today)}`,
  ];
  const figures: PrintBlock[] = [
    ...(pricing
      ? [
          { kind: 'heading', text: rule.sentence } as const,
          ...buildShareBlocks(scenario, pricing.share),
        ]
      : []),
    ...buildComparisonBlocks(analysis),
  ];
  const advice: PrintBlock[] = [
    ...(warnings.length > 0 ? [{ kind: 'heading', text: 'What to watch for' } as const] : []),
    ...buildWarningBlocks(warnings),
  ];
  const booking = buildBookingBlocks(analysis, run.state.checkedItemIds);
  // Text that disagrees with the figures is left out, because a reader cannot ask which is right.
  const isExplained =
    checkExplanation(run) === null && warnings.length <= MAX_WARNINGS_WITH_EXPLANATION;
  const explanation = isExplained ? buildExplanationBlocks(run) : [];
  const columns =
    explanation.length > 0
      ? [
          [...figures, ...booking],
          [...advice, ...explanation],
        ]
      : [figures, [...advice, ...booking]];
  return {
    title: run.title,
    subtitle: subtitleParts.join(' · '),
    blocks: [
      { kind: 'summary', ...getHeadline(estimate) },
      { kind: 'columns', columns },
      ...buildCodeBlocks(run.output?.suggestedCodes ?? []),
    ],
  };
}
