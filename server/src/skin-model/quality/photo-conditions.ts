import type { AlignedFace } from '../face/align-face.js';
import { LANDMARKS } from '../face/locate-landmarks.js';
import type { Skin } from '../face/segment-skin.js';
import { type Detail, measureDetail } from './measure-detail.js';
import { type Light, measureLight } from './measure-light.js';

interface Pose {
  pixelsPerMillimeter: number;
  yawDegrees: number;
  /** Positive with the chin down. */
  pitchDegrees: number;
  /** In millimetres; about 50 at rest and 65 in a broad smile. */
  mouthWidth: number;
}

/** How a photo was taken, as opposed to what the skin in it looks like. */
export type PhotoConditions = Pose & Light & Detail;

function measurePose({ landmarks, toPhoto }: AlignedFace): Pose {
  const getVector = (from: number, to: number) => {
    const [start, end] = [landmarks[from]!, landmarks[to]!];
    return { x: end.x - start.x, y: end.y - start.y, z: end.z - start.z };
  };
  const across = getVector(LANDMARKS.rightEdge, LANDMARKS.leftEdge);
  const down = getVector(LANDMARKS.foreheadTop, LANDMARKS.chinBottom);
  const mouth = getVector(LANDMARKS.rightMouthCorner, LANDMARKS.leftMouthCorner);
  return {
    pixelsPerMillimeter: toPhoto.scale,
    yawDegrees: (Math.atan2(across.z, across.x) * 180) / Math.PI,
    pitchDegrees: (Math.atan2(down.z, down.y) * 180) / Math.PI,
    mouthWidth: Math.hypot(mouth.x, mouth.y, mouth.z),
  };
}

export function measurePhotoConditions({ face, mask }: Skin): PhotoConditions {
  const { upperCheeks, forehead, nose } = face.regions;
  const frontIndices = upperCheeks.concat(forehead, nose);
  const bareIndices = frontIndices.filter((index) => mask.data[index] === 1);
  const skinIndices = bareIndices.length > 0 ? bareIndices : frontIndices;
  return {
    ...measurePose(face),
    ...measureLight(face, skinIndices),
    ...measureDetail(face, skinIndices),
  };
}
