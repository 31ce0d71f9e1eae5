import type { ConcernKey, Confidence } from '../../common/skin-options.js';
import type { PhotoConditions } from '../quality/photo-conditions.js';

export interface ConfidenceInputs {
  conditions: PhotoConditions;
  tone: number;
  /** The weight of the concern's bare skin, from 0 to 1. */
  coverage: number;
}

const MIN_COVERAGE = 0.5;

const isSoft = ({ conditions }: ConfidenceInputs) => conditions.sharpness < 0.25;
const isSideLit = ({ conditions }: ConfidenceInputs) => conditions.sideLightStops > 0.55;
const isRedSaturated = ({ conditions }: ConfidenceInputs) => conditions.clippedRedShare > 0.1;
/** Melanin hides the colour of blood, and a saturated red channel does not record it. */
const isRedHidden = (inputs: ConfidenceInputs) => inputs.tone >= 5 || isRedSaturated(inputs);

/** The level for a good photo, which follows the metric's repeatability, and what lowers it. */
const RULES: Record<
  ConcernKey,
  { level: Confidence; isImpaired: (inputs: ConfidenceInputs) => boolean }
> = {
  acne: { level: 'medium', isImpaired: isRedHidden },
  spots: { level: 'medium', isImpaired: (inputs) => isSoft(inputs) || isRedSaturated(inputs) },
  redness: { level: 'medium', isImpaired: isRedHidden },
  wrinkles: { level: 'high', isImpaired: isSoft },
  pores: { level: 'high', isImpaired: isSoft },
  dehydration: { level: 'low', isImpaired: isSoft },
  dark_circles: { level: 'medium', isImpaired: isSideLit },
};

export function getConfidence(key: ConcernKey, inputs: ConfidenceInputs): Confidence {
  const { level, isImpaired } = RULES[key];
  if (inputs.coverage >= MIN_COVERAGE && !isImpaired(inputs)) return level;
  return level === 'high' ? 'medium' : 'low';
}
