import { useMutation } from '@tanstack/react-query';
import { endSession, startSession } from '@/store/session';
import { requestApi } from './client';
import type { Schemas } from './types';

export function signIn({ token, user }: Schemas['Session']): void {
  startSession({ token, userId: user.id });
}

/** Sends the SMS code. A second call with the same body resends it. */
export function useSignUp() {
  return useMutation({
    mutationFn: (body: Schemas['SignUpRequest']) =>
      requestApi((api) => api.POST('/auth/signup', { body })),
  });
}

export function useVerifyPhone(verificationId: string) {
  return useMutation({
    mutationFn: (code: string) =>
      requestApi((api) => api.POST('/auth/verify', { body: { verificationId, code } })),
    onSuccess: signIn,
  });
}

export function useLogIn() {
  return useMutation({
    mutationFn: (body: Schemas['LoginRequest']) =>
      requestApi((api) => api.POST('/auth/login', { body })),
    onSuccess: signIn,
  });
}

export function useRequestPasswordReset() {
  return useMutation({
    mutationFn: (body: Schemas['ResetRequest']) =>
      requestApi((api) => api.POST('/auth/reset', { body })),
  });
}

export function useConfirmPasswordReset() {
  return useMutation({
    mutationFn: (body: Schemas['ConfirmResetRequest']) =>
      requestApi((api) => api.POST('/auth/reset/confirm', { body })),
    onSuccess: signIn,
  });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: (body: Schemas['ChangePasswordRequest']) =>
      requestApi((api) => api.PUT('/me/password', { body })),
  });
}

/** Signs out immediately, with or without a connection. A token that was not revoked expires. */
export function useSignOut(): () => void {
  const { mutate } = useMutation({
    mutationFn() {
      // requestApi reads the token before its first await.
      const revocation = requestApi((api) => api.POST('/auth/logout'));
      endSession('signed_out');
      return revocation;
    },
  });
  return () => mutate();
}
