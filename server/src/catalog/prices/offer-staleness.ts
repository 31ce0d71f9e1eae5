import { addHours } from 'date-fns/addHours';

const STALE_OFFER_AGE_HOURS = 7 * 24;

/** The instant from which a price that was checked at `checkedAt` may have changed. */
export function getStaleAt(checkedAt: string): string {
  return addHours(checkedAt, STALE_OFFER_AGE_HOURS).toISOString();
}
