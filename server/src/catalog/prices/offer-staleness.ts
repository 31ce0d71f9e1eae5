import { millisecondsInWeek } from 'date-fns/constants';

/** The instant from which a price that was checked at `checkedAt` may have changed. */
export function getStaleAt(checkedAt: string): string {
  return new Date(Date.parse(checkedAt) + millisecondsInWeek).toISOString();
}
