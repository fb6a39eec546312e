import { DATE_SOURCE } from './dates';
import { matchAt } from './search';
import type { Span } from './span';

const MAX_COMMA_GROUP_LENGTH = 4;
export const PROCEDURE_CODE_SOURCE =
  '(?:cpt|hcpcs)?-?[a-z\\d]\\d{3}[a-z\\d](?:-?[a-z][a-z\\d]|-\\d\\d?|-[a-z]){0,3}';
const MONTH_AND_DAY = '(?:0\\d|1[0-2])[0-3]\\d';
const COMPACT_DATE = `(?:20\\d\\d${MONTH_AND_DAY}|${MONTH_AND_DAY}20[23]\\d)`;
/** Long digit strings that carry meaning rather than identity. */
export const MEANINGFUL_NUMBER_PATTERN = new RegExp(
  `^(?:${[
    `${PROCEDURE_CODE_SOURCE}(?:-${PROCEDURE_CODE_SOURCE})?`,
    `(?:[a-z]{2,8})?${DATE_SOURCE}(?:t\\d+|-${DATE_SOURCE})?`,
    `${COMPACT_DATE}(?:-${COMPACT_DATE})?`,
    '[a-z]\\d{2}[a-z\\d]{3}[ads]', // ICD-10 code without its period
    '0[a-z\\d][a-z][a-z\\d]{4}', // ICD-10 procedure code
    '(?:0\\d{3}|\\d{5})-\\d{3,4}-\\d\\d?', // national drug code
    '\\d{1,4}0-\\d{1,4}0|20\\d\\d-20\\d\\d', // range of amounts or years
    'cms-\\d+', // federal form
    '\\d{1,3}0{5}', // round amount
    '\\d{3,4}[a-z]{1,2}-\\d{1,3}[a-z]?', // section of the US Code
    '[\\d-]+(?:mc?g|iu|ml|units?)', // dose
    '\\d{5}-?[a-z]{3,}(?:-[a-z]+)*', // code joined to its description
  ].join('|')})$`,
);
const LINE_ITEM_PATTERN = /[a-z\d]\d{3,4}(?:-\w\w)?[ \n|/-]{1,3}[a-z][^:$]{1,60}?(?:\$|\d\.\d\d)/y;

/** Whether the number at `span` is part of an amount, a percentage or a slash-separated date. */
export function isQuantity(text: string, { start, end }: Span): boolean {
  const before = text.slice(Math.max(0, start - 2), start);
  const after = text.slice(end, end + 2);
  // A scan reads the `S` of `SC4091` as `$`.
  const isDollars = /\$ ?$/.test(before) && /[\dilos]/.test(text.charAt(start));
  if (isDollars || /\d[./]$/.test(before) || /^(?:[./][\do]|%)/.test(after)) return true;
  // Beside a longer value, a comma separates fields rather than thousands or cents.
  return end - start <= MAX_COMMA_GROUP_LENGTH && (/\d,$/.test(before) || /^,[\do]/.test(after));
}

/** Whether a procedure code, a description and an amount start at `index`. */
export function isLineItem(text: string, index: number): boolean {
  return matchAt(LINE_ITEM_PATTERN, text, index) !== null;
}
