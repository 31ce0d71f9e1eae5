import { getAngle, getDistance, type Point, type RgbImage } from '../image/rgb-image.js';
import { warpImage } from '../image/warp-image.js';
import { computeWeightedMean } from '../statistics.js';
import { type FaceNetworks, runNetwork } from './face-networks.js';

/** A square around a face, in photo pixels, rotated by `angle` radians. */
export interface FaceBox {
  center: Point;
  size: number;
  angle: number;
}

export interface DetectedFace extends FaceBox {
  probability: number;
  /** The distance between the eyes as a share of `size`. */
  eyeSpan: number;
}

interface Candidate {
  probability: number;
  center: Point;
  size: number;
  rightEye: Point;
  leftEye: Point;
}

/**
 * BlazeFace was trained on 256 by 256 pixels. A selfie's face is large, so an input that follows
 * the photo's shape with this longest side finds it too, in a fifth of the time.
 */
const INPUT_SIZE = 128;
const LARGEST_STRIDE = 32;
/** BlazeFace predicts from two grids of anchors. The layers after these assume the trained size. */
const ANCHOR_GRIDS = [
  { stride: 16, anchorsPerCell: 2, logitLayer: 'conv2d_33', boxLayer: 'conv2d_35' },
  { stride: LARGEST_STRIDE, anchorsPerCell: 6, logitLayer: 'conv2d_34', boxLayer: 'conv2d_36' },
];
const OUTPUT_NAMES = ANCHOR_GRIDS.flatMap((grid) => [grid.logitLayer, grid.boxLayer]).map(
  (layer) => `StatefulPartitionedCall/functional_1/${layer}/BiasAdd`,
);
/** Centre, width and height, then six key points, of which the first two are the eyes. */
const VALUES_PER_BOX = 16;
/** A probability of 0.27, from which an anchor helps to locate a face. */
const MIN_LOGIT = -1;
/** Of a face's best anchor. The mesh network rejects the false positives that this admits. */
const MIN_FACE_PROBABILITY = 0.45;
const MAX_FACE_COUNT = 4;

function findCandidates(networks: FaceNetworks, image: RgbImage): Candidate[] {
  const scale = Math.max(image.width, image.height) / INPUT_SIZE;
  const getInputSide = (side: number) => LARGEST_STRIDE * Math.ceil(side / scale / LARGEST_STRIDE);
  const [width, height] = [getInputSide(image.width), getInputSide(image.height)];
  const origin = { x: (image.width - width * scale) / 2, y: (image.height - height * scale) / 2 };
  const input = warpImage(image, { origin, scale, angle: 0 }, { width, height }, 2);
  const outputs = runNetwork(networks.detector, input, -1, OUTPUT_NAMES);

  const candidates: Candidate[] = [];
  ANCHOR_GRIDS.forEach(({ stride, anchorsPerCell }, gridIndex) => {
    const columnCount = width / stride;
    outputs[gridIndex * 2]!.forEach((logit, anchorIndex) => {
      if (logit < MIN_LOGIT) return;
      const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
      const box = outputs[gridIndex * 2 + 1]!.subarray(anchorIndex * VALUES_PER_BOX);
      const readPoint = (offset: number) => ({
        x: origin.x + scale * (box[offset]! + ((cellIndex % columnCount) + 0.5) * stride),
        y:
          origin.y +
          scale * (box[offset + 1]! + (Math.floor(cellIndex / columnCount) + 0.5) * stride),
      });
      const probability = 1 / (1 + Math.exp(-logit));
      candidates.push({
        probability,
        center: readPoint(0),
        size: scale * box[2]!,
        rightEye: readPoint(4),
        leftEye: readPoint(6),
      });
    });
  });
  return candidates;
}

/** The mean of overlapping candidates varies less with the framing than the best one does. */
function mergeCandidates(candidates: Candidate[]): DetectedFace {
  const average = (getValue: (candidate: Candidate) => number) =>
    computeWeightedMean(
      candidates.map((candidate) => ({
        value: getValue(candidate),
        weight: candidate.probability,
      })),
    );
  const averagePoint = (key: 'center' | 'rightEye' | 'leftEye') => ({
    x: average((candidate) => candidate[key].x),
    y: average((candidate) => candidate[key].y),
  });
  const [rightEye, leftEye] = [averagePoint('rightEye'), averagePoint('leftEye')];
  const size = average((candidate) => candidate.size);
  return {
    probability: Math.max(...candidates.map(({ probability }) => probability)),
    center: averagePoint('center'),
    size,
    angle: getAngle(rightEye, leftEye),
    eyeSpan: getDistance(rightEye, leftEye) / size,
  };
}

/** Returns possible faces, the most probable first. */
export function detectFaces(networks: FaceNetworks, image: RgbImage): DetectedFace[] {
  const candidates = findCandidates(networks, image).sort(
    (left, right) => right.probability - left.probability,
  );
  const groups: Candidate[][] = [];
  for (const candidate of candidates) {
    const group = groups.find(
      ([best]) =>
        getDistance(best!.center, candidate.center) < Math.max(best!.size, candidate.size) / 2,
    );
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups
    .map(mergeCandidates)
    .filter(({ probability }) => probability >= MIN_FACE_PROBABILITY)
    .slice(0, MAX_FACE_COUNT);
}
