import { SCORE_KEYS, type ScoreKey } from '../../src/common/skin-options.js';
import type { Point } from '../../src/skin-model/image/rgb-image.js';
import { SeededRandom } from '../seeded-random.js';
import type { Rgb } from './encode-srgb.js';
import type { Patch, SkinCanvas } from './skin-canvas.js';

/**
 * Strengths from 0 (absent) to 1 (pronounced), each named after the score that it should worsen:
 * `texture` paints roughness, `oiliness` shine and `dehydration` a mesh of fine lines.
 */
export type SkinFeatures = Partial<Record<ScoreKey, number>>;

export const FULL_STRENGTH_BLEMISH_COUNT = 28;

// Relative absorbance per channel: melanin's rises towards blue, haemoglobin's peaks in green.
const MELANIN: Rgb = [0.74, 1, 1.24];
const HEMOGLOBIN: Rgb = [0.35, 1, 0.87];
const SHADOW: Rgb = [0.92, 1, 1.04];

function createMirroredPair(patch: Patch): Patch[] {
  return [patch, { ...patch, x: -patch.x, angle: -(patch.angle ?? 0) }];
}

const FOREHEAD: Patch = { x: 0, y: -41, radiusX: 44, radiusY: 14 };
const NOSE: Patch = { x: 0, y: 22, radiusX: 9, radiusY: 17 };
const CHIN: Patch = { x: 0, y: 95, radiusX: 19, radiusY: 9 };
const CHEEKS = createMirroredPair({ x: 43, y: 40, radiusX: 16, radiusY: 24 });
const INNER_CHEEKS = createMirroredPair({ x: 34, y: 32, radiusX: 18, radiusY: 13 });
const WHOLE_FACE: Patch = { x: 0, y: 20, radiusX: 65, radiusY: 90 };
const MARK_AREAS = [FOREHEAD, ...CHEEKS, FOREHEAD, ...CHEEKS, CHIN];

function getRandomBetween(random: SeededRandom, min: number, max: number): number {
  return min + (max - min) * random.getFloat();
}

/** Calls `paint` at `count` points, spread uniformly over each of `areas` in turn. */
function scatterPoints(
  random: SeededRandom,
  areas: Patch[],
  count: number,
  paint: (center: Point) => void,
): void {
  for (let index = 0; index < Math.round(count); index++) {
    const area = areas[index % areas.length]!;
    const distance = Math.sqrt(random.getFloat());
    const direction = 2 * Math.PI * random.getFloat();
    paint({
      x: area.x + area.radiusX * distance * Math.cos(direction),
      y: area.y + area.radiusY * distance * Math.sin(direction),
    });
  }
}

function createDisc(center: Point, radius: number): Patch {
  return { ...center, radiusX: radius, radiusY: radius };
}

/** A raised red blemish, 2 to 5 mm wide at half its contrast. */
function paintBlemish(canvas: SkinCanvas, center: Point, random: SeededRandom): void {
  const radius = getRandomBetween(random, 2, 4.5);
  const disc = createDisc(center, radius);
  canvas.absorbLight(disc, HEMOGLOBIN, getRandomBetween(random, 0.2, 0.5));
  canvas.absorbLight(disc, MELANIN, getRandomBetween(random, 0, 0.08));
  const apex = createDisc({ x: center.x, y: center.y - radius / 5 }, radius / 4);
  canvas.absorbLight(apex, SHADOW, -getRandomBetween(random, 0, 0.25));
}

/** A flat brown spot, 2 to 5 mm wide at half its contrast. */
function paintSpot(canvas: SkinCanvas, center: Point, random: SeededRandom): void {
  const radiusX = getRandomBetween(random, 1.8, 4.5);
  const radiusY = radiusX * getRandomBetween(random, 0.7, 1);
  const patch = { ...center, radiusX, radiusY, angle: Math.PI * random.getFloat() };
  canvas.absorbLight(patch, MELANIN, getRandomBetween(random, 0.18, 0.45));
}

type Painter = (canvas: SkinCanvas, strength: number, random: SeededRandom) => void;

const PAINTERS: Record<ScoreKey, Painter> = {
  acne: (canvas, strength, random) =>
    scatterPoints(random, MARK_AREAS, FULL_STRENGTH_BLEMISH_COUNT * strength, (center) =>
      paintBlemish(canvas, center, random),
    ),
  spots: (canvas, strength, random) =>
    scatterPoints(random, MARK_AREAS, 40 * strength, (center) => paintSpot(canvas, center, random)),
  redness: (canvas, strength) => {
    const flush = createMirroredPair({ x: 38, y: 36, radiusX: 30, radiusY: 30 });
    for (const patch of [...flush, { ...NOSE, radiusX: 16, radiusY: 24 }]) {
      canvas.absorbLight(patch, HEMOGLOBIN, 0.42 * strength);
    }
  },
  wrinkles: (canvas, strength, random) => {
    for (const y of [-49, -43, -37, -31]) {
      for (const x of [-22, 0, 22]) {
        const angle = x / 300 + getRandomBetween(random, -0.03, 0.03);
        const line = { x, y: y + Math.abs(x) / 25, radiusX: 23, radiusY: 1.1, angle };
        canvas.absorbLight(line, SHADOW, 0.24 * strength);
      }
    }
    const frownLines = createMirroredPair({ x: 4, y: -19, radiusX: 1.1, radiusY: 11 });
    const eyeLines = [10, 13, 16].flatMap((y) =>
      createMirroredPair({ x: 35, y, radiusX: 15, radiusY: 0.7, angle: -0.08 }),
    );
    for (const line of [...frownLines, ...eyeLines]) {
      canvas.absorbLight(line, SHADOW, 0.24 * strength);
    }
  },
  pores: (canvas, strength, random) =>
    scatterPoints(random, [NOSE, ...INNER_CHEEKS, ...INNER_CHEEKS], 500, (center) =>
      canvas.absorbLight(createDisc(center, 0.7), SHADOW, 0.36 * strength),
    ),
  dehydration: (canvas, strength, random) =>
    scatterPoints(random, [FOREHEAD, ...CHEEKS], 420, (center) => {
      const angle = random.pickItem([-0.7, 0.7]) + getRandomBetween(random, -0.2, 0.2);
      canvas.absorbLight({ ...center, radiusX: 5, radiusY: 0.5, angle }, SHADOW, 0.2 * strength);
    }),
  dark_circles: (canvas, strength) => {
    for (const patch of createMirroredPair({ x: 30, y: 12, radiusX: 22, radiusY: 10 })) {
      canvas.absorbLight(patch, SHADOW, 0.55 * strength);
    }
  },
  texture: (canvas, strength, random) =>
    scatterPoints(random, [WHOLE_FACE], 12_000, (center) => {
      const amount = random.pickItem([-0.17, 0.17]) * strength;
      canvas.absorbLight(createDisc(center, 1), SHADOW, amount);
    }),
  oiliness: (canvas, strength) => {
    const highlights = [
      { x: 0, y: -38, radiusX: 28, radiusY: 15 },
      { x: 0, y: 24, radiusX: 6, radiusY: 18 },
      { x: 0, y: 97, radiusX: 11, radiusY: 8 },
      ...createMirroredPair({ x: 38, y: 31, radiusX: 14, radiusY: 11 }),
    ];
    for (const patch of highlights) canvas.reflectLight(patch, 0.3 * strength);
  },
};

/** With the same `seed`, a stronger feature contains every mark of a weaker one. */
export function paintSkinFeatures(canvas: SkinCanvas, features: SkinFeatures, seed: string): void {
  for (const key of SCORE_KEYS) {
    const strength = features[key];
    if (strength) PAINTERS[key](canvas, strength, new SeededRandom(`${seed}:${key}`));
  }
}
