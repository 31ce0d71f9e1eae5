import { EYE_MIDPOINT, FACE_GRID } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import { getPlaneValues } from '../image/plane.js';
import { computeMedian, computeQuantile } from '../statistics.js';
import { measureZones, type ZoneValues } from './zone-values.js';

/** From the midline. Beyond the pupil, the skin is in the shadow of the face's curvature. */
const MAX_OFFSET_MILLIMETERS = 34;
const DARK_QUANTILE = 0.3;

/** How much darker than the face the inner under-eye skin is, in red, which shine changes least. */
export function measureDarkCircles(skin: Skin): ZoneValues {
  const { red, regions } = skin.face;
  return measureZones(skin, ['under_eye'], () => {
    const indices = regions.under_eye.filter(
      (index) =>
        Math.abs((index % FACE_GRID.width) + 0.5 - EYE_MIDPOINT.x) < MAX_OFFSET_MILLIMETERS,
    );
    const faceLevel = computeMedian(getPlaneValues(red, skin.indices));
    return faceLevel - computeQuantile(getPlaneValues(red, indices), DARK_QUANTILE);
  });
}
