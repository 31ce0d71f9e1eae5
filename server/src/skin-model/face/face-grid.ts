/**
 * The face grid is upright and has one pixel per millimetre of an average adult's face, so every
 * length and blur radius on it reads as millimetres. The detail grid has two pixels per millimetre.
 */
export const FACE_GRID = { width: 144, height: 184 };
export const DETAIL_GRID = { width: FACE_GRID.width * 2, height: FACE_GRID.height * 2 };
/** The position on the face grid of the point midway between the eyes. */
export const EYE_MIDPOINT = { x: 72, y: 66 };

/** The detail-grid pixels that cover the face-grid pixels at `indices`. */
export function getDetailIndices(indices: readonly number[]): Int32Array {
  const detailIndices = new Int32Array(4 * indices.length);
  for (let position = 0; position < indices.length; position++) {
    const topLeft = 4 * indices[position]! - 2 * (indices[position]! % FACE_GRID.width);
    detailIndices[4 * position] = topLeft;
    detailIndices[4 * position + 1] = topLeft + 1;
    detailIndices[4 * position + 2] = topLeft + DETAIL_GRID.width;
    detailIndices[4 * position + 3] = topLeft + DETAIL_GRID.width + 1;
  }
  return detailIndices;
}
