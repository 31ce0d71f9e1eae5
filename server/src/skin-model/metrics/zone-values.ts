import type { Zone } from '../../common/skin-options.js';
import { EYE_MIDPOINT, FACE_GRID } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';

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

/** The base of the nose, below the eyes. Lower skin has stubble and the folds of a smile. */
const UPPER_FACE_DEPTH_MILLIMETERS = 46;

export function selectUpperFace(indices: readonly number[]): number[] {
  const endIndex = (EYE_MIDPOINT.y + UPPER_FACE_DEPTH_MILLIMETERS) * FACE_GRID.width;
  const upperIndices = indices.filter((index) => index < endIndex);
  return upperIndices.length > 0 ? upperIndices : [...indices];
}

/** The `indices` within `maxOffsetMillimeters` of the midline, or all of them when none is. */
export function selectCentralFace(indices: number[], maxOffsetMillimeters: number): number[] {
  const centralIndices = indices.filter(
    (index) => Math.abs((index % FACE_GRID.width) + 0.5 - EYE_MIDPOINT.x) < maxOffsetMillimeters,
  );
  return centralIndices.length > 0 ? centralIndices : indices;
}
