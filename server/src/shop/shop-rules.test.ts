import { expect, it } from 'vitest';
import { buildProduct } from '../../test/support/products.js';
import { isCheaperTwin } from './shop-rules.js';

const ORIGINAL = { ingredients: ['Niacinamide'], size: '30 ml', spf: 50, lowestPriceCents: 6000 };

it.each([
  ['the same formula for less', {}, true],
  ['a smaller package that costs more per unit', { size: '15 ml' }, false],
  ['a larger package that costs more to buy', { size: '100 ml', lowestPriceCents: 7000 }, false],
  ['a package of unknown size', { size: null }, false],
  ['another main active', { ingredients: ['Tranexamic Acid', 'Niacinamide'] }, false],
  ['an added retinoid', { ingredients: ['Niacinamide', 'Retinol'] }, false],
  ['a lower SPF', { spf: 30 }, false],
  ['a tint', { isTinted: true }, false],
])('decides on %s', (_title, columns, isTwin) => {
  const product = buildProduct({ ...ORIGINAL, lowestPriceCents: 4000, ...columns });

  expect(isCheaperTwin(product, buildProduct(ORIGINAL))).toBe(isTwin);
});
