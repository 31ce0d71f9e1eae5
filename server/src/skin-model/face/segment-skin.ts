import { type Zone, ZONES } from '../../common/skin-options.js';
import {
  blurPlane,
  createMaskedBlur,
  createPlane,
  getLocalContrast,
  getPlaneMedian,
  getPlaneQuantile,
  type Plane,
  subtractPlanes,
} from '../image/plane.js';
import { computeRamp } from '../statistics.js';
import type { AlignedFace } from './align-face.js';
import { hasGlasses } from './detect-glasses.js';
import { EYE_MIDPOINT, FACE_GRID, getDetailIndex } from './face-grid.js';

export interface VisibleZone {
  /** The zone's skin pixels on the face grid. */
  indices: number[];
  /** From 0 for a zone that is almost covered to 1 for a bare one. */
  visibility: number;
}

export interface Skin {
  face: AlignedFace;
  /** 1 for bare skin and 0 for anything else, on the face grid. */
  mask: Plane;
  /** Blurs a face-grid plane by 2 mm, without letting hair or eyes bleed into the skin. */
  smooth: (plane: Plane) => Plane;
  /** Covered zones are absent. */
  zones: Partial<Record<Zone, VisibleZone>>;
}

// Every limit is relative to the person's own upper cheeks, so that none depends on the tone.
// Darkening and colour are differences of natural logarithms.
const MAX_DARKENING = 1.3;
/** Hair is rough and darker than the skin; shine is rough but brighter. */
const HAIR = { minRoughnessRatio: 2, minRoughness: 0.021, minDarkening: 0.15 };
/** A grey or fair beard is not dark. It is rough without being red, or less warm than the skin. */
const BEARD = {
  top: 42,
  minRoughnessRatio: 2.2,
  minRoughness: 0.015,
  maxAddedRedness: 0.03,
  grey: { minRoughnessRatio: 1.2, maxWarmthRatio: 0.62 },
};
/** A thin or pale frame is rough without being dark. */
const FRAME = { top: -25, bottom: 50, minRoughness: 0.038, weight: 2.5 };
/** Skin never reflects more blue than red, short of a strong colour cast. */
const MIN_WARMTH = -0.2;
/** These two keep a margin of 2 mm around hair, and let a dark mark up to 5 mm wide stay skin. */
const MARGIN_SIGMA = 3;
const MAX_NEARBY_NON_SKIN_SHARE = 0.27;
const MIN_VISIBLE_SHARE = 0.4;
const ROUGHNESS_SIGMA = 2;
const COLOR_SIGMA = 0.8;
const SMOOTHING_SIGMA = 2;

/** The face-grid index of the first pixel that lies `millimeters` below the eyes. */
function getRowStart(millimeters: number): number {
  return (EYE_MIDPOINT.y + millimeters) * FACE_GRID.width;
}

/** The magnitude of detail about 1 mm wide, on the face grid. */
function computeRoughness({ detail }: AlignedFace): Plane {
  const roughness = createPlane(FACE_GRID);
  for (let index = FACE_GRID.width; index < roughness.data.length - FACE_GRID.width; index++) {
    roughness.data[index] = getLocalContrast(detail, getDetailIndex(index), 2);
  }
  return roughness;
}

/** 1 for hair and for what is too dark or too blue for skin. */
function findNonSkin(face: AlignedFace, roughness: Plane): Plane {
  const { upperCheeks, nose, eyeSockets } = face.regions;
  // Red is the channel that shine changes least.
  const red = blurPlane(face.red, COLOR_SIGMA);
  const warmth = blurPlane(subtractPlanes(face.red, face.blue), COLOR_SIGMA);
  const redness = blurPlane(subtractPlanes(face.red, face.green), COLOR_SIGMA);
  const localRoughness = blurPlane(roughness, ROUGHNESS_SIGMA);
  const cheek = {
    red: getPlaneQuantile(red, upperCheeks, 0.3),
    warmth: getPlaneMedian(warmth, upperCheeks),
    redness: getPlaneMedian(redness, upperCheeks),
    roughness: getPlaneMedian(localRoughness, upperCheeks),
    // Below the median, which the rims of glasses raise.
    bareRoughness: getPlaneQuantile(localRoughness, upperCheeks.concat(nose), 0.35),
  };
  const hairRoughness = Math.max(HAIR.minRoughness, HAIR.minRoughnessRatio * cheek.roughness);
  const beardRoughness = Math.max(
    BEARD.minRoughness,
    BEARD.minRoughnessRatio * cheek.bareRoughness,
  );
  const isBeard = (index: number) =>
    (localRoughness.data[index]! > beardRoughness &&
      redness.data[index]! < cheek.redness + BEARD.maxAddedRedness) ||
    (localRoughness.data[index]! > BEARD.grey.minRoughnessRatio * cheek.bareRoughness &&
      warmth.data[index]! < BEARD.grey.maxWarmthRatio * cheek.warmth);

  // A lined dark circle is rough and dark too, and no hair grows there.
  for (const index of eyeSockets) localRoughness.data[index] = 0;

  const nonSkin = createPlane(FACE_GRID);
  const beardStart = getRowStart(BEARD.top);
  for (let index = 0; index < nonSkin.data.length; index++) {
    const darkening = cheek.red - red.data[index]!;
    if (
      darkening > MAX_DARKENING ||
      warmth.data[index]! < MIN_WARMTH ||
      (localRoughness.data[index]! > hairRoughness && darkening > HAIR.minDarkening) ||
      (index >= beardStart && isBeard(index))
    ) {
      nonSkin.data[index] = 1;
    }
  }
  return nonSkin;
}

function findBareSkin(face: AlignedFace, isWearingGlasses: boolean): Plane {
  const roughness = computeRoughness(face);
  const nonSkin = findNonSkin(face, roughness);
  if (isWearingGlasses) {
    for (let index = getRowStart(FRAME.top); index < getRowStart(FRAME.bottom); index++) {
      if (roughness.data[index]! > FRAME.minRoughness) nonSkin.data[index] = FRAME.weight;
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
  const isWearingGlasses = hasGlasses(face);
  const mask = findBareSkin(face, isWearingGlasses);
  const zones: Skin['zones'] = {};
  for (const zone of ZONES) {
    if (zone === 'under_eye' && isWearingGlasses) continue;
    const zoneIndices = face.regions[zone];
    const indices = zoneIndices.filter((index) => mask.data[index] === 1);
    const visibility = computeRamp(indices.length / zoneIndices.length, MIN_VISIBLE_SHARE, 1);
    if (visibility > 0) zones[zone] = { indices, visibility };
  }
  return { face, mask, smooth: createMaskedBlur(mask, SMOOTHING_SIGMA), zones };
}
