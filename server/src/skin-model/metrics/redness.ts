import type { Skin } from '../face/segment-skin.js';
import { createMaskedBlur, getPlaneValues, subtractPlanes } from '../image/plane.js';
import { computeQuantile } from '../statistics.js';
import { CHEEKS, measureZones, type ZoneValues } from './zone-values.js';

const FLUSH_SIGMA = 2;
const BASELINE_QUANTILE = 0.2;
const FLUSH_QUANTILE = 0.7;

/**
 * The log ratio of red to green in a zone, above that of the person's own least red skin. The
 * comparison cancels tone and white balance, so an evenly red face is not detected.
 */
export function measureRedness(skin: Skin): ZoneValues {
  const { red, green } = skin.face;
  const erythema = createMaskedBlur(skin.mask, FLUSH_SIGMA)(subtractPlanes(red, green));
  const baseline = computeQuantile(getPlaneValues(erythema, skin.indices), BASELINE_QUANTILE);
  return measureZones(
    skin,
    ['nose', ...CHEEKS],
    (indices) => computeQuantile(getPlaneValues(erythema, indices), FLUSH_QUANTILE) - baseline,
  );
}
