import { FACE_GRID, getDetailIndices } from '../face/face-grid.js';
import { getToneCurveSlope } from '../face/log-planes.js';
import type { Skin } from '../face/segment-skin.js';
import {
  blurPlane,
  createMaskedBlur,
  getPlaneValues,
  type Plane,
  subtractPlanes,
} from '../image/plane.js';

/** How much lower a pixel is than a ring around it. */
interface RingContrast {
  mean: number;
  /** Against the lowest pair of opposite points, which cancels a gradient but accepts an edge. */
  pair: number;
  /** Against the lowest point, which does the reverse. */
  point: number;
}

/** A local minimum of green. Every value is a log contrast, corrected for the tone curve. */
export interface Mark {
  green: RingContrast;
  /** How much more green is darkened than red and blue predict, as by haemoglobin. */
  greenExcess: RingContrast;
  /** How much darker the centre is on the detail grid; large for a pit, small for a wide mark. */
  centerDepth: number;
  /** What shine, stubble and relief give the patch around the mark. */
  clutter: number;
}

const { width } = FACE_GRID;
/** Half of a ring of radius 3 mm; the negated offsets form the other half. */
const RING_OFFSETS = [3, 2 + 2 * width, 3 * width, 2 * width - 2];
const NEIGHBOR_OFFSETS = [1, width - 1, width, width + 1];
const MARK_SIGMA = 1;
/** JPEG stores colour more coarsely than luminance. */
const COLOR_SIGMA = 1.3;
const SURROUND_SIGMA = 3;
const CLUTTER_SIGMA = 7;
const MIN_PROMINENCE = 0.004;
/** Melanin and shadow darken green about as much as this mix of red and blue. */
const GREEN_PREDICTION = { red: 0.7, blue: 0.3 };

function measureRing(getValue: (index: number) => number, index: number): RingContrast {
  const center = getValue(index);
  const contrast = { mean: 0, pair: Infinity, point: Infinity };
  for (const offset of RING_OFFSETS) {
    const [first, second] = [getValue(index - offset) - center, getValue(index + offset) - center];
    contrast.mean += (first + second) / (2 * RING_OFFSETS.length);
    contrast.pair = Math.min(contrast.pair, (first + second) / 2);
    contrast.point = Math.min(contrast.point, first, second);
  }
  return contrast;
}

function isPeak({ data }: Plane, index: number): boolean {
  const value = data[index]!;
  return (
    value > MIN_PROMINENCE &&
    NEIGHBOR_OFFSETS.every(
      (offset) => value > data[index - offset]! && value >= data[index + offset]!,
    )
  );
}

/** Measured in red, where blemishes are faint, so that a dense breakout adds little to it. */
function computeClutter({ face: { red }, mask }: Skin): Plane {
  const detail = subtractPlanes(blurPlane(red, SURROUND_SIGMA), blurPlane(red, MARK_SIGMA));
  const { data } = detail;
  for (let index = 0; index < data.length; index++) data[index] = Math.abs(data[index]!);
  return createMaskedBlur(mask, CLUTTER_SIGMA)(detail);
}

/** Returns a function that finds the marks among face-grid `indices`. */
export function createMarkFinder(skin: Skin): (indices: number[]) => Mark[] {
  const { face } = skin;
  const smoothGreen = blurPlane(face.green, MARK_SIGMA);
  const prominence = subtractPlanes(blurPlane(face.green, SURROUND_SIGMA), smoothGreen);
  const clutter = computeClutter(skin).data;
  const red = blurPlane(face.red, COLOR_SIGMA).data;
  const green = blurPlane(face.green, COLOR_SIGMA).data;
  const blue = blurPlane(face.blue, COLOR_SIGMA).data;

  const measureMark = (index: number): Mark => {
    const getGain = (channel: Float32Array) => 1 / getToneCurveSlope(channel[index]!);
    const greenGain = getGain(green);
    const redGain = GREEN_PREDICTION.red * getGain(red);
    const blueGain = GREEN_PREDICTION.blue * getGain(blue);
    const finestLevel = Math.min(...getPlaneValues(face.detail, getDetailIndices([index])));
    return {
      green: measureRing((other) => greenGain * smoothGreen.data[other]!, index),
      greenExcess: measureRing(
        (other) => greenGain * green[other]! - redGain * red[other]! - blueGain * blue[other]!,
        index,
      ),
      centerDepth: greenGain * (smoothGreen.data[index]! - finestLevel),
      clutter: greenGain * clutter[index]!,
    };
  };
  return (indices) => indices.filter((index) => isPeak(prominence, index)).map(measureMark);
}
