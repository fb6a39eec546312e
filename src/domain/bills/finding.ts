import type { BillDraft, LineItemDraft } from '../bill';

/** Differences up to this amount are rounding, not errors. */
export const TOLERANCE_CENTS = 100;

export type CheckedBill = Pick<
  BillDraft,
  'serviceDate' | 'totalCents' | 'owedCents' | 'eobOwedCents'
>;

export type FindingKind =
  | 'above_eob'
  | 'duplicate'
  | 'line_arithmetic'
  | 'statement_arithmetic'
  | 'denied_line'
  | 'balance_bill'
  | 'other_insurer'
  | 'total_mismatch'
  | 'plan_terms';

/** `title`, `explanation` and `nextStep` are shown to the user. */
export type BillFinding = {
  kind: FindingKind;
  severity: 'error' | 'warning' | 'info';
  title: string;
  explanation: string;
  nextStep: string;
  /** The size of the discrepancy. */
  amountCents: number;
  /** What the patient could stop owing; 0 when that is unknown. */
  savingsCents: number;
  lineIndexes: number[];
};

export function isWithinTolerance(firstCents: number, secondCents: number): boolean {
  return Math.abs(firstCents - secondCents) <= TOLERANCE_CENTS;
}

/** Returns the name by which a sentence refers to `line`. */
export function getLineName(line: Pick<LineItemDraft, 'description' | 'code'>): string {
  return line.description || (line.code ? `Code ${line.code}` : 'One service');
}
