import { QueryClient } from '@tanstack/react-query';

import type { ReadKey } from '@/storage/store';

/** The store has its own cache, so an unused query only needs to outlive a change of screen. */
const UNUSED_QUERY_LIFETIME_MS = 30_000;

export const SETTINGS_KEY = ['settings'] as const satisfies ReadKey;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        retry: false,
        // The store keeps the identity of unchanged records, so a deep comparison finds nothing.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(SETTINGS_KEY, { gcTime: Infinity });
  return queryClient;
}

/**
 * Refreshes the queries whose key starts with `queryKey`. An unused query is removed, not marked
 * stale, so that a form that mounts later never takes its initial values from outdated data.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: ReadKey): Promise<void> {
  if (queryKey[0] !== 'settings') {
    queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  }
  // Invalidation alone would keep a first fetch that started before the write.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}
