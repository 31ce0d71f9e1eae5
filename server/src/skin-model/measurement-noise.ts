import type { ScoreKey } from '../common/skin-options.js';
import { MODEL_PARAMETERS } from './scoring/parameters.js';

/** The change of each score, in points, that 95% of retakes of unchanged skin stay within. */
export function getMeasurementNoise(): Record<ScoreKey, number> {
  return { ...MODEL_PARAMETERS.retakeNoise };
}
