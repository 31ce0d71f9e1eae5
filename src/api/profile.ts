import { useQueryClient } from '@tanstack/react-query';
import { setLanguage } from '@/locales/i18n';
import type { Language } from '@/locales/resources';
import { useAccountWrite } from './account';
import { analysisKeys } from './analysis';
import { UnconfirmedWriteError } from './errors';
import { productKeys } from './products';
import { professionalKeys } from './professionals';
import { routineKeys } from './routine';
import type { Schemas } from './types';

const DEPENDENT_KEYS = [analysisKeys.all, routineKeys.all, productKeys.all, professionalKeys.all];

export function useCreateProfile() {
  return useAccountWrite(
    { request: (api, body: Schemas['ProfileInput']) => api.PUT('/me/profile', { body }) },
    DEPENDENT_KEYS,
  );
}

/** Changes only the fields that it receives. */
export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useAccountWrite(
    {
      request: (api, body: Schemas['ProfileChanges']) => api.PATCH('/me/profile', { body }),
      onError(error) {
        // The cached account lacks a change that may be saved, so it cannot date the verdicts.
        if (error instanceof UnconfirmedWriteError) {
          void queryClient.resetQueries({ queryKey: productKeys.all });
        }
      },
    },
    DEPENDENT_KEYS,
  );
}

/** Switches the app's language immediately, then stores it on the server for SMS messages. */
export function useChangeLanguage() {
  const queryClient = useQueryClient();
  const saveLanguage = useAccountWrite({
    request: (api, language: Language) => api.PUT('/me/language', { body: { language } }),
    isTransient: true,
  });
  return async (language: Language): Promise<void> => {
    await setLanguage(language);
    // Advice follows Accept-Language, so it is stale even if the request below fails.
    void queryClient.invalidateQueries({ queryKey: analysisKeys.all });
    await saveLanguage.mutateAsync(language);
  };
}
