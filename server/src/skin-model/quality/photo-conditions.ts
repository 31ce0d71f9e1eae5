import type { AlignedFace } from '../face/align-face.js';
import { EYE_MIDPOINT, FACE_GRID } from '../face/face-grid.js';
import { LANDMARKS } from '../face/locate-landmarks.js';
import { averagePlane, getPlaneValues, type Plane } from '../image/plane.js';
import { type EyeWhite, measureEyeWhite } from '../metrics/tone.js';
import { computeMedian, computeQuantile } from '../statistics.js';

/** How a photo was taken, as opposed to what the skin in it looks like. */
export interface PhotoConditions {
  pixelsPerMillimeter: number;
  yawDegrees: number;
  /** Positive with the chin down. */
  pitchDegrees: number;
  /** In millimetres; about 50 at rest and 65 in a broad smile. */
  mouthWidth: number;
  /** Contrast at 0.5 mm over contrast at 1.5 mm around the eyes; about 0.33 in focus. */
  sharpness: number;
  /** The same ratio at twice the scale, where JPEG noise cannot hide a strong blur. */
  coarseSharpness: number;
  eyeWhite: EyeWhite;
  /** The log luminance of the skin's highlights. */
  highlightLuminance: number;
  /** The difference between the cheeks, in stops. */
  sideLightStops: number;
  /** The shares of the skin where a channel is saturated. */
  clippedRedShare: number;
  clippedGreenShare: number;
  /** The size of the skin's log ratios between channels; 0 in a black and white photo. */
  colorfulness: number;
  /** The mean log ratios of red to blue. */
  cheekWarmth: number;
  foreheadWarmth: number;
}

/** Eyes and lashes have sharp edges whatever the skin is like. In detail-grid pixels. */
const EYE_BAND = { halfWidth: 94, top: -22, bottom: 18 };
const HIGHLIGHT_QUANTILE = 0.98;
/** The logarithm of the linear value of the sRGB sample 250. */
const CLIPPING_LEVEL = -0.045;

/** The root of the summed squares of vertical second differences, `step` pixels apart. */
function measureEyeContrast({ image: { data, width } }: AlignedFace, step: number): number {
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

function measurePose({ landmarks }: AlignedFace) {
  const getVector = (from: number, to: number) => {
    const [start, end] = [landmarks[from]!, landmarks[to]!];
    return { x: end.x - start.x, y: end.y - start.y, z: end.z - start.z };
  };
  const across = getVector(LANDMARKS.rightEdge, LANDMARKS.leftEdge);
  const down = getVector(LANDMARKS.foreheadTop, LANDMARKS.chinBottom);
  const mouth = getVector(LANDMARKS.rightMouthCorner, LANDMARKS.leftMouthCorner);
  return {
    yawDegrees: (Math.atan2(across.z, across.x) * 180) / Math.PI,
    pitchDegrees: (Math.atan2(down.z, down.y) * 180) / Math.PI,
    mouthWidth: Math.hypot(mouth.x, mouth.y, mouth.z),
  };
}

export function measurePhotoConditions(face: AlignedFace): PhotoConditions {
  const { red, green, blue, landmarks, regions } = face;
  const cheeks = regions.upperCheeks;
  const forehead = regions.forehead;
  const skinIndices = cheeks.concat(forehead, regions.nose);
  const midline = landmarks[LANDMARKS.noseBridge]!.x;
  const getCheekLevel = (side: 1 | -1) =>
    computeMedian(
      getPlaneValues(
        red,
        cheeks.filter((index) => side * ((index % FACE_GRID.width) - midline) > 0),
      ),
    );
  const getClippedShare = ({ data }: Plane) =>
    skinIndices.filter((index) => data[index]! > CLIPPING_LEVEL).length / skinIndices.length;
  const getRedRatio = (channel: Plane, indices: number[]) =>
    averagePlane(red, indices) - averagePlane(channel, indices);
  return {
    ...measurePose(face),
    pixelsPerMillimeter: face.toPhoto.scale,
    sharpness: measureEyeContrast(face, 1) / measureEyeContrast(face, 3),
    coarseSharpness: measureEyeContrast(face, 2) / measureEyeContrast(face, 6),
    eyeWhite: measureEyeWhite(face),
    highlightLuminance: computeQuantile(
      getPlaneValues(face.luminance, skinIndices),
      HIGHLIGHT_QUANTILE,
    ),
    sideLightStops: Math.abs(getCheekLevel(1) - getCheekLevel(-1)) / Math.LN2,
    clippedRedShare: getClippedShare(red),
    clippedGreenShare: getClippedShare(green),
    colorfulness: Math.hypot(getRedRatio(green, skinIndices), getRedRatio(blue, skinIndices)),
    cheekWarmth: getRedRatio(blue, cheeks),
    foreheadWarmth: getRedRatio(blue, forehead),
  };
}
