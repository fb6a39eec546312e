import { createApiClient } from '../client';
import { SILENCE_TIMEOUT_MS } from '../silence-timeout';

const ENTITLEMENT = { premium: false, expiresAt: null, runsToday: 1, freeRunsUsed: 1 };
const DONE = { tool: 'coverage', result: {}, entitlement: ENTITLEMENT };
const REQUEST = { tool: 'coverage', inputs: {} } as never;

const formatEvent = (name: string, data: object) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
const createErrorResponse = (status: number, code: string) =>
  Response.json({ error: { code } }, { status });

/** Returns a client whose server registers devices and answers the rest with `respond`. */
function createTestClient(respond: (init: RequestInit) => Response, token: string | null = 'old') {
  const tokenStore = {
    getToken: async () => token,
    setToken: async (next: string) => void (token = next),
  };
  const fetch = jest.fn(async (url: string, init: RequestInit) =>
    url.endsWith('/v1/devices') ? Response.json({ token: 'new' }, { status: 201 }) : respond(init),
  );
  return { fetch, client: createApiClient({ baseUrl: 'https://test', fetch, tokenStore }) };
}

/** Starts a run whose stream the test writes to. */
async function openStream() {
  let controller!: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({ start: (source) => void (controller = source) });
  const { client } = createTestClient(({ signal }) => {
    signal?.addEventListener('abort', () => controller.error(new Error('aborted')));
    return new Response(body);
  });
  const deltas: string[] = [];
  const stopController = new AbortController();
  const ending = client
    .streamRun(REQUEST, { onDelta: (text) => deltas.push(text), stopSignal: stopController.signal })
    .catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(0);
  const writeText = (text: string) =>
    new TextEncoder().encode(text).forEach((byte) => controller.enqueue(Uint8Array.of(byte)));
  return { ending, deltas, writeText, controller, stopController };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

test('decodes characters that are split across chunks', async () => {
  const { ending, deltas, writeText } = await openStream();
  writeText(formatEvent('delta', { text: 'BMI ≥ 35, José' }) + formatEvent('done', DONE));
  await ending;
  expect(deltas).toEqual(['BMI ≥ 35, José']);
});

test('resolves with the done event', async () => {
  const { ending, writeText } = await openStream();
  writeText(formatEvent('done', DONE));
  expect(await ending).toEqual(DONE);
});

test('fails with the code of an error event', async () => {
  const { ending, writeText } = await openStream();
  writeText(formatEvent('error', { code: 'invalid_output' }));
  expect(await ending).toBe('invalid_output');
});

test('fails when the stream ends without done', async () => {
  const { ending, controller } = await openStream();
  controller.close();
  expect(await ending).toBe('network');
});

test('times out after 30 seconds of silence', async () => {
  const { ending } = await openStream();
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS);
  expect(await ending).toBe('timeout');
});

test('a heartbeat restarts the timeout', async () => {
  const { ending, writeText } = await openStream();
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - 1);
  writeText(': heartbeat\n\n');
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - 1);
  writeText(formatEvent('done', DONE));
  expect(await ending).toEqual(DONE);
});

test('reports a stop as stopped', async () => {
  const { ending, stopController } = await openStream();
  stopController.abort();
  expect(await ending).toBe('stopped');
});

test.each([
  [createErrorResponse(402, 'premium_required'), 'premium_required'],
  [createErrorResponse(429, 'free_runs_paused'), 'free_runs_paused'],
  [new Response('<h1>Bad Gateway</h1>', { status: 502 }), 'server_error'],
])('maps error response %# to its failure code', async (response, code) => {
  const { client } = createTestClient(() => response);
  await expect(client.getEntitlement()).rejects.toMatchObject({ code });
});

test('concurrent first requests register one device', async () => {
  const { client, fetch } = createTestClient(() => Response.json(ENTITLEMENT), null);
  await Promise.all([client.getEntitlement(), client.getEntitlement()]);
  expect(fetch.mock.calls.filter(([url]) => url.endsWith('/v1/devices'))).toHaveLength(1);
});

test('registers again after a 401', async () => {
  const { client } = createTestClient(({ headers }) =>
    new Headers(headers).get('Authorization') === 'Bearer new'
      ? Response.json(ENTITLEMENT)
      : createErrorResponse(401, 'invalid_token'),
  );
  expect(await client.getEntitlement()).toEqual(ENTITLEMENT);
});
