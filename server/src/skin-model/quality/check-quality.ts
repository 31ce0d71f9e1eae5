import type { RgbImage } from '../image/rgb-image.js';
import type { RetakeReason } from '../skin-model.js';
import type { PhotoConditions } from './photo-conditions.js';

/** A frame is dark when fewer than 1% of its samples reach 80, which is white at -3.5 stops. */
const DARK_FRAME = { sample: 80, minBrighterShare: 0.01 };
/** A prime, so that the sampled values cover every channel and column. */
const FRAME_SAMPLE_STEP = 101;

const MAX_YAW_DEGREES = 20;
const MAX_PITCH_DEGREES = 28;
/** 85 pixels between the pupils: a phone held at about 70 cm. */
const MIN_PIXELS_PER_MILLIMETER = 1.35;
/**
 * In log luminance. Well-lit dark skin is as dark as badly lit light skin, so light is poor only
 * when both the white of the eyes and the skin's highlights are dim.
 */
const POOR_LIGHT = { eyeWhite: -2.15, highlight: -1.7 };
/** Red saturates first on light skin, but only the colour of marks and redness depend on it. */
const MAX_CLIPPED_GREEN_SHARE = 0.2;
const MIN_COLORFULNESS = 0.05;
/** Studio portraits with a deliberate key light reach 1.2. */
const MAX_SIDE_LIGHT_STOPS = 1.25;
const MIN_SHARPNESS = { fine: 0.175, coarse: 0.29 };
/** A face mask makes the cheeks neutral or blue while the forehead keeps the colour of skin. */
const FACE_MASK = { maxCheekWarmth: 0.15, minWarmthDifference: 0.3 };

/** Checked before detection, which would otherwise report a black photo as having no face. */
export function isFrameDark({ data }: RgbImage): boolean {
  let brighterCount = 0;
  for (let index = 0; index < data.length; index += FRAME_SAMPLE_STEP) {
    if (data[index]! >= DARK_FRAME.sample) brighterCount++;
  }
  return (brighterCount * FRAME_SAMPLE_STEP) / data.length < DARK_FRAME.minBrighterShare;
}

/** The first fault of the photo. A fault that can cause another one is checked before it. */
export function findRetakeReason(photo: PhotoConditions): RetakeReason | null {
  if (Math.abs(photo.yawDegrees) > MAX_YAW_DEGREES) return 'head_turned';
  if (Math.abs(photo.pitchDegrees) > MAX_PITCH_DEGREES) return 'head_turned';
  if (photo.pixelsPerMillimeter < MIN_PIXELS_PER_MILLIMETER) return 'too_far';
  if (
    photo.eyeWhite.luminance < POOR_LIGHT.eyeWhite &&
    photo.highlightLuminance < POOR_LIGHT.highlight
  ) {
    return 'poor_light';
  }
  if (photo.clippedGreenShare > MAX_CLIPPED_GREEN_SHARE) return 'overexposed';
  if (photo.colorfulness < MIN_COLORFULNESS) return 'black_and_white';
  if (photo.sideLightStops > MAX_SIDE_LIGHT_STOPS) return 'uneven_light';
  if (photo.sharpness < MIN_SHARPNESS.fine) return 'blurred';
  if (photo.coarseSharpness < MIN_SHARPNESS.coarse) return 'blurred';
  if (
    photo.cheekWarmth < FACE_MASK.maxCheekWarmth &&
    photo.foreheadWarmth - photo.cheekWarmth > FACE_MASK.minWarmthDifference
  ) {
    return 'face_covered';
  }
  return null;
}
