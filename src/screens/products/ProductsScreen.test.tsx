import '@test/flashList';
import { describe, expect, it } from '@jest/globals';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { createProductSummary } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ProductsScreen } from './ProductsScreen';

function createPage(names: string[], nextCursor: string | null = null) {
  const items = names.map((name) => createProductSummary({ id: name, name }));
  return { items, nextCursor, totalCount: names.length };
}

function renderProducts(getPage: (query: URLSearchParams) => unknown) {
  const requests = fakeApi({
    'GET /products': ({ query }) => getPage(query),
    'GET /products/facets': { brands: ['Aurela', 'Botanê'] },
    'GET /analysis': { items: [], nextCursor: null },
  });
  const getLastQuery = () =>
    requests
      .filter(({ route }) => route === 'GET /products')
      .at(-1)
      ?.query.toString();
  return { getLastQuery, ...renderScreen(ProductsScreen) };
}

async function press(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

const search = (text: string) => fireEvent.changeText(screen.getByRole('searchbox'), text);

/** A response that the test sends when it chooses. */
function createDelayedResponse() {
  let resolveResponse: (page: unknown) => void;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  return { response, send: (page: unknown) => act(async () => resolveResponse(page)) };
}

describe('list', () => {
  it('opens the detail of a product', async () => {
    const { navigations } = renderProducts(() => createPage(['Sérum']));

    await press('button', /Sérum/);

    expect(navigations).toMatchObject([{ name: 'ProductDetail', params: { productId: 'Sérum' } }]);
  });

  it('says that a product has no offer', async () => {
    const items = [createProductSummary({ lowestPriceCents: null, offerCount: 0 })];
    renderProducts(() => ({ items, nextCursor: null, totalCount: 1 }));

    expect(await screen.findByText('Sem oferta no momento')).toBeOnTheScreen();
  });

  it('appends the next page without repeating a product', async () => {
    renderProducts((query) =>
      query.has('cursor') ? createPage(['Gel', 'Creme']) : createPage(['Sérum', 'Gel'], 'next'),
    );

    await screen.findByText('Creme');

    expect(screen.getAllByText('Gel')).toHaveLength(1);
  });

  it('keeps its products and offers a retry when the next page fails', async () => {
    let getNextPage: () => unknown = failToConnect;
    renderProducts((query) =>
      query.has('cursor') ? getNextPage() : createPage(['Sérum'], 'next'),
    );
    await screen.findByRole('alert');

    getNextPage = () => createPage(['Creme']);
    await press('button', 'Tentar de novo');

    expect(await screen.findByText('Creme')).toBeOnTheScreen();
    expect(screen.getByText('Sérum')).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    let response: unknown = createErrorResponse(500, 'internal_error');
    renderProducts(() => response);
    await screen.findByText(/Não deu para/);

    response = createPage(['Sérum']);
    await press('button', 'Tentar de novo');

    expect(await screen.findByText('Sérum')).toBeOnTheScreen();
  });

  it('tells an empty catalogue from a search without results', async () => {
    renderProducts(() => createPage([]));
    await screen.findByText(/a caminho/);

    search('xampu');

    expect(await screen.findByRole('button', { name: 'Limpar busca e filtros' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('keeps the previous results until the next ones arrive', async () => {
    const delayed = createDelayedResponse();
    const { getLastQuery } = renderProducts((query) =>
      query.has('query') ? delayed.response : createPage(['Sérum']),
    );
    await screen.findByText('Sérum');

    search('gel');
    await waitFor(() => expect(getLastQuery()).toContain('query=gel'));

    expect(screen.getByText('Sérum')).toBeOnTheScreen();
    await delayed.send(createPage(['Gel']));
    expect(await screen.findByText('Gel')).toBeOnTheScreen();
  });

  it('ignores the late response of an earlier search', async () => {
    const delayed = createDelayedResponse();
    const { getLastQuery } = renderProducts((query) =>
      query.get('query') === 'g' ? delayed.response : createPage([`Busca ${query.get('query')}`]),
    );
    search('g');
    await waitFor(() => expect(getLastQuery()).toContain('query=g'));
    search('gel');
    await screen.findByText('Busca gel');

    await delayed.send(createPage(['Busca g']));

    expect(screen.getByText('Busca gel')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('sends every selected filter', async () => {
    const { getLastQuery } = renderProducts(() => createPage(['Gel']));
    await press('button', 'Filtros');

    for (const name of ['Tônico', 'Limpeza', 'Botanê', 'R$ 50 a 80', 'Oleosa'])
      await press('checkbox', name);
    await press('radio', 'Menor preço');

    await waitFor(() =>
      expect(getLastQuery()).toBe(
        'category=cleanser&category=toner&brand=Botan%C3%AA&skinType=oily&minPriceCents=5001&maxPriceCents=8000&sort=price_asc',
      ),
    );
  });

  it('counts the results while the sheet is open', async () => {
    renderProducts((query) => createPage(query.has('category') ? ['Gel'] : ['Gel', 'Creme']));
    await press('button', 'Categoria');

    await press('checkbox', 'Limpeza');

    expect(await screen.findByRole('button', { name: 'Ver 1 produto' })).toBeOnTheScreen();
  });

  it('returns to every product on "clear"', async () => {
    renderProducts((query) => createPage(query.has('forMySkin') ? ['Gel'] : ['Gel', 'Creme']));
    await press('checkbox', 'Para minha pele');
    await screen.findByText('1 produto');

    await press('button', 'Limpar');

    expect(await screen.findByText('2 produtos')).toBeOnTheScreen();
  });

  it('suggests an analysis when "for my skin" has none to use', async () => {
    const { navigations } = renderProducts(() => createPage(['Gel']));
    await press('checkbox', 'Para minha pele');

    await press('button', /Faça uma análise/);

    expect(navigations).toMatchObject([{ name: 'AnalysisFlow' }]);
  });
});
