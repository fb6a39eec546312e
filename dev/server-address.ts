import { createApiClient, type ApiClient, type Fetch, type TokenStore } from '@/api/client';

import { DEV_PORTS, type Ports } from './ports';

/** The mock server's scenario that answers runs, or null to let Django answer them. */
export const runTarget: { scenario: string | null } = { scenario: null };

export function getServerUrl(host: string, ports = DEV_PORTS): string {
  return `http://${host}:${ports.server}`;
}

type Options = { host: string; ports?: Ports; fetch: Fetch; tokenStore: TokenStore };

/** Talks to Django on `host`, sending runs to the mock server while `runTarget` names a scenario. */
export function createDevApiClient({
  host,
  ports = DEV_PORTS,
  fetch,
  tokenStore,
}: Options): ApiClient {
  return createApiClient({
    baseUrl: getServerUrl(host, ports),
    tokenStore,
    fetch(url, init) {
      const { scenario } = runTarget;
      if (scenario === null || !url.endsWith('/v1/runs')) return fetch(url, init);
      return fetch(`http://${host}:${ports.mock}/scenario/${scenario}/v1/runs`, init);
    },
  });
}
