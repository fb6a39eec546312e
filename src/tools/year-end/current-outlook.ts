import type { ToolOutput } from '@/api/types';
import type { CalendarDate } from '@/domain/calendar-date';
import { getYearEndOutlook, type YearEndOutlook } from '@/domain/year-end';

import type { YearEndRun } from './types';

type RunData = Pick<YearEndRun, 'input' | 'state'>;

/** Recalculates a stored result for `today`, with its updated FSA balance. */
export function getCurrentOutlook({ input, state }: RunData, today: CalendarDate): YearEndOutlook {
  const { fsa } = input;
  const currentFsa = fsa && { ...fsa, balanceCents: state.fsaBalanceCents ?? fsa.balanceCents };
  return getYearEndOutlook({ ...input, fsa: currentFsa }, today);
}

/** True when a deadline has passed since the run, which can make the model's advice wrong. */
function hasDeadlinePassed({ input }: RunData, current: YearEndOutlook): boolean {
  const explained = getYearEndOutlook(input, input.enteredOn);
  return explained.planStatus !== current.planStatus || explained.fsa?.phase !== current.fsa?.phase;
}

export function isExplanationOutdated(run: RunData, current: YearEndOutlook): boolean {
  return run.state.fsaBalanceCents !== null || hasDeadlinePassed(run, current);
}

/** Returns the model's FSA ideas while acting on them can still save money. */
export function listCurrentIdeas(
  run: YearEndRun,
  current: YearEndOutlook,
): ToolOutput<'year_end'>['fsaIdeas'] {
  const isActionable = current.atRiskCents > 0 && !hasDeadlinePassed(run, current);
  return isActionable ? (run.output?.fsaIdeas ?? []) : [];
}
