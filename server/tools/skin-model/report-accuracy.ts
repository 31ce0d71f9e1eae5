import { SCORE_KEYS, type ScoreKey, SKIN_TYPES } from '../../src/common/skin-options.js';
import { computeMedian, computeQuantiles } from '../../src/skin-model/statistics.js';
import { isPortrait, selectOnePerSubject } from './dataset.js';
import { getSeverity } from './held-out-scores.js';
import { computeRankCorrelation } from './regression.js';
import {
  type EvaluatedPhoto,
  formatFigure,
  formatShare,
  getToneGroup,
  printToneHeading,
  printToneRow,
} from './report.js';

/** Fewer subjects say nothing about age. */
const MIN_AGE_SAMPLE_COUNT = 5;

function getSeverities(photos: EvaluatedPhoto[], key: ScoreKey): number[] {
  return photos
    .map(({ measurements }) => (measurements ? getSeverity(measurements, key) : NaN))
    .filter((severity) => !Number.isNaN(severity));
}

export function reportOutcomes(photos: EvaluatedPhoto[]): void {
  const printOutcome = (expected: string, label = expected) =>
    printToneRow(
      label,
      photos.filter(({ expectedOutcome }) => expectedOutcome === expected),
      (group) => formatShare(group, ({ outcome }) => outcome === expected),
    );
  printToneHeading('Well-lit frontal photos accepted', '98% or more in every tone group');
  printOutcome('measured', 'accepted');

  printToneHeading(
    'Photos refused with the right code',
    'all without a face, with several, or at -4 EV',
  );
  for (const reason of [
    'no_face',
    'multiple_faces',
    'poor_light',
    'head_turned',
    'black_and_white',
  ]) {
    printOutcome(reason);
  }
  for (const { path, outcome, expectedOutcome } of photos) {
    if (expectedOutcome && outcome !== expectedOutcome) {
      console.log(`  ${path}: ${outcome}, expected ${expectedOutcome}`);
    }
  }
}

export function reportTone(photos: EvaluatedPhoto[]): void {
  printToneHeading('Tone within one class of the model-labelled tone', '90% or more');
  const errors = photos
    .filter(isPortrait)
    .flatMap(({ tone, measurements }) =>
      tone && measurements ? { tone, error: Math.abs(measurements.tone - tone) } : [],
    );
  printToneRow('within one class', errors, (group) =>
    formatShare(group, ({ error }) => error <= 1),
  );
}

export function reportToneGap(photos: EvaluatedPhoto[]): void {
  const portraits = photos.filter(isPortrait);
  printToneHeading(
    'Severity: median [5th to 95th percentile], and the median of tones 5-6 minus that of 1-2',
    'a gap of 10 points or less, each score (texture as 100 minus its score)',
  );
  for (const key of SCORE_KEYS) {
    const getMedian = (group: string) =>
      computeMedian(
        getSeverities(
          portraits.filter((photo) => getToneGroup(photo) === group),
          key,
        ),
      );
    const gap = getMedian('5-6') - getMedian('1-2');
    printToneRow(`${key}: gap ${Number.isNaN(gap) ? '-' : gap}`, portraits, (group) => {
      const severities = getSeverities(group, key);
      const [median, low, high] = computeQuantiles(severities, 0.5, 0.05, 0.95).map(Math.round);
      return severities.length > 0 ? `${median} [${low}-${high}] (n=${severities.length})` : '-';
    });
  }
  for (const skinType of SKIN_TYPES) {
    printToneRow(`skin type ${skinType}`, portraits, (group) =>
      formatShare(group, ({ measurements }) => measurements?.skinType === skinType),
    );
  }
}

export function reportAge(photos: EvaluatedPhoto[]): void {
  printToneHeading(
    'Wrinkles against age, one photo per subject',
    'Spearman 0.5 or more, over a wide range of ages',
  );
  const samples = selectOnePerSubject(photos).flatMap(({ tone, age, measurements }) => {
    const severity = measurements?.scores.wrinkles?.value;
    return age && severity !== undefined ? { tone, age, severity } : [];
  });
  printToneRow('Spearman', samples, (group) => {
    if (group.length < MIN_AGE_SAMPLE_COUNT) return '-';
    const correlation = computeRankCorrelation(
      group.map(({ age }) => age),
      group.map(({ severity }) => severity),
    );
    return formatFigure(correlation, group.length, 2);
  });
}
