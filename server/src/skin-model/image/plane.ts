import { computeMean, computeQuantile } from '../statistics.js';
import type { Point } from './rgb-image.js';
import { allocateFloats } from './scratch-memory.js';

/** One channel of an image, in row-major order. */
export interface Plane {
  width: number;
  height: number;
  data: Float32Array;
}

export function createPlane({ width, height }: { width: number; height: number }): Plane {
  return { width, height, data: allocateFloats(width * height) };
}

/** Returns `first - factor * second`. */
export function subtractPlanes(first: Plane, second: Plane, factor = 1): Plane {
  const result = createPlane(first);
  for (let index = 0; index < result.data.length; index++) {
    result.data[index] = first.data[index]! - factor * second.data[index]!;
  }
  return result;
}

/**
 * Filters each row with a running sum over a box of fractional `radius`, and transposes the
 * result, so that a second call filters the columns.
 */
function filterRowsAndTranspose(input: Plane, output: Float32Array, radius: number): Plane {
  const { width, height, data } = input;
  const innerRadius = Math.floor(radius) | 0;
  const innerWeight = 1 / (2 * radius + 1);
  const edgeWeight = (radius - innerRadius) * innerWeight;
  for (let row = 0; row < height; row++) {
    const first = row * width;
    const last = first + width - 1;
    let sum = 0;
    for (let offset = -innerRadius; offset <= innerRadius; offset++) {
      sum += data[first + Math.max(offset, 0)]!;
    }
    let leaving = data[first]!;
    for (let index = first, target = row; index <= last; index++, target += height) {
      const entering = data[index + innerRadius < last ? index + innerRadius + 1 : last]!;
      output[target] = innerWeight * sum + edgeWeight * (leaving + entering);
      leaving = data[index - innerRadius > first ? index - innerRadius : first]!;
      sum += entering - leaving;
    }
  }
  return { width: height, height: width, data: output };
}

/** The radius of the extended box filter with `variance` (Gwosdek et al., 2011). */
function getBoxRadius(variance: number): number {
  const inner = Math.floor((Math.sqrt(12 * variance + 1) - 1) / 2);
  const missingVariance = variance - (inner * (inner + 1)) / 3;
  return inner + ((2 * inner + 1) * missingVariance) / (2 * ((inner + 1) ** 2 - variance));
}

/** Up to this sigma, one box filter has only three taps, and a second would add little. */
const MAX_SINGLE_PASS_SIGMA = 0.8;

/** Approximates a Gaussian blur of `sigma` pixels with box filters, whose cost is constant. */
export function blurPlane(plane: Plane, sigma: number): Plane {
  const passCount = sigma <= MAX_SINGLE_PASS_SIGMA ? 1 : 2;
  const radius = getBoxRadius(sigma ** 2 / passCount);
  const transposed = allocateFloats(plane.data.length);
  const output = allocateFloats(plane.data.length);
  let result = plane;
  for (let pass = 0; pass < passCount; pass++) {
    result = filterRowsAndTranspose(
      filterRowsAndTranspose(result, transposed, radius),
      output,
      radius,
    );
  }
  return result;
}

/** Below this blurred weight no selected pixel is near, and a pixel keeps its value. */
const MIN_COVERAGE = 1e-4;

/** Blurs only the pixels that `weights` selects, so that the others do not bleed into them. */
export function createMaskedBlur(weights: Plane, sigma: number): (plane: Plane) => Plane {
  const coverage = blurPlane(weights, sigma).data;
  return (plane) => {
    const weighted = createPlane(plane);
    for (let index = 0; index < coverage.length; index++) {
      weighted.data[index] = plane.data[index]! * weights.data[index]!;
    }
    const result = blurPlane(weighted, sigma);
    for (let index = 0; index < coverage.length; index++) {
      const weight = coverage[index]!;
      result.data[index] =
        weight > MIN_COVERAGE ? result.data[index]! / weight : plane.data[index]!;
    }
    return result;
  };
}

/** The indices of the pixels whose centres lie inside `polygon`, by the even-odd rule. */
export function getPolygonIndices(
  polygon: readonly Point[],
  { width, height }: { width: number; height: number },
): number[] {
  const indices: number[] = [];
  const rows = polygon.map(({ y }) => y);
  const endRow = Math.min(height, Math.max(...rows));
  for (let row = Math.max(0, Math.floor(Math.min(...rows))); row < endRow; row++) {
    const y = row + 0.5;
    const crossings: number[] = [];
    polygon.forEach((from, index) => {
      const to = polygon[(index + 1) % polygon.length]!;
      if (from.y <= y === to.y <= y) return;
      crossings.push(from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x));
    });
    crossings.sort((left, right) => left - right);
    for (let pair = 0; pair < crossings.length; pair += 2) {
      const endColumn = Math.min(width, Math.round(crossings[pair + 1]!));
      for (let column = Math.max(0, Math.round(crossings[pair]!)); column < endColumn; column++) {
        indices.push(row * width + column);
      }
    }
  }
  return indices;
}

export function getPlaneValues(plane: Plane, indices: ArrayLike<number>): Float32Array {
  const values = allocateFloats(indices.length);
  for (let index = 0; index < indices.length; index++) values[index] = plane.data[indices[index]!]!;
  return values;
}

export function averagePlane(plane: Plane, indices: ArrayLike<number>): number {
  return computeMean(getPlaneValues(plane, indices));
}

export function getPlaneQuantile(
  plane: Plane,
  indices: ArrayLike<number>,
  fraction: number,
): number {
  return computeQuantile(getPlaneValues(plane, indices), fraction);
}

export function getPlaneMedian(plane: Plane, indices: ArrayLike<number>): number {
  return getPlaneQuantile(plane, indices, 0.5);
}

/** How much the pixel at `index` differs from the mean of the four that lie `step` pixels from it. */
export function getLocalContrast({ data, width }: Plane, index: number, step: number): number {
  const horizontal = data[index - step]! + data[index + step]!;
  const vertical = data[index - step * width]! + data[index + step * width]!;
  return Math.abs(data[index]! - (horizontal + vertical) / 4);
}
