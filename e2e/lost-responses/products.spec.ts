import type { Page } from '@playwright/test';
import { type ApiUser, callApi, createUser } from '../support/api';
import { openApp, openTab } from '../support/app';
import { delayResponse, submitAndDisconnect, submitWithLostResponse } from '../support/faults';
import { expect, test } from '../support/fixtures';

const ADD_ROUTE = 'PUT /me/favorites/{productId}';
const REMOVE_ROUTE = 'DELETE /me/favorites/{productId}';

async function openShop(page: Page) {
  const user = await createUser();
  await openApp(page, user);
  await openTab(page, 'Produtos');
  return { user, heart: page.getByRole('checkbox', { name: /^Favorito/ }).first() };
}

async function countFavorites(user: ApiUser) {
  return (await callApi('GET /me/favorites', { user })).items.length;
}

test('adding and removing a favourite survive a lost response', async ({ page }) => {
  const { user, heart } = await openShop(page);

  const reconnect = await submitAndDisconnect(page, ADD_ROUTE, () => heart.click());
  await expect(heart).not.toBeChecked();
  await reconnect();
  await expect(heart).toBeChecked();
  await submitWithLostResponse(page, REMOVE_ROUTE, () => heart.click());

  await expect(heart).not.toBeChecked();
  expect(await countFavorites(user)).toBe(0);
});

test('a second tap on the heart, before the first response, removes the favourite', async ({
  page,
}) => {
  const { user, heart } = await openShop(page);
  const response = await delayResponse(page, ADD_ROUTE);

  await heart.click();
  await response.committed;
  await heart.click();
  await response.deliver();

  await expect.poll(() => countFavorites(user)).toBe(0);
  await expect(heart).not.toBeChecked();
});
