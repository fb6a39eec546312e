import type { CalendarDate } from '../calendar-date';
import type { CareSetting, Procedure } from '../catalog';
import type { PlanDraft } from '../plan';

export type Network = 'in' | 'out';
export const NETWORK_LABELS: Record<Network, string> = { in: 'In network', out: 'Out of network' };

export type PlanYearChoice = 'current' | 'next';

/** What the user asked. It holds a copy of the plan, so a saved result never changes by itself. */
export type CoverageQuery = Procedure & {
  plan: PlanDraft;
  network: Network | 'unknown';
  quoteCents: number | null;
  serviceDate: CalendarDate;
  careSetting: CareSetting | null;
  /** The date of the query. */
  today: CalendarDate;
};

export const APPROVAL_STATUSES = [
  'unknown',
  'not_required',
  'pending',
  'approved',
  'denied',
  'excluded',
] as const;
type ApprovalStatus = (typeof APPROVAL_STATUSES)[number];
export const APPROVAL_STATUS_LABELS: Record<ApprovalStatus, string> = {
  unknown: 'Haven’t asked',
  not_required: 'No approval needed',
  pending: 'Needed, not approved yet',
  approved: 'Approved',
  denied: 'Approval refused',
  excluded: 'Not part of my plan',
};

/** What the insurer or the provider said. Null means not answered. */
export type CallAnswers = {
  priceCents: number | null;
  /** Out of network, the part of the price that the plan recognizes. */
  allowedCents: number | null;
  deductibleMetCents: number | null;
  network: Network | null;
  approval: ApprovalStatus;
  referenceNumber: string;
  representative: string;
  recordedOn: CalendarDate | null;
};

export const EMPTY_CALL_ANSWERS: CallAnswers = {
  priceCents: null,
  allowedCents: null,
  deductibleMetCents: null,
  network: null,
  approval: 'unknown',
  referenceNumber: '',
  representative: '',
  recordedOn: null,
};

/** The positions of the result's controls. A missing one follows the answers, then the query. */
export type CoverageControls = {
  network?: Network;
  planYear?: PlanYearChoice;
  priceCents?: number;
};
