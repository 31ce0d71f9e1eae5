import { describe, expect, it } from 'vitest';
import { getAnsweredSkinType, NO_SKIN_ANSWERS } from './skin-answers.js';

describe('getAnsweredSkinType', () => {
  it.each([
    ['tight', 'dry', 'dry'],
    ['tight', 'comfortable', 'dry'],
    ['tight', 't_zone_shine', 'combination'],
    ['tight', 'full_shine', 'oily'],
    ['comfortable', 'dry', 'dry'],
    ['comfortable', 'comfortable', 'normal'],
    ['oily', 'dry', 'combination'],
    ['oily', 'full_shine', 'oily'],
    ['tight', null, 'dry'],
    [null, 'comfortable', 'normal'],
    [null, null, null],
  ])('maps %s after washing and %s at midday to %s', (afterWashing, midday, skinType) => {
    expect(getAnsweredSkinType({ ...NO_SKIN_ANSWERS, afterWashing, midday })).toBe(skinType);
  });

  it.each([
    ['often', 'sensitive'],
    ['sometimes', 'oily'],
  ])('maps oily skin that stings %s to %s', (stinging, skinType) => {
    const answers = { ...NO_SKIN_ANSWERS, midday: 'full_shine', stinging };

    expect(getAnsweredSkinType(answers)).toBe(skinType);
  });
});
