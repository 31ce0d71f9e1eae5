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
  /** A large change that only one photo has shown. It is not part of `estimate`. */
  unconfirmed: Gaussian | null;
}

/** The change, in points, that starts a routine version. */
const LARGE_CHANGE = 15;
/** In standard deviations: beyond the first, gradual change does not explain a reading. */
const SURPRISE_THRESHOLD = 2.5;
/** In standard deviations: beyond this, the light does not explain a reading either. */
const CERTAINTY_THRESHOLD = 4.5;
/** The variance of a sudden change, such as a breakout. */
const SUDDEN_CHANGE_VARIANCE = 30 ** 2;

function isLargeChange(predicted: Gaussian, observed: Gaussian): boolean {
  const change = Math.abs(observed.mean - predicted.mean);
  const isSurprising =
    change > SURPRISE_THRESHOLD * Math.sqrt(predicted.variance + observed.variance);
  const step = Math.abs(combineGaussians(predicted, observed).mean - predicted.mean);
  return step >= LARGE_CHANGE - 1 || (isSurprising && change >= LARGE_CHANGE);
}

/** Whether `photos` together show a large change, and two of them each show half of it. */
function isConfirmedChange(predicted: Gaussian, photos: Gaussian[]): boolean {
  const observed = photos.reduce(combineGaussians);
  const largestChange = photos
    .map(({ mean }) => mean - predicted.mean)
    .reduce((left, right) => (Math.abs(right) > Math.abs(left) ? right : left));
  const agreeingPhotos = photos.filter(({ mean }) => (mean - predicted.mean) / largestChange > 0.5);
  return agreeingPhotos.length >= 2 && isLargeChange(predicted, observed);
}

function updateScore(score: TrackedScore, photos: Gaussian[], drift: number): TrackedScore {
  const predicted = addVariance(score.estimate, drift);
  const observed = photos.reduce(combineGaussians);
  const acceptChange = (evidence: Gaussian) => ({
    estimate: combineGaussians(addVariance(predicted, SUDDEN_CHANGE_VARIANCE), evidence),
    unconfirmed: null,
  });

  if (observed.variance === 0) return acceptChange(observed);
  if (score.unconfirmed) {
    const evidence = [addVariance(score.unconfirmed, drift), observed];
    if (isConfirmedChange(predicted, evidence)) {
      return acceptChange(evidence.reduce(combineGaussians));
    }
  }
  if (!isLargeChange(predicted, observed)) {
    return { estimate: combineGaussians(predicted, observed), unconfirmed: null };
  }
  const noise = Math.sqrt(score.estimate.variance + observed.variance);
  const isCertain = Math.abs(observed.mean - predicted.mean) > CERTAINTY_THRESHOLD * noise;
  return isCertain || isConfirmedChange(predicted, photos)
    ? acceptChange(observed)
    : { estimate: predicted, unconfirmed: observed };
}

/**
 * A Kalman filter over one score, with a gate: a large change counts only when it far exceeds the
 * noise or a second photo shows it. `observations` are ordered from the oldest.
 */
export function trackScore(prior: ScorePrior, observations: Observation[]): TrackedScore {
  const population = { mean: prior.mean, variance: prior.standardDeviation ** 2 };
  const [first, ...later] = observations.filter(({ photos }) => photos.length > 0);
  if (!first) return { estimate: population, unconfirmed: null };

  let score: TrackedScore = {
    estimate: first.photos.reduce(combineGaussians, population),
    unconfirmed: null,
  };
  let previousDay = first.day;
  for (const { day, photos } of later) {
    score = updateScore(score, photos, prior.dailyVariance * (day - previousDay));
    previousDay = day;
  }
  return score;
}
