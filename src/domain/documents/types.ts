import type { CalendarDate } from '../calendar-date';
import type { DenialReason } from '../denial-reason';
import type { Copay, PlanType } from '../plan';

// In every type of this file, an undefined field was not printed or could not be read reliably.

/** Amounts are negative on a reversed line. */
export type LineAmounts = {
  billedCents?: number;
  allowedCents?: number;
  discountCents?: number;
  planPaidCents?: number;
  otherPaidCents?: number;
  deductibleCents?: number;
  copayCents?: number;
  coinsuranceCents?: number;
  notCoveredCents?: number;
  youOweCents?: number;
};

export type StatementLine = LineAmounts & {
  code?: string;
  modifier?: string;
  description: string;
  serviceDate?: CalendarDate;
  units?: number;
  remarkCodes: string[];
  isDenied: boolean;
};

/** A code such as `CO-45` or `A1`, with the explanation that the document prints for it. */
export type Remark = { code: string; text?: string };

export type ParseWarning = {
  kind: 'total_mismatch' | 'unreadable_amount' | 'unreadable_lines';
  /** Shown to the user. */
  message: string;
};

export type ClaimFields = {
  claimNumber?: string;
  provider?: string;
  insurer?: string;
  /** In reading order: `BEGAY, TALIA R` becomes `Talia R Begay`. */
  patientName?: string;
  /** The first date of service. */
  serviceDate?: CalendarDate;
};

export type ParsedStatement = ClaimFields & {
  lines: StatementLine[];
  totalBilledCents?: number;
  totalAllowedCents?: number;
  totalPlanPaidCents?: number;
  /** On a bill, what the provider asks for. On an EOB, what the insurer says the patient owes. */
  youOweCents?: number;
  statementDate?: CalendarDate;
  dueDate?: CalendarDate;
  network?: 'in' | 'out';
  remarks: Remark[];
  /** Set only when the statement denies something. */
  denialReason?: DenialReason;
  appealWindowDays?: number;
  warnings: ParseWarning[];
};

export type ParsedDenial = ClaimFields & {
  /** The date of the notice, never the date of service. */
  denialDate?: CalendarDate;
  denialReason?: DenialReason;
  /** The sentence that states the reason, as printed. */
  reasonText?: string;
  appealWindowDays?: number;
  /** A last day to appeal that is printed as a date. */
  appealDeadline?: CalendarDate;
  /** Lines separated by `\n`. */
  appealsAddress?: string;
  appealsFax?: string;
  totalBilledCents?: number;
  /** The charge for the denied services. */
  amountAtStakeCents?: number;
  deniedLines: StatementLine[];
  remarks: Remark[];
  procedureCodes: string[];
  diagnosisCodes: string[];
};

/** The top-level limits are one person's, in network. */
export type ParsedBenefitSummary = {
  insurer?: string;
  planName?: string;
  planType?: PlanType;
  coverageStartDate?: CalendarDate;
  coverageEndDate?: CalendarDate;
  deductibleCents?: number;
  oopMaxCents?: number;
  coinsurancePct?: number;
  familyDeductibleCents?: number;
  familyOopMaxCents?: number;
  outOfNetworkDeductibleCents?: number;
  outOfNetworkOopMaxCents?: number;
  outOfNetworkCoinsurancePct?: number;
  copays: Copay[];
};
