import { selectArea } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import { averagePlane } from '../image/plane.js';
import { measureZones, type ZoneValues } from './zone-values.js';

/** Beyond the pupil, the skin is in the shadow of the face's curvature. */
const INNER_FACE = { maxOffset: 34 };

/** How much darker the inner under-eye skin is than the cheek just below it. */
export function measureDarkCircles(skin: Skin): ZoneValues {
  const { green, regions } = skin.face;
  return measureZones(
    skin,
    ['under_eye'],
    () =>
      averagePlane(green, regions.belowTearTroughs) -
      averagePlane(green, selectArea(regions.tearTroughs, INNER_FACE)),
  );
}
