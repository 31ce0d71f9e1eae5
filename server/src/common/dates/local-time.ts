import { TZDate, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';

/** A period with its wall-clock start, so that the app needs no time zone database. */
export const localPeriodSchema = z.object({
  startsAt: z.iso.datetime(),
  minutes: z.int(),
  localDate: z.iso.date(),
  localTime: z.string().meta({ example: '19:30' }),
  utcOffsetMinutes: z.int(),
});

export interface Period {
  startsAt: string;
  minutes: number;
}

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

export function getEndsAt({ startsAt, minutes }: Period): string {
  return addMinutes(startsAt, minutes).toISOString();
}

export function getDistinctLocalDates(periods: { startsAt: string }[], timeZone: string): string[] {
  return [...new Set(periods.map(({ startsAt }) => toLocalTime(startsAt, timeZone).localDate))];
}
