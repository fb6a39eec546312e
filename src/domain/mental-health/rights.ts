import { HELP_LINES } from '../help-lines';
import type { LegalRight } from '../legal-right';
import type { CoverageSource, PlanDraft } from '../plan';

export type HelpContact = { name: string; phone: string | null };

type PlanCoverage = Pick<PlanDraft, 'coverageSource' | 'funding'>;

const PARITY_DETAIL =
  'Copays, deductibles, visit limits and approval rules for mental health and addiction care can’t be stricter than those for medical care.';

const PRIVATE_RIGHTS: readonly LegalRight[] = [
  {
    title: 'You can rely on the directory',
    detail:
      'If the plan’s directory wrongly listed your therapist as in network, you pay the in-network amount. Keep a screenshot.',
    citation: '42 USC 300gg-115(b)',
  },
  {
    title: 'Emergencies need no approval',
    detail: 'Emergency room care, in network or not, is covered at your in-network cost.',
    citation: '42 USC 300gg-111(a)',
  },
];

function createCriteriaRight(citation: string): LegalRight {
  return {
    title: 'You can see the plan’s rules',
    detail: 'On request, the plan must give you the criteria it uses to decide if care is needed.',
    citation,
  };
}

const MEDICARE_PARITY: LegalRight = {
  title: 'Medicare has its own rules',
  detail:
    'The federal parity law doesn’t apply to Medicare. Medicare covers therapy and psychiatry from providers who accept it.',
  citation: null,
};

const RIGHTS: Record<CoverageSource, readonly LegalRight[]> = {
  employer: [
    {
      title: 'Equal terms with medical care',
      detail: `${PARITY_DETAIL} The law doesn’t force a job’s plan to cover this care, and some small employers are exempt.`,
      citation: '29 USC 1185a; 42 USC 300gg-26',
    },
    createCriteriaRight('29 USC 1185a; 42 USC 300gg-26'),
    ...PRIVATE_RIGHTS,
  ],
  individual: [
    {
      title: 'Mental health care must be covered',
      detail:
        'It is an essential benefit of Marketplace and other ACA plans. Short-term and grandfathered plans are exceptions.',
      citation: '42 USC 18022(b)(1)(E)',
    },
    { title: 'Equal terms with medical care', detail: PARITY_DETAIL, citation: '42 USC 300gg-26' },
    createCriteriaRight('42 USC 300gg-26'),
    ...PRIVATE_RIGHTS,
  ],
  medicare_advantage: [
    MEDICARE_PARITY,
    {
      title: 'You can appeal a denial',
      detail: 'File within 65 days of the notice. An urgent appeal is decided within 72 hours.',
      citation: '42 CFR 422.582(b), 422.590',
    },
  ],
  part_d: [
    {
      title: 'Part D covers medicine, not therapy',
      detail: 'Therapy falls under Part B or your Medicare Advantage plan.',
      citation: null,
    },
    {
      title: 'You can ask for a drug exception',
      detail:
        'With your prescriber’s statement, ask the plan to cover an unlisted drug or to skip a try-this-first rule.',
      citation: '42 CFR 423.578',
    },
  ],
  original_medicare: [
    MEDICARE_PARITY,
    {
      title: 'You can appeal a denial',
      detail: 'Your appeal must arrive within 120 days of receiving the notice.',
      citation: '42 CFR 405.942(a)',
    },
  ],
  medicaid: [
    {
      title: 'Your state sets the benefits',
      detail:
        'A separate company may run mental health care. Ask your plan which one, and which parity rules apply.',
      citation: null,
    },
    {
      title: 'You can appeal, and keep your care meanwhile',
      detail:
        'In a managed care plan, appeal within 60 days of the notice. Ask within 10 days to keep ongoing care; you may owe its cost if you lose.',
      citation: '42 CFR 438.402(c)(2)(ii), 438.420',
    },
  ],
  other: [
    {
      title: 'Your rights depend on the kind of plan',
      detail:
        'Federal parity rules cover most job and Marketplace plans, but may not cover short-term plans or sharing ministries. Set where your coverage comes from in your plan to see yours.',
      citation: null,
    },
  ],
};

export function getMentalHealthRights(source: CoverageSource): readonly LegalRight[] {
  return RIGHTS[source];
}

/** Returns the agency that takes complaints about the plan. */
export function getHelpContact({ coverageSource, funding }: PlanCoverage): HelpContact {
  switch (coverageSource) {
    case 'medicare_advantage':
    case 'part_d':
    case 'original_medicare':
      return { name: 'Medicare', phone: HELP_LINES.medicare };
    case 'medicaid':
      return { name: 'your state’s Medicaid office', phone: null };
    case 'employer':
      if (funding !== 'insured')
        return { name: 'the Labor Department', phone: HELP_LINES.laborDepartment };
      return { name: 'your state’s insurance department', phone: null };
    case 'individual':
    case 'other':
      return { name: 'your state’s insurance department', phone: null };
  }
}
