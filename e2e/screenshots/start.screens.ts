import { createUser } from '../support/api';
import { failApi, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('start without a cached account', async ({ page, t }) => {
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await failApi(page, 'pending');
  await openApp(page, await createUser());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'start-loading');

  await failApi(page, 'error');
  await page.reload();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'start-error');

  await failApi(page, 'offline');
  await retryButton.click();
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await captureScreen(page, 'start-offline');
});

test('screen that throws while rendering', async ({ page, t, browserErrors }) => {
  await page.route(`${API_URL}/analysis?*`, (route) =>
    route.fulfill({ json: { items: [{}], nextCursor: null } }),
  );
  await openApp(page, await createUser());
  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
  // The development bundle covers the app with its own report of the injected error.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await captureScreen(page, 'start-crash');
  browserErrors.length = 0;
});
