import { findPrintedAmounts } from '../printed-amounts';

/**
 * Returns the cents in the model's `explanation` that the app did not supply, either in
 * `sourceTexts` or in `sourceCents`. The prompt forbids them; the result flags any.
 */
export function findUnsupportedAmounts(
  explanation: string,
  sourceTexts: readonly string[],
  sourceCents: readonly number[],
): number[] {
  const supported = new Set([0, ...sourceCents, ...findPrintedAmounts(sourceTexts.join('\n'))]);
  return [...findPrintedAmounts(explanation)].filter((cents) => !supported.has(cents));
}
