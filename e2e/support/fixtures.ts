import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { i18nOptions } from '../../src/locales/resources';

export { expect };

const LOCAL_URL = /^(data:|blob:|https?:\/\/(localhost|127\.0\.0\.1)[:/])/;

/** Chromium logs every 4xx response and failed connection; the app handles those itself. */
const NETWORK_LOG = /^Failed to load resource/;

/** Adds to `browserErrors` every console error, uncaught exception and request outside loopback. */
async function watchContext(context: BrowserContext, browserErrors: string[]) {
  context.on('console', (message) => {
    const isError = message.type() === 'error' && !NETWORK_LOG.test(message.text());
    if (isError) browserErrors.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (event) => browserErrors.push(`Uncaught: ${event.error().stack}`));
  await context.route(
    (url) => !LOCAL_URL.test(url.href),
    (route) => {
      browserErrors.push(`Request outside loopback: ${route.request().url()}`);
      return route.abort();
    },
  );
  // Without Metro's sockets, saving a file cannot reload the page in the middle of a test.
  await context.routeWebSocket(/:8081\//, () => undefined);
}

export const test = base.extend<{
  /** Translates into the project's language, without the asterisks that mark emphasis. */
  t: TFunction;
  browserErrors: string[];
  /** A second user's phone. */
  otherPage: Page;
}>({
  t: async ({ locale }, use) => {
    const i18n = createInstance().use({
      type: 'postProcessor',
      name: 'plainText',
      process: (text: string) => text.replaceAll('*', ''),
    });
    await use(await i18n.init({ ...i18nOptions, lng: locale, postProcess: 'plainText' }));
  },

  browserErrors: [
    async ({ context }, use) => {
      const browserErrors: string[] = [];
      await watchContext(context, browserErrors);
      await use(browserErrors);
      expect(browserErrors).toEqual([]);
    },
    { auto: true },
  ],

  otherPage: async ({ browser, browserErrors }, use) => {
    const context = await browser.newContext();
    await watchContext(context, browserErrors);
    await use(await context.newPage());
    await context.close();
  },
});
