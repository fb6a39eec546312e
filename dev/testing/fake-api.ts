import type { ApiClient } from '@/api/client';
import { ApiError, type FailureCode } from '@/api/failure';
import type { Schemas } from '@/api/types';

import { buildAnswer, type RunBody } from '../mock-server/answers';

type Answer = { text: string; result: object };

/** Answers with the mock server's samples and counts runs as the server does. */
export class FakeApi implements ApiClient {
  entitlement = { premium: false, expiresAt: null as string | null, runsToday: 0, freeRunsUsed: 0 };
  readonly requests: Schemas['RunRequest'][] = [];
  /** Replaces parts of the tool's sample answer. */
  answer: Partial<Answer> = {};
  /** Ends a run with this failure, or `hang` keeps it open until it is stopped. */
  failure: FailureCode | 'hang' | null = null;
  /** Streamed before `failure`. */
  partialText = '';
  purchaseFailure: FailureCode | null = null;

  async getEntitlement(): Promise<Schemas['Entitlement']> {
    return { ...this.entitlement };
  }

  async submitPurchase({ receipt }: Schemas['PurchaseRequest']): Promise<Schemas['Entitlement']> {
    if (this.purchaseFailure) throw new ApiError(this.purchaseFailure);
    const expiresAt = receipt.replace('fake-receipt:', '');
    this.entitlement = { ...this.entitlement, premium: true, expiresAt };
    return this.getEntitlement();
  }

  streamRun: ApiClient['streamRun'] = async (request, { onDelta, stopSignal }) => {
    this.requests.push(request);
    if (this.failure) {
      if (this.partialText) onDelta(this.partialText);
      if (this.failure !== 'hang') throw new ApiError(this.failure);
      await new Promise((resolve) => stopSignal.addEventListener('abort', resolve));
      throw new ApiError('stopped');
    }
    const { text, result } = { ...buildAnswer(request as RunBody), ...this.answer };
    onDelta(text);
    this.entitlement.runsToday += 1;
    if (!this.entitlement.premium) this.entitlement.freeRunsUsed += 1;
    const entitlement = await this.getEntitlement();
    return { tool: request.tool, result, entitlement } as Schemas['DoneEvent'];
  };
}
