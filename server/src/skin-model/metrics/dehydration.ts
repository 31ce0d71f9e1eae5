import { getDetailIndices } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import { computeMean } from '../statistics.js';
import { type LineShape, measureLineDepth } from './line-depth.js';
import { CHEEKS, measureZones, selectUpperFace, type ZoneValues } from './zone-values.js';

/**
 * Every direction but the horizontal, whose lines count as wrinkles; on the detail grid. With
 * fewer directions, the lines between them are found in one photo and missed in the next.
 */
const FINE_LINES: LineShape[] = [
  { along: [4, 2], across: [1, -2] },
  { along: [2, 2], across: [2, -2] },
  { along: [2, 4], across: [2, -1] },
  { along: [0, 3], across: [2, 0] },
  { along: [2, -4], across: [2, 1] },
  { along: [2, -2], across: [2, 2] },
  { along: [4, -2], across: [1, 2] },
];
/** A deeper line is a fold or a strand of hair. */
const MAX_DEPTH = 0.04;
/** The mean depth on unlined skin; it keeps noise below it from moving the logarithm. */
const DEPTH_FLOOR = 0.001;
/** Shine adds contrast to the skin's relief; this weight cancels that. */
const SHINE_WEIGHT = 0.2;
/**
 * The shine of fully matte skin, which stands out more on darker skin. Less than this comes from
 * diffuse light, and is no sign of dehydration.
 */
const MATTE_SHINE = { intercept: -2.4, pigmentationSlope: 0.45 };

/** A photo cannot show water content. This is an indirect sign: fine lines on skin without shine. */
export function measureDehydration(
  skin: Skin,
  shine: ZoneValues,
  pigmentation: number,
): ZoneValues {
  const matteShine = MATTE_SHINE.intercept + MATTE_SHINE.pigmentationSlope * pigmentation;
  const meanShine = Math.max(matteShine, computeMean(Object.values(shine)));
  return measureZones(skin, ['forehead', ...CHEEKS], (indices) => {
    const lineDepth = measureLineDepth(
      skin.face.detail,
      getDetailIndices(selectUpperFace(indices)),
      FINE_LINES,
      MAX_DEPTH,
    );
    return Math.log(DEPTH_FLOOR + lineDepth) - SHINE_WEIGHT * meanShine;
  });
}
