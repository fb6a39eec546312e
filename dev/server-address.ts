import { createApiClient, type ApiClient, type Fetch, type TokenStore } from '@/api/client';

const SERVER_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? '8000';
const MOCK_PORT = process.env.EXPO_PUBLIC_MOCK_PORT ?? '8787';

/** The mock server's scenario that answers runs, or null to let Django answer them. */
export const runTarget: { scenario: string | null } = { scenario: null };

export function getServerUrl(host: string): string {
  return `http://${host}:${SERVER_PORT}`;
}

type Options = { host: string; fetch: Fetch; tokenStore: TokenStore };

/** Talks to Django on `host`, sending runs to the mock server while `runTarget` names a scenario. */
export function createDevApiClient({ host, fetch, tokenStore }: Options): ApiClient {
  return createApiClient({
    baseUrl: getServerUrl(host),
    tokenStore,
    fetch(url, init) {
      const { scenario } = runTarget;
      if (scenario === null || !url.endsWith('/v1/runs')) return fetch(url, init);
      return fetch(`http://${host}:${MOCK_PORT}/scenario/${scenario}/v1/runs`, init);
    },
  });
}
