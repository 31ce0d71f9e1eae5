import { getDetailIndices, selectArea } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import type { Plane } from '../image/plane.js';
import { CHEEKS, measureZones, UPPER_FACE, type ZoneValues } from './zone-values.js';

/** The mean depth on the smoothest skin; it keeps noise below it from moving the logarithm. */
const DEPTH_FLOOR = 0.0004;

/** The mean depth of pits: points darker than each opposite pair of points about 1 mm away. */
function measurePitDepth({ data, width }: Plane, detailIndices: Int32Array): number {
  const offsets = [2, 2 * width - 2, 2 * width, 2 * width + 2];
  let sum = 0;
  for (const index of detailIndices) {
    let darkestPair = Infinity;
    for (const offset of offsets) {
      darkestPair = Math.min(darkestPair, (data[index - offset]! + data[index + offset]!) / 2);
    }
    sum += Math.max(0, darkestPair - data[index]!);
  }
  return sum / detailIndices.length;
}

export function measurePores(skin: Skin): ZoneValues {
  return measureZones(skin, ['nose', ...CHEEKS], (indices) => {
    const detailIndices = getDetailIndices(selectArea(indices, UPPER_FACE));
    return Math.log(DEPTH_FLOOR + measurePitDepth(skin.face.detail, detailIndices));
  });
}
