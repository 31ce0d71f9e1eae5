import type { Page } from '@playwright/test';
import { type ApiUser, callApi, createAnalysis, createUser } from './support/api';
import { failApi, openApp, openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { restartOffline, waitUntilCached } from './support/offline';
import { getCard, getCards, openProduct } from './support/products';

const THREE_OFFER_PRODUCT = 'Sérum Niacinamida 5%';

async function openProducts(page: Page, user?: ApiUser) {
  await openApp(page, user ?? (await createUser()));
  await openTab(page, 'Produtos');
  await expect(getCards(page).first()).toBeVisible();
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

test('filters narrow the results, and clearing restores them', async ({ page }) => {
  const user = await createUser();
  const { totalCount } = await callApi(
    'GET /products?category=sunscreen&brand=Solenne&maxPriceCents=8000',
    { user },
  );
  await openProducts(page, user);

  await page.getByRole('button', { name: 'Filtros' }).click();
  for (const name of ['Proteção solar', 'Até R$ 80', 'Solenne']) {
    await page.getByRole('dialog').getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('button', { name: `Ver ${totalCount} produtos` }).click();

  await expect(getCards(page).first()).toHaveText(/SolenneProtetor Solar/);
  await expect(getCards(page).filter({ hasNotText: /SolenneProtetor Solar/ })).toHaveCount(0);

  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Limpar', exact: true }).click();

  await expect(page.getByText('1.240 produtos')).toBeVisible();
});

test('"for my skin" hides a product with an ingredient that the user avoids', async ({ page }) => {
  const user = await createUser({ profile: { sensitivities: ['retinoids'] } });
  await createAnalysis(user);
  await openProducts(page, user);
  await page.getByRole('searchbox').fill('retinol');
  await expect(page.getByText('Contém retinoides').first()).toBeVisible();

  await page.getByRole('checkbox', { name: 'Para minha pele' }).click();

  await expect(page.getByText('Nada por aqui')).toBeVisible();
});

test('the next page loads after a reconnection at the end of the list', async ({ page }) => {
  const user = await createUser();
  const { items } = await callApi('GET /products?limit=21', { user });
  await openProducts(page, user);
  await pressButton(page, 'Ver todos os produtos');
  await getCard(page, items[0].name).hover();
  const reconnect = await failApi(page, 'offline');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('alert')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await reconnect();

  await expect(getCard(page, items[20].name)).toBeVisible();
});

test('a cached product opens offline without a verdict that predates the profile', async ({
  page,
}) => {
  const user = await createUser();
  await createAnalysis(user);
  await openProducts(page, user);
  await openProduct(page, THREE_OFFER_PRODUCT);
  await expect(page.getByText('Combina com a sua pele')).toBeVisible();
  await pressButton(page, 'Voltar');
  await pressButton(page, 'Abrir perfil');
  await pressButton(page, /^Sensibilidades/);
  await page.getByRole('checkbox', { name: 'Fragrância' }).click();
  await pressButton(page, 'Salvar');
  await waitUntilCached(page, ['"sensitivities":["fragrance"]']);

  await restartOffline(page);
  await openTab(page, 'Produtos');
  await page.getByRole('searchbox').fill(THREE_OFFER_PRODUCT);
  await getCard(page, THREE_OFFER_PRODUCT).click();

  await expect(page.getByText('Onde comprar')).toBeVisible();
  await expect(page.getByText('Seu perfil mudou')).toBeVisible();
  await expect(page.getByText('Combina com a sua pele')).toBeHidden();
});
