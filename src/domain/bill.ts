import type { CalendarDate } from './calendar-date';

export const BILL_STATUSES = ['new', 'analyzed', 'negotiating', 'appealing', 'resolved'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];
export const BILL_STATUS_LABELS: Record<BillStatus, string> = {
  new: 'New',
  analyzed: 'Analyzed',
  negotiating: 'Negotiating',
  appealing: 'Appealing',
  resolved: 'Resolved',
};

export const LINE_FLAGS = ['none', 'duplicate', 'overcharge', 'unbundled', 'coding'] as const;
export type LineFlag = (typeof LINE_FLAGS)[number];

/** A null amount is unknown, not zero. */
export type BillDraft = {
  planId: string | null;
  provider: string;
  serviceDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  totalCents: number | null;
  /** What the provider asks for. */
  owedCents: number | null;
  /** What the EOB says the patient owes. */
  eobOwedCents: number | null;
  status: BillStatus;
  denied: boolean;
  notes: string;
};

export type Bill = BillDraft & { id: string; createdAt: string; updatedAt: string };

/** Amounts are non-negative; `isCredit` negates them. */
export type LineItemDraft = {
  code: string | null;
  modifier: string | null;
  description: string;
  /** Null means the bill's service date. */
  serviceDate: CalendarDate | null;
  units: number;
  billedCents: number;
  allowedCents: number | null;
  planPaidCents: number | null;
  youOweCents: number | null;
  /** What a second insurer paid. */
  otherPaidCents?: number | null;
  isDenied?: boolean;
  isCredit: boolean;
  /** Null: not reviewed. `none`: the user dismissed the flag. */
  flag: LineFlag | null;
};

export type LineItem = LineItemDraft & { id: string; billId: string; position: number };

export const MAX_LINE_UNITS = 9_999;

export const EMPTY_BILL: BillDraft = {
  planId: null,
  provider: '',
  serviceDate: null,
  dueDate: null,
  totalCents: null,
  owedCents: null,
  eobOwedCents: null,
  status: 'new',
  denied: false,
  notes: '',
};

/** A bill that was read from a document may lack its provider. */
export function getBillTitle(bill: Pick<BillDraft, 'provider'>): string {
  return bill.provider || 'Medical bill';
}
