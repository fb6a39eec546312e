import createClient from 'openapi-fetch';

import { createResponseError } from './failure';
import type { paths } from './generated/schema';
import { readRunStream } from './run-stream';
import { runWithSilenceTimeout } from './silence-timeout';
import type { Schemas } from './types';

export type TokenStore = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
};

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

type StreamOptions = { onDelta: (text: string) => void; stopSignal: AbortSignal };

/** Every method rejects with an `ApiError`. */
export type ApiClient = {
  getEntitlement(): Promise<Schemas['Entitlement']>;
  submitPurchase(purchase: Schemas['PurchaseRequest']): Promise<Schemas['Entitlement']>;
  streamRun(request: Schemas['RunRequest'], options: StreamOptions): Promise<Schemas['DoneEvent']>;
};

type ClientOptions = { baseUrl: string; fetch: Fetch; tokenStore: TokenStore };
type Reply<Data> = { data?: Data | null; error?: Schemas['ErrorResponse']; response: Response };
type RequestOptions = {
  headers: Record<string, string>;
  fetch: (request: Request) => Promise<Response>;
};

function getData<Data>({ data, error, response }: Reply<Data>): Data {
  if (!data) throw createResponseError(response.status, error);
  return data;
}

export function createApiClient({ baseUrl, fetch, tokenStore }: ClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl });
  let registration: Promise<string> | null = null;

  /** expo/fetch takes a URL and options, so the `Request` from openapi-fetch is unpacked. */
  function createFetch(signal: AbortSignal): RequestOptions['fetch'] {
    return async (request) =>
      fetch(request.url, {
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: (await request.text()) || undefined,
        credentials: 'omit',
        signal,
      });
  }

  /** Concurrent callers share one request, so a phone registers one device. */
  function registerDevice(): Promise<string> {
    registration ??= runWithSilenceTimeout(async ({ signal }) => {
      const { token } = getData(await client.POST('/v1/devices', { fetch: createFetch(signal) }));
      await tokenStore.setToken(token);
      return token;
    }).finally(() => {
      registration = null;
    });
    return registration;
  }

  /** Sends with the stored token, registering first when there is none and again after a 401. */
  async function sendAuthorized<Data>(
    signal: AbortSignal,
    send: (options: RequestOptions) => Promise<Reply<Data>>,
  ): Promise<Data> {
    const sendWithToken = (token: string): Promise<Reply<Data>> =>
      send({
        fetch: createFetch(signal),
        headers: {
          Authorization: `Bearer ${token}`,
          'X-Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
        },
      });
    const token = (await tokenStore.getToken()) ?? (await registerDevice());
    const reply = await sendWithToken(token);
    if (reply.response.status !== 401) return getData(reply);

    const storedToken = await tokenStore.getToken();
    const isAlreadyReplaced = storedToken !== null && storedToken !== token;
    return getData(await sendWithToken(isAlreadyReplaced ? storedToken : await registerDevice()));
  }

  return {
    getEntitlement: () =>
      runWithSilenceTimeout(({ signal }) =>
        sendAuthorized(signal, (options) => client.GET('/v1/entitlement', options)),
      ),
    submitPurchase: (body) =>
      runWithSilenceTimeout(({ signal }) =>
        sendAuthorized(signal, (options) => client.POST('/v1/purchases', { ...options, body })),
      ),
    streamRun: (body, { onDelta, stopSignal }) =>
      runWithSilenceTimeout(async ({ signal, resetTimeout }) => {
        const stream = await sendAuthorized(signal, (options) =>
          client.POST('/v1/runs', { ...options, body, parseAs: 'stream' }),
        );
        return readRunStream(stream, { onChunk: resetTimeout, onDelta });
      }, stopSignal),
  };
}
