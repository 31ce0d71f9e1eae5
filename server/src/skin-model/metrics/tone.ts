import type { AlignedFace } from '../face/align-face.js';
import { getDetailIndices } from '../face/face-grid.js';
import type { Skin } from '../face/segment-skin.js';
import { averagePlane, getPlaneValues } from '../image/plane.js';
import { computeMean } from '../statistics.js';

/** The white of the eyes, the only neutral surface that every photo of a face contains. */
export interface EyeWhite {
  /** Log green, which equals log luminance on a neutral surface. */
  luminance: number;
  /** The log ratio of green to blue. */
  yellowness: number;
}

/** The brightest shares of the eye openings that give the luminance and the colour. */
const LUMINANCE_SHARE = 0.04;
const COLOR_SHARE = 0.15;
/** Eyes darker than the skin by more than this are closed or behind tinted lenses. */
const MAX_EYE_DARKENING = 0.4;
/**
 * The eye white also varies with the person and with the eyelids' shadow. Correcting exposure and
 * white balance by this share of it agreed better with tone labels than a full correction.
 */
const CORRECTION_STRENGTH = 0.6;
/** Melanin absorbs blue most, and yellowness separates the light tones better than luminance. */
const YELLOWNESS_WEIGHT = 2;

function measureYellowness({ green, blue }: AlignedFace, indices: number[]): number {
  return averagePlane(green, indices) - averagePlane(blue, indices);
}

export function measureEyeWhite(face: AlignedFace): EyeWhite {
  const { luminance, detail } = face;
  const indices = face.regions.eyes.toSorted(
    (left, right) => luminance.data[right]! - luminance.data[left]!,
  );
  if (indices.length === 0) return { luminance: -Infinity, yellowness: 0 };
  const detailValues = getPlaneValues(detail, getDetailIndices(indices)).sort();
  return {
    luminance: computeMean(
      detailValues.subarray(-Math.ceil(detailValues.length * LUMINANCE_SHARE)),
    ),
    yellowness: measureYellowness(face, indices.slice(0, Math.ceil(indices.length * COLOR_SHARE))),
  };
}

/** An index of pigmentation, from about 0.5 for the lightest skin to 2.5 for the darkest. */
export function measurePigmentation({ face, indices }: Skin, eyeWhite: EyeWhite): number {
  const luminance = averagePlane(face.luminance, indices);
  const whiteLuminance = Math.max(eyeWhite.luminance, luminance - MAX_EYE_DARKENING);
  const yellowness = measureYellowness(face, indices) - CORRECTION_STRENGTH * eyeWhite.yellowness;
  return CORRECTION_STRENGTH * whiteLuminance - luminance + YELLOWNESS_WEIGHT * yellowness;
}
