import { FACE_GRID } from '../face/face-grid.js';
import { getRedSaturation, type LogPlanes } from '../face/log-planes.js';
import type { Skin } from '../face/segment-skin.js';
import {
  averagePlane,
  blurPlane,
  createPlane,
  type Plane,
  subtractPlanes,
} from '../image/plane.js';
import { computeRamp } from '../statistics.js';
import { CHEEKS, measureZones, type ZoneValues } from './zone-values.js';

/** For each pixel, how certainly (0 to 1) it belongs to a red blemish or to a brown spot. */
export interface MarkMaps {
  acne: Plane;
  spots: Plane;
}

/** The nose is left out: the shadows beside its wings look like marks. */
const MARK_ZONES = ['forehead', ...CHEEKS, 'chin'] as const;
/** Half of a ring of radius 4 mm; the negated offsets form the other half. */
const RING_OFFSETS = [4, 3 + 3 * FACE_GRID.width, 4 * FACE_GRID.width, 3 * FACE_GRID.width - 3];
const GREEN_SIGMA = 0.8;
/** JPEG stores colour more coarsely than luminance. */
const COLOR_SIGMA = 1.2;
const ROUGHNESS_SIGMA = 3;
/**
 * Melanin and shadow darken green about as much as 0.6 red plus 0.4 blue. Haemoglobin darkens it
 * more, and this excess, as a share of the mark's contrast, tells a blemish from a spot.
 */
const GREEN_PREDICTION = { red: 0.6, blue: 0.4 };
/**
 * Where red is saturated, blue alone predicts green. With these values, melanin and haemoglobin
 * each keep the excess that `GREEN_PREDICTION` gives them.
 */
const BLUE_ONLY_PREDICTION = { blue: 0.77, scale: 1.35 };
const BLEMISH_EXCESS_SHARE = { min: 0.12, full: 0.3 };
/** Log contrasts over which a mark fades in, after deducting the roughness of the skin around it. */
const BLEMISH_CONTRAST = { min: 0.01, full: 0.12, roughnessFactor: 0.95 };
const SPOT_CONTRAST = { min: 0, full: 0.12, roughnessFactor: 1.4 };
/** The share of a zone that counts as one unit: about six small marks over the whole face. */
const UNIT_COVERAGE = 0.005;

/** How much darker a pixel is than the ring around it, in the direction where that is least. */
function getRoundContrast(data: Float32Array, index: number): number {
  let darkestPair = Infinity;
  let darkestPoint = Infinity;
  for (const offset of RING_OFFSETS) {
    darkestPair = Math.min(darkestPair, (data[index - offset]! + data[index + offset]!) / 2);
    darkestPoint = Math.min(darkestPoint, data[index - offset]!, data[index + offset]!);
  }
  // Opposite pairs cancel a shading gradient but accept an edge; single points do the reverse.
  return (darkestPair + darkestPoint) / 2 - data[index]!;
}

function getMeanContrast(data: Float32Array, index: number): number {
  let sum = 0;
  for (const offset of RING_OFFSETS) sum += data[index - offset]! + data[index + offset]!;
  return sum / (2 * RING_OFFSETS.length) - data[index]!;
}

function getVisibility(contrast: number, roughness: number, limits: typeof SPOT_CONTRAST): number {
  return computeRamp(contrast - limits.roughnessFactor * roughness, limits.min, limits.full);
}

/** Returns how much more the mark at a pixel index darkens green than the other channels predict. */
function createGreenExcess({ red, green, blue }: LogPlanes): (index: number) => number {
  const fromRedAndBlue = blurPlane(
    subtractPlanes(subtractPlanes(green, red, GREEN_PREDICTION.red), blue, GREEN_PREDICTION.blue),
    COLOR_SIGMA,
  ).data;
  const fromBlue = blurPlane(
    subtractPlanes(green, blue, BLUE_ONLY_PREDICTION.blue),
    COLOR_SIGMA,
  ).data;
  return (index) => {
    const ringRed = red.data[index]! + getMeanContrast(red.data, index);
    // A mark that is itself unsaturated keeps part of its contrast in red.
    const saturation = (getRedSaturation(ringRed) + getRedSaturation(red.data[index]!)) / 2;
    return (
      (1 - saturation) * getMeanContrast(fromRedAndBlue, index) +
      saturation * BLUE_ONLY_PREDICTION.scale * getMeanContrast(fromBlue, index)
    );
  };
}

export function findMarks(skin: Skin): MarkMaps {
  const smoothGreen = blurPlane(skin.face.green, GREEN_SIGMA).data;
  const getGreenExcess = createGreenExcess(skin.face);
  const roughness = blurPlane(skin.roughness, ROUGHNESS_SIGMA).data;
  const maps = { acne: createPlane(FACE_GRID), spots: createPlane(FACE_GRID) };
  for (const zone of MARK_ZONES) {
    for (const index of skin.zones[zone]?.indices ?? []) {
      const contrast = getRoundContrast(smoothGreen, index);
      if (contrast <= 0) continue;
      const excessShare = getGreenExcess(index) / getMeanContrast(smoothGreen, index);
      const redness = computeRamp(excessShare, BLEMISH_EXCESS_SHARE.min, BLEMISH_EXCESS_SHARE.full);
      maps.acne.data[index] =
        redness * getVisibility(contrast, roughness[index]!, BLEMISH_CONTRAST);
      maps.spots.data[index] =
        (1 - redness) * getVisibility(contrast, roughness[index]!, SPOT_CONTRAST);
    }
  }
  return maps;
}

/** 0 without marks; the first few marks add more than later ones. */
export function measureMarks(skin: Skin, map: Plane): ZoneValues {
  return measureZones(skin, MARK_ZONES, (indices) =>
    Math.log1p(averagePlane(map, indices) / UNIT_COVERAGE),
  );
}
