import { formatMoney } from '../money';
import { isLimitedToNetworkShare, type Protection } from './protections';
import type { IssueKind, NegotiationCase, NegotiationIssue, ScriptStep } from './types';

export type ScriptContext = NegotiationCase & {
  issues: readonly NegotiationIssue[];
  protections: readonly Protection[];
  targetCents: number;
};

/** Returns null when the step does not apply to the case. */
export type StepBuilder = (context: ScriptContext) => ScriptStep | null;

function hasIssue({ issues }: ScriptContext, kind: IssueKind): boolean {
  return issues.some((issue) => issue.kind === kind);
}

function listLineNames({ issues }: ScriptContext, kind: IssueKind): string {
  return issues
    .flatMap((issue) => (issue.kind === kind && issue.lineName ? `“${issue.lineName}”` : []))
    .join(' and ');
}

const createItemizedBillStep: StepBuilder = (context) => {
  const isItemized = context.lines.length > 0 && context.lines.every((line) => line.code);
  if (isItemized && !hasIssue(context, 'above_eob')) return null;
  return {
    id: 'itemized_bill',
    title: 'Ask for an itemized bill',
    say: 'Please send me an itemized bill with every billing code, and the payments and adjustments on my account.',
    pushback: [
      {
        objection: 'We only send a summary.',
        reply: 'Then please tell me where to send a written request for my billing records.',
      },
    ],
  };
};

const createDuplicateStep: StepBuilder = (context) => {
  if (!hasIssue(context, 'duplicate')) return null;
  return {
    id: 'duplicate',
    title: 'Question the repeated charge',
    say: `I see ${listLineNames(context, 'duplicate')} billed more than once on the same day. Please remove the extra charge, or show me the record for each one.`,
    pushback: [
      {
        objection: 'The charges are correct.',
        reply: 'Please send it for a coding review, and hold the bill until I get the answer.',
      },
    ],
  };
};

const createEobStep: StepBuilder = (context) => {
  if (context.eobOwedCents === null || !hasIssue(context, 'above_eob')) return null;
  const request = isLimitedToNetworkShare(context)
    ? 'Please correct the bill to match.'
    : 'Will you accept my insurer’s amount?';
  return {
    id: 'match_eob',
    title: 'Point to your EOB',
    say: `Your bill asks for ${formatMoney(context.askedCents)}, but my explanation of benefits says I owe ${formatMoney(context.eobOwedCents)}. ${request}`,
    pushback: [
      {
        objection: 'That’s the balance in our system.',
        reply:
          'Has my insurer’s payment and adjustment been posted? I can send you the EOB, or we can call them together.',
      },
    ],
  };
};

const createInsuranceStep: StepBuilder = ({ eobOwedCents, insuranceStatus }) => {
  if (eobOwedCents !== null || insuranceStatus === 'self_pay') return null;
  return {
    id: 'bill_insurance',
    title: 'Check that your insurer was billed',
    say: 'I don’t have an explanation of benefits for this yet. When did you send the claim to my insurer? I’d like to wait for their decision before I pay.',
    pushback: [
      {
        objection: 'We have no insurance on file.',
        reply: 'Let me give you my details now. Please send the claim and hold the bill meanwhile.',
      },
    ],
  };
};

const createEstimateStep: StepBuilder = (context) => {
  if (context.estimateCents === null || !hasIssue(context, 'above_estimate')) return null;
  const canDispute = context.protections.some(({ kind }) => kind === 'estimate_dispute');
  return {
    id: 'match_estimate',
    title: 'Point to your estimate',
    say: `Your good-faith estimate was ${formatMoney(context.estimateCents)}. Please lower the bill to match it.`,
    pushback: [
      {
        objection: 'It was only an estimate.',
        reply: canDispute
          ? 'The bill is at least $400 over it, so I can start a federal dispute. I’d rather settle it with you.'
          : 'I chose this care based on that price. What changed, and can a supervisor honor it?',
      },
    ],
  };
};

const createSurpriseBillingStep: StepBuilder = ({ protections }) => {
  const kinds = protections.map(({ kind }) => kind);
  if (kinds.includes('surprise_billing')) {
    return {
      id: 'surprise_billing',
      title: 'Name the No Surprises Act',
      say: 'Under the No Surprises Act, I owe only my in-network share for this care, even if you are out of network. Please remove anything above that.',
      pushback: [
        {
          objection: 'We’re out of network, so you owe the rest.',
          reply:
            'The law leaves that between you and my insurer. If the bill stands, I’ll report it to the No Surprises Help Desk.',
        },
      ],
    };
  }
  if (!kinds.includes('facility_billing')) return null;
  return {
    id: 'surprise_billing',
    title: 'Ask about out-of-network charges',
    say: 'Is any of this billed as out of network? If the facility is in my network, the No Surprises Act limits me to my in-network share.',
    pushback: [
      {
        objection: 'You signed a consent form.',
        reply:
          'Please send me a copy. Consent doesn’t count for anesthesia, radiology, pathology or lab work.',
      },
    ],
  };
};

const createInsurerReviewStep: StepBuilder = (context) => {
  const isDenied = hasIssue(context, 'denied_line');
  if (!isDenied && !hasIssue(context, 'insurer_error')) return null;
  return {
    id: 'insurer_review',
    title: 'Get time to go back to your insurer',
    say: isDenied
      ? `My plan didn’t pay for ${listLineNames(context, 'denied_line')}. Can you send a corrected claim? If not, please hold that charge while I appeal.`
      : 'I’m asking my insurer to review how it worked out my share. Please hold the bill until it answers.',
    pushback: [
      {
        objection: 'That’s between you and your insurer.',
        reply:
          'I understand. Please note the dispute on my account and keep it out of collections.',
      },
    ],
  };
};

const createLineConcernStep: StepBuilder = (context) => {
  if (!hasIssue(context, 'line_concern')) return null;
  return {
    id: 'line_concern',
    title: 'Ask for a coding review',
    say: `Please have someone check the code and the price of ${listLineNames(context, 'line_concern')} against my medical record.`,
    pushback: [
      {
        objection: 'We can’t change codes here.',
        reply: 'Who can? Please send it to them, and tell me when to expect an answer.',
      },
    ],
  };
};

/** The steps that contest the amount, in speaking order. */
export const DISPUTE_STEPS: readonly StepBuilder[] = [
  createInsuranceStep,
  createEobStep,
  createEstimateStep,
  createSurpriseBillingStep,
  createDuplicateStep,
  createInsurerReviewStep,
  createLineConcernStep,
  createItemizedBillStep,
];
