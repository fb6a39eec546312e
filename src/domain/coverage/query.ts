import type { CalendarDate } from '../calendar-date';
import type { CareSetting } from '../catalog';
import type { BenefitCategory, PlanDraft } from '../plan';

export const MIN_PROCEDURE_LENGTH = 3;
export const MAX_PROCEDURE_LENGTH = 300;

export type Network = 'in' | 'out';
export type PlanYearChoice = 'current' | 'next';

/** What the user asked. It holds a copy of the plan, so a saved result never changes by itself. */
export type CoverageQuery = {
  procedure: string;
  /** Null for free text that names no catalog service. */
  serviceId: string | null;
  category: BenefitCategory;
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
export type ApprovalStatus = (typeof APPROVAL_STATUSES)[number];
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
