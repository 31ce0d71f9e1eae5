import { jest } from '@jest/globals';

interface FakeRequest {
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
  signal: AbortSignal;
}

type Handler = (request: FakeRequest) => unknown;

export type FakeRoutes = Record<string, Handler | object | null>;

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function createErrorResponse(statusCode: number, errorCode: string, headers = {}) {
  const body = JSON.stringify({ statusCode, errorCode, message: errorCode });
  return new Response(body, { status: statusCode, headers });
}

/** A handler that fails as `fetch` does without a network. */
export function failToConnect(): never {
  throw new Error('fetch failed');
}

/** A handler that stays pending until the app aborts the request. */
export function waitUntilAborted({ signal }: FakeRequest): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** By default a write that got no response never reached the server. */
const DEFAULT_ROUTES: FakeRoutes = { 'POST /writes/resolve': { outcome: 'not_applied' } };

/**
 * Replaces `fetch`. A key of `routes` is a method and path, such as `'GET /me'`. A value is the JSON
 * body, a `Response`, or a function that returns either. A request to any other route fails the
 * test. Returns the requests received so far.
 */
export function fakeApi(routes: FakeRoutes) {
  const requests: FakeRequest[] = [];
  globalThis.fetch = jest.fn(async (input: Request) => {
    const url = new URL(input.url);
    const isJson = input.headers.get('Content-Type') === 'application/json';
    const request = {
      route: `${input.method} ${url.pathname}`,
      query: url.searchParams,
      headers: input.headers,
      body: isJson ? await input.json() : undefined,
      signal: input.signal,
    };
    requests.push(request);

    const handler = { ...DEFAULT_ROUTES, ...routes }[request.route];
    if (handler === undefined) {
      // The app would catch an exception. test/setup.ts fails the test on console.error.
      console.error(`fakeApi received the undeclared route "${request.route}".`);
      failToConnect();
    }
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof Response) return result.clone();
    return result == null ? new Response(null, { status: 204 }) : Response.json(result);
  }) as typeof fetch;
  return requests;
}
