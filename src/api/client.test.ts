import { describe, expect, it, jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { createAccount, TEST_SESSION } from '@test/accounts';
import { createErrorResponse, failToConnect, fakeApi, waitUntilAborted } from '@test/fakeApi';
import { setLanguage } from '@/locales/i18n';
import { startSession, useSessionStore } from '@/store/session';
import { requestApi } from './client';

const fetchAccount = () => requestApi((api) => api.GET('/me'));

/** Advances the clock by `durationMs` during the request, and returns its result or error. */
async function fetchAccountFor(durationMs: number) {
  const outcome = fetchAccount().catch((error) => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

describe('requestApi', () => {
  it('sends the session token as a bearer header', async () => {
    const requests = fakeApi({ 'GET /me': createAccount() });
    startSession(TEST_SESSION);

    await fetchAccount();

    expect(requests[0].headers.get('Authorization')).toBe('Bearer test-token');
  });

  it('sends the current language as Accept-Language', async () => {
    const requests = fakeApi({ 'GET /me': createAccount() });
    await setLanguage('en');

    await fetchAccount();

    expect(requests[0].headers.get('Accept-Language')).toBe('en');
  });

  it('ends the session on 401', async () => {
    fakeApi({ 'GET /me': createErrorResponse(401, 'invalid_session') });
    startSession(TEST_SESSION);

    await expect(fetchAccount()).rejects.toMatchObject({ errorCode: 'invalid_session' });

    expect(useSessionStore.getState()).toEqual({ session: null, endReason: 'expired' });
  });

  it('ends the session as account_deleted when the 401 states it', async () => {
    const headers = { 'WWW-Authenticate': 'Bearer error_description="account_deleted"' };
    fakeApi({ 'GET /me': createErrorResponse(401, 'invalid_session', headers) });
    startSession(TEST_SESSION);

    await expect(fetchAccount()).rejects.toThrow();

    expect(useSessionStore.getState().endReason).toBe('account_deleted');
  });

  it('keeps a new session when a 401 arrives for the previous token', async () => {
    fakeApi({ 'GET /me': createErrorResponse(401, 'invalid_session') });
    startSession(TEST_SESSION);
    const request = fetchAccount();

    startSession({ ...TEST_SESSION, token: 'new-token' });
    await expect(request).rejects.toThrow();

    expect(useSessionStore.getState().session?.token).toBe('new-token');
  });

  it('goes offline when the server is unreachable', async () => {
    fakeApi({ 'GET /me': failToConnect });

    await expect(fetchAccount()).rejects.toMatchObject({ reason: 'unreachable' });

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('keeps the session when the server is unreachable', async () => {
    fakeApi({ 'GET /me': failToConnect });
    startSession(TEST_SESSION);

    await expect(fetchAccount()).rejects.toThrow();

    expect(useSessionStore.getState().session).toEqual(TEST_SESSION);
  });

  it('treats a 401 page from a captive portal as a connection error', async () => {
    fakeApi({ 'GET /me': new Response('<html>Wi-Fi</html>', { status: 401 }) });
    startSession(TEST_SESSION);

    await expect(fetchAccount()).rejects.toMatchObject({ reason: 'unreachable' });

    expect(useSessionStore.getState().session).toEqual(TEST_SESSION);
  });

  it.each(['', '{"id":'])('treats the truncated body %j as a connection error', async (body) => {
    fakeApi({ 'GET /me': new Response(body, { status: 200 }) });

    await expect(fetchAccount()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('exposes Retry-After on a 429', async () => {
    fakeApi({ 'GET /me': createErrorResponse(429, 'too_many_requests', { 'Retry-After': '90' }) });

    await expect(fetchAccount()).rejects.toMatchObject({ retryAfterSeconds: 90 });
  });

  it('rejects with a timeout when no response arrives in 15 seconds', async () => {
    fakeApi({ 'GET /me': waitUntilAborted, 'GET /health': {} });

    expect(await fetchAccountFor(15_000)).toMatchObject({ reason: 'timeout' });
  });

  it('stays online after a timeout while the health check succeeds', async () => {
    fakeApi({ 'GET /me': waitUntilAborted, 'GET /health': {} });
    const onlineStates: boolean[] = [];
    const unsubscribe = onlineManager.subscribe((isOnline) => onlineStates.push(isOnline));

    await fetchAccountFor(20_000);
    unsubscribe();

    expect(onlineStates).toEqual([]);
  });

  it("stays online after a proxy's 504 while the health check succeeds", async () => {
    fakeApi({
      'GET /me': new Response('<html>Timeout</html>', { status: 504 }),
      'GET /health': {},
    });

    await fetchAccountFor(0);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('goes offline after a timeout when the health check also times out', async () => {
    fakeApi({ 'GET /me': waitUntilAborted, 'GET /health': waitUntilAborted });

    await fetchAccountFor(20_000);

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('sends one health check for one timeout', async () => {
    const requests = fakeApi({ 'GET /me': waitUntilAborted, 'GET /health': waitUntilAborted });

    await fetchAccountFor(60_000);

    expect(requests.map(({ route }) => route)).toEqual(['GET /me', 'GET /health']);
  });
});
