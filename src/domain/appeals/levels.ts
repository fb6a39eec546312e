import type { AppealDraft, AppealLevel } from './appeal';

/** The body of rules that governs an appeal. `contract` has no verified federal rule. */
export type Regime =
  'erisa' | 'aca' | 'medicare_advantage' | 'part_d' | 'original_medicare' | 'medicaid' | 'contract';

export const PRIVATE_REGIMES: Regime[] = ['erisa', 'aca'];

export type Coverage = Pick<AppealDraft, 'coverageSource' | 'employerType'>;

export function getRegime({ coverageSource, employerType }: Coverage): Regime {
  if (coverageSource === 'individual') return 'aca';
  if (coverageSource === 'other') return 'contract';
  if (coverageSource !== 'employer') return coverageSource;
  if (employerType === 'private') return 'erisa';
  return employerType === 'government' ? 'aca' : 'contract';
}

export const URGENT_REPLY_DAYS = 3;

type LevelRule = {
  label: string;
  /** Completes "I request ...". */
  request: string;
  /** Null when the plan forwards the case by itself. */
  filingWindow: { days: number } | { months: number } | null;
  /** False when `filingWindow` is a cautious target and not the law. */
  isFilingLegal: boolean;
  filingNote: string;
  replyDays: { urgent: number; service: number; payment: number };
  /** The authority for `replyDays`; null when they are only a follow-up interval. */
  replyCitation: string | null;
  /** Null when the letter goes to the plan. */
  reviewerName: string | null;
};

const FOLLOW_UP_DAYS = { urgent: URGENT_REPLY_DAYS, service: 30, payment: 60 };

const PRIVATE_FIRST: LevelRule = {
  label: 'Appeal',
  request: 'a full and fair review',
  filingWindow: { days: 180 },
  isFilingLegal: true,
  filingNote: 'Federal law gives you at least 180 days. We count from the date on the notice.',
  replyDays: { urgent: URGENT_REPLY_DAYS, service: 30, payment: 60 },
  replyCitation: '29 CFR 2560.503-1(i)(2)',
  reviewerName: null,
};

const PRIVATE_SECOND: LevelRule = {
  ...PRIVATE_FIRST,
  label: 'Second appeal',
  request: 'a second-level review',
  filingWindow: { days: 30 },
  isFilingLegal: false,
  filingNote:
    'Each plan sets its own limit for a second appeal, so 30 days is a cautious target. Use the date in the decision letter.',
  replyDays: { urgent: URGENT_REPLY_DAYS, service: 15, payment: 30 },
};

const PRIVATE_EXTERNAL: LevelRule = {
  label: 'External review',
  request: 'an independent external review',
  filingWindow: { months: 4 },
  isFilingLegal: true,
  filingNote: 'You have four months. We count from the date on the final denial.',
  replyDays: { urgent: URGENT_REPLY_DAYS, service: 45, payment: 45 },
  replyCitation: '45 CFR 147.136(c)-(d)',
  reviewerName: null,
};

const UNVERIFIED_REPLY = { replyDays: FOLLOW_UP_DAYS, replyCitation: null };

/** Sources and the update procedure are in docs/appeals.md. */
const LEVEL_RULES: Record<Regime, { first: LevelRule; second?: LevelRule; external: LevelRule }> = {
  erisa: {
    first: PRIVATE_FIRST,
    second: PRIVATE_SECOND,
    external: { ...PRIVATE_EXTERNAL, replyCitation: '29 CFR 2590.715-2719' },
  },
  aca: { first: PRIVATE_FIRST, second: PRIVATE_SECOND, external: PRIVATE_EXTERNAL },
  medicare_advantage: {
    first: {
      ...PRIVATE_FIRST,
      request: 'a reconsideration',
      filingWindow: { days: 65 },
      filingNote: 'Medicare Advantage gives you 65 days from the date on the notice.',
      replyCitation: '42 CFR 422.590',
    },
    external: {
      ...UNVERIFIED_REPLY,
      label: 'Independent review',
      request: 'that you consider this statement in your independent review',
      filingWindow: null,
      isFilingLegal: true,
      filingNote:
        'Your plan must send the case to Medicare’s independent reviewer. You don’t have to ask, but you can add this statement.',
      reviewerName: 'Medicare Independent Review Entity',
    },
  },
  part_d: {
    first: {
      ...PRIVATE_FIRST,
      request: 'a redetermination',
      filingWindow: { days: 65 },
      filingNote: 'The plan must receive your appeal within 65 days, so leave time for the mail.',
      replyDays: { urgent: URGENT_REPLY_DAYS, service: 7, payment: 14 },
      replyCitation: '42 CFR 423.590',
    },
    external: {
      label: 'Independent review',
      request: 'an independent reconsideration',
      filingWindow: { days: 65 },
      isFilingLegal: true,
      filingNote: 'This review is not automatic. You have 65 days to ask for it.',
      replyDays: { urgent: URGENT_REPLY_DAYS, service: 7, payment: 14 },
      replyCitation: null,
      reviewerName: 'Medicare Part D Independent Review Entity',
    },
  },
  original_medicare: {
    first: {
      label: 'Appeal',
      request: 'a redetermination',
      filingWindow: { days: 120 },
      isFilingLegal: true,
      filingNote:
        'Your appeal must arrive within 120 days of when you got the notice. Counting from its date leaves five days for the mail.',
      replyDays: { urgent: 60, service: 60, payment: 60 },
      replyCitation: '42 CFR 405.950(a)',
      reviewerName: 'Medicare Administrative Contractor',
    },
    external: {
      label: 'Independent review',
      request: 'an independent reconsideration',
      filingWindow: { days: 180 },
      isFilingLegal: true,
      filingNote: 'You have 180 days. We count from the date on the decision.',
      replyDays: { urgent: 60, service: 60, payment: 60 },
      replyCitation: null,
      reviewerName: 'Medicare Qualified Independent Contractor',
    },
  },
  medicaid: {
    first: {
      ...PRIVATE_FIRST,
      request: 'a review',
      filingWindow: { days: 60 },
      filingNote:
        'A Medicaid health plan gives you 60 days from the date on the notice. If the state itself sent it, the limit can be shorter.',
      replyDays: { urgent: URGENT_REPLY_DAYS, service: 30, payment: 30 },
      replyCitation: '42 CFR 438.408',
    },
    external: {
      ...UNVERIFIED_REPLY,
      label: 'State fair hearing',
      request: 'a state fair hearing',
      filingWindow: { days: 90 },
      isFilingLegal: true,
      filingNote: 'States allow 90 to 120 days. We use the shortest.',
      reviewerName: 'State Medicaid Fair Hearing Office',
    },
  },
  contract: {
    first: {
      ...PRIVATE_FIRST,
      ...UNVERIFIED_REPLY,
      isFilingLegal: false,
      filingNote:
        '180 days is the usual limit, but this kind of plan may set its own. Medicare and Medicaid allow less. Check your notice.',
    },
    second: { ...PRIVATE_SECOND, ...UNVERIFIED_REPLY },
    external: {
      ...PRIVATE_EXTERNAL,
      ...UNVERIFIED_REPLY,
      filingWindow: { days: 30 },
      isFilingLegal: false,
      filingNote:
        'This kind of plan sets its own rules for outside review, so 30 days is a cautious target. Use the date in the decision letter.',
    },
  },
};

/** A regime without a second internal level goes straight to its external one. */
export function getLevelRule(appeal: Coverage & { level: AppealLevel }): LevelRule {
  const rules = LEVEL_RULES[getRegime(appeal)];
  return rules[appeal.level] ?? rules.external;
}

/** Returns the levels of the appeal's regime, in order. */
export function getLevels(coverage: Coverage): AppealLevel[] {
  return LEVEL_RULES[getRegime(coverage)].second
    ? ['first', 'second', 'external']
    : ['first', 'external'];
}
