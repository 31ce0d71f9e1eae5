import '@test/flashList';
import { describe, expect, it } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { createProductCard, createProductFit, createProductPage, createShop } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { accountKeys } from '@/api/account';
import { productKeys } from '@/api/products';
import { ProductsScreen } from './ProductsScreen';

function createNamedPage(names: string[], nextCursor: string | null = null) {
  const items = names.map((name) => createProductCard({ id: name, name }));
  return createProductPage(items, { nextCursor });
}

/** Opens the list of all products. */
async function renderProducts(
  getPage: (query: URLSearchParams) => unknown,
  account = createAccount(),
) {
  const requests = fakeApi({
    'GET /me': account,
    'GET /me/favorites': { items: [] },
    'GET /shop': createShop(),
    'GET /products': ({ query }) => getPage(query),
    'GET /products/facets': { brands: ['Aurela', 'Botanê'] },
  });
  const getLastQuery = () =>
    requests
      .filter(({ route }) => route === 'GET /products')
      .at(-1)
      ?.query.toString();
  const result = renderScreen(ProductsScreen);
  await screen.findByText('1.240 produtos');
  await findAndPressButton('Ver todos os produtos');
  return { getLastQuery, ...result };
}

const typeSearchText = (text: string) => fireEvent.changeText(screen.getByRole('searchbox'), text);

/** A response that stays pending until `sendPage` is called. */
function createDelayedResponse() {
  let resolveResponse: (page: unknown) => void;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  return { response, sendPage: (page: unknown) => act(async () => resolveResponse(page)) };
}

describe('list', () => {
  it('opens the detail of a product', async () => {
    const { navigations } = await renderProducts(() => createNamedPage(['Sérum']));

    await findAndPressButton(/Aurela/);

    expect(navigations).toMatchObject([{ name: 'ProductDetail', params: { productId: 'Sérum' } }]);
  });

  it.each([
    [{}, /Combina.*R\$\s59,90.*30 ml · R\$\s2,00\/ml/],
    [{ fit: createProductFit({ matchedConcerns: ['spots', 'pores'] }) }, /Para manchas/],
    [{ lowestPriceCents: null, offerCount: 0 }, /Sem oferta no momento30 ml$/],
    [{ lowestPriceStaleAt: '2027-01-01T00:00:00.000Z' }, /Preço a conferir/],
    [{ fit: createProductFit({ mismatchReasons: ['tone', 'budget'] }) }, /Outro tom de pele/],
    [{ fit: createProductFit({ mismatchReasons: ['no_ingredient_list'] }) }, /Sem a composição/],
    [
      {
        fit: createProductFit({
          mismatchReasons: ['budget', 'excluded_ingredient'],
          conflicts: [{ cause: 'pregnancy', group: 'retinoids' }],
        }),
      },
      /Contém retinoides/,
    ],
  ])('labels the card of %j', async (product, expectedText) => {
    await renderProducts(() => createProductPage([createProductCard(product)]));

    expect(await screen.findByRole('button', { name: /Aurela/ })).toHaveTextContent(expectedText);
  });

  it('appends the next page without repeating a product', async () => {
    await renderProducts((query) =>
      query.has('cursor')
        ? createNamedPage(['Gel', 'Creme'])
        : createNamedPage(['Sérum', 'Gel'], 'next'),
    );

    await screen.findByText('Creme');

    expect(screen.getAllByText('Gel')).toHaveLength(1);
  });

  it('keeps the loaded products when the next page fails', async () => {
    await renderProducts((query) =>
      query.has('cursor') ? failToConnect() : createNamedPage(['Sérum'], 'next'),
    );

    await screen.findByRole('alert');

    expect(screen.getByText('Sérum')).toBeOnTheScreen();
  });

  it('loads a failed next page on retry', async () => {
    let getNextPage: () => unknown = failToConnect;
    await renderProducts((query) =>
      query.has('cursor') ? getNextPage() : createNamedPage(['Sérum'], 'next'),
    );
    await screen.findByRole('alert');

    getNextPage = () => createNamedPage(['Creme']);
    await findAndPressButton('Tentar de novo');

    expect(await screen.findByText('Creme')).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    let response: unknown = createErrorResponse(500, 'internal_error');
    await renderProducts(() => response);
    await screen.findByText(/Não deu para/);

    response = createNamedPage(['Sérum']);
    await findAndPressButton('Tentar de novo');

    expect(await screen.findByText('Sérum')).toBeOnTheScreen();
  });

  it.each([
    ['alone', false],
    ['with a refetch of the loaded pages', true],
  ])('loads the next page on a reconnection %s', async (_title, isStale) => {
    let getNextPage: () => unknown = failToConnect;
    const { queryClient } = await renderProducts((query) =>
      query.has('cursor') ? getNextPage() : createNamedPage(['Sérum'], 'next'),
    );
    await screen.findByRole('alert');
    const filters = { queryKey: productKeys.all, refetchType: 'none' } as const;
    if (isStale) await act(() => queryClient.invalidateQueries(filters));

    getNextPage = () => createNamedPage(['Creme']);
    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText('Creme')).toBeOnTheScreen();
  });

  it('offers to clear a search without results', async () => {
    await renderProducts(() => createNamedPage([]));

    typeSearchText('xampu');

    expect(await screen.findByRole('button', { name: 'Limpar busca e filtros' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('shows neither the previous products nor their count while a search is pending', async () => {
    const { getLastQuery } = await renderProducts((query) =>
      query.has('query') ? createDelayedResponse().response : createNamedPage(['Sérum']),
    );
    await screen.findByText('1 produto');

    typeSearchText('gel');
    await waitFor(() => expect(getLastQuery()).toContain('query=gel'));

    expect(screen.queryByText(/^(Sérum|1 produto)$/)).toBeNull();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('shows what was corrected and ignored', async () => {
    const search = { searchedText: 'hidratante', ignoredWords: ['labial'] };

    await renderProducts(() => createProductPage([createProductCard()], search));

    expect(
      await screen.findByText('Nada com “labial”. Mostrando resultados para “hidratante”.'),
    ).toBeOnTheScreen();
  });

  it('ignores the late response of an earlier search', async () => {
    const delayed = createDelayedResponse();
    const { getLastQuery } = await renderProducts((query) =>
      query.get('query') === 'g'
        ? delayed.response
        : createNamedPage([`Busca ${query.get('query')}`]),
    );
    typeSearchText('g');
    await waitFor(() => expect(getLastQuery()).toContain('query=g'));
    typeSearchText('gel');
    await screen.findByText('Busca gel');

    await delayed.sendPage(createNamedPage(['Busca g']));

    expect(screen.getByText('Busca gel')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('sends every selected filter', async () => {
    const { getLastQuery } = await renderProducts(() => createNamedPage(['Gel']));
    await findAndPressButton('Voltar às sugestões');
    await findAndPressButton('Filtros');

    for (const name of ['Tônico', 'Limpeza', 'Olheiras', 'Botanê', 'R$ 80 a 200', 'Oleosa'])
      await findAndPressControl('checkbox', name);
    await findAndPressControl('radio', 'Menor preço');

    await waitFor(() =>
      expect(getLastQuery()).toBe(
        'category=cleanser&category=toner&concern=dark_circles&brand=Botan%C3%AA&skinType=oily&minPriceCents=8001&maxPriceCents=20000&sort=price_asc',
      ),
    );
  });

  it('counts the results while the sheet is open', async () => {
    await renderProducts((query) =>
      createNamedPage(query.has('category') ? ['Gel'] : ['Gel', 'Creme']),
    );
    await findAndPressButton('Categoria');

    await findAndPressControl('checkbox', 'Limpeza');

    expect(await screen.findByRole('button', { name: 'Ver 1 produto' })).toBeOnTheScreen();
  });

  it('shows every product after the filters are cleared', async () => {
    await renderProducts((query) =>
      createNamedPage(query.has('forMySkin') ? ['Gel'] : ['Gel', 'Creme']),
    );
    await findAndPressControl('checkbox', 'Para minha pele');
    await screen.findByText('1 produto');

    await findAndPressButton('Limpar');

    expect(await screen.findByText('2 produtos')).toBeOnTheScreen();
  });

  it('links to the analysis from "for my skin" when the user has none', async () => {
    const skin = { skinType: null, skinTypeSource: null, tone: null, toneSource: null };
    const { navigations } = await renderProducts(
      () => createNamedPage(['Gel']),
      createAccount({ skin }),
    );
    await findAndPressControl('checkbox', 'Para minha pele');

    await findAndPressButton(/Faça uma análise/);

    expect(navigations).toMatchObject([{ name: 'AnalysisFlow' }]);
  });
});

describe('after a profile change, while offline', () => {
  async function renderOutdatedList(isForMySkin: boolean) {
    let getPage: () => unknown = () => createNamedPage(['Gel']);
    const { queryClient } = await renderProducts(() => getPage());
    if (isForMySkin) await findAndPressControl('checkbox', 'Para minha pele');
    await screen.findByText('Combina');
    getPage = failToConnect;
    act(() => void queryClient.setQueryData(accountKeys.all, createAccount({ age: 17 })));
    await waitFor(() => expect(screen.queryByText('Combina')).toBeNull());
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }

  it('keeps the products of a list without their verdicts', async () => {
    await renderOutdatedList(false);

    expect(screen.getByText('Gel')).toBeOnTheScreen();
  });

  it('hides the products that were chosen for the earlier profile', async () => {
    await renderOutdatedList(true);

    expect(screen.queryByText('Gel')).toBeNull();
  });
});
