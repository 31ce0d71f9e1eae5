import { describe, expect, it } from 'vitest';
import { createConcerns } from '../../test/support/analyses.js';
import { rankConcerns } from './rank-concerns.js';

/** Dark marks at 31, and dryness at 33 with low confidence. */
const analysis = {
  concerns: {
    ...createConcerns({ spots: 31, acne: 5, wrinkles: null }),
    dehydration: { severity: 33, confidence: 'low', zones: {} },
  },
};

const rankKeys = (choices = {}) =>
  rankConcerns(analysis, { goals: [], concernAnswers: {}, ...choices }).map(({ key }) => key);

describe('rankConcerns', () => {
  it('ranks a low-confidence score below a similar confident one', () => {
    expect(rankKeys()).toEqual(['spots', 'dehydration']);
  });

  it('ranks a confirmed low-confidence score by its severity', () => {
    expect(rankKeys({ concernAnswers: { dehydration: true } })).toEqual(['dehydration', 'spots']);
  });

  it('omits a rejected concern', () => {
    expect(rankKeys({ concernAnswers: { spots: false } })).toEqual(['dehydration']);
  });

  it('lists the goals first, whatever the photo shows', () => {
    expect(rankKeys({ goals: ['wrinkles', 'acne'] })).toEqual([
      'wrinkles',
      'acne',
      'spots',
      'dehydration',
    ]);
  });

  it('lists a measured goal once', () => {
    expect(rankKeys({ goals: ['dehydration'] })).toEqual(['dehydration', 'spots']);
  });
});
