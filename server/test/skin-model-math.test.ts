import { describe, expect, it } from 'vitest';
import { blurPlane, createPlane, getPolygonIndices } from '../src/skin-model/image/plane.js';
import { allocateFloats, withScratchMemory } from '../src/skin-model/image/scratch-memory.js';
import { warpImage } from '../src/skin-model/image/warp-image.js';
import { classifySkinType } from '../src/skin-model/scoring/skin-type.js';
import {
  computeIntraclassCorrelation,
  computeRankCorrelation,
  fitSlopes,
} from '../tools/skin-model/regression.js';

describe('blurPlane', () => {
  it.each([0.75, 1.2, 3])('spreads a point with a standard deviation of %f', (sigma) => {
    const plane = createPlane({ width: 41, height: 41 });
    plane.data[20 * 41 + 20] = 1;

    const { data } = blurPlane(plane, sigma);

    const variance = data.reduce((sum, value, index) => sum + value * ((index % 41) - 20) ** 2, 0);
    expect(Math.sqrt(variance)).toBeCloseTo(sigma, 3);
  });
});

describe('getPolygonIndices', () => {
  it('omits the part of a polygon outside the plane', () => {
    const square = [
      { x: -5, y: -5 },
      { x: 2, y: -5 },
      { x: 2, y: 2 },
      { x: -5, y: 2 },
    ];

    expect(getPolygonIndices(square, { width: 4, height: 4 })).toEqual([0, 1, 4, 5]);
  });
});

describe('warpImage', () => {
  const size = { width: 1, height: 1 };
  const source = {
    width: 8,
    height: 8,
    data: Uint8Array.from({ length: 192 }, (_, index) => [255, 7, 254][index % 3]!),
  };

  it('does not overflow a bright channel into another', () => {
    const { data } = warpImage(
      source,
      { origin: { x: 3.3, y: 2.6 }, scale: 1.5, angle: 0.4 },
      size,
      2,
    );

    expect([...data]).toEqual([255, 7, 254]);
  });

  it('is black outside the source', () => {
    const { data } = warpImage(source, { origin: { x: 9, y: 2 }, scale: 1, angle: 0 }, size, 2);

    expect([...data]).toEqual([0, 0, 0]);
  });
});

describe('scratch memory', () => {
  it('retains no value after use', () => {
    const values = withScratchMemory(() => allocateFloats(3).fill(7));

    expect([...values]).toEqual([0, 0, 0]);
  });
});

describe('classifySkinType', () => {
  const clear = { tZoneOiliness: 10, cheekOiliness: 10, redness: 10, dehydration: 10 };

  it.each([
    ['normal', {}],
    ['combination', { tZoneOiliness: 50 }],
    ['oily', { tZoneOiliness: 50, cheekOiliness: 50 }],
    ['dry', { dehydration: 60 }],
    ['sensitive', { redness: 60, tZoneOiliness: 50 }],
    ['normal', { redness: null, tZoneOiliness: null }],
  ])('returns %s for %o', (skinType, scores) => {
    expect(classifySkinType({ ...clear, ...scores })).toBe(skinType);
  });
});

describe('regression', () => {
  it('recovers the slopes of two correlated columns', () => {
    const slopes = fitSlopes(
      [
        [1, 0, 1, 2],
        [0, 1, 1, 2],
      ],
      [2, -3, -1, -2],
    );

    expect(slopes).toEqual([expect.closeTo(2), expect.closeTo(-3)]);
  });

  it("returns the ICC(1) of Shrout and Fleiss's example", () => {
    const ratings = [
      [9, 2, 5, 8],
      [6, 1, 3, 2],
      [8, 4, 6, 8],
      [7, 1, 2, 6],
      [10, 5, 6, 9],
      [6, 2, 4, 7],
    ];

    expect(computeIntraclassCorrelation(ratings)).toBeCloseTo(0.17);
  });

  it('returns a rank correlation of 1 for a monotonic relation', () => {
    expect(computeRankCorrelation([1, 2, 3, 4], [1, 10, 11, 500])).toBeCloseTo(1);
  });
});
