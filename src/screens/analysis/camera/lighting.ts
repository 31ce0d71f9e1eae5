export type Lighting = 'unknown' | 'good' | 'dark' | 'bright' | 'backlit' | 'side' | 'overhead';

/** The side of the square thumbnail, in pixels. */
export const THUMBNAIL_SIDE = 8;

/** Half-open ranges of thumbnail pixels, for a face that fills the oval. */
type Region = { columns: [number, number]; rows: [number, number] };

const FRAME: Region = { columns: [0, 8], rows: [0, 8] };
const FACE: Region = { columns: [2, 6], rows: [2, 6] };
const FOREHEAD: Region = { columns: [3, 5], rows: [2, 3] };
const LOWER_FACE: Region = { columns: [2, 6], rows: [3, 6] };
const LOWER_FACE_HALVES: Region[] = [
  { columns: [2, 4], rows: [3, 6] },
  { columns: [4, 6], rows: [3, 6] },
];
const BACKGROUND: Region[] = [
  { columns: [0, 1], rows: [0, 6] },
  { columns: [1, 7], rows: [0, 1] },
  { columns: [7, 8], rows: [0, 6] },
];

/** The weights of red, green and blue. Skin of every tone is brightest in red. */
const LUMA = [0.299, 0.587, 0.114];
const RED = [1, 0, 0];

// Levels are from 0 to 255. No rule tests a dim face alone, because dark skin is not low light.
/** Well-lit skin of tone VI exceeds this in red by itself, whatever is behind it. */
const MIN_BRIGHT_PIXEL_RED = 70;
const MAX_FACE_LUMA = 215;
/** A window saturates the camera; a white wall behind dark skin does not. */
const BACKLIGHT = { backgroundLuma: 238, ratioToFace: 1.7 };
/** One stop. */
const MAX_SIDE_RATIO = 1.37;
/** Shine alone raises the ratio on dark skin, and the difference on light skin. */
const OVERHEAD_LIGHT = { redRatio: 1.25, redDifference: 34 };

function getLevels(rgbaPixels: ArrayLike<number>, weights: number[], region: Region): number[] {
  const levels: number[] = [];
  for (let row = region.rows[0]; row < region.rows[1]; row += 1) {
    for (let column = region.columns[0]; column < region.columns[1]; column += 1) {
      const offset = 4 * (row * THUMBNAIL_SIDE + column);
      levels.push(
        weights.reduce((sum, weight, index) => sum + weight * (rgbaPixels[offset + index] ?? 0), 0),
      );
    }
  }
  return levels;
}

/** Classifies a thumbnail of the whole frame. */
export function classifyLighting(rgbaPixels: ArrayLike<number>): Lighting {
  const getMean = (weights: number[], region: Region) => {
    const levels = getLevels(rgbaPixels, weights, region);
    return levels.reduce((sum, level) => sum + level) / levels.length;
  };
  const countAbove = (minLevel: number, weights: number[], regions: Region[]) =>
    regions
      .flatMap((region) => getLevels(rgbaPixels, weights, region))
      .filter((level) => level >= minLevel).length;

  if (countAbove(MIN_BRIGHT_PIXEL_RED, RED, [FRAME]) < 4) return 'dark';

  const faceLuma = getMean(LUMA, FACE);
  if (faceLuma > MAX_FACE_LUMA) return 'bright';

  const backlightLuma = Math.max(BACKLIGHT.backgroundLuma, faceLuma * BACKLIGHT.ratioToFace);
  if (countAbove(backlightLuma, LUMA, BACKGROUND) >= 3) return 'backlit';

  const halves = LOWER_FACE_HALVES.map((region) => getMean(LUMA, region));
  if (Math.max(...halves) > MAX_SIDE_RATIO * Math.min(...halves)) return 'side';

  const foreheadRed = getMean(RED, FOREHEAD);
  const lowerFaceRed = getMean(RED, LOWER_FACE);
  const isFromAbove =
    foreheadRed > OVERHEAD_LIGHT.redRatio * lowerFaceRed &&
    foreheadRed > OVERHEAD_LIGHT.redDifference + lowerFaceRed;
  return isFromAbove ? 'overhead' : 'good';
}
