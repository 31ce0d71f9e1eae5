import { MutationCache, type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { accountKeys } from './account';
import { hasErrorCode } from './errors';
import { supervisionKeys } from './supervision';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` opts a query into the offline cache. An `essential` one is evicted last. */
    queryMeta: { persist?: 'essential' | 'optional' };
  }
}

const STALE_TIME_MS = 30_000;
const RECONNECT_STALE_TIME_MS = 5000;

/**
 * Any successful response counts as a reconnection. If it refetched its own query, one failing
 * route beside one working route would refetch each other in a loop.
 */
function shouldRefetchOnReconnect(query: Query): 'always' | false {
  return query.isStaleByTime(RECONNECT_STALE_TIME_MS) ? 'always' : false;
}

export function createQueryClient(): QueryClient {
  // The guardian has changed a control or left, and the cached state does not show it yet.
  const onError = (error: unknown) => {
    if (!hasErrorCode(error, 'guardian_required')) return;
    for (const { all } of [accountKeys, supervisionKeys]) {
      void queryClient.invalidateQueries({ queryKey: all });
    }
  };
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // networkMode 'always' fails a request while offline; the default would pause it silently.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: shouldRefetchOnReconnect,
        retry: false,
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove the query from the offline cache.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
