import type { Plane } from '../image/plane.js';

/** A line's direction and its normal, as column and row steps in pixels. */
export interface LineShape {
  along: readonly [number, number];
  across: readonly [number, number];
}

/**
 * Returns a function that gives the depth of the dark line through a pixel, or 0 without one.
 * A line must be darker than both of its sides at three points along it, which a dot, an edge
 * and noise are not.
 */
export function createLineDepthFilter(
  { width, data }: Plane,
  shapes: readonly LineShape[],
): (index: number) => number {
  const offsets = shapes.map(({ along, across }) => ({
    along: along[0] + along[1] * width,
    across: across[0] + across[1] * width,
  }));
  const getValleyDepth = (index: number, across: number) =>
    Math.min(data[index - across]!, data[index + across]!) - data[index]!;
  return (index) => {
    let maxDepth = 0;
    for (const { along, across } of offsets) {
      const depth = getValleyDepth(index, across);
      if (depth <= maxDepth) continue;
      const lineDepth = Math.min(
        depth,
        getValleyDepth(index - along, across),
        getValleyDepth(index + along, across),
      );
      maxDepth = Math.max(maxDepth, lineDepth);
    }
    return maxDepth;
  };
}
