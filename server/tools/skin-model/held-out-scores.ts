import { readFileSync } from 'node:fs';
import type { ScoreKey } from '../../src/common/skin-options.js';
import type { RawMeasurements } from '../../src/skin-model/metrics/measure-skin.js';
import {
  MODEL_PARAMETERS,
  type ScoringParameters,
} from '../../src/skin-model/scoring/parameters.js';
import { scoreMeasurements } from '../../src/skin-model/scoring/score-measurements.js';
import type { Reading } from '../../src/skin-model/skin-model.js';

export interface Fold {
  heldOutSubjectIds: string[];
  /** Fitted to every other subject. */
  parameters: ScoringParameters;
}

/** Written by `npm run calibrate`. */
export const FOLDS_URL = new URL('./folds.json', import.meta.url);

export function loadFolds(): Fold[] {
  return JSON.parse(readFileSync(FOLDS_URL, 'utf8')) as Fold[];
}

/** Scores with parameters that were not fitted to the subject: its fold's, or the shipped ones. */
export function scoreHeldOut(folds: Fold[], subjectId: string, raw: RawMeasurements): Reading {
  const fold = folds.find(({ heldOutSubjectIds }) => heldOutSubjectIds.includes(subjectId));
  return scoreMeasurements(raw, fold?.parameters ?? MODEL_PARAMETERS);
}

/** Higher is worse, for texture too. NaN when the score was not measured. */
export function getSeverity(measurements: Reading, key: ScoreKey): number {
  const value = measurements.scores[key]?.value ?? NaN;
  return key === 'texture' ? 100 - value : value;
}

/** The absolute change of one score in each pair that has it on both sides. */
export function getAbsoluteChanges(
  pairs: { before: Reading; after: Reading }[],
  key: ScoreKey,
): number[] {
  return pairs
    .map(({ before, after }) => Math.abs(getSeverity(after, key) - getSeverity(before, key)))
    .filter((change) => !Number.isNaN(change));
}
