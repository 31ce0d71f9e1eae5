import type { SkinType } from '../../common/skin-options.js';

/** Scores from 0 to 100; `null` when not measured. */
export interface SkinTypeScores {
  tZoneOiliness: number | null;
  cheekOiliness: number | null;
  redness: number | null;
  dehydration: number | null;
}

const MIN_SENSITIVE_REDNESS = 55;
const MIN_OILINESS = 35;
const MIN_DRY_DEHYDRATION = 30;

function isAtLeast(score: number | null, threshold: number): boolean {
  return score !== null && score >= threshold;
}

/** The forehead and nose decide on shine, because a smile changes the highlights of the cheeks. */
export function classifySkinType(scores: SkinTypeScores): SkinType {
  if (isAtLeast(scores.redness, MIN_SENSITIVE_REDNESS)) return 'sensitive';
  if (isAtLeast(scores.tZoneOiliness, MIN_OILINESS)) {
    return isAtLeast(scores.cheekOiliness, MIN_OILINESS) ? 'oily' : 'combination';
  }
  return isAtLeast(scores.dehydration, MIN_DRY_DEHYDRATION) ? 'dry' : 'normal';
}
