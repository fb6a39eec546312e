import type { AppealReason } from './appeal';

export type TriageStep = {
  title: string;
  body: string;
  /** `first` may settle the matter without a letter; `supporting` strengthens the letter. */
  priority: 'urgent' | 'first' | 'supporting';
  /** `party` completes "Call ...". */
  call?: { party: string; script: string[] };
};

type Call = TriageStep['call'];

function createFirstStep(title: string, body: string, call?: Call): TriageStep {
  return { title, body, priority: 'first', call };
}

function createSupportingStep(title: string, body: string, call?: Call): TriageStep {
  return { title, body, priority: 'supporting', call };
}

const CRITERIA_CALL = {
  party: 'your plan',
  script: [
    'Please send me the criteria or policy that you used for this denial, and the reviewer’s notes.',
    'How can the doctor request a peer-to-peer review?',
  ],
};

/** The step for each denial reason. The wording is editorial and states no law. */
export const REASON_STEPS: Record<AppealReason, TriageStep> = {
  medical_necessity: createSupportingStep(
    'Get the plan’s criteria',
    'Appeals like this are won by showing that each of the plan’s criteria is met. The doctor can also ask to speak with the plan’s reviewer.',
    CRITERIA_CALL,
  ),
  prior_authorization: createFirstStep(
    'Ask the provider to request approval',
    'Getting approval is usually the provider’s job, and many plans grant it after the fact.',
    {
      party: 'the provider’s office',
      script: [
        'My claim was denied for lack of prior authorization. Did you request one? What is its number?',
        'If not, please request it now, retroactively if the care has been given.',
        'Please hold any bill until the plan answers.',
      ],
    },
  ),
  out_of_network: createFirstStep(
    'Ask the plan to reprocess it',
    'You may owe only in-network costs if it was an emergency, the hospital was in network, or the plan’s directory was wrong.',
    {
      party: 'your plan',
      script: [
        'Was this provider, or the facility, listed as in network on the date of service?',
        'Please reprocess the claim as in network, or open a request for a network exception.',
      ],
    },
  ),
  emergency: createSupportingStep(
    'Appeal with the triage notes',
    'What counts is how the symptoms looked when you went in, not what the diagnosis turned out to be. Ask the hospital for its notes from your arrival.',
  ),
  experimental: createSupportingStep(
    'Get the plan’s policy first',
    'The policy lists the evidence that the plan relied on, so the doctor can answer it with newer studies.',
    CRITERIA_CALL,
  ),
  coding: createFirstStep(
    'Ask for a corrected claim',
    'A billing error is fixed by the provider resending the claim. That is usually faster than an appeal.',
    {
      party: 'the billing office',
      script: [
        'My claim was denied for a billing error or missing information. Can you see what is wrong?',
        'Please send the insurer a corrected claim. When will it go out?',
        'Please hold my account until it has been processed.',
      ],
    },
  ),
  timely_filing: createFirstStep(
    'Call the provider first',
    'When an in-network provider files late, the loss is usually theirs and not yours.',
    {
      party: 'the billing office',
      script: [
        'My claim was denied as filed too late. When did you first send it?',
        'Please send the insurer proof of that date, and a copy to me.',
        'If it was late, please confirm that I won’t be billed.',
      ],
    },
  ),
  duplicate: createFirstStep(
    'Find out if the first claim was paid',
    'If it was, you may owe nothing more. If these were separate services, the provider needs to mark them that way.',
    {
      party: 'your plan',
      script: [
        'Which claim does this one duplicate, and was that one paid?',
        'Please send me its explanation of benefits.',
      ],
    },
  ),
  excluded: createSupportingStep(
    'Get the exact wording of the exclusion',
    'An exclusion may not fit your care, or the care may have been billed under the wrong code.',
    {
      party: 'your plan',
      script: [
        'Which section of the plan excludes this? Please send me the full wording.',
        'Would it be covered under a different code or diagnosis?',
      ],
    },
  ),
  coordination_of_benefits: createFirstStep(
    'One call may fix this',
    'The plan thinks that you have other insurance. Updating its records usually releases the claim.',
    {
      party: 'your plan',
      script: [
        'I’d like to update my coordination of benefits. What other coverage do you show?',
        'Please correct that, and reprocess every claim that was denied for it.',
      ],
    },
  ),
  step_therapy: createFirstStep(
    'Ask the prescriber to request an exception',
    'Plans make exceptions when other drugs failed or are unsafe. With Medicare, a pharmacy drug follows the Part D rules.',
    {
      party: 'the prescriber’s office',
      script: [
        'My plan denied this prescription. Please send it an exception request.',
        'Please list the drugs that were tried, and why the others aren’t suitable.',
      ],
    },
  ),
  preventive: createFirstStep(
    'Have the provider check the coding',
    'A screening that was billed as a diagnostic test loses its free coverage. A corrected claim can fix that.',
    {
      party: 'the billing office',
      script: [
        'I was charged for what I booked as preventive care. Was it coded as screening or diagnostic?',
        'If it was a screening, please send a corrected claim and hold my account.',
      ],
    },
  ),
  parity: createSupportingStep(
    'Ask how medical care is treated',
    'Most plans can’t limit mental health or addiction care more strictly than other care.',
    {
      party: 'your plan',
      script: [
        'Please send me the criteria that you used for this denial.',
        'Does the same limit apply to comparable medical care? Please send me that comparison.',
      ],
    },
  ),
  eligibility: createFirstStep(
    'Check your enrollment first',
    'This is often a records error, which whoever enrolled you can correct.',
    {
      party: 'your employer, or whoever enrolled you',
      script: [
        'A claim was denied because I don’t show as covered. What dates do you have for me?',
        'Please send the insurer a correction, and send me proof of coverage.',
      ],
    },
  ),
  other: createSupportingStep(
    'Find out the exact reason',
    'An appeal is strongest when it answers the reason that the plan gave.',
    {
      party: 'your plan',
      script: [
        'Why exactly was this denied, and under which part of the plan?',
        'What would you need in order to approve it?',
      ],
    },
  ),
};
