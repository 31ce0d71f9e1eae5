import type { AlignedFace } from '../face/align-face.js';
import { EYE_MIDPOINT, FACE_GRID, getDetailIndex, isInArea } from '../face/face-grid.js';
import { blurPlane, createPlane, getLocalContrast, type Plane } from '../image/plane.js';
import { clamp, computeMean, computeMedian } from '../statistics.js';

/** What the lens and the camera's processing did to fine detail. */
export interface Detail {
  /** Contrast at 0.5 mm over contrast at 1.5 mm at the eyes' edges; about 0.33 in focus. */
  sharpness: number;
  /** The same ratio at twice the scale, where JPEG noise cannot hide a strong blur. */
  coarseSharpness: number;
  /**
   * The log of the median contrast around the eyes, at 0.5 mm and at 2 mm. Sharpening, denoising
   * and the tone curve change these as they change the skin's relief, and skin care does not.
   */
  eyeFineContrast: number;
  eyeCoarseContrast: number;
  /** The log of the skin's median contrast at 1 mm, which a smoothing filter removes. */
  skinContrast: number;
  /** The contrast of colour around the eyes at 1 mm over that at 3 mm. */
  colorSharpness: number;
}

/** Eyes and lashes have sharp edges whatever the skin is like. In detail-grid pixels. */
const EYE_BAND = { halfWidth: 94, top: -22, bottom: 18 };
/** Narrow enough to lie inside the frame of most glasses. */
const EYE_INDICES = Array.from(
  { length: FACE_GRID.width * FACE_GRID.height },
  (_, index) => index,
).filter((index) => isInArea(index, { top: -8, bottom: 5, minOffset: 14, maxOffset: 48 }));
const COLOR_BAND_HEIGHT = 40;
const COLOR_SIGMAS = { fine: 0.8, medium: 2, coarse: 5 };
const COLOR_SHARPNESS = { min: 0.3, typical: 0.42, max: 0.52 };
const COLOR_GAIN_EXPONENT = 1.5;
/** Keeps a logarithm or a ratio finite on a flat area. */
const CONTRAST_FLOOR = 1e-4;

/** The root of the summed squares of vertical second differences, `step` pixels apart. */
function measureEdgeContrast({ image: { data, width } }: AlignedFace, step: number): number {
  const [centerColumn, centerRow] = [2 * EYE_MIDPOINT.x, 2 * EYE_MIDPOINT.y];
  const offset = 3 * width * step;
  let sum = 0;
  for (let row = centerRow + EYE_BAND.top; row < centerRow + EYE_BAND.bottom; row++) {
    for (let column = -EYE_BAND.halfWidth; column < EYE_BAND.halfWidth; column++) {
      const green = 3 * (row * width + centerColumn + column) + 1;
      const difference = 2 * data[green]! - data[green - offset]! - data[green + offset]!;
      sum += difference * difference;
    }
  }
  return Math.sqrt(sum);
}

function measureMedianContrast(plane: Plane, indices: number[], step: number): number {
  const contrasts = indices.map((index) => getLocalContrast(plane, getDetailIndex(index), step));
  return Math.log(CONTRAST_FLOOR + computeMedian(contrasts));
}

/** JPEG's red chroma on a band of the face grid, whose first pixel is at `firstIndex`. */
function extractRedChroma({ image: { data } }: AlignedFace, firstIndex: number): Plane {
  const chroma = createPlane({ width: FACE_GRID.width, height: COLOR_BAND_HEIGHT });
  for (let index = 0; index < chroma.data.length; index++) {
    const offset = 3 * getDetailIndex(firstIndex + index);
    chroma.data[index] = 0.5 * data[offset]! - 0.42 * data[offset + 1]! - 0.08 * data[offset + 2]!;
  }
  return chroma;
}

function measureColorSharpness(face: AlignedFace): number {
  const firstIndex = (EYE_MIDPOINT.y - COLOR_BAND_HEIGHT / 2) * FACE_GRID.width;
  const chroma = extractRedChroma(face, firstIndex);
  const medium = blurPlane(chroma, COLOR_SIGMAS.medium).data;
  const getContrast = (sigma: number) => {
    const { data } = blurPlane(chroma, sigma);
    return computeMean(
      EYE_INDICES.map((index) => Math.abs(data[index - firstIndex]! - medium[index - firstIndex]!)),
    );
  };
  return getContrast(COLOR_SIGMAS.fine) / (CONTRAST_FLOOR + getContrast(COLOR_SIGMAS.coarse));
}

/**
 * The factor that restores the colour of a small mark. In dim light a phone smears colour, which
 * turns a red blemish brown.
 */
export function getColorGain({ colorSharpness }: Detail): number {
  const { min, typical, max } = COLOR_SHARPNESS;
  return (typical / clamp(colorSharpness, min, max)) ** COLOR_GAIN_EXPONENT;
}

export function measureDetail(face: AlignedFace, skinIndices: number[]): Detail {
  return {
    sharpness: measureEdgeContrast(face, 1) / measureEdgeContrast(face, 3),
    coarseSharpness: measureEdgeContrast(face, 2) / measureEdgeContrast(face, 6),
    eyeFineContrast: measureMedianContrast(face.unsmoothedDetail, EYE_INDICES, 1),
    eyeCoarseContrast: measureMedianContrast(face.detail, EYE_INDICES, 4),
    skinContrast: measureMedianContrast(face.detail, skinIndices, 2),
    colorSharpness: measureColorSharpness(face),
  };
}
