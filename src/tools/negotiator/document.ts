import { formatLongDate } from '@/domain/calendar-date';
import { formatLegalRight } from '@/domain/legal-right';
import { formatMoney } from '@/domain/money';
import { prepareNegotiation, type ScriptStep } from '@/domain/negotiation';
import type { PrintBlock, PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import type { NegotiatorRun } from './types';
import {
  COACHING_TITLE,
  getHeadline,
  ISSUES_TITLE,
  PROTECTIONS_TITLE,
  SCRIPT_TITLE,
} from './wording';

function buildStepBlocks({ title, say, pushback }: ScriptStep, index: number): PrintBlock[] {
  return [
    { kind: 'notice', title: `${index + 1}. ${title}`, text: say },
    {
      kind: 'note',
      text: pushback.map(({ objection, reply }) => `If they say “${objection}” ${reply}`).join(' '),
    },
  ];
}

export function buildNegotiatorDocument(run: NegotiatorRun): PrintDocument {
  const { input } = run;
  const negotiation = prepareNegotiation(input, run.output);
  const issueRows = negotiation.issues.map((issue) => ({
    label: issue.origin === 'model' ? `${issue.title} (AI estimate)` : issue.title,
    detail: issue.detail,
    value: issue.savingsCents > 0 ? formatMoney(-issue.savingsCents) : 'Worth asking',
  }));
  return {
    title: run.title,
    subtitle: input.serviceDate ? `Care on ${formatLongDate(input.serviceDate)}` : undefined,
    blocks: [
      { kind: 'summary', ...getHeadline(input, negotiation) },
      { kind: 'heading', text: ISSUES_TITLE },
      {
        kind: 'rows',
        rows: [
          { label: 'They ask', value: formatMoney(input.askedCents) },
          ...issueRows,
          { label: 'Your target', value: formatMoney(negotiation.targetCents) },
        ],
      },
      ...buildExplanationBlocks(run, COACHING_TITLE),
      { kind: 'heading', text: SCRIPT_TITLE },
      ...negotiation.steps.flatMap(buildStepBlocks),
      { kind: 'heading', text: PROTECTIONS_TITLE },
      { kind: 'list', items: negotiation.protections.map(formatLegalRight) },
    ],
  };
}
