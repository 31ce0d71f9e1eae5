import { readFileSync } from 'node:fs';
import type { ScoreKey } from '../../src/common/skin-options.js';
import type { RawMeasurements } from '../../src/skin-model/metrics/measure-skin.js';
import {
  MODEL_PARAMETERS,
  type ScoringParameters,
} from '../../src/skin-model/scoring/parameters.js';
import { scoreMeasurements } from '../../src/skin-model/scoring/score-measurements.js';
import type { SkinMeasurements } from '../../src/skin-model/skin-model.js';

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
export function scoreHeldOut(
  folds: Fold[],
  subjectId: string,
  raw: RawMeasurements,
): SkinMeasurements {
  const fold = folds.find(({ heldOutSubjectIds }) => heldOutSubjectIds.includes(subjectId));
  return scoreMeasurements(raw, fold?.parameters ?? MODEL_PARAMETERS);
}

/** Higher is worse, for texture too. NaN when the score was not measured. */
export function getSeverity(measurements: SkinMeasurements, key: ScoreKey): number {
  if (key === 'texture') return 100 - measurements.texture;
  if (key === 'oiliness') return measurements.oiliness;
  return measurements.concerns[key]?.severity ?? NaN;
}

/** The absolute change of one score in each pair that has it on both sides. */
export function getAbsoluteChanges(
  pairs: { before: SkinMeasurements; after: SkinMeasurements }[],
  key: ScoreKey,
): number[] {
  return pairs
    .map(({ before, after }) => Math.abs(getSeverity(after, key) - getSeverity(before, key)))
    .filter((change) => !Number.isNaN(change));
}
