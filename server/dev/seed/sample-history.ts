import type { NewAnalysis, StoredConcern } from '../../src/analysis/analysis.tables.js';
import { mapKeys } from '../../src/common/map-keys.js';
import {
  CONCERN_KEYS,
  type ConcernKey,
  SCORE_KEYS,
  type Zone,
} from '../../src/common/skin-options.js';
import { createFakeReading } from '../fake-skin-model.js';

/** Each zone's intensity, relative to the concern's severity. */
const ZONE_WEIGHTS: Record<ConcernKey, Partial<Record<Zone, number>>> = {
  acne: { forehead: 0.5, left_cheek: 1.25, right_cheek: 1, chin: 1.1 },
  spots: { left_cheek: 1, right_cheek: 1.1 },
  redness: { nose: 1.2, left_cheek: 0.9, right_cheek: 0.9 },
  wrinkles: { forehead: 1 },
  pores: { forehead: 0.9, nose: 1.3 },
  dehydration: { left_cheek: 1, right_cheek: 1 },
  dark_circles: { under_eye: 1 },
};

/** Half the width of every range, and the retake noise that goes with it, in points. */
const MARGIN = 6;
const NOISE = 10;

interface SampleReading {
  daysAgo: number;
  /** In São Paulo, as HH:mm. */
  time: string;
  source?: 'clinic';
  texture: number;
  oiliness: number;
  /** In the order of `CONCERN_KEYS`; `null` was not measured. */
  severities: (number | null)[];
}

/** Oily skin that clears over three months, with one setback. Oldest first. */
// prettier-ignore
export const SAMPLE_READINGS: SampleReading[] = [
  { daysAgo: 91, time: '07:40', texture: 52, oiliness: 74, severities: [68, 24, 31, 11, 48, 12, 26] },
  { daysAgo: 77, time: '08:05', texture: 54, oiliness: 72, severities: [65, 26, 29, 12, 46, 13, 28] },
  { daysAgo: 60, time: '07:55', texture: 60, oiliness: 67, severities: [49, 25, 24, 10, 43, 15, 27] },
  { daysAgo: 47, time: '19:20', texture: 58, oiliness: 69, severities: [63, 27, 27, 12, 44, 14, 29] },
  { daysAgo: 36, time: '14:30', texture: 63, oiliness: 64, severities: [52, 22, 20, null, 38, null, 30], source: 'clinic' },
  { daysAgo: 27, time: '08:10', texture: 66, oiliness: 61, severities: [47, 24, 18, 11, 38, 13, 27] },
  { daysAgo: 15, time: '07:45', texture: 68, oiliness: 56, severities: [49, 23, 17, 10, 35, 12, 25] },
  { daysAgo: 15, time: '21:15', texture: 67, oiliness: 62, severities: [51, 22, 19, 12, 37, 11, 29] },
  { daysAgo: 2, time: '08:00', texture: 73, oiliness: 55, severities: [31, 21, 14, 11, 29, 12, 26] },
];

function createConcern(key: ConcernKey, severity: number, isFromClinic: boolean): StoredConcern {
  if (isFromClinic) return { severity, confidence: null, zones: {} };
  const zones = Object.entries(ZONE_WEIGHTS[key]).map(([zone, weight]) => [
    zone,
    Math.round(severity * weight),
  ]);
  return { severity, confidence: 'medium', zones: Object.fromEntries(zones) };
}

export function toAnalysisColumns(reading: SampleReading): Omit<NewAnalysis, 'userId'> {
  const { source = 'app', texture, oiliness } = reading;
  const isFromClinic = source === 'clinic';
  const concerns = mapKeys(CONCERN_KEYS, (key) => {
    const severity = reading.severities[CONCERN_KEYS.indexOf(key)] ?? null;
    return severity === null ? null : createConcern(key, severity, isFromClinic);
  });
  const ranges = mapKeys(SCORE_KEYS, (key) => {
    const score = key === 'texture' || key === 'oiliness' ? reading[key] : concerns[key]?.severity;
    return score === undefined ? null : { low: score - MARGIN, high: score + MARGIN };
  });
  const traitSource = isFromClinic ? 'clinic' : 'answers';
  return {
    source,
    skinType: 'oily',
    skinTypeSource: traitSource,
    tone: 4,
    toneSource: traitSource,
    texture,
    oiliness,
    concerns,
    coveredZones: [],
    // The scores are invented, so they must not be compared with the real model's.
    ...(!isFromClinic && {
      modelVersion: createFakeReading().modelVersion,
      ranges,
      measurementNoise: mapKeys(SCORE_KEYS, () => NOISE),
    }),
  };
}
