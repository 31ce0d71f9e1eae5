import { type RgbImage, type Similarity, transformPoint } from './rgb-image.js';
import { allocateFloats } from './scratch-memory.js';

/** Source positions are rounded to eighths of a pixel, so a sample's four weights sum to 64. */
const SUBPIXEL_BITS = 3;
const SUBPIXEL_COUNT = 1 << SUBPIXEL_BITS;
/** In a little-endian word read at a pixel, these select red and blue, and green. */
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;

/**
 * Resamples `source` into a `width` by `height` image. `toSource` maps output coordinates to
 * source coordinates; pixels outside the source are black. Each output pixel averages
 * `samplesPerAxis` squared bilinear samples; with 2, its sharpness depends little on the scale and
 * the sub-pixel phase.
 *
 * This is the hottest loop of the model. It reads a pixel as one word and sums red and blue in
 * the two halves of one integer, which four samples cannot overflow (255 * 64 * 4 < 2 ** 16).
 */
export function warpImage(
  source: RgbImage,
  toSource: Similarity,
  { width, height }: { width: number; height: number },
  samplesPerAxis: 1 | 2,
): RgbImage<Float32Array> {
  const data = allocateFloats(width * height * 3);
  const pixels = new DataView(source.data.buffer, source.data.byteOffset, source.data.byteLength);
  const stride = source.width * 3;
  // A word reaches one byte into the next pixel, hence the spare column.
  const [endX, endY] = [(source.width - 2) * SUBPIXEL_COUNT, (source.height - 1) * SUBPIXEL_COUNT];
  const normalization = 1 / (SUBPIXEL_COUNT * samplesPerAxis) ** 2;
  const stepX = (SUBPIXEL_COUNT * toSource.scale * Math.cos(toSource.angle)) / samplesPerAxis;
  const stepY = (SUBPIXEL_COUNT * toSource.scale * Math.sin(toSource.angle)) / samplesPerAxis;
  const first = transformPoint(toSource, { x: 0.5 / samplesPerAxis, y: 0.5 / samplesPerAxis });
  // Pixel centres lie at 0.5, and the added 0.5 turns the truncation below into rounding.
  const firstX = (first.x - 0.5) * SUBPIXEL_COUNT + 0.5;
  const firstY = (first.y - 0.5) * SUBPIXEL_COUNT + 0.5;

  let output = 0;
  for (let top = 0; top < height * samplesPerAxis; top += samplesPerAxis) {
    for (let left = 0; left < width * samplesPerAxis; left += samplesPerAxis) {
      let redBlue = 0;
      let green = 0;
      for (let row = top; row < top + samplesPerAxis; row++) {
        for (let column = left; column < left + samplesPerAxis; column++) {
          const x = (firstX + column * stepX - row * stepY) | 0;
          const y = (firstY + column * stepY + row * stepX) | 0;
          if (x < 0 || y < 0 || x >= endX || y >= endY) continue;
          const offset = (y >> SUBPIXEL_BITS) * stride + (x >> SUBPIXEL_BITS) * 3;
          const rightWeight = x & (SUBPIXEL_COUNT - 1);
          const leftWeight = SUBPIXEL_COUNT - rightWeight;
          const lowerWeight = y & (SUBPIXEL_COUNT - 1);
          const upperWeight = SUBPIXEL_COUNT - lowerWeight;
          const upperLeft = pixels.getInt32(offset, true);
          const upperRight = pixels.getInt32(offset + 3, true);
          const lowerLeft = pixels.getInt32(offset + stride, true);
          const lowerRight = pixels.getInt32(offset + stride + 3, true);
          const upperRedBlue =
            (upperLeft & RED_BLUE_MASK) * leftWeight + (upperRight & RED_BLUE_MASK) * rightWeight;
          const lowerRedBlue =
            (lowerLeft & RED_BLUE_MASK) * leftWeight + (lowerRight & RED_BLUE_MASK) * rightWeight;
          const upperGreen =
            (upperLeft & GREEN_MASK) * leftWeight + (upperRight & GREEN_MASK) * rightWeight;
          const lowerGreen =
            (lowerLeft & GREEN_MASK) * leftWeight + (lowerRight & GREEN_MASK) * rightWeight;
          redBlue = (redBlue + upperRedBlue * upperWeight + lowerRedBlue * lowerWeight) | 0;
          green += upperGreen * upperWeight + lowerGreen * lowerWeight;
        }
      }
      data[output++] = (redBlue & 0xffff) * normalization;
      data[output++] = (green >> 8) * normalization;
      data[output++] = (redBlue >>> 16) * normalization;
    }
  }
  return { width, height, data };
}
