import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createProductSummary } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import { SwapProductScreen } from './SwapProductScreen';

const ALTERNATIVES_ROUTE = 'GET /routine/pm/steps/serum/alternatives';

function createAlternative(name: string, overrides = {}) {
  const defaults = {
    priceDifferenceCents: -1250,
    monthlyCostCents: 1500,
    reasons: [],
    periods: ['pm'],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  };
  return { product: createProductSummary({ id: name, name }), ...defaults, ...overrides };
}

function renderSwap(listItems: (query: URLSearchParams) => object, routes = {}) {
  fakeApi({
    'GET /routine': createRoutine(),
    [ALTERNATIVES_ROUTE]: ({ query }) => ({ totalCount: 2, ...listItems(query) }),
    ...routes,
  });
  renderScreen(SwapProductScreen, { params: { period: 'pm', category: 'serum' } });
}

describe('SwapProductScreen', () => {
  it('shows the price difference of each alternative', async () => {
    renderSwap(() => createPage([createAlternative('Leve')]));

    expect(await screen.findByText(/R\$\s12,50 a menos/)).toBeOnTheScreen();
  });

  it('shows the rest nights of an alternative', async () => {
    renderSwap(() => createPage([createAlternative('Retinol', { weekdays: [1, 4] })]));

    expect(await screen.findByText('Só nas noites de seg e qui')).toBeOnTheScreen();
  });

  it('has the server sort by price', async () => {
    renderSwap((query) => createPage([createAlternative(`Ordem ${query.get('sort')}`)]));

    fireEvent.press(await screen.findByRole('radio', { name: 'Menor preço' }));

    expect(await screen.findByText('Ordem price_asc')).toBeOnTheScreen();
  });

  it('has the server search', async () => {
    renderSwap((query) => createPage([createAlternative(`Busca ${query.get('query')}`)]));

    fireEvent.changeText(screen.getByRole('searchbox'), 'vitamina c');

    expect(await screen.findByText('Busca vitamina c')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    renderSwap((query) =>
      query.has('cursor')
        ? createPage([createAlternative('Segundo')])
        : createPage([createAlternative('Primeiro')], 'next'),
    );

    expect(await screen.findByText('Segundo')).toBeOnTheScreen();
  });

  it('shows the error for product_not_eligible', async () => {
    renderSwap(() => createPage([createAlternative('Leve')]), {
      'PUT /routine/pm/steps/serum': createErrorResponse(422, 'product_not_eligible'),
    });

    await findAndPressButton(/Leve/);

    expect(await screen.findByText(/não serve mais para este passo/)).toBeOnTheScreen();
  });
});
