import { describe, expect, it } from '@jest/globals';
import { createAnalysis } from '@test/analyses';
import { getRefinementOutcome } from './refinementOutcome';

const UNCONFIRMED = { unconfirmedConcerns: ['acne'] };

describe('getRefinementOutcome', () => {
  it.each([
    ['repeated', {}, { photoCount: 1 }],
    ['narrowed', {}, { ranges: { acne: { low: 41, high: 51 } } }],
    ['added', {}, { ranges: { acne: { low: 30, high: 60 } } }],
    ['confirmed', UNCONFIRMED, { severities: { acne: 70 } }],
    ['dismissed', UNCONFIRMED, { severities: { acne: 48 } }],
    ['unconfirmed', UNCONFIRMED, UNCONFIRMED],
  ])('returns %s', (kind, before, after) => {
    const outcome = getRefinementOutcome(
      createAnalysis(before),
      createAnalysis({ photoCount: 2, ...after }),
    );

    expect(outcome.kind).toBe(kind);
  });
});
