import '@test/flashList';
import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createPage, failToConnect, fakeApi } from '@test/fakeApi';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { createProductSummary } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { ProductsScreen } from './ProductsScreen';

function createProductPage(names: string[], nextCursor: string | null = null) {
  const items = names.map((name) => createProductSummary({ id: name, name }));
  return { items, nextCursor, totalCount: names.length };
}

function renderProducts(getPage: (query: URLSearchParams) => unknown) {
  const requests = fakeApi({
    'GET /products': ({ query }) => getPage(query),
    'GET /products/facets': { brands: ['Aurela', 'Botanê'] },
    'GET /analysis': createPage([]),
  });
  const getLastQuery = () =>
    requests
      .filter(({ route }) => route === 'GET /products')
      .at(-1)
      ?.query.toString();
  return { getLastQuery, ...renderScreen(ProductsScreen) };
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
    const { navigations } = renderProducts(() => createProductPage(['Sérum']));

    await findAndPressButton(/Sérum/);

    expect(navigations).toMatchObject([{ name: 'ProductDetail', params: { productId: 'Sérum' } }]);
  });

  it('labels a product without an offer', async () => {
    const items = [createProductSummary({ lowestPriceCents: null, offerCount: 0 })];
    renderProducts(() => ({ items, nextCursor: null, totalCount: 1 }));

    expect(await screen.findByText('Sem oferta no momento')).toBeOnTheScreen();
  });

  it('appends the next page without repeating a product', async () => {
    renderProducts((query) =>
      query.has('cursor')
        ? createProductPage(['Gel', 'Creme'])
        : createProductPage(['Sérum', 'Gel'], 'next'),
    );

    await screen.findByText('Creme');

    expect(screen.getAllByText('Gel')).toHaveLength(1);
  });

  it('keeps the loaded products when the next page fails', async () => {
    renderProducts((query) =>
      query.has('cursor') ? failToConnect() : createProductPage(['Sérum'], 'next'),
    );

    await screen.findByRole('alert');

    expect(screen.getByText('Sérum')).toBeOnTheScreen();
  });

  it('loads a failed next page on retry', async () => {
    let getNextPage: () => unknown = failToConnect;
    renderProducts((query) =>
      query.has('cursor') ? getNextPage() : createProductPage(['Sérum'], 'next'),
    );
    await screen.findByRole('alert');

    getNextPage = () => createProductPage(['Creme']);
    await findAndPressButton('Tentar de novo');

    expect(await screen.findByText('Creme')).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    let response: unknown = createErrorResponse(500, 'internal_error');
    renderProducts(() => response);
    await screen.findByText(/Não deu para/);

    response = createProductPage(['Sérum']);
    await findAndPressButton('Tentar de novo');

    expect(await screen.findByText('Sérum')).toBeOnTheScreen();
  });

  it('shows the empty state of an empty catalogue', async () => {
    renderProducts(() => createProductPage([]));

    expect(await screen.findByText(/a caminho/)).toBeOnTheScreen();
  });

  it('offers to clear a search without results', async () => {
    renderProducts(() => createProductPage([]));

    typeSearchText('xampu');

    expect(await screen.findByRole('button', { name: 'Limpar busca e filtros' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('keeps the previous results until the next ones arrive', async () => {
    const delayed = createDelayedResponse();
    const { getLastQuery } = renderProducts((query) =>
      query.has('query') ? delayed.response : createProductPage(['Sérum']),
    );
    await screen.findByText('Sérum');

    typeSearchText('gel');
    await waitFor(() => expect(getLastQuery()).toContain('query=gel'));

    expect(screen.getByText('Sérum')).toBeOnTheScreen();
    await delayed.sendPage(createProductPage(['Gel']));
    expect(await screen.findByText('Gel')).toBeOnTheScreen();
  });

  it('ignores the late response of an earlier search', async () => {
    const delayed = createDelayedResponse();
    const { getLastQuery } = renderProducts((query) =>
      query.get('query') === 'g'
        ? delayed.response
        : createProductPage([`Busca ${query.get('query')}`]),
    );
    typeSearchText('g');
    await waitFor(() => expect(getLastQuery()).toContain('query=g'));
    typeSearchText('gel');
    await screen.findByText('Busca gel');

    await delayed.sendPage(createProductPage(['Busca g']));

    expect(screen.getByText('Busca gel')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('sends every selected filter', async () => {
    const { getLastQuery } = renderProducts(() => createProductPage(['Gel']));
    await findAndPressButton('Filtros');

    for (const name of ['Tônico', 'Limpeza', 'Botanê', 'R$ 50 a 80', 'Oleosa'])
      await findAndPressControl('checkbox', name);
    await findAndPressControl('radio', 'Menor preço');

    await waitFor(() =>
      expect(getLastQuery()).toBe(
        'category=cleanser&category=toner&brand=Botan%C3%AA&skinType=oily&minPriceCents=5001&maxPriceCents=8000&sort=price_asc',
      ),
    );
  });

  it('counts the results while the sheet is open', async () => {
    renderProducts((query) =>
      createProductPage(query.has('category') ? ['Gel'] : ['Gel', 'Creme']),
    );
    await findAndPressButton('Categoria');

    await findAndPressControl('checkbox', 'Limpeza');

    expect(await screen.findByRole('button', { name: 'Ver 1 produto' })).toBeOnTheScreen();
  });

  it('shows every product after the filters are cleared', async () => {
    renderProducts((query) =>
      createProductPage(query.has('forMySkin') ? ['Gel'] : ['Gel', 'Creme']),
    );
    await findAndPressControl('checkbox', 'Para minha pele');
    await screen.findByText('1 produto');

    await findAndPressButton('Limpar');

    expect(await screen.findByText('2 produtos')).toBeOnTheScreen();
  });

  it('links to the analysis from "for my skin" when the user has none', async () => {
    const { navigations } = renderProducts(() => createProductPage(['Gel']));
    await findAndPressControl('checkbox', 'Para minha pele');

    await findAndPressButton(/Faça uma análise/);

    expect(navigations).toMatchObject([{ name: 'AnalysisFlow' }]);
  });
});
