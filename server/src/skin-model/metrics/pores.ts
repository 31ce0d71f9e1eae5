import type { Skin } from '../face/segment-skin.js';
import {
  averageDetailPixels,
  CHEEKS,
  measureZones,
  selectUpperFace,
  type ZoneValues,
} from './zone-values.js';

/** The mean depth on the smoothest skin; it keeps noise below it from moving the logarithm. */
const DEPTH_FLOOR = 0.0002;

/** The mean depth of pits: points darker than all eight neighbours about 1 mm away. */
export function measurePores(skin: Skin): ZoneValues {
  const { data, width } = skin.face.detail;
  const offsets = [2, 2 * width - 2, 2 * width, 2 * width + 2];
  const getPitDepth = (index: number) => {
    let rim = Infinity;
    for (const offset of offsets) {
      rim = Math.min(rim, data[index - offset]!, data[index + offset]!);
      if (rim <= data[index]!) return 0;
    }
    return rim - data[index]!;
  };
  return measureZones(skin, ['nose', ...CHEEKS], (indices) =>
    Math.log(DEPTH_FLOOR + averageDetailPixels(selectUpperFace(indices), getPitDepth)),
  );
}
