import { describe, expect, it } from '@jest/globals';
import { createAccount } from '@test/accounts';
import { getProfileChanges } from './getProfileChanges';

const SHOWN = { ...createAccount().profile, sensitivities: ['fragrance', 'lanolin'] };

describe('getProfileChanges', () => {
  it('names only the sensitivities that the user toggled', () => {
    const edited = { ...SHOWN, sensitivities: ['lanolin', 'sulfates'] };

    expect(getProfileChanges('sensitivities', SHOWN, edited)).toEqual({
      addedSensitivities: ['sulfates'],
      removedSensitivities: ['fragrance'],
    });
  });

  it('omits the climate of a removed city', () => {
    expect(getProfileChanges('city', SHOWN, { ...SHOWN, city: null })).toEqual({ city: null });
  });

  it('names the climate that is shown with a new city', () => {
    const edited = { ...SHOWN, city: 'Curitiba, PR', climate: 'dry' };

    expect(getProfileChanges('city', SHOWN, edited)).toEqual({
      city: 'Curitiba, PR',
      climate: 'dry',
    });
  });
});
