import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { setLanguage } from '@/locales/i18n';
import type { Language } from '@/locales/resources';
import { requestApi, type Schemas } from './client';

export type Account = Schemas['Account'];
export type Profile = Schemas['Profile'];

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: ({ signal }) => requestApi((api) => api.GET('/me'), { signal }),
  meta: { persist: 'essential' },
});

export function useAccount() {
  return useQuery(accountQuery);
}

/** Caches the account that `mutationFn` returns, and refreshes the resources that depend on it. */
function useAccountMutation<Input = void>(
  mutationFn: (input: Input) => Promise<Account>,
  dependentResources: string[] = [],
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(account) {
      // A request that started before the change would overwrite it.
      await queryClient.cancelQueries(accountQuery);
      queryClient.setQueryData(accountQuery.queryKey, account);
      for (const resource of dependentResources) {
        void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  });
}

export function useSaveProfile() {
  return useAccountMutation(
    (body: Schemas['ProfileInput']) => requestApi((api) => api.PUT('/me/profile', { body })),
    ['analysis', 'routine', 'products', 'professionals'],
  );
}

/** Switches the app's language at once, then stores it on the server for SMS messages. */
export function useChangeLanguage() {
  const queryClient = useQueryClient();
  return useAccountMutation(async (language: Language) => {
    await setLanguage(language);
    // Advice follows Accept-Language, so it is stale even if the request below fails.
    void queryClient.invalidateQueries({ queryKey: ['analysis'] });
    return requestApi((api) => api.PUT('/me/language', { body: { language } }));
  });
}

export function useGrantAnalysisConsent() {
  return useAccountMutation(() => requestApi((api) => api.PUT('/me/analysis-consent')));
}

export function useRevokeAnalysisConsent() {
  return useAccountMutation(
    () => requestApi((api) => api.DELETE('/me/analysis-consent')),
    ['appointments'],
  );
}
