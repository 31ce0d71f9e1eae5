import { EYE_MIDPOINT, FACE_GRID, getDetailIndex } from '../face/align-face.js';
import type { Skin } from '../face/segment-skin.js';
import type { Zone } from '../skin-model.js';

/** A metric's uncalibrated value in each zone where it was measured. Higher is worse. */
export type ZoneValues = Partial<Record<Zone, number>>;

export const CHEEKS = ['left_cheek', 'right_cheek'] as const;
export const T_ZONE = ['forehead', 'nose'] as const;

/** Applies `measure` to the skin pixels of each of `zones` that is visible. */
export function measureZones(
  skin: Skin,
  zones: readonly Zone[],
  measure: (indices: number[]) => number,
): ZoneValues {
  const values: ZoneValues = {};
  for (const name of zones) {
    const zone = skin.zones[name];
    if (zone) values[name] = measure(zone.indices);
  }
  return values;
}

export function averagePixels(
  indices: readonly number[],
  getValue: (index: number) => number,
): number {
  let sum = 0;
  for (const index of indices) sum += getValue(index);
  return sum / indices.length;
}

/** Averages over the detail-grid pixels that cover the face-grid pixels at `indices`. */
export function averageDetailPixels(
  indices: readonly number[],
  getValue: (detailIndex: number) => number,
): number {
  return averagePixels(indices, (index) => {
    const top = getDetailIndex(index);
    const bottom = top + 2 * FACE_GRID.width;
    return (getValue(top) + getValue(top + 1) + getValue(bottom) + getValue(bottom + 1)) / 4;
  });
}

/** The base of the nose, below the eyes. Lower skin has stubble and the folds of a smile. */
const UPPER_FACE_DEPTH_MILLIMETERS = 46;

export function selectUpperFace(indices: readonly number[]): number[] {
  const endIndex = (EYE_MIDPOINT.y + UPPER_FACE_DEPTH_MILLIMETERS) * FACE_GRID.width;
  const upperIndices = indices.filter((index) => index < endIndex);
  return upperIndices.length > 0 ? upperIndices : [...indices];
}
