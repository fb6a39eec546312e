import { PRIVATE_REGIMES } from './levels';
import type { Authority } from './process-authorities';

const PARITY = {
  title: 'Equal rules for mental health',
  explanation:
    'A plan that covers mental health or addiction care can’t limit it more strictly than medical care, and must share its criteria. The law doesn’t make a plan cover this care, and some small employers are exempt.',
  statement:
    'Limits on mental health and substance use benefits may be no more restrictive than those on medical benefits, and I request the criteria and the plan’s comparative analysis',
  usage: 'right',
  reasons: ['parity'],
} satisfies Partial<Authority>;

/** The protections for one kind of care. Sources are in docs/appeals.md. */
export const BENEFIT_AUTHORITIES: Authority[] = [
  {
    citation: '42 USC 300gg-111(a)',
    title: 'Emergencies are judged by symptoms',
    explanation:
      'If a sensible person would have thought it was an emergency, the plan must treat it as one: no prior approval, and in-network costs at any hospital. The final diagnosis doesn’t decide it.',
    statement:
      'Under the No Surprises Act, an emergency is judged by how the symptoms would appear to a prudent layperson, and emergency services must be covered without prior authorization and at in-network cost sharing',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    reasons: ['emergency'],
  },
  {
    citation: '42 USC 300gg-111, 300gg-132',
    title: 'No surprise bills',
    explanation:
      'You pay in-network costs in an emergency, and for an out-of-network doctor at an in-network hospital or surgery center unless you signed a consent form. Office visits and ground ambulances aren’t protected.',
    statement:
      'The No Surprises Act limits cost sharing to the in-network amount for emergency services and, absent valid written consent, for out-of-network care at an in-network hospital or surgery center',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    reasons: ['out_of_network'],
  },
  {
    citation: '42 USC 300gg-115(b)',
    title: 'A wrong directory is their mistake',
    explanation:
      'If the plan’s directory said the provider was in network, you pay only in-network costs. A dated screenshot is good proof.',
    statement:
      'In-network cost sharing also applies where the plan’s directory listed the provider as in network',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    reasons: ['out_of_network'],
  },
  {
    citation: '42 USC 300gg-13',
    title: 'Preventive care is free',
    explanation:
      'Recommended screenings and vaccines cost nothing in network. A test for symptoms, or a visit billed separately, can still cost money. Grandfathered plans are exempt.',
    statement: 'Recommended preventive services must be covered in network with no cost sharing',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    reasons: ['preventive'],
  },
  { ...PARITY, citation: '29 USC 1185a', regimes: ['erisa'] },
  { ...PARITY, citation: '42 USC 300gg-26', regimes: ['aca'] },
  {
    citation: '42 USC 300gg-12',
    title: 'No canceling after the fact',
    explanation:
      'A plan can’t cancel your coverage back in time unless you committed fraud or misled it on purpose. Coverage can still end for unpaid premiums.',
    statement:
      'Coverage may not be rescinded except for fraud or an intentional misrepresentation of material fact',
    usage: 'right',
    regimes: PRIVATE_REGIMES,
    reasons: ['eligibility'],
  },
  {
    citation: '45 CFR 156.122(c)',
    title: 'Exceptions to the drug list',
    explanation:
      'You can ask for a drug that isn’t on the plan’s list. The plan has 72 hours to answer, or 24 if it is urgent, and an outside reviewer can overrule it.',
    statement:
      'The plan must offer an exception process for a clinically appropriate drug that is not on its formulary',
    usage: 'right',
    regimes: ['aca'],
    reasons: ['step_therapy'],
    condition: (appeal) => appeal.coverageSource === 'individual',
  },
  {
    citation: '42 CFR 423.578',
    title: 'Exceptions to the drug list',
    explanation:
      'With a statement from your prescriber, you can ask a Part D plan to cover an unlisted drug, skip step therapy or charge a lower tier.',
    statement:
      'The plan must consider an exception to its formulary or step therapy rules on the prescriber’s supporting statement',
    usage: 'right',
    regimes: ['part_d'],
    reasons: ['step_therapy', 'excluded', 'medical_necessity', 'prior_authorization'],
  },
];
