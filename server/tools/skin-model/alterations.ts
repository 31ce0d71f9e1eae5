import {
  FULL_STRENGTH_BLEMISH_COUNT,
  type SkinFeatures,
} from '../../dev/synthetic-face/skin-features.js';
import { mapKeys } from '../../src/common/map-keys.js';
import { SCORE_KEYS } from '../../src/common/skin-options.js';
import { paintFace } from './alter-photo.js';
import {
  CAMERA_EFFECTS,
  CAPTURE_EFFECTS,
  type Effect,
  REJECTED_EFFECTS,
} from './camera-effects.js';

/** The level that each count of blemishes per half face should reach. */
export const BLEMISH_GRADES = [
  { halfFaceCount: 3, level: 'mild' },
  { halfFaceCount: 12, level: 'moderate' },
  { halfFaceCount: 35, level: 'high' },
  { halfFaceCount: 60, level: 'high' },
] as const;

/** Real changes of the skin, and the number of analyses within which each should start a version. */
export const SKIN_CHANGES = [
  { key: 'acne', strength: 35 / FULL_STRENGTH_BLEMISH_COUNT, analysisCount: 1 },
  { key: 'spots', strength: 0.5, analysisCount: 2 },
  { key: 'wrinkles', strength: 0.5, analysisCount: 2 },
  { key: 'redness', strength: 0.5, analysisCount: 2 },
] as const;

function createPainter(features: SkinFeatures): Effect {
  return (face) => paintFace(face, features);
}

/** The altered copies that calibration and evaluation make of a photo, by kind and by name. */
export const ALTERATIONS = {
  camera: CAMERA_EFFECTS,
  capture: CAPTURE_EFFECTS,
  rejected: REJECTED_EFFECTS,
  feature: mapKeys(SCORE_KEYS, (key) => createPainter({ [key]: 1 })),
  blemishes: Object.fromEntries(
    BLEMISH_GRADES.map(({ halfFaceCount }) => [
      halfFaceCount,
      createPainter({ acne: (2 * halfFaceCount) / FULL_STRENGTH_BLEMISH_COUNT }),
    ]),
  ),
  skinChange: Object.fromEntries(
    SKIN_CHANGES.map(({ key, strength }) => [key, createPainter({ [key]: strength })]),
  ),
} satisfies Record<string, Record<string, Effect>>;

export type AlterationKind = keyof typeof ALTERATIONS;
