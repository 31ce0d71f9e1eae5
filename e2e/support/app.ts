import { type Page, test } from '@playwright/test';
import type { ApiUser } from './api';
import { API_URL, PREVIEW_ORIGIN, PREVIEW_URL } from './environment';

/** The status bar and home indicator of a phone with a notch, and of a small one without. */
const TALL_PHONE_INSETS = { top: 47, bottom: 34 };
const SHORT_PHONE_INSETS = { top: 20, bottom: 0 };

/** Opens the preview, signed in as `user` when one is given. `page.reload()` is a cold start. */
export async function openApp(
  page: Page,
  user?: ApiUser,
  fontScale: number = test.info().project.metadata.fontScale ?? 1,
) {
  const isTallPhone = (page.viewportSize()?.height ?? 0) > 700;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isTallPhone ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS,
  });
  if (user) {
    await page.goto(`${PREVIEW_ORIGIN}/preview.css`);
    const session = JSON.stringify({ token: user.token, userId: user.userId });
    await page.evaluate((value) => localStorage.setItem('session', value), session);
  }
  await page.goto(`${PREVIEW_URL}&fontScale=${fontScale}`);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/**
 * Makes the API requests under `path` fail with `failure`, while Metro stays reachable.
 * Returns a function that removes the failure.
 */
export async function failApi(page: Page, failure: 'offline' | 'error' | 'pending', path = '/') {
  const matchUrl = (url: URL) => url.href.startsWith(`${API_URL}${path}`);
  await page.route(matchUrl, async (route) => {
    if (failure === 'offline') await route.abort('internetdisconnected');
    if (failure === 'error') {
      const json = { statusCode: 500, errorCode: 'internal_error', message: 'Injected failure.' };
      await route.fulfill({ status: 500, json });
    }
  });
  return () => page.unroute(matchUrl);
}
