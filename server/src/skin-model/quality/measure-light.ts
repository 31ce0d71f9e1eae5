import type { AlignedFace } from '../face/align-face.js';
import { FACE_GRID, getDetailIndices } from '../face/face-grid.js';
import { LANDMARKS } from '../face/locate-landmarks.js';
import { CLIPPING_LEVEL } from '../face/log-planes.js';
import { averagePlane, getPlaneMedian, getPlaneValues } from '../image/plane.js';
import {
  clamp,
  computeMean,
  computeQuantile,
  computeQuantiles,
  computeRamp,
} from '../statistics.js';

/** Levels are log values of green, and every other unit is a difference of log values. */
export interface Light {
  skinLevel: number;
  highlightLevel: number;
  /** The white of the eyes is the only neutral surface that every photo of a face contains. */
  eyeWhiteLevel: number;
  /** The level of the pupils and lashes, which glare from behind raises. */
  blackLevel: number;
  /** The range of the shading over the front of the face, in red, which shine changes least. */
  shadingRange: number;
  /** The difference between the cheeks. */
  sideShadow: number;
  /** Under light from above, the shadow of the brow on the nose, and of the nose on the lip. */
  browShadow: number;
  noseShadow: number;
  /** The share of the skin where red is clipped. */
  clippedShare: number;
  /** The skin's red over green, and its green over blue. */
  skinRedness: number;
  skinYellowness: number;
  eyeWhiteYellowness: number;
  /** Red over blue. */
  cheekWarmth: number;
  foreheadWarmth: number;
}

const HIGHLIGHT_QUANTILE = 0.98;
const BLACK_QUANTILE = 0.05;
/** The brightest shares of the eye openings that give the level and the colour of their white. */
const EYE_WHITE_SHARES = { level: 0.04, color: 0.15 };

/** The skin's distance below the white of the eyes, as a share of the face's contrast. */
const DARKNESS_SHARES = { tone4: 0.13, tone6: 0.37 };
/** Outside this, glare or a crushed black has moved the black level without moving the skin. */
const TONE_CURVE_CONTRAST = { min: 2.5, max: 4.2 };

/** From 0 for tones 1 to 4 to 1 for tone 6. It follows neither the exposure nor the tone curve. */
export function getSkinDarkness(light: Light): number {
  const contrast = clamp(getFaceContrast(light), TONE_CURVE_CONTRAST.min, TONE_CURVE_CONTRAST.max);
  const share = (light.eyeWhiteLevel - light.skinLevel) / contrast;
  return computeRamp(share, DARKNESS_SHARES.tone4, DARKNESS_SHARES.tone6);
}

/** The range from the darkest to the brightest part of the face; about 3.5 in soft light. */
export function getFaceContrast({ eyeWhiteLevel, highlightLevel, blackLevel }: Light): number {
  return Math.max(eyeWhiteLevel, highlightLevel) - blackLevel;
}

/** The shading range without the part that shine adds on dark skin; about 0.4 in soft light. */
export function getLightHardness(light: Light): number {
  return light.shadingRange / (1 + getSkinDarkness(light));
}

function measureEyes({ green, blue, detail, regions }: AlignedFace) {
  const indices = regions.eyes.toSorted((left, right) => green.data[right]! - green.data[left]!);
  const whiteIndices = indices.slice(0, Math.ceil(indices.length * EYE_WHITE_SHARES.color));
  const levels = getPlaneValues(detail, getDetailIndices(indices)).sort();
  return {
    eyeWhiteLevel: computeMean(levels.subarray(-Math.ceil(levels.length * EYE_WHITE_SHARES.level))),
    eyeWhiteYellowness: averagePlane(green, whiteIndices) - averagePlane(blue, whiteIndices),
    blackLevel: computeQuantile(levels, BLACK_QUANTILE),
  };
}

function measureShadows({ red, green, landmarks, regions }: AlignedFace) {
  const midline = landmarks[LANDMARKS.noseBridge]!.x;
  const getCheekLevel = (side: 1 | -1) =>
    getPlaneMedian(
      red,
      regions.upperCheeks.filter((index) => side * ((index % FACE_GRID.width) - midline) > 0),
    );
  const getLevel = (region: keyof typeof regions) => getPlaneMedian(green, regions[region]);
  return {
    sideShadow: Math.abs(getCheekLevel(1) - getCheekLevel(-1)),
    browShadow: getLevel('noseRidge') - getLevel('noseRoot'),
    noseShadow: getLevel('noseRidge') - getLevel('belowNose'),
  };
}

export function measureLight(face: AlignedFace, skinIndices: number[]): Light {
  const { red, green, blue, regions } = face;
  const reds = getPlaneValues(red, skinIndices);
  const greens = getPlaneValues(green, skinIndices);
  const [skinLevel, highlightLevel] = computeQuantiles(greens, 0.5, HIGHLIGHT_QUANTILE);
  const [shadeLevel, litLevel] = computeQuantiles(reds, 0.1, 0.9);
  const getWarmth = (indices: number[]) => averagePlane(red, indices) - averagePlane(blue, indices);
  return {
    ...measureEyes(face),
    ...measureShadows(face),
    skinLevel,
    highlightLevel,
    shadingRange: litLevel - shadeLevel,
    clippedShare: reds.filter((level) => level > CLIPPING_LEVEL).length / reds.length,
    skinRedness: computeMean(reds) - computeMean(greens),
    skinYellowness: computeMean(greens) - averagePlane(blue, skinIndices),
    cheekWarmth: getWarmth(regions.upperCheeks),
    foreheadWarmth: getWarmth(regions.forehead),
  };
}
