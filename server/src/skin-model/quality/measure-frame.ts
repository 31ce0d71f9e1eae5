import type { RgbImage } from '../image/rgb-image.js';
import { computeQuantiles } from '../statistics.js';

/** sRGB samples, from 0 to 255, that 1% and 10% of the whole photo exceed. */
export interface Frame {
  brightestSample: number;
  backgroundSample: number;
}

/** A prime, so that the sampled values cover every channel and column. */
const SAMPLE_STEP = 503;

export function measureFrame({ data }: RgbImage): Frame {
  const samples: number[] = [];
  for (let index = 0; index < data.length; index += SAMPLE_STEP) samples.push(data[index]!);
  const [brightestSample, backgroundSample] = computeQuantiles(samples, 0.99, 0.9);
  return { brightestSample, backgroundSample };
}
