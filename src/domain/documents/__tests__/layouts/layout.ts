import type { ParsedStatement, StatementLine } from '../../types';

/** An invented document, and the model-labelled values that a parser must return for it. */
export type Layout<Result> = { name: string; text: string; expected: Partial<Result> };

export type StatementLayout = Layout<
  Omit<ParsedStatement, 'lines'> & { lines: Partial<StatementLine>[] }
>;

/** Returns the expected amounts of a line, from dollars. */
export function createAmounts(
  billed: number,
  allowed?: number,
  planPaid?: number,
  youOwe?: number,
): Partial<StatementLine> {
  const entries = Object.entries({
    billedCents: billed,
    allowedCents: allowed,
    planPaidCents: planPaid,
    youOweCents: youOwe,
  });
  return Object.fromEntries(
    entries.flatMap(([key, dollars]) =>
      dollars === undefined ? [] : [[key, Math.round(dollars * 100)]],
    ),
  );
}
