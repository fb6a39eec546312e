import { findUnsupportedAmounts } from '@/domain/model-text';
import { formatMoneyShort } from '@/domain/money';

import { getCurrentQuery } from './analysis';
import { describeFacts } from './request';
import type { CoverageRun } from './types';

type ExplanationCaveat = { isOutdated: boolean; message: string };

/** Returns why the model's text may disagree with the figures shown, or null when it agrees. */
export function checkExplanation(run: CoverageRun): ExplanationCaveat | null {
  const { input, state, text } = run;
  if (text === '') return null;
  const sent = describeFacts(input);
  const { deductibleCents, deductibleMetCents, oopMaxCents, oopMetCents } = sent.plan;
  const unsupportedCents = findUnsupportedAmounts(
    text,
    [input.procedure, sent.rule, ...sent.calculation, ...sent.warnings],
    [0, deductibleCents, deductibleMetCents, oopMaxCents, oopMetCents],
  );
  if (unsupportedCents.length > 0) {
    return {
      isOutdated: false,
      message: `The AI wrote ${unsupportedCents.map(formatMoneyShort).join(', ')}, which we didn’t calculate. Go by the figures above.`,
    };
  }
  const current = describeFacts(getCurrentQuery(run), state.answers, state.controls);
  // The first line is the price and the last is the share.
  const isUnchanged =
    current.rule === sent.rule &&
    current.calculation[0] === sent.calculation[0] &&
    current.calculation.at(-1) === sent.calculation.at(-1);
  if (isUnchanged) return null;
  return {
    isOutdated: true,
    message: 'This was written before your changes. Go by the figures above.',
  };
}
