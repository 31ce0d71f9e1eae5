import { describe, expect, it } from 'vitest';
import {
  renderSyntheticFace,
  type SyntheticFaceOptions,
} from '../dev/synthetic-face/render-synthetic-face.js';
import { SCORE_KEYS } from '../src/common/skin-options.js';
import { analyzePhoto } from '../src/skin-model/analyze-photo.js';
import { loadFaceNetworks } from '../src/skin-model/face/face-networks.js';
import type { Reading } from '../src/skin-model/skin-model.js';
import { getSeverity } from '../tools/skin-model/held-out-scores.js';

const networks = await loadFaceNetworks();
const measurementCache = new Map<string, Reading>();

async function measureFace(options: SyntheticFaceOptions = {}): Promise<Reading> {
  const cacheKey = JSON.stringify(options);
  const cached = measurementCache.get(cacheKey);
  if (cached) return cached;
  const result = await analyzePhoto(networks, await renderSyntheticFace(options));
  if (result.status !== 'measured') throw new Error(`${cacheKey} gave ${JSON.stringify(result)}.`);
  measurementCache.set(cacheKey, result.reading);
  return result.reading;
}

function getLargestChange(before: Reading, after: Reading): number {
  return Math.max(
    ...SCORE_KEYS.map((key) => Math.abs(getSeverity(after, key) - getSeverity(before, key))),
  );
}

describe.each([2, 6])('skin of tone %i', (tone) => {
  it.each(SCORE_KEYS)(
    'scores 25 points worse on %s when that feature is pronounced',
    async (key) => {
      const clear = await measureFace({ tone, features: {} });

      const affected = await measureFace({ tone, features: { [key]: 1 } });

      expect(getSeverity(affected, key) - getSeverity(clear, key)).toBeGreaterThanOrEqual(25);
    },
  );

  it('scores below 20 on everything when it is clear', async () => {
    const clear = await measureFace({ tone, features: {} });

    expect(SCORE_KEYS.filter((key) => getSeverity(clear, key) >= 20)).toEqual([]);
  });

  it.each([
    ['spots', 'acne'],
    ['redness', 'acne'],
    ['oiliness', 'redness'],
    ['pores', 'spots'],
    ['dark_circles', 'wrinkles'],
  ] as const)('does not have its %s mistaken for %s', async (feature, otherKey) => {
    const measurements = await measureFace({ tone, features: { [feature]: 1 } });

    expect(getSeverity(measurements, otherKey)).toBeLessThan(15);
  });
});

describe('severity', () => {
  it('grows with the number of blemishes', async () => {
    const few = await measureFace({ tone: 2, features: { acne: 0.3 } });
    const many = await measureFace({ tone: 2, features: { acne: 1 } });

    expect(getSeverity(many, 'acne')).toBeGreaterThan(getSeverity(few, 'acne'));
  });

  it.each<SyntheticFaceOptions>([
    { exposure: 0.5 },
    { exposure: -0.5 },
    { tiltDegrees: 5 },
    { zoom: 0.8 },
  ])('moves by at most 7 points under %o', async (change) => {
    expect(getLargestChange(await measureFace(), await measureFace(change))).toBeLessThanOrEqual(7);
  });

  it('does not depend on the photos analysed before', async () => {
    const photo = await renderSyntheticFace();
    const first = await analyzePhoto(networks, photo);
    await analyzePhoto(networks, await renderSyntheticFace({ tone: 6, hasBeard: true }));

    expect(await analyzePhoto(networks, photo)).toEqual(first);
  });
});

describe('light skin whose red channel is saturated', () => {
  const BRIGHT: SyntheticFaceOptions = { tone: 2, exposure: 0.8 };

  it.each(['dark_circles', 'pores'] as const)('keeps its %s within 7 points', async (key) => {
    const features = { [key]: 0.6 };
    const normal = await measureFace({ tone: 2, features });

    const bright = await measureFace({ ...BRIGHT, features });

    expect(Math.abs(getSeverity(bright, key) - getSeverity(normal, key))).toBeLessThanOrEqual(7);
  });

  it('does not have its spots mistaken for acne', async () => {
    const measurements = await measureFace({ ...BRIGHT, features: { spots: 1 } });

    expect(getSeverity(measurements, 'acne')).toBeLessThan(15);
  });

  it('has a low confidence for spots', async () => {
    const { scores } = await measureFace({ ...BRIGHT, features: { spots: 1 } });

    expect(scores.spots?.confidence).toBe('low');
  });
});

describe('tone', () => {
  it.each([1, 2, 3, 4, 5, 6])(
    'is within one class of %i for a face drawn in that tone',
    async (tone) => {
      const measurements = await measureFace({ tone, features: {} });

      expect(Math.abs(measurements.tone - tone)).toBeLessThanOrEqual(1);
    },
  );
});

describe('skin type', () => {
  it('is normal for clear skin', async () => {
    expect((await measureFace({ tone: 2, features: {} })).skinType).toBe('normal');
  });

  it('is oily when the whole face shines', async () => {
    expect((await measureFace({ tone: 6, features: { oiliness: 1 } })).skinType).toBe('oily');
  });

  it('is dry when matte skin has fine lines', async () => {
    expect((await measureFace({ tone: 2, features: { dehydration: 1 } })).skinType).toBe('dry');
  });
});

describe('zones', () => {
  it('have a higher intensity where the blemishes are', async () => {
    // A strength of 1/28 paints a single blemish, on the forehead.
    const { scores } = await measureFace({ tone: 2, features: { acne: 1 / 28 } });

    expect(scores.acne?.zones.forehead).toBeGreaterThan(scores.acne?.zones.chin ?? Infinity);
  });

  it.each([
    [{}, []],
    [{ hasFringe: true }, ['forehead']],
    [{ hasBeard: true }, ['chin']],
    [{ hasGlasses: true }, ['under_eye']],
  ])('of a face with %o are covered at %o', async (options, coveredZones) => {
    expect((await measureFace(options)).coveredZones).toEqual(coveredZones);
  });

  it('have no intensity when covered', async () => {
    expect((await measureFace({ hasBeard: true })).scores.acne?.zones).not.toHaveProperty('chin');
  });

  it('leave a concern unmeasured when all of its zones are covered', async () => {
    expect((await measureFace({ hasGlasses: true })).scores.dark_circles).toBeNull();
  });
});

describe('confidence', () => {
  it('is low for dehydration, which is measured indirectly', async () => {
    expect((await measureFace()).scores.dehydration?.confidence).toBe('low');
  });

  it('falls when most of the zones of a concern are covered', async () => {
    const bare = await measureFace();
    const covered = await measureFace({ hasFringe: true });

    expect([bare, covered].map(({ scores }) => scores.wrinkles?.confidence)).toEqual([
      'high',
      'medium',
    ]);
  });

  it('is low for redness on dark skin', async () => {
    expect((await measureFace({ tone: 6, features: {} })).scores.redness?.confidence).toBe('low');
  });
});
