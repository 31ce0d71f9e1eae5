import type { RawMeasurements } from './metrics/measure-skin.js';
import { CHEEKS, T_ZONE, type ZoneValues } from './metrics/zone-values.js';
import type { ScoreParameters, ScoringParameters } from './parameters.js';
import {
  CONCERN_KEYS,
  type ConcernKey,
  type ConcernMeasurement,
  type Confidence,
  type ScoreKey,
  type SkinMeasurements,
  type SkinType,
  type Zone,
  ZONES,
} from './skin-model.js';
import { computeWeightedMean } from './statistics.js';

/** Scores are linear up to this value, and approach 100 above it. */
const LINEAR_RANGE_POINTS = 60;

export function getDarkness({ skinLuminance, scleraLuminance }: RawMeasurements): number {
  return 0.7 * scleraLuminance - skinLuminance;
}

export function calibrateZones(
  raw: RawMeasurements,
  key: ScoreKey,
  { gain, toneSlope, zoneOffsets }: ScoreParameters,
): ZoneValues {
  const points: ZoneValues = {};
  for (const zone of ZONES) {
    const [value, offset] = [raw.values[key][zone], zoneOffsets[zone]];
    if (value === undefined || offset === undefined) continue;
    points[zone] = gain * (value - toneSlope * getDarkness(raw) - offset);
  }
  return points;
}

/** NaN when none of `zones` was measured. */
export function averageZones(
  raw: RawMeasurements,
  values: ZoneValues,
  zones: readonly Zone[] = ZONES,
): number {
  return computeWeightedMean(
    zones
      .filter((zone) => zone in values)
      .map((zone) => ({ value: values[zone]!, weight: raw.visibleShares[zone]! })),
  );
}

function toScore(points: number): number {
  if (points <= LINEAR_RANGE_POINTS) return Math.round(Math.max(0, points));
  const headroom = 100 - LINEAR_RANGE_POINTS;
  return Math.round(100 - headroom * Math.exp((LINEAR_RANGE_POINTS - points) / headroom));
}

function getSkinType(
  tZoneShine: number,
  cheekShine: number,
  redness: number,
  dehydration: number,
): SkinType {
  if (redness >= 55) return 'sensitive';
  if (tZoneShine >= 40) return cheekShine >= 40 ? 'oily' : 'combination';
  return dehydration >= 55 ? 'dry' : 'normal';
}

export function scoreMeasurements(
  raw: RawMeasurements,
  parameters: ScoringParameters,
): SkinMeasurements {
  const getPoints = (key: ScoreKey) => calibrateZones(raw, key, parameters.scores[key]);
  const getScore = (key: ScoreKey, zones?: readonly Zone[]) =>
    toScore(averageZones(raw, getPoints(key), zones));
  const measureConcern = (key: ConcernKey): ConcernMeasurement | null => {
    const zones = Object.entries(getPoints(key)).map(([zone, points]) => [zone, toScore(points)]);
    const confidence: Confidence = key === 'dehydration' ? 'low' : 'medium';
    return zones.length === 0
      ? null
      : { severity: getScore(key), confidence, zones: Object.fromEntries(zones) };
  };
  return {
    modelVersion: parameters.version,
    skinType: getSkinType(
      getScore('oiliness', T_ZONE),
      getScore('oiliness', CHEEKS),
      getScore('redness'),
      getScore('dehydration'),
    ),
    tone: 1 + parameters.toneBoundaries.filter((boundary) => getDarkness(raw) >= boundary).length,
    texture: 100 - getScore('texture'),
    oiliness: getScore('oiliness'),
    concerns: Object.fromEntries(
      CONCERN_KEYS.map((key) => [key, measureConcern(key)]),
    ) as SkinMeasurements['concerns'],
    coveredZones: ZONES.filter((zone) => !(zone in raw.visibleShares)),
  };
}
