import { mapKeys } from '../../common/map-keys.js';
import { getPolygonIndices } from '../image/plane.js';
import type { Point } from '../image/rgb-image.js';
import { clamp } from '../statistics.js';
import { FACE_GRID } from './face-grid.js';

/** A Face Mesh landmark index, or one moved down and right by the given millimetres. */
type Vertex = number | readonly [landmarkIndex: number, down: number, right?: number];

/** A rectangle around a landmark, in millimetres. */
function createBox(
  landmarkIndex: number,
  halfWidth: number,
  halfHeight: number,
  down = 0,
): Vertex[] {
  return [
    [landmarkIndex, down - halfHeight, -halfWidth],
    [landmarkIndex, down - halfHeight, halfWidth],
    [landmarkIndex, down + halfHeight, halfWidth],
    [landmarkIndex, down + halfHeight, -halfWidth],
  ];
}

/** Each region is a list of polygons. */
// prettier-ignore
const REGIONS = {
  forehead: [[[103, 0], [67, -4], [109, -5], [10, -5], [338, -5], [297, -4], [332, 0], [334, -8], [296, -7], [336, -6], 9, [107, -6], [66, -7], [105, -8]]],
  nose: [[122, 6, 351, 399, 420, 363, 275, 4, 45, 134, 198, 174]],
  right_cheek: [[[116, 2, 5], [117, 2], [118, 2], [119, 2], 100, 36, 205, [216, 0, -2], [212, 0, -3], 210, [169, -3, 1], [135, -2, 3], [138, 0, 4], [213, 0, 3], [147, 0, 4], [123, 0, 4]]],
  left_cheek: [[[345, 2, -5], [346, 2], [347, 2], [348, 2], 329, 266, 425, [436, 0, 2], [432, 0, 3], 430, [394, -3, -1], [364, -2, -3], [367, 0, -4], [433, 0, -3], [376, 0, -4], [352, 0, -4]]],
  chin: [[204, [83, 4], [18, 4], [313, 4], 424, 431, [396, -3], [175, -3], [171, -3], 211]],
  under_eye: [
    [[228, -1], [229, -1], [230, -1], [231, -1], 232, 121, 120, 119, 118, 117],
    [[448, -1], [449, -1], [450, -1], [451, -1], 452, 350, 349, 348, 347, 346],
  ],
  /** The nose zone with the whole of the tip, whose highlight moves across the zone's lower edge. */
  noseWithTip: [[122, 6, 351, 399, 420, 363, [363, 4], [275, 4], [4, 4], [45, 4], [134, 4], 134, 198, 174]],
  /** The skin least often hidden by hair, a beard or a smile's folds. */
  upperCheeks: [
    [117, 118, 119, 100, 36, 205, 50],
    [346, 347, 348, 329, 266, 425, 280],
  ],
  /** The under-eye zone with a margin, up to the lower lashes. */
  eyeSockets: [
    [[33, 0, -6], [133, 0, 4], [121, 4, 4], [119, 4], [117, 4, -4]],
    [[263, 0, 6], [362, 0, -4], [350, 4, -4], [348, 4], [346, 4, 4]],
  ],
  /** Between the eyebrows, where frown lines form. */
  glabella: [createBox(9, 8, 8.5, -3.5)],
  /** The under-eye zone, moved clear of the fold that a smile makes in the lower eyelid. */
  eyeLines: [
    [[228, 1], [229, 1], [230, 1], [231, 1], [232, 2], [121, 5], [120, 5], [119, 5], [118, 5], [117, 5]],
    [[448, 1], [449, 1], [450, 1], [451, 1], [452, 2], [350, 5], [349, 5], [348, 5], [347, 5], [346, 5]],
  ],
  /** The under-eye zone's inner part, 2 mm taller each way, so that a misplaced landmark matters less. */
  tearTroughs: [
    [[229, -3], [230, -3], [231, -3], [232, -2], [121, 2], [120, 2], [119, 2], [118, 2]],
    [[449, -3], [450, -3], [451, -3], [452, -2], [350, 2], [349, 2], [348, 2], [347, 2]],
  ],
  /** A band of cheek just below the tear troughs, which receives nearly the same light. */
  belowTearTroughs: [
    [[121, 5], [120, 5], [119, 5], [118, 5], [118, 13], [119, 13], [120, 13], [121, 11]],
    [[350, 5], [349, 5], [348, 5], [347, 5], [347, 13], [348, 13], [349, 13], [350, 11]],
  ],
  outline: [[[10, -5], [338, -5], [297, -4], 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152, 148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, [67, -4], [109, -5]]],
  /** The eyes with their brows, the nose and the mouth. */
  features: [
    [156, 70, 63, 105, 66, 107, 55, 193, 122, 128, 121, 120, 119, 118, 117, 111, 143],
    [383, 300, 293, 334, 296, 336, 285, 417, 351, 357, 350, 349, 348, 347, 346, 340, 372],
    [122, 351, 357, 429, 358, 327, 2, 98, 129, 209, 128],
    [57, 43, 106, 182, 83, 18, 313, 406, 335, 273, 287, 410, 322, 391, 393, 164, 167, 165, 92, 186],
  ],
  /** This faces upwards, and light from above casts a shadow on the next two. */
  noseRidge: [createBox(5, 4, 4), createBox(195, 3.5, 3.5)],
  noseRoot: [createBox(168, 4, 2.5, -2)],
  belowNose: [createBox(164, 6, 2.5)],
  eyes: [
    [33, 7, 163, 144, 145, 153, 154, 155, 133, 173, 157, 158, 159, 160, 161, 246],
    [263, 249, 390, 373, 374, 380, 381, 382, 362, 398, 384, 385, 386, 387, 388, 466],
  ],
} satisfies Record<string, Vertex[][]>;

const REGION_NAMES = Object.keys(REGIONS) as (keyof typeof REGIONS)[];

/** Regions keep this far from the grid's border, so that filters need no bounds checks. */
const BORDER_MILLIMETERS = 6;

/** The indices of each region's pixels on the face grid. */
export type Regions = Record<keyof typeof REGIONS, number[]>;

function fillPolygons(landmarks: readonly Point[], polygons: Vertex[][]): number[] {
  const parts = polygons.map((vertices) => {
    const polygon = vertices.map((vertex) => {
      const [landmarkIndex, down, right = 0] = typeof vertex === 'number' ? [vertex, 0] : vertex;
      const { x, y } = landmarks[landmarkIndex]!;
      return {
        x: clamp(x + right, BORDER_MILLIMETERS, FACE_GRID.width - BORDER_MILLIMETERS),
        y: clamp(y + down, BORDER_MILLIMETERS, FACE_GRID.height - BORDER_MILLIMETERS),
      };
    });
    return getPolygonIndices(polygon, FACE_GRID);
  });
  return parts.reduce((indices, part) => indices.concat(part));
}

/** `landmarks` lie on the face grid. */
export function locateRegions(landmarks: readonly Point[]): Regions {
  return mapKeys(REGION_NAMES, (name) => fillPolygons(landmarks, REGIONS[name]));
}
