import type { AppealReason } from './appeal';
import {
  CLINICIAN_OPINION,
  DAILY_IMPACT,
  PROVIDER_RESPONSE,
  TREATMENT_HISTORY,
  type Question,
} from './questions';

export const REASON_LABELS: Record<AppealReason, string> = {
  medical_necessity: 'Not medically necessary',
  prior_authorization: 'No prior authorization',
  out_of_network: 'Out of network',
  emergency: 'Not an emergency',
  experimental: 'Experimental or unproven',
  coding: 'Billing error or missing info',
  timely_filing: 'Claim filed too late',
  duplicate: 'Duplicate claim',
  excluded: 'Not a covered benefit',
  coordination_of_benefits: 'Other insurance pays first',
  step_therapy: 'Drug not covered',
  preventive: 'Charged for preventive care',
  parity: 'Mental health care limited',
  eligibility: 'Not enrolled on that date',
  other: 'Other or not sure',
};

type ReasonGuide = {
  /** Completes "The stated reason was that ...". */
  statedReason: string;
  /** The argument without a model. It asserts no medical fact. */
  position: string;
  questions: Question[];
};

export const REASON_GUIDES: Record<AppealReason, ReasonGuide> = {
  medical_necessity: {
    statedReason: 'the care was not medically necessary',
    position:
      'I dispute this finding. Please compare the complete medical record with each of the plan’s criteria, and identify any criterion that is found not to be met.',
    questions: [TREATMENT_HISTORY, CLINICIAN_OPINION, DAILY_IMPACT],
  },
  prior_authorization: {
    statedReason: 'the care was not authorized in advance',
    position:
      'Please check the plan’s records for an authorization or referral, and confirm that one was required. If it was, I ask that the request be reviewed on its merits and authorized now.',
    questions: [
      {
        id: 'authorization_history',
        label: 'Did anyone ask for approval first?',
        example: 'The clinic said it was approved, or that none was needed',
        leadIn: 'What happened with the authorization',
      },
      CLINICIAN_OPINION,
    ],
  },
  out_of_network: {
    statedReason: 'the provider was outside the network',
    position:
      'I ask that this care be covered at the in-network level in light of its circumstances, or that a network exception be granted.',
    questions: [
      {
        id: 'provider_choice',
        label: 'How did you end up with this provider?',
        example: 'The plan’s directory listed them, or the hospital assigned them',
        leadIn: 'How this provider came to be involved',
      },
      {
        id: 'network_search',
        label: 'Was an in-network provider available?',
        example: 'I called three, and none had an opening for months',
        leadIn: 'Whether an in-network provider was available',
      },
    ],
  },
  emergency: {
    statedReason: 'the visit was not an emergency',
    position:
      'Please decide this claim on the symptoms that led to the visit, as recorded on arrival, and not on the final diagnosis.',
    questions: [
      {
        id: 'symptoms',
        label: 'What symptoms led to the visit?',
        example: 'Sudden chest pain and trouble breathing at 2 a.m.',
        leadIn: 'The symptoms that led to the visit',
      },
      {
        id: 'emergency_advice',
        label: 'Did anyone tell you to go?',
        example: 'The nurse line told us to go to the ER',
        leadIn: 'The advice given at the time',
      },
    ],
  },
  experimental: {
    statedReason: 'the care was experimental or unproven',
    position:
      'I dispute this finding. Please identify the policy and the evidence on which it rests, and review it against current medical practice and the complete record.',
    questions: [CLINICIAN_OPINION, TREATMENT_HISTORY],
  },
  coding: {
    statedReason: 'the claim had a billing error or was missing information',
    position:
      'This reason concerns how the claim was submitted, and not whether the care is covered. Please tell the provider and me exactly what must be corrected, and process the claim once you have it.',
    questions: [PROVIDER_RESPONSE],
  },
  timely_filing: {
    statedReason: 'the claim was filed too late',
    position:
      'Please check when the plan first received this claim, and process it on its merits. If the provider was responsible for filing it, please confirm in writing that I do not owe this amount.',
    questions: [
      {
        id: 'filing_history',
        label: 'Who sent the claim, and when?',
        example: 'The hospital says it sent the claim in March',
        leadIn: 'How the claim was filed',
      },
    ],
  },
  duplicate: {
    statedReason: 'the claim duplicated another one',
    position:
      'Please identify the earlier claim and show how it was paid. If it was not paid, or was for a separate service, please process this one.',
    questions: [
      {
        id: 'separate_service',
        label: 'Was this a separate service?',
        example: 'One X-ray of each knee, on the same day',
        leadIn: 'How the services differ',
      },
    ],
  },
  excluded: {
    statedReason: 'the care is not a covered benefit',
    position:
      'Please quote the exact exclusion or limit on which the denial relied, and explain how it applies to this care. If it does not clearly apply, the care should be covered.',
    questions: [
      {
        id: 'plan_wording',
        label: 'What does your plan say about it?',
        example: 'My benefit summary lists speech therapy as covered',
        leadIn: 'What the plan documents say',
      },
      CLINICIAN_OPINION,
    ],
  },
  coordination_of_benefits: {
    statedReason: 'another plan may have to pay first',
    position:
      'Please tell me which other coverage the plan’s records show, correct them where they are out of date, and process this claim again.',
    questions: [
      {
        id: 'other_coverage',
        label: 'Was there any other insurance then?',
        example: 'No. My old plan ended when I changed jobs',
        leadIn: 'Other coverage at the time',
      },
    ],
  },
  step_therapy: {
    statedReason: 'the drug is not on the formulary, or another must be tried first',
    position:
      'I request an exception for this drug. Please review the prescription history and any statement from the prescriber, and identify each alternative that the plan would require first.',
    questions: [
      { ...TREATMENT_HISTORY, example: 'Two other drugs. One didn’t work, one caused a rash' },
      CLINICIAN_OPINION,
    ],
  },
  preventive: {
    statedReason: 'the care was not covered in full as preventive care',
    position:
      'Please review whether this care should have been processed as preventive, and if so, remove the amount charged to me.',
    questions: [
      {
        id: 'visit_purpose',
        label: 'Why was the visit or test booked?',
        example: 'A routine screening. I had no symptoms',
        leadIn: 'Why the care was scheduled',
      },
    ],
  },
  parity: {
    statedReason: 'a limit on mental health or substance use care applied',
    position:
      'Please identify the limit or criteria that were applied, and show that they are applied no more strictly than for comparable medical care.',
    questions: [
      {
        id: 'limit_applied',
        label: 'What limit did the plan apply?',
        example: 'They stopped paying after 20 therapy visits',
        leadIn: 'The limit that was applied',
      },
      CLINICIAN_OPINION,
      DAILY_IMPACT,
    ],
  },
  eligibility: {
    statedReason: 'coverage was not in effect',
    position:
      'Please check the plan’s enrollment and premium records, tell me the dates of coverage that they show, and process this claim again once they are correct.',
    questions: [
      {
        id: 'enrollment_history',
        label: 'When did coverage start, and was it paid?',
        example: 'It started January 1 and comes out of every paycheck',
        leadIn: 'My enrollment and payments',
      },
    ],
  },
  other: {
    statedReason: '',
    position:
      'I dispute this decision. Please review it again with the complete record, and identify the plan provision on which it rests.',
    questions: [
      {
        id: 'disagreement',
        label: 'Why do you think the denial is wrong?',
        example: 'Say what happened, in your own words',
        leadIn: 'Why I disagree',
      },
    ],
  },
};

/** Returns the questions of `reason` that have a non-blank answer, with that answer. */
export function getAnsweredQuestions(
  reason: AppealReason,
  answers: Record<string, string | undefined>,
): (Question & { answer: string })[] {
  return REASON_GUIDES[reason].questions
    .map((question) => ({ ...question, answer: answers[question.id]?.trim() ?? '' }))
    .filter(({ answer }) => answer !== '');
}
