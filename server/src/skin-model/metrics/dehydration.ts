import type { Skin } from '../face/segment-skin.js';
import { computeMean } from '../statistics.js';
import { createLineDepthFilter, type LineShape } from './line-depth.js';
import {
  averageDetailPixels,
  CHEEKS,
  measureZones,
  selectUpperFace,
  type ZoneValues,
} from './zone-values.js';

/** Diagonal and vertical, on the detail grid. Horizontal lines count as wrinkles. */
const FINE_LINES: LineShape[] = [
  { along: [3, 3], across: [2, -2] },
  { along: [3, -3], across: [2, 2] },
  { along: [0, 4], across: [2, 0] },
];
/** The mean depth on unlined skin; it keeps noise below it from moving the logarithm. */
const DEPTH_FLOOR = 0.0005;
/** Shine adds contrast to the skin's relief; this weight slightly more than cancels that. */
const SHINE_WEIGHT = 0.3;

/** A photo cannot show water content. This is an indirect sign: fine lines on skin without shine. */
export function measureDehydration(skin: Skin, shine: ZoneValues): ZoneValues {
  const getLineDepth = createLineDepthFilter(skin.face.detail, FINE_LINES);
  const meanShine = computeMean(Object.values(shine));
  return measureZones(skin, ['forehead', ...CHEEKS], (indices) => {
    const lineDepth = averageDetailPixels(selectUpperFace(indices), getLineDepth);
    return Math.log(DEPTH_FLOOR + lineDepth) - SHINE_WEIGHT * meanShine;
  });
}
