import type { ScoreKey, Zone } from '../../common/skin-options.js';
import parameterFile from './parameters.json' with { type: 'json' };

export interface ZoneParameters {
  /** The metric's change per unit of each covariate of the photo. */
  sharpnessSlope: number;
  smileSlope: number;
  /** The corrected value that scores 0. */
  offset: number;
  /** The zone's share of the score; a zone that repeats better has more. */
  weight: number;
}

export interface ScoreParameters {
  /** Points per unit of the metric. */
  gain: number;
  /** The metric's change per unit of the tone covariate. */
  toneSlope: number;
  zones: Partial<Record<Zone, ZoneParameters>>;
}

export interface ScoringParameters {
  version: string;
  /** The pigmentation at which each of the tones 2 to 6 begins. */
  toneBoundaries: number[];
  scores: Record<ScoreKey, ScoreParameters>;
}

export interface ModelParameters extends ScoringParameters {
  /** The 95th percentile of each score's change between two photos of one person, in points. */
  retakeNoise: Record<ScoreKey, number>;
}

/** Written by `npm run calibrate`. */
export const MODEL_PARAMETERS: ModelParameters = parameterFile;
