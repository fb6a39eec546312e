import { QueryClient } from '@tanstack/react-query';

/** Records are local, so queries and mutations run offline and stay fresh until invalidated. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 10_000, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
