import type { Skin, VisibleZone } from '../face/segment-skin.js';
import type { Zone } from '../skin-model.js';

/** A metric's uncalibrated value in each zone where it was measured. Higher is worse. */
export type ZoneValues = Partial<Record<Zone, number>>;

export const CHEEKS = ['left_cheek', 'right_cheek'] as const;
export const T_ZONE = ['forehead', 'nose'] as const;

/** Applies `measure` to those of `zones` that are visible. */
export function measureZones(
  skin: Skin,
  zones: readonly Zone[],
  measure: (zone: VisibleZone) => number,
): ZoneValues {
  const values: ZoneValues = {};
  for (const name of zones) {
    const zone = skin.zones[name];
    if (zone) values[name] = measure(zone);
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
