import type { CalendarDate } from '../calendar-date';
import { capitalizeText } from '../capitalize';
import { DENIAL_REASONS } from '../denial-reason';
import type { CoverageSource, Funding } from '../plan';

export const APPEAL_REASONS = [...DENIAL_REASONS, 'other'] as const;
export type AppealReason = (typeof APPEAL_REASONS)[number];

export const MEDICAL_JUDGMENT_REASONS: AppealReason[] = [
  'medical_necessity',
  'experimental',
  'emergency',
  'step_therapy',
  'parity',
];

/** `second` is a plan's own second review; `external` is the first review outside the plan. */
export const APPEAL_LEVELS = ['first', 'second', 'external'] as const;
export type AppealLevel = (typeof APPEAL_LEVELS)[number];

export const CARE_STATUSES = ['received', 'waiting', 'ending', 'urgent'] as const;
export type CareStatus = (typeof CARE_STATUSES)[number];
export const CARE_STATUS_LABELS: Record<CareStatus, string> = {
  received: 'Already received',
  waiting: 'Still waiting for it',
  ending: 'Ongoing, being stopped',
  urgent: 'Waiting, and it’s urgent',
};

export const PATIENT_RELATIONS = ['self', 'child', 'other'] as const;
type PatientRelation = (typeof PATIENT_RELATIONS)[number];
export const PATIENT_RELATION_LABELS: Record<PatientRelation, string> = {
  self: 'Me',
  child: 'My child',
  other: 'Another adult',
};

export const EMPLOYER_TYPES = ['private', 'government', 'federal', 'church'] as const;
type EmployerType = (typeof EMPLOYER_TYPES)[number];
export const EMPLOYER_TYPE_LABELS: Record<EmployerType, string> = {
  private: 'Company or union',
  government: 'State or local government',
  federal: 'Federal government',
  church: 'Church',
};

export const SEND_METHODS = ['mail', 'fax', 'online', 'phone'] as const;
export type SendMethod = (typeof SEND_METHODS)[number];
export const SEND_METHOD_LABELS: Record<SendMethod, string> = {
  mail: 'Mail',
  fax: 'Fax',
  online: 'Online',
  phone: 'Phone',
};

export const APPEAL_OUTCOMES = ['won', 'partial', 'lost'] as const;
export type AppealOutcome = (typeof APPEAL_OUTCOMES)[number];
export const APPEAL_OUTCOME_LABELS: Record<AppealOutcome, string> = {
  won: 'Approved',
  partial: 'Partly approved',
  lost: 'Denied',
};

/** The editable parts of the letter's body, in order. */
export const LETTER_SECTIONS = ['opening', 'argument', 'rights', 'requests'] as const;
export type LetterSection = (typeof LETTER_SECTIONS)[number];

type ConcernKind = 'law' | 'date' | 'amount' | 'code' | 'source' | 'claim' | 'blank';

/** Something that the model wrote and the user did not supply. */
export type Concern = { kind: ConcernKind; text: string };

export type ArgumentSentence = {
  text: string;
  paragraphIndex: number;
  /** Only `accepted` sentences enter the letter; `held` ones await the user's confirmation. */
  status: 'accepted' | 'held' | 'removed';
  concern: Concern | null;
};

export type SuggestedCode = { code: string; description: string; isConfirmed: boolean };

export type Letter = {
  /** Names the PDF file, so it holds no personal detail. */
  title: string;
  senderLines: string[];
  date: CalendarDate;
  recipientLines: string[];
  subject: string;
  details: { label: string; value: string }[];
  salutation: string;
  paragraphs: string[];
  signature: string;
  enclosures: string[];
};

/** One level of one dispute. The next level is a new record with `previousAppealId` set. */
export type AppealDraft = {
  documentId: string | null;
  billId: string | null;
  planId: string | null;
  /** The latest run, whose text streams into the letter. */
  resultId: string | null;
  previousAppealId: string | null;
  /** False while the appeal holds only what was read from a saved notice. */
  isReviewed: boolean;
  /** Copied from the plan, so that deleting the plan changes no deadline. */
  coverageSource: CoverageSource;
  funding: Funding;
  employerType: EmployerType;
  level: AppealLevel;
  reason: AppealReason;
  /** As printed in the notice, such as `CO-50`. */
  adjustmentCode: string;
  careStatus: CareStatus;
  patientRelation: PatientRelation;
  /** Unused when `patientRelation` is `self`. */
  patientName: string;
  /** Blank means the profile's member ID. */
  memberId: string;
  claimNumber: string;
  service: string;
  provider: string;
  serviceDate: CalendarDate | null;
  amountCents: number | null;
  recipientName: string;
  recipientAddress: string;
  /** The date of the notice that this level contests. */
  denialDate: CalendarDate;
  noticeWindowDays: number | null;
  /** A date printed in the notice or set by the user. It overrides every window. */
  customDeadline: CalendarDate | null;
  /** Keyed by the ID of a question in `REASON_GUIDES`. */
  answers: Record<string, string>;
  /** The model's screened argument; empty until a run completes. */
  argument: ArgumentSentence[];
  suggestedCodes: SuggestedCode[];
  /** The model's advice to the user, which never enters a letter. */
  evidenceTips: string[];
  /** The user's text, which replaces the assembled text of a section. */
  letterEdits: Partial<Record<LetterSection, string>>;
  /** The labels of the checked enclosures. */
  enclosures: string[];
  sentDate: CalendarDate | null;
  sendMethod: SendMethod | null;
  trackingNumber: string;
  /** The letter as it was sent, which later edits of the profile or the appeal do not change. */
  sentLetter: Letter | null;
  outcome: AppealOutcome | null;
  outcomeDate: CalendarDate | null;
  recoveredCents: number | null;
};

export type Appeal = AppealDraft & { id: string; createdAt: string; updatedAt: string };

export const DENIAL_NOTICE_ENCLOSURE = 'Copy of the denial notice';

export const UNSENT = { sentDate: null, sendMethod: null, trackingNumber: '', sentLetter: null };
export const UNDECIDED = { outcome: null, outcomeDate: null, recoveredCents: null };

export function createEmptyAppeal(denialDate: CalendarDate): AppealDraft {
  return {
    documentId: null,
    billId: null,
    planId: null,
    resultId: null,
    previousAppealId: null,
    isReviewed: true,
    coverageSource: 'other',
    funding: 'unknown',
    employerType: 'private',
    level: 'first',
    reason: 'other',
    adjustmentCode: '',
    careStatus: 'received',
    patientRelation: 'self',
    patientName: '',
    memberId: '',
    claimNumber: '',
    service: '',
    provider: '',
    serviceDate: null,
    amountCents: null,
    recipientName: '',
    recipientAddress: '',
    denialDate,
    noticeWindowDays: null,
    customDeadline: null,
    answers: {},
    argument: [],
    suggestedCodes: [],
    evidenceTips: [],
    letterEdits: {},
    enclosures: [DENIAL_NOTICE_ENCLOSURE],
    ...UNSENT,
    ...UNDECIDED,
  };
}

/** Returns the name of an appeal in lists and headers. */
export function getAppealTitle(appeal: AppealDraft): string {
  return capitalizeText(appeal.service || appeal.provider || 'Denied claim');
}

export function getAppealPath(appealId: string): `/appeals/${string}` {
  return `/appeals/${appealId}`;
}
