import type { MapRegion } from '@/adapters/map';
import type { NearbyProfessional } from '@/api/professionals';
import { getDistanceKm } from './coordinates';

export const NEARBY_RADIUS_KM = 50;

/** The map opens on at most this many professionals; the others appear on zooming out. */
const MAX_INITIAL_PIN_COUNT = 30;
const SAME_ADDRESS_RADIUS_KM = 0.03;
const MARGIN_FACTOR = 1.35;
const MIN_SPAN_DEGREES = 0.02;

export function isNearby({ distanceKm }: NearbyProfessional): boolean {
  return distanceKm <= NEARBY_RADIUS_KM;
}

export type AddressGroup = [NearbyProfessional, ...NearbyProfessional[]];

/** Groups the professionals whose pins would cover each other at any zoom. */
export function groupByAddress(professionals: NearbyProfessional[]): AddressGroup[] {
  const groups: AddressGroup[] = [];
  for (const professional of professionals) {
    const group = groups.find(
      ([first]) => getDistanceKm(first, professional) < SAME_ADDRESS_RADIUS_KM,
    );
    if (group) group.push(professional);
    else groups.push([professional]);
  }
  return groups;
}

function getCenterAndSpan(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES) };
}

/** The region of the nearest professional and those within 50 km. The input is nearest first. */
export function getInitialRegion(professionals: NearbyProfessional[]): MapRegion {
  const maxDistanceKm = (professionals[0]?.distanceKm ?? 0) + NEARBY_RADIUS_KM;
  const visibleProfessionals = professionals
    .slice(0, MAX_INITIAL_PIN_COUNT)
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm);
  const latitudes = getCenterAndSpan(visibleProfessionals.map(({ lat }) => lat));
  const longitudes = getCenterAndSpan(visibleProfessionals.map(({ lng }) => lng));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
