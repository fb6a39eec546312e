import { getEntitlement } from '@/db/entitlement';
import { getResult, insertResult } from '@/db/results';
import { createTestContext, TEST_NOW } from '@dev/testing/database';

import { createRunManager } from '../run-manager';

const ENTITLEMENT = { premium: false, expiresAt: null, runsToday: 1, freeRunsUsed: 1 };
const PREPARED = { request: {}, placeholders: { '[NAME_1]': 'José' } } as never;

async function startRun() {
  const context = await createTestContext();
  jest.useFakeTimers();
  const stream = {} as { sendDelta(text: string): void; finish(result: object): void };
  const streamRun = jest.fn(
    (_request, { onDelta }) =>
      new Promise((resolve) => {
        stream.sendDelta = onDelta;
        stream.finish = (result) => resolve({ result, entitlement: ENTITLEMENT });
      }),
  );
  const manager = createRunManager({
    api: { streamRun } as never,
    database: context.db,
    clock: { getNow: () => TEST_NOW },
    createId: context.createId,
    refreshQueries: async () => {},
  });
  const fields = { title: 'MRI', billId: null, hiddenWords: [], input: {}, state: {} };
  const id = insertResult(context, { tool: 'coverage', ...fields });
  const outcome = manager.start(id, PREPARED);
  await jest.advanceTimersByTimeAsync(0);
  return { db: context.db, id, manager, outcome, stream, streamRun };
}

async function streamForTenSeconds(sendDelta: (text: string) => void) {
  for (let index = 0; index < 1000; index++) {
    sendDelta('word ');
    await jest.advanceTimersByTimeAsync(10);
  }
}

afterEach(() => jest.useRealTimers());

test('a stream renders at most 20 times a second', async () => {
  const { manager, stream } = await startRun();
  const listener = jest.fn();
  manager.subscribe(listener);
  await streamForTenSeconds(stream.sendDelta);
  expect(listener.mock.calls.length).toBeGreaterThan(100);
  expect(listener.mock.calls.length).toBeLessThanOrEqual(200);
});

test('a stream writes to SQLite at most twice a second', async () => {
  const { db, stream } = await startRun();
  const transaction = jest.spyOn(db, 'transaction');
  await streamForTenSeconds(stream.sendDelta);
  expect(transaction.mock.calls.length).toBeGreaterThan(5);
  expect(transaction.mock.calls.length).toBeLessThanOrEqual(20);
});

test('a placeholder split across chunks is never shown raw', async () => {
  const { id, manager, stream } = await startRun();
  stream.sendDelta('Hello [NA');
  const textBefore = manager.getLiveText(id);
  stream.sendDelta('ME_1].');
  await jest.advanceTimersByTimeAsync(100);
  expect([textBefore, manager.getLiveText(id)]).toEqual(['Hello ', 'Hello José.']);
});

test('placeholders are restored in the structured result', async () => {
  const { db, id, outcome, stream } = await startRun();
  stream.finish({ steps: ['Call for [NAME_1]'] });
  await outcome;
  expect(getResult(db, id)?.structured).toEqual({ steps: ['Call for José'] });
});

test('a finished run caches the server’s count', async () => {
  const { db, outcome, stream } = await startRun();
  stream.finish({});
  await outcome;
  expect(getEntitlement(db).freeRunsUsed).toBe(1);
});

test('starting an open run again sends nothing', async () => {
  const { id, manager, streamRun } = await startRun();
  await manager.start(id, PREPARED);
  expect(streamRun).toHaveBeenCalledTimes(1);
});
