import { computeQuantile } from '../statistics.js';
import type { AlignedFace } from './align-face.js';
import { LANDMARKS } from './locate-landmarks.js';

// Lengths are in detail-grid pixels.
const SEARCH_ABOVE_NOSE_ROOT = 14;
const SEARCH_BELOW_NOSE_BRIDGE = 6;
const BRIDGE_HALF_WIDTH = 8;
/** Vertical tolerance, because the bridge of a frame is arched. */
const ARCH_OFFSETS = [-2, -1, 0, 1, 2];
/** The edge must span all but this share of the bridge's width. */
const MAX_GAP_SHARE = 0.2;
/** In log luminance. Bare noses reach 0.2, and a rimless frame 0.45. */
const MIN_EDGE_CONTRAST = 0.3;

/** Looks for the horizontal edge that the bridge of a pair of glasses draws across the nose. */
export function hasGlasses({ detail: { data, width }, landmarks }: AlignedFace): boolean {
  const root = landmarks[LANDMARKS.noseRoot]!;
  const firstColumn = Math.round(2 * root.x) - BRIDGE_HALF_WIDTH;
  const endRow = 2 * landmarks[LANDMARKS.noseBridge]!.y + SEARCH_BELOW_NOSE_BRIDGE;
  const getEdge = (index: number) => Math.abs(data[index - width]! - data[index + width]!);
  for (let row = Math.round(2 * root.y) - SEARCH_ABOVE_NOSE_ROOT; row < endRow; row++) {
    const edges = Array.from({ length: 2 * BRIDGE_HALF_WIDTH }, (_, column) =>
      Math.max(
        ...ARCH_OFFSETS.map((offset) => getEdge((row + offset) * width + firstColumn + column)),
      ),
    );
    if (computeQuantile(edges, MAX_GAP_SHARE) > MIN_EDGE_CONTRAST) return true;
  }
  return false;
}
