import type { LineAmounts } from '../documents';
import { sumCents } from '../money';

/** Returns the net of `key` over `lines`; undefined when `lines` is empty or a line lacks it. */
export function sumStatementLines(
  lines: readonly LineAmounts[],
  key: keyof LineAmounts,
): number | undefined {
  const amounts = lines.flatMap((line) => line[key] ?? []);
  return lines.length > 0 && amounts.length === lines.length ? sumCents(amounts) : undefined;
}
