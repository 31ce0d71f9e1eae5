import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestApi } from './client';
import type { Schemas } from './types';

export function useCheckClinicCode() {
  return useMutation({
    mutationFn: (body: Schemas['ClinicCodeRequest']) =>
      requestApi((api) => api.POST('/auth/clinic-code/check', { body })),
  });
}

/** Creates the account. The caller signs in, after it has shown the analysis. */
export function useClinicSignUp() {
  return useMutation({
    mutationFn: (body: Schemas['ClinicSignUpRequest']) =>
      requestApi((api) => api.POST('/auth/clinic-code', { body })),
  });
}

export function useRedeemClinicCode() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ClinicCodeRequest']) =>
      requestApi((api) => api.POST('/me/clinic-code', { body })),
    // Nearly every resource depends on the latest analysis.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
