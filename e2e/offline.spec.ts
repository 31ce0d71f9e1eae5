import type { Page } from '@playwright/test';
import {
  type ApiUser,
  callApi,
  createAnalysis,
  createUser,
  logInAs,
  PASSWORD,
} from './support/api';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { HOME_QUERY_KEYS, restartOffline, waitUntilCached } from './support/offline';
import { createUserWithRoutine } from './support/routine';
import { getMiddayTimeZone } from './support/timeZone';

const TWELVE_DAYS_MS = 12 * 24 * 60 * 60 * 1000;
const OFFLINE_BANNER = 'Mostrando o que já estava salvo.';

const getCleanserStep = (page: Page) => page.getByRole('checkbox', { name: /^Limpeza/ });

async function getStepLogs(user: ApiUser) {
  return (await callApi('GET /steplogs', { user })).items;
}

async function openHome(page: Page, user: ApiUser) {
  await openApp(page, user);
  await waitUntilCached(page, HOME_QUERY_KEYS);
}

/** Queues one step log on the device, and returns the function that reconnects. */
async function logStepOffline(page: Page, user: ApiUser) {
  await openHome(page, user);
  const reconnect = await restartOffline(page);
  await getCleanserStep(page).click();
  await expect(getCleanserStep(page)).toBeChecked();
  return reconnect;
}

test('after opening Home once, the routine and progress open offline days later', async ({
  page,
}) => {
  const user = await logInAs('adultWithHistory');
  const [latestAnalysis] = (await callApi('GET /analysis', { user })).items;
  await openHome(page, user);
  await page.clock.setSystemTime(Date.parse(latestAnalysis.createdAt) + TWELVE_DAYS_MS);

  await restartOffline(page);

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByText('Última análise · há 12 dias')).toBeVisible();
  await openTab(page, 'Rotina');
  await expect(getCleanserStep(page)).toBeVisible();
  await openTab(page, 'Evolução');
  await page.getByRole('button', { name: 'Comparar duas datas' }).click();
  await expect(page.getByText(/passos feitos entre as duas datas/)).toBeVisible();
});

test('a cached catalogue page opens after an offline restart', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  const response = page.waitForResponse(/\/shop$/);
  await openTab(page, 'Produtos');
  const [product] = (await (await response).json()).sunscreens;
  await waitUntilCached(page, [product.id]);

  await restartOffline(page);
  await openTab(page, 'Produtos');

  await expect(page.getByText(product.name).first()).toBeVisible();
});

test('reconnecting shows an analysis that was created while offline', async ({ page }) => {
  const user = await createUserWithRoutine();
  await openHome(page, user);
  const reconnect = await restartOffline(page);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await createAnalysis(user, 'acne_increased');

  await reconnect();

  await expect(page.getByText('Cravos e espinhas: piora de 20 pontos')).toBeVisible();
});

test.describe('step log queue', () => {
  test.use({ timezoneId: getMiddayTimeZone() });

  test('a queued step log persists across a restart and reaches the server once', async ({
    page,
  }) => {
    const user = await createUserWithRoutine();
    const reconnect = await logStepOffline(page, user);
    let deliveryCount = 0;
    page.on('response', (response) => {
      const isStepLogPost =
        response.request().method() === 'POST' && response.url().endsWith('/steplogs');
      if (isStepLogPost) deliveryCount += 1;
    });

    await page.reload();
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
    await expect(getCleanserStep(page)).toBeChecked();
    await reconnect();
    await expect
      .poll(() => getStepLogs(user))
      .toMatchObject([{ category: 'cleanser', done: true }]);
    await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('step-log-queue')))
      .not.toContain(user.userId);
    await page.reload();

    await expect(getCleanserStep(page)).toBeChecked();
    expect(deliveryCount).toBe(1);
  });

  test('a queued step log is sent when its user signs in after the session expired', async ({
    page,
  }) => {
    const user = await createUserWithRoutine();
    const reconnect = await logStepOffline(page, user);
    await callApi('POST /auth/logout', { user });
    await reconnect();
    await expect.poll(() => page.evaluate(() => localStorage.getItem('session'))).toBeNull();

    const { token } = await callApi('POST /auth/login', {
      body: { phone: user.phone, password: PASSWORD },
    });
    await openApp(page, { ...user, token });

    await expect
      .poll(() => getStepLogs({ ...user, token }))
      .toMatchObject([{ category: 'cleanser' }]);
  });

  test('another account neither sees nor sends a queued step log', async ({ page }) => {
    const [user, otherUser] = [await createUserWithRoutine(), await createUserWithRoutine()];
    const reconnect = await logStepOffline(page, user);
    await openApp(page, otherUser);

    await reconnect();

    await expect(getCleanserStep(page)).not.toBeChecked();
    await waitUntilCached(page, [otherUser.userId, ...HOME_QUERY_KEYS]);
    expect(await getStepLogs(otherUser)).toEqual([]);
  });
});
