import type { CalendarDate } from '../calendar-date';
import type { ParsedStatement, StatementLine } from '../documents';

export const EOB_AMOUNT_KEYS = [
  'billedCents',
  'allowedCents',
  'planPaidCents',
  'youOweCents',
] as const;
export type EobAmountKey = (typeof EOB_AMOUNT_KEYS)[number];

export type EobLine = StatementLine & {
  source: 'parser' | 'model' | 'user';
  /** Model amounts that are neither printed in the document nor derived from printed ones. */
  unverifiedKeys: EobAmountKey[];
};

export type ExtractedLine = Partial<Record<EobAmountKey, number>> & {
  /** The index of the parser's line that this one completes; absent for a line it missed. */
  parsedIndex?: number;
  description: string;
  code?: string;
  serviceDate?: CalendarDate;
  isDenied: boolean;
};

/** What the model read from the document. Untrusted. */
export type EobExtraction = {
  lines: readonly ExtractedLine[];
  youOweCents?: number;
  deductibleCents?: number;
  remarks: readonly { code: string; meaning: string }[];
};

/** The user's corrections, which replace what was read. */
export type EobEdits = { lines?: EobLine[]; youOweCents?: number };

export type AmountOrigin = 'document' | 'calculated' | 'user' | 'unverified';

export type EobStatement = Omit<ParsedStatement, 'lines'> & {
  lines: EobLine[];
  /** Undefined exactly when `youOweCents` is. */
  youOweOrigin?: AmountOrigin;
  /** The part of the claim that went toward the deductible. */
  deductibleCents?: number;
};
