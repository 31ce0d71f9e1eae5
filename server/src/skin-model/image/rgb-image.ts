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
