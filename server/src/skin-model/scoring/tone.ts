import type { PhotoConditions } from '../quality/photo-conditions.js';

/** Eyes that exceed the skin's level by less than this are closed, shaded or behind tinted lenses. */
const MIN_EYE_WHITE_CONTRAST = 0.1;
/**
 * The eye white also varies with the person and with the eyelids' shadow. Correcting exposure and
 * white balance by this share of it agrees better with tone labels than a full correction.
 */
const CORRECTION_STRENGTH = 0.6;
/** Melanin absorbs blue most, and yellowness separates the light tones better than brightness. */
const YELLOWNESS_WEIGHT = 2;

/** An index from about 0.5 for the lightest skin to 2.5 for the darkest. It only guesses the tone. */
export function getPigmentation(photo: PhotoConditions): number {
  const whiteLevel = Math.max(photo.eyeWhiteLevel, photo.skinLevel + MIN_EYE_WHITE_CONTRAST);
  const yellowness = photo.skinYellowness - CORRECTION_STRENGTH * photo.eyeWhiteYellowness;
  return CORRECTION_STRENGTH * whiteLevel - photo.skinLevel + YELLOWNESS_WEIGHT * yellowness;
}

export function classifyTone(photo: PhotoConditions, boundaries: number[]): number {
  const pigmentation = getPigmentation(photo);
  return 1 + boundaries.filter((boundary) => pigmentation >= boundary).length;
}
