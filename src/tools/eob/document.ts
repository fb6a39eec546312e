import { buildChecklistBlocks } from '@/components/checklist/checklist-section';
import { formatLongDate } from '@/domain/calendar-date';
import { EOB_AMOUNT_KEYS, type EobLine } from '@/domain/eob';
import { formatMoney } from '@/domain/money';
import type { PrintBlock, PrintDocument } from '@/libs/print/document';

import { buildExplanationBlocks } from '../run/print-blocks';
import { analyzeEob, type EobAnalysis } from './analysis';
import type { EobRun } from './types';
import {
  AMOUNT_LABELS,
  formatAmount,
  getHeadline,
  getLineDetail,
  getLineTitle,
  listPaymentRows,
  REMARKS_TITLE,
} from './wording';

function buildLineCells(line: EobLine): string[] {
  const name = [getLineTitle(line), getLineDetail(line), line.isDenied && 'Denied'];
  return [
    name.filter(Boolean).join(' · '),
    ...EOB_AMOUNT_KEYS.map(
      (key) => `${formatAmount(line[key])}${line.unverifiedKeys.includes(key) ? '*' : ''}`,
    ),
  ];
}

function buildTableBlocks({ statement, totals, unverifiedCount }: EobAnalysis): PrintBlock[] {
  if (statement.lines.length === 0) return [];
  const blocks: PrintBlock[] = [
    { kind: 'heading', text: 'Line by line' },
    {
      kind: 'table',
      header: ['Service', ...EOB_AMOUNT_KEYS.map((key) => AMOUNT_LABELS[key])],
      rows: statement.lines.map(buildLineCells),
      footer: ['Total', ...EOB_AMOUNT_KEYS.map((key) => formatAmount(totals[key]))],
    },
  ];
  if (unverifiedCount === 0) return blocks;
  return [...blocks, { kind: 'note', text: '* Supplied by AI and not found in the document.' }];
}

function buildRemarkBlocks({ remarks }: EobAnalysis): PrintBlock[] {
  if (remarks.length === 0) return [];
  return [
    { kind: 'heading', text: REMARKS_TITLE },
    { kind: 'list', items: remarks.map(({ code, meaning }) => `${code}: ${meaning}`) },
  ];
}

export function buildEobDocument(run: EobRun): PrintDocument {
  const analysis = analyzeEob(run);
  const { statement, findings, nextSteps } = analysis;
  const { serviceDate, claimNumber } = statement;
  return {
    title: run.title,
    subtitle: [
      serviceDate && `Care on ${formatLongDate(serviceDate)}`,
      claimNumber && `Claim ${claimNumber}`,
    ]
      .filter(Boolean)
      .join(' · '),
    blocks: [
      { kind: 'summary', ...getHeadline(statement) },
      ...findings.map(({ title, explanation, nextStep }): PrintBlock => ({
        kind: 'notice',
        title,
        text: `${explanation} ${nextStep}`,
      })),
      {
        kind: 'rows',
        rows: listPaymentRows(statement).map(({ title, detail, cents }) => ({
          label: title,
          detail,
          value: formatMoney(cents),
        })),
      },
      ...buildTableBlocks(analysis),
      ...buildRemarkBlocks(analysis),
      ...buildExplanationBlocks(run),
      ...buildChecklistBlocks(nextSteps),
    ],
  };
}
