import { DENIAL_NOTICE_ENCLOSURE, type AppealDraft, type AppealReason } from './appeal';

/** `label` is printed in the letter; `hint` tells the user where to get the item. */
type Enclosure = { label: string; hint: string };

export const DECISION_ENCLOSURE = 'Copy of the decision on my earlier appeal';
export const CLINICIAN_LETTER_ENCLOSURE = 'Letter from the treating clinician';

const CLINICIAN_LETTER = {
  label: CLINICIAN_LETTER_ENCLOSURE,
  hint: 'Often the strongest evidence you can send',
};
const MEDICAL_RECORDS = {
  label: 'Medical records and test results',
  hint: 'From the patient portal or the doctor’s office',
};
const GUIDELINES = {
  label: 'Treatment guidelines or studies',
  hint: 'Ask the doctor which ones apply',
};
const ITEMIZED_BILL = { label: 'Itemized bill', hint: 'Ask the billing office for one with codes' };
const PLAN_PAGE = {
  label: 'Relevant pages of the plan document',
  hint: 'From the insurer’s website or your benefits office',
};
const REFERRAL = { label: 'Referral or order', hint: 'From the doctor who sent you' };

const REASON_ENCLOSURES: Record<AppealReason, Enclosure[]> = {
  medical_necessity: [CLINICIAN_LETTER, MEDICAL_RECORDS, GUIDELINES],
  prior_authorization: [
    { label: 'Authorization number or request', hint: 'Ask the provider’s office' },
    { label: 'Notes of my calls', hint: 'Dates, names and reference numbers' },
    CLINICIAN_LETTER,
  ],
  out_of_network: [
    { label: 'Dated copy of the provider directory', hint: 'A screenshot with the date showing' },
    REFERRAL,
    ITEMIZED_BILL,
  ],
  emergency: [
    { label: 'Emergency room triage notes', hint: 'From the hospital’s records office' },
    { label: 'Discharge papers', hint: 'The pages you took home' },
  ],
  experimental: [
    CLINICIAN_LETTER,
    GUIDELINES,
    { label: 'FDA label or approval', hint: 'If a drug or device is involved' },
  ],
  coding: [ITEMIZED_BILL, { label: 'Corrected claim', hint: 'From the billing office' }],
  timely_filing: [
    { label: 'Proof of when the claim was sent', hint: 'Ask the billing office for the receipt' },
  ],
  duplicate: [
    { label: 'Explanation of benefits for each claim', hint: 'From the insurer’s website' },
    ITEMIZED_BILL,
  ],
  excluded: [PLAN_PAGE, CLINICIAN_LETTER],
  coordination_of_benefits: [
    { label: 'Letter showing when other coverage ended', hint: 'From the other insurer' },
    { label: 'The other plan’s explanation of benefits', hint: 'If it processed this claim' },
  ],
  step_therapy: [
    CLINICIAN_LETTER,
    { label: 'Prescription history', hint: 'Your pharmacy can print it' },
  ],
  preventive: [
    REFERRAL,
    { label: 'Screening recommendation', hint: 'Ask the doctor which one applies' },
    ITEMIZED_BILL,
  ],
  parity: [
    CLINICIAN_LETTER,
    { ...PLAN_PAGE, hint: 'Mental health and medical benefits, side by side' },
  ],
  eligibility: [
    { label: 'Proof of enrollment', hint: 'From your employer or the Marketplace' },
    { label: 'Proof of premium payments', hint: 'Pay stubs or bank statements' },
  ],
  other: [ITEMIZED_BILL, MEDICAL_RECORDS],
};

/** Returns the suggested enclosures, then those that the user added. */
export function getEnclosureChecklist(appeal: AppealDraft): (Enclosure & { isChecked: boolean })[] {
  const suggested: Enclosure[] = [
    { label: DENIAL_NOTICE_ENCLOSURE, hint: 'Send copies, and keep the originals' },
  ];
  if (appeal.level !== 'first') {
    suggested.push({ label: DECISION_ENCLOSURE, hint: 'The letter that upheld the denial' });
  }
  if (appeal.patientRelation === 'other') {
    suggested.push({
      label: 'Signed form naming me as representative',
      hint: 'The plan needs it before it will talk to you',
    });
  }
  suggested.push(...REASON_ENCLOSURES[appeal.reason]);

  const added = appeal.enclosures
    .filter((label) => !suggested.some((enclosure) => enclosure.label === label))
    .map((label) => ({ label, hint: 'Added by you' }));
  return [...suggested, ...added].map((enclosure) => ({
    ...enclosure,
    isChecked: appeal.enclosures.includes(enclosure.label),
  }));
}

export function isClinicianLetterSuggested(reason: AppealReason): boolean {
  return REASON_ENCLOSURES[reason].includes(CLINICIAN_LETTER);
}
