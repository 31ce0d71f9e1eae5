import parameterFile from './parameters.json' with { type: 'json' };
import type { ScoreKey, Zone } from './skin-model.js';

/** Maps a metric's value in a zone to points: `gain * (value - toneSlope * darkness - offset)`. */
export interface ScoreParameters {
  gain: number;
  toneSlope: number;
  zoneOffsets: Partial<Record<Zone, number>>;
}

export interface ScoringParameters {
  version: string;
  /** The darkness at which each of the tones 2 to 6 begins. */
  toneBoundaries: number[];
  scores: Record<ScoreKey, ScoreParameters>;
}

export interface ModelParameters extends ScoringParameters {
  /** The 95th percentile of each score's change between two photos of one person, in points. */
  retakeNoise: Record<ScoreKey, number>;
}

/** Written by `npm run calibrate`. */
export const MODEL_PARAMETERS: ModelParameters = parameterFile;
