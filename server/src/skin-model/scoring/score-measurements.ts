import { mapKeys } from '../../common/map-keys.js';
import { SCORE_KEYS, type ScoreKey, type Zone, ZONES } from '../../common/skin-options.js';
import type { RawMeasurements } from '../metrics/measure-skin.js';
import { CHEEKS, T_ZONE } from '../metrics/zone-values.js';
import type { Reading, ScoreReading } from '../skin-model.js';
import { computeWeightedMean } from '../statistics.js';
import { calibrateZones, type ZonePoints } from './calibrate-zones.js';
import { getConfidence } from './confidence.js';
import type { ScoringParameters } from './parameters.js';
import { classifySkinType } from './skin-type.js';

/** Scores equal points up to this value, and approach 100 above it. */
const LINEAR_RANGE_POINTS = 60;

/** The standard deviation between one person's phone selfies, in points. */
const UNCERTAINTIES: Record<ScoreKey, number> = {
  acne: 4.5,
  spots: 4.5,
  redness: 9,
  wrinkles: 9,
  pores: 8,
  dehydration: 8,
  dark_circles: 16,
  texture: 9,
  oiliness: 20,
};

function toScore(points: number): number {
  if (points <= LINEAR_RANGE_POINTS) return Math.round(Math.max(0, points));
  const headroom = 100 - LINEAR_RANGE_POINTS;
  return Math.round(100 - headroom * Math.exp((LINEAR_RANGE_POINTS - points) / headroom));
}

function combineZones(zones: ZonePoints[]): number {
  return toScore(computeWeightedMean(zones));
}

export function scoreMeasurements(raw: RawMeasurements, parameters: ScoringParameters): Reading {
  const getZones = (key: ScoreKey) => calibrateZones(raw, key, parameters.scores[key]);
  const tone =
    1 + parameters.toneBoundaries.filter((boundary) => raw.pigmentation >= boundary).length;

  const scores = mapKeys(SCORE_KEYS, (key): ScoreReading | null => {
    const zones = getZones(key);
    if (zones.length === 0) return null;
    const coverage = zones.reduce((sum, { weight }) => sum + weight, 0);
    const orient = (score: number) => (key === 'texture' ? 100 - score : score);
    return {
      value: orient(combineZones(zones)),
      uncertainty: UNCERTAINTIES[key],
      confidence:
        key === 'texture' || key === 'oiliness'
          ? 'low'
          : getConfidence(key, { conditions: raw.conditions, tone, coverage }),
      zones: Object.fromEntries(zones.map(({ zone, value }) => [zone, orient(toScore(value))])),
    };
  });

  const scoreZones = (key: ScoreKey, selection: readonly Zone[] = ZONES) => {
    const zones = getZones(key).filter(({ zone }) => selection.includes(zone));
    return zones.length > 0 ? combineZones(zones) : null;
  };

  return {
    modelVersion: parameters.version,
    skinType: classifySkinType({
      tZoneOiliness: scoreZones('oiliness', T_ZONE),
      cheekOiliness: scoreZones('oiliness', CHEEKS),
      redness: scoreZones('redness'),
      dehydration: scoreZones('dehydration'),
    }),
    tone,
    scores,
    hiddenScores: Object.fromEntries(
      SCORE_KEYS.filter((key) => !scores[key]).map((key) => [
        key,
        key === 'redness' ? 'bright_light' : 'covered',
      ]),
    ),
    coveredZones: ZONES.filter((zone) => !(zone in raw.visibility)),
  };
}
