import { readFileSync } from 'node:fs';
import { MODEL_PARAMETERS, type ModelParameters } from '../../src/skin-model/scoring/parameters.js';
import { scoreMeasurements } from '../../src/skin-model/scoring/score-measurements.js';
import type { Reading } from '../../src/skin-model/skin-model.js';
import { groupBySubject } from './dataset.js';
import { fitParameters } from './fit-parameters.js';
import type { MeasuredPhoto } from './measure-dataset.js';

export interface Fold {
  heldOutSubjectIds: string[];
  /** Fitted to every other subject. */
  parameters: ModelParameters;
}

export interface EvaluatedPhoto extends MeasuredPhoto {
  reading?: Reading;
}

/** Written by `npm run calibrate`. */
export const FOLDS_URL = new URL('./folds.json', import.meta.url);
const FOLD_COUNT = 5;

/** Assigns subjects round-robin, in order of set and tone, so that every fold has some of each. */
export function fitFolds(photos: MeasuredPhoto[]): Fold[] {
  const subjectIds = groupBySubject(photos)
    .map(([photo]) => photo!)
    .sort(
      (left, right) => left.set.localeCompare(right.set) || (left.tone ?? 0) - (right.tone ?? 0),
    )
    .map(({ subjectId }) => subjectId);
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) => {
    const heldOutSubjectIds = subjectIds.filter((_id, index) => index % FOLD_COUNT === foldIndex);
    const training = photos.filter(({ subjectId }) => !heldOutSubjectIds.includes(subjectId));
    return { heldOutSubjectIds, parameters: fitParameters(training, `fold-${foldIndex}`) };
  });
}

export function loadFolds(): Fold[] {
  return JSON.parse(readFileSync(FOLDS_URL, 'utf8')) as Fold[];
}

/** Scores each photo with parameters not fitted to its subject: its fold's, or the shipped ones. */
export function scoreHeldOut(photos: MeasuredPhoto[], folds: Fold[]): EvaluatedPhoto[] {
  return photos.map((photo) => {
    const fold = folds.find(({ heldOutSubjectIds }) => heldOutSubjectIds.includes(photo.subjectId));
    const parameters = fold?.parameters ?? MODEL_PARAMETERS;
    return { ...photo, reading: photo.raw && scoreMeasurements(photo.raw, parameters) };
  });
}
