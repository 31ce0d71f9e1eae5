import type { ScoreKey, SkinType } from '../../common/skin-options.js';

export interface ScorePrior {
  /**
   * The score's distribution over users, in points. It is wider than in any sample of healthy
   * skin, so that a first analysis does not understate a pronounced concern.
   */
  mean: number;
  standardDeviation: number;
  /** The variance that one person's true score gains per day, apart from sudden changes. */
  dailyVariance: number;
}

export const SCORE_PRIORS: Record<ScoreKey, ScorePrior> = {
  acne: { mean: 10, standardDeviation: 60, dailyVariance: 0.7 },
  spots: { mean: 15, standardDeviation: 30, dailyVariance: 0.15 },
  redness: { mean: 20, standardDeviation: 15, dailyVariance: 0.25 },
  wrinkles: { mean: 20, standardDeviation: 30, dailyVariance: 0.1 },
  pores: { mean: 20, standardDeviation: 35, dailyVariance: 0.15 },
  dehydration: { mean: 15, standardDeviation: 35, dailyVariance: 0.3 },
  dark_circles: { mean: 20, standardDeviation: 25, dailyVariance: 0.25 },
  texture: { mean: 80, standardDeviation: 35, dailyVariance: 0.15 },
  // The light decides most of a photo's shine, so one reading moves the estimate about halfway.
  oiliness: { mean: 35, standardDeviation: 16, dailyVariance: 0.25 },
};

export type BaseSkinType = Exclude<SkinType, 'sensitive'>;

/** The oiliness that the user's answers imply. */
export const ANSWERED_OILINESS: Record<BaseSkinType, number> = {
  dry: 12,
  normal: 30,
  combination: 50,
  oily: 72,
};
