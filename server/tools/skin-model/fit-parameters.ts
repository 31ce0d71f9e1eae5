import { mapKeys } from '../../src/common/map-keys.js';
import { SCORE_KEYS, type ScoreKey, ZONES } from '../../src/common/skin-options.js';
import type { RawMeasurements } from '../../src/skin-model/metrics/measure-skin.js';
import { getSkinDarkness } from '../../src/skin-model/quality/measure-light.js';
import {
  correctZones,
  getDarkSkinFactor,
  toPoints,
} from '../../src/skin-model/scoring/compute-points.js';
import { getUncertaintyFactor } from '../../src/skin-model/scoring/confidence.js';
import { getCovariates, SCORE_COVARIATES } from '../../src/skin-model/scoring/covariates.js';
import { findHiddenReason } from '../../src/skin-model/scoring/hidden-scores.js';
import type { ModelParameters, ScoreParameters } from '../../src/skin-model/scoring/parameters.js';
import { getPigmentation } from '../../src/skin-model/scoring/tone.js';
import {
  computeMean,
  computeMedian,
  computeQuantiles,
  computeWeightedMean,
} from '../../src/skin-model/statistics.js';
import { getToneGroup, groupBySubject, isPortrait, selectOnePerSubject } from './dataset.js';
import { type MeasuredPhoto, selectCopies, selectOriginals } from './measure-dataset.js';
import { computeWithinVariance, fitSlopes, subtractMean } from './regression.js';

type Sample = MeasuredPhoto & { raw: RawMeasurements };

/** The points that the population's 10th and 90th percentiles get. */
const DEFAULT_ANCHORS = { low: 5, high: 40 };
const ANCHORS: Partial<Record<ScoreKey, typeof DEFAULT_ANCHORS>> = {
  // Indirect signs, which alone should not give typical skin a moderate concern.
  dark_circles: { low: 5, high: 35 },
  dehydration: { low: 5, high: 30 },
  // No concern, and typical skin has some.
  oiliness: { low: 15, high: 55 },
};
/** Marks have a true zero, and few calibration photos show many, so their scales are fixed. */
const MARK_GAINS: Partial<Record<ScoreKey, number>> = { acne: 40, spots: 95 };
/** The weight of a simulated camera effect in the regression; a real selfie has 1. */
const SIMULATED_WEIGHT = 0.5;
/** Skin without blemishes reads 0 in any light, and would hide how much a real count varies. */
const MIN_ACNE_POINTS_FOR_NOISE = 2;
const TONES = [1, 2, 3, 4, 5, 6];

function getCorrectedValue({ raw }: Sample, key: ScoreKey, parameters: ScoreParameters): number {
  return computeWeightedMean(correctZones(raw, key, parameters));
}

function getPoints(sample: Sample, key: ScoreKey, parameters: ScoreParameters): number {
  return toPoints(sample.raw, key, parameters, getCorrectedValue(sample, key, parameters));
}

function selectSelfies(samples: Sample[]): Sample[] {
  return selectOriginals(samples).filter(({ set }) => set === 'phone-selfies');
}

/** They share one camera and one light, whose effects would otherwise pass for the tone's. */
function selectToneLabelled(samples: Sample[]): Sample[] {
  return selectOriginals(samples).filter((sample) => isPortrait(sample) && sample.tone);
}

/** The slopes come from changes within a person, which differences between people cannot bias. */
function fitCovariateSlopes(samples: Sample[], key: ScoreKey, parameters: ScoreParameters) {
  const groups = [
    ...groupBySubject(selectSelfies(samples)).map((photos) => ({ photos, weight: 1 })),
    ...selectCopies(samples, 'camera').flatMap(({ original, copy }) =>
      original ? { photos: [original, copy], weight: SIMULATED_WEIGHT } : [],
    ),
  ];
  const getColumn = (getValue: (sample: Sample) => number) =>
    groups.flatMap(({ photos, weight }) =>
      subtractMean(photos.map(getValue)).map((value) => value * Math.sqrt(weight)),
    );
  return fitSlopes(
    SCORE_COVARIATES[key].map((_covariate, index) =>
      getColumn(({ raw }) => getCovariates(key, raw.conditions)[index]!),
    ),
    getColumn((sample) => getCorrectedValue(sample, key, parameters)),
  );
}

/** Gives tones 5-6 the same mean as tones 1-2. */
function fitDarkSkinOffset(samples: Sample[], key: ScoreKey, parameters: ScoreParameters): number {
  const getGap = (getValue: (sample: Sample) => number) => {
    const getMean = (group: string) =>
      computeMean(
        selectToneLabelled(samples)
          .filter((sample) => getToneGroup(sample) === group)
          .map(getValue),
      );
    return getMean('5-6') - getMean('1-2');
  };
  return (
    getGap((sample) => getCorrectedValue(sample, key, parameters)) /
    getGap(({ raw }) => getSkinDarkness(raw.conditions))
  );
}

/** Midway between the medians of the studio and of phones, which smooth the skin. */
function fitTypicalPoints(samples: Sample[], key: ScoreKey, parameters: ScoreParameters): number {
  const medians = [selectToneLabelled(samples), selectSelfies(samples)].map((photos) =>
    computeMedian(photos.map((sample) => getPoints(sample, key, parameters))),
  );
  return computeMean(medians);
}

/** Gives a painted feature the same mean rise on tones 5-6 as on tones 1-2. It never lowers the gain. */
function fitDarkSkinGain(samples: Sample[], key: ScoreKey, parameters: ScoreParameters): number {
  const trials = selectCopies(samples, 'feature').filter(
    ({ name, original }) => name === key && original,
  );
  const getRises = (group: string) =>
    trials
      .filter((trial) => getToneGroup(trial) === group)
      .map(({ original, copy }) => ({
        rise:
          getCorrectedValue(copy, key, parameters) - getCorrectedValue(original, key, parameters),
        darkness: getSkinDarkness(copy.raw.conditions),
      }));
  const [light, dark] = [getRises('1-2'), getRises('5-6')];
  const deficit =
    computeMean(light.map(({ rise }) => rise)) - computeMean(dark.map(({ rise }) => rise));
  return Math.max(0, deficit / computeMean(dark.map(({ rise, darkness }) => rise * darkness)));
}

function fitUncertainty(samples: Sample[], key: ScoreKey, parameters: ScoreParameters): number {
  const selfies = selectSelfies(samples);
  const points = groupBySubject(selfies)
    .map((photos) => photos.map((sample) => getPoints(sample, key, parameters)))
    .filter((values) => key !== 'acne' || computeMean(values) >= MIN_ACNE_POINTS_FOR_NOISE);
  const varianceFactors = selfies.map(({ raw }) => {
    const coverage = correctZones(raw, key, parameters).reduce(
      (sum, { weight }) => sum + weight,
      0,
    );
    return (
      (getUncertaintyFactor(raw.conditions, coverage) * getDarkSkinFactor(raw, parameters)) ** 2
    );
  });
  return Math.sqrt(computeWithinVariance(points) / computeMean(varianceFactors));
}

/** Each step uses the values that the earlier ones have fitted. */
function fitScore(allSamples: Sample[], key: ScoreKey): ScoreParameters {
  const samples = allSamples.filter(({ raw }) => !findHiddenReason(raw, key));
  const population = [...selectOnePerSubject(selectOriginals(samples)), ...selectSelfies(samples)];
  const markGain = MARK_GAINS[key];
  const parameters: ScoreParameters = {
    slopes: SCORE_COVARIATES[key].map(() => 0),
    darkSkinOffset: 0,
    zoneOffsets: {},
    gain: markGain ?? 1,
    typicalPoints: 0,
    darkSkinGain: 0,
    uncertainty: 0,
  };

  if (!markGain) {
    for (const zone of ZONES) {
      const values = population.flatMap(({ raw }) => raw.values[key][zone] ?? []);
      if (values.length > 0) parameters.zoneOffsets[zone] = computeMedian(values);
    }
    parameters.slopes = fitCovariateSlopes(samples, key, parameters);
    parameters.darkSkinOffset = fitDarkSkinOffset(samples, key, parameters);

    const values = population.map((sample) => getCorrectedValue(sample, key, parameters));
    const [low, high] = computeQuantiles(values, 0.1, 0.9);
    const anchors = ANCHORS[key] ?? DEFAULT_ANCHORS;
    parameters.gain = (anchors.high - anchors.low) / (high - low);
    for (const zone of ZONES.filter((zone) => zone in parameters.zoneOffsets)) {
      parameters.zoneOffsets[zone]! += low - anchors.low / parameters.gain;
    }
  }
  parameters.typicalPoints = fitTypicalPoints(samples, key, parameters);
  if (key !== 'acne') parameters.darkSkinGain = fitDarkSkinGain(samples, key, parameters);
  parameters.uncertainty = fitUncertainty(samples, key, parameters);
  return parameters;
}

/** Each boundary lies midway between the median pigmentations of two neighbouring tones. */
function fitToneBoundaries(samples: Sample[]): number[] {
  const medians = TONES.map((tone) => {
    const photos = selectToneLabelled(samples).filter((sample) => sample.tone === tone);
    if (photos.length === 0) throw new Error(`Calibration needs more subjects of tone ${tone}.`);
    return computeMedian(photos.map(({ raw }) => getPigmentation(raw.conditions)));
  });
  return medians.slice(1).map((median, index) => (median + medians[index]!) / 2);
}

export function fitParameters(photos: MeasuredPhoto[], version: string): ModelParameters {
  const samples = photos.filter((photo): photo is Sample => photo.raw !== undefined);
  if (selectSelfies(samples).length === 0) {
    throw new Error('Calibration needs a directory named phone-selfies.');
  }
  return {
    version,
    toneBoundaries: fitToneBoundaries(samples),
    scores: mapKeys(SCORE_KEYS, (key) => fitScore(samples, key)),
  };
}
