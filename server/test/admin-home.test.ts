import { subDays } from 'date-fns/subDays';
import { describe, expect, it } from 'vitest';
import { startWithOperator } from './support/admin.js';
import { createAnalysis } from './support/analyses.js';
import { createOffer, createProduct } from './support/products.js';
import { createUser } from './support/users.js';

async function startWithBasicProducts(sunscreenColumns = {}) {
  const { server, operator } = await startWithOperator();
  for (const category of ['cleanser', 'toner', 'moisturizer']) createProduct(server, { category });
  createProduct(server, { category: 'sunscreen', ...sunscreenColumns });
  return { server, operator };
}

describe("the operator's first page", () => {
  it('shows the steps to launch in an empty database', async () => {
    const { operator } = await startWithOperator();

    const page = await operator.open('/admin');

    expect(page.getText('[aria-current=step]')).toContain('Cadastre as lojas oficiais');
  });

  it.each([
    ['1 preço com mais de 7 dias', 'Stale'],
    ['1 produto sem lista completa', 'Unlisted'],
    ['1 produto sem oferta', 'Unpriced'],
  ])('links "%s" to that record', async (label, expectedName) => {
    const { server, operator } = await startWithBasicProducts();
    const stale = createProduct(server, { name: 'Stale', priceCents: null });
    createOffer(server, stale.id, { checkedAt: subDays(new Date(), 8).toISOString() });
    createProduct(server, { name: 'Unlisted', isIngredientListComplete: false });
    createProduct(server, { name: 'Unpriced', priceCents: null });

    const list = await (await operator.open('/admin')).follow(label);

    expect(list.rows).toEqual([expect.stringContaining(expectedName)]);
  });

  it('names the skin types, tones and budget that lack a step', async () => {
    const { server, operator } = await startWithBasicProducts({ maxTone: 4 });
    createProduct(server, { category: 'sunscreen', priceCents: 12_000 });

    const { text } = await operator.open('/admin');

    expect(text).toContain('80 de 90 combinações');
    expect(text).toContain('FPS 30 ou mais, até R$ 80Para todos os tipos de pele, tons V e VI.');
  });

  it.each([
    ['complete', {}, '90 de 90', true],
    ['incomplete', { spf: 15 }, '0 de 90', false],
  ])('agrees with the planner on a routine that is %s', async (_, columns, count, isComplete) => {
    const { server, operator } = await startWithBasicProducts(columns);
    const user = createUser(server);
    createAnalysis(server, user);

    const page = await operator.open('/admin');

    const { body } = await user.http.post('/routine/build').send({}).expect(200);
    expect(page.getText('#coverage .badge')).toBe(`${count} combinações`);
    expect(body.steps.every(({ product }) => product)).toBe(isComplete);
  });
});
