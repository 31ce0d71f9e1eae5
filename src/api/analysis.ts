import { type QueryClient, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { accountKeys, accountQuery } from './account';
import { appointmentKeys } from './appointments';
import { type ApiClient, MAX_PAGE_SIZE, requestApi } from './client';
import { hasErrorCode } from './errors';
import { encodeJpegForm, MULTIPART_CONTENT_TYPE } from './multipart';
import { productKeys } from './products';
import { routineKeys } from './routine';
import type { Schemas } from './types';
import { useWrite } from './useWrite';

export type Analysis = Schemas['Analysis'];
export type Concern = Schemas['Concern'];

export const analysisKeys = {
  all: ['analysis'],
  history: ['analysis', 'history'],
  detail: (id: string) => ['analysis', 'detail', id],
} as const;

const ANALYSIS_TIMEOUT_MS = 20_000;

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

type PhotoFields = { photoSource?: 'camera' | 'gallery'; refinesAnalysisId?: string };

function uploadPhoto(api: ApiClient, jpeg: Uint8Array, fields: PhotoFields) {
  return api.POST('/analysis', {
    // The generated type of a binary field is `string`; the serializer supplies the bytes.
    body: { photo: '' },
    bodySerializer: () => encodeJpegForm('photo', jpeg, fields),
    headers: { 'Content-Type': MULTIPART_CONTENT_TYPE },
  });
}

const historyQuery = queryOptions({
  queryKey: analysisKeys.history,
  queryFn: ({ signal }) => fetchHistory(signal),
  meta: { persist: 'essential' },
});

const createDetailQuery = (id: string) =>
  queryOptions({
    queryKey: analysisKeys.detail(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/analysis/{id}', { params: { path: { id } } }), { signal }),
  });

/** Analyses determine the account's traits, the routine, the products that fit and what is shared. */
function refreshDependentQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: analysisKeys.history });
  for (const queryKey of [accountKeys.all, routineKeys.all, productKeys.all, appointmentKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Every analysis of the user, newest first. */
export function useAnalysisHistory() {
  return useQuery(historyQuery);
}

/** Takes `initialData` from the cached history, so that a result opens without a request. */
export function useAnalysis(id: string) {
  const history = useQueryClient().getQueryState(historyQuery.queryKey);
  return useQuery({
    ...createDetailQuery(id),
    initialData: history?.data?.find((analysis) => analysis.id === id),
    initialDataUpdatedAt: history?.isInvalidated ? 0 : history?.dataUpdatedAt,
  });
}

interface CreateAnalysisInput extends PhotoFields {
  /** A function, so that the mutation's state never holds the photo's bytes. */
  getJpeg: () => Promise<Uint8Array>;
}

/** Creates an analysis, or refines one. */
export function useCreateAnalysis() {
  const queryClient = useQueryClient();
  return useWrite({
    request: async (api, { getJpeg, ...fields }: CreateAnalysisInput) =>
      uploadPhoto(api, await getJpeg(), fields),
    timeoutMs: ANALYSIS_TIMEOUT_MS,
    onSuccess: (analysis) => {
      queryClient.setQueryData(createDetailQuery(analysis.id).queryKey, analysis);
      queryClient.setQueryData(
        historyQuery.queryKey,
        (analyses) =>
          analyses &&
          [analysis, ...analyses.filter(({ id }) => id !== analysis.id)].sort(
            (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
          ),
      );
      refreshDependentQueries(queryClient);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'consent_required')) void queryClient.invalidateQueries(accountQuery);
    },
  });
}

export function useDeleteAnalysis() {
  const queryClient = useQueryClient();
  return useWrite({
    request: (api, id: string) => api.DELETE('/analysis/{id}', { params: { path: { id } } }),
    isIdempotent: true,
    // Another device has deleted it.
    successErrorCode: 'not_found',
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
  return useWrite({
    request: (api) => api.DELETE('/analysis'),
    isIdempotent: true,
    onSuccess: () => {
      queryClient.setQueryData(historyQuery.queryKey, []);
      refreshDependentQueries(queryClient);
    },
  });
}
