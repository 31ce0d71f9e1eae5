import type { MapRegion } from '@/adapters/map';
import type { SearchArea } from '@/api/professionals';

const KM_PER_DEGREE = 111.2;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Treats the ground as flat, which is accurate for points within one city. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const lngScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * lngScale) * KM_PER_DEGREE;
}

export function toSearchArea({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: MapRegion): SearchArea {
  return {
    south: Math.max(latitude - latitudeDelta / 2, -90),
    north: Math.min(latitude + latitudeDelta / 2, 90),
    west: Math.max(longitude - longitudeDelta / 2, -180),
    east: Math.min(longitude + longitudeDelta / 2, 180),
  };
}
