import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { requestApi, type Schemas } from './client';

export type City = Schemas['City'];

const RESULT_COUNT = 30;

/** An empty `query` gives the state capitals. */
export function useCitySearch(query: string) {
  return useQuery({
    queryKey: ['cities', query],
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
