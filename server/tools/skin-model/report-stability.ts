import { basename } from 'node:path';
import { CONCERN_KEYS, SCORE_KEYS, type ScoreKey } from '../../src/common/skin-options.js';
import type { Reading } from '../../src/skin-model/skin-model.js';
import { computeQuantile } from '../../src/skin-model/statistics.js';
import { PERTURBATIONS, readImage } from './alter-photo.js';
import { findRetakes, selectOnePerSubject } from './dataset.js';
import { getAbsoluteChanges, getSeverity } from './held-out-scores.js';
import { computeCorrelation } from './regression.js';
import {
  type EvaluatedPhoto,
  type EvaluatePhoto,
  formatFigure,
  formatShare,
  printToneHeading,
  printToneRow,
} from './report.js';

interface Comparison {
  tone?: number;
  before: Reading;
  after: Reading;
}

/** A change of this size updates the user's routine. */
const ROUTINE_THRESHOLD_POINTS = 15;

function comparePhotos(before: EvaluatedPhoto | undefined, after: EvaluatedPhoto): Comparison[] {
  if (!before?.measurements || !after.measurements) return [];
  return [{ tone: before.tone, before: before.measurements, after: after.measurements }];
}

function computeTailChange(comparisons: Comparison[], key: ScoreKey): number {
  return computeQuantile(getAbsoluteChanges(comparisons, key), 0.95);
}

function getLargestChange(comparisons: Comparison[], keys: readonly ScoreKey[]): number {
  return Math.max(...keys.flatMap((key) => getAbsoluteChanges(comparisons, key)));
}

export async function reportPerturbations(
  photos: EvaluatedPhoto[],
  evaluatePhoto: EvaluatePhoto,
): Promise<void> {
  const trials: { name: string; tone?: number; comparisons: Comparison[] }[] = [];
  for (const photo of selectOnePerSubject(photos).filter(({ measurements }) => measurements)) {
    const image = await readImage(photo.path);
    for (const [name, perturb] of Object.entries(PERTURBATIONS)) {
      const perturbed = await evaluatePhoto(photo, await perturb(image));
      trials.push({ name, tone: photo.tone, comparisons: comparePhotos(photo, perturbed) });
    }
  }
  const getComparisons = (group: typeof trials) => group.flatMap(({ comparisons }) => comparisons);

  printToneHeading(
    'Change of each score under all perturbations, 95th percentile',
    '7 points or less',
  );
  for (const key of SCORE_KEYS) {
    printToneRow(key, getComparisons(trials), (group) =>
      formatFigure(computeTailChange(group, key), getAbsoluteChanges(group, key).length, 1),
    );
  }
  for (const name of Object.keys(PERTURBATIONS)) {
    const comparisons = getComparisons(trials.filter((trial) => trial.name === name));
    printToneRow(`${name} alone, worst score`, comparisons, (group) => {
      const changes = SCORE_KEYS.map((key) => computeTailChange(group, key) || 0);
      return formatFigure(Math.max(...changes), group.length, 1);
    });
  }
  printToneRow('still accepted', trials, (group) =>
    formatShare(group, ({ comparisons }) => comparisons.length > 0),
  );
}

export function reportRetakes(photos: EvaluatedPhoto[]): void {
  const retakes = findRetakes(photos).flatMap(([neutral, smiling]) =>
    comparePhotos(neutral, smiling),
  );
  const hasMoved = (retake: Comparison) =>
    getLargestChange([retake], CONCERN_KEYS) >= ROUTINE_THRESHOLD_POINTS;
  const hasNewType = ({ before, after }: Comparison) => before.skinType !== after.skinType;

  printToneHeading(
    'Retakes (neutral against smiling) that would update the routine',
    '10% or fewer',
  );
  printToneRow('either cause', retakes, (group) =>
    formatShare(group, (retake) => hasMoved(retake) || hasNewType(retake)),
  );
  printToneRow('a severity moves 15 or more', retakes, (group) => formatShare(group, hasMoved));
  printToneRow('the skin type changes', retakes, (group) => formatShare(group, hasNewType));
  for (const key of SCORE_KEYS) {
    const measured = retakes.filter((retake) => getAbsoluteChanges([retake], key).length > 0);
    printToneRow(`${key}: correlation`, measured, (group) => {
      const before = group.map((retake) => getSeverity(retake.before, key));
      const after = group.map((retake) => getSeverity(retake.after, key));
      return formatFigure(computeCorrelation(before, after), group.length, 2);
    });
  }
}

export function reportEncodings(photos: EvaluatedPhoto[]): void {
  printToneHeading(
    'Largest change of any score between encodings of one photo',
    '5 points or less; greyscale is refused',
  );
  for (const photo of photos) {
    if (!photo.referencePath || photo.referencePath === photo.path) continue;
    const comparisons = comparePhotos(
      photos.find(({ path }) => path === photo.referencePath),
      photo,
    );
    printToneRow(basename(photo.path), [photo], () =>
      comparisons.length > 0
        ? formatFigure(getLargestChange(comparisons, SCORE_KEYS), 1)
        : photo.outcome,
    );
  }
}
