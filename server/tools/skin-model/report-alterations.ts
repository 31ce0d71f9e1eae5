import { getSeverityLevel } from '../../src/analysis/concerns.js';
import { SCORE_KEYS, type ScoreKey } from '../../src/common/skin-options.js';
import { computeMean, computeMedian, computeQuantile } from '../../src/skin-model/statistics.js';
import { ALTERATIONS, BLEMISH_GRADES } from './alterations.js';
import { getToneGroup } from './dataset.js';
import type { EvaluatedPhoto } from './held-out-scores.js';
import { selectCopies } from './measure-dataset.js';
import { formatShare, formatSummary, printToneHeading, printToneRow } from './report.js';
import { getFirstSeverity } from './simulate-analyses.js';

interface Trial {
  original: EvaluatedPhoto;
  copy: EvaluatedPhoto;
}

/** Three kinds of relief, which move together by definition. */
const RELIEF_KEYS: ScoreKey[] = ['texture', 'pores', 'dehydration'];

/** The rise of one score in each trial where both photos show it. */
function getRises(trials: Trial[], key: ScoreKey): number[] {
  return trials
    .map(({ original, copy }) => getFirstSeverity(copy, key) - getFirstSeverity(original, key))
    .filter(Number.isFinite);
}

function getReadValue({ reading }: EvaluatedPhoto, key: ScoreKey): number {
  return reading?.scores[key]?.value ?? NaN;
}

function computeTailChange(rises: number[]): number {
  return computeQuantile(rises.map(Math.abs), 0.95);
}

function formatLargest(keys: readonly ScoreKey[], getValue: (key: ScoreKey) => number): string {
  const [largest] = keys
    .map((key) => ({ key, value: getValue(key) || 0 }))
    .sort((left, right) => right.value - left.value);
  return `${largest!.value.toFixed(0)} ${largest!.key}`;
}

export function reportEffects(photos: EvaluatedPhoto[], kind: 'camera' | 'capture'): void {
  const trials = selectCopies(photos, kind);
  printToneHeading(
    `Change of each score that is still shown under ${kind} effects, 95th percentile`,
    '10 points or less',
  );
  for (const key of SCORE_KEYS) {
    printToneRow(key, trials, (group) => formatSummary(getRises(group, key), computeTailChange));
  }
  for (const effect of Object.keys(ALTERATIONS[kind])) {
    printToneRow(
      `${effect} alone, worst score`,
      trials.filter(({ name }) => name === effect),
      (group) => formatLargest(SCORE_KEYS, (key) => computeTailChange(getRises(group, key))),
    );
  }
  printToneRow('still accepted', trials, (group) =>
    formatShare(group, ({ copy }) => !!copy.reading),
  );
}

export function reportRejectedEffects(photos: EvaluatedPhoto[]): void {
  printToneHeading(
    'Portraits under a beauty filter, under glare and at -2 EV',
    'rejected with that reason',
  );
  for (const reason of Object.keys(ALTERATIONS.rejected)) {
    const trials = selectCopies(photos, 'rejected').filter(({ name }) => name === reason);
    printToneRow(reason, trials, (group) =>
      formatShare(group, ({ copy }) => copy.outcome === reason),
    );
    printToneRow('  worst change where accepted', trials, (group) =>
      formatLargest(SCORE_KEYS, (key) => Math.max(0, ...getRises(group, key).map(Math.abs))),
    );
  }
}

export function reportPaintedFeatures(photos: EvaluatedPhoto[]): void {
  printToneHeading(
    'Mean rise of a score under its painted feature',
    '25 points or more; on tones 5-6, 85% or more of the rise on tones 1-2',
  );
  for (const feature of SCORE_KEYS) {
    const trials = selectCopies(photos, 'feature').filter(({ name }) => name === feature);
    const getMeanRise = (toneGroup: string) =>
      computeMean(
        getRises(
          trials.filter((trial) => getToneGroup(trial) === toneGroup),
          feature,
        ),
      );
    const share = Math.round((100 * getMeanRise('5-6')) / getMeanRise('1-2'));
    printToneRow(`${feature}: ${share}%`, trials, (group) =>
      formatSummary(getRises(group, feature), computeMean),
    );
    printToneRow('  in the reading, before the estimate', trials, (group) =>
      formatSummary(
        group.map(({ original, copy }) =>
          Math.abs(getReadValue(copy, feature) - getReadValue(original, feature)),
        ),
        computeMean,
      ),
    );
    const related = RELIEF_KEYS.includes(feature) ? RELIEF_KEYS : [feature];
    printToneRow('  largest move of an unrelated score', trials, (group) =>
      formatLargest(
        SCORE_KEYS.filter((key) => !related.includes(key)),
        (key) => Math.abs(computeMean(getRises(group, key))),
      ),
    );
  }
}

export function reportBlemishGrades(photos: EvaluatedPhoto[]): void {
  printToneHeading(
    'Median acne score by painted blemishes per half face, and the share at the expected level',
    BLEMISH_GRADES.map(({ level }) => level).join(', '),
  );
  for (const { halfFaceCount, level } of BLEMISH_GRADES) {
    const scores = selectCopies(photos, 'blemishes')
      .filter(({ name }) => name === String(halfFaceCount))
      .map(({ tone, copy }) => ({ tone, severity: getFirstSeverity(copy, 'acne') }));
    printToneRow(`${halfFaceCount} blemishes`, scores, (group) =>
      formatSummary(
        group.map(({ severity }) => severity),
        computeMedian,
      ),
    );
    printToneRow(`  ${level}`, scores, (group) =>
      formatShare(group, ({ severity }) => getSeverityLevel(severity) === level),
    );
  }
}
