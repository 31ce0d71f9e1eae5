import type { Analysis, Concern } from '@/api/analysis';
import { TEST_SESSION } from './accounts';

export function createConcern(overrides: Partial<Concern> = {}): Concern {
  return {
    key: 'acne',
    severity: 46,
    level: 'moderate',
    rank: 0,
    advice: 'Limpe com suavidade e não esprema.',
    confidence: 'medium',
    zones: [
      { zone: 'left_cheek', intensity: 58 },
      { zone: 'right_cheek', intensity: 46 },
      { zone: 'chin', intensity: 46 },
    ],
    ...overrides,
  };
}

type AnalysisOverrides = Partial<Omit<Analysis, 'severities' | 'ranges'>> & {
  severities?: Partial<Analysis['severities']>;
  ranges?: Partial<Analysis['ranges']>;
};

export function createAnalysis({
  severities,
  ranges,
  ...overrides
}: AnalysisOverrides = {}): Analysis {
  return {
    id: 'analysis-1',
    userId: TEST_SESSION.userId,
    createdAt: '2027-01-10T12:00:00.000Z',
    source: 'app',
    modelVersion: '1',
    skinType: 'combination',
    skinTypeSource: 'photo',
    tone: 4,
    toneSource: 'photo',
    texture: 72,
    oiliness: 58,
    concerns: [createConcern()],
    severities: {
      acne: 46,
      spots: 12,
      redness: 9,
      wrinkles: 6,
      pores: 14,
      dehydration: 10,
      dark_circles: 11,
      ...severities,
    },
    otherConcerns: [],
    ranges: {
      acne: { low: 38, high: 54 },
      spots: null,
      redness: null,
      wrinkles: null,
      pores: null,
      dehydration: null,
      dark_circles: null,
      texture: { low: 65, high: 79 },
      oiliness: null,
      ...ranges,
    },
    coveredZones: [],
    hiddenScores: [],
    unconfirmedConcerns: [],
    photoCount: 1,
    refinableUntil: null,
    mayBeMirrored: false,
    measurementNoise: {
      acne: 7,
      spots: 7,
      redness: 7,
      wrinkles: 7,
      pores: 7,
      dehydration: 7,
      dark_circles: 7,
      texture: 7,
      oiliness: 7,
    },
    ...overrides,
  };
}
