import { decodeSrgb, getLuminance } from '../image/color.js';
import { blurPlane, createPlane, type Plane } from '../image/plane.js';
import {
  getAngle,
  getMidpoint,
  invertSimilarity,
  type RgbImage,
  type Similarity,
  transformPoint,
  warpImage,
} from '../image/rgb-image.js';
import { type Landmark, LANDMARKS } from './locate-landmarks.js';

/**
 * The face grid is upright and has one pixel per millimetre of an average adult's face, so every
 * length and blur radius on it reads as millimetres. The detail grid has two pixels per millimetre.
 */
export const FACE_GRID = { width: 144, height: 184 };
const DETAIL_GRID = { width: FACE_GRID.width * 2, height: FACE_GRID.height * 2 };
/** The position on the face grid of the point midway between the eyes. */
export const EYE_MIDPOINT = { x: 72, y: 66 };
const EYE_DISTANCE_MILLIMETERS = 63;
/** Added before taking a logarithm, so that black pixels stay finite. */
const BLACK_LEVEL = 0.0005;
/** Removes the finest detail, which depends more on the camera and the JPEG than on the skin. */
const DETAIL_SIGMA_PIXELS = 0.8;

export interface AlignedFace {
  /** Maps the face grid to the photo; its `scale` is in photo pixels per millimetre. */
  toPhoto: Similarity;
  /** On the face grid. */
  landmarks: Landmark[];
  /** On the detail grid. */
  image: RgbImage<Float32Array>;
  /**
   * Natural logarithms of linear light, on the face grid. Exposure and white balance add a
   * constant to each, so a difference between two regions depends on neither.
   */
  red: Plane;
  green: Plane;
  blue: Plane;
  luminance: Plane;
  /** Log luminance on the detail grid. */
  detail: Plane;
}

function getFaceTransform(landmarks: Landmark[]): Similarity {
  const getEyeCenter = (outerIndex: number, innerIndex: number) => {
    const [outer, inner] = [landmarks[outerIndex]!, landmarks[innerIndex]!];
    return { ...getMidpoint(outer, inner), z: (outer.z + inner.z) / 2 };
  };
  const right = getEyeCenter(LANDMARKS.rightEyeOuter, LANDMARKS.rightEyeInner);
  const left = getEyeCenter(LANDMARKS.leftEyeOuter, LANDMARKS.leftEyeInner);
  const eyeDistance = Math.hypot(left.x - right.x, left.y - right.y, left.z - right.z);
  const scale = eyeDistance / EYE_DISTANCE_MILLIMETERS;
  const fromEyes = { origin: getMidpoint(right, left), scale, angle: getAngle(right, left) };
  return {
    ...fromEyes,
    origin: transformPoint(fromEyes, { x: -EYE_MIDPOINT.x, y: -EYE_MIDPOINT.y }),
  };
}

function computeLogPlanes({ width, height, data }: RgbImage<Float32Array>) {
  const detail = createPlane(DETAIL_GRID);
  const [red, green, blue] = [
    createPlane(FACE_GRID),
    createPlane(FACE_GRID),
    createPlane(FACE_GRID),
  ];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const linearRed = decodeSrgb(data[index * 3]!) + BLACK_LEVEL;
      const linearGreen = decodeSrgb(data[index * 3 + 1]!) + BLACK_LEVEL;
      const linearBlue = decodeSrgb(data[index * 3 + 2]!) + BLACK_LEVEL;
      detail.data[index] = Math.log(getLuminance(linearRed, linearGreen, linearBlue));
      const faceIndex = (row >> 1) * FACE_GRID.width + (column >> 1);
      red.data[faceIndex]! += linearRed / 4;
      green.data[faceIndex]! += linearGreen / 4;
      blue.data[faceIndex]! += linearBlue / 4;
    }
  }
  const luminance = createPlane(FACE_GRID);
  for (let index = 0; index < luminance.data.length; index++) {
    luminance.data[index] = Math.log(
      getLuminance(red.data[index]!, green.data[index]!, blue.data[index]!),
    );
    red.data[index] = Math.log(red.data[index]!);
    green.data[index] = Math.log(green.data[index]!);
    blue.data[index] = Math.log(blue.data[index]!);
  }
  return { red, green, blue, luminance, detail: blurPlane(detail, DETAIL_SIGMA_PIXELS) };
}

export function alignFace(photo: RgbImage, photoLandmarks: Landmark[]): AlignedFace {
  const toPhoto = getFaceTransform(photoLandmarks);
  const toGrid = invertSimilarity(toPhoto);
  const detailToPhoto = { ...toPhoto, scale: toPhoto.scale / 2 };
  const image = warpImage(photo, detailToPhoto, DETAIL_GRID.width, DETAIL_GRID.height);
  const landmarks = photoLandmarks.map((landmark) => {
    const { x, y } = transformPoint(toGrid, landmark);
    return { x, y, z: landmark.z * toGrid.scale };
  });
  return { toPhoto, landmarks, image, ...computeLogPlanes(image) };
}

/** The top left of the four detail-grid pixels that cover the face-grid pixel at `index`. */
export function getDetailIndex(index: number): number {
  return 4 * index - 2 * (index % FACE_GRID.width);
}
