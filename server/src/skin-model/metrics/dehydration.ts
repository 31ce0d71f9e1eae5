import { getDetailIndices, selectArea } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import type { Plane } from '../image/plane.js';
import { CHEEKS, measureZones, UPPER_FACE, type ZoneValues } from './zone-values.js';

/**
 * Every direction but the horizontal, whose lines count as wrinkles, as column and row steps on
 * the detail grid. With fewer, the lines between them are found in one photo and missed in the next.
 */
const FINE_LINES = [
  { along: [4, 2], across: [1, -2] },
  { along: [2, 2], across: [2, -2] },
  { along: [2, 4], across: [2, -1] },
  { along: [0, 3], across: [2, 0] },
  { along: [2, -4], across: [2, 1] },
  { along: [2, -2], across: [2, 2] },
  { along: [4, -2], across: [1, 2] },
] as const;
/** A deeper line is a fold or a strand of hair. */
const MAX_DEPTH = 0.04;
/** The mean depth on unlined skin; it keeps noise below it from moving the logarithm. */
const DEPTH_FLOOR = 0.001;

function getValleyDepth(data: Float32Array, index: number, across: number): number {
  return Math.min(data[index - across]!, data[index + across]!) - data[index]!;
}

/**
 * The mean depth of the darkest line through each pixel. A line must be darker than both of its
 * sides at three points along it, which a dot, an edge and noise are not.
 */
function measureFineLineDepth({ width, data }: Plane, indices: Int32Array): number {
  const alongOffsets = FINE_LINES.map(({ along }) => along[0] + along[1] * width);
  const acrossOffsets = FINE_LINES.map(({ across }) => across[0] + across[1] * width);
  let sum = 0;
  for (const index of indices) {
    let lineDepth = 0;
    for (let direction = 0; direction < FINE_LINES.length; direction++) {
      const across = acrossOffsets[direction]!;
      const centerDepth = getValleyDepth(data, index, across);
      if (centerDepth <= lineDepth) continue;
      const along = alongOffsets[direction]!;
      const endDepth = Math.min(
        getValleyDepth(data, index - along, across),
        getValleyDepth(data, index + along, across),
      );
      lineDepth = Math.max(lineDepth, Math.min(centerDepth, endDepth));
    }
    sum += Math.min(lineDepth, MAX_DEPTH);
  }
  return sum / indices.length;
}

/** A photo cannot show water content. This is an indirect sign: a mesh of fine lines. */
export function measureDehydration(skin: Skin): ZoneValues {
  return measureZones(skin, ['forehead', ...CHEEKS], (indices) => {
    const detailIndices = getDetailIndices(selectArea(indices, UPPER_FACE));
    return Math.log(DEPTH_FLOOR + measureFineLineDepth(skin.face.detail, detailIndices));
  });
}
