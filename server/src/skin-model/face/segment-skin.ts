import {
  blurPlane,
  createPlane,
  getPlaneValues,
  type Plane,
  subtractPlanes,
} from '../image/plane.js';
import { type Zone, ZONES } from '../skin-model.js';
import { computeMedian, computeQuantile } from '../statistics.js';
import { type AlignedFace, DETAIL_GRID, FACE_GRID } from './align-face.js';
import { getRegionIndices } from './regions.js';

export interface VisibleZone {
  /** The zone's skin pixels on the face grid. */
  indices: number[];
  /** The same area on the detail grid. */
  detailIndices: number[];
  /** The share of the zone that is skin, from 0 to 1. */
  visibleShare: number;
}

export interface Skin {
  face: AlignedFace;
  /** 1 on the skin pixels of the visible zones, and 0 elsewhere. */
  mask: Plane;
  /** Covered zones are absent. */
  zones: Partial<Record<Zone, VisibleZone>>;
  /** The median log luminance of the upper cheeks. */
  luminance: number;
}

/** Differences from the upper cheeks, in natural-log units. */
const MAX_DARKENING = 1.1;
const MAX_DESATURATED_DARKENING = 0.9;
const MARGIN_SIGMA = 1.5;
const MAX_NEARBY_NON_SKIN_SHARE = 0.08;
const MIN_VISIBLE_SHARE = 0.45;
/** Pixels this close to the grid's border are left out, so that filters need no bounds checks. */
const BORDER_MILLIMETERS = 6;

function findNonSkin(face: AlignedFace, cheekIndices: number[], cheekLuminance: number): Plane {
  const luminance = blurPlane(face.luminance, 1).data;
  const warmth = blurPlane(subtractPlanes(face.red, face.blue), 1.5);
  const cheekWarmth = computeMedian(getPlaneValues(warmth, cheekIndices));
  const nonSkin = createPlane(FACE_GRID);
  for (let index = 0; index < luminance.length; index++) {
    const darkening = cheekLuminance - luminance[index]!;
    const desaturation = Math.max(0, 1 - warmth.data[index]! / cheekWarmth);
    const isNonSkin =
      darkening > MAX_DARKENING ||
      (darkening + 1.5 * desaturation > MAX_DESATURATED_DARKENING && darkening > 0.2) ||
      warmth.data[index]! < -0.15;
    nonSkin.data[index] = isNonSkin ? 1 : 0;
  }
  return blurPlane(nonSkin, MARGIN_SIGMA);
}

function isInsideBorder(index: number): boolean {
  const [column, row] = [index % FACE_GRID.width, Math.floor(index / FACE_GRID.width)];
  const margin = Math.min(column, row, FACE_GRID.width - 1 - column, FACE_GRID.height - 1 - row);
  return margin >= BORDER_MILLIMETERS;
}

function getDetailIndices(indices: number[]): number[] {
  const detailIndices: number[] = [];
  for (const index of indices) {
    const corner =
      2 * (Math.floor(index / FACE_GRID.width) * DETAIL_GRID.width + (index % FACE_GRID.width));
    detailIndices.push(
      corner,
      corner + 1,
      corner + DETAIL_GRID.width,
      corner + DETAIL_GRID.width + 1,
    );
  }
  return detailIndices;
}

/** Finds the bare skin of each zone. */
export function segmentSkin(face: AlignedFace): Skin {
  const cheekIndices = getRegionIndices(face.landmarks, 'upperCheeks');
  const luminance = computeQuantile(getPlaneValues(face.luminance, cheekIndices), 0.5);
  const nonSkinShare = findNonSkin(face, cheekIndices, luminance).data;
  const skin: Skin = { face, mask: createPlane(FACE_GRID), zones: {}, luminance };
  for (const zone of ZONES) {
    const zoneIndices = getRegionIndices(face.landmarks, zone);
    const indices = zoneIndices.filter(
      (index) => nonSkinShare[index]! < MAX_NEARBY_NON_SKIN_SHARE && isInsideBorder(index),
    );
    const visibleShare = indices.length / Math.max(1, zoneIndices.length);
    if (visibleShare < MIN_VISIBLE_SHARE) continue;
    skin.zones[zone] = { indices, detailIndices: getDetailIndices(indices), visibleShare };
    for (const index of indices) skin.mask.data[index] = 1;
  }
  return skin;
}
