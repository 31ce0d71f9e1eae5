import { useQueryClient } from '@tanstack/react-query';
import { signIn } from './auth';
import type { Schemas } from './types';
import { useWrite } from './useWrite';

export function useCheckClinicCode() {
  return useWrite({
    request: (api, body: Schemas['ClinicCodeRequest']) =>
      api.POST('/auth/clinic-code/check', { body }),
    isTransient: true,
  });
}

export function useClinicSignUp() {
  return useWrite({
    request: (api, body: Schemas['ClinicSignUpRequest']) => api.POST('/auth/clinic-code', { body }),
    onSuccess: signIn,
  });
}

export function useRedeemClinicCode() {
  const queryClient = useQueryClient();
  return useWrite({
    request: (api, body: Schemas['ClinicRedemption']) => api.POST('/me/clinic-code', { body }),
    // Nearly every resource depends on the latest analysis.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
