import type { Zone } from '../../common/skin-options.js';
import type { Area } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';

/** A metric's uncalibrated value in each zone where it was measured. Higher is worse. */
export type ZoneValues = Partial<Record<Zone, number>>;

export const CHEEKS = ['left_cheek', 'right_cheek'] as const;
export const T_ZONE = ['forehead', 'nose'] as const;

/** Down to the base of the nose. Lower skin has stubble and the folds of a smile. */
export const UPPER_FACE: Area = { bottom: 46 };

/** Applies `measure` to the skin pixels of each of `zones` that is visible. `null` omits the zone. */
export function measureZones(
  skin: Skin,
  zones: readonly Zone[],
  measure: (indices: number[], zone: Zone) => number | null,
): ZoneValues {
  const values: ZoneValues = {};
  for (const name of zones) {
    const zone = skin.zones[name];
    const value = zone ? measure(zone.indices, name) : null;
    if (value !== null) values[name] = value;
  }
  return values;
}
