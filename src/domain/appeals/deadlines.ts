import { isWeekend } from 'date-fns/isWeekend';

import {
  addCalendarDays,
  addCalendarMonths,
  toLocalTime,
  type CalendarDate,
} from '../calendar-date';
import type { AppealDraft } from './appeal';
import { getLevelRule, getRegime, URGENT_REPLY_DAYS } from './levels';

export const MAIL_TRANSIT_DAYS = 5;
const MEDICAID_CONTINUATION_DAYS = 10;
const MEDICARE_DRUG_REPLY_DAYS = 7;

type DeadlineInputs = Pick<
  AppealDraft,
  | 'coverageSource'
  | 'funding'
  | 'employerType'
  | 'level'
  | 'denialDate'
  | 'noticeWindowDays'
  | 'customDeadline'
>;

export type FilingDeadline = {
  date: CalendarDate;
  basis: 'custom' | 'notice' | 'law' | 'target';
  /** The later date that the law allows, when `date` falls short of it. */
  laterLegalDate: CalendarDate | null;
};

/** 45 CFR 147.136(d)(2)(i). Holidays are not skipped, so the result is never too late. */
function addFederalMonths(date: CalendarDate, monthCount: number): CalendarDate {
  let result = addCalendarMonths(date, monthCount);
  const isDayClamped = result.slice(8) !== date.slice(8);
  if (isDayClamped) result = addCalendarDays(result, 1);
  while (isWeekend(toLocalTime(result))) result = addCalendarDays(result, 1);
  return result;
}

function calculateDefaultDeadline(appeal: DeadlineInputs): CalendarDate | null {
  const { filingWindow } = getLevelRule(appeal);
  if (!filingWindow) return null;
  if ('days' in filingWindow) return addCalendarDays(appeal.denialDate, filingWindow.days);
  // An insured plan usually follows its state's process, which may not extend the count.
  const addMonths = appeal.funding === 'self_funded' ? addFederalMonths : addCalendarMonths;
  return addMonths(appeal.denialDate, filingWindow.months);
}

/** Returns the last day to file, or null when the review is automatic and no date was entered. */
export function calculateFilingDeadline(appeal: DeadlineInputs): FilingDeadline | null {
  const { customDeadline, noticeWindowDays, denialDate } = appeal;
  const { isFilingLegal } = getLevelRule(appeal);
  const defaultDate = calculateDefaultDeadline(appeal);
  const noticeDate =
    noticeWindowDays === null ? null : addCalendarDays(denialDate, noticeWindowDays);
  const date = customDeadline ?? noticeDate ?? defaultDate;
  if (date === null) return null;

  const laterLegalDate = isFilingLegal && defaultDate && defaultDate > date ? defaultDate : null;
  if (customDeadline) return { date, basis: 'custom', laterLegalDate };
  if (noticeDate) return { date, basis: 'notice', laterLegalDate };
  return { date, basis: isFilingLegal ? 'law' : 'target', laterLegalDate };
}

/** Returns the last day to ask that Medicaid services continue (42 CFR 438.420), if that applies. */
export function calculateContinuationDeadline(
  appeal: Pick<AppealDraft, 'coverageSource' | 'careStatus' | 'denialDate'>,
): CalendarDate | null {
  if (appeal.coverageSource !== 'medicaid' || appeal.careStatus !== 'ending') return null;
  return addCalendarDays(appeal.denialDate, MEDICAID_CONTINUATION_DAYS);
}

/** Returns the days that the reviewer has to decide, counted from its receipt of the appeal. */
export function getReplyDays(appeal: AppealDraft): number {
  const { replyDays } = getLevelRule(appeal);
  if (appeal.careStatus === 'urgent') return replyDays.urgent;
  if (appeal.careStatus === 'received') return replyDays.payment;
  const isMedicareDrug =
    getRegime(appeal) === 'medicare_advantage' && appeal.reason === 'step_therapy';
  return isMedicareDrug ? MEDICARE_DRUG_REPLY_DAYS : replyDays.service;
}

/** Formats the reply period as `72 hours` or `30 days`. */
export function formatReplyPeriod(appeal: AppealDraft): string {
  const dayCount = getReplyDays(appeal);
  return dayCount === URGENT_REPLY_DAYS ? '72 hours' : `${dayCount} days`;
}

/** Returns the day that a decision is due, or null when the appeal is unsent. */
export function calculateReplyDeadline(appeal: AppealDraft): CalendarDate | null {
  if (!appeal.sentDate) return null;
  const transitDays = appeal.sendMethod === 'mail' ? MAIL_TRANSIT_DAYS : 0;
  return addCalendarDays(appeal.sentDate, transitDays + getReplyDays(appeal));
}
