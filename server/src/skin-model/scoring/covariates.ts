import type { ScoreKey } from '../../common/skin-options.js';
import { getFaceContrast } from '../quality/measure-light.js';
import type { PhotoConditions } from '../quality/photo-conditions.js';
import { clamp } from '../statistics.js';

/**
 * What moves a metric although the skin is the same. Each is limited to the range that calibration
 * covers, and none follows the exposure.
 */
const COVARIATES = {
  /** The steepness of the camera's tone curve, and the depth of the shadows. */
  contrast: (photo: PhotoConditions) => clamp(getFaceContrast(photo), 2, 5.5),
  /** Sharpening raises it; denoising and a soft lens lower it. */
  fineDetail: (photo: PhotoConditions) =>
    clamp(photo.eyeFineContrast - photo.eyeCoarseContrast, -1.9, -1.05),
  /** Direct light, which makes highlights and shows relief. */
  highlights: (photo: PhotoConditions) =>
    Math.log(clamp(photo.highlightLevel - photo.skinLevel, 0.15, 1.5)),
  /** The brow shades the root of the nose as it does the eyes, but that skin has no dark circle. */
  browShadow: (photo: PhotoConditions) => clamp(photo.browShadow, -0.3, 1.3),
};

export type CovariateKey = keyof typeof COVARIATES;

export const SCORE_COVARIATES: Record<ScoreKey, CovariateKey[]> = {
  acne: [],
  spots: [],
  redness: [],
  wrinkles: ['contrast'],
  pores: ['contrast', 'fineDetail'],
  dehydration: ['contrast', 'fineDetail'],
  dark_circles: ['browShadow'],
  texture: ['contrast', 'fineDetail', 'highlights'],
  oiliness: ['contrast'],
};

/** The values of a score's covariates, in the order of {@link SCORE_COVARIATES}. */
export function getCovariates(key: ScoreKey, photo: PhotoConditions): number[] {
  return SCORE_COVARIATES[key].map((covariateKey) => COVARIATES[covariateKey](photo));
}
