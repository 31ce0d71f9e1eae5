import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { simulateAnalyses } from '../../../tools/skin-model/simulate-analyses.js';
import { mapKeys } from '../../common/map-keys.js';
import { CONCERN_KEYS, SCORE_KEYS, SKIN_TYPES } from '../../common/skin-options.js';
import { estimateSkin } from './estimate-skin.js';

const SETTINGS = { seed: 1, numRuns: 200 };

function createReadingArbitrary(uncertainty: fc.Arbitrary<number>) {
  const score = fc.record({
    value: fc.integer({ min: 0, max: 100 }),
    uncertainty,
    confidence: fc.constant('medium'),
    zones: fc.record({ nose: fc.integer({ min: 0, max: 100 }) }),
  });
  return fc.record({
    modelVersion: fc.constant('current'),
    skinType: fc.constantFrom(...SKIN_TYPES),
    tone: fc.integer({ min: 1, max: 6 }),
    scores: fc.record(mapKeys(SCORE_KEYS, () => score)),
    hiddenScores: fc.constant({}),
    coveredZones: fc.constant([]),
  });
}

const reading = createReadingArbitrary(fc.integer({ min: 2, max: 25 }));
const series = fc.array(fc.array(reading, { minLength: 1, maxLength: 3 }), {
  minLength: 1,
  maxLength: 8,
});
const intervalDays = fc.integer({ min: 0, max: 400 });

function getScores(estimate) {
  return mapKeys(SCORE_KEYS, (key) => estimate.concerns[key]?.severity ?? estimate[key]);
}

function checkProperty(...parameters) {
  fc.assert(fc.property(...parameters), SETTINGS);
}

describe('estimateSkin', () => {
  it('returns integer scores inside their ranges, and ranges inside 0 to 100', () => {
    checkProperty(series, intervalDays, (analyses, intervalDays) => {
      const estimate = simulateAnalyses(analyses, { intervalDays }).at(-1);

      for (const [key, score] of Object.entries(getScores(estimate))) {
        const values = [0, estimate.ranges[key].low, score, estimate.ranges[key].high, 100];
        expect(values.map(Math.round).sort((left, right) => left - right)).toEqual(values);
      }
    });
  });

  it('passes a reading without uncertainty through unchanged, after any history', () => {
    checkProperty(series, createReadingArbitrary(fc.constant(0)), (analyses, exact) => {
      const estimate = simulateAnalyses([...analyses, [exact]]).at(-1);

      expect(getScores(estimate)).toEqual(mapKeys(SCORE_KEYS, (key) => exact.scores[key].value));
    });
  });

  it('keeps the skin type and tone of the first photo', () => {
    checkProperty(series, intervalDays, (analyses, intervalDays) => {
      const { skinType, tone } = analyses[0][0];

      expect(simulateAnalyses(analyses, { intervalDays }).at(-1)).toMatchObject({ skinType, tone });
    });
  });

  it('lowers the noise of a first analysis with each added photo', () => {
    checkProperty(fc.array(reading, { minLength: 1, maxLength: 2 }), reading, (photos, added) => {
      const [before] = simulateAnalyses([photos]);

      const [after] = simulateAnalyses([[...photos, added]]);

      for (const key of SCORE_KEYS) {
        expect(after.measurementNoise[key]).toBeLessThanOrEqual(before.measurementNoise[key]);
      }
    });
  });

  it('leaves every unconfirmed concern at its previous severity', () => {
    checkProperty(series, reading, intervalDays, (analyses, latest, intervalDays) => {
      const [before, after] = simulateAnalyses([...analyses, [latest]], { intervalDays }).slice(-2);

      for (const key of after.unconfirmedConcerns) {
        expect(after.concerns[key].severity).toBe(before.concerns[key].severity);
      }
    });
  });

  it('moves no severity by 15 points on a second photo within three uncertainties of it', () => {
    checkProperty(reading, reading, intervalDays, (first, latest, intervalDays) => {
      const [before, after] = simulateAnalyses([[first], [latest]], { intervalDays });

      for (const key of CONCERN_KEYS) {
        const { severity } = before.concerns[key];
        const { value, uncertainty } = latest.scores[key];
        if (Math.abs(value - severity) > 3 * uncertainty) continue;
        expect(Math.abs(after.concerns[key].severity - severity)).toBeLessThan(15);
      }
    });
  });

  it('converges to within 2 points of a reading that repeats, after any history', () => {
    checkProperty(series, createReadingArbitrary(fc.constant(6)), (analyses, repeated) => {
      const estimate = simulateAnalyses([...analyses, ...Array(24).fill([repeated])]).at(-1);

      for (const [key, score] of Object.entries(getScores(estimate))) {
        expect(Math.abs(score - repeated.scores[key].value)).toBeLessThanOrEqual(2);
      }
    });
  });

  it('ignores the scores of another model version', () => {
    checkProperty(reading, reading, (earlier, latest) => {
      const [alone] = simulateAnalyses([[latest]]);

      const [, estimate] = simulateAnalyses([[{ ...earlier, modelVersion: 'earlier' }], [latest]]);

      expect(getScores(estimate)).toEqual(getScores(alone));
    });
  });

  it('does not depend on the order of the history', () => {
    checkProperty(series, reading, (analyses, latest) => {
      const history = simulateAnalyses(analyses).map((estimate, index) => ({
        ...estimate,
        createdAt: `2026-03-0${index + 1}T12:00:00.000Z`,
        source: 'app',
        readings: analyses[index],
      }));
      const input = { createdAt: '2026-04-01T12:00:00.000Z', readings: [latest], answers: null };

      expect(estimateSkin({ ...input, history: history.toReversed() })).toEqual(
        estimateSkin({ ...input, history }),
      );
    });
  });
});
