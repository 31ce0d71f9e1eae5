import { getDetailIndex, selectArea } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import { getLocalContrast } from '../image/plane.js';
import { computeMedian } from '../statistics.js';
import { CHEEKS, measureZones, T_ZONE, UPPER_FACE, type ZoneValues } from './zone-values.js';

/** 1.5 mm. Sharpening and denoising change finer detail more. */
const STEP_PIXELS = 3;
/** Below the roughness of the smoothest skin; it keeps noise from moving the logarithm. */
const ROUGHNESS_FLOOR = 0.002;

/** The median roughness, which marks and lines do not move because they cover few pixels. */
export function measureRoughness(skin: Skin): ZoneValues {
  return measureZones(skin, [...T_ZONE, ...CHEEKS, 'under_eye'], (indices) => {
    const contrasts = selectArea(indices, UPPER_FACE).map((index) =>
      getLocalContrast(skin.face.detail, getDetailIndex(index), STEP_PIXELS),
    );
    return Math.log(ROUGHNESS_FLOOR + computeMedian(contrasts));
  });
}
