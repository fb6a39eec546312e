import type { DenialReason } from '../denial-reason';

type GroupCode = 'CO' | 'PR' | 'OA' | 'PI';

/** The group code says who bears an adjustment. */
export const GROUP_CODE_MEANINGS: Record<GroupCode, string> = {
  CO: 'The provider agreed to write this off, so it should not be billed to you.',
  PR: 'The provider may bill you for this. You can still appeal.',
  OA: 'Not assigned to you or the provider. Another insurer is often involved.',
  PI: 'The insurer reduced its payment and did not assign the difference to you.',
};

export type AdjustmentCode = {
  /** As displayed, such as `CO-50`. */
  label: string;
  group: GroupCode | null;
  /** The claim adjustment reason code (CARC), such as `50`. */
  code: string;
  meaning: string;
  /** False for cost sharing and price adjustments. */
  isDenial: boolean;
  reason: DenialReason | null;
};

/** X12 holds the copyright of the official descriptions, so the wording is original. */
const DENIAL_CODES: Record<string, [meaning: string, reason: DenialReason]> = {
  4: ['The billing code and its modifier conflict', 'coding'],
  5: ['The billing code does not fit where you got care', 'coding'],
  11: ['The diagnosis does not fit the service', 'coding'],
  16: ['The claim is incomplete or has an error', 'coding'],
  18: ['The same claim was sent twice', 'duplicate'],
  22: ['Another plan may have to pay first', 'coordination_of_benefits'],
  26: ['The care was before your coverage began', 'eligibility'],
  27: ['The care was after your coverage ended', 'eligibility'],
  29: ['The claim was sent too late', 'timely_filing'],
  31: ['The insurer cannot find you in its records', 'eligibility'],
  39: ['Advance approval was refused', 'prior_authorization'],
  40: ['Not seen as an emergency', 'emergency'],
  49: ['Seen as routine care that is not covered', 'preventive'],
  50: ['Not seen as medically needed', 'medical_necessity'],
  55: ['Seen as experimental', 'experimental'],
  56: ['Seen as unproven', 'experimental'],
  96: ['Not covered; the remark code says why', 'excluded'],
  97: ['Paid as part of another service', 'coding'],
  109: ['The claim went to the wrong insurer', 'coordination_of_benefits'],
  119: ['Your limit for this benefit is used up', 'excluded'],
  150: ['The records do not justify this level of care', 'medical_necessity'],
  151: ['The records do not justify this many services', 'medical_necessity'],
  167: ['The plan excludes this diagnosis', 'excluded'],
  177: ['The plan’s eligibility rules were not met', 'eligibility'],
  197: ['There was no advance approval', 'prior_authorization'],
  198: ['The care went beyond what was approved', 'prior_authorization'],
  200: ['The care was during a gap in your coverage', 'eligibility'],
  204: ['Not a benefit of your plan', 'excluded'],
  227: ['The insurer needs answers from you', 'coding'],
  236: ['These codes cannot be billed together', 'coding'],
  242: ['The provider is outside the network', 'out_of_network'],
  252: ['The insurer needs medical records', 'coding'],
  272: ['The plan’s coverage rules were not met', 'step_therapy'],
  279: ['The provider is outside the preferred network', 'out_of_network'],
  288: ['There was no referral', 'prior_authorization'],
  B13: ['This was already paid', 'duplicate'],
};

const PAYMENT_CODES: Record<string, string> = {
  1: 'Went toward your deductible',
  2: 'Your percentage share (coinsurance)',
  3: 'Your flat fee (copay)',
  23: 'Reflects what another plan paid',
  45: 'The price is above the allowed amount',
};

const CODE_PATTERN = /^(CO|PR|OA|PI)?[\s\-–:]*0*([AB]?\d{1,3})$/;
// The lookahead rejects amounts and longer numbers, such as `PR 2.00` or the ZIP in `CO 80202`.
const CODE_IN_TEXT_PATTERN =
  /\b(?:(?:CO|PR|OA|PI) ?[-–]? ?|(?:CARC|[Rr]eason [Cc]ode):? ?)([AB]?\d{1,3})\b(?![.,/]\d)/g;

/** Looks up a code typed as `CO-50`, `co 50` or `50`. Returns undefined for an unknown code. */
export function getAdjustmentCode(text: string): AdjustmentCode | undefined {
  const [, groupText, code = ''] = CODE_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  const [meaning = PAYMENT_CODES[code], reason = null] = DENIAL_CODES[code] ?? [];
  if (meaning === undefined) return undefined;
  const group = (groupText as GroupCode | undefined) ?? null;
  const label = group ? `${group}-${code}` : code;
  return { label, group, code, meaning, isDenial: reason !== null, reason };
}

/** Returns the distinct known codes printed in `text`, in order of appearance. */
export function findAdjustmentCodes(text: string): AdjustmentCode[] {
  const codes = [...text.matchAll(CODE_IN_TEXT_PATTERN)].flatMap(
    ([match, code = '']) => getAdjustmentCode(match) ?? getAdjustmentCode(code) ?? [],
  );
  return [...new Map(codes.map((code) => [code.label, code])).values()];
}
