import { getAngle, getDistance, type Point, type RgbImage, warpImage } from '../image/rgb-image.js';
import { type FaceNetworks, runNetwork } from './face-networks.js';

/** A square around a face, in photo pixels, rotated by `angle` radians. */
export interface FaceBox {
  center: Point;
  size: number;
  angle: number;
}

const INPUT_SIZE = 256;
/** BlazeFace predicts from two grids of anchors. */
const ANCHOR_GRIDS = [
  { stride: 16, anchorsPerCell: 2, logitOutput: 'Identity:0', boxOutput: 'Identity_2:0' },
  { stride: 32, anchorsPerCell: 6, logitOutput: 'Identity_1:0', boxOutput: 'Identity_3:0' },
];
/** Centre, width and height, then six key points, of which the first two are the eyes. */
const VALUES_PER_BOX = 16;
/** A probability of 0.27. The mesh network rejects the false positives that this admits. */
const MIN_LOGIT = -1;
const MAX_CANDIDATE_COUNT = 4;

/** Returns face candidates, the most probable first. */
export function detectFaces(networks: FaceNetworks, image: RgbImage): FaceBox[] {
  const side = Math.max(image.width, image.height);
  const scale = side / INPUT_SIZE;
  const origin = { x: (image.width - side) / 2, y: (image.height - side) / 2 };
  const input = warpImage(image, { origin, scale, angle: 0 }, INPUT_SIZE, INPUT_SIZE);
  const outputNames = ANCHOR_GRIDS.flatMap((grid) => [grid.logitOutput, grid.boxOutput]);
  const outputs = runNetwork(networks.detector, input, -1, outputNames);

  const candidates: (FaceBox & { logit: number })[] = [];
  ANCHOR_GRIDS.forEach(({ stride, anchorsPerCell }, gridIndex) => {
    const columnCount = INPUT_SIZE / stride;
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
      const angle = getAngle(readPoint(4), readPoint(6));
      candidates.push({ logit, center: readPoint(0), size: scale * box[2]!, angle });
    });
  });

  const faces: FaceBox[] = [];
  for (const candidate of candidates.sort((left, right) => right.logit - left.logit)) {
    const isDuplicate = faces.some(
      (face) =>
        getDistance(face.center, candidate.center) < Math.max(face.size, candidate.size) / 2,
    );
    if (!isDuplicate) faces.push(candidate);
  }
  return faces.slice(0, MAX_CANDIDATE_COUNT);
}
