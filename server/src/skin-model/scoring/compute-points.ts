import { type ScoreKey, type Zone, ZONES } from '../../common/skin-options.js';
import type { RawMeasurements } from '../metrics/measure-skin.js';
import type { ZoneValues } from '../metrics/zone-values.js';
import { getSkinDarkness } from '../quality/measure-light.js';
import { getCovariates } from './covariates.js';
import type { ScoreParameters } from './parameters.js';

/** A zone's metric after the corrections, and its weight in the score. */
export interface CorrectedZone {
  zone: Zone;
  value: number;
  weight: number;
}

const MARK_WEIGHTS = { forehead: 0.35, left_cheek: 0.25, right_cheek: 0.25, chin: 0.15 };

/** Each zone's share of a score, by its area and by how well it repeats. */
export const ZONE_WEIGHTS: Record<ScoreKey, ZoneValues> = {
  acne: MARK_WEIGHTS,
  spots: MARK_WEIGHTS,
  redness: { nose: 0.24, left_cheek: 0.38, right_cheek: 0.38 },
  wrinkles: { forehead: 0.72, under_eye: 0.28 },
  pores: { nose: 0.3, left_cheek: 0.35, right_cheek: 0.35 },
  dehydration: { forehead: 0.5, left_cheek: 0.25, right_cheek: 0.25 },
  dark_circles: { under_eye: 1 },
  texture: { forehead: 0.3, nose: 0.15, left_cheek: 0.2, right_cheek: 0.2, under_eye: 0.15 },
  oiliness: { forehead: 0.35, nose: 0.35, left_cheek: 0.15, right_cheek: 0.15 },
};

/**
 * A blemish counts by its contrast, on average as 0.3. With this unit, 3, 12, 35 and 60 blemishes
 * per half face fall in Hayashi's mild, moderate, severe and very severe grades.
 */
const BLEMISH_COUNT_UNIT = 2.1;

/** Removes the effects of the camera, the light and the tone from each measured zone of one metric. */
export function correctZones(
  { values, visibility, conditions }: RawMeasurements,
  key: ScoreKey,
  { slopes, darkSkinOffset, zoneOffsets }: ScoreParameters,
): CorrectedZone[] {
  const correction = getCovariates(key, conditions).reduce(
    (sum, covariate, index) => sum + slopes[index]! * covariate,
    darkSkinOffset * getSkinDarkness(conditions),
  );
  return ZONES.flatMap((zone) => {
    const value = values[key][zone];
    if (value === undefined) return [];
    const weight = ZONE_WEIGHTS[key][zone]! * visibility[zone]!;
    return { zone, value: value - correction - (zoneOffsets[zone] ?? 0), weight };
  });
}

export function getDarkSkinFactor(raw: RawMeasurements, { darkSkinGain }: ScoreParameters): number {
  return 1 + darkSkinGain * getSkinDarkness(raw.conditions);
}

/** Scales a corrected `value` to points, which have no bounds yet. Higher is worse. */
export function toPoints(
  raw: RawMeasurements,
  key: ScoreKey,
  parameters: ScoreParameters,
  value: number,
): number {
  if (key === 'acne') return parameters.gain * Math.log1p(value / BLEMISH_COUNT_UNIT);
  const distance = parameters.gain * value - parameters.typicalPoints;
  return parameters.typicalPoints + distance * getDarkSkinFactor(raw, parameters);
}
