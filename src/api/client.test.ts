import { describe, expect, it, jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { createAccount, TEST_SESSION } from '@test/accounts';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { setLanguage } from '@/locales/i18n';
import { startSession, useSessionStore } from '@/store/session';
import { requestApi } from './client';

const fetchAccount = () => requestApi((api) => api.GET('/me'));

describe('requestApi', () => {
  it('sends the session token as a bearer header', async () => {
    const requests = fakeApi({ 'GET /me': createAccount() });
    startSession(TEST_SESSION);

    await fetchAccount();

    expect(requests[0].headers.get('Authorization')).toBe('Bearer test-token');
  });

  it('asks for the current language', async () => {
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

  it('keeps a new session when a 401 arrives for the previous token', async () => {
    fakeApi({ 'GET /me': createErrorResponse(401, 'invalid_session') });
    startSession(TEST_SESSION);
    const request = fetchAccount();

    startSession({ ...TEST_SESSION, token: 'new-token' });
    await expect(request).rejects.toThrow();

    expect(useSessionStore.getState().session?.token).toBe('new-token');
  });

  it('goes offline and keeps the session when the server is unreachable', async () => {
    fakeApi({ 'GET /me': failToConnect });
    startSession(TEST_SESSION);

    await expect(fetchAccount()).rejects.toMatchObject({ reason: 'unreachable' });

    expect(onlineManager.isOnline()).toBe(false);
    expect(useSessionStore.getState().session).toEqual(TEST_SESSION);
  });

  it('treats a 401 page from a captive portal as a connection error', async () => {
    fakeApi({ 'GET /me': new Response('<html>Wi-Fi</html>', { status: 401 }) });
    startSession(TEST_SESSION);

    await expect(fetchAccount()).rejects.toMatchObject({ reason: 'unreachable' });

    expect(useSessionStore.getState().session).toEqual(TEST_SESSION);
  });

  it('exposes Retry-After on a 429', async () => {
    fakeApi({ 'GET /me': createErrorResponse(429, 'too_many_requests', { 'Retry-After': '90' }) });

    await expect(fetchAccount()).rejects.toMatchObject({ retryAfterSeconds: 90 });
  });

  it('reports a timeout when no response arrives within timeoutMs', async () => {
    globalThis.fetch = jest.fn(
      (request) => new Promise((_, reject) => request.signal.addEventListener('abort', reject)),
    );

    const request = requestApi((api) => api.GET('/me'), { timeoutMs: 1 });

    await expect(request).rejects.toMatchObject({ reason: 'timeout' });
  });
});
