import { formatLongDate, type CalendarDate } from '../calendar-date';
import { formatMoney } from '../money';
import type { Profile } from '../profile';
import { LETTER_SECTIONS, type AppealDraft, type Letter, type LetterSection } from './appeal';
import { getEnclosureChecklist } from './enclosures';
import { writeSections } from './letter-sections';
import { getLevelRule } from './levels';
import { findBlank } from './screening';

export type LetterContext = { profile: Profile; today: CalendarDate };

export const REQUIRED_FIELD_LABELS = {
  name: 'Your name',
  address: 'Your mailing address',
  memberId: 'Member ID',
  patientName: 'Patient’s name',
};
export type RequiredField = keyof typeof REQUIRED_FIELD_LABELS;

type FieldGap = { field: RequiredField; label: string };

/** Something that must be filled in before a letter is shared. */
export type LetterGap = FieldGap | { section: LetterSection; label: string };

function getFieldValues(appeal: AppealDraft, profile: Profile): Record<RequiredField, string> {
  return {
    name: profile.name,
    address: profile.address,
    memberId: appeal.memberId || profile.memberId,
    patientName: appeal.patientRelation === 'self' ? profile.name : appeal.patientName,
  };
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function getRecipientLines({ recipientName, recipientAddress }: AppealDraft): string[] {
  const isNameInAddress = recipientAddress.toLowerCase().startsWith(recipientName.toLowerCase());
  const lines = splitLines(`${isNameInAddress ? '' : recipientName}\n${recipientAddress}`);
  return lines.length > 0 ? lines : ['Appeals Department'];
}

/** Returns the parts that every letter of an appeal shares. A missing value shows as `[label]`. */
export function buildLetterFrame(
  appeal: AppealDraft,
  { profile, today }: LetterContext,
): Omit<Letter, 'title' | 'subject' | 'paragraphs'> {
  const values = getFieldValues(appeal, profile);
  const getValue = (field: RequiredField) =>
    values[field].trim() || `[${REQUIRED_FIELD_LABELS[field]}]`;
  const codes = appeal.suggestedCodes.filter((code) => code.isConfirmed).map(({ code }) => code);
  const details = {
    Patient: getValue(appeal.patientRelation === 'self' ? 'name' : 'patientName'),
    'Member ID': getValue('memberId'),
    Provider: appeal.provider,
    'Date of service': appeal.serviceDate ? formatLongDate(appeal.serviceDate) : '',
    'Amount denied': appeal.amountCents ? formatMoney(appeal.amountCents) : '',
    'Denial code': appeal.adjustmentCode,
    'Medical codes': codes.join(', '),
  };
  return {
    senderLines: [getValue('name'), ...splitLines(`${getValue('address')}\n${profile.phone}`)],
    date: today,
    recipientLines: getRecipientLines(appeal),
    details: Object.entries(details)
      .filter(([, value]) => value !== '')
      .map(([label, value]) => ({ label, value })),
    salutation: 'Dear Appeals Reviewer:',
    signature: getValue('name'),
    enclosures: [],
  };
}

/** Completes "Appeal of ...". A prior-authorization denial may have no claim number. */
export function describeClaim({ claimNumber }: AppealDraft): string {
  return claimNumber ? `claim ${claimNumber}` : 'a coverage denial';
}

/** Returns the text of each section, with the user's edits applied. */
function getLetterSections(appeal: AppealDraft): Record<LetterSection, string> {
  return { ...writeSections(appeal), ...appeal.letterEdits };
}

/** Returns the stored copy of a sent letter, or else assembles the letter from the records. */
export function buildAppealLetter(appeal: AppealDraft, context: LetterContext): Letter {
  const date = appeal.sentDate ?? context.today;
  if (appeal.sentLetter) return { ...appeal.sentLetter, date };

  const { label } = getLevelRule(appeal);
  const sections = getLetterSections(appeal);
  return {
    ...buildLetterFrame(appeal, context),
    title: `${label} letter`,
    date,
    subject: `${label} ${appeal.level === 'external' ? 'for' : 'of'} ${describeClaim(appeal)}`,
    paragraphs: LETTER_SECTIONS.flatMap((section) => sections[section].split(/\n\s*\n/))
      .map((paragraph) => paragraph.trim())
      .filter(Boolean),
    enclosures: getEnclosureChecklist(appeal)
      .filter((enclosure) => enclosure.isChecked)
      .map((enclosure) => enclosure.label),
  };
}

/** Returns the required fields that are empty, or that still hold a bracketed blank. */
export function findFieldGaps(appeal: AppealDraft, profile: Profile): FieldGap[] {
  const values = getFieldValues(appeal, profile);
  return (Object.keys(values) as RequiredField[])
    .filter((field) => field !== 'patientName' || appeal.patientRelation !== 'self')
    .filter((field) => values[field].trim() === '' || findBlank(values[field]))
    .map((field) => ({ field, label: REQUIRED_FIELD_LABELS[field] }));
}

/** Returns everything unfilled in the appeal letter: fields first, then blanks in its body. */
export function findLetterGaps(appeal: AppealDraft, profile: Profile): LetterGap[] {
  if (appeal.sentLetter) return [];
  const sections = getLetterSections(appeal);
  const sectionGaps = LETTER_SECTIONS.flatMap((section) => {
    const label = findBlank(sections[section]);
    return label ? [{ section, label }] : [];
  });
  return [...findFieldGaps(appeal, profile), ...sectionGaps];
}

/**
 * Returns the copy to store when `appeal` is marked as sent. Returns null when no letter can have
 * been sent: the appeal was made by phone, or the letter has gaps, which block sharing.
 */
export function createSentLetter(appeal: AppealDraft, context: LetterContext): Letter | null {
  const isLetterSent =
    appeal.sendMethod !== 'phone' && findLetterGaps(appeal, context.profile).length === 0;
  return isLetterSent ? buildAppealLetter(appeal, context) : null;
}

/** Formats `letter` as plain text, for pasting into an insurer's website. */
export function formatLetterText(letter: Letter): string {
  const blocks = [
    letter.senderLines,
    [formatLongDate(letter.date)],
    letter.recipientLines,
    [`Re: ${letter.subject}`, ...letter.details.map(({ label, value }) => `${label}: ${value}`)],
    [letter.salutation],
    ...letter.paragraphs.map((paragraph) => [paragraph]),
    ['Sincerely,', letter.signature],
    letter.enclosures.length > 0 ? ['Enclosures:', ...letter.enclosures] : [],
  ];
  return blocks
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
