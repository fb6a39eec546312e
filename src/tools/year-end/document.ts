import { buildChecklistBlocks } from '@/components/checklist/checklist-section';
import { formatDate, formatLongDate, type CalendarDate } from '@/domain/calendar-date';
import { formatMoneyShort } from '@/domain/money';
import {
  compareAcrossReset,
  listYearEndSteps,
  summarizeOutlook,
  type YearEndOutlook,
} from '@/domain/year-end';
import type { PrintBlock, PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import { getCurrentOutlook, isExplanationOutdated, listCurrentIdeas } from './current-outlook';
import type { YearEndRun } from './types';
import {
  describeHsaRoom,
  getQuestions,
  HSA_NOTE,
  IDEAS_TITLE,
  RESET_BASIS,
  RESET_TITLE,
} from './wording';

function buildStepBlocks({ state }: YearEndRun, outlook: YearEndOutlook): PrintBlock[] {
  const items = listYearEndSteps(outlook).map(({ id, date, title, detail }) => ({
    text: `${formatDate(date)}: ${title}`,
    detail,
    isChecked: state.checkedIds.includes(id),
  }));
  if (items.length === 0) return [];
  return [
    { kind: 'heading', text: 'Your checklist' },
    { kind: 'checklist', items },
  ];
}

function buildResetBlocks({ input, state }: YearEndRun, outlook: YearEndOutlook): PrintBlock[] {
  if (outlook.planStatus === 'ended') return [];
  const { before, after } = compareAcrossReset(input.plan, state.careCents);
  return [
    {
      kind: 'heading',
      text: `${RESET_TITLE}: your share of ${formatMoneyShort(state.careCents)} of care`,
    },
    {
      kind: 'rows',
      rows: [
        {
          label: `By ${formatDate(outlook.planEndDate)}`,
          value: formatMoneyShort(before.youOweCents),
        },
        {
          label: `From ${formatDate(outlook.resetDate)}`,
          value: formatMoneyShort(after.youOweCents),
        },
      ],
    },
    { kind: 'note', text: RESET_BASIS },
  ];
}

function buildIdeaBlocks(run: YearEndRun, outlook: YearEndOutlook): PrintBlock[] {
  const items = listCurrentIdeas(run, outlook).map(({ title, detail }) => `${title}. ${detail}`);
  if (items.length === 0) return [];
  return [
    { kind: 'heading', text: `${IDEAS_TITLE} (suggested by AI)` },
    { kind: 'list', items },
  ];
}

export function buildYearEndDocument(run: YearEndRun, today: CalendarDate): PrintDocument {
  const outlook = getCurrentOutlook(run, today);
  const { caption, amountCents, sentence } = summarizeOutlook(outlook);
  const hsaBlocks: PrintBlock[] = outlook.hsa
    ? [{ kind: 'notice', title: describeHsaRoom(outlook.hsa, today), text: HSA_NOTE }]
    : [];
  return {
    title: run.title,
    subtitle: `${run.input.plan.name}, as of ${formatLongDate(today)}`,
    blocks: [
      { kind: 'summary', label: caption, figure: formatMoneyShort(amountCents), caption: sentence },
      ...buildStepBlocks(run, outlook),
      ...hsaBlocks,
      ...buildResetBlocks(run, outlook),
      ...(isExplanationOutdated(run, outlook) ? [] : buildExplanationBlocks(run)),
      ...buildIdeaBlocks(run, outlook),
      ...buildChecklistBlocks(getQuestions(run)),
    ],
  };
}
