import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { requestApi } from './client';
import type { Schemas } from './types';

export type City = Schemas['City'];

/** @public */
export const cityKeys = {
  search: (query: string) => ['cities', query],
} as const;

const RESULT_COUNT = 30;

/** An empty `query` returns the state capitals. */
export function useCitySearch(query: string) {
  return useQuery({
    queryKey: cityKeys.search(query),
    queryFn: ({ signal }) =>
      requestApi(
        (api) => api.GET('/cities', { params: { query: { query, limit: RESULT_COUNT } } }),
        { signal },
      ),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
