import { EYE_MIDPOINT, FACE_GRID, isInArea } from '../face/face-grid.js';
import { CLIPPING_LEVEL } from '../face/log-planes.js';
import type { Skin } from '../face/segment-skin.js';
import {
  averagePlane,
  blurPlane,
  createPlane,
  getPlaneValues,
  subtractPlanes,
} from '../image/plane.js';
import { computeCovariance } from '../statistics.js';
import { CHEEKS, measureZones, type ZoneValues } from './zone-values.js';

/** Where a flush shows. The skin above and below this band is the baseline. */
const MID_FACE = { top: 14, bottom: 56 };
const FRONT_OF_CHEEKS = { top: 22, bottom: 48, minOffset: 24, maxOffset: 50 };
/** Melanin and warm light raise red over green together with green over blue; blood does not. */
const YELLOWNESS_WEIGHT = 0.5;
/** Added to the variance of the shading, so that an evenly lit face gets no correction. */
const MIN_SHADING_VARIANCE = 0.005;
/** These two keep the skin about 4 mm clear of the face's outline and features. */
const MARGIN_SIGMA = 3;
const MIN_NEARBY_SKIN_SHARE = 0.9;
const MIN_PIXEL_COUNT = 50;

/** All the bare skin of the face, which reaches beyond the zones. */
function findFaceSkin({ face: { regions }, mask, zones }: Skin): number[] {
  const inside = createPlane(FACE_GRID);
  for (const index of regions.outline) inside.data[index] = 1;
  for (const index of regions.features) inside.data[index] = 0;
  const nearbyShare = blurPlane(inside, MARGIN_SIGMA).data;
  return regions.outline
    .filter((index) => mask.data[index] === 1 && nearbyShare[index]! > MIN_NEARBY_SKIN_SHARE)
    .concat(zones.nose?.indices ?? []);
}

/**
 * How much redder the middle of the face is than the forehead and the jaw. Shade looks redder too,
 * through the tone curve and light bounced between skin, so the trend with brightness is removed.
 */
export function measureRedness(skin: Skin): ZoneValues {
  const { red, green, blue } = skin.face;
  const skinIndices = findFaceSkin(skin).filter((index) => red.data[index]! < CLIPPING_LEVEL);
  const baselineIndices = skinIndices.filter((index) => !isInArea(index, MID_FACE));
  if (baselineIndices.length < MIN_PIXEL_COUNT) return {};

  const shading = skin.smooth(red);
  const color = skin.smooth(
    subtractPlanes(subtractPlanes(red, green), subtractPlanes(green, blue), YELLOWNESS_WEIGHT),
  );
  const shadingValues = getPlaneValues(shading, skinIndices);
  const slope =
    computeCovariance(shadingValues, getPlaneValues(color, skinIndices)) /
    (computeCovariance(shadingValues, shadingValues) + MIN_SHADING_VARIANCE);
  const erythema = subtractPlanes(color, shading, slope);
  const baseline = averagePlane(erythema, baselineIndices);

  const cheekIndices = skinIndices.filter((index) => isInArea(index, FRONT_OF_CHEEKS));
  const isOnLeft = (index: number) => index % FACE_GRID.width >= EYE_MIDPOINT.x;
  return measureZones(skin, ['nose', ...CHEEKS], (zoneIndices, zone) => {
    const indices =
      zone === 'nose'
        ? zoneIndices.filter(
            (index) => isInArea(index, MID_FACE) && red.data[index]! < CLIPPING_LEVEL,
          )
        : cheekIndices.filter((index) => isOnLeft(index) === (zone === 'left_cheek'));
    return indices.length < MIN_PIXEL_COUNT ? null : averagePlane(erythema, indices) - baseline;
  });
}
