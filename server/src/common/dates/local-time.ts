import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from '../text/memoize.js';

/** The offsets at both ends of a UTC day, for a key such as "20829 America/Recife". */
const getDayOffsets = memoize((key) => {
  const [dayIndex, timeZone = ''] = key.split(' ');
  const getOffset = (index: number) => tzOffset(timeZone, new Date(index * millisecondsInDay));
  return { first: getOffset(Number(dayIndex)), last: getOffset(Number(dayIndex) + 1) };
});

/** `tzOffset` formats a date with Intl, so it runs per instant only on a day that changes the offset. */
function getUtcOffsetMinutes(date: Date, timeZone: string): number {
  const dayIndex = Math.floor(date.getTime() / millisecondsInDay);
  const { first, last } = getDayOffsets(`${dayIndex} ${timeZone}`);
  return first === last ? first : tzOffset(timeZone, date);
}

export function toLocalTime(instant: string | Date, timeZone: string) {
  const date = new Date(instant);
  const utcOffsetMinutes = getUtcOffsetMinutes(date, timeZone);
  const wallClock = new Date(
    date.getTime() + utcOffsetMinutes * millisecondsInMinute,
  ).toISOString();
  return {
    localDate: wallClock.slice(0, 10),
    localTime: wallClock.slice(11, 16),
    utcOffsetMinutes,
  };
}

/** Converts "HH:mm" to minutes since midnight. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The UTC instant at which the clocks of `timeZone` show `minuteOfDay` on `localDate`. */
export function toInstant(localDate: string, minuteOfDay: number, timeZone: string): string {
  const wallClock = Date.parse(localDate) + minuteOfDay * millisecondsInMinute;
  const subtractOffsetAt = (time: number) =>
    wallClock - getUtcOffsetMinutes(new Date(time), timeZone) * millisecondsInMinute;
  // The first result is within an hour of the instant, so its offset is the one that applies.
  return new Date(subtractOffsetAt(subtractOffsetAt(wallClock))).toISOString();
}
