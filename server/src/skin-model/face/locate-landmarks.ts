import { type Point, type RgbImage, transformPoint } from '../image/rgb-image.js';
import { warpImage } from '../image/warp-image.js';
import { detectFaces, type FaceBox } from './detect-faces.js';
import { type FaceNetworks, runNetwork } from './face-networks.js';

/** `z` grows away from the camera, in the unit of `x` and `y`. */
export type Landmark = Point & { z: number };

/** Indices into the 468 points of MediaPipe's Face Mesh. Left and right are the person's own. */
export const LANDMARKS = {
  foreheadTop: 10,
  chinBottom: 152,
  rightEyeOuter: 33,
  rightEyeInner: 133,
  leftEyeInner: 362,
  leftEyeOuter: 263,
  noseRoot: 168,
  noseBridge: 6,
  rightMouthCorner: 61,
  leftMouthCorner: 291,
  rightEdge: 234,
  leftEdge: 454,
} as const;

const INPUT_SIZE = 192;
/** The mesh network expects a margin of 25% on each side of the face. */
const CROP_TO_FACE_RATIO = 1.5;
/** The mesh fails on a profile, whose eyes almost coincide; a frontal face has an eye span of 0.4. */
const PROFILE = { minProbability: 0.7, maxEyeSpan: 0.2 };
/** The mesh network returns 0.99 or more for a real face, even in poor light. */
const MIN_FACE_PROBABILITY = 0.9;
/** A face smaller than this share of the largest one is in the background, and is ignored. */
const MIN_RELATIVE_FACE_SIZE = 0.25;

function runMesh(networks: FaceNetworks, image: RgbImage, box: FaceBox): Landmark[] | null {
  const scale = (box.size * CROP_TO_FACE_RATIO) / INPUT_SIZE;
  const corner = { x: -INPUT_SIZE / 2, y: -INPUT_SIZE / 2 };
  const origin = transformPoint({ origin: box.center, scale, angle: box.angle }, corner);
  const toPhoto = { origin, scale, angle: box.angle };
  const input = warpImage(image, toPhoto, { width: INPUT_SIZE, height: INPUT_SIZE }, 1);
  const [mesh, probability] = runNetwork(networks.mesh, input, 0, [
    'output_mesh',
    'output_faceflag',
  ]) as [Float32Array, Float32Array];
  if (probability[0]! < MIN_FACE_PROBABILITY) return null;
  return Array.from({ length: mesh.length / 3 }, (_, index) => {
    const { x, y } = transformPoint(toPhoto, { x: mesh[index * 3]!, y: mesh[index * 3 + 1]! });
    return { x, y, z: mesh[index * 3 + 2]! * scale };
  });
}

/** Returns the landmarks, in photo pixels, of the only face in `image`. */
export function locateLandmarks(
  networks: FaceNetworks,
  image: RgbImage,
): Landmark[] | 'no_face' | 'multiple_faces' | 'head_turned' {
  const detections = detectFaces(networks, image);
  const [best] = detections;
  if (best && best.probability > PROFILE.minProbability && best.eyeSpan < PROFILE.maxEyeSpan) {
    return 'head_turned';
  }

  const [largest, second] = detections
    .flatMap((box) => {
      const landmarks = runMesh(networks, image, box);
      return landmarks ? { size: box.size, landmarks } : [];
    })
    .sort((left, right) => right.size - left.size);
  if (!largest) return 'no_face';
  if (second && second.size >= largest.size * MIN_RELATIVE_FACE_SIZE) return 'multiple_faces';
  return largest.landmarks;
}
