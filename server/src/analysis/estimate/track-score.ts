import { addVariance, combineGaussians, type Gaussian } from './gaussian.js';
import type { ScorePrior } from './score-priors.js';

/** One score in the photos of one analysis. */
export interface Observation {
  /** Days since any fixed instant. */
  day: number;
  /** Empty when no photo showed the score. */
  photos: Gaussian[];
}

export interface TrackedScore {
  estimate: Gaussian;
  /** The latest analysis showed a large change, which `estimate` does not include yet. */
  isUnconfirmed: boolean;
}

/** Photos, and what was known before them. */
interface Evidence {
  predicted: Gaussian;
  photos: Gaussian[];
}

interface FilterState extends TrackedScore {
  /** The latest analysis, which the next one may show to have been the start of a sudden change. */
  latest?: { predicted: Gaussian; observed: Gaussian };
}

/** Rounding can turn a step of this size into the 15 points that start a routine version. */
const LARGE_STEP = 14;
/** Each is a difference from the estimate, in points and in standard deviations. */
const THRESHOLDS = {
  /** One photo that a gradual change does not explain. */
  surprising: { points: 18, standardScore: 3 },
  /** One photo that the light does not explain either. */
  certain: { points: 30, standardScore: 3.5 },
  /** The mean of photos that agree. */
  confirmed: { points: 19, standardScore: 2.1 },
};
/** Two photos agree when the smaller change is at least this share of the larger one. */
const MIN_AGREEING_SHARE = 0.3;
/** The variance of a sudden change, such as a breakout. */
const SUDDEN_CHANGE_VARIANCE = 30 ** 2;

function exceeds(threshold: keyof typeof THRESHOLDS, { predicted, photos }: Evidence): boolean {
  const { points, standardScore } = THRESHOLDS[threshold];
  const observed = photos.reduce(combineGaussians);
  const noise = Math.sqrt(predicted.variance + observed.variance);
  return Math.abs(observed.mean - predicted.mean) >= Math.max(points, standardScore * noise);
}

function hasAgreeingPhotos({ predicted, photos }: Evidence): boolean {
  const changes = photos.map(({ mean }) => mean - predicted.mean);
  const largest = changes.reduce((left, right) =>
    Math.abs(right) > Math.abs(left) ? right : left,
  );
  return changes.filter((change) => change / largest >= MIN_AGREEING_SHARE).length >= 2;
}

function acceptSuddenChange({ predicted, photos }: Evidence): FilterState {
  const estimate = photos.reduce(combineGaussians, addVariance(predicted, SUDDEN_CHANGE_VARIANCE));
  return { estimate, isUnconfirmed: false };
}

/** `drift` is the variance that the true score has gained since the latest analysis. */
function updateScore(state: FilterState, photos: Gaussian[], drift: number): FilterState {
  const predicted = addVariance(state.estimate, drift);
  const observed = photos.reduce(combineGaussians);
  const current = { predicted, photos };
  if (observed.variance === 0) return acceptSuddenChange(current);

  const lastTwo = state.latest && {
    predicted: state.latest.predicted,
    photos: [addVariance(state.latest.observed, drift), observed],
  };
  for (const evidence of [lastTwo, current]) {
    if (evidence && hasAgreeingPhotos(evidence) && exceeds('confirmed', evidence)) {
      return acceptSuddenChange(evidence);
    }
  }
  // Certainty concerns the noise of the measurements alone, so it does not fade with time.
  if (exceeds('certain', { predicted: state.estimate, photos })) return acceptSuddenChange(current);

  const updated = combineGaussians(predicted, observed);
  const isLarge =
    Math.abs(updated.mean - predicted.mean) >= LARGE_STEP || exceeds('surprising', current);
  const isSupported =
    hasAgreeingPhotos(current) || (state.isUnconfirmed && !!lastTwo && hasAgreeingPhotos(lastTwo));
  const isUnconfirmed = isLarge && !isSupported;
  return {
    estimate: isUnconfirmed ? predicted : updated,
    isUnconfirmed,
    latest: { predicted, observed },
  };
}

/**
 * A Kalman filter over one score, with a gate: a large change counts only when it far exceeds the
 * noise or a second photo shows it. `observations` are ordered from the oldest.
 */
export function trackScore(prior: ScorePrior, observations: Observation[]): TrackedScore {
  const population = { mean: prior.mean, variance: prior.standardDeviation ** 2 };
  const [first, ...later] = observations.filter(({ photos }) => photos.length > 0);
  if (!first) return { estimate: population, isUnconfirmed: false };

  let state: FilterState = {
    estimate: first.photos.reduce(combineGaussians, population),
    isUnconfirmed: false,
  };
  let previousDay = first.day;
  for (const { day, photos } of later) {
    state = updateScore(state, photos, prior.dailyVariance * (day - previousDay));
    previousDay = day;
  }
  return state;
}
