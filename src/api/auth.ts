import { endSession, startSession, useSessionStore } from '@/store/session';
import { useAccountWrite } from './account';
import { queueTokenRevocation } from './tokenRevocation';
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

/** Sends the SMS code. A second call with the same body resends it. */
export function useRequestPhoneChange() {
  return useWrite({
    request: (api, body: Schemas['PhoneChangeRequest']) => api.POST('/me/phone', { body }),
    isTransient: true,
  });
}

export function useConfirmPhoneChange(verificationId: string) {
  return useAccountWrite({
    request: (api, code: string) =>
      api.POST('/me/phone/confirm', { body: { verificationId, code } }),
    isIdempotent: false,
  });
}

/** Signs out at once, with or without a connection. The token is revoked when there is one. */
export function signOut(): void {
  const { session } = useSessionStore.getState();
  if (!session) return;
  queueTokenRevocation(session.token);
  endSession('signed_out');
}
