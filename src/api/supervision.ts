import { type QueryClient, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { ADULT_AGE, getGuardianMode } from '@/domain/age';
import { useSessionStore } from '@/store/session';
import { dequeueMinutes, getQueuedMinutes } from '@/store/usageQueue';
import { useAccount } from './account';
import { requestApi, requestWithoutKey } from './client';
import type { Schemas } from './types';
import { useWrite, type WriteOptions } from './useWrite';

export type Supervision = Schemas['Supervision'];
export type Controls = Schemas['Controls'];

const MAX_REPORTED_MINUTE_COUNT = 1440;

export const supervisionKeys = { all: ['supervision'] } as const;

const supervisionQuery = queryOptions({
  queryKey: supervisionKeys.all,
  queryFn: ({ signal }) => requestApi((api) => api.GET('/supervision'), { signal }),
  meta: { persist: 'essential' },
});

export function useIsMinor(): boolean {
  return (useAccount().data?.age ?? ADULT_AGE) < ADULT_AGE;
}

/** Sends no request for an adult, and then has no data even if the cache does. */
export function useSupervision(options: { refetchInterval?: number; staleTime?: number } = {}) {
  const isMinor = useIsMinor();
  const { data, error, refetch } = useQuery({
    ...supervisionQuery,
    ...options,
    enabled: isMinor,
  });
  return { data: isMinor ? data : undefined, error, refetch };
}

/** Until a minor's controls have loaded, store links count as off. */
export function useControls(): Controls & { isLinked: boolean } {
  const age = useAccount().data?.age ?? ADULT_AGE;
  const supervision = useSupervision().data;
  if (supervision)
    return { ...supervision.controls, isLinked: supervision.linkStatus === 'linked' };
  return {
    needsApproval: getGuardianMode(age) === 'supervision',
    areStoreLinksAllowed: age >= ADULT_AGE,
    dailyLimitMinutes: null,
    isAnalysisAllowed: true,
    isLinked: false,
  };
}

async function cacheSupervision(queryClient: QueryClient, supervision: Supervision) {
  // A request that started before the change would overwrite it.
  await queryClient.cancelQueries(supervisionQuery);
  queryClient.setQueryData(supervisionQuery.queryKey, supervision);
}

function useSupervisionWrite(request: WriteOptions<Supervision, void>['request']) {
  const queryClient = useQueryClient();
  return useWrite({ request, onSuccess: (data) => cacheSupervision(queryClient, data) });
}

export function useInviteGuardian() {
  return useSupervisionWrite((api) => api.POST('/supervision/invitation'));
}

/** Also withdraws an open invitation. */
export function useEndOwnLink() {
  return useSupervisionWrite((api) => api.DELETE('/supervision/link'));
}

export function useMarkOwnEventsSeen() {
  const queryClient = useQueryClient();
  return useWrite({
    request: (api, ids: string[]) => api.POST('/supervision/seen-events', { body: { ids } }),
    isIdempotent: true,
    isTransient: true,
    onSuccess: () => queryClient.invalidateQueries(supervisionQuery),
  });
}

const syncingUserIds = new Set<string>();

/** Reports the queued minutes, and caches the controls that come back. Unsent ones stay queued. */
export async function syncUsage(userId: string, queryClient: QueryClient): Promise<void> {
  if (syncingUserIds.has(userId)) return;
  syncingUserIds.add(userId);
  try {
    // A request carries the current session's token, so the loop ends when the account changes.
    while (useSessionStore.getState().session?.userId === userId) {
      const epochMinutes = getQueuedMinutes(userId).slice(0, MAX_REPORTED_MINUTE_COUNT);
      if (epochMinutes.length === 0) break;
      // The server keeps a set of minutes, so a repeat changes nothing.
      const supervision = await requestWithoutKey((api) =>
        api.POST('/supervision/usage', { body: { epochMinutes } }),
      );
      await cacheSupervision(queryClient, supervision);
      dequeueMinutes(userId, epochMinutes.length);
    }
  } catch {
    // The next minute or reconnection calls again.
  } finally {
    syncingUserIds.delete(userId);
  }
}
