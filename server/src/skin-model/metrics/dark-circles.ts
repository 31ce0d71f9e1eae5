import type { Skin } from '../face/segment-skin.js';
import { averagePlane, getPlaneValues } from '../image/plane.js';
import { computeMedian } from '../statistics.js';
import {
  measureZones,
  selectCentralFace,
  selectUpperFace,
  type ZoneValues,
} from './zone-values.js';

/** From the midline. Beyond the pupil, the skin is in the shadow of the face's curvature. */
const MAX_OFFSET_MILLIMETERS = 34;

/** How much darker than the upper face the inner under-eye skin is, in green: red saturates early. */
export function measureDarkCircles(skin: Skin): ZoneValues {
  const { green, regions } = skin.face;
  return measureZones(skin, ['under_eye'], () => {
    const indices = selectCentralFace(regions.tearTroughs, MAX_OFFSET_MILLIMETERS);
    const faceLevel = computeMedian(getPlaneValues(green, selectUpperFace(skin.indices)));
    return faceLevel - averagePlane(green, indices);
  });
}
