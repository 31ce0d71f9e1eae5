import {
  type QueryKey,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useSessionStore } from '@/store/session';
import { appointmentKeys } from './appointments';
import { requestApi } from './client';
import type { Schemas } from './types';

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

/** Caches the account that `mutationFn` returns, and invalidates `dependentKeys`. */
export function useAccountMutation<Input = void>(
  mutationFn: (input: Input) => Promise<Account>,
  dependentKeys: QueryKey[] = [],
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(account) {
      // A request that started before the change would overwrite it.
      await queryClient.cancelQueries(accountQuery);
      queryClient.setQueryData(accountQuery.queryKey, account);
      for (const queryKey of dependentKeys) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useSaveTimeZone() {
  return useAccountMutation((timeZone: string) =>
    requestApi((api) => api.PUT('/me/time-zone', { body: { timeZone } })),
  );
}

export function useGrantAnalysisConsent() {
  return useAccountMutation(() => requestApi((api) => api.PUT('/me/analysis-consent')));
}

export function useRevokeAnalysisConsent() {
  return useAccountMutation(
    () => requestApi((api) => api.DELETE('/me/analysis-consent')),
    [appointmentKeys.all],
  );
}
