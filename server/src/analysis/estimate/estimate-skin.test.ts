import { describe, expect, it } from 'vitest';
import { createFakeReading } from '../../../dev/fake-skin-model.js';
import { simulateAnalyses } from '../../../tools/skin-model/simulate-analyses.js';

function createReading(acne: number, uncertainty = 6) {
  return createFakeReading({ acne, uncertainty });
}

function hideScore(key, reason) {
  const reading = createReading(20);
  return {
    ...reading,
    scores: { ...reading.scores, [key]: null },
    hiddenScores: { [key]: reason },
  };
}

/** The last estimate of analyses 14 days apart, each given as the acne values of its photos. */
function estimateAcne(...analyses: number[][]) {
  return simulateAnalyses(analyses.map((values) => values.map((acne) => createReading(acne)))).at(
    -1,
  );
}

describe('a small change', () => {
  it('moves the severity part of the way', () => {
    const { concerns } = estimateAcne([20], [20], [30]);

    expect(concerns.acne.severity).toBeGreaterThan(22);
    expect(concerns.acne.severity).toBeLessThan(28);
  });

  it('counts for more after a longer interval', () => {
    const analyses = [[createReading(20)], [createReading(32)]];

    const [afterOneDay, afterOneYear] = [1, 365].map(
      (intervalDays) => simulateAnalyses(analyses, { intervalDays })[1].concerns.acne.severity,
    );

    expect(afterOneYear).toBeGreaterThan(afterOneDay);
  });

  it('counts for less in a more uncertain photo', () => {
    const [clearPhoto, poorPhoto] = [4, 12].map(
      (uncertainty) =>
        simulateAnalyses([[createReading(20)], [createReading(32, uncertainty)]])[1].concerns.acne
          .severity,
    );

    expect(poorPhoto).toBeLessThan(clearPhoto);
  });
});

describe('a large but uncertain change', () => {
  it('leaves the severity unchanged', () => {
    expect(estimateAcne([20], [20], [46]).concerns.acne.severity).toBe(20);
  });

  it('is listed as unconfirmed', () => {
    expect(estimateAcne([20], [20], [46]).unconfirmedConcerns).toEqual(['acne']);
  });

  it.each([
    ['the same analysis', [[20], [20], [46, 43]]],
    ['the next analysis', [[20], [20], [46], [43]]],
  ])('counts once a photo of %s confirms it', (_description, analyses) => {
    const { concerns, unconfirmedConcerns } = estimateAcne(...analyses);

    expect(concerns.acne.severity).toBeGreaterThanOrEqual(42);
    expect(unconfirmedConcerns).toEqual([]);
  });

  it('is discarded when the next analysis contradicts it', () => {
    const { concerns, unconfirmedConcerns } = estimateAcne([20], [20], [46], [20]);

    expect(concerns.acne.severity).toBe(20);
    expect(unconfirmedConcerns).toEqual([]);
  });

  it('is not confirmed by a large change in the opposite direction', () => {
    const before = estimateAcne([50], [50]).concerns.acne.severity;

    expect(estimateAcne([50], [50], [79], [21]).concerns.acne.severity).toBe(before);
  });
});

describe('a moderate change that two analyses show', () => {
  it('counts in full at the second one', () => {
    expect(
      estimateAcne([20], [20], [20], [38], [42]).concerns.acne.severity,
    ).toBeGreaterThanOrEqual(38);
  });
});

describe('a gradual change', () => {
  it('is followed to within 8 points', () => {
    const fallingAcne = [60, 57, 54, 51, 48, 45, 42, 39, 36, 33, 30].map((acne) => [acne]);

    expect(estimateAcne(...fallingAcne).concerns.acne.severity).toBeLessThanOrEqual(38);
  });
});

describe('three photos in one analysis', () => {
  it('narrow the range', () => {
    const [one, three] = [[40], [40, 44, 37]].map((photos) => estimateAcne(photos).ranges.acne);

    expect(three.high - three.low).toBeLessThan(0.7 * (one.high - one.low));
  });
});

describe('a change far beyond the noise', () => {
  it('counts at once', () => {
    const { concerns, unconfirmedConcerns } = estimateAcne([20], [20], [70]);

    expect(concerns.acne.severity).toBeGreaterThanOrEqual(66);
    expect(unconfirmedConcerns).toEqual([]);
  });
});

describe('a hidden score', () => {
  it('is null, with its reason, although earlier photos showed it', () => {
    const [, estimate] = simulateAnalyses([
      [createReading(20)],
      [hideScore('dark_circles', 'overhead_light')],
    ]);

    expect(estimate).toMatchObject({
      concerns: { dark_circles: null },
      ranges: { dark_circles: null },
      hiddenScores: { dark_circles: 'overhead_light' },
    });
  });

  it('is measured once another photo of the analysis shows it', () => {
    const [estimate] = simulateAnalyses([
      [hideScore('dark_circles', 'overhead_light'), createReading(20)],
    ]);

    expect(estimate.concerns.dark_circles).not.toBeNull();
    expect(estimate.hiddenScores).toEqual({});
  });

  it('keeps the earlier value of texture, which is never null', () => {
    const [first, second] = simulateAnalyses([
      [createReading(20)],
      [hideScore('texture', 'low_detail')],
    ]);

    expect(second.texture).toBe(first.texture);
  });
});

describe('zones', () => {
  it("keep the photo's pattern at the level of the estimate", () => {
    expect(estimateAcne([20], [20], [46]).concerns.acne.zones).toEqual({
      left_cheek: 32,
      right_cheek: 20,
      chin: 20,
    });
  });
});

describe('oiliness', () => {
  const answers = { answeredAt: '2026-01-01', tone: null, skinType: 'dry', baseSkinType: 'dry' };
  const shinyPhotos = Array.from({ length: 10 }, () => [createReading(20)]);

  it('stays nearer to the answers than to any number of photos', () => {
    expect(simulateAnalyses(shinyPhotos, { answers }).at(-1).oiliness).toBeLessThan(30);
  });

  it('follows the photos without answers', () => {
    expect(simulateAnalyses(shinyPhotos).at(-1).oiliness).toBeGreaterThan(55);
  });
});
