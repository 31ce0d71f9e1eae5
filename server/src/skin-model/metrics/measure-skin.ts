import { getRegionIndices } from '../face/regions.js';
import type { Skin } from '../face/segment-skin.js';
import { blurPlane, createMaskedBlur, getPlaneValues, subtractPlanes } from '../image/plane.js';
import { type ScoreKey, type Zone, ZONES } from '../skin-model.js';
import { computeMedian, computeQuantile } from '../statistics.js';
import { createLineDepthFilter } from './line-depth.js';
import { averagePixels, CHEEKS, measureZones, T_ZONE, type ZoneValues } from './zone-values.js';

/** Everything that scoring needs; it holds no pixels. */
export interface RawMeasurements {
  /** Log luminance of the skin and of the white of the eyes. */
  skinLuminance: number;
  scleraLuminance: number;
  visibleShares: Partial<Record<Zone, number>>;
  values: Record<ScoreKey, ZoneValues>;
}

export function measureSkin(skin: Skin): RawMeasurements {
  const { face } = skin;
  const detail = blurPlane(face.detail, 0.8);
  const d = detail.data,
    w = detail.width;
  const band = subtractPlanes(detail, blurPlane(detail, 2));
  const near = createMaskedBlur(skin.mask, 1),
    far = createMaskedBlur(skin.mask, 4),
    wide = createMaskedBlur(skin.mask, 10);
  const erythema = subtractPlanes(face.red, face.green);
  const erythemaNear = near(erythema);
  const redBlobs = subtractPlanes(erythemaNear, far(erythema)).data;
  const darkBlobs = subtractPlanes(far(face.red), near(face.red)).data;
  const highlights = subtractPlanes(near(face.blue), wide(face.blue)).data;
  const wrinkle = createLineDepthFilter(blurPlane(face.luminance, 0.5), [
    { along: [3, 0], across: [0, 2] },
    { along: [3, 1], across: [0, 2] },
    { along: [3, -1], across: [0, 2] },
  ]);
  const fine = createLineDepthFilter(detail, [
    { along: [3, 3], across: [2, -2] },
    { along: [3, -3], across: [2, 2] },
    { along: [4, 0], across: [0, 2] },
    { along: [0, 4], across: [2, 0] },
  ]);
  const all = [...T_ZONE, ...CHEEKS, 'chin'] as const;
  const base = computeQuantile(
    getPlaneValues(
      erythemaNear,
      all.flatMap((zone) => skin.zones[zone]?.indices ?? []),
    ),
    0.2,
  );
  return {
    skinLuminance: skin.luminance,
    scleraLuminance: computeQuantile(
      getPlaneValues(face.detail, getRegionIndices(face.landmarks, 'eyes', face.detail)),
      0.9,
    ),
    visibleShares: measureZones(skin, ZONES, (zone) => zone.visibleShare),
    values: {
      acne: measureZones(skin, all, (z) =>
        Math.log(0.0005 + averagePixels(z.indices, (i) => Math.max(0, redBlobs[i]! - 0.04))),
      ),
      spots: measureZones(skin, all, (z) =>
        Math.log(0.001 + averagePixels(z.indices, (i) => Math.max(0, darkBlobs[i]! - 0.06))),
      ),
      redness: measureZones(
        skin,
        ['nose', ...CHEEKS],
        (z) => computeQuantile(getPlaneValues(erythemaNear, z.indices), 0.7) - base,
      ),
      wrinkles: measureZones(skin, ['forehead'], (z) =>
        Math.log(0.001 + averagePixels(z.indices, wrinkle)),
      ),
      pores: measureZones(skin, ['nose', ...CHEEKS], (z) =>
        Math.log(
          0.0003 +
            averagePixels(z.detailIndices, (i) =>
              Math.max(0, Math.min(d[i - 2]!, d[i + 2]!, d[i - 2 * w]!, d[i + 2 * w]!) - d[i]!),
            ),
        ),
      ),
      dehydration: measureZones(skin, CHEEKS, (z) =>
        Math.log(0.0005 + averagePixels(z.detailIndices, fine)),
      ),
      dark_circles: measureZones(
        skin,
        ['under_eye'],
        (z) => skin.luminance - computeMedian(getPlaneValues(face.luminance, z.indices)),
      ),
      texture: measureZones(skin, ['forehead', ...CHEEKS], (z) =>
        Math.log(0.002 + computeMedian(getPlaneValues(band, z.detailIndices).map(Math.abs))),
      ),
      oiliness: measureZones(skin, [...T_ZONE, ...CHEEKS], (z) =>
        Math.log(0.01 + averagePixels(z.indices, (i) => Math.max(0, highlights[i]!))),
      ),
    },
  };
}
