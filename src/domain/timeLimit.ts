import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

export function toEpochMinute(date: Date): number {
  return Math.floor(date.getTime() / millisecondsInMinute);
}

/**
 * The minutes of `limitMinutes` that are left on the device's day, the current one included: a
 * minute that has been counted can be used to its end. The server applies the same rule.
 */
export function getRemainingMinutes(
  limitMinutes: number,
  epochMinutes: number[],
  now: Date,
): number {
  const earlierMinutes = epochMinutes.filter(
    (minute) => minute !== toEpochMinute(now) && isSameDay(minute * millisecondsInMinute, now),
  );
  return Math.max(0, limitMinutes - new Set(earlierMinutes).size);
}
