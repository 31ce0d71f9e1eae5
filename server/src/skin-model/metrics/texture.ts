import type { Skin } from '../face/segment-skin.js';
import { getPlaneValues } from '../image/plane.js';
import { computeMedian } from '../statistics.js';
import { CHEEKS, measureZones, type ZoneValues } from './zone-values.js';

/** About half the roughness of the smoothest skin; it limits the effect of a smoothing filter. */
const ROUGHNESS_FLOOR = 0.002;

/** The median roughness, which marks and lines do not move because they cover few pixels. */
export function measureRoughness(skin: Skin): ZoneValues {
  return measureZones(skin, ['forehead', ...CHEEKS], (indices) =>
    Math.log(ROUGHNESS_FLOOR + computeMedian(getPlaneValues(skin.roughness, indices))),
  );
}
