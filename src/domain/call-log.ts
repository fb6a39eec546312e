import type { CalendarDate } from './calendar-date';

/** The record that a call is about. */
export type CallSubject = { appealId: string } | { billId: string };

export type CallDraft = {
  date: CalendarDate;
  /** The representative's name or department. */
  contactName: string;
  referenceNumber: string;
  notes: string;
};

/** Exactly one of `appealId` and `billId` is set. */
export type Call = CallDraft & {
  id: string;
  appealId: string | null;
  billId: string | null;
  createdAt: string;
};
