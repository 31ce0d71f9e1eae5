import { describe, expect, it, jest } from '@jest/globals';
import { createAccount } from '@test/accounts';
import { failToConnect, fakeApi } from '@test/fakeApi';
import { createMinorRoutes } from '@test/family';
import { createOffer, createProduct, createProductFit } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import { act, screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { accountKeys } from '@/api/account';
import type { Schemas } from '@/api/types';
import { ProductDetailScreen } from './ProductDetailScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const USER_ROUTES = {
  'GET /me': createAccount(),
  'GET /me/favorites': { items: [] },
  'GET /routine': createRoutine(),
  'GET /owned-products': { products: [] },
};

function renderDetail(overrides: Partial<Schemas['Product']> = {}) {
  const product = createProduct(overrides);
  fakeApi({ [`GET /products/${product.id}`]: product, ...USER_ROUTES });
  return renderScreen(ProductDetailScreen, { params: { productId: product.id } });
}

describe('offers', () => {
  it('shows a minor no link while store links are off, even with a cached address', async () => {
    const product = createProduct();
    fakeApi({ [`GET /products/${product.id}`]: product, ...USER_ROUTES, ...createMinorRoutes() });
    renderScreen(ProductDetailScreen, { params: { productId: product.id } });

    await screen.findByText('Os links das lojas estão bloqueados na sua conta.');

    expect(screen.getByText('Loja Aurela')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it("opens the store's address unchanged", async () => {
    renderDetail({ offers: [createOffer({ url: 'https://loja.example.com/p?id=7' })] });

    await userEvent.press(await screen.findByRole('link', { name: /Loja Aurela/ }));

    expect(openBrowserAsync).toHaveBeenLastCalledWith('https://loja.example.com/p?id=7');
  });

  it('shows a toast when the browser fails to open', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No browser is installed.'));
    renderDetail();

    await userEvent.press(await screen.findByRole('link'));

    expect(await screen.findByText(/Não deu para abrir a loja/)).toBeOnTheScreen();
  });

  it('marks only the cheapest offer as the lowest price', async () => {
    renderDetail({
      offers: [createOffer({ store: 'Barata' }), createOffer({ store: 'Cara', priceCents: 9000 })],
    });

    const [cheapest, other] = await screen.findAllByRole('link');

    expect(cheapest).toHaveTextContent(/Menor preço/);
    expect(other).not.toHaveTextContent(/Menor preço/);
  });

  it.each([
    ['is stale on the server', { isStale: true }],
    ['became stale in the cache', { staleAt: '2020-01-01T00:00:00.000Z' }],
  ])('warns about an offer that %s', async (_title, offer) => {
    renderDetail({ offers: [createOffer(offer)] });

    expect(await screen.findByRole('link')).toHaveTextContent(/O preço pode ter mudado/);
  });

  it('shows the empty state when there is no offer', async () => {
    renderDetail({ offers: [] });

    expect(await screen.findByText('Sem oferta no momento')).toBeOnTheScreen();
  });

  it('omits the offers of a retired product', async () => {
    renderDetail({ isRetired: true, offers: [] });

    await screen.findByText('Fora do catálogo');

    expect(screen.queryByText('Onde comprar')).toBeNull();
  });
});

describe('fit', () => {
  it.each<[Partial<Schemas['ProductFit']>, string, string]>([
    [
      {
        matchedConcerns: ['pores', 'redness'],
        avoidedSensitivities: ['fragrance'],
        isWithinBudgetLimit: true,
      },
      'Combina com a sua pele',
      'Indicado para pele mista. Ajuda com poros aparentes e vermelhidão. Livre de fragrância. Cabe no seu orçamento.',
    ],
    [
      { mismatchReasons: ['skin_type'], matchedConcerns: ['pores'] },
      'Não é o ideal para você',
      'Não é indicado para pele mista.',
    ],
    [
      {
        mismatchReasons: ['excluded_ingredient'],
        conflicts: [
          { cause: 'sensitivity', group: 'fragrance', ingredients: ['Parfum'] },
          { cause: 'sensitive_skin', group: 'fragrance', ingredients: ['Parfum'] },
        ],
      },
      'Não é o ideal para você',
      'Contém fragrância (Parfum), que você prefere evitar.',
    ],
    [
      { mismatchReasons: ['budget'] },
      'Acima do seu orçamento',
      'O menor preço passa do limite do seu perfil. Indicado para pele mista.',
    ],
    [
      { skinType: null },
      'Combina com você?',
      'Faça uma análise para saber se ele serve para a sua pele.',
    ],
  ])('describes %j', async (fit, title, message) => {
    renderDetail({ fit: createProductFit(fit) });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('after a profile change', () => {
  const changeProfile = (queryClient) =>
    act(() => {
      const profile = { ...createAccount().profile, sensitivities: ['fragrance'] };
      queryClient.setQueryData(accountKeys.all, { ...createAccount(), profile });
    });

  it('keeps the offers and hides the earlier verdict while offline', async () => {
    const { queryClient } = renderDetail();
    await screen.findByText('Combina com a sua pele');
    const routes = ['GET /products/product-1', ...Object.keys(USER_ROUTES)];
    fakeApi(Object.fromEntries(routes.map((route) => [route, failToConnect])));

    changeProfile(queryClient);

    expect(await screen.findByText('Seu perfil mudou')).toBeOnTheScreen();
    expect(screen.queryByText('Combina com a sua pele')).toBeNull();
    expect(screen.getByRole('link', { name: /Loja Aurela/ })).toBeOnTheScreen();
  });

  it('loads the new verdict', async () => {
    const { queryClient } = renderDetail();
    await screen.findByText('Combina com a sua pele');
    const product = createProduct({ fit: createProductFit({ mismatchReasons: ['tone'] }) });
    fakeApi({ 'GET /products/product-1': product, ...USER_ROUTES });

    changeProfile(queryClient);

    expect(await screen.findByText('Não é o ideal para você')).toBeOnTheScreen();
  });
});

describe('price history', () => {
  const createHistory = (startDate: string, currentCents: number) => ({
    points: [
      { date: startDate, priceCents: 5000 },
      { date: '2027-01-05', priceCents: currentCents },
    ],
    endDate: '2027-01-10',
    lowestPriceCents: Math.min(5000, currentCents),
  });

  it('compares the current price with the lowest in 90 days', async () => {
    renderDetail({ priceHistory: createHistory('2026-10-13', 5990) });

    expect(await screen.findByText('Menor em 90 dias')).toBeOnTheScreen();
    expect(screen.getByText(/está R\$\s9,90 acima do menor/)).toBeOnTheScreen();
  });

  it('does not claim 90 days for a shorter history', async () => {
    renderDetail({ priceHistory: createHistory('2026-12-20', 4000) });

    expect(await screen.findByText('Menor desde 20 dez')).toBeOnTheScreen();
  });

  it('shows how far the price fell', async () => {
    renderDetail({ priceDrop: { previousPriceCents: 7490, droppedOn: '2027-01-05' } });

    expect(await screen.findByText('Baixou 20%')).toBeOnTheScreen();
  });
});

describe('ingredients', () => {
  it('shows the benefit of a key ingredient', async () => {
    renderDetail({ keyIngredients: [{ name: 'Pantenol', active: 'panthenol' }] });

    expect(await screen.findByText('Hidrata, acalma e traz conforto.')).toBeOnTheScreen();
  });

  it('shows a placeholder for an empty ingredient list', async () => {
    renderDetail({ ingredients: [] });

    expect(await screen.findByText(/Ainda não temos a lista completa/)).toBeOnTheScreen();
  });
});
