import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { createProductSummary } from '@test/products';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import { ShoppingPlanScreen } from './ShoppingPlanScreen';

const FRESH = '2027-01-15T12:00:00.000Z';

function createPlan(staleAt = FRESH) {
  const product = createProductSummary({
    lowestPriceCents: 6000,
    quantity: { amount: 50, unit: 'g' },
    lowestPriceStaleAt: staleAt,
  });
  const offer = { productId: product.id, store: 'Loja A', priceCents: 6000, staleAt };
  return {
    items: [
      { product, startDate: null, durationDays: 50, monthlyCostCents: 3600, priceDrop: null },
    ],
    monthlyCostCents: 3600,
    finalMonthlyCostCents: 3600,
    cheapestBasket: { totalCents: 6000, storeCount: 2, offers: [offer] },
    fewestStoresBasket: {
      totalCents: 6500,
      storeCount: 1,
      offers: [{ ...offer, store: 'Loja B' }],
    },
  };
}

function renderShoppingPlan(routes = {}) {
  const requests = fakeApi({
    'GET /me': createAccount(),
    'GET /routine': createRoutine(),
    'GET /routine/shopping-plan': createPlan(),
    ...routes,
  });
  renderScreen(ShoppingPlanScreen);
  return requests;
}

describe('ShoppingPlanScreen', () => {
  it.each([/R\$\s1,20\/g/, /R\$\s36,00 por mês/, /Dura cerca de 7 semanas/])(
    'shows %s for a product',
    async (text) => {
      renderShoppingPlan();

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('shows what the basket with the fewest stores costs more', async () => {
    renderShoppingPlan();

    fireEvent.press(await screen.findByRole('button', { name: 'Menos lojas' }));

    expect(screen.getByText(/R\$\s5,00 a mais/)).toBeOnTheScreen();
  });

  it('marks an old price on the product, the offer and both totals', async () => {
    renderShoppingPlan({ 'GET /routine/shopping-plan': createPlan('2027-01-09T12:00:00.000Z') });

    expect(await screen.findAllByText('O preço pode ter mudado')).toHaveLength(2);
    expect(screen.getAllByText('Inclui preço com mais de 7 dias')).toHaveLength(2);
  });

  it('applies the cheaper alternative', async () => {
    const cheaperAlternative = {
      period: 'am',
      category: 'cleanser',
      product: createProductSummary({ id: 'foam' }),
      savingCents: 1250,
    };
    const route = 'PUT /routine/am/steps/cleanser';
    const requests = renderShoppingPlan({
      'GET /routine': createRoutine({ cheaperAlternative }),
      [route]: createRoutine(),
    });

    await findAndPressButton('Usar a opção mais barata');

    await waitFor(() =>
      expect(requests.find((request) => request.route === route)?.body).toEqual({
        productId: 'foam',
      }),
    );
  });
});
