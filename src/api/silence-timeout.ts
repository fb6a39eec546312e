import { ApiError, getFailureCode } from './failure';

export const SILENCE_TIMEOUT_MS = 30_000;

export type Connection = { signal: AbortSignal; resetTimeout: () => void };

/**
 * Runs `request`, aborting it after `SILENCE_TIMEOUT_MS` without `resetTimeout` or when
 * `stopSignal` aborts. Every failure is rethrown as an `ApiError`.
 */
export async function runWithSilenceTimeout<Result>(
  request: (connection: Connection) => Promise<Result>,
  stopSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, SILENCE_TIMEOUT_MS);
  function resetTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, SILENCE_TIMEOUT_MS);
  }
  stopSignal?.addEventListener('abort', abortRequest);
  if (stopSignal?.aborted) abortRequest();

  try {
    return await request({ signal: controller.signal, resetTimeout });
  } catch (error) {
    // expo/fetch reports an abort as a generic error, so the signals identify the cause.
    if (stopSignal?.aborted) throw new ApiError('stopped');
    throw new ApiError(controller.signal.aborted ? 'timeout' : getFailureCode(error));
  } finally {
    clearTimeout(timer);
    stopSignal?.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}
