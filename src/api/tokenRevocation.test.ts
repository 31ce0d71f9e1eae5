import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { TEST_SESSION } from '@test/accounts';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { startSession, useSessionStore } from '@/store/session';
import { signOut } from './auth';
import { restoreTokenRevocations, useUnrevokedTokens } from './tokenRevocation';

/** Starts the app with `tokens` in its storage. Returns a function that reads the stored tokens. */
async function launchApp(tokens: string[] = []) {
  let storedValue = JSON.stringify(tokens);
  await restoreTokenRevocations({
    read: async () => storedValue,
    write: async (_key, value) => void (storedValue = value),
    remove: async () => {},
  });
  await jest.advanceTimersByTimeAsync(0);
  return () => JSON.parse(storedValue);
}

async function signOutOffline() {
  const readStoredTokens = await launchApp();
  startSession(TEST_SESSION);
  fakeApi({ 'POST /auth/logout': failToConnect });
  signOut();
  await jest.advanceTimersByTimeAsync(0);
  return readStoredTokens;
}

afterEach(() => useUnrevokedTokens.setState({ tokens: [] }));

describe('a sign-out without a connection', () => {
  it('stores the token for a later launch', async () => {
    const readStoredTokens = await signOutOffline();

    expect(readStoredTokens()).toEqual([TEST_SESSION.token]);
  });

  it('revokes its own token on reconnection, in the session of another account', async () => {
    await signOutOffline();
    startSession({ token: 'other-token', userId: 'user-2' });
    const requests = fakeApi({ 'POST /auth/logout': null });

    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    const authorizations = requests.map(({ headers }) => headers.get('Authorization'));
    expect(authorizations).toEqual([`Bearer ${TEST_SESSION.token}`]);
  });
});

describe('a stored token at launch', () => {
  it.each([
    ['204', null, []],
    ['401', createErrorResponse(401, 'invalid_session'), []],
    ['503', createErrorResponse(503, 'database_busy'), ['old-token']],
  ])(
    'after a %s stays only if it may still be valid',
    async (_status, response, expectedTokens) => {
      fakeApi({ 'POST /auth/logout': response });

      const readStoredTokens = await launchApp(['old-token']);

      expect(readStoredTokens()).toEqual(expectedTokens);
    },
  );

  it('does not end the current session with its 401', async () => {
    fakeApi({ 'POST /auth/logout': createErrorResponse(401, 'invalid_session') });
    startSession(TEST_SESSION);

    await launchApp(['old-token']);

    expect(useSessionStore.getState().session).toEqual(TEST_SESSION);
  });
});
