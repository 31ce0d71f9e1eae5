import { expect, it } from 'vitest';
import { splitIngredients } from './split-ingredients.js';

it.each([
  ['Aqua, Glycerin; Urea • Parfum|Citral.', ['Aqua', 'Glycerin', 'Urea', 'Parfum', 'Citral']],
  ['Aqua,1,2-Hexanediol,Retinol 0,3%', ['Aqua', '1,2-Hexanediol', 'Retinol 0,3%']],
  ['Polysorbate 20,1,2-Hexanediol', ['Polysorbate 20', '1,2-Hexanediol']],
  ['Mica, Iron Oxides (CI 77491, CI 77492)', ['Mica', 'Iron Oxides (CI 77491, CI 77492)']],
  ['Aqua (Water, Glycerin', ['Aqua (Water', 'Glycerin']],
  ['Ingredientes: Aqua, Alcohol Denat.', ['Aqua', 'Alcohol Denat.']],
  ['Aqua, Cetearyl\nAlcohol', ['Aqua', 'Cetearyl Alcohol']],
  ['Aqua\nGlycerin', ['Aqua', 'Glycerin']],
  ['AQUA. GLYCERIN. PARFUM.', ['AQUA', 'GLYCERIN', 'PARFUM']],
  ['-', []],
])('splits %j', (text, expectedNames) => {
  expect(splitIngredients(text)).toEqual(expectedNames);
});
