import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { failApi } from './app';
import { captureScreen } from './capture';

export const pressLastButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `booking-${name}`);
}

/** Opens a screen with `buttonName` in each state of its requests under `path`, ending loaded. */
export async function captureRequestStates(
  page: Page,
  t: TFunction,
  path: string,
  name: string,
  buttonName: string | RegExp,
) {
  let restoreApi = await failApi(page, 'error', path);
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(
    (url) => url.pathname.startsWith(path),
    (route) => released.then(() => route.fallback()),
  );
  await pressLastButton(page, buttonName);
  await captureScreen(page, `booking-${name}-loading`);
  releaseRequests();
  await captureWhenVisible(page, t('common.errors.internal_error'), `${name}-error`);
  await restoreApi();

  restoreApi = await failApi(page, 'offline');
  await pressLastButton(page, t('common.retry'));
  await captureWhenVisible(page, t('common.errors.needs_connection'), `${name}-offline`);
  await restoreApi();
  await pressLastButton(page, t('common.back'));
  await pressLastButton(page, buttonName);
}
