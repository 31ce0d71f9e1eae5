import { decodeSrgb, getLuminance } from '../image/color.js';
import { blurPlane, createPlane, type Plane } from '../image/plane.js';
import type { RgbImage } from '../image/rgb-image.js';
import { computeRamp } from '../statistics.js';
import { DETAIL_GRID, FACE_GRID } from './face-grid.js';

/**
 * Natural logarithms of linear light. Exposure and white balance add a constant to each plane, so
 * a difference between two regions depends on neither.
 */
export interface LogPlanes {
  /** On the face grid. */
  red: Plane;
  green: Plane;
  blue: Plane;
  luminance: Plane;
  /** Green on the detail grid. On skin, green saturates later than red and has less noise than blue. */
  detail: Plane;
}

/** Added before taking a logarithm, so that black pixels stay finite. */
const BLACK_LEVEL = 0.0005;
/** Removes the finest detail, which depends more on the camera and the JPEG than on the skin. */
const DETAIL_SIGMA_PIXELS = 0.75;
/** The log values of red over which it counts as saturated: sRGB samples 242 to 253. */
const RED_SATURATION = { start: -0.12, full: -0.02 };
/**
 * The share of fine contrast that is lost where red is saturated. Red is 30% of JPEG's luma, but
 * 0.3 overcorrects brightened photos, because the chroma planes keep some of the detail.
 */
const SATURATED_CONTRAST_LOSS = 0.2;
/** JPEG stores the colour of structures wider than this, so they lose no contrast in green. */
const CHROMA_SIGMA_PIXELS = 3;

const LOG_TABLE_STEPS = 32_768;
const LOG_TABLE = Float32Array.from({ length: LOG_TABLE_STEPS + 1 }, (_, index) =>
  Math.log(index / LOG_TABLE_STEPS + BLACK_LEVEL),
);

function getLog(linear: number): number {
  return LOG_TABLE[(linear * LOG_TABLE_STEPS + 0.5) | 0]!;
}

/** From 0 to 1: how far `redLevel`, a value of the red plane, counts as saturated. */
export function getRedSaturation(redLevel: number): number {
  return computeRamp(redLevel, RED_SATURATION.start, RED_SATURATION.full);
}

/**
 * JPEG stores fine detail once, as luma, for all three channels. A saturated red channel adds no
 * detail to luma, which lowers the fine contrast of green too. This restores it in `detail`.
 */
function restoreFineContrast(detail: Plane, red: Plane): void {
  const { width, height, data } = detail;
  const coarse = blurPlane(detail, CHROMA_SIGMA_PIXELS).data;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const saturation = getRedSaturation(red.data[(row >> 1) * red.width + (column >> 1)]!);
      if (saturation === 0) continue;
      const index = row * width + column;
      const contrast = data[index]! - coarse[index]!;
      data[index] = coarse[index]! + contrast / (1 - SATURATED_CONTRAST_LOSS * saturation);
    }
  }
}

/** `image` lies on the detail grid. */
export function computeLogPlanes({ data }: RgbImage<Float32Array>): LogPlanes {
  const detail = createPlane(DETAIL_GRID);
  const [red, green, blue] = [
    createPlane(FACE_GRID),
    createPlane(FACE_GRID),
    createPlane(FACE_GRID),
  ];
  const luminance = createPlane(FACE_GRID);
  const { width, height } = FACE_GRID;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let meanRed = 0;
      let meanGreen = 0;
      let meanBlue = 0;
      for (let corner = 0; corner < 4; corner++) {
        const detailIndex = (2 * row + (corner >> 1)) * 2 * width + 2 * column + (corner & 1);
        const linearRed = decodeSrgb(data[detailIndex * 3]!);
        const linearGreen = decodeSrgb(data[detailIndex * 3 + 1]!);
        const linearBlue = decodeSrgb(data[detailIndex * 3 + 2]!);
        detail.data[detailIndex] = getLog(linearGreen);
        meanRed += linearRed / 4;
        meanGreen += linearGreen / 4;
        meanBlue += linearBlue / 4;
      }
      const index = row * width + column;
      red.data[index] = getLog(meanRed);
      green.data[index] = getLog(meanGreen);
      blue.data[index] = getLog(meanBlue);
      luminance.data[index] = getLog(getLuminance(meanRed, meanGreen, meanBlue));
    }
  }
  const smoothDetail = blurPlane(detail, DETAIL_SIGMA_PIXELS);
  restoreFineContrast(smoothDetail, red);
  return { red, green, blue, luminance, detail: smoothDetail };
}
