import type { Confidence, ScoreKey } from '../../common/skin-options.js';
import { getLightHardness, getSkinDarkness } from '../quality/measure-light.js';
import type { PhotoConditions } from '../quality/photo-conditions.js';

/** The variance between one person's selfies rises by about a third from soft light to hard. */
const LIGHT_VARIANCE = { intercept: 0.8, hardnessSlope: 0.35 };
/** The zones of one photo share most of their error, so covered zones raise it little. */
const SHARED_VARIANCE_SHARE = 0.85;
const MIN_COVERAGE = 0.2;

/** The uncertainty of a score relative to a typical photo. `coverage` is its bare share, 0 to 1. */
export function getUncertaintyFactor(photo: PhotoConditions, coverage: number): number {
  const lightVariance =
    LIGHT_VARIANCE.intercept + LIGHT_VARIANCE.hardnessSlope * getLightHardness(photo);
  const coverageVariance =
    SHARED_VARIANCE_SHARE + (1 - SHARED_VARIANCE_SHARE) / Math.max(coverage, MIN_COVERAGE);
  return Math.sqrt(lightVariance * coverageVariance);
}

/** The level in a good photo, which follows how directly and repeatably the score is measured. */
const LEVELS: Record<ScoreKey, Confidence> = {
  acne: 'medium',
  spots: 'medium',
  redness: 'medium',
  wrinkles: 'high',
  pores: 'medium',
  dehydration: 'low',
  dark_circles: 'medium',
  texture: 'medium',
  oiliness: 'low',
};
const MIN_CONFIDENT_COVERAGE = 0.5;
const MAX_CONFIDENT_HARDNESS = 1;
/** From about tone 5, melanin hides the colour of blood. */
const MAX_DARKNESS_FOR_RED = 0.5;

export function getConfidence(key: ScoreKey, photo: PhotoConditions, coverage: number): Confidence {
  const isRedHidden =
    (key === 'acne' || key === 'redness') && getSkinDarkness(photo) > MAX_DARKNESS_FOR_RED;
  const isGoodPhoto =
    coverage >= MIN_CONFIDENT_COVERAGE && getLightHardness(photo) <= MAX_CONFIDENT_HARDNESS;
  if (isGoodPhoto && !isRedHidden) return LEVELS[key];
  return LEVELS[key] === 'high' ? 'medium' : 'low';
}
