import type { APIResponse, Page, Route } from '@playwright/test';
import { failApi } from './app';
import { API_URL } from './environment';

/** Calls `handler` for each request to `route`, such as `'PATCH /appointments/{id}'`. */
async function interceptRoute(page: Page, route: string, handler: (route: Route) => unknown) {
  const [method, pathTemplate] = route.split(' ');
  const urlPattern = new RegExp(`^${API_URL}${pathTemplate.replaceAll(/{\w+}/g, '[^/]+')}$`);
  await page.route(urlPattern, (request) =>
    request.request().method() === method ? handler(request) : request.fallback(),
  );
}

/**
 * Lets the next request to `route` commit and holds its response. `committed` resolves to the
 * status; `deliver` and `drop` end the request. `getRequestCount` also counts later requests.
 */
export async function delayResponse(page: Page, route: string) {
  let requestCount = 0;
  let resolveHeld: (held: { request: Route; response: APIResponse }) => void;
  const held = new Promise<Parameters<typeof resolveHeld>[0]>((resolve) => (resolveHeld = resolve));

  await interceptRoute(page, route, async (request) => {
    requestCount += 1;
    if (requestCount > 1) await request.fallback();
    else resolveHeld({ request, response: await request.fetch() });
  });
  return {
    committed: held.then(({ response }) => response.status()),
    deliver: () => held.then(({ request, response }) => request.fulfill({ response })),
    drop: () => held.then(({ request }) => request.abort('connectionreset')),
    getRequestCount: () => requestCount,
  };
}

/**
 * Runs `submit`, lets its request to `route` commit, and drops the response with the whole
 * connection, so that the app cannot learn the outcome. Returns a function that reconnects.
 */
export async function dropResponseAndDisconnect(
  page: Page,
  route: string,
  submit: () => Promise<unknown>,
) {
  const response = await delayResponse(page, route);
  await submit();
  await response.committed;
  const reconnect = await failApi(page, 'offline');
  await response.drop();
  return reconnect;
}
