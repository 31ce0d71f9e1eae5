import { mapKeys } from '../../common/map-keys.js';
import { SCORE_KEYS, type ScoreKey, type Zone, ZONES } from '../../common/skin-options.js';
import type { RawMeasurements } from '../metrics/measure-skin.js';
import { CHEEKS, T_ZONE } from '../metrics/zone-values.js';
import type { Reading, ScoreReading } from '../skin-model.js';
import { computeMean, computeWeightedMean } from '../statistics.js';
import { correctZones, getDarkSkinFactor, toPoints } from './compute-points.js';
import { getConfidence, getUncertaintyFactor } from './confidence.js';
import { findHiddenReason } from './hidden-scores.js';
import type { ModelParameters, ScoreParameters } from './parameters.js';
import { classifySkinType } from './skin-type.js';
import { classifyTone } from './tone.js';

/** Scores equal points up to this value, and approach 100 above it. */
const LINEAR_RANGE_POINTS = 70;

function limitPoints(points: number): number {
  if (points <= LINEAR_RANGE_POINTS) return Math.round(Math.max(0, points));
  const headroom = 100 - LINEAR_RANGE_POINTS;
  return Math.round(100 - headroom * Math.exp((LINEAR_RANGE_POINTS - points) / headroom));
}

function readScore(raw: RawMeasurements, key: ScoreKey, parameters: ScoreParameters): ScoreReading {
  const toScore = (value: number) => {
    const score = limitPoints(toPoints(raw, key, parameters, value));
    return key === 'texture' ? 100 - score : score;
  };
  const zones = correctZones(raw, key, parameters);
  const coverage = zones.reduce((sum, { weight }) => sum + weight, 0);
  const uncertainty =
    parameters.uncertainty *
    getUncertaintyFactor(raw.conditions, coverage) *
    getDarkSkinFactor(raw, parameters);
  return {
    value: toScore(computeWeightedMean(zones)),
    uncertainty: Number(uncertainty.toFixed(1)),
    confidence: getConfidence(key, raw.conditions, coverage),
    zones: Object.fromEntries(zones.map(({ zone, value }) => [zone, toScore(value)])),
  };
}

function averageZones(score: ScoreReading | null, zones: readonly Zone[]): number | null {
  const values = zones.flatMap((zone) => score?.zones[zone] ?? []);
  return values.length > 0 ? computeMean(values) : null;
}

export function scoreMeasurements(raw: RawMeasurements, parameters: ModelParameters): Reading {
  const hiddenScores: Reading['hiddenScores'] = {};
  for (const key of SCORE_KEYS) {
    const reason = findHiddenReason(raw, key);
    if (reason) hiddenScores[key] = reason;
  }
  const scores = mapKeys(SCORE_KEYS, (key) =>
    hiddenScores[key] ? null : readScore(raw, key, parameters.scores[key]),
  );
  return {
    modelVersion: parameters.version,
    skinType: classifySkinType({
      tZoneOiliness: averageZones(scores.oiliness, T_ZONE),
      cheekOiliness: averageZones(scores.oiliness, CHEEKS),
      redness: scores.redness?.value ?? null,
      dehydration: scores.dehydration?.value ?? null,
    }),
    tone: classifyTone(raw.conditions, parameters.toneBoundaries),
    scores,
    hiddenScores,
    coveredZones: ZONES.filter((zone) => !(zone in raw.visibility)),
  };
}
