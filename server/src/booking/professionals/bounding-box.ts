export const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

export type BoundingBox = Record<'south' | 'north' | 'west' | 'east', number>;

export const WORLD_BOUNDING_BOX: BoundingBox = { south: -90, north: 90, west: -180, east: 180 };

export function getCenter({ south, north, west, east }: BoundingBox): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function intersectBoxes(left: BoundingBox, right: BoundingBox): BoundingBox {
  return {
    south: Math.max(left.south, right.south),
    north: Math.min(left.north, right.north),
    west: Math.max(left.west, right.west),
    east: Math.min(left.east, right.east),
  };
}

/** Contains the circle of `radiusKm` around a point in or near Brazil. */
export function getBoundingBox({ lat, lng }: Coordinates, radiusKm: number): BoundingBox {
  const latOffset = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const lngOffset = latOffset / Math.cos((Math.abs(lat) + latOffset) * RADIANS_PER_DEGREE);
  return {
    south: lat - latOffset,
    north: lat + latOffset,
    west: lng - lngOffset,
    east: lng + lngOffset,
  };
}
