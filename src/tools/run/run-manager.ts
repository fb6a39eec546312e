import { getFailureCode, type FailureCode } from '@/api/failure';
import type { Schemas } from '@/api/types';
import { saveEntitlement } from '@/db/entitlement';
import { getResult, updateResult, type ToolResult } from '@/db/results';
import { restorePartialText, restoreText } from '@/domain/redaction';
import { writeDatabase } from '@/hooks/database';
import type { Services } from '@/services/types';

import { mapLeaves } from './outgoing';
import type { PreparedRequest } from './prepare-request';
import { createThrottle } from './throttle';

const RENDER_INTERVAL_MS = 80;
const WRITE_INTERVAL_MS = 1000;
/** The lists learn of a new result late, because their render would delay its screen. */
const LIST_REFRESH_DELAY_MS = 500;

export type RunOutcome = 'done' | FailureCode;

export type RunManager = {
  /** Streams into the result `id`. Resolves to null when that result is already streaming. */
  start(id: string, prepared: PreparedRequest): Promise<RunOutcome | null>;
  stop(id: string): void;
  /** Returns the text of an open stream, or null before its first text and after its end. */
  getLiveText(id: string): string | null;
  subscribe(listener: () => void): () => void;
};

type Dependencies = Pick<Services, 'api' | 'database' | 'clock' | 'createId'> & {
  /** Rereads the screens' queries after the status of a result has changed. */
  refreshQueries(): Promise<void>;
};

type OpenRun = { controller: AbortController; liveText: string | null };

/** Owns the open streams, so a run continues when the user leaves its screen. */
export function createRunManager(dependencies: Dependencies): RunManager {
  const openRuns = new Map<string, OpenRun>();
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  function writeResult(
    id: string,
    changes: Partial<ToolResult>,
    entitlement?: Schemas['Entitlement'],
  ): void {
    writeDatabase(dependencies, (context) => {
      updateResult(context, { id, changes });
      if (entitlement) saveEntitlement(context, entitlement);
    });
  }

  async function streamResult(
    id: string,
    openRun: OpenRun,
    { request, placeholders }: PreparedRequest,
  ): Promise<RunOutcome> {
    let rawText = '';
    const getPartialText = (): string => restorePartialText(rawText, placeholders);
    const render = createThrottle(() => {
      openRun.liveText = getPartialText();
      notifyListeners();
    }, RENDER_INTERVAL_MS);
    const persist = createThrottle(() => {
      try {
        writeResult(id, { status: 'streaming', outputText: getPartialText() });
      } catch {
        // A checkpoint is optional. The final write reports a database that stays unwritable.
      }
    }, WRITE_INTERVAL_MS);

    const ending = await dependencies.api
      .streamRun(request, {
        stopSignal: openRun.controller.signal,
        onDelta(text) {
          rawText += text;
          render.schedule();
          persist.schedule();
        },
      })
      .catch(getFailureCode);
    render.cancel();
    persist.cancel();

    if (typeof ending === 'string') {
      // Without new text, the partial text of an earlier attempt stays.
      const partial = rawText === '' ? {} : { outputText: getPartialText() };
      writeResult(id, { status: 'failed', error: ending, ...partial });
      return ending;
    }
    const structured = mapLeaves(ending.result, (leaf) =>
      typeof leaf === 'string' ? restoreText(leaf, placeholders) : leaf,
    );
    const outputText = restoreText(rawText, placeholders).trim();
    writeResult(id, { status: 'done', outputText, structured }, ending.entitlement);
    return 'done';
  }

  return {
    async start(id, prepared) {
      if (openRuns.has(id)) return null;
      const openRun: OpenRun = { controller: new AbortController(), liveText: null };
      openRuns.set(id, openRun);
      const listRefresh = setTimeout(dependencies.refreshQueries, LIST_REFRESH_DELAY_MS);
      try {
        const isRetry = getResult(dependencies.database, id)?.status !== 'pending';
        if (isRetry) {
          writeResult(id, { status: 'pending', error: null });
          await dependencies.refreshQueries();
        }
        return await streamResult(id, openRun, prepared);
      } finally {
        clearTimeout(listRefresh);
        await dependencies.refreshQueries();
        openRuns.delete(id);
        notifyListeners();
      }
    },
    stop: (id) => openRuns.get(id)?.controller.abort(),
    getLiveText: (id) => openRuns.get(id)?.liveText ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
