/** `selection` is for choices, `light` for a completed step and `medium` for the shutter. */
export type HapticEffect = 'selection' | 'light' | 'medium' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
}
