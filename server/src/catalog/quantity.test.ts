import { expect, it } from 'vitest';
import { parseQuantity } from './quantity.js';

it.each([
  ['200ml', 200, 'ml'],
  ['30 G', 30, 'g'],
  ['Bisnaga com 40 gramas', 40, 'g'],
  ['7,5 mL', 7.5, 'ml'],
  ['1,5 L', 1500, 'ml'],
  ['1.000 ml', 1000, 'ml'],
  ['0,250 kg', 250, 'g'],
  ['2 x 15 g', 30, 'g'],
  ['1.7 fl oz / 50 ml', 50, 'ml'],
  ['1 fl. oz', 29.57, 'ml'],
  ['Protetor FPS 50+ 40g', 40, 'g'],
  ['Sérum Vitamina B5 30 ml', 30, 'ml'],
])('reads %s as %d %s', (text, amount, unit) => {
  expect(parseQuantity(text)).toEqual({ amount, unit });
});

it.each([
  '30',
  '60 lenços',
  '0 ml',
  '50 ml + 15 g',
  '30 ml ou 50 ml',
  'Niacinamida 10 mg/g',
  'FPS 60 Gel',
])('finds no quantity in %s', (text) => {
  expect(parseQuantity(text)).toBeNull();
});
