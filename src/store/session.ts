import { create } from 'zustand';
import type { TokenStorage } from '@/adapters/tokenStorage';

export interface Session {
  token: string;
  userId: string;
}

export type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';

interface SessionState {
  session: Session | null;
  /** Why the previous session ended, until the next one starts. */
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, endReason: null }));

export function startSession(session: Session): void {
  useSessionStore.setState({ session, endReason: null });
}

export function endSession(endReason: SessionEndReason): void {
  useSessionStore.setState({ session: null, endReason });
}

/** Lets a feature clear its per-account data on the device. Returns the unsubscribe function. */
export function subscribeToSessionEnd(
  listener: (userId: string, reason: SessionEndReason) => void,
): () => void {
  return useSessionStore.subscribe(({ session, endReason }, previous) => {
    if (previous.session && !session && endReason) listener(previous.session.userId, endReason);
  });
}

/** Loads the stored session, then writes every later change back to `tokenStorage`. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.subscribe(({ session }) => {
    void (session
      ? tokenStorage.write('session', JSON.stringify(session))
      : tokenStorage.remove('session'));
  });
  const storedSession = await tokenStorage.read('session');
  if (storedSession) startSession(JSON.parse(storedSession));
}
