import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { callApi, createAnalysis, createUser } from '../support/api';
import { failApi, openApp, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getCards, openProduct } from '../support/products';
import { createUserWithRoutine } from '../support/routine';

const goBack = (page: Page, t: TFunction) => pressButton(page, t('common.back'));

function scrollToHeading(page: Page, title: string) {
  return page
    .getByRole('heading', { name: title.replaceAll('*', '') })
    .evaluate((heading) => heading.parentElement?.scrollIntoView({ block: 'start' }));
}

/** A user whose routine has its dearest cleanser and sunscreen, and who has four favourites. */
async function createShopper() {
  const user = await createUserWithRoutine({ budget: 'mid', goals: ['spots'] });
  for (const category of ['cleanser', 'sunscreen']) {
    const path = `/products?forMySkin=true&sort=price_desc&category=${category}`;
    const body = { productId: (await callApi(`GET ${path}`, { user })).items[0].id };
    await callApi(`PUT /routine/am/steps/${category}`, { user, body });
  }
  for (const { id } of (await callApi('GET /products?limit=4', { user })).items) {
    await callApi(`PUT /me/favorites/${id}`, { user });
  }
  return user;
}

test("products: the user's rows and favourites", async ({ page, t }) => {
  await openApp(page, await createShopper());
  await openTab(page, t('common.tabs.Products'));
  await expect(page.getByText(t('products.shop.goal'))).toBeVisible();
  await captureScreen(page, 'products-shop');
  await scrollToHeading(page, t('products.shop.twins'));
  await captureScreen(page, 'products-shop-twins');
  await scrollToHeading(page, t('products.shop.favorites'));
  await captureScreen(page, 'products-shop-favorites');

  await pressButton(page, t('products.favorites.title'));
  await captureScreen(page, 'products-favorites');
});

test('products: list, filters and details', async ({ page, t }) => {
  const user = await createUser({ profile: { sensitivities: ['fragrance'] } });
  await createAnalysis(user);
  await openApp(page, user);
  await openTab(page, t('common.tabs.Products'));
  await pressButton(page, t('products.shop.browseAll'));
  await expect(getCards(page).first()).toBeVisible();
  await captureScreen(page, 'products-list');

  await pressButton(page, t('products.filters.section.brand'));
  await page.getByRole('checkbox', { name: 'Lumiara', exact: true }).click();
  await captureScreen(page, 'products-filter-brand');
  await pressButton(page, t('common.close'));
  await page.getByRole('searchbox').fill('hidratamte noturno');
  await expect(page.getByText('“noturno”')).toBeVisible();
  await captureScreen(page, 'products-list-corrected');

  await page.getByRole('searchbox').fill('linalool');
  await expect(page.getByText('“noturno”')).toBeHidden();
  await captureScreen(page, 'products-list-conflicts');

  await page.getByRole('searchbox').fill('xampu');
  await expect(page.getByText(t('products.noResults.message'))).toBeVisible();
  await captureScreen(page, 'products-list-no-results');
  await pressButton(page, t('products.noResults.action'));
  await pressButton(page, t('products.filters.title'));
  await captureScreen(page, 'products-filters');
  await pressButton(page, t('common.close'));

  await openProduct(page, 'Sérum Niacinamida 5%');
  await expect(page.getByText(t('products.offers.title'))).toBeVisible();
  await captureScreen(page, 'product-detail');
  await scrollToHeading(page, t('products.history.title'));
  await captureScreen(page, 'product-detail-history');
  await goBack(page, t);

  await openProduct(page, 'Sérum Vitamina C 10% Jardim');
  await page.getByText(t('products.offers.none')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-detail-mismatch-no-offer');
  await goBack(page, t);

  await page.route(`${API_URL}/products/*-*`, async (route) => {
    const retirement = { isRetired: true, offers: [], lowestPriceCents: null, priceDrop: null };
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), ...retirement } });
  });
  await openProduct(page, 'Protetor Solar Fluido Cor Escura FPS 60');
  await expect(page.getByText(t('products.offers.retiredTitle'))).toBeVisible();
  await captureScreen(page, 'product-detail-retired');
});

test('products: loading, failures and no analysis', async ({ page, t }) => {
  await openApp(page, await createUser());
  await failApi(page, 'pending', '/shop');
  await openTab(page, t('common.tabs.Products'));
  await captureScreen(page, 'products-shop-loading');

  await failApi(page, 'error', '/shop');
  await page.reload();
  await openTab(page, t('common.tabs.Products'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'products-shop-error');
  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('products.analysisHint'))).toBeVisible();
  await captureScreen(page, 'products-shop-no-analysis');

  await pressButton(page, t('products.favorites.title'));
  await captureScreen(page, 'products-favorites-empty');
  await goBack(page, t);

  await pressButton(page, t('terms.category.sunscreen'));
  await getCards(page).nth(0).click();
  await expect(page.getByText(t('products.fit.unknown'))).toBeVisible();
  await captureScreen(page, 'product-detail-no-analysis');
  await goBack(page, t);

  const restoreApi = await failApi(page, 'pending', '/products');
  await getCards(page).nth(1).click();
  await captureScreen(page, 'product-detail-loading');
  await goBack(page, t);
  await restoreApi();

  await failApi(page, 'offline');
  await getCards(page).nth(2).click();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'product-detail-offline');
  await goBack(page, t);
  await page.mouse.wheel(0, -1000);
  await captureScreen(page, 'products-list-offline');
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
  await pressButton(page, t('products.shop.browseAll'));
  await expect(getCards(page).nth(0).getByTestId('product-artwork')).toBeHidden();
  await expect(getCards(page).nth(1).getByTestId('product-artwork')).toBeVisible();
  await captureScreen(page, 'products-list-photos');
});

test('products: empty catalogue', async ({ page, t }) => {
  const json = {
    concernRows: [],
    sunscreens: [],
    twins: [],
    routinePriceDrops: [],
    productCount: 0,
  };
  await page.route(`${API_URL}/shop`, (route) => route.fulfill({ json }));
  await openApp(page, await createUser());
  await openTab(page, t('common.tabs.Products'));
  await expect(page.getByText(t('products.emptyCatalog.message'))).toBeVisible();
  await captureScreen(page, 'products-shop-empty');
});
