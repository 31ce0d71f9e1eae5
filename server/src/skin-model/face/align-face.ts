import {
  getAngle,
  getMidpoint,
  invertSimilarity,
  type RgbImage,
  type Similarity,
  transformPoint,
} from '../image/rgb-image.js';
import { warpImage } from '../image/warp-image.js';
import { DETAIL_GRID, EYE_MIDPOINT } from './face-grid.js';
import { type Landmark, LANDMARKS } from './locate-landmarks.js';
import { computeLogPlanes, type LogPlanes } from './log-planes.js';
import { locateRegions, type Regions } from './regions.js';

const EYE_DISTANCE_MILLIMETERS = 63;

export interface AlignedFace extends LogPlanes {
  /** Maps the face grid to the photo; its `scale` is in photo pixels per millimetre. */
  toPhoto: Similarity;
  /** On the face grid. */
  landmarks: Landmark[];
  /** On the detail grid. */
  image: RgbImage<Float32Array>;
  regions: Regions;
}

export function getFaceTransform(landmarks: Landmark[]): Similarity {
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

export function alignFace(photo: RgbImage, photoLandmarks: Landmark[]): AlignedFace {
  const toPhoto = getFaceTransform(photoLandmarks);
  const toGrid = invertSimilarity(toPhoto);
  const detailToPhoto = { ...toPhoto, scale: toPhoto.scale / 2 };
  const image = warpImage(photo, detailToPhoto, DETAIL_GRID, 2);
  const landmarks = photoLandmarks.map((landmark) => {
    const { x, y } = transformPoint(toGrid, landmark);
    return { x, y, z: landmark.z * toGrid.scale };
  });
  return {
    toPhoto,
    landmarks,
    image,
    regions: locateRegions(landmarks),
    ...computeLogPlanes(image),
  };
}
