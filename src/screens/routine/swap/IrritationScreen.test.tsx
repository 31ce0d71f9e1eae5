import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { failToConnect, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createProductSummary } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStep } from '@test/routines';
import { IrritationScreen } from './IrritationScreen';

const { product } = createStep({ category: 'serum' });
const pausedProduct = {
  id: 'serum',
  category: 'serum',
  product,
  ownedProduct: null,
  periods: ['pm'],
  pausedOn: '2027-01-10',
  isReplaced: false,
};
const gentlerOption = {
  product: createProductSummary({ id: 'gentle', name: 'Sérum Calmante' }),
  placement: { periods: ['pm'], startDate: '2027-01-17' },
};

function renderIrritation(routes = {}) {
  const requests = fakeApi({
    'GET /routine': createRoutine(),
    'POST /routine/paused-products': createRoutine({ steps: [], pausedProducts: [pausedProduct] }),
    'GET /routine/paused-products/serum/gentler-products': { products: [gentlerOption] },
    'POST /routine/steps': createRoutine(),
    ...routes,
  });
  renderScreen(IrritationScreen, { params: { productId: 'serum', shouldPause: true } });
  return requests;
}

describe('IrritationScreen', () => {
  it('pauses the product on opening', async () => {
    renderIrritation();

    expect(await screen.findByText('Em pausa desde 10 de janeiro')).toBeOnTheScreen();
  });

  it('places the gentler product that the user chooses', async () => {
    const requests = renderIrritation();

    await findAndPressButton('Usar Sérum Calmante');

    await waitFor(() =>
      expect(requests.find(({ route }) => route === 'POST /routine/steps')?.body).toEqual({
        productId: 'gentle',
        periods: ['pm'],
      }),
    );
  });

  it('shows the advice, and that nothing is paused, without a connection', async () => {
    renderIrritation({ 'POST /routine/paused-products': failToConnect });

    expect(await screen.findByText(/Ainda está na rotina/)).toBeOnTheScreen();
    expect(screen.getByText('Enxágue agora')).toBeOnTheScreen();
  });
});
