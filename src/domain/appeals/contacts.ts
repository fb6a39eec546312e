import { HELP_LINES } from '../help-lines';
import type { AppealDraft } from './appeal';
import { getRegime } from './levels';

export type Contact = { name: string; description: string } & ({ phone: string } | { url: string });

const LABOR_DEPARTMENT: Contact = {
  name: 'U.S. Department of Labor',
  description: 'Free help with a plan from a private employer or union',
  phone: HELP_LINES.laborDepartment,
};
const STATE_DEPARTMENT: Contact = {
  name: 'Your state insurance department',
  description: 'Takes complaints about insurers. Find yours in the NAIC directory',
  url: 'https://content.naic.org/consumer.htm',
};
const MEDICARE: Contact = {
  name: 'Medicare',
  description: 'Help with appeals, and complaints about a plan',
  phone: HELP_LINES.medicare,
};
const MARKETPLACE: Contact = {
  name: 'Health Insurance Marketplace',
  description: 'Fixes enrollment and premium records',
  phone: HELP_LINES.marketplace,
};
const NO_SURPRISES: Contact = {
  name: 'No Surprises Help Desk',
  description: 'Emergency and surprise out-of-network bills',
  phone: HELP_LINES.noSurprises,
};

/** State insurance law does not reach a self-funded plan (29 USC 1144(b)(2)(B)). */
function isStateRegulated({ coverageSource, employerType, funding }: AppealDraft): boolean {
  if (coverageSource === 'employer') return funding !== 'self_funded' && employerType !== 'federal';
  return coverageSource === 'individual' || coverageSource === 'other';
}

/** Returns the agencies that can help. Medicaid has no verified national line. */
export function getContacts(appeal: AppealDraft): Contact[] {
  const regime = getRegime(appeal);
  if (regime === 'medicaid') return [];
  if (regime !== 'erisa' && regime !== 'aca' && regime !== 'contract') return [MEDICARE];

  const contacts: Contact[] = [];
  if (regime === 'erisa') contacts.push(LABOR_DEPARTMENT);
  if (isStateRegulated(appeal)) contacts.push(STATE_DEPARTMENT);
  if (appeal.coverageSource === 'individual') contacts.push(MARKETPLACE);
  const isSurpriseBill = appeal.reason === 'emergency' || appeal.reason === 'out_of_network';
  if (isSurpriseBill && appeal.coverageSource !== 'other') contacts.push(NO_SURPRISES);
  return contacts;
}

/** Returns advice on a source of help for which no phone number is bundled. */
export function getContactAdvice(appeal: AppealDraft): string {
  if (appeal.coverageSource === 'medicaid') {
    return 'Your state’s Medicaid office can help. Its number is on your notice or your card.';
  }
  if (appeal.coverageSource !== 'employer') {
    return 'To reach the plan itself, call the number on your insurance card.';
  }
  return appeal.funding === 'unknown'
    ? 'Ask your benefits office if the plan is self-funded. If it is, the state insurance department can’t help.'
    : 'Your employer’s benefits office can also contact the plan for you.';
}

/** Returns the regulator that a letter may name, or null when it is not certain. */
export function getRegulatorName(appeal: AppealDraft): string | null {
  const regime = getRegime(appeal);
  if (regime === 'erisa') return 'the U.S. Department of Labor';
  if (regime === 'medicaid') return 'the state Medicaid agency';
  if (regime === 'contract') return null;
  if (regime !== 'aca') return 'Medicare';
  const isInsured = appeal.coverageSource === 'individual' || appeal.funding === 'insured';
  return isInsured ? 'my state insurance department' : null;
}
