import { DETAIL_GRID, FACE_GRID, getDetailIndices } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import { blurPlane, type Plane } from '../image/plane.js';
import { measureZones, type ZoneValues } from './zone-values.js';

interface LineShape {
  /** Index offsets: one pixel along the line, and from its centre to one of its sides. */
  along: number;
  across: number;
  /** In pixels. */
  halfLength: number;
}

const FOREHEAD_LINES: LineShape = { along: 1, across: 2 * FACE_GRID.width, halfLength: 16 };
const FROWN_LINES: LineShape = { along: FACE_GRID.width, across: 3, halfLength: 6 };
const EYE_LINES: LineShape = { along: 1, across: 2 * DETAIL_GRID.width, halfLength: 9 };
const SMOOTHING_SIGMA = 0.6;
/** A deeper line is a strand of hair or a frame. */
const MAX_DEPTH = 0.1;
/** Frown lines follow the expression more than forehead lines do. */
const FROWN_WEIGHT = 0.14;
/** The mean depths of unlined skin; they keep noise below them from moving the logarithm. */
const DEPTH_FLOORS = { forehead: 0.0008, eye: 0.0008 };

/**
 * The mean depth of lines of one shape. Averaging along the line first cancels pores, shine and
 * noise, which the light and the camera change far more than they change a wrinkle.
 */
function measureLineDepth({ data }: Plane, indices: ArrayLike<number>, shape: LineShape): number {
  const { along, across, halfLength } = shape;
  let sum = 0;
  for (let position = 0; position < indices.length; position++) {
    let firstSide = 0;
    let secondSide = 0;
    for (let step = -halfLength; step <= halfLength; step++) {
      const index = indices[position]! + step * along;
      const weight = (halfLength + 1 - Math.abs(step)) / (halfLength + 1) ** 2;
      firstSide += weight * (data[index - across]! - data[index]!);
      secondSide += weight * (data[index + across]! - data[index]!);
    }
    sum += Math.max(0, Math.min(firstSide, secondSide, MAX_DEPTH));
  }
  return sum / indices.length;
}

/** The mean depth of lines on the forehead, between the eyebrows and under the eyes. */
export function measureWrinkles(skin: Skin): ZoneValues {
  const { green, detail, regions } = skin.face;
  const measureForehead = (indices: number[]) => {
    const smoothGreen = blurPlane(green, SMOOTHING_SIGMA);
    const lineDepth = measureLineDepth(smoothGreen, indices, FOREHEAD_LINES);
    const frownDepth = measureLineDepth(smoothGreen, regions.glabella, FROWN_LINES);
    return Math.log(DEPTH_FLOORS.forehead + lineDepth + FROWN_WEIGHT * frownDepth);
  };
  const measureEyes = () =>
    Math.log(
      DEPTH_FLOORS.eye + measureLineDepth(detail, getDetailIndices(regions.eyeLines), EYE_LINES),
    );
  return {
    ...measureZones(skin, ['forehead'], measureForehead),
    ...measureZones(skin, ['under_eye'], measureEyes),
  };
}
