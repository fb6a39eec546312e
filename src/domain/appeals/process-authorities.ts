import {
  MEDICAL_JUDGMENT_REASONS,
  type AppealDraft,
  type AppealLevel,
  type AppealReason,
} from './appeal';
import { PRIVATE_REGIMES, type Regime } from './levels';

export type Authority = {
  citation: string;
  title: string;
  /** What the rule means for the user, in plain words. */
  explanation: string;
  /** The letter's sentence, which the citation follows. It asserts no fact about the patient. */
  statement: string;
  /** `basis` opens the rights section; `overdue` appears only in the overdue letter. */
  usage: 'basis' | 'right' | 'request' | 'overdue';
  regimes: Regime[];
  /** An absent filter matches every appeal. */
  levels?: AppealLevel[];
  reasons?: AppealReason[];
  condition?: (appeal: AppealDraft) => boolean;
};

const INTERNAL_LEVELS: AppealLevel[] = ['first', 'second'];

const EXTERNAL_REVIEW = {
  title: 'An outside reviewer decides',
  explanation:
    'A reviewer with no ties to your plan decides within 45 days, or 72 hours if it is urgent, and the plan must follow the decision. It is free or costs at most $25. Plans unchanged since March 2010 (grandfathered plans) are exempt.',
  usage: 'basis',
  levels: ['external'],
} satisfies Partial<Authority>;

const EXHAUSTION = {
  title: 'A late decision lets you move on',
  explanation:
    'When a plan breaks the appeal rules, such as by missing its deadline, you can go to the next step without waiting. A harmless, good-faith slip may not count.',
  usage: 'overdue',
  levels: INTERNAL_LEVELS,
} satisfies Partial<Authority>;

/** The rules of the appeal process. Sources and the update procedure are in docs/appeals.md. */
export const PROCESS_AUTHORITIES: Authority[] = [
  {
    citation: '29 CFR 2560.503-1(h)',
    title: 'Your right to appeal',
    explanation:
      'ERISA is the federal law for plans from a private employer or union. It gives you at least 180 days to appeal, and a full and fair review.',
    statement: 'ERISA entitles me to a full and fair review of this denial',
    usage: 'basis',
    regimes: ['erisa'],
    levels: INTERNAL_LEVELS,
  },
  {
    citation: '45 CFR 147.136(b)',
    title: 'Your right to appeal',
    explanation:
      'The Affordable Care Act applies the federal appeal rules to individual plans and to state and local government plans. Plans unchanged since March 2010 (grandfathered plans) are exempt.',
    statement:
      'The Affordable Care Act applies the federal claims procedure rules to this plan and entitles me to a full and fair review',
    usage: 'basis',
    regimes: ['aca'],
    levels: INTERNAL_LEVELS,
  },
  {
    ...EXTERNAL_REVIEW,
    citation: '29 CFR 2590.715-2719',
    statement:
      'The rules for ERISA plans entitle me to a review by an independent organization, whose decision binds the plan',
    regimes: ['erisa'],
  },
  {
    ...EXTERNAL_REVIEW,
    citation: '45 CFR 147.136(c)-(d)',
    statement:
      'The Affordable Care Act entitles me to a review by an independent organization, whose decision binds the plan',
    regimes: ['aca'],
  },
  {
    citation: '42 CFR 422.582',
    title: 'Your right to appeal',
    explanation:
      'You have 65 days from the date on the notice to ask a Medicare Advantage plan to reconsider.',
    statement: 'The Medicare Advantage rules entitle me to a reconsideration of this decision',
    usage: 'basis',
    regimes: ['medicare_advantage'],
    levels: ['first'],
  },
  {
    citation: '42 CFR 422.592',
    title: 'Automatic outside review',
    explanation:
      'If the plan says no again, Medicare’s independent reviewer looks at the case. You don’t have to ask.',
    statement:
      'A denial that the plan upholds in whole or in part must be reviewed by Medicare’s independent review entity',
    usage: 'right',
    regimes: ['medicare_advantage'],
  },
  {
    citation: '42 CFR 423.582',
    title: 'Your right to appeal',
    explanation: 'A Part D plan must receive your appeal within 65 days of the date on its notice.',
    statement: 'The Medicare Part D rules entitle me to a redetermination of this decision',
    usage: 'basis',
    regimes: ['part_d'],
    levels: ['first'],
  },
  {
    citation: '42 CFR 423.600(a)',
    title: 'An outside reviewer decides',
    explanation:
      'After a Part D plan denies your appeal, you have 65 days to ask Medicare’s independent reviewer to decide.',
    statement: 'The Medicare Part D rules entitle me to a reconsideration by an independent entity',
    usage: 'basis',
    regimes: ['part_d'],
    levels: ['external'],
  },
  {
    citation: '42 CFR 405.942(a)',
    title: 'Your right to appeal',
    explanation:
      'You have 120 days from when you get your Medicare Summary Notice to ask for a new decision, called a redetermination.',
    statement: 'The Medicare rules allow me to request a redetermination of this claim',
    usage: 'basis',
    regimes: ['original_medicare'],
    levels: ['first'],
  },
  {
    citation: '42 CFR 438.402(c)',
    title: 'Your right to appeal',
    explanation:
      'You have 60 days from the date on the notice to appeal to a Medicaid health plan.',
    statement: 'The Medicaid managed care rules entitle me to appeal this decision',
    usage: 'basis',
    regimes: ['medicaid'],
    levels: ['first'],
  },
  {
    citation: '42 CFR 438.408',
    title: 'A hearing with the state',
    explanation:
      'A Medicaid health plan has 30 days to decide, or 72 hours if it is urgent, and can add 14 days. If it says no, you can ask the state for a fair hearing.',
    statement: 'The Medicaid rules entitle me to a state fair hearing after the plan’s decision',
    usage: 'basis',
    regimes: ['medicaid'],
    levels: ['external'],
  },
  {
    citation: '42 CFR 438.420',
    title: 'Keep care during the appeal',
    explanation:
      'Ask within 10 days of the notice, or before the care stops if that is later, and approved care continues while you appeal. If you lose, you may owe its cost.',
    statement: 'I ask that these services continue while the appeal is decided',
    usage: 'request',
    regimes: ['medicaid'],
    condition: (appeal) => appeal.careStatus === 'ending',
  },
  {
    citation: '29 CFR 2560.503-1(g)(1)',
    title: 'They must say exactly why',
    explanation:
      'A denial has to give its specific reason and point to the part of the plan that it relies on.',
    statement: 'A denial must state its specific reasons and the plan provisions on which it rests',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    levels: INTERNAL_LEVELS,
  },
  {
    citation: '29 CFR 2560.503-1(h)(2)(iv)',
    title: 'New evidence counts',
    explanation:
      'The plan has to consider everything you send, even if it wasn’t part of the first decision.',
    statement: 'The review must take into account everything that I submit, including new evidence',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    levels: INTERNAL_LEVELS,
  },
  {
    citation: '29 CFR 2560.503-1(h)(3)(ii)-(v)',
    title: 'A fresh reviewer',
    explanation:
      'Someone new has to decide your appeal from scratch. A medical question needs a new clinician trained in that field of medicine.',
    statement:
      'It must be made by someone who took no part in the denial and gives it no deference, in consultation with a new clinician trained in the relevant field',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    levels: INTERNAL_LEVELS,
    reasons: MEDICAL_JUDGMENT_REASONS,
  },
  {
    citation: '29 CFR 2560.503-1(f)(2)(ii)',
    title: 'Approved care can’t just stop',
    explanation:
      'A plan that approved a course of treatment has to warn you early enough to appeal before it cuts that treatment short.',
    statement:
      'An approved course of treatment may not be reduced or ended without advance notice and an opportunity for review',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    condition: (appeal) => appeal.careStatus === 'ending',
  },
  {
    citation: '29 CFR 2560.503-1(h)(2)(iii)',
    title: 'Your claim file is free',
    explanation:
      'You can get every record behind the decision at no cost, including the criteria and the reviewer’s reasoning. It often shows what was missed.',
    statement:
      'Please send me, free of charge, the complete claim file and the criteria on which the denial relied',
    usage: 'request',
    regimes: PRIVATE_REGIMES,
  },
  {
    citation: '29 USC 1024(b)(4)',
    title: 'Your plan documents',
    explanation:
      'The plan administrator, usually your employer, has 30 days to send the full plan documents after you ask in writing.',
    statement: 'Please also have the plan administrator send me the governing plan documents',
    usage: 'request',
    regimes: ['erisa'],
    reasons: ['excluded', 'eligibility', 'parity'],
  },
  {
    ...EXHAUSTION,
    citation: '29 CFR 2560.503-1(l)',
    statement:
      'When a plan fails to follow the claims procedure rules, its internal appeals are deemed exhausted',
    regimes: ['erisa'],
  },
  {
    ...EXHAUSTION,
    citation: '45 CFR 147.136(b)',
    statement:
      'When a plan fails to follow the federal appeal rules, its internal appeals may be deemed exhausted, and I may seek external review',
    regimes: ['aca'],
  },
];
