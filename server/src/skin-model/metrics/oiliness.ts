import { selectArea } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import { getPlaneValues } from '../image/plane.js';
import { computeMean, computeQuantile } from '../statistics.js';
import { CHEEKS, measureZones, UPPER_FACE, type ZoneValues } from './zone-values.js';

/** Further out, the cheek turns away and reflects the background. */
const FRONT_OF_FACE = { ...UPPER_FACE, maxOffset: 48 };
/** Above the shaded part of a zone, which changes with the pose and the expression. */
const MATTE_QUANTILE = 0.6;
const HIGHLIGHT_SHARE = 0.2;
/** The contrast that shading alone gives matte skin; it keeps noise from moving the logarithm. */
const CONTRAST_FLOOR = 0.1;

/**
 * How far a zone's highlights stand above its matte skin. Shine is white and skin reflects blue
 * least, so the blue channel shows it best.
 */
export function measureShine(skin: Skin): ZoneValues {
  const blue = skin.smooth(skin.face.blue);
  const measureHighlights = (indices: number[]) => {
    const values = getPlaneValues(blue, indices).sort();
    const highlight = computeMean(values.subarray(-Math.ceil(values.length * HIGHLIGHT_SHARE)));
    return Math.log(CONTRAST_FLOOR + highlight - computeQuantile(values, MATTE_QUANTILE));
  };
  return {
    ...measureZones(skin, ['forehead', ...CHEEKS], (indices) =>
      measureHighlights(selectArea(indices, FRONT_OF_FACE)),
    ),
    ...measureZones(skin, ['nose'], () => measureHighlights(skin.face.regions.noseWithTip)),
  };
}
