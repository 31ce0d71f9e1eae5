import { describe, expect, it, jest } from '@jest/globals';
import { fakeApi } from '@test/fakeApi';
import { createOffer, createProduct, createProductFit } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import type { Product } from '@/api/products';
import { ProductDetailScreen } from './ProductDetailScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

function renderDetail(overrides: Partial<Product> = {}) {
  const product = createProduct(overrides);
  fakeApi({ [`GET /products/${product.id}`]: product });
  return renderScreen(ProductDetailScreen, { params: { productId: product.id } });
}

describe('offers', () => {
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
  it.each<[Partial<Product['fit']>, string, string]>([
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

describe('ingredients', () => {
  it('shows the benefit of a key ingredient', async () => {
    renderDetail({ keyIngredients: [{ name: 'Pantenol', active: 'panthenol' }] });

    expect(await screen.findByText('Hidrata, acalma e traz conforto.')).toBeOnTheScreen();
  });

  it('shows a placeholder for an empty ingredient list', async () => {
    renderDetail({ ingredients: [] });

    expect(
      await screen.findByText('A marca ainda não informou a lista completa.'),
    ).toBeOnTheScreen();
  });
});
