import { TZDate, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';

export function toLocalTime(instant: string | Date, timeZone: string) {
  const utcOffsetMinutes = tzOffset(timeZone, new Date(instant));
  const wallClock = addMinutes(instant, utcOffsetMinutes).toISOString();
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
  const date = new Date(localDate);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  return new Date(+new TZDate(year, month, day, 0, minuteOfDay, timeZone)).toISOString();
}
