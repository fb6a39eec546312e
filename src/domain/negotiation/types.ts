import type { LineItemDraft } from '../bill';
import type { CalendarDate } from '../calendar-date';
import type { PlanDraft } from '../plan';

/** The settings with distinct billing protections. The catalog's `CareSetting` is for prices. */
export const BILL_CARE_SETTINGS = [
  'emergency',
  'hospital',
  'office',
  'ground_ambulance',
  'air_ambulance',
] as const;
export type BillCareSetting = (typeof BILL_CARE_SETTINGS)[number];

/** `self_pay` means that no insurance was used; the others give the provider's network status. */
export const INSURANCE_STATUSES = ['in', 'out', 'unknown', 'self_pay'] as const;
export type InsuranceStatus = (typeof INSURANCE_STATUSES)[number];

export const BUDGET_KINDS = ['monthly', 'lump_sum'] as const;
export type Budget = { kind: (typeof BUDGET_KINDS)[number]; cents: number };

export type NegotiationCase = {
  askedCents: number;
  eobOwedCents: number | null;
  /** The provider's good-faith estimate. Applies to a self-pay patient only. */
  estimateCents: number | null;
  totalCents: number | null;
  serviceDate: CalendarDate | null;
  lines: LineItemDraft[];
  plan: PlanDraft | null;
  careSetting: BillCareSetting;
  insuranceStatus: InsuranceStatus;
  budget: Budget | null;
};

export type IssueKind =
  | 'duplicate'
  | 'above_eob'
  | 'above_estimate'
  | 'above_plan_share'
  | 'balance_bill'
  | 'denied_line'
  | 'insurer_error'
  | 'line_concern'
  | 'self_pay_discount';

export type NegotiationIssue = {
  kind: IssueKind;
  title: string;
  detail: string;
  /** Counted in the target. Zero for an issue whose effect is unknown. */
  savingsCents: number;
  origin: 'calculated' | 'model';
  /** Names the line that the issue is about. */
  lineName?: string;
};

/** `targetCents` plus the savings of `issues` equals the amount asked. */
export type NegotiationTarget = { targetCents: number; issues: NegotiationIssue[] };

export type StepId =
  | 'open'
  | 'itemized_bill'
  | 'duplicate'
  | 'match_eob'
  | 'bill_insurance'
  | 'match_estimate'
  | 'surprise_billing'
  | 'insurer_review'
  | 'line_concern'
  | 'financial_assistance'
  | 'target'
  | 'budget'
  | 'confirm';

export type Pushback = { objection: string; reply: string; isFromModel?: boolean };

export type ScriptStep = { id: StepId; title: string; say: string; pushback: Pushback[] };

export type LineConcern = { lineIndex: number; reason: string; fairPriceCents?: number };

/** What the model adds to the calculated negotiation. Untrusted. */
export type NegotiationAdvice = {
  pushback: readonly { stepId: string; objection: string; reply: string }[];
  concerns: readonly LineConcern[];
  selfPayDiscountPct?: number;
};
