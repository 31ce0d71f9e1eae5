import type { SkinType } from '../skin-model.js';

/** Scores from 0 to 100. */
export interface SkinTypeScores {
  oiliness: number;
  cheekOiliness: number;
  redness: number;
  dehydration: number;
}

const MIN_SENSITIVE_REDNESS = 55;
const MIN_OILINESS = 35;
const MIN_DRY_DEHYDRATION = 45;

export function classifySkinType(scores: SkinTypeScores): SkinType {
  if (scores.redness >= MIN_SENSITIVE_REDNESS) return 'sensitive';
  if (scores.oiliness >= MIN_OILINESS) {
    return scores.cheekOiliness >= MIN_OILINESS ? 'oily' : 'combination';
  }
  return scores.dehydration >= MIN_DRY_DEHYDRATION ? 'dry' : 'normal';
}
