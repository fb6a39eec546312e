export const MAX_AMOUNT_CENTS = 1_000_000_000;

const AMOUNT_PATTERN = /^\$?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Parses a typed dollar amount such as `$1,500` or ` 1500.00 `. Returns null for other text. */
export function parseAmount(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match || !/\d/.test(text)) return null;
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replace(/,/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

function groupThousands(dollars: number): string {
  return String(dollars).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `cents` as `$1,400.00`. */
export function formatMoney(cents: number): string {
  const magnitude = Math.abs(cents);
  const fraction = String(magnitude % 100).padStart(2, '0');
  return `${cents < 0 ? '−' : ''}$${groupThousands(Math.floor(magnitude / 100))}.${fraction}`;
}

/** Formats `cents` as `$1,400`, keeping the fraction only when it is not zero. */
export function formatMoneyShort(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** Formats `cents` rounded to whole dollars. For estimates, never for an amount owed. */
export function formatMoneyRounded(cents: number): string {
  return formatMoneyShort(Math.round(cents / 100) * 100);
}

/** Returns `percent` percent of a non-negative amount, rounded half up to a cent. */
export function calculatePercentage(cents: number, percent: number): number {
  return Math.floor((cents * percent + 50) / 100);
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
