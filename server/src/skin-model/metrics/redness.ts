import type { Skin } from '../face/segment-skin.js';
import { getPlaneValues, subtractPlanes } from '../image/plane.js';
import { computeQuantile } from '../statistics.js';
import { CHEEKS, measureZones, type ZoneValues } from './zone-values.js';

/** Saturated highlights look less red than they are, which makes the rest look flushed. */
const MAX_CLIPPED_RED_SHARE = 0.25;
/** Above the highlights, which are the least red part of shiny skin. */
const BASELINE_QUANTILE = 0.35;
const FLUSH_QUANTILE = 0.7;

/**
 * The log ratio of red to green in a zone, above that of the person's own paler skin. The
 * comparison cancels tone and white balance, so an evenly red face is not detected.
 */
export function measureRedness(skin: Skin, clippedRedShare: number): ZoneValues {
  if (clippedRedShare > MAX_CLIPPED_RED_SHARE) return {};
  const { red, green } = skin.face;
  const erythema = skin.smooth(subtractPlanes(red, green));
  const baseline = computeQuantile(getPlaneValues(erythema, skin.indices), BASELINE_QUANTILE);
  return measureZones(
    skin,
    ['nose', ...CHEEKS],
    (indices) => computeQuantile(getPlaneValues(erythema, indices), FLUSH_QUANTILE) - baseline,
  );
}
