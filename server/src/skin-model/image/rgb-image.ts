/** Interleaved sRGB samples from 0 to 255. */
export interface RgbImage<Samples = Uint8Array> {
  width: number;
  height: number;
  data: Samples;
}

export interface Point {
  x: number;
  y: number;
}

/** Rotates by `angle` (radians, clockwise on screen), scales, then moves (0, 0) to `origin`. */
export interface Similarity {
  origin: Point;
  scale: number;
  angle: number;
}

export function transformPoint({ origin, scale, angle }: Similarity, { x, y }: Point): Point {
  const [cosine, sine] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  return { x: origin.x + cosine * x - sine * y, y: origin.y + sine * x + cosine * y };
}

export function invertSimilarity({ origin, scale, angle }: Similarity): Similarity {
  const rotation = { origin: { x: 0, y: 0 }, scale: 1 / scale, angle: -angle };
  return { ...rotation, origin: transformPoint(rotation, { x: -origin.x, y: -origin.y }) };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/**
 * Resamples `source` into a `width` by `height` image. `toSource` maps output coordinates to
 * source coordinates; pixels outside the source are black. Each output pixel averages 2 x 2
 * bilinear samples, so that its sharpness depends little on the scale and the sub-pixel phase.
 */
export function warpImage(
  source: RgbImage,
  toSource: Similarity,
  width: number,
  height: number,
): RgbImage<Float32Array> {
  const data = new Float32Array(width * height * 3);
  const { data: samples, width: sourceWidth, height: sourceHeight } = source;
  const stride = sourceWidth * 3;
  const stepX = (toSource.scale * Math.cos(toSource.angle)) / 2;
  const stepY = (toSource.scale * Math.sin(toSource.angle)) / 2;
  for (let sampleRow = 0; sampleRow < height * 2; sampleRow++) {
    const start = transformPoint(toSource, { x: 0.25, y: 0.25 + sampleRow / 2 });
    const rowOffset = (sampleRow >> 1) * width;
    for (let sampleColumn = 0; sampleColumn < width * 2; sampleColumn++) {
      const x = start.x - 0.5 + sampleColumn * stepX;
      const y = start.y - 0.5 + sampleColumn * stepY;
      if (x < 0 || y < 0 || x >= sourceWidth - 1 || y >= sourceHeight - 1) continue;
      const column = x | 0;
      const row = y | 0;
      const bottomRight = ((x - column) * (y - row)) / 4;
      const topRight = (x - column) / 4 - bottomRight;
      const bottomLeft = (y - row) / 4 - bottomRight;
      const topLeft = 0.25 - topRight - bottomLeft - bottomRight;
      const input = row * stride + column * 3;
      const output = (rowOffset + (sampleColumn >> 1)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        data[output + channel]! +=
          samples[input + channel]! * topLeft +
          samples[input + channel + 3]! * topRight +
          samples[input + channel + stride]! * bottomLeft +
          samples[input + channel + stride + 3]! * bottomRight;
      }
    }
  }
  return { width, height, data };
}
