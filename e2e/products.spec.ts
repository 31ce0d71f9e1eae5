import type { Page } from '@playwright/test';
import { type ApiUser, callApi, createAnalysis, createUser } from './support/api';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { restartOffline, waitUntilCached } from './support/offline';

const THREE_OFFER_PRODUCT = 'Sérum Niacinamida 5%';

const getCards = (page: Page) => page.getByRole('button', { name: /R\$ ?\s*\d+,\d\d/ });

const getCard = (page: Page, name: string) =>
  page.getByRole('button').getByText(name, { exact: true });

async function openProducts(page: Page, user?: ApiUser) {
  await openApp(page, user ?? (await createUser()));
  await openTab(page, 'Produtos');
  await expect(getCards(page).first()).toBeVisible();
}

async function openProduct(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await getCard(page, name).click();
}

test('acceptance check 7: Price order', async ({ page }) => {
  await openProducts(page);

  await openProduct(page, THREE_OFFER_PRODUCT);

  await expect(page.getByRole('link')).toHaveText([
    /Loja Aurela.*R\$\s59,90.*Menor preço/,
    /Farmácia Modelo.*R\$\s64,50/,
    /Drogaria Exemplo.*R\$\s71,90.*O preço pode ter mudado/,
  ]);
});

test('search ignores accents and case', async ({ page }) => {
  await openProducts(page);

  await page.getByRole('searchbox').pressSequentially('SERUM niacinamida aurela');

  await expect(getCard(page, THREE_OFFER_PRODUCT)).toBeVisible();
  await expect(getCards(page).filter({ hasNotText: 'Aurela' })).toHaveCount(0);
});

test('filters narrow the results, and clearing restores them', async ({ page }) => {
  const user = await createUser();
  const { totalCount } = await callApi(
    'GET /products?category=sunscreen&brand=Solenne&maxPriceCents=8000&minPriceCents=5001',
    { user },
  );
  await openProducts(page, user);

  await page.getByRole('button', { name: 'Filtros' }).click();
  for (const name of ['Proteção solar', 'R$ 50 a 80', 'Solenne']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: `Ver ${totalCount} produtos` }).click();

  await expect(getCards(page).first()).toHaveText(/^SolenneProtetor Solar/);
  await expect(getCards(page).filter({ hasNotText: /^SolenneProtetor Solar/ })).toHaveCount(0);

  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Limpar', exact: true }).click();

  await expect(page.getByText('1.240 produtos')).toBeVisible();
});

test('"for my skin" hides a product with an ingredient that the user avoids', async ({ page }) => {
  const user = await createUser({ profile: { sensitivities: ['retinoids'] } });
  await createAnalysis(user);
  await openProducts(page, user);
  await page.getByRole('searchbox').fill('retinol');
  await expect(getCard(page, 'Sérum Retinol 0,3%')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Para minha pele' }).click();

  await expect(page.getByText('Nada por aqui')).toBeVisible();
});

test('scrolling loads the next page', async ({ page }) => {
  const user = await createUser();
  const { items } = await callApi('GET /products?limit=45', { user });
  await openProducts(page, user);
  await getCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getCard(page, items.at(-1).name)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a cached product detail opens offline after a restart', async ({ page }) => {
  await openProducts(page);
  await getCards(page).first().click();
  await expect(page.getByText('Onde comprar')).toBeVisible();
  await waitUntilCached(page, ['"staleAt"']);
  await restartOffline(page);
  await openTab(page, 'Produtos');
  await getCards(page).first().click();

  await expect(page.getByText('Onde comprar')).toBeVisible();
});
