import '@test/flashList';
import { describe, expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createErrorResponse, failToConnect, fakeApi, type FakeRoutes } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import {
  createProductCard,
  createProductPage,
  createProductSummary,
  createShop,
} from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { accountKeys } from '@/api/account';
import { ProductsScreen } from '../ProductsScreen';

const PRICE_DROP = { previousPriceCents: 7490, droppedOn: '2027-01-05' };

const SHOP_WITH_GOAL = createShop({
  concernRows: [{ concern: 'spots', isGoal: true, items: [createProductCard()] }],
});

function declareRoutes(routes: FakeRoutes) {
  return fakeApi({
    'GET /me': createAccount(),
    'GET /me/favorites': { items: [] },
    'GET /shop': SHOP_WITH_GOAL,
    'GET /products': createProductPage([]),
    'GET /products/facets': { brands: [] },
    ...routes,
  });
}

function renderShop(routes: FakeRoutes = {}) {
  const requests = declareRoutes(routes);
  return { requests, ...renderScreen(ProductsScreen) };
}

describe('rows', () => {
  it("lists every fitting product for a row's concern", async () => {
    const { requests } = renderShop();

    await findAndPressButton('Ver tudo: Para suavizar manchas');

    await screen.findByText('Nenhum produto');
    expect(requests.findLast(({ route }) => route === 'GET /products')?.query.toString()).toBe(
      'forMySkin=true&concern=spots&sort=relevance',
    );
  });

  it('returns from a list to the rows', async () => {
    renderShop();
    await findAndPressButton('Limpeza');

    await findAndPressButton('Voltar às sugestões');

    expect(await screen.findByText('Seu objetivo')).toBeOnTheScreen();
  });

  it('shows a twin with its saving and the product that it replaces', async () => {
    const routineProduct = createProductSummary({ id: 'dear', name: 'Sérum Caro' });
    const twins = [{ product: createProductCard(), routineProduct, savingCents: 2500 }];
    renderShop({ 'GET /shop': createShop({ twins }) });

    expect(await screen.findByRole('button', { name: /No lugar de Sérum Caro/ })).toHaveTextContent(
      /R\$\s25,00 a menos/,
    );
  });

  it.each([
    [
      'a routine product',
      {
        'GET /shop': createShop({
          routinePriceDrops: [createProductCard({ priceDrop: PRICE_DROP })],
        }),
      },
    ],
    [
      'a favourite',
      { 'GET /me/favorites': { items: [createProductCard({ priceDrop: PRICE_DROP })] } },
    ],
  ])('marks %s whose price fell', async (_title, routes) => {
    renderShop(routes);

    expect(await screen.findByText('Baixou 20%')).toBeOnTheScreen();
  });

  it('hides the rows of an earlier profile while offline', async () => {
    const { queryClient } = renderShop();
    await screen.findByText('Seu objetivo');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    declareRoutes({ 'GET /shop': failToConnect, 'GET /me/favorites': failToConnect });

    act(() => void queryClient.setQueryData(accountKeys.all, createAccount({ age: 17 })));

    await screen.findByRole('alert');
    expect(screen.queryByText('Sérum Niacinamida 5%')).toBeNull();
  });

  it('shows the empty state of an empty catalogue', async () => {
    renderShop({ 'GET /shop': createShop({ productCount: 0 }) });

    expect(await screen.findByText(/a caminho/)).toBeOnTheScreen();
  });
});

describe('the heart', () => {
  it('adds the product to the favourites', async () => {
    const items: unknown[] = [];
    renderShop({
      'GET /me/favorites': () => ({ items }),
      'PUT /me/favorites/product-1': () => void items.push(createProductCard()),
    });

    await findAndPressControl('checkbox', /^Favorito/);

    await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
    expect(items).toHaveLength(1);
  });

  it('empties again and shows why when the server rejects it', async () => {
    renderShop({
      'PUT /me/favorites/product-1': createErrorResponse(409, 'favorite_limit_reached'),
    });

    await findAndPressControl('checkbox', /^Favorito/);

    expect(await screen.findByText(/Você já tem 200 favoritos/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
  });
});
