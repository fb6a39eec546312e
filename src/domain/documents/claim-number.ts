import { DATE_SOURCE } from './text/dates';

const LABEL = String.raw`\b(?:claim|clm|(?:icn|dcn|tcn)(?![\s\S]{0,400}\bclaim (?:id|n[ou]|#)))(?:(?: ?\/ ?| )(?:reference|ref|control|case|identification))?\.?\s?(?:number(?:\(s\))?|num|nbr|no|[il1]d|#)?(?: is)?[\s:#.]{0,4}`;
const FIRST_GROUP = String.raw`(?!${DATE_SOURCE}(?![\w-]))(?=[a-z-]{0,12}\d)(?:[a-z\d][a-z\d-]{3,28}[a-z\d]|\d{4}(?= \d{4} \d{3}))`;
/** Groups that each have a digit, and that fill the rest of the line. */
const SPACED_GROUPS = String.raw`(?!.*${DATE_SOURCE})[a-z-]{0,3}\d[a-z\d-]{0,8}(?: [a-z]{0,2}\d[a-z\d]{1,7}){2,4}$`;
/** Further groups of digits. A short or lettered suffix counts only when it ends the line. */
const LATER_GROUPS = String.raw`(?: \d{3,8}(?![\w.,/-]| (?![a-z ]{3,20}:)[a-z])){0,3}(?: (?:(?!of|on|in|id|no)[a-z]{2} \d{3,8}|\d\d)$)?`;
const CLAIM_NUMBER_PATTERN = new RegExp(
  String.raw`${LABEL}(${SPACED_GROUPS}|${FIRST_GROUP}${LATER_GROUPS})(?!\w|[.,]\d|-\w)`,
  'gim',
);
/** The rest of a number that wrapped at a hyphen, past any amounts in the cells beside it. */
const CONTINUATION_PATTERN = /^-(?: \$.*)?\n([a-z]*\d[a-z\d-]*)(?![\w$]|[.,]\d)/i;
const EARLIER_LABEL_PATTERN = /(?:\b(?:id|number|no|name|date|group|account)|#)[.:]?\s$/i;
/** A duplicate's denial also names the claim that was paid. */
const OTHER_CLAIM_PATTERN = /\b(?:original|previous|prior|earlier|duplicate of) $/i;

export function findClaimNumber(text: string): string | undefined {
  for (const { 0: matchedText, 1: number = '', index } of text.matchAll(CLAIM_NUMBER_PATTERN)) {
    const before = text.slice(Math.max(0, index - 30), index);
    // Below a row of labels, the first value belongs to the first label.
    const isLaterLabel = matchedText.includes('\n') && EARLIER_LABEL_PATTERN.test(before);
    if (isLaterLabel || OTHER_CLAIM_PATTERN.test(before)) continue;
    const endIndex = index + matchedText.length;
    const after = text.slice(endIndex, endIndex + 120);
    if (!after.startsWith('-')) return number.toUpperCase();
    const rest = CONTINUATION_PATTERN.exec(after)?.[1];
    return rest && `${number}-${rest}`.toUpperCase();
  }
  return undefined;
}
