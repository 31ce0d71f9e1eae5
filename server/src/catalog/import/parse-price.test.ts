import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parsePriceCents } from './parse-price.js';

it.each([
  ['R$ 1.128,29', 112_829],
  ['1,128.29', 112_829],
  ['128,29', 12_829],
  ['128.29', 12_829],
  ['r$59,9', 5990],
  ['80', 8000],
])('reads %s', (text, value) => {
  expect(parsePriceCents(text)).toEqual({ value });
});

it.each([
  ['1.128', 'Ambiguous'],
  ['R$ 1,128', 'Ambiguous'],
  ['2 por R$ 13,90', 'no other text'],
  ['indisponível', 'no other text'],
  ['US$ 12.00', 'no other text'],
  ['-5,00', 'no other text'],
  ['12 90', 'no other text'],
  ['R$', 'no other text'],
  ['0,00', 'above zero'],
  ['7891234567890', 'at most'],
])('rejects %s and names the cause', (text, cause) => {
  expect(parsePriceCents(text)).toMatchObject({
    error: { message: expect.stringContaining(cause) },
  });
});

it('reads any price in the Brazilian currency format', () => {
  const format = new Intl.NumberFormat('pt-BR', { style: 'currency', currency: 'BRL' });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), (value) => {
      expect(parsePriceCents(format.format(value / 100))).toEqual({ value });
    }),
    { seed: 1 },
  );
});
