import { describe, expect, it } from '@jest/globals';
import { t } from 'i18next';
import { getCityOptions } from './cities';

describe('getCityOptions', () => {
  it.each([
    ['Rio de Janeiro, RJ', 'Perto do Rio de Janeiro, RJ'],
    ['Rio Branco, AC', 'Perto de Rio Branco, AC'],
  ])('selects the preposition for %s', (city, expectedText) => {
    expect(t('booking.search.nearCity', getCityOptions(city))).toBe(expectedText);
  });
});
