import type { TFunction } from 'i18next';
import { formatNumber } from '@/formatting/numbers';

/** The device position is rounded to about 100 m, so no smaller distance is shown. */
const MIN_DISTANCE_KM = 0.1;

export function formatDistance(distanceKm: number): string {
  return `${formatNumber(Math.max(distanceKm, MIN_DISTANCE_KM), distanceKm < 10 ? 1 : 0)}\u00a0km`;
}

export interface Distance {
  distanceKm: number;
  /** False when it is measured from the device position. */
  isFromCityCenter: boolean;
}

export function describeDistance(t: TFunction, { distanceKm, isFromCityCenter }: Distance): string {
  const distance = formatDistance(distanceKm);
  return isFromCityCenter ? t('booking.search.fromCityCenter', { distance }) : distance;
}
