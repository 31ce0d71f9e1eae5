import { type ScoreKey, type Zone, ZONES } from '../../common/skin-options.js';
import type { RawMeasurements } from '../metrics/measure-skin.js';
import { clamp } from '../statistics.js';
import type { ScoreParameters } from './parameters.js';

/** A zone's points, which have no bounds yet, and its weight in the score. */
export interface ZonePoints {
  zone: Zone;
  value: number;
  weight: number;
}

// Each covariate is limited to the range that calibration covers, and is 0 at a typical value.
const SHARPNESS = { min: 0.22, typical: 0.33, max: 0.42 };
const MOUTH_WIDTH = { min: 48, typical: 52, max: 72 };
/** In tones 1 and 2, shine and sensor noise are small beside the light that the skin reflects. */
const PIGMENTATION = { min: 1, max: 2.5 };

/** What moves a metric although the skin's condition is the same. */
export function getCovariates({ conditions, pigmentation }: RawMeasurements) {
  return {
    sharpness: Math.log(
      clamp(conditions.sharpness, SHARPNESS.min, SHARPNESS.max) / SHARPNESS.typical,
    ),
    smile: clamp(conditions.mouthWidth, MOUTH_WIDTH.min, MOUTH_WIDTH.max) / MOUTH_WIDTH.typical - 1,
    tone: clamp(pigmentation, PIGMENTATION.min, PIGMENTATION.max) - PIGMENTATION.min,
  };
}

/** Removes the covariates' effects from each measured zone of one metric, and scales it to points. */
export function calibrateZones(
  raw: RawMeasurements,
  key: ScoreKey,
  { gain, toneSlope, zones }: ScoreParameters,
): ZonePoints[] {
  const { sharpness, smile, tone } = getCovariates(raw);
  return ZONES.flatMap((zone) => {
    const [value, parameters, visibility] = [
      raw.values[key][zone],
      zones[zone],
      raw.visibility[zone],
    ];
    if (value === undefined || !parameters || !visibility) return [];
    const { offset, sharpnessSlope, smileSlope, weight } = parameters;
    const baseline = offset + sharpnessSlope * sharpness + smileSlope * smile + toneSlope * tone;
    return { zone, value: gain * (value - baseline), weight: weight * visibility };
  });
}
