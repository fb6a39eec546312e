import type { Schemas } from './types';

/** A server error code, or a failure that only the phone can observe. */
export type FailureCode = Schemas['ErrorCode'] | 'network' | 'timeout' | 'stopped' | 'app_closed';

export class ApiError extends Error {
  constructor(readonly code: FailureCode) {
    super(`API request failed with code ${code}`);
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'network';
}

const CODES_BY_STATUS: Record<number, FailureCode> = {
  402: 'premium_required',
  413: 'request_too_large',
  429: 'daily_limit_reached',
};

/** `body` lacks the error envelope when a proxy answered, so `status` then selects the code. */
export function createResponseError(
  status: number,
  body: Partial<Schemas['ErrorResponse']> | undefined,
): ApiError {
  return new ApiError(body?.error?.code ?? CODES_BY_STATUS[status] ?? 'server_error');
}
