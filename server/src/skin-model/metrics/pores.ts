import { getDetailIndices } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import type { Plane } from '../image/plane.js';
import { CHEEKS, measureZones, selectUpperFace, type ZoneValues } from './zone-values.js';

/** The mean depth on the smoothest skin; it keeps noise below it from moving the logarithm. */
const DEPTH_FLOOR = 0.0002;

/** The mean depth of pits: points darker than all eight neighbours about 1 mm away. */
function measurePitDepth({ data, width }: Plane, detailIndices: Int32Array): number {
  const offsets = [2, 2 * width - 2, 2 * width, 2 * width + 2];
  let sum = 0;
  for (const index of detailIndices) {
    let depth = Infinity;
    for (let position = 0; position < offsets.length && depth > 0; position++) {
      const offset = offsets[position]!;
      depth = Math.min(
        depth,
        Math.min(data[index - offset]!, data[index + offset]!) - data[index]!,
      );
    }
    if (depth > 0) sum += depth;
  }
  return sum / detailIndices.length;
}

export function measurePores(skin: Skin): ZoneValues {
  return measureZones(skin, ['nose', ...CHEEKS], (indices) => {
    const detailIndices = getDetailIndices(selectUpperFace(indices));
    return Math.log(DEPTH_FLOOR + measurePitDepth(skin.face.detail, detailIndices));
  });
}
