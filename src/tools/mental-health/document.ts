import { buildChecklistBlocks } from '@/components/checklist/checklist-section';
import { formatLegalRight } from '@/domain/legal-right';
import { PARITY_VERDICTS } from '@/domain/mental-health';
import type { PrintBlock, PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import { analyzeMentalHealth, type TherapyTerms } from './analysis';
import type { MentalHealthRun } from './types';
import {
  CRISIS_MESSAGE,
  CRISIS_TITLE,
  listCostRows,
  listParityRows,
  PARITY_TITLE,
} from './wording';

function buildTherapyBlock({ cost, priceNote, parity }: TherapyTerms): PrintBlock {
  const verdict = PARITY_VERDICTS[parity.verdict];
  const costBlocks: PrintBlock[] = [
    { kind: 'heading', text: 'What therapy costs you' },
    { kind: 'rows', rows: listCostRows(cost) },
    { kind: 'note', text: priceNote },
  ];
  const parityBlocks: PrintBlock[] = [
    { kind: 'heading', text: PARITY_TITLE },
    { kind: 'rows', rows: listParityRows(parity) },
    { kind: 'notice', title: verdict.title, text: verdict.detail },
  ];
  return { kind: 'columns', columns: [costBlocks, parityBlocks] };
}

export function buildMentalHealthDocument(run: MentalHealthRun): PrintDocument {
  const { headline, therapy, rights, steps, questions } = analyzeMentalHealth(run);
  return {
    title: run.title,
    subtitle: run.input.plan.name,
    blocks: [
      { kind: 'summary', ...headline },
      { kind: 'notice', title: CRISIS_TITLE, text: CRISIS_MESSAGE },
      ...buildExplanationBlocks(run, 'Your answer'),
      ...(therapy ? [buildTherapyBlock(therapy)] : []),
      { kind: 'heading', text: 'Your rights' },
      { kind: 'list', items: rights.map(formatLegalRight) },
      { kind: 'columns', columns: [steps, questions].map(buildChecklistBlocks) },
    ],
  };
}
