import { getDetailIndices } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import { blurPlane } from '../image/plane.js';
import { type LineShape, measureLineDepth } from './line-depth.js';
import { measureZones, type ZoneValues } from './zone-values.js';

/** Near-horizontal lines, on the face grid. */
const FOREHEAD_LINES = [-1, 0, 1].map((rise): LineShape => ({ along: [3, rise], across: [0, 2] }));
/** Near-vertical and wider, on the face grid. */
const FROWN_LINES = [-1, 0, 1].map((run): LineShape => ({ along: [run, 3], across: [3, 0] }));
/** Horizontal and fanning out, on the detail grid. */
const EYE_LINES: LineShape[] = [
  ...[-1, 0, 1].map((rise): LineShape => ({ along: [4, rise], across: [0, 2] })),
  { along: [4, 3], across: [-1, 2] },
  { along: [4, -3], across: [1, 2] },
];
const FOREHEAD_SIGMA = 0.7;
const FROWN_SIGMA = 1.1;
/** A deeper line between the eyebrows is a strand of hair or a frame. */
const MAX_FROWN_DEPTH = 0.15;
/** The mean depths of unlined skin; they keep noise below them from moving the logarithm. */
const DEPTH_FLOORS = { forehead: 0.001, frown: 0.002, eye: 0.002 };

/** The mean depth of lines on the forehead, between the eyebrows and under the eyes. */
export function measureWrinkles(skin: Skin): ZoneValues {
  const { luminance, detail, regions } = skin.face;
  const measureForehead = (indices: number[]) => {
    const lineDepth = measureLineDepth(
      blurPlane(luminance, FOREHEAD_SIGMA),
      indices,
      FOREHEAD_LINES,
    );
    const frownDepth = measureLineDepth(
      blurPlane(luminance, FROWN_SIGMA),
      regions.glabella,
      FROWN_LINES,
      MAX_FROWN_DEPTH,
    );
    return Math.log(DEPTH_FLOORS.forehead + lineDepth) + Math.log(DEPTH_FLOORS.frown + frownDepth);
  };
  const measureEyes = () => {
    const lineDepth = measureLineDepth(detail, getDetailIndices(regions.eyeLines), EYE_LINES);
    // Doubled, to match the two terms of the forehead.
    return 2 * Math.log(DEPTH_FLOORS.eye + lineDepth);
  };
  return {
    ...measureZones(skin, ['forehead'], measureForehead),
    ...measureZones(skin, ['under_eye'], measureEyes),
  };
}
