import type { ParsedStatement } from '@/domain/documents';
import type { EobEdits } from '@/domain/eob';
import type { Plan } from '@/domain/plan';

import type { ToolRun } from '../run/types';

export type EobInput = {
  documentId: string;
  text: string;
  parsed: ParsedStatement;
  /** The bill that the route or the document names, or that matches the EOB. */
  billId: string | null;
  /** What the provider asks for on that bill. */
  askedCents: number | null;
  /** The plan on the date of service. */
  plan: Plan | null;
};

export type EobState = {
  edits: EobEdits;
  /** The bill that the lines were accepted into. */
  acceptedBillId: string | null;
  /** True from the first Accept of this claim until the user answers the offer. */
  isPlanUpdateOffered: boolean;
  checkedSteps: string[];
};

export type EobRun = ToolRun<'eob', EobInput, EobState>;
