import type { Plane } from '../image/plane.js';
import { clamp } from '../statistics.js';
import type { AlignedFace } from './align-face.js';
import { EYE_MIDPOINT } from './face-grid.js';
import { LANDMARKS } from './locate-landmarks.js';

/** In millimetres from the root of the nose. */
const BRIDGE_SEARCH = { top: -7, bottom: 13, left: -6, right: 6 };
/** In millimetres from the point between the eyes. */
const RIM_SEARCHES = [
  { top: 15, bottom: 45, left: -46, right: -18 },
  { top: 15, bottom: 45, left: 18, right: 46 },
];
const LINE_HALF_WIDTH_PIXELS = 3;
/** In log green. The limit keeps a short, dark feature from outweighing a gap in the line. */
const MAX_CONTRAST = 0.3;
/** Deep creases reach 0.15 on the nose and 0.19 on both cheeks. */
const MIN_MEAN_CONTRAST = { bridge: 0.19, rim: 0.22 };

/** How much darker or brighter a pixel is than both the one above and the one below it. */
function getLineContrast({ data, width }: Plane, index: number): number {
  const above = data[index]! - data[index - LINE_HALF_WIDTH_PIXELS * width]!;
  const below = data[index]! - data[index + LINE_HALF_WIDTH_PIXELS * width]!;
  return clamp(Math.max(Math.min(above, below), Math.min(-above, -below)), 0, MAX_CONTRAST);
}

/** The mean contrast of the strongest line that crosses `search` from left to right. */
function traceLine(detail: Plane, origin: { x: number; y: number }, search: typeof BRIDGE_SEARCH) {
  const topLeft =
    Math.round(2 * (origin.y + search.top)) * detail.width +
    Math.round(2 * (origin.x + search.left));
  const columnCount = 2 * (search.right - search.left);
  let sums = Array.from({ length: 2 * (search.bottom - search.top) }, () => 0);
  for (let column = 0; column < columnCount; column++) {
    sums = sums.map(
      (sum, row, previous) =>
        Math.max(
          previous[Math.max(row - 1, 0)]!,
          sum,
          previous[Math.min(row + 1, previous.length - 1)]!,
        ) + getLineContrast(detail, topLeft + row * detail.width + column),
    );
  }
  return Math.max(...sums) / columnCount;
}

/** Looks for a frame's bridge on the nose, or its lower rims on both cheeks. A shadow is no line. */
export function hasGlasses({ detail, landmarks }: AlignedFace): boolean {
  return (
    traceLine(detail, landmarks[LANDMARKS.noseRoot]!, BRIDGE_SEARCH) > MIN_MEAN_CONTRAST.bridge ||
    RIM_SEARCHES.every((search) => traceLine(detail, EYE_MIDPOINT, search) > MIN_MEAN_CONTRAST.rim)
  );
}
