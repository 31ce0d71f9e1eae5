import { SCORE_KEYS, type ScoreKey, type Zone, ZONES } from '../../src/common/skin-options.js';
import type { RawMeasurements } from '../../src/skin-model/metrics/measure-skin.js';
import { calibrateZones, getCovariates } from '../../src/skin-model/scoring/calibrate-zones.js';
import type {
  ScoreParameters,
  ScoringParameters,
  ZoneParameters,
} from '../../src/skin-model/scoring/parameters.js';
import {
  computeMedian,
  computeQuantiles,
  computeWeightedMean,
} from '../../src/skin-model/statistics.js';
import { computeStandardDeviation, fitSlope, fitTwoSlopes } from './regression.js';

export interface CalibrationSubject {
  subjectId: string;
  tone?: number;
  portrait: RawMeasurements;
  /** The same person, smiling. */
  retake?: RawMeasurements;
  /** The portrait, blurred or reduced. */
  softenedCopies: RawMeasurements[];
}

/** The points that the calibration population's 10th and 90th percentiles get. */
const ANCHORS = { low: { quantile: 0.1, points: 5 }, high: { quantile: 0.9, points: 40 } };
/**
 * Few calibration photos show marks, so anchoring on them would give two blemishes 40 points.
 * With this gain instead, one blemish scores about 6 and ten score about 40.
 */
const MARK_GAIN = 40;
const TONES = [1, 2, 3, 4, 5, 6];

function getPhotos({ portrait, retake }: CalibrationSubject): RawMeasurements[] {
  return retake ? [portrait, retake] : [portrait];
}

/** The slopes come from changes within a person, which differences between people cannot bias. */
function fitZone(subjects: CalibrationSubject[], key: ScoreKey, zone: Zone): ZoneParameters | null {
  const getChange = (from: RawMeasurements, to: RawMeasurements | undefined) => {
    const [before, after] = [from.values[key][zone], to?.values[key][zone]];
    if (!to || before === undefined || after === undefined) return [];
    const [start, end] = [getCovariates(from), getCovariates(to)];
    return {
      value: after - before,
      sharpness: end.sharpness - start.sharpness,
      smile: end.smile - start.smile,
    };
  };
  const retakes = subjects.flatMap(({ portrait, retake }) => getChange(portrait, retake));
  if (retakes.length === 0) return null;
  const changes = retakes.concat(
    subjects.flatMap(({ portrait, softenedCopies }) =>
      softenedCopies.flatMap((copy) => getChange(portrait, copy)),
    ),
  );
  const [sharpnessSlope, smileSlope] = fitTwoSlopes(
    changes.map(({ sharpness }) => sharpness),
    changes.map(({ smile }) => smile),
    changes.map(({ value }) => value),
  );
  const correct = (value: number, covariates: { sharpness: number; smile: number }) =>
    value - sharpnessSlope * covariates.sharpness - smileSlope * covariates.smile;
  const correctedValues = subjects.flatMap(({ portrait }) => {
    const value = portrait.values[key][zone];
    return value === undefined ? [] : correct(value, getCovariates(portrait));
  });
  const retakeNoise = computeStandardDeviation(
    retakes.map((change) => correct(change.value, change)),
  );
  return {
    sharpnessSlope,
    smileSlope,
    offset: computeMedian(correctedValues),
    weight: 1 / retakeNoise ** 2,
  };
}

function fitScore(subjects: CalibrationSubject[], key: ScoreKey): ScoreParameters {
  const zones: ScoreParameters['zones'] = {};
  for (const zone of ZONES) {
    const parameters = fitZone(subjects, key, zone);
    if (parameters) zones[zone] = parameters;
  }
  const totalWeight = Object.values(zones).reduce((sum, { weight }) => sum + weight, 0);
  for (const zone of Object.values(zones)) zone.weight /= totalWeight;

  const getValues = (photos: RawMeasurements[], toneSlope: number) =>
    photos
      .map((raw) => ({
        tone: getCovariates(raw).tone,
        value: computeWeightedMean(calibrateZones(raw, key, { gain: 1, toneSlope, zones })),
      }))
      .filter(({ value }) => !Number.isNaN(value));

  // Only tone-labelled photos: they share one camera, whose effect would otherwise pass for tone's.
  const labelledPhotos = subjects.filter(({ tone }) => tone).flatMap(getPhotos);
  const labelled = getValues(labelledPhotos, 0);
  const toneSlope = fitSlope(
    labelled.map(({ tone }) => tone),
    labelled.map(({ value }) => value),
  );

  const population = getValues(
    subjects.map(({ portrait }) => portrait),
    toneSlope,
  );
  const [low, high] = computeQuantiles(
    population.map(({ value }) => value),
    ANCHORS.low.quantile,
    ANCHORS.high.quantile,
  );
  const gain = (ANCHORS.high.points - ANCHORS.low.points) / (high - low);
  for (const zone of Object.values(zones)) zone.offset += low - ANCHORS.low.points / gain;
  return { gain, toneSlope, zones };
}

/** Marks have a true zero and need no correction, and zones count by their typical area. */
function createMarkScore(): ScoreParameters {
  const createZone = (weight: number) => ({ sharpnessSlope: 0, smileSlope: 0, offset: 0, weight });
  const zones = {
    forehead: createZone(0.35),
    left_cheek: createZone(0.25),
    right_cheek: createZone(0.25),
    chin: createZone(0.15),
  };
  return { gain: MARK_GAIN, toneSlope: 0, zones };
}

/** Each boundary lies midway between the median pigmentations of two neighbouring tones. */
function fitToneBoundaries(subjects: CalibrationSubject[]): number[] {
  const medians = TONES.map((tone) => {
    const values = subjects
      .filter((subject) => subject.tone === tone)
      .flatMap(getPhotos)
      .map(({ pigmentation }) => pigmentation);
    if (values.length === 0) throw new Error(`Calibration needs more subjects of tone ${tone}.`);
    return computeMedian(values);
  });
  return medians.slice(1).map((median, index) => (median + medians[index]!) / 2);
}

export function fitParameters(subjects: CalibrationSubject[], version: string): ScoringParameters {
  if (!subjects.some(({ retake }) => retake)) {
    throw new Error('Calibration needs subjects with both a neutral and a smiling photo.');
  }
  const scores = SCORE_KEYS.map((key) => [
    key,
    key === 'acne' || key === 'spots' ? createMarkScore() : fitScore(subjects, key),
  ]);
  return {
    version,
    toneBoundaries: fitToneBoundaries(subjects),
    scores: Object.fromEntries(scores) as ScoringParameters['scores'],
  };
}
