import type { NegotiationCase } from '@/domain/negotiation';

import type { ToolRun } from '../run/types';

export type NegotiatorInput = NegotiationCase & { billId: string; provider: string };

/** Empty: the outcome of the call is stored on the bill. */
export type NegotiatorState = Record<string, never>;

export type NegotiatorRun = ToolRun<'negotiator', NegotiatorInput, NegotiatorState>;
