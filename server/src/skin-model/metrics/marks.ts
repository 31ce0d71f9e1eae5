import { CLIPPING_LEVEL } from '../face/log-planes.js';
import type { Skin } from '../face/segment-skin.js';
import { getColorGain } from '../quality/measure-detail.js';
import { getSkinDarkness } from '../quality/measure-light.js';
import type { PhotoConditions } from '../quality/photo-conditions.js';
import { computeRamp } from '../statistics.js';
import { createMarkFinder, type Mark } from './find-marks.js';
import { CHEEKS, type ZoneValues } from './zone-values.js';

/** The nose is omitted: the shadows beside its wings look like marks. */
const MARK_ZONES = ['forehead', ...CHEEKS, 'chin'] as const;

// Each pair holds the values at which a mark counts not at all and in full. A share is relative to
// the mark's mean contrast.
const BLEMISH = {
  clutterFactor: 3,
  contrast: [0.025, 0.165],
  excess: [0, 0.02],
  excessShare: [0.03, 0.18],
} as const;
const SPOT = {
  clutterFactor: 1.2,
  contrast: [0, 0.15],
  excessShare: [0.33, 0.13],
  centerDepthShare: [2.5, 1.4],
} as const;
/** Keeps the shares of a faint mark finite. */
const MIN_MEAN_CONTRAST = 0.01;
/** Up to about this count, each spot adds the same to the metric. */
const SPOT_COUNT_UNIT = 18;

function getShare(value: number, { green }: Mark): number {
  return value / Math.max(green.mean, MIN_MEAN_CONTRAST);
}

/** From 0 to 1: how clearly `mark` is a red blemish. */
function getBlemishWeight(mark: Mark, photo: PhotoConditions): number {
  const { green, greenExcess, clutter } = mark;
  const colorGain = getColorGain(photo);
  // On dark skin most clutter is shine, which has no colour and cannot pass for a blemish.
  const clutterFactor = BLEMISH.clutterFactor / (1 + getSkinDarkness(photo));
  return (
    computeRamp(green.pair - clutterFactor * clutter, ...BLEMISH.contrast) *
    computeRamp((colorGain * (greenExcess.pair + greenExcess.point)) / 2, ...BLEMISH.excess) *
    computeRamp(colorGain * getShare(greenExcess.mean, mark), ...BLEMISH.excessShare)
  );
}

/** From 0 to 1: how clearly `mark` is a brown spot that is wider than a pore. */
function getSpotWeight(mark: Mark): number {
  return (
    computeRamp(mark.green.pair - SPOT.clutterFactor * mark.clutter, ...SPOT.contrast) *
    computeRamp(getShare(mark.greenExcess.mean, mark), ...SPOT.excessShare) *
    computeRamp(getShare(mark.centerDepth, mark), ...SPOT.centerDepthShare)
  );
}

/**
 * Acne is the count of blemishes that a whole face would have at each zone's density, and spots
 * are the logarithm of such a count.
 */
export function measureMarks(
  skin: Skin,
  photo: PhotoConditions,
): Record<'acne' | 'spots', ZoneValues> {
  const { red, regions } = skin.face;
  const findMarks = createMarkFinder(skin);
  const faceArea = MARK_ZONES.reduce((sum, zone) => sum + regions[zone].length, 0);
  const acne: ZoneValues = {};
  const spots: ZoneValues = {};
  for (const zone of MARK_ZONES) {
    const bareIndices = skin.zones[zone]?.indices ?? [];
    // Where red is clipped, every mark looks red.
    const indices = bareIndices.filter((index) => red.data[index]! < CLIPPING_LEVEL);
    if (indices.length <= bareIndices.length / 2) continue;
    const marks = findMarks(indices);
    const countMarks = (getWeight: (mark: Mark) => number) =>
      (marks.reduce((sum, mark) => sum + getWeight(mark), 0) * faceArea) / indices.length;
    acne[zone] = countMarks((mark) => getBlemishWeight(mark, photo));
    spots[zone] = Math.log1p(countMarks(getSpotWeight) / SPOT_COUNT_UNIT);
  }
  return { acne, spots };
}
