import {
  blurPlane,
  createPlane,
  getPlaneValues,
  type Plane,
  subtractPlanes,
} from '../image/plane.js';
import { type Zone, ZONES } from '../skin-model.js';
import { computeMedian, computeQuantile, computeRamp } from '../statistics.js';
import { type AlignedFace, FACE_GRID, getDetailIndex } from './align-face.js';
import { hasGlasses } from './detect-glasses.js';
import { getRegionIndices } from './regions.js';

export interface VisibleZone {
  /** The zone's skin pixels on the face grid. */
  indices: number[];
  /** From 0 for a zone that is almost covered to 1 for a bare one. */
  visibility: number;
}

export interface Skin {
  face: AlignedFace;
  /** 1 on bare skin and 0 elsewhere, on the face grid. It extends beyond the zones. */
  mask: Plane;
  /** Covered zones are absent. */
  zones: Partial<Record<Zone, VisibleZone>>;
  /** The skin pixels of all visible zones. */
  indices: number[];
  /** The magnitude of log-luminance detail about 1 mm wide, on the face grid. */
  roughness: Plane;
}

// Every limit is relative to the person's own upper cheeks, so that none depends on the tone.
// Darkening and colour are differences of natural logarithms.
const MAX_DARKENING = 1.3;
/** Hair is rough and darker than the skin; shine is rough but brighter. */
const HAIR = { minRoughnessRatio: 2, minRoughness: 0.022, minDarkening: 0.15 };
/** Skin never reflects more blue than red, short of a strong colour cast. */
const MIN_RED_TO_BLUE = -0.2;
/** Together these two keep a margin of about 2 mm around everything that is not skin. */
const MARGIN_SIGMA = 1.5;
const MAX_NEARBY_NON_SKIN_SHARE = 0.1;
const MIN_VISIBLE_SHARE = 0.4;

function computeRoughness({ detail }: AlignedFace): Plane {
  const roughness = createPlane(FACE_GRID);
  const { data, width } = detail;
  for (let index = FACE_GRID.width; index < roughness.data.length - 2 * FACE_GRID.width; index++) {
    const center = getDetailIndex(index);
    const surround =
      data[center - 2]! + data[center + 2]! + data[center - 2 * width]! + data[center + 2 * width]!;
    roughness.data[index] = Math.abs(data[center]! - surround / 4);
  }
  return roughness;
}

function findBareSkin(face: AlignedFace, roughness: Plane): Plane {
  // Red is the channel that shine changes least.
  const red = blurPlane(face.red, 1);
  const redToBlue = subtractPlanes(face.red, face.blue).data;
  const localRoughness = blurPlane(roughness, 2);
  const cheekIndices = getRegionIndices(face.landmarks, 'upperCheeks');
  const cheekRed = computeQuantile(getPlaneValues(red, cheekIndices), 0.3);
  const cheekRoughness = computeMedian(getPlaneValues(localRoughness, cheekIndices));
  const hairRoughness = Math.max(HAIR.minRoughness, HAIR.minRoughnessRatio * cheekRoughness);

  const nonSkin = createPlane(FACE_GRID);
  for (let index = 0; index < red.data.length; index++) {
    const darkening = cheekRed - red.data[index]!;
    const isHair = localRoughness.data[index]! > hairRoughness && darkening > HAIR.minDarkening;
    if (isHair || darkening > MAX_DARKENING || redToBlue[index]! < MIN_RED_TO_BLUE) {
      nonSkin.data[index] = 1;
    }
  }

  const mask = blurPlane(nonSkin, MARGIN_SIGMA);
  for (let index = 0; index < mask.data.length; index++) {
    mask.data[index] = mask.data[index]! < MAX_NEARBY_NON_SKIN_SHARE ? 1 : 0;
  }
  return mask;
}

/** Finds the bare skin of each zone. */
export function segmentSkin(face: AlignedFace): Skin {
  const roughness = computeRoughness(face);
  const mask = findBareSkin(face, roughness);
  const zones: Skin['zones'] = {};
  for (const zone of ZONES) {
    if (zone === 'under_eye' && hasGlasses(face)) continue;
    const zoneIndices = getRegionIndices(face.landmarks, zone);
    const indices = zoneIndices.filter((index) => mask.data[index] === 1);
    const visibility = computeRamp(indices.length / zoneIndices.length, MIN_VISIBLE_SHARE, 1);
    if (visibility > 0) zones[zone] = { indices, visibility };
  }
  const indices = Object.values(zones).reduce<number[]>(
    (all, zone) => all.concat(zone.indices),
    [],
  );
  return { face, mask, zones, indices, roughness };
}
