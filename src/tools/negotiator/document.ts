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

/** What to say is on the left, and the replies to pushback are on the right. */
function buildStepBlock({ title, say, pushback }: ScriptStep, index: number): PrintBlock {
  const replies = pushback.map(({ objection, reply }): PrintBlock => ({
    kind: 'note',
    text: `If they say “${objection}” → ${reply}`,
  }));
  return {
    kind: 'columns',
    columns: [[{ kind: 'notice', title: `${index + 1}. ${title}`, text: say }], replies],
  };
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
      ...negotiation.steps.map(buildStepBlock),
      { kind: 'heading', text: PROTECTIONS_TITLE },
      { kind: 'list', items: negotiation.protections.map(formatLegalRight) },
    ],
  };
}
