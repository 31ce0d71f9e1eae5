import type { ScoreKey } from '../../common/skin-options.js';
import type { ZoneValues } from '../metrics/zone-values.js';
import parameterFile from './parameters.json' with { type: 'json' };

export interface ScoreParameters {
  /** The metric's change per unit of each of the score's covariates. */
  slopes: number[];
  /** What the darkest skin adds to the metric. */
  darkSkinOffset: number;
  /** The corrected metric that scores 0, in each zone. */
  zoneOffsets: ZoneValues;
  /** Points per unit of the metric. */
  gain: number;
  /** The points of typical skin. */
  typicalPoints: number;
  /** The share by which a distance from them counts more on the darkest skin, whose shine masks it. */
  darkSkinGain: number;
  /** The standard deviation between one person's phone selfies in typical light, in points. */
  uncertainty: number;
}

export interface ModelParameters {
  version: string;
  /** The pigmentation at which each of the tones 2 to 6 begins. */
  toneBoundaries: number[];
  scores: Record<ScoreKey, ScoreParameters>;
}

/** Written by `npm run calibrate`. */
export const MODEL_PARAMETERS: ModelParameters = parameterFile;
