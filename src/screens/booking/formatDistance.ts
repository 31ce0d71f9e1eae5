import type { TFunction } from 'i18next';
import { getCityOptions } from '@/formatting/cities';
import { formatNumber } from '@/formatting/numbers';

/** The device position is rounded to about 100 m, so no smaller distance is shown. */
const MIN_DISTANCE_KM = 0.1;

export function formatDistance(distanceKm: number): string {
  return `${formatNumber(Math.max(distanceKm, MIN_DISTANCE_KM), distanceKm < 10 ? 1 : 0)}\u00a0km`;
}

export interface Distance {
  distanceKm: number;
  /** The city, as "Name, UF", from whose centre it is measured. Undefined for the device position. */
  originCity: string | undefined;
}

/** As in "from the centre of Recife". */
export function describeOriginCity(t: TFunction, originCity: string): string {
  return t('booking.search.fromCenterOf', getCityOptions(originCity.replace(/,.*/, '')));
}

/** Omits the origin's name for a professional in that `city`. */
export function describeDistance(
  t: TFunction,
  { distanceKm, originCity }: Distance,
  city: string,
): string {
  const distance = formatDistance(distanceKm);
  if (originCity === undefined) return distance;
  return `${distance} ${originCity === city ? t('booking.search.fromCenter') : describeOriginCity(t, originCity)}`;
}
