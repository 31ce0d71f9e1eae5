import { expect, it } from '@jest/globals';
import { createProductSummary } from '@test/products';
import { getPackageDesign } from './packageDesign';

const getDesign = (overrides = {}) => getPackageDesign(createProductSummary(overrides), 'FPS');

it.each([
  [{}, { symbol: 'B3', detail: '5%' }],
  [
    { name: 'Sérum', keyActives: [] },
    { symbol: undefined, detail: '30 ml' },
  ],
  [{ spf: 60 }, { symbol: '60', detail: 'FPS' }],
])('labels %j', (overrides, expectedLabel) => {
  expect(getDesign(overrides)).toMatchObject(expectedLabel);
});

it.each([
  ['brand', { brand: 'Veluma' }, 'colors'],
  ['active', { keyActives: ['vitamin_c'] }, 'colors'],
  ['texture', { texture: 'gel' }, 'shape'],
] as const)('draws another %s differently', (_title, overrides, part) => {
  expect(getDesign(overrides)[part]).not.toEqual(getDesign()[part]);
});
