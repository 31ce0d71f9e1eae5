import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import type { TokenStorage } from '@/adapters/tokenStorage';
import { requestWithoutKey } from './client';
import { hasErrorCode } from './errors';

/** The tokens of sessions that ended on this device and may still be valid on the server. */
export const useUnrevokedTokens = create<{ tokens: string[] }>(() => ({ tokens: [] }));

async function revokeToken(token: string): Promise<void> {
  try {
    await requestWithoutKey((api) => api.POST('/auth/logout'), { token });
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_session')) return;
  }
  useUnrevokedTokens.setState(({ tokens }) => ({
    tokens: tokens.filter((other) => other !== token),
  }));
}

let isRevoking = false;

async function revokeQueuedTokens(): Promise<void> {
  // A response counts as a reconnection, which would call this again.
  if (isRevoking) return;
  isRevoking = true;
  await Promise.all(useUnrevokedTokens.getState().tokens.map(revokeToken));
  isRevoking = false;
}

export function queueTokenRevocation(token: string): void {
  useUnrevokedTokens.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  void revokeToken(token);
}

/** Keeps the queue in `tokenStorage`, and retries it now, on reconnection and on foreground. */
export async function restoreTokenRevocations(tokenStorage: TokenStorage): Promise<void> {
  const storedTokens = await tokenStorage.read('unrevoked-tokens');
  useUnrevokedTokens.setState({ tokens: JSON.parse(storedTokens ?? '[]') });
  useUnrevokedTokens.subscribe(({ tokens }) => {
    void tokenStorage.write('unrevoked-tokens', JSON.stringify(tokens));
  });
  onlineManager.subscribe((isOnline) => isOnline && void revokeQueuedTokens());
  focusManager.subscribe((isFocused) => isFocused && void revokeQueuedTokens());
  void revokeQueuedTokens();
}
