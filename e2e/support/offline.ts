import { expect, type Page } from '@playwright/test';
import { failApi } from './app';

/** The query keys that opening Home persists, as they appear in the stored JSON. */
export const HOME_QUERY_KEYS = [
  '["account"]',
  '["analysis","history"]',
  '["routine","current"]',
  '["routine","dueSteps"]',
  '["stepLogs","recent"]',
  '["stepLogs","adherence"]',
];

/** Waits until the device's offline cache, whose writes are throttled, holds each of `texts`. */
export async function waitUntilCached(page: Page, texts: string[]) {
  for (const text of texts) {
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('query-cache') ?? ''))
      .toContain(text);
  }
}

/** A cold start with the API unreachable. Returns a function that makes it reachable again. */
export async function restartOffline(page: Page) {
  const reconnect = await failApi(page, 'offline');
  await page.reload();
  return reconnect;
}
