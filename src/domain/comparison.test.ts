import { describe, expect, it } from '@jest/globals';
import { createAnalysis } from '@test/analyses';
import {
  compareAnalyses,
  compareMetric,
  compareWithPrevious,
  getMeasuredMetricKeys,
  getMethodDifference,
  getOverallTrend,
} from './comparison';

const createAcneAnalysis = (acne: number | null) => createAnalysis({ severities: { acne } });

describe('compareMetric', () => {
  it.each([
    [40, 47, 'stable'],
    [40, 33, 'stable'],
    [40, 48, 'worsened'],
    [40, 32, 'improved'],
  ])(
    'classifies a severity from %i to %i, with a noise of 7, as %s',
    (before, after, expectedTrend) => {
      const change = compareMetric(createAcneAnalysis(before), createAcneAnalysis(after), 'acne');

      expect(change?.trend).toBe(expectedTrend);
    },
  );

  it.each([
    ['texture', 60, 80, 'improved'],
    ['texture', 80, 60, 'worsened'],
    ['oiliness', 60, 80, 'changed'],
    ['oiliness', 80, 60, 'changed'],
  ] as const)('classifies %s from %i to %i as %s', (key, before, after, expectedTrend) => {
    const change = compareMetric(
      createAnalysis({ [key]: before }),
      createAnalysis({ [key]: after }),
      key,
    );

    expect(change?.trend).toBe(expectedTrend);
  });

  it("uses the metric's own noise from the API", () => {
    const later = createAcneAnalysis(60);
    later.measurementNoise.acne = 20;

    expect(compareMetric(createAcneAnalysis(40), later, 'acne')?.trend).toBe('stable');
  });

  it.each([
    [null, 40],
    [40, null],
  ])('does not compare %s with %s', (before, after) => {
    const change = compareMetric(createAcneAnalysis(before), createAcneAnalysis(after), 'acne');

    expect(change).toBeUndefined();
  });

  it.each([
    ['another model version', 'acne', { modelVersion: '0' }],
    ['a hidden texture', 'texture', { hiddenScores: [{ key: 'texture', reason: 'low_detail' }] }],
    ['an oiliness from other sources', 'oiliness', { skinTypeSource: 'answers' }],
  ])('does not compare with %s', (_name, key, overrides) => {
    expect(compareMetric(createAnalysis(), createAnalysis(overrides), key)).toBeUndefined();
  });
});

describe('compareAnalyses', () => {
  it('sorts the largest change first', () => {
    const earlier = createAnalysis({ texture: 60, severities: { pores: 50 } });
    const later = createAnalysis({ texture: 70, severities: { pores: 20 } });

    expect(compareAnalyses(earlier, later)[0]).toMatchObject({ metricKey: 'pores', delta: -30 });
  });

  it('sorts a small change beyond its noise before a larger one within its noise', () => {
    const earlier = createAnalysis({ texture: 50, severities: { pores: 50 } });
    const later = createAnalysis({ texture: 70, severities: { pores: 40 } });
    later.measurementNoise.texture = 25;

    expect(compareAnalyses(earlier, later)[0]?.metricKey).toBe('pores');
  });
});

describe('getOverallTrend', () => {
  it.each([
    [{ texture: 52, oiliness: 52, severities: { acne: 52 } }, 'stable'],
    [{ texture: 70, oiliness: 80, severities: { acne: 50 } }, 'improved'],
    [{ texture: 50, oiliness: 50, severities: { acne: 70 } }, 'worsened'],
    [{ texture: 70, oiliness: 50, severities: { acne: 70 } }, 'changed'],
    [{ texture: 50, oiliness: 80, severities: { acne: 50 } }, 'changed'],
  ])('classifies a change from 50 to %j as %s', (scores, expectedTrend) => {
    const earlier = createAnalysis({ texture: 50, oiliness: 50, severities: { acne: 50 } });

    expect(getOverallTrend(compareAnalyses(earlier, createAnalysis(scores)))).toBe(expectedTrend);
  });
});

describe('getMeasuredMetricKeys', () => {
  it('keeps a concern that only one analysis measured', () => {
    expect(getMeasuredMetricKeys([createAcneAnalysis(null), createAcneAnalysis(0)])).toContain(
      'acne',
    );
  });
});

describe('getMethodDifference', () => {
  it.each([
    [{ source: 'app', modelVersion: '1' }, undefined],
    [{ source: 'app', modelVersion: '2' }, 'modelVersion'],
    [{ source: 'clinic', modelVersion: null }, 'source'],
  ] as const)('compares model version 1 with %j', (method, expectedDifference) => {
    const difference = getMethodDifference(
      createAnalysis({ modelVersion: '1' }),
      createAnalysis(method),
    );

    expect(difference).toBe(expectedDifference);
  });
});

describe('compareWithPrevious', () => {
  it("skips a clinic's analysis between two from the app", () => {
    const clinicAnalysis = createAnalysis({ source: 'clinic', severities: { acne: 90 } });
    const latest = createAcneAnalysis(30);
    const history = [latest, clinicAnalysis, createAcneAnalysis(50)];

    expect(compareWithPrevious(latest, history)?.[0]).toMatchObject({ before: 50, after: 30 });
  });

  it('returns undefined after a change of model version', () => {
    const latest = createAnalysis({ modelVersion: '2' });
    const history = [latest, createAnalysis({ modelVersion: '1' })];

    expect(compareWithPrevious(latest, history)).toBeUndefined();
  });
});
