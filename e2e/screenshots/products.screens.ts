import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createAnalysis, createUser } from '../support/api';
import { failApi, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const getCards = (page: Page) => page.getByRole('button', { name: /R\$/ });

const goBack = (page: Page, t: TFunction) =>
  page.getByRole('button', { name: t('common.back') }).click();

async function openProduct(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button').getByText(name, { exact: true }).click();
}

test('products: list, filters and details', async ({ page, t }) => {
  const user = await createUser({ profile: { sensitivities: ['fragrance'] } });
  await createAnalysis(user);
  await openApp(page, user);
  await openTab(page, t('common.tabs.Products'));
  await page.getByRole('checkbox', { name: t('products.filters.forMySkin') }).click();
  await expect(getCards(page).first()).toBeVisible();
  await captureScreen(page, 'products-list');

  await page.getByRole('button', { name: t('products.filters.title') }).click();
  await page.getByRole('checkbox', { name: t('terms.category.serum') }).click();
  await captureScreen(page, 'products-filters');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('products.filters.section.brand') }).click();
  await page.getByRole('checkbox', { name: 'Aurela' }).click();
  await captureScreen(page, 'products-filter-brand');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('searchbox').fill('xampu');
  await expect(page.getByText(t('products.noResults.title'))).toBeVisible();
  await captureScreen(page, 'products-list-no-results');
  await page.getByRole('button', { name: t('products.noResults.action') }).click();

  await openProduct(page, 'Sérum Niacinamida 5%');
  await expect(page.getByText(t('products.offers.title'))).toBeVisible();
  await captureScreen(page, 'product-detail');
  await page.getByText('Phenoxyethanol').scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-detail-ingredients');
  await goBack(page, t);

  await openProduct(page, 'Sérum Vitamina C 10% Jardim');
  await page.getByText(t('products.offers.none')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-detail-mismatch-no-offer');
  await goBack(page, t);

  await page.route(`${API_URL}/products/*-*`, async (route) => {
    const json = { ...(await (await route.fetch()).json()), isRetired: true, offers: [] };
    await route.fulfill({ json });
  });
  await openProduct(page, 'Protetor Solar Fluido Cor Escura FPS 60');
  await expect(page.getByText(t('products.offers.retiredTitle'))).toBeVisible();
  await captureScreen(page, 'product-detail-retired');
});

test('products: loading, failures and no analysis', async ({ page, t }) => {
  await openApp(page, await createUser());
  let restoreApi = await failApi(page, 'pending', '/products');
  await openTab(page, t('common.tabs.Products'));
  await captureScreen(page, 'products-list-loading');
  await restoreApi();

  restoreApi = await failApi(page, 'error', '/products');
  await page.getByRole('checkbox', { name: t('products.filters.forMySkin') }).click();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'products-list-error');
  await restoreApi();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(getCards(page).first()).toBeVisible();
  await captureScreen(page, 'products-list-no-analysis');

  await getCards(page).nth(0).click();
  await expect(page.getByText(t('products.fit.unknown'))).toBeVisible();
  await captureScreen(page, 'product-detail-no-analysis');
  await goBack(page, t);

  restoreApi = await failApi(page, 'pending', '/products');
  await getCards(page).nth(1).click();
  await captureScreen(page, 'product-detail-loading');
  await goBack(page, t);
  await restoreApi();

  restoreApi = await failApi(page, 'offline');
  await getCards(page).nth(2).click();
  await expect(page.getByRole('heading', { name: t('common.offlineTitle') })).toBeVisible();
  await captureScreen(page, 'product-detail-offline');
  await goBack(page, t);
  await page
    .getByRole('checkbox', { name: t('products.filters.forMySkin') })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'products-list-offline');
  await restoreApi();
});

test('products: a photo and one that fails', async ({ page, t }) => {
  await page.route(`${API_URL}/photo.png`, (route) => route.fulfill({ path: 'assets/icon.png' }));
  await page.route(`${API_URL}/products?*`, async (route) => {
    const json = await (await route.fetch()).json();
    json.items[0].imageUrl = `${API_URL}/photo.png`;
    json.items[1].imageUrl = `${API_URL}/missing.png`;
    await route.fulfill({ json });
  });
  await openApp(page, await createUser());
  await openTab(page, t('common.tabs.Products'));
  await expect(getCards(page).nth(0)).toBeVisible();
  await expect(getCards(page).nth(0).getByTestId('product-artwork')).toBeHidden();
  await expect(getCards(page).nth(1).getByTestId('product-artwork')).toBeVisible();
  await captureScreen(page, 'products-list-photos');
});

test('products: empty catalogue', async ({ page, t }) => {
  await page.route(`${API_URL}/products?*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, totalCount: 0 } }),
  );
  await openApp(page, await createUser());
  await openTab(page, t('common.tabs.Products'));
  await expect(page.getByText(t('products.emptyCatalog.title'))).toBeVisible();
  await captureScreen(page, 'products-list-empty');
});
