import { decodeSrgb } from '../image/color.js';
import { blurPlane, createPlane, type Plane } from '../image/plane.js';
import type { RgbImage } from '../image/rgb-image.js';
import { DETAIL_GRID, FACE_GRID } from './face-grid.js';

/**
 * Natural logarithms of decoded sRGB. Exposure and white balance add about a constant to each
 * plane, so a difference between two regions depends little on either.
 */
export interface LogPlanes {
  /** On the face grid. */
  red: Plane;
  green: Plane;
  blue: Plane;
  /** Green on the detail grid. On skin, green saturates later than red and has less noise than blue. */
  unsmoothedDetail: Plane;
  /** The same without the finest detail, which depends more on the camera than on the skin. */
  detail: Plane;
}

/** Added before taking a logarithm, so that black pixels stay finite. */
const BLACK_LEVEL = 0.0005;
const DETAIL_SIGMA_PIXELS = 0.8;
/** The log value of the sRGB sample 250, above which a channel counts as clipped. */
export const CLIPPING_LEVEL = -0.045;
/** The share of contrast that a typical tone curve loses at white. */
const SHOULDER_STRENGTH = 0.6;

const LOG_TABLE_STEPS = 32_768;
const LOG_TABLE = Float32Array.from({ length: LOG_TABLE_STEPS + 1 }, (_, index) =>
  Math.log(index / LOG_TABLE_STEPS + BLACK_LEVEL),
);

function getLog(linear: number): number {
  return LOG_TABLE[(linear * LOG_TABLE_STEPS + 0.5) | 0]!;
}

/** The share of the scene's contrast that a camera's tone curve keeps at the log value `level`. */
export function getToneCurveSlope(level: number): number {
  return 1 - SHOULDER_STRENGTH * Math.exp(level);
}

/** `image` lies on the detail grid. */
export function computeLogPlanes({ data }: RgbImage<Float32Array>): LogPlanes {
  const unsmoothedDetail = createPlane(DETAIL_GRID);
  const red = createPlane(FACE_GRID);
  const green = createPlane(FACE_GRID);
  const blue = createPlane(FACE_GRID);
  const { width, height } = FACE_GRID;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      for (let corner = 0; corner < 4; corner++) {
        const detailIndex = (2 * row + (corner >> 1)) * 2 * width + 2 * column + (corner & 1);
        const linearGreen = decodeSrgb(data[detailIndex * 3 + 1]!);
        unsmoothedDetail.data[detailIndex] = getLog(linearGreen);
        redSum += decodeSrgb(data[detailIndex * 3]!);
        greenSum += linearGreen;
        blueSum += decodeSrgb(data[detailIndex * 3 + 2]!);
      }
      const index = row * width + column;
      red.data[index] = getLog(redSum / 4);
      green.data[index] = getLog(greenSum / 4);
      blue.data[index] = getLog(blueSum / 4);
    }
  }
  const detail = blurPlane(unsmoothedDetail, DETAIL_SIGMA_PIXELS);
  return { red, green, blue, unsmoothedDetail, detail };
}
