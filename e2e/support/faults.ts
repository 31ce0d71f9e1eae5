import { type APIResponse, expect, type Locator, type Page, type Route } from '@playwright/test';
import { failApi } from './app';
import { API_URL } from './environment';

/** A button to tap twice, or another way to submit, such as typing the last digit of a code. */
type Submit = Locator | (() => Promise<unknown>);

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function runSubmit(submit: Submit) {
  return typeof submit === 'function' ? submit() : submit.dblclick({ delay: 40 });
}

/**
 * Lets the next request to `route`, such as `'PATCH /appointments/{id}'`, commit, and holds its
 * response until `deliver` or `drop`. `committed` resolves to the status.
 */
export async function delayResponse(page: Page, route: string) {
  const [method, pathTemplate] = route.split(' ');
  const urlPattern = new RegExp(`^${API_URL}${pathTemplate.replaceAll(/{\w+}/g, '[^/]+')}(\\?|$)`);
  let requestCount = 0;
  let resolveHeld: (held: { request: Route; response: APIResponse }) => void;
  const held = new Promise<Parameters<typeof resolveHeld>[0]>((resolve) => (resolveHeld = resolve));

  await page.route(urlPattern, async (request) => {
    if (request.request().method() !== method || ++requestCount > 1) await request.fallback();
    else resolveHeld({ request, response: await request.fetch() });
  });
  return {
    committed: held.then(({ response }) => response.status()),
    deliver: () => held.then(({ request, response }) => request.fulfill({ response })),
    drop: () => held.then(({ request }) => request.abort('connectionreset')),
    getRequestCount: () => requestCount,
  };
}

async function submitAndHold(page: Page, route: string, submit: Submit) {
  const response = await delayResponse(page, route);
  await runSubmit(submit);
  await expect.poll(response.getRequestCount, `${route} is sent`).toBeGreaterThan(0);
  expect(await response.committed, `the status of ${route}`).toBeLessThan(300);
  return response;
}

/**
 * Submits a write, lets it commit and drops its response. Returns once the app has learnt that it
 * was applied, without sending it twice. The caller then expects the usual success.
 */
export async function submitWithLostResponse(page: Page, route: string, submit: Submit) {
  const response = await submitAndHold(page, route, submit);
  const [resolution] = await Promise.all([
    page.waitForResponse(`${API_URL}/writes/resolve`),
    response.drop(),
  ]);
  expect((await resolution.json()).outcome).toBe('applied');
  expect(response.getRequestCount(), `the requests to ${route}`).toBe(1);
}

/** Also disconnects, so that the outcome stays unknown. Returns a function that reconnects. */
export async function submitAndDisconnect(page: Page, route: string, submit: Submit) {
  const response = await submitAndHold(page, route, submit);
  const reconnect = await failApi(page, 'offline');
  await response.drop();
  return reconnect;
}
