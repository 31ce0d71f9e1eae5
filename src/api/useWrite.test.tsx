import { describe, expect, it, jest } from '@jest/globals';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { createErrorResponse, failToConnect, fakeApi, waitUntilAborted } from '@test/fakeApi';
import { endSession, startSession } from '@/store/session';
import { useToastStore } from '@/store/toast';
import { ConnectionError, UnconfirmedWriteError } from './errors';
import { createQueryClient } from './queryClient';
import { useWrite } from './useWrite';

/** A dropped or held request never commits; a dropped or held response follows the commit. */
type Fault = 'drop_response' | 'drop_request' | 'hold_response' | 'hold_request';

/** A stand-in for the server's idempotency, whose `POST /reviews` stores and returns its body. */
function startServer(fault?: Fault, { disconnects = false } = {}) {
  const bodiesByKey = new Map();
  const server = {
    isConnected: true,
    listSavedTexts: () => [...bodiesByKey.values()].map(({ text }) => text),
  };
  const whileConnected = (handler) => (request) =>
    server.isConnected ? handler(request) : failToConnect();

  const requests = fakeApi({
    'GET /health': whileConnected(() => ({})),
    'POST /reviews': whileConnected((request) => {
      const currentFault = fault;
      fault = undefined;
      if (!currentFault?.endsWith('request')) {
        bodiesByKey.set(request.headers.get('Idempotency-Key'), request.body);
      }
      if (!currentFault) return request.body;
      server.isConnected = !disconnects;
      return currentFault.startsWith('hold') ? waitUntilAborted(request) : failToConnect();
    }),
    'POST /writes/resolve': whileConnected(({ headers }) => {
      const response = bodiesByKey.get(headers.get('Idempotency-Key'));
      return { outcome: response ? 'applied' : 'not_applied', response };
    }),
  });
  return Object.assign(server, { requests });
}

const advanceTime = (durationMs = 10) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderWrite(options = {}) {
  startSession(TEST_SESSION);
  const client = createQueryClient();
  const onSuccess = jest.fn();
  const request = (api, text) => api.POST('/reviews', { body: { text } });
  const { result, unmount } = renderHook(() => useWrite({ request, onSuccess, ...options }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  const submit = async (...texts: string[]) => {
    for (const text of texts) result.current.mutate(text);
    await advanceTime();
  };
  return { result, unmount, onSuccess, submit };
}

/** Submits "first", whose outcome then stays unknown. */
async function renderUnconfirmedWrite(fault: Fault, options = {}) {
  const server = startServer(fault, { disconnects: true });
  const write = renderWrite(options);
  await write.submit('first');
  return { server, ...write };
}

async function reconnect(server) {
  server.isConnected = true;
  onlineManager.setOnline(true);
  await advanceTime();
}

const getToast = () => useToastStore.getState().message;

describe('a second tap', () => {
  it.each(['first', 'second'])('with "%s" sends nothing while a call is pending', async (text) => {
    const server = startServer();

    await renderWrite().submit('first', text);

    expect(server.listSavedTexts()).toEqual(['first']);
  });

  it.each([
    [300, ['first']],
    [1500, ['first', 'first']],
  ])('%i ms after a success leaves %j saved', async (delayMs, expectedTexts) => {
    const server = startServer();
    const { submit } = renderWrite();
    await submit('first');
    await advanceTime(delayMs);

    await submit('first');

    expect(server.listSavedTexts()).toEqual(expectedTexts);
  });

  it('with other values is sent in sequence for an idempotent write', async () => {
    const server = startServer();

    await renderWrite({ isIdempotent: true }).submit('first', 'second', 'second');

    expect(server.listSavedTexts()).toEqual(['first', 'second']);
  });
});

describe('on a working connection', () => {
  it('a lost response ends as a success', async () => {
    startServer('drop_response');
    const { result, submit } = renderWrite();

    await submit('first');

    expect(result.current.data).toEqual({ text: 'first' });
  });

  it('a response that times out ends as a success', async () => {
    startServer('hold_response');
    const { result, submit } = renderWrite();
    await submit('first');

    await advanceTime(15_000);

    expect(result.current.data).toEqual({ text: 'first' });
  });

  it('a lost request ends as a definite failure', async () => {
    startServer('drop_request');
    const { result, submit } = renderWrite();

    await submit('first');

    expect(result.current.error?.constructor).toBe(ConnectionError);
  });

  it('a rejection needs no resolution', async () => {
    const requests = fakeApi({ 'POST /reviews': createErrorResponse(409, 'review_exists') });

    await renderWrite().submit('first');

    expect(requests).toHaveLength(1);
  });

  it('a 500 after the commit is not shown as a failure to repeat', async () => {
    const response = createErrorResponse(500, 'internal_error');
    fakeApi({ 'POST /reviews': response, 'POST /writes/resolve': { outcome: 'unknown' } });
    const { result, submit } = renderWrite();

    await submit('first');

    expect(result.current.error).toMatchObject({ reason: 'unknown' });
  });

  it.each(['unknown', 'response_erased'])('the outcome %s is no success', async (outcome) => {
    fakeApi({ 'POST /reviews': failToConnect, 'POST /writes/resolve': { outcome } });
    const { result, submit } = renderWrite();

    await submit('first');

    expect(result.current.error).toMatchObject({ reason: outcome });
  });
});

describe('an unconfirmed write', () => {
  it('has UnconfirmedWriteError as its error', async () => {
    const { result } = await renderUnconfirmedWrite('drop_response');

    expect(result.current.error).toBeInstanceOf(UnconfirmedWriteError);
  });

  it('is a plain connection error for a transient write', async () => {
    const { result } = await renderUnconfirmedWrite('drop_response', { isTransient: true });

    expect(result.current.error?.constructor).toBe(ConnectionError);
  });

  it('succeeds on reconnection if it was applied', async () => {
    const { server, result } = await renderUnconfirmedWrite('drop_response');

    await reconnect(server);

    expect(result.current.data).toEqual({ text: 'first' });
  });

  it('runs onSuccess and shows a toast after its screen has closed', async () => {
    const { server, unmount, onSuccess } = await renderUnconfirmedWrite('drop_response');
    unmount();

    await reconnect(server);

    expect(onSuccess.mock.calls).toEqual([[{ text: 'first' }, 'first']]);
    expect(getToast()).toMatch(/deu certo/);
  });

  it('is never sent again by itself if it was not applied', async () => {
    const { server, result } = await renderUnconfirmedWrite('drop_request');

    await reconnect(server);

    expect(server.listSavedTexts()).toEqual([]);
    expect(result.current.isIdle).toBe(true);
    expect(getToast()).toMatch(/não foi salvo/);
  });

  it('stays unconfirmed after another tap without a connection', async () => {
    const { result, submit } = await renderUnconfirmedWrite('drop_response');

    await submit('second');

    expect(result.current.error).toBeInstanceOf(UnconfirmedWriteError);
  });

  it.each([
    { fault: 'drop_response', text: 'first', savedTexts: ['first'] },
    { fault: 'drop_response', text: 'second', savedTexts: ['first'] },
    { fault: 'drop_request', text: 'second', savedTexts: ['second'] },
    { fault: 'drop_response', text: 'second', isIdempotent: true, savedTexts: ['first', 'second'] },
  ] as const)(
    'then a tap shows what is saved, for %j',
    async ({ fault, text, savedTexts, ...options }) => {
      const { server, result, submit } = await renderUnconfirmedWrite(fault, options);
      server.isConnected = true;

      await submit(text);

      const shownText = savedTexts.at(-1);
      expect(server.listSavedTexts()).toEqual(savedTexts);
      expect(result.current).toMatchObject({ data: { text: shownText }, variables: shownText });
    },
  );

  it('shows a toast when it makes a tap with other values obsolete', async () => {
    const { server, submit } = await renderUnconfirmedWrite('drop_response');
    server.isConnected = true;

    await submit('second');

    expect(getToast()).toMatch(/com os dados daquela hora/);
  });

  it('stops the same write on a screen that was opened again', async () => {
    const { server, unmount } = await renderUnconfirmedWrite('drop_response');
    unmount();
    const { result, submit } = renderWrite();
    server.isConnected = true;

    await submit('second');

    expect(server.listSavedTexts()).toEqual(['first']);
    expect(result.current.error).toMatchObject({ reason: 'earlier_write_applied' });
  });

  it('is not reported as failed once the server may have forgotten its key', async () => {
    const { server } = await renderUnconfirmedWrite('drop_request');
    jest.setSystemTime(Date.now() + 24 * 3_600_000);

    await reconnect(server);

    expect(getToast()).toMatch(/não sabemos se foi salvo/);
  });

  it('does not complete in the session of another account', async () => {
    const { server, onSuccess } = await renderUnconfirmedWrite('drop_response');
    endSession('signed_out');
    startSession({ token: 'other-token', userId: 'user-2' });

    await reconnect(server);

    expect(onSuccess).not.toHaveBeenCalled();
  });
});

it('sends no write while a health check confirms that the app is offline', async () => {
  const server = Object.assign(startServer(), { isConnected: false });
  onlineManager.setOnline(false);
  const { result, submit } = renderWrite();

  await submit('first');

  expect(server.requests.map(({ route }) => route)).toEqual(['GET /health']);
  expect(result.current.error?.constructor).toBe(ConnectionError);
});

describe('cancel', () => {
  async function submitAndCancel() {
    const { result, submit } = renderWrite();
    await submit('first');
    result.current.cancel();
    await advanceTime();
    return result.current;
  }

  it('ends as idle when the write had not committed', async () => {
    startServer('hold_request');

    expect((await submitAndCancel()).isIdle).toBe(true);
  });

  it('ends as a success with a toast when the write had committed', async () => {
    startServer('hold_response');

    expect((await submitAndCancel()).isSuccess).toBe(true);
    expect(getToast()).toMatch(/Não deu tempo de cancelar/);
  });

  it('ends as unconfirmed without a connection', async () => {
    startServer('hold_response', { disconnects: true });

    expect((await submitAndCancel()).error).toBeInstanceOf(UnconfirmedWriteError);
  });
});
