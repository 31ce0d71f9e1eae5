// Each SVG element is a native view, so repeated shapes are joined into one path.

type Point = [x: number, y: number];

/** Parses `points` in the format of an SVG polygon: "x,y x,y". */
function parsePoints(points: string): Point[] {
  return points.split(' ').map((point) => point.split(',').map(Number) as Point);
}

/** Repeats `relativePath`, which has only relative commands, from each of `points`. */
export function repeatPath(relativePath: string, points: string): string {
  return parsePoints(points)
    .map(([x, y]) => `M${x} ${y}${relativePath}`)
    .join('');
}

/** A relative path: a circle around the current point. */
export function createCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** The points of a grid whose first point is the origin. */
export function createGrid(columnCount: number, rowCount: number, step: number): string {
  return Array.from(
    { length: columnCount * rowCount },
    (_, index) => `${(index % columnCount) * step},${Math.floor(index / columnCount) * step}`,
  ).join(' ');
}

/** `count` points, clockwise on a circle, starting at its top. */
export function createRing(
  count: number,
  radius: number,
  [centerX, centerY]: Point = [0, 0],
): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const x = centerX + radius * Math.sin(angle);
    const y = centerY - radius * Math.cos(angle);
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  }).join(' ');
}

/**
 * A closed outline with an outward arc between each pair of the clockwise `points`.
 * `radiusRatio` is an arc's radius over its chord; 0.5 gives semicircles.
 */
export function createScallops(points: string, radiusRatio = 0.62): string {
  const vertices = parsePoints(points);
  const arcs = vertices.map(([x, y], index) => {
    const [nextX, nextY] = vertices[(index + 1) % vertices.length] as Point;
    const radius = (radiusRatio * Math.hypot(nextX - x, nextY - y)).toFixed(1);
    return `A${radius} ${radius} 0 0 1 ${nextX} ${nextY}`;
  });
  return `M${vertices[0]}${arcs.join('')}Z`;
}
