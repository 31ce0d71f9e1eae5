import type { ScoreKey, SkinType } from '../../common/skin-options.js';

export interface ScorePrior {
  /** The score's distribution over people, in points. */
  mean: number;
  standardDeviation: number;
  /** The variance that one person's true score gains per day, apart from sudden changes. */
  dailyVariance: number;
}

export const SCORE_PRIORS: Record<ScoreKey, ScorePrior> = {
  acne: { mean: 15, standardDeviation: 25, dailyVariance: 1 },
  spots: { mean: 20, standardDeviation: 20, dailyVariance: 0.5 },
  redness: { mean: 20, standardDeviation: 18, dailyVariance: 0.7 },
  wrinkles: { mean: 20, standardDeviation: 20, dailyVariance: 0.5 },
  pores: { mean: 20, standardDeviation: 16, dailyVariance: 0.5 },
  dehydration: { mean: 20, standardDeviation: 16, dailyVariance: 0.7 },
  dark_circles: { mean: 20, standardDeviation: 16, dailyVariance: 0.7 },
  texture: { mean: 80, standardDeviation: 16, dailyVariance: 0.5 },
  oiliness: { mean: 35, standardDeviation: 16, dailyVariance: 0.5 },
};

export type BaseSkinType = Exclude<SkinType, 'sensitive'>;

/** The oiliness that the user's answers imply. */
export const ANSWERED_OILINESS: Record<BaseSkinType, number> = {
  dry: 12,
  normal: 30,
  combination: 50,
  oily: 72,
};
