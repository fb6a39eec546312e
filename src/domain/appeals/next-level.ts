import type { CalendarDate } from '../calendar-date';
import { UNDECIDED, UNSENT, type Appeal, type AppealDraft, type AppealLevel } from './appeal';
import { DECISION_ENCLOSURE } from './enclosures';
import { getLevelRule, getLevels } from './levels';

/** Returns the levels that may follow a loss. A plan's notice says if it has a second level. */
export function getNextLevels(appeal: AppealDraft): AppealLevel[] {
  const levels = getLevels(appeal);
  return levels.slice(levels.indexOf(appeal.level) + 1);
}

/** Builds the record that contests the decision on `appeal`, keeping its facts and argument. */
export function createNextAppeal(
  appeal: Appeal,
  level: AppealLevel,
  decisionDate: CalendarDate,
): AppealDraft {
  const { id, createdAt, updatedAt, ...previous } = appeal;
  const { argument } = appeal.letterEdits;
  return {
    ...previous,
    isReviewed: true,
    resultId: null,
    previousAppealId: id,
    level,
    denialDate: decisionDate,
    noticeWindowDays: null,
    customDeadline: null,
    amountCents:
      appeal.amountCents && Math.max(0, appeal.amountCents - (appeal.recoveredCents ?? 0)),
    recipientName: getLevelRule({ ...appeal, level }).reviewerName ?? appeal.recipientName,
    // An outside reviewer has its own address, which the decision letter gives.
    recipientAddress: level === 'second' ? appeal.recipientAddress : '',
    letterEdits: argument === undefined ? {} : { argument },
    enclosures: [...new Set([DECISION_ENCLOSURE, ...appeal.enclosures])],
    ...UNSENT,
    ...UNDECIDED,
  };
}

/** Returns `appeal` and the levels before it, earliest first. */
export function getAppealHistory(appeal: Appeal, appeals: readonly Appeal[]): Appeal[] {
  const previous = appeals.find(({ id }) => id === appeal.previousAppealId);
  return previous ? [...getAppealHistory(previous, appeals), appeal] : [appeal];
}

/** Returns the latest level of the dispute that `appeal` belongs to. */
export function getLatestLevel(appeal: Appeal, appeals: readonly Appeal[]): Appeal {
  const next = appeals.find(({ previousAppealId }) => previousAppealId === appeal.id);
  return next ? getLatestLevel(next, appeals) : appeal;
}
