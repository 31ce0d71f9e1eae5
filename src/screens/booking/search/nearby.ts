import type { MapRegion } from '@/adapters/map';
import type { NearbyProfessional } from '@/api/professionals';

export const NEARBY_RADIUS_KM = 50;

/** The map opens on at most this many professionals; the others appear on zooming out. */
const FRAMED_COUNT = 30;
const MARGIN_FACTOR = 1.35;
const MIN_SPAN_DEGREES = 0.02;

export function isNearby({ distanceKm }: NearbyProfessional): boolean {
  return distanceKm <= NEARBY_RADIUS_KM;
}

function frameValues(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES) };
}

/** Frames the nearest professional and those around them. `professionals` is nearest first. */
export function getInitialRegion(professionals: NearbyProfessional[]): MapRegion {
  const maxDistanceKm = (professionals[0]?.distanceKm ?? 0) + NEARBY_RADIUS_KM;
  const framed = professionals
    .slice(0, FRAMED_COUNT)
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm);
  const latitudes = frameValues(framed.map(({ lat }) => lat));
  const longitudes = frameValues(framed.map(({ lng }) => lng));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
