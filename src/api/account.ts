import { type QueryKey, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSessionStore } from '@/store/session';
import { appointmentKeys } from './appointments';
import { requestApi } from './client';
import type { Schemas } from './types';
import { useWrite, type WriteOptions } from './useWrite';

export type Account = Schemas['Account'];
export type Profile = Schemas['Profile'];

export const accountKeys = {
  all: ['account'],
} as const;

export const accountQuery = queryOptions({
  queryKey: accountKeys.all,
  queryFn: ({ signal }) => requestApi((api) => api.GET('/me'), { signal }),
  meta: { persist: 'essential' },
});

/** Sends no request while signed out. */
export function useAccount() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return useQuery({ ...accountQuery, enabled: isSignedIn });
}

/** A write that sets part of the account. Caches its response, and invalidates `dependentKeys`. */
export function useAccountWrite<Variables = void>(
  options: WriteOptions<Account, Variables>,
  dependentKeys: QueryKey[] = [],
) {
  const queryClient = useQueryClient();
  return useWrite({
    isIdempotent: true,
    ...options,
    async onSuccess(account) {
      // A request that started before the change would overwrite it.
      await queryClient.cancelQueries(accountQuery);
      queryClient.setQueryData(accountQuery.queryKey, account);
      for (const queryKey of dependentKeys) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useSaveTimeZone() {
  return useAccountWrite({
    request: (api, timeZone: string) => api.PUT('/me/time-zone', { body: { timeZone } }),
    isTransient: true,
  });
}

export function useGrantAnalysisConsent() {
  return useAccountWrite({ request: (api) => api.PUT('/me/analysis-consent') });
}

export function useRevokeAnalysisConsent() {
  return useAccountWrite({ request: (api) => api.DELETE('/me/analysis-consent') }, [
    appointmentKeys.all,
  ]);
}
