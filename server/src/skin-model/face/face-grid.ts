/**
 * The face grid is upright and has one pixel per millimetre of an average adult's face, so every
 * length and blur radius on it reads as millimetres. The detail grid has two pixels per millimetre.
 */
export const FACE_GRID = { width: 144, height: 184 };
export const DETAIL_GRID = { width: FACE_GRID.width * 2, height: FACE_GRID.height * 2 };
/** The position on the face grid of the point midway between the eyes. */
export const EYE_MIDPOINT = { x: 72, y: 66 };

/** A rectangle in millimetres from the point between the eyes. The offsets mirror it at the midline. */
export interface Area {
  top?: number;
  bottom?: number;
  minOffset?: number;
  maxOffset?: number;
}

export function isInArea(index: number, area: Area): boolean {
  const { top = -Infinity, bottom = Infinity, minOffset = 0, maxOffset = Infinity } = area;
  const y = Math.floor(index / FACE_GRID.width) + 0.5 - EYE_MIDPOINT.y;
  const offset = Math.abs((index % FACE_GRID.width) + 0.5 - EYE_MIDPOINT.x);
  return y > top && y < bottom && offset >= minOffset && offset < maxOffset;
}

/** The `indices` that lie in `area`, or all of them when none does. */
export function selectArea(indices: number[], area: Area): number[] {
  const selected = indices.filter((index) => isInArea(index, area));
  return selected.length > 0 ? selected : indices;
}

/** The first of the four detail-grid pixels that cover the face-grid pixel at `index`. */
export function getDetailIndex(index: number): number {
  return 4 * index - 2 * (index % FACE_GRID.width);
}

/** The detail-grid pixels that cover the face-grid pixels at `indices`. */
export function getDetailIndices(indices: readonly number[]): Int32Array {
  const detailIndices = new Int32Array(4 * indices.length);
  for (let position = 0; position < indices.length; position++) {
    const topLeft = getDetailIndex(indices[position]!);
    detailIndices[4 * position] = topLeft;
    detailIndices[4 * position + 1] = topLeft + 1;
    detailIndices[4 * position + 2] = topLeft + DETAIL_GRID.width;
    detailIndices[4 * position + 3] = topLeft + DETAIL_GRID.width + 1;
  }
  return detailIndices;
}
