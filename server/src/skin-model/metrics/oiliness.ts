import type { Skin } from '../face/segment-skin.js';
import { getPlaneValues } from '../image/plane.js';
import { computeQuantiles } from '../statistics.js';
import { CHEEKS, measureZones, selectUpperFace, T_ZONE, type ZoneValues } from './zone-values.js';

const MATTE_QUANTILE = 0.4;
const HIGHLIGHT_QUANTILE = 0.95;
/** The contrast that shading alone gives matte skin; it keeps the logarithm finite. */
const CONTRAST_FLOOR = 0.02;

/**
 * How far a zone's highlights stand above its matte skin. Shine is white and skin reflects blue
 * least, so the blue channel shows it best.
 */
export function measureShine(skin: Skin): ZoneValues {
  const blue = skin.smooth(skin.face.blue);
  return measureZones(skin, [...T_ZONE, ...CHEEKS], (indices) => {
    const values = getPlaneValues(blue, selectUpperFace(indices));
    const [matte, highlight] = computeQuantiles(values, MATTE_QUANTILE, HIGHLIGHT_QUANTILE);
    return Math.log(CONTRAST_FLOOR + highlight - matte);
  });
}
