import { basename } from 'node:path';
import { SCORE_KEYS, SKIN_TYPES } from '../../src/common/skin-options.js';
import { computeMedian } from '../../src/skin-model/statistics.js';
import { getToneGroup, isPortrait, selectOnePerSubject } from './dataset.js';
import type { EvaluatedPhoto } from './held-out-scores.js';
import { computeRankCorrelation } from './regression.js';
import {
  formatShare,
  formatSummary,
  printHeading,
  printLine,
  printToneHeading,
  printToneRow,
} from './report.js';
import { getFirstSeverity } from './simulate-analyses.js';

// Every function here takes unaltered photos.

export function reportOutcomes(photos: EvaluatedPhoto[]): void {
  printToneHeading(
    'Portraits with their expected outcome',
    '98% of well-lit photos measured in every tone group; all without a face, with several, or at -4 EV rejected',
  );
  const labelled = photos.filter(({ expectedOutcome }) => expectedOutcome);
  for (const expected of new Set(labelled.map(({ expectedOutcome }) => expectedOutcome!))) {
    printToneRow(
      expected,
      labelled.filter(({ expectedOutcome }) => expectedOutcome === expected),
      (group) => formatShare(group, ({ outcome }) => outcome === expected),
    );
  }
  for (const { path, outcome, expectedOutcome } of labelled) {
    if (outcome !== expectedOutcome)
      printLine(basename(path), `${outcome}, expected ${expectedOutcome}`);
  }
}

export function reportToneGap(photos: EvaluatedPhoto[]): void {
  const portraits = photos.filter((photo) => isPortrait(photo) && photo.tone && photo.reading);
  printToneHeading(
    'Median severity by tone, after calibration has removed the trend with darkness',
    'tones 5-6 within 10 points of tones 1-2',
  );
  for (const key of SCORE_KEYS) {
    const getSeverities = (group: EvaluatedPhoto[]) =>
      group.map((photo) => getFirstSeverity(photo, key));
    const getMedian = (toneGroup: string) =>
      computeMedian(
        getSeverities(portraits.filter((photo) => getToneGroup(photo) === toneGroup)).filter(
          Number.isFinite,
        ),
      );
    printToneRow(`${key}: gap ${getMedian('5-6') - getMedian('1-2')}`, portraits, (group) =>
      formatSummary(getSeverities(group), computeMedian),
    );
  }
  printToneRow('guess of the tone within one class', portraits, (group) =>
    formatShare(group, ({ tone, reading }) => Math.abs(reading!.tone - tone!) <= 1),
  );
  for (const skinType of SKIN_TYPES) {
    printToneRow(`guess of the skin type: ${skinType}`, portraits, (group) =>
      formatShare(group, ({ reading }) => reading!.skinType === skinType),
    );
  }
}

export function reportAge(photos: EvaluatedPhoto[]): void {
  printHeading('Wrinkles against age, one portrait per subject', 'Spearman 0.5 or more');
  const samples = selectOnePerSubject(photos)
    .map((photo) => ({ age: photo.age ?? NaN, severity: getFirstSeverity(photo, 'wrinkles') }))
    .filter(({ age, severity }) => Number.isFinite(age + severity));
  const correlation = computeRankCorrelation(
    samples.map(({ age }) => age),
    samples.map(({ severity }) => severity),
  );
  printLine('Spearman', `${correlation.toFixed(2)} (n=${samples.length})`);
}

export function reportEncodings(photos: EvaluatedPhoto[]): void {
  printHeading(
    'Largest change of any score between encodings of one photo',
    '5 points or less; greyscale is rejected',
  );
  for (const photo of photos) {
    const reference = photos.find(({ path }) => path === photo.referencePath);
    if (!reference || reference === photo) continue;
    const changes = SCORE_KEYS.map((key) =>
      Math.abs(getFirstSeverity(photo, key) - getFirstSeverity(reference, key)),
    );
    printLine(basename(photo.path), photo.reading ? String(Math.max(...changes)) : photo.outcome);
  }
}
