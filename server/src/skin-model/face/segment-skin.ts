import { type Zone, ZONES } from '../../common/skin-options.js';
import {
  blurPlane,
  createMaskedBlur,
  createPlane,
  getPlaneValues,
  type Plane,
  subtractPlanes,
} from '../image/plane.js';
import { computeMedian, computeQuantile, computeRamp } from '../statistics.js';
import type { AlignedFace } from './align-face.js';
import { hasGlasses } from './detect-glasses.js';
import { FACE_GRID } from './face-grid.js';

export interface VisibleZone {
  /** The zone's skin pixels on the face grid. */
  indices: number[];
  /** From 0 for a zone that is almost covered to 1 for a bare one. */
  visibility: number;
}

export interface Skin {
  face: AlignedFace;
  /** Blurs a face-grid plane by 2 mm, without letting hair or eyes bleed into the skin. */
  smooth: (plane: Plane) => Plane;
  /** Covered zones are absent. */
  zones: Partial<Record<Zone, VisibleZone>>;
  /** The skin pixels of all visible zones. */
  indices: number[];
  /** The magnitude of log-green detail about 1 mm wide, on the face grid. */
  roughness: Plane;
}

// Every limit is relative to the person's own upper cheeks, so that none depends on the tone.
// Darkening and colour are differences of natural logarithms.
const MAX_DARKENING = 1.3;
/** Hair is rough and darker than the skin; shine is rough but brighter. */
const HAIR = { minRoughnessRatio: 2, minRoughness: 0.022, minDarkening: 0.15 };
/** Skin never reflects more blue than red, short of a strong colour cast. */
const MIN_RED_TO_BLUE = -0.2;
/** These two keep a margin of 2 mm around hair, and let a dark mark up to 5 mm wide stay skin. */
const MARGIN_SIGMA = 3;
const MAX_NEARBY_NON_SKIN_SHARE = 0.27;
const MIN_VISIBLE_SHARE = 0.4;
const ROUGHNESS_SIGMA = 2;
const SMOOTHING_SIGMA = 2;

function computeRoughness({ detail }: AlignedFace): Plane {
  const roughness = createPlane(FACE_GRID);
  const { data, width } = detail;
  for (let row = 1; row < roughness.height - 1; row++) {
    for (let column = 0; column < roughness.width; column++) {
      const center = 2 * (row * width + column);
      const surround =
        data[center - 2]! +
        data[center + 2]! +
        data[center - 2 * width]! +
        data[center + 2 * width]!;
      roughness.data[row * roughness.width + column] = Math.abs(data[center]! - surround / 4);
    }
  }
  return roughness;
}

function findBareSkin(face: AlignedFace, roughness: Plane): Plane {
  // Red is the channel that shine changes least.
  const red = blurPlane(face.red, 0.8);
  const redToBlue = subtractPlanes(face.red, face.blue).data;
  const localRoughness = blurPlane(roughness, ROUGHNESS_SIGMA);
  const cheekIndices = face.regions.upperCheeks;
  const cheekRed = computeQuantile(getPlaneValues(red, cheekIndices), 0.3);
  const cheekRoughness = computeMedian(getPlaneValues(localRoughness, cheekIndices));
  const hairRoughness = Math.max(HAIR.minRoughness, HAIR.minRoughnessRatio * cheekRoughness);

  // A lined dark circle is rough and dark too, and no hair grows there.
  for (const index of face.regions.eyeSockets) localRoughness.data[index] = 0;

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
    const zoneIndices = face.regions[zone];
    const indices = zoneIndices.filter((index) => mask.data[index] === 1);
    const visibility = computeRamp(indices.length / zoneIndices.length, MIN_VISIBLE_SHARE, 1);
    if (visibility > 0) zones[zone] = { indices, visibility };
  }
  const indices = Object.values(zones).reduce<number[]>(
    (all, zone) => all.concat(zone.indices),
    [],
  );
  return { face, smooth: createMaskedBlur(mask, SMOOTHING_SIGMA), zones, indices, roughness };
}
