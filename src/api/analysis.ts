import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi, type Schemas } from './client';

export type Analysis = Schemas['Analysis'];
export type Concern = Schemas['Concern'];

const MAX_PAGE_SIZE = 100;

async function fetchHistory(signal: AbortSignal): Promise<Analysis[]> {
  const analyses: Analysis[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: MAX_PAGE_SIZE };
    const page = await requestApi((api) => api.GET('/analysis', { params: { query } }), { signal });
    analyses.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return analyses;
}

const historyQuery = queryOptions({
  queryKey: ['analysis', 'history'],
  queryFn: ({ signal }) => fetchHistory(signal),
  meta: { persist: 'essential' },
});

const createDetailQuery = (id: string) =>
  queryOptions({
    queryKey: ['analysis', 'detail', id],
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/analysis/{id}', { params: { path: { id } } }), { signal }),
  });

/** The latest analysis determines the routine, the products that fit and what a booking shares. */
function refreshDependentQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: historyQuery.queryKey });
  for (const resource of ['routine', 'products', 'appointments']) {
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }
}

/** Every analysis of the user, newest first. */
export function useAnalysisHistory() {
  return useQuery(historyQuery);
}

/** Starts from the history's copy, so that a result opens at once and offline. */
export function useAnalysis(id: string) {
  const history = useQueryClient().getQueryState(historyQuery.queryKey);
  return useQuery({
    ...createDetailQuery(id),
    initialData: history?.data?.find((analysis) => analysis.id === id),
    initialDataUpdatedAt: history?.isInvalidated ? 0 : history?.dataUpdatedAt,
  });
}

export function useDeleteAnalysis() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      requestApi((api) => api.DELETE('/analysis/{id}', { params: { path: { id } } })),
    onSuccess: (_response, id) => {
      queryClient.setQueryData(historyQuery.queryKey, (analyses) =>
        analyses?.filter((analysis) => analysis.id !== id),
      );
      refreshDependentQueries(queryClient);
    },
  });
}

export function useDeleteAllAnalyses() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestApi((api) => api.DELETE('/analysis')),
    onSuccess: () => {
      queryClient.setQueryData(historyQuery.queryKey, []);
      refreshDependentQueries(queryClient);
    },
  });
}
