import { expect, it } from 'vitest';
import { buildProduct } from '../../test/support/products.js';

it('does not count lactic acid as exfoliating when it only adjusts the pH', () => {
  const product = buildProduct({ name: 'Sérum Hidratante', ingredients: ['Aqua', 'Lactic Acid'] });

  expect(product.ingredientGroups).toEqual([]);
});

it('counts lactic acid as exfoliating when the product is named after it', () => {
  const product = buildProduct({
    name: 'Sérum Ácido Lático 10%',
    ingredients: ['Aqua', 'Lactic Acid'],
  });

  expect(product.ingredientGroups).toContain('exfoliating_acids');
});

it('classifies a product with no ingredient list by its name', () => {
  expect(buildProduct({ name: 'Sérum Retinol', ingredients: [] }).ingredientGroups).toEqual([
    'retinoids',
  ]);
});

it.each([
  ['eye', ['dark_circles']],
  ['cleanser', []],
] as const)('derives the concerns of caffeine in the category %s', (category, expectedConcerns) => {
  expect(buildProduct({ category, ingredients: ['Caffeine'] }).concerns).toEqual(expectedConcerns);
});
