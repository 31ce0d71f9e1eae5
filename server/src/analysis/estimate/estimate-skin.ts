import { millisecondsInDay } from 'date-fns/constants';
import { mapKeys } from '../../common/map-keys.js';
import {
  CONCERN_KEYS,
  type ConcernKey,
  type Confidence,
  CONFIDENCE_LEVELS,
  SCORE_KEYS,
  type ScoreKey,
  type Zone,
  ZONES,
} from '../../common/skin-options.js';
import type { Reading, ScoreReading } from '../../skin-model/skin-model.js';
import { clamp, computeMean } from '../../skin-model/statistics.js';
import { addVariance, combineGaussians, type Gaussian } from './gaussian.js';
import {
  type AnalysisTraits,
  resolveTraits,
  type SkinAnswers,
  type SkinTraits,
} from './resolve-traits.js';
import { ANSWERED_OILINESS, SCORE_PRIORS } from './score-priors.js';
import { trackScore } from './track-score.js';

export interface EarlierAnalysis extends AnalysisTraits {
  /** Empty for a clinic analysis, and for one that stored no readings. */
  readings: readonly Reading[];
}

export interface EstimateInput {
  createdAt: string;
  /** One reading per photo of this analysis, in the order of capture. */
  readings: readonly [Reading, ...Reading[]];
  /** The user's other analyses, in any order. */
  history: readonly EarlierAnalysis[];
  answers: SkinAnswers | null;
}

export interface ConcernEstimate {
  /** An integer from 0 (none) to 100. */
  severity: number;
  confidence: Confidence;
  /** Intensity from 0 to 100 in each zone where the concern was measured. */
  zones: Partial<Record<Zone, number>>;
}

export interface SkinEstimate extends SkinTraits {
  modelVersion: string;
  /** An integer from 0 to 100; 100 is the smoothest skin. */
  texture: number;
  oiliness: number;
  /** `null` when no photo of this analysis showed the concern. */
  concerns: Record<ConcernKey, ConcernEstimate | null>;
  /** The zones that every photo had covered, and the scores that every photo hid. */
  coveredZones: Zone[];
  hiddenScores: Reading['hiddenScores'];
  /** The 90% interval of each score; `null` where the concern is. */
  ranges: Record<ScoreKey, { low: number; high: number } | null>;
  /** The change of each score, in points, that 95% of retakes of unchanged skin stay within. */
  measurementNoise: Record<ScoreKey, number>;
  /** Concerns that keep their earlier severity until another photo confirms a large change. */
  unconfirmedConcerns: ConcernKey[];
}

const Z_SCORE_90_PERCENT = 1.645;
const Z_SCORE_95_PERCENT = 1.96;
const ANSWERED_OILINESS_VARIANCE = 8 ** 2;
/** The error that any number of one person's photos share: their camera and their rooms. */
const SHINE_BIAS_VARIANCE = 15 ** 2;

function toScore(points: number): number {
  return Math.round(clamp(points, 0, 100));
}

function getScoreReadings(readings: readonly Reading[], key: ScoreKey): ScoreReading[] {
  return readings.flatMap(({ scores }) => scores[key] ?? []);
}

function addOilinessAnswers(fromPhotos: Gaussian, answers: SkinAnswers | null): Gaussian {
  if (!answers?.baseSkinType || fromPhotos.variance === 0) return fromPhotos;
  return combineGaussians(addVariance(fromPhotos, SHINE_BIAS_VARIANCE), {
    mean: ANSWERED_OILINESS[answers.baseSkinType],
    variance: ANSWERED_OILINESS_VARIANCE,
  });
}

/** Zones keep the pattern of `photos`, at the level of `severity`. */
function describeConcern(severity: number, photos: ScoreReading[]): ConcernEstimate | null {
  if (photos.length === 0) return null;
  const zones = ZONES.flatMap((zone) => {
    const offsets = photos.flatMap(({ value, zones: { [zone]: intensity } }) =>
      intensity === undefined ? [] : intensity - value,
    );
    return offsets.length > 0 ? [[zone, toScore(severity + computeMean(offsets))]] : [];
  });
  const confidence = CONFIDENCE_LEVELS.findLast((level) =>
    photos.some((photo) => photo.confidence === level),
  )!;
  return { severity, confidence, zones: Object.fromEntries(zones) };
}

function getRange({ mean, variance }: Gaussian) {
  const margin = Z_SCORE_90_PERCENT * Math.sqrt(variance);
  return { low: toScore(mean - margin), high: toScore(mean + margin) };
}

/**
 * Combines the photos of one analysis with the user's earlier readings of the same model version.
 * It replays those readings, so an analysis that is absent from `history` has no effect.
 */
export function estimateSkin({
  createdAt,
  readings,
  history,
  answers,
}: EstimateInput): SkinEstimate {
  const { modelVersion } = readings.at(-1)!;
  const analyses = history
    .filter((analysis) => analysis.createdAt <= createdAt)
    .toSorted((left, right) => left.createdAt.localeCompare(right.createdAt))
    .map((analysis) => ({ createdAt: analysis.createdAt, readings: analysis.readings }))
    .concat({ createdAt, readings })
    .map((analysis) => ({
      day: Date.parse(analysis.createdAt) / millisecondsInDay,
      readings: analysis.readings.filter((reading) => reading.modelVersion === modelVersion),
    }));
  const scores = mapKeys(SCORE_KEYS, (key) => {
    const observations = analyses.map((analysis) => ({
      day: analysis.day,
      photos: getScoreReadings(analysis.readings, key).map(({ value, uncertainty }) => ({
        mean: value,
        variance: uncertainty ** 2,
      })),
    }));
    return trackScore(SCORE_PRIORS[key], observations);
  });
  scores.oiliness.estimate = addOilinessAnswers(scores.oiliness.estimate, answers);

  const currentReadings = analyses.at(-1)!.readings;
  const getScore = (key: ScoreKey) => toScore(scores[key].estimate.mean);
  const concerns = mapKeys(CONCERN_KEYS, (key) =>
    describeConcern(getScore(key), getScoreReadings(currentReadings, key)),
  );
  const hiddenKeys = SCORE_KEYS.filter((key) =>
    currentReadings.every(({ scores }) => !scores[key]),
  );
  return {
    ...resolveTraits(answers, history, readings[0]),
    modelVersion,
    texture: getScore('texture'),
    oiliness: getScore('oiliness'),
    concerns,
    coveredZones: ZONES.filter((zone) =>
      currentReadings.every(({ coveredZones }) => coveredZones.includes(zone)),
    ),
    hiddenScores: Object.fromEntries(
      hiddenKeys.flatMap((key) => {
        const reason = currentReadings.at(-1)!.hiddenScores[key];
        return reason ? [[key, reason]] : [];
      }),
    ),
    ranges: mapKeys(SCORE_KEYS, (key) =>
      key === 'texture' || key === 'oiliness' || concerns[key]
        ? getRange(scores[key].estimate)
        : null,
    ),
    measurementNoise: mapKeys(SCORE_KEYS, (key) =>
      Math.ceil(Z_SCORE_95_PERCENT * Math.sqrt(2 * scores[key].estimate.variance)),
    ),
    unconfirmedConcerns: CONCERN_KEYS.filter((key) => concerns[key] && scores[key].isUnconfirmed),
  };
}
