import { MAX_AMOUNT_CENTS } from '../../money';
import { repairDigits } from './ocr-repair';

export type Amount = {
  cents: number;
  startIndex: number;
  endIndex: number;
  /** Without one, a leading 3, 5 or 8 may be a misread dollar sign. */
  hasDollarSign: boolean;
  /** True when the value, or its column, was deduced rather than printed. */
  isInferred?: boolean;
};

const DIGIT = String.raw`[\dOolI]`;
const DOLLARS = String.raw`(?:${DIGIT}{1,3}(?:, ?${DIGIT}{3}(?=[.,]| ?/| (?:per|individual|family))|,${DIGIT}{3}){1,3}|${DIGIT}{1,8})`;
const UNIT = String.raw` ?(?:%|(?:mg|mcg|ml|cc|cm|mm|gm|meq|hrs?|hours?|miles?|MG|MCG|ML|mL|CM|MM)\b)`;

/**
 * An amount has a dollar sign, cents or a thousands separator. A bare integer is not one: it could
 * be a code or a quantity. A letter cannot start an unsigned amount, since `I48.91` is a diagnosis.
 */
const AMOUNT_PATTERN = new RegExp(
  String.raw`(?=[-($Ss\d.])(\( ?|(?<![\w-])-)?(?:(\$ ?)([-(])?(${DOLLARS}(?:[.,]${DIGIT}{2}|\. \d\d|\.\d)?|\.\d\d)|(?<![\w.,#$])([Ss])?(?=[\d.])(${DOLLARS}\.${DIGIT}{2}|\d{1,3}(?:,\d{3}){1,3}|(?<!\S)\.\d\d))(?!\d|[.,]\d|${UNIT})(\)| ?(?:CR|Cr|cr)\b|-(?!\S))?`,
  'g',
);
const PLAIN_AMOUNT_PATTERN = /^\$?\d{1,6}\.\d\d$/;
/** In `$12B.00` and `$72.S0`, a letter has replaced a digit, and `$12` is not the amount. */
const MISREAD_REST_PATTERN = /^(?:[.,]?[a-z]\d|[a-z][.,]\d)/i;
const DIAGNOSIS_PATTERN = /diagnos|\bdx\b|\bicd/i;

/** Returns NaN for letters that only resemble digits. */
function parseCents(printed: string): number {
  const cleanDollars = Number(printed);
  if (!Number.isNaN(cleanDollars)) return Math.round(cleanDollars * 100);
  if (!/[\d.]/.test(printed)) return NaN;
  const digits = repairDigits(printed);
  const fraction = /[.,] ?(\d\d?)$/.exec(digits);
  const dollars = (fraction ? digits.slice(0, fraction.index) : digits).replace(/[, ]/g, '');
  return Number(dollars) * 100 + Number(fraction?.[1]?.padEnd(2, '0') ?? 0);
}

/** Returns the amounts in `text`. Parentheses, a minus sign and `CR` make an amount negative. */
export function findAmounts(text: string): Amount[] {
  // With one cell per line, most lines are one clean amount, which needs none of the repairs.
  if (PLAIN_AMOUNT_PATTERN.test(text)) {
    const hasDollarSign = text[0] === '$';
    const cents = parseCents(hasDollarSign ? text.slice(1) : text);
    return [{ cents, startIndex: 0, endIndex: text.length, hasDollarSign }];
  }
  const amounts: Amount[] = [];
  if (!/\$|\d[\dOolI]{0,2}[.,]|\.\d/.test(text)) return amounts;
  for (let match = AMOUNT_PATTERN.exec(text); match; match = AMOUNT_PATTERN.exec(text)) {
    const opening = match[1] ?? match[3];
    const closing = match[7];
    const printed = match[4] ?? match[6]!;
    const isMisreadSign = match[5] !== undefined;
    const endIndex = match.index + match[0].length;
    const context = isMisreadSign ? text.slice(Math.max(0, match.index - 60), match.index) : '';
    if (isMisreadSign && DIAGNOSIS_PATTERN.test(context)) continue;
    // Letters after unsigned digits make an identifier; after `$`, a missing space or a misread digit.
    if (!match[2] && /^(?:[A-Za-z](?![a-z])|[A-Za-z]\d)/.test(text.slice(endIndex, endIndex + 2)))
      continue;
    if (!printed.includes('.') && MISREAD_REST_PATTERN.test(text.slice(endIndex, endIndex + 3)))
      continue;
    const cents = parseCents(printed);
    if (cents > MAX_AMOUNT_CENTS || Number.isNaN(cents)) continue;
    const isNegative =
      closing === ')' ? opening !== undefined : closing !== undefined || opening === '-';
    amounts.push({
      cents: isNegative ? 0 - cents : cents,
      startIndex: match.index,
      endIndex,
      hasDollarSign: match[2] !== undefined || isMisreadSign,
    });
  }
  return amounts;
}

/** True when `amount` is what text recognition typically makes of `actualCents`. */
export function isMisreadOf(
  amount: Pick<Amount, 'cents' | 'hasDollarSign'>,
  actualCents: number,
): boolean {
  if (actualCents < 0 || amount.cents === actualCents) return false;
  const hasExtraDigit = amount.cents === actualCents * 10 || amount.cents === actualCents * 100;
  const hasLostCents = amount.cents === actualCents - (actualCents % 100);
  return hasExtraDigit || hasLostCents || removeMisreadSign(amount) === actualCents;
}

/** Returns `amount` without a leading digit that could be a dollar sign, if it has one. */
export function removeMisreadSign(
  amount: Pick<Amount, 'cents' | 'hasDollarSign'>,
): number | undefined {
  const digits = String(amount.cents);
  return !amount.hasDollarSign && /^[358](?:[1-9]\d{2,}|0\d\d)$/.test(digits)
    ? Number(digits.slice(1))
    : undefined;
}
