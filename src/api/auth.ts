import { endSession, startSession } from '@/store/session';
import { requestWithoutKey } from './client';
import type { Schemas } from './types';
import { useWrite } from './useWrite';

export function signIn({ token, user }: Schemas['Session']): void {
  startSession({ token, userId: user.id });
}

/** Sends the SMS code. A second call with the same body resends it. */
export function useSignUp() {
  return useWrite({
    request: (api, body: Schemas['SignUpRequest']) => api.POST('/auth/signup', { body }),
    isTransient: true,
  });
}

export function useVerifyPhone(verificationId: string) {
  return useWrite({
    request: (api, code: string) => api.POST('/auth/verify', { body: { verificationId, code } }),
    onSuccess: signIn,
  });
}

export function useLogIn() {
  return useWrite({
    request: (api, body: Schemas['LoginRequest']) => api.POST('/auth/login', { body }),
    isTransient: true,
    onSuccess: signIn,
  });
}

export function useRequestPasswordReset() {
  return useWrite({
    request: (api, body: Schemas['ResetRequest']) => api.POST('/auth/reset', { body }),
    isTransient: true,
  });
}

export function useConfirmPasswordReset() {
  return useWrite({
    request: (api, body: Schemas['ConfirmResetRequest']) =>
      api.POST('/auth/reset/confirm', { body }),
    onSuccess: signIn,
  });
}

export function useChangePassword() {
  return useWrite({
    request: (api, body: Schemas['ChangePasswordRequest']) => api.PUT('/me/password', { body }),
  });
}

/** Signs out immediately, with or without a connection. A token that was not revoked expires. */
export function useSignOut(): () => void {
  return () => {
    requestWithoutKey((api) => api.POST('/auth/logout')).catch(() => undefined);
    endSession('signed_out');
  };
}
