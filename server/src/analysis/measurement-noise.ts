import { mapKeys } from '../common/map-keys.js';
import { SCORE_KEYS, type ScoreKey } from '../common/skin-options.js';
import type { AnalysisRow } from './analysis.tables.js';
import type { SkinEstimate } from './estimate/estimate-skin.js';

/** Model 2 stored no noise. These values come from its retakes on phone cameras. */
const MODEL_2_NOISE: Record<ScoreKey, number> = {
  acne: 12,
  spots: 12,
  redness: 26,
  wrinkles: 26,
  pores: 21,
  dehydration: 23,
  dark_circles: 45,
  texture: 26,
  oiliness: 56,
};

/** A clinic reports no noise, so a change counts from the 15 points that start a routine version. */
const CLINIC_NOISE = mapKeys(SCORE_KEYS, () => 14);

/** Converts the 95% bound of a difference of two scores to the 90% margin of one. */
const MARGIN_PER_NOISE = 1.645 / (1.96 * Math.SQRT2);

export function getMeasurementNoise(row: AnalysisRow): SkinEstimate['measurementNoise'] {
  return row.measurementNoise ?? (row.source === 'clinic' ? CLINIC_NOISE : MODEL_2_NOISE);
}

export function getRanges(row: AnalysisRow): SkinEstimate['ranges'] {
  if (row.ranges) return row.ranges;
  return mapKeys(SCORE_KEYS, (key) => {
    const score = key === 'texture' || key === 'oiliness' ? row[key] : row.concerns[key]?.severity;
    if (score === undefined || row.source === 'clinic') return null;
    const margin = Math.round(MODEL_2_NOISE[key] * MARGIN_PER_NOISE);
    return { low: Math.max(0, score - margin), high: Math.min(100, score + margin) };
  });
}
