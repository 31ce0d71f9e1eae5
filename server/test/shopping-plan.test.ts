import { subDays } from 'date-fns/subDays';
import { describe, expect, it } from 'vitest';
import { changeProduct, createOffer } from './support/products.js';
import { getRoutine, startWithRoutine } from './support/routines.js';

const getShoppingPlan = async (user) =>
  (await user.http.get('/routine/shopping-plan').expect(200)).body;

const listNames = ({ items }) => items.map(({ product }) => product.name);

describe('GET /routine/shopping-plan', () => {
  it('lists the sunscreen first and an upcoming active last', async () => {
    const { user } = await startWithRoutine({ pace: 'essential' });

    expect(listNames(await getShoppingPlan(user))).toEqual([
      'Sunscreen',
      'Cleanser',
      'Moisturizer',
      'Toner',
      'Salicylic gel',
    ]);
  });

  it('omits an owned product', async () => {
    const { user, products } = await startWithRoutine();

    await user.http.put(`/owned-products/catalog/${products.cleanser.id}`).expect(200);

    expect(listNames(await getShoppingPlan(user))).not.toContain('Cleanser');
  });

  it('estimates the cost a month from the size and the uses', async () => {
    const { server, user, products } = await startWithRoutine();

    changeProduct(server, products.cleanser.id, { size: '180 ml' });

    // R$ 50 for 180 ml, at 1.5 ml twice a day.
    const { items } = await getShoppingPlan(user);
    expect(items[1]).toMatchObject({ durationDays: 60, monthlyCostCents: 2500 });
  });

  it('leaves a product that starts in two weeks out of the baskets', async () => {
    const { user } = await startWithRoutine({ pace: 'essential' });

    expect((await getShoppingPlan(user)).cheapestBasket.totalCents).toBe(20_000);
  });

  it('returns the cheapest basket and the one with the fewest stores', async () => {
    const { server, user, products } = await startWithRoutine();

    createOffer(server, products.cleanser.id, { store: 'Outra Loja', priceCents: 4500 });

    expect(await getShoppingPlan(user)).toMatchObject({
      cheapestBasket: { totalCents: 19_500, storeCount: 2 },
      fewestStoresBasket: { totalCents: 20_000, storeCount: 1 },
    });
  });

  it('marks a price from 8 days ago in the basket and in the total of the routine', async () => {
    const { server, user, products } = await startWithRoutine();
    const checkedAt = subDays(new Date(), 8).toISOString();

    createOffer(server, products.cleanser.id, { store: 'Outra Loja', priceCents: 4500, checkedAt });

    const { cheapestBasket } = await getShoppingPlan(user);
    expect(cheapestBasket.offers.filter(({ isStale }) => isStale)).toMatchObject([
      { priceCents: 4500 },
    ]);
    expect(Date.parse((await getRoutine(user)).priceStaleAt)).toBeLessThan(Date.now());
  });
});
