/** One-sentence definitions of insurance terms, in the user's words. */
export const TERMS = {
  allowedAmount: {
    name: 'Allowed amount',
    definition: 'The price your plan recognizes for a service, often far below what is billed.',
  },
  balanceBill: {
    name: 'Balance bill',
    definition:
      'What an out-of-network provider charges above the allowed amount, which no maximum limits.',
  },
  coinsurance: {
    name: 'Coinsurance',
    definition: 'The percentage of the price that you pay after you meet your deductible.',
  },
  copay: {
    name: 'Copay',
    definition: 'A flat fee for one kind of care, such as $30 for an office visit.',
  },
  deductible: {
    name: 'Deductible',
    definition: 'What you pay for covered care each plan year before your plan starts to share.',
  },
  embedded: {
    name: 'Per-person limits',
    definition:
      'In an “embedded” family plan, cost sharing starts for one person as soon as they meet their own deductible.',
  },
  eob: {
    name: 'Explanation of benefits (EOB)',
    definition:
      'Your insurer’s statement of what was billed, what it paid and what you owe; it is not a bill.',
  },
  fsa: {
    name: 'Flexible spending account (FSA)',
    definition: 'Pre-tax money from your paycheck for care, which you can lose at year end.',
  },
  funding: {
    name: 'Who pays the claims',
    definition:
      'Many large employers pay claims themselves, which changes your appeal rights; your benefits office can tell you.',
  },
  hsa: {
    name: 'Health savings account (HSA)',
    definition: 'A pre-tax account for care that you own, and whose money never expires.',
  },
  network: {
    name: 'Network',
    definition: 'The doctors and hospitals that have agreed on prices with your plan.',
  },
  oopMax: {
    name: 'Out-of-pocket maximum',
    definition:
      'The most you pay for covered in-network care in a plan year, not counting premiums.',
  },
  parity: {
    name: 'Parity',
    definition:
      'The rule that a plan’s mental health benefits can be no stricter than its medical benefits.',
  },
  premium: {
    name: 'Premium',
    definition: 'What you pay to have the plan, whether or not you get any care.',
  },
  preventive: {
    name: 'Preventive care',
    definition:
      'Routine checkups, screenings and vaccines, which most plans pay in full in network.',
  },
  priorAuthorization: {
    name: 'Prior authorization',
    definition: 'Approval that your plan requires before some care, or it may refuse to pay.',
  },
  referral: {
    name: 'Referral',
    definition:
      'Your primary doctor’s written order to see a specialist, which some plans require.',
  },
} as const;

export type TermId = keyof typeof TERMS;
