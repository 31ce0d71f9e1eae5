import type { Plane } from '../image/plane.js';

/** A line's direction and its normal, as column and row steps in pixels. */
export interface LineShape {
  along: readonly [number, number];
  across: readonly [number, number];
}

function getValleyDepth(data: Float32Array, index: number, across: number): number {
  return Math.min(data[index - across]!, data[index + across]!) - data[index]!;
}

/**
 * The mean, over the pixels at `indices`, of the depth of the darkest line through each, limited
 * to `maxDepth`. A line must be darker than both of its sides at three points along it, which a
 * dot, an edge and noise are not.
 */
export function measureLineDepth(
  { width, data }: Plane,
  indices: ArrayLike<number>,
  shapes: readonly LineShape[],
  maxDepth = Infinity,
): number {
  const alongOffsets = shapes.map(({ along }) => along[0] + along[1] * width);
  const acrossOffsets = shapes.map(({ across }) => across[0] + across[1] * width);
  let sum = 0;
  for (let position = 0; position < indices.length; position++) {
    const index = indices[position]!;
    let lineDepth = 0;
    for (let shapeIndex = 0; shapeIndex < shapes.length; shapeIndex++) {
      const across = acrossOffsets[shapeIndex]!;
      const centerDepth = getValleyDepth(data, index, across);
      if (centerDepth <= lineDepth) continue;
      const along = alongOffsets[shapeIndex]!;
      const endDepth = Math.min(
        getValleyDepth(data, index - along, across),
        getValleyDepth(data, index + along, across),
      );
      lineDepth = Math.max(lineDepth, Math.min(centerDepth, endDepth));
    }
    sum += Math.min(lineDepth, maxDepth);
  }
  return sum / Math.max(1, indices.length);
}
