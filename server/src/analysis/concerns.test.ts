import { describe, expect, it } from 'vitest';
import { createConcerns } from '../../test/support/analyses.js';
import { getSeverities, getSeverityLevel, getTopConcerns } from './concerns.js';

function getTopKeys(severities: Parameters<typeof createConcerns>[0]) {
  return getTopConcerns({ concerns: createConcerns(severities) }).map(({ key }) => key);
}

describe('getTopConcerns', () => {
  it('orders concerns by descending severity', () => {
    expect(getTopKeys({ acne: 30, pores: 60, spots: 45 })).toEqual(['pores', 'spots', 'acne']);
  });

  it('counts a severity of 20 as a concern, and 19 as none', () => {
    expect(getTopKeys({ acne: 19, pores: 20 })).toEqual(['pores']);
  });

  it('keeps the five highest of seven concerns', () => {
    const keys = getTopKeys({
      acne: 21,
      spots: 22,
      redness: 23,
      wrinkles: 24,
      pores: 25,
      dehydration: 26,
      dark_circles: 27,
    });

    expect(keys).toEqual(['dark_circles', 'dehydration', 'pores', 'wrinkles', 'redness']);
  });

  it('finds no concern in clear skin', () => {
    expect(getTopKeys({ acne: 5, spots: null })).toEqual([]);
  });
});

describe('getSeverityLevel', () => {
  it.each([
    [39, 'mild'],
    [40, 'moderate'],
    [69, 'moderate'],
    [70, 'high'],
  ])('classifies %i as %s', (severity, level) => {
    expect(getSeverityLevel(severity)).toBe(level);
  });
});

describe('getSeverities', () => {
  it('distinguishes a severity of 0 from an unmeasured concern', () => {
    const concerns = createConcerns({ acne: 0, spots: null });

    expect(getSeverities({ concerns })).toMatchObject({ acne: 0, spots: null });
  });
});
