import { LETTER, type NormalizedText } from './normalize';
import { findPatternSpans, type Span } from './span';

const PHONE_PATTERN =
  /(?:\+ ?1[ .-]?|\b1[ .-])?(?:\( ?\d{3} ?\)[\s.-]?|\b\d{3}(?: ?[./•·-] ?| ))\d{3}(?: ?[.•·-] ?| )?\d{4}(?!\d|\.\d)(?: ?(?:x|ext\.?) ?\d{1,5}\b)?/g;
const INTERNATIONAL_PHONE_PATTERN = /\+\d{1,3}(?:[ -]?\d|\n\d(?=\d\d[ -]\d{4})){8,12}(?!\d|\.\d)/g;
/**
 * Seven digits need a label, since `500-1000` is otherwise a price range. The pattern starts at
 * the digits, which are rarer than the first letters of the labels.
 */
const LABELLED_PHONE_PATTERN =
  /\b\d{3}[\d.-]\d{4}(?<=\b(?:(?:tele)?phone|tel|cell|mobile|fax|call|text|reach|line)\b[^\d$]{0,16}.{8})(?:(?<!\d{8})|(?<=\d{8})\d{2,3})\b/g;
const SSN_PATTERN = /(?:\b\d{3}|xxx|\*\*\*)( ?- ?|[ .])(?:\d\d|xx|\*\*)\1\d{4}(?!\d|[.-]\d)/g;
const EMAIL_DOMAIN_PATTERN = /@ ?[a-z\d][a-z\d-]{0,62}(?:\.[a-z\d-]{1,63}){0,4} ?\.[a-z]{2,24}/g;
const SPELLED_DOMAIN_PATTERN =
  / [[(]?at[\])]? [a-z\d-]{2,40} [[(]?dot[\])]? (?:com|net|org|edu|gov)\b/g;
const EMAIL_LOCAL_CHARACTER = new RegExp(`[${LETTER}\\d._%+'-]`);
const MAX_EMAIL_LOCAL_LENGTH = 64;

/** Searches from the `@` backwards: a forward search would rescan every word of the text. */
function findEmails(text: string): Span[] {
  const domains = [
    ...findPatternSpans(text, EMAIL_DOMAIN_PATTERN, 'EMAIL'),
    ...(text.includes('dot') ? findPatternSpans(text, SPELLED_DOMAIN_PATTERN, 'EMAIL') : []),
  ];
  return domains.map((domain) => {
    let start = text[domain.start - 1] === ' ' ? domain.start - 1 : domain.start;
    const minStart = start - MAX_EMAIL_LOCAL_LENGTH;
    while (start > minStart && EMAIL_LOCAL_CHARACTER.test(text.charAt(start - 1))) start -= 1;
    return { ...domain, start };
  });
}

/** Finds phone numbers, Social Security numbers and e-mail addresses. */
export function findContactDetails({ lowerCaseText: text }: NormalizedText): Span[] {
  return [
    ...findEmails(text),
    ...Array.from(text.matchAll(SSN_PATTERN), ({ 0: value, index }): Span => {
      return { start: index, end: index + value.length, kind: 'SSN' };
    }),
    ...findPatternSpans(text, PHONE_PATTERN, 'PHONE'),
    ...findPatternSpans(text, INTERNATIONAL_PHONE_PATTERN, 'PHONE'),
    ...findPatternSpans(text, LABELLED_PHONE_PATTERN, 'PHONE'),
  ];
}
