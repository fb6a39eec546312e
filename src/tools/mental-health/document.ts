import { buildChecklistBlocks } from '@/components/checklist/checklist-section';
import { formatLegalRight } from '@/domain/legal-right';
import { PARITY_VERDICTS } from '@/domain/mental-health';
import { BENEFIT_CATEGORY_LABELS } from '@/domain/plan';
import type { PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import { analyzeMentalHealth } from './analysis';
import type { MentalHealthRun } from './types';
import { CRISIS_MESSAGE, CRISIS_TITLE, listCostRows, PARITY_TITLE } from './wording';

export function buildMentalHealthDocument(run: MentalHealthRun): PrintDocument {
  const { headline, cost, priceNote, parity, rights, steps, questions } = analyzeMentalHealth(run);
  const verdict = PARITY_VERDICTS[parity.verdict];
  return {
    title: run.title,
    subtitle: run.input.plan.name,
    blocks: [
      { kind: 'summary', ...headline },
      { kind: 'notice', title: CRISIS_TITLE, text: CRISIS_MESSAGE },
      ...buildExplanationBlocks(run, 'Your answer'),
      { kind: 'heading', text: 'What therapy costs you' },
      { kind: 'rows', rows: listCostRows(cost) },
      { kind: 'note', text: priceNote },
      { kind: 'heading', text: PARITY_TITLE },
      {
        kind: 'rows',
        rows: [parity.therapy, ...parity.medical].map(({ category, terms }) => ({
          label: BENEFIT_CATEGORY_LABELS[category],
          value: terms,
        })),
      },
      { kind: 'notice', title: verdict.title, text: verdict.detail },
      { kind: 'heading', text: 'Your rights' },
      { kind: 'list', items: rights.map(formatLegalRight) },
      ...buildChecklistBlocks(steps),
      ...buildChecklistBlocks(questions),
    ],
  };
}
