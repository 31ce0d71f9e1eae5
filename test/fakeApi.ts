import { jest } from '@jest/globals';

interface FakeRequest {
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

type Handler = (request: FakeRequest) => unknown;

export function createErrorResponse(statusCode: number, errorCode: string, headers = {}) {
  const body = JSON.stringify({ statusCode, errorCode, message: errorCode });
  return new Response(body, { status: statusCode, headers });
}

/** A handler that fails as `fetch` does without a network. */
export function failToConnect(): never {
  throw new Error('fetch failed');
}

/**
 * Answers the app's requests. A key is a method and path, such as `'GET /me'`. A value is the JSON
 * body, a `Response`, or a function that returns either. Returns the requests received so far.
 */
export function fakeApi(routes: Record<string, Handler | object | null>) {
  const requests: FakeRequest[] = [];
  globalThis.fetch = jest.fn(async (input: Request) => {
    const url = new URL(input.url);
    const isJson = input.headers.get('Content-Type') === 'application/json';
    const request = {
      route: `${input.method} ${url.pathname}`,
      query: url.searchParams,
      headers: input.headers,
      body: isJson ? await input.json() : undefined,
    };
    requests.push(request);

    const handler = routes[request.route];
    if (handler === undefined) return createErrorResponse(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof Response) return result.clone();
    return result == null ? new Response(null, { status: 204 }) : Response.json(result);
  }) as typeof fetch;
  return requests;
}
