import type { CalendarDate } from '../calendar-date';
import { formatMoney } from '../money';
import { APPEAL_OUTCOME_LABELS, SEND_METHOD_LABELS, type Appeal } from './appeal';
import {
  calculateFilingDeadline,
  calculateReplyDeadline,
  formatReplyPeriod,
  MAIL_TRANSIT_DAYS,
} from './deadlines';
import { getLevelRule } from './levels';
import { REASON_LABELS } from './reasons';

export type TimelineEvent = {
  title: string;
  detail: string;
  date: CalendarDate | null;
  isDone: boolean;
};

function getSendEvent(appeal: Appeal): TimelineEvent {
  const { label, filingWindow } = getLevelRule(appeal);
  const { sentDate, sendMethod, trackingNumber, outcome } = appeal;
  if (sentDate && sendMethod) {
    const detail = [SEND_METHOD_LABELS[sendMethod], trackingNumber].filter(Boolean).join(' · ');
    return { title: `${label} sent`, detail, date: sentDate, isDone: true };
  }
  if (!filingWindow) {
    return { title: label, detail: 'Your plan forwards the case', date: null, isDone: true };
  }
  if (outcome) return { title: `${label} sent`, detail: '', date: null, isDone: true };
  const date = calculateFilingDeadline(appeal)?.date ?? null;
  return { title: `${label} due`, detail: 'Keep proof that you sent it', date, isDone: false };
}

function getDecisionEvent(appeal: Appeal): TimelineEvent {
  const { outcome, outcomeDate, recoveredCents, sendMethod } = appeal;
  if (outcome) {
    const detail = recoveredCents ? `${formatMoney(recoveredCents)} recovered` : '';
    return { title: APPEAL_OUTCOME_LABELS[outcome], detail, date: outcomeDate, isDone: true };
  }
  const date = calculateReplyDeadline(appeal);
  if (!getLevelRule(appeal).replyCitation) {
    return { title: 'Decision', detail: 'Follow up if you haven’t heard', date, isDone: false };
  }
  const transit = sendMethod === 'mail' ? `, with ${MAIL_TRANSIT_DAYS} days for the mail` : '';
  const detail = `${formatReplyPeriod(appeal)} after it arrives${transit}`;
  return { title: 'Decision due', detail, date, isDone: false };
}

/** Returns the past and expected events of `history`, which lists the levels earliest first. */
export function getTimelineEvents(history: readonly Appeal[]): TimelineEvent[] {
  const denialEvents = history.slice(0, 1).map(({ reason, denialDate }) => ({
    title: 'Denial notice',
    detail: reason === 'other' ? '' : REASON_LABELS[reason],
    date: denialDate,
    isDone: true,
  }));
  return [
    ...denialEvents,
    ...history.flatMap((appeal) => [getSendEvent(appeal), getDecisionEvent(appeal)]),
  ];
}
