export const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

export type BoundingBox = Record<'south' | 'north' | 'west' | 'east', number>;

export const WORLD_BOUNDING_BOX: BoundingBox = { south: -90, north: 90, west: -180, east: 180 };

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
