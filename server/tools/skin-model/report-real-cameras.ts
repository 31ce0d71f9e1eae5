import { SeededRandom } from '../../dev/seeded-random.js';
import { getTopConcerns } from '../../src/analysis/concerns.js';
import type { SkinEstimate } from '../../src/analysis/estimate/estimate-skin.js';
import { CONCERN_KEYS, SCORE_KEYS } from '../../src/common/skin-options.js';
import type { Reading } from '../../src/skin-model/skin-model.js';
import { computeMean, computeMedian } from '../../src/skin-model/statistics.js';
import { groupBySubject } from './dataset.js';
import type { EvaluatedPhoto } from './held-out-scores.js';
import { selectOriginals } from './measure-dataset.js';
import { computeIntraclassCorrelation, computeWithinVariance } from './regression.js';
import { formatShare, printHeading, printLine } from './report.js';
import { getFirstSeverity, getSeverity, simulateFirstAnalysis } from './simulate-analyses.js';

const TRIPLE_SHUFFLE_COUNT = 50;

/** One group of measured values per person; people without any are omitted. */
function getValueGroups(people: SkinEstimate[][], getValue: (estimate: SkinEstimate) => number) {
  return people
    .map((estimates) => estimates.map(getValue).filter(Number.isFinite))
    .filter((values) => values.length > 0);
}

/** Analyses of three photos each, which share no photo. */
function simulateTriples(readings: Reading[], random: SeededRandom): SkinEstimate[] {
  const shuffled = random.pickItems(readings, readings.length);
  return Array.from({ length: Math.floor(shuffled.length / 3) }, (_, index) =>
    simulateFirstAnalysis(...(shuffled.slice(3 * index, 3 * index + 3) as [Reading])),
  );
}

export function reportFirstAnalyses(photos: EvaluatedPhoto[]): void {
  const selfies = selectOriginals(photos).filter(({ set }) => set === 'phone-selfies');
  if (selfies.length === 0) return;
  const readings = groupBySubject(selfies).map((group) =>
    group.flatMap(({ reading }) => reading ?? []),
  );
  const singles = readings.map((group) => group.map((reading) => simulateFirstAnalysis(reading)));
  const random = new SeededRandom('triples');
  const tripleSets = Array.from({ length: TRIPLE_SHUFFLE_COUNT }, () =>
    readings.map((group) => simulateTriples(group, random)),
  );

  printHeading(
    'Phone selfies: each photo as a first analysis',
    '65% accepted; no concern leads more than 40%; ICC with one photo and with three: 0.75 and ' +
      '0.85 for acne, spots and wrinkles, 0.65 and 0.80 for pores and texture, 0.60 and 0.70 ' +
      'for redness and dark circles',
  );
  for (const outcome of new Set(selfies.map((photo) => photo.outcome))) {
    printLine(
      outcome,
      formatShare(selfies, (photo) => photo.outcome === outcome),
    );
  }
  printLine('', 'ICC, one photo', 'ICC, three photos', 'median', 'within-person SD', 'shown');
  for (const key of SCORE_KEYS) {
    const getGroups = (people: SkinEstimate[][]) =>
      getValueGroups(people, (estimate) => getSeverity(estimate, key));
    const groups = getGroups(singles);
    printLine(
      key,
      computeIntraclassCorrelation(groups).toFixed(2),
      computeMean(tripleSets.map(getGroups).map(computeIntraclassCorrelation)).toFixed(2),
      computeMedian(groups.flat()).toFixed(0),
      Math.sqrt(computeWithinVariance(groups)).toFixed(1),
      formatShare(singles.flat(), ({ hiddenScores }) => !hiddenScores[key]),
    );
  }
  const toneGroups = getValueGroups(singles, ({ tone }) => tone);
  printLine('guess of the tone', computeIntraclassCorrelation(toneGroups).toFixed(2));
  for (const key of [...CONCERN_KEYS, undefined]) {
    printLine(
      `led by ${key ?? 'no concern'}`,
      formatShare(singles.flat(), (estimate) => getTopConcerns(estimate)[0]?.key === key),
    );
  }
}

export function reportExposureSeries(photos: EvaluatedPhoto[]): void {
  const people = groupBySubject(photos.filter(({ set }) => set === 'exposure-series'));
  if (people.length === 0) return;
  printHeading(
    "Exposure series: range of each score over one person's accepted photos, the larger of all people",
    '15 points or less, with at least 4 of 12 accepted',
  );
  printLine('accepted', ...people.map((group) => formatShare(group, ({ reading }) => !!reading)));
  for (const key of SCORE_KEYS) {
    const ranges = people.map((group) => {
      const values = group.map((photo) => getFirstSeverity(photo, key)).filter(Number.isFinite);
      return Math.max(...values) - Math.min(...values);
    });
    printLine(key, String(Math.max(...ranges)));
  }
}
