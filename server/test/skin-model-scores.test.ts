import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  renderSyntheticFace,
  type SyntheticFaceOptions,
} from '../dev/synthetic-face/render-synthetic-face.js';
import { FULL_STRENGTH_BLEMISH_COUNT } from '../dev/synthetic-face/skin-features.js';
import { SCORE_KEYS, type ScoreKey } from '../src/common/skin-options.js';
import { analyzePhoto } from '../src/skin-model/analyze-photo.js';
import { loadFaceNetworks } from '../src/skin-model/face/face-networks.js';
import type { Reading } from '../src/skin-model/skin-model.js';
import { computeQuantile } from '../src/skin-model/statistics.js';
import { locateFace } from '../tools/skin-model/alter-photo.js';
import { CAMERA_EFFECTS } from '../tools/skin-model/camera-effects.js';
import { simulateAnalyses } from '../tools/skin-model/simulate-analyses.js';

const networks = await loadFaceNetworks();
const readingCache = new Map<string, Reading>();

async function readPhoto(photo: Uint8Array): Promise<Reading> {
  const result = await analyzePhoto(networks, photo);
  if (result.status !== 'measured')
    throw new Error(`The model returned ${JSON.stringify(result)}.`);
  return result.reading;
}

async function measureFace(options: SyntheticFaceOptions = {}): Promise<Reading> {
  const cacheKey = JSON.stringify(options);
  const reading =
    readingCache.get(cacheKey) ?? (await readPhoto(await renderSyntheticFace(options)));
  readingCache.set(cacheKey, reading);
  return reading;
}

async function measureUnderEffect(effectName: string): Promise<Reading> {
  const face = await locateFace(networks, await renderSyntheticFace(), 'sample');
  return readPhoto(await CAMERA_EFFECTS[effectName](face));
}

/** Higher is worse, for texture too. NaN for a hidden score. */
function getSeverity({ scores }: Reading, key: ScoreKey): number {
  const value = scores[key]?.value ?? NaN;
  return key === 'texture' ? 100 - value : value;
}

/** The absolute change of each score that both readings show. */
function getChanges(before: Reading, after: Reading): number[] {
  const changes = SCORE_KEYS.map((key) => getSeverity(after, key) - getSeverity(before, key));
  return changes.filter(Number.isFinite).map(Math.abs);
}

const effectReadings: Reading[] = [];
for (const name of Object.keys(CAMERA_EFFECTS)) effectReadings.push(await measureUnderEffect(name));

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
  it.each([
    [3, 20, 39],
    [9, 40, 69],
    [35, 70, 100],
  ])('of acne with %i blemishes per half face is from %i to %i', async (count, min, max) => {
    const acne = (2 * count) / FULL_STRENGTH_BLEMISH_COUNT;

    const severity = getSeverity(await measureFace({ tone: 2, features: { acne } }), 'acne');

    expect(severity).toBeGreaterThanOrEqual(min);
    expect(severity).toBeLessThanOrEqual(max);
  });

  it('moves by at most 10 points under camera effects, at the 95th percentile', async () => {
    const original = await measureFace();

    const changes = effectReadings.flatMap((altered) => getChanges(original, altered));

    expect(computeQuantile(changes, 0.95)).toBeLessThanOrEqual(10);
  });

  it.each<SyntheticFaceOptions>([
    { exposure: 0.5 },
    { exposure: -0.5 },
    { tiltDegrees: 5 },
    { zoom: 0.8 },
  ])('moves by at most 10 points under %o', async (change) => {
    const changes = getChanges(await measureFace(), await measureFace(change));

    expect(Math.max(...changes)).toBeLessThanOrEqual(10);
  });

  it('does not depend on the photos analysed before', async () => {
    const photo = await renderSyntheticFace();
    const first = await analyzePhoto(networks, photo);
    await analyzePhoto(networks, await renderSyntheticFace({ tone: 6, hasBeard: true }));

    expect(await analyzePhoto(networks, photo)).toEqual(first);
  });
});

describe('a series of photos', () => {
  it('starts no routine version when only the camera and the light change', async () => {
    const readings = [await measureFace(), ...effectReadings];

    const analyses = simulateAnalyses(readings.map((reading) => [reading]));

    expect(analyses.flatMap(({ skinChanges }) => skinChanges)).toEqual([]);
  });

  it('starts a routine version at once when 35 blemishes appear', async () => {
    const clear = await measureFace({ tone: 2, features: {} });
    const breakout = await measureFace({
      tone: 2,
      features: { acne: 35 / FULL_STRENGTH_BLEMISH_COUNT },
    });

    const [, { skinChanges }] = simulateAnalyses([[clear], [breakout]]);

    expect(skinChanges).toContainEqual(expect.objectContaining({ concern: 'acne' }));
  });
});

describe('a hidden score', () => {
  it('is dark circles under light from above', async () => {
    const { hiddenScores } = await measureUnderEffect('top light');

    expect(hiddenScores).toEqual({ dark_circles: 'overhead_light' });
  });

  it('is redness under a strongly yellow light', async () => {
    const photo = sharp(await renderSyntheticFace()).linear([1, 1, 0.7], [0, 0, 0]);

    expect((await readPhoto(await photo.jpeg().toBuffer())).hiddenScores.redness).toBe(
      'colored_light',
    );
  });

  it('is each score of fine detail in a soft photo', async () => {
    const photo = await sharp(await renderSyntheticFace())
      .blur(1.5)
      .jpeg({ quality: 95 })
      .toBuffer();

    expect((await readPhoto(photo)).hiddenScores).toEqual({
      pores: 'low_detail',
      dehydration: 'low_detail',
      texture: 'low_detail',
    });
  });
});

describe('uncertainty', () => {
  it('is higher under light from one side', async () => {
    const [even, sideLit] = [await measureFace(), await measureUnderEffect('side light')];

    expect(sideLit.scores.pores.uncertainty).toBeGreaterThan(even.scores.pores.uncertainty);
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
    // The first blemish is painted on the forehead.
    const { scores } = await measureFace({
      tone: 2,
      features: { acne: 1 / FULL_STRENGTH_BLEMISH_COUNT },
    });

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
    expect(await measureFace({ hasGlasses: true })).toMatchObject({
      scores: { dark_circles: null },
      hiddenScores: { dark_circles: 'covered' },
    });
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
