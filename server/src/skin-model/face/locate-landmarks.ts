import {
  getAngle,
  getDistance,
  getMidpoint,
  type Point,
  type RgbImage,
  transformPoint,
  warpImage,
} from '../image/rgb-image.js';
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
const MIN_FACE_PROBABILITY = 0.5;
/** A face smaller than this share of the largest one is in the background, and is ignored. */
const MIN_RELATIVE_FACE_SIZE = 0.25;

function runMesh(networks: FaceNetworks, image: RgbImage, box: FaceBox): Landmark[] | null {
  const scale = (box.size * CROP_TO_FACE_RATIO) / INPUT_SIZE;
  const corner = { x: -INPUT_SIZE / 2, y: -INPUT_SIZE / 2 };
  const origin = transformPoint({ origin: box.center, scale, angle: box.angle }, corner);
  const toPhoto = { origin, scale, angle: box.angle };
  const input = warpImage(image, toPhoto, INPUT_SIZE, INPUT_SIZE);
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

function getMeshBox(landmarks: Landmark[]): FaceBox {
  const [top, bottom] = [landmarks[LANDMARKS.foreheadTop]!, landmarks[LANDMARKS.chinBottom]!];
  return {
    center: getMidpoint(top, bottom),
    size: getDistance(top, bottom),
    angle: getAngle(landmarks[LANDMARKS.rightEyeOuter]!, landmarks[LANDMARKS.leftEyeOuter]!),
  };
}

/** Returns the landmarks, in photo pixels, of the only face in `image`. */
export function locateLandmarks(
  networks: FaceNetworks,
  image: RgbImage,
): Landmark[] | 'no_face' | 'multiple_faces' {
  const meshes = detectFaces(networks, image)
    .map((box) => runMesh(networks, image, box))
    .filter((mesh) => mesh !== null);
  const [box, ...otherBoxes] = meshes.map(getMeshBox).sort((left, right) => right.size - left.size);
  if (!box) return 'no_face';
  const isSecondFace = (other: FaceBox) =>
    other.size >= box.size * MIN_RELATIVE_FACE_SIZE &&
    getDistance(other.center, box.center) > box.size / 2;
  if (otherBoxes.some(isSecondFace)) return 'multiple_faces';
  // The detector's box varies with the framing; a second pass on the mesh's own box does not.
  return runMesh(networks, image, box) ?? 'no_face';
}
