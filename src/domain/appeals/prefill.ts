import type { Bill } from '../bill';
import type { CalendarDate } from '../calendar-date';
import type { SavedDocument } from '../document';
import { parseDenial } from '../documents';
import { isPrivateCoverage, type CoverageSource, type Plan } from '../plan';
import { findPlanForDate } from '../plan-year';
import type { Profile } from '../profile';
import { redactText } from '../redaction';
import { findAdjustmentCodes } from './adjustment-codes';
import { createEmptyAppeal, type AppealDraft } from './appeal';

/** An appeal whose denial date may still be unknown. The date is asked for, never guessed. */
export type AppealPrefill = Omit<AppealDraft, 'denialDate'> & { denialDate: CalendarDate | null };

type PrefillSources = {
  document: SavedDocument | null;
  bill?: Bill | null;
  plans: readonly Plan[];
  profile: Profile;
};

const COVERAGE_PATTERNS: [CoverageSource, RegExp][] = [
  ['part_d', /\bMedicare (?:Part D|prescription drug) (?:plan|coverage)/i],
  ['medicare_advantage', /\bMedicare (?:Advantage|health plan)|\bCMS[- ]?10003\b/i],
  ['original_medicare', /\bMedicare Summary Notice\b/i],
  ['medicaid', /\b(?:your|state) (?:Medicaid|Medi-Cal)\b|\bMedicaid (?:health plan|managed care)/i],
];

const SERVICE_PATTERNS = [
  /(?:service (?:requested|denied)|(?:requested|denied) service|description of service|did not pay for|^service)s?:\s*(?:- )?([^\n]{3,100})/im,
  /\b(?:request|claim|coverage) for (?:an? |the |your )?((?:(?!\b(?:was|has|is|on|for)\b)[^\n.,;:]){3,60}?)(?= (?:was|has|is|on|for)\b|[.,;])/i,
  /\bthe ((?:[\w-]+ ){1,4})you (?:had|received|requested)\b/i,
];

const SALUTATION_PATTERN = /^Dear (?!(?:Mrs?|Ms|Mx|Miss|Dr)\b)(\S+) ([^\s,:]+)[,:]/m;

const NON_SERVICE_PATTERN =
  /\b(?:appeal|review|reconsideration|hearing|coverage|payment|benefits|information|authorization|services?|this|these)\b/i;

/** Returns the denied service as the notice names it, without its codes and amounts. */
function findService(noticeText: string): string {
  const match = SERVICE_PATTERNS.map((pattern) => pattern.exec(noticeText)?.[1]).find(
    (text) => text && !NON_SERVICE_PATTERN.test(text),
  );
  return (match ?? '')
    .replace(/,? (?:diagnosis\b|\$).*/i, '')
    .replace(/\(?\b(?:(?:CPT|HCPCS):? )?[A-Z\d]\d{4}\b\)?/g, '')
    .replace(/^[\s(,:-]+|[\s,:.-]+$/g, '')
    .replace(/^([^(]*)\)$/, '$1');
}

/** Compares given names, since a notice may add an initial or a suffix. */
function isSamePerson(leftName: string, rightName: string): boolean {
  const getGivenName = (name: string) =>
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .trim()
      .split(/\s+/)[0]
      ?.toLowerCase();
  return getGivenName(leftName) === getGivenName(rightName);
}

/** Returns the salutation's name if it has the patient's surname, unlike "Dear Plan Member". */
function findAddressee(noticeText: string, patientName: string): string {
  const [, givenName, surname] = SALUTATION_PATTERN.exec(noticeText) ?? [];
  return surname && patientName.endsWith(` ${surname}`) ? `${givenName} ${surname}` : '';
}

/** Prefers a plan whose insurer the notice names, then the plan year that contains `date`. */
function findPlan(
  plans: readonly Plan[],
  noticeText: string,
  date?: CalendarDate,
): Plan | undefined {
  const text = noticeText.toLowerCase();
  const namedPlans = plans.filter(({ insurer }) => insurer && text.includes(insurer.toLowerCase()));
  const candidates = namedPlans.length > 0 ? namedPlans : plans;
  return (date ? findPlanForDate(candidates, date) : undefined) ?? namedPlans[0];
}

/** For a date outside every plan year, the latest plan counts only if it shortens the window. */
function getFallbackCoverageSource([latestPlan]: readonly Plan[]): CoverageSource {
  const source = latestPlan?.coverageSource ?? 'other';
  return isPrivateCoverage(source) ? 'other' : source;
}

/** Reads what it can from the notice, then from the bill, the plan and the profile. */
export function prefillAppeal({ document, bill, plans, profile }: PrefillSources): AppealPrefill {
  const text = document?.ocrText ?? '';
  const notice = parseDenial(text);
  const codes = findAdjustmentCodes(text);
  const code = codes.find(({ isDenial }) => isDenial);
  const serviceDate = notice.serviceDate ?? bill?.serviceDate ?? null;
  const plan =
    plans.find(({ id }) => id === (document?.planId ?? bill?.planId)) ??
    findPlan(plans, text, serviceDate ?? notice.denialDate);
  const { patientName = '' } = notice;
  const userName = profile.name || findAddressee(text, patientName);
  const isOtherPatient = patientName && userName && !isSamePerson(patientName, userName);

  return {
    ...createEmptyAppeal(''),
    planId: plan?.id ?? null,
    // A notice that names Medicare or Medicaid outranks the plan: its window is the shorter one.
    coverageSource:
      COVERAGE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ??
      plan?.coverageSource ??
      getFallbackCoverageSource(plans),
    funding: plan?.funding ?? 'unknown',
    documentId: document?.id ?? null,
    billId: bill?.id ?? document?.billId ?? null,
    reason: notice.denialReason ?? code?.reason ?? 'other',
    adjustmentCode: code?.label ?? '',
    patientRelation: isOtherPatient ? 'other' : 'self',
    patientName,
    memberId: redactText(text).placeholders['[MEMBER_ID_1]'] ?? '',
    claimNumber: notice.claimNumber ?? '',
    service: notice.deniedLines[0]?.description || findService(text),
    provider: notice.provider ?? bill?.provider ?? '',
    serviceDate,
    amountCents: notice.amountAtStakeCents ?? bill?.owedCents ?? null,
    recipientName: notice.insurer ?? plan?.insurer ?? '',
    recipientAddress: [notice.appealsAddress, notice.appealsFax && `Fax ${notice.appealsFax}`]
      .filter(Boolean)
      .join('\n'),
    denialDate: notice.denialDate ?? null,
    noticeWindowDays: notice.appealWindowDays ?? null,
    customDeadline: notice.appealDeadline ?? null,
  };
}
