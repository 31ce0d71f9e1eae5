import { useQueryClient } from '@tanstack/react-query';
import { setLanguage } from '@/locales/i18n';
import type { Language } from '@/locales/resources';
import { useAccountMutation } from './account';
import { analysisKeys } from './analysis';
import { requestApi } from './client';
import { productKeys } from './products';
import { professionalKeys } from './professionals';
import { routineKeys } from './routine';
import type { Schemas } from './types';

export function useSaveProfile() {
  return useAccountMutation(
    (body: Schemas['ProfileInput']) => requestApi((api) => api.PUT('/me/profile', { body })),
    [analysisKeys.all, routineKeys.all, productKeys.all, professionalKeys.all],
  );
}

/** Switches the app's language immediately, then stores it on the server for SMS messages. */
export function useChangeLanguage() {
  const queryClient = useQueryClient();
  return useAccountMutation(async (language: Language) => {
    await setLanguage(language);
    // Advice follows Accept-Language, so it is stale even if the request below fails.
    void queryClient.invalidateQueries({ queryKey: analysisKeys.all });
    return requestApi((api) => api.PUT('/me/language', { body: { language } }));
  });
}
