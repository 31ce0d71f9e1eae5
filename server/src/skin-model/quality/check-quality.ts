import type { RetakeReason } from '../skin-model.js';
import type { Frame } from './measure-frame.js';
import { getFaceContrast, getLightHardness, getSkinDarkness } from './measure-light.js';
import type { PhotoConditions } from './photo-conditions.js';

/** White at -3.5 stops. */
const MIN_BRIGHTEST_SAMPLE = 80;
const MAX_YAW_DEGREES = 20;
const MAX_PITCH_DEGREES = 28;
/** 85 pixels between the pupils: a phone held at about 70 cm. */
const MIN_PIXELS_PER_MILLIMETER = 1.35;
/**
 * Well-lit dark skin is as dark as badly lit light skin, so a face is dim only when both the white
 * of the eyes and the highlights are. Dark skin has no bright highlights to pass by, so its eyes
 * have a lower limit.
 */
const DIM_FACE = { eyeWhiteLevel: -1.8, darkSkinAllowance: 0.5, highlightLevel: -1.5 };
/** A dim face before a background this bright has the light behind it. */
const BACKLIGHT_SAMPLE = 235;
/** Glare from behind veils the face and lowers its contrast below this. */
const MIN_FACE_CONTRAST = 1.7;
const MAX_CLIPPED_SHARE = 0.4;
const MIN_COLORFULNESS = 0.05;
/** 1.25 stops. Studio portraits with a deliberate key light reach 1.2. */
const MAX_SIDE_SHADOW = 0.87;
const MAX_LIGHT_HARDNESS = 1.3;
const MIN_SHARPNESS = { fine: 0.175, coarse: 0.29 };
/**
 * The smoothest skin in a studio has -5. Shine adds 0.6 on dark skin, but the allowance is smaller,
 * so that matte dark skin is not rejected.
 */
const FILTERED_SKIN = { contrast: -5.5, darkSkinAllowance: 0.2 };
/** A face mask makes the cheeks neutral or blue while the forehead keeps the colour of skin. */
const FACE_MASK = { maxCheekWarmth: 0.15, minWarmthDifference: 0.3 };

/** Checked before detection, which would otherwise report a black photo as having no face. */
export function isFrameDark({ brightestSample }: Frame): boolean {
  return brightestSample < MIN_BRIGHTEST_SAMPLE;
}

function isFaceDim(photo: PhotoConditions): boolean {
  const minLevel = DIM_FACE.eyeWhiteLevel - DIM_FACE.darkSkinAllowance * getSkinDarkness(photo);
  return photo.eyeWhiteLevel < minLevel && photo.highlightLevel < DIM_FACE.highlightLevel;
}

function isFiltered(photo: PhotoConditions): boolean {
  const { contrast, darkSkinAllowance } = FILTERED_SKIN;
  return photo.skinContrast < contrast + darkSkinAllowance * getSkinDarkness(photo);
}

function hasFaceMask({ cheekWarmth, foreheadWarmth }: PhotoConditions): boolean {
  return (
    cheekWarmth < FACE_MASK.maxCheekWarmth &&
    foreheadWarmth - cheekWarmth > FACE_MASK.minWarmthDifference
  );
}

/** The first fault of the photo. A fault that can cause another one is checked before it. */
export function findRetakeReason(photo: PhotoConditions, frame: Frame): RetakeReason | null {
  if (Math.abs(photo.yawDegrees) > MAX_YAW_DEGREES) return 'head_turned';
  if (Math.abs(photo.pitchDegrees) > MAX_PITCH_DEGREES) return 'head_turned';
  if (isFaceDim(photo)) return frame.backgroundSample > BACKLIGHT_SAMPLE ? 'backlit' : 'poor_light';
  if (photo.pixelsPerMillimeter < MIN_PIXELS_PER_MILLIMETER) return 'too_far';
  if (photo.clippedShare > MAX_CLIPPED_SHARE) return 'overexposed';
  if (Math.hypot(photo.skinRedness, photo.skinYellowness) < MIN_COLORFULNESS) {
    return 'black_and_white';
  }
  if (hasFaceMask(photo)) return 'face_covered';
  if (photo.sideShadow > MAX_SIDE_SHADOW) return 'uneven_light';
  if (getLightHardness(photo) > MAX_LIGHT_HARDNESS) return 'uneven_light';
  if (photo.sharpness < MIN_SHARPNESS.fine) return 'blurred';
  if (photo.coarseSharpness < MIN_SHARPNESS.coarse) return 'blurred';
  if (getFaceContrast(photo) < MIN_FACE_CONTRAST) return 'backlit';
  return isFiltered(photo) ? 'filtered' : null;
}
