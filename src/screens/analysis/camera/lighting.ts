export type Lighting = 'unknown' | 'dark' | 'good' | 'bright';

// Bounds on the mean luma of the whole frame, from 0 to 255. The skin alone is not measured,
// because well-lit dark skin would then read as low light.
const MIN_GOOD_LUMA = 50;
const MAX_GOOD_LUMA = 235;

const CHANNEL_COUNT = 4;

/** The ITU-R BT.601 weights of red, green, blue and alpha. */
const LUMA_WEIGHTS = [0.299, 0.587, 0.114, 0];

export function classifyLighting(rgbaPixels: ArrayLike<number>): Lighting {
  const lumaSum = Array.from(rgbaPixels).reduce(
    (sum, value, index) => sum + value * (LUMA_WEIGHTS[index % CHANNEL_COUNT] ?? 0),
    0,
  );
  const meanLuma = lumaSum / (rgbaPixels.length / CHANNEL_COUNT);
  if (meanLuma < MIN_GOOD_LUMA) return 'dark';
  return meanLuma > MAX_GOOD_LUMA ? 'bright' : 'good';
}
