import { QueryClient } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` opts a query into the offline cache. An `essential` one is evicted last. */
    queryMeta: { persist?: 'essential' | 'optional' };
  }
}

const STALE_TIME_MS = 30_000;

/** 24 days: `setTimeout`, which schedules garbage collection, overflows at 24.8. */
export const CACHE_LIFETIME_MS = hoursToMilliseconds(24 * 24);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always' fails a request while offline; the default would pause it silently.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
