import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { toInstant, toLocalTime } from '../../common/dates/local-time.js';

/** A time span with its wall-clock start, so that the app needs no time zone database. */
export const localTimeSpanSchema = z.object({
  startsAt: z.iso.datetime(),
  minutes: z.int(),
  localDate: z.iso.date(),
  localTime: z.string().meta({ example: '19:30' }),
  utcOffsetMinutes: z.int(),
});

export interface TimeSpan {
  startsAt: string;
  minutes: number;
}

export function getEndsAt({ startsAt, minutes }: TimeSpan): string {
  return addMinutes(startsAt, minutes).toISOString();
}

export function isOverlapping(left: TimeSpan, right: TimeSpan): boolean {
  const offsetMinutes = (Date.parse(right.startsAt) - Date.parse(left.startsAt)) / 60_000;
  return offsetMinutes < left.minutes && -offsetMinutes < right.minutes;
}

/** `timeSpans` are earliest first, so only the first of each date is converted. */
export function getDistinctLocalDates(
  timeSpans: { startsAt: string }[],
  timeZone: string,
): string[] {
  const dates: string[] = [];
  let nextMidnight = '';
  for (const { startsAt } of timeSpans) {
    if (startsAt < nextMidnight) continue;
    const { localDate } = toLocalTime(startsAt, timeZone);
    dates.push(localDate);
    nextMidnight = toInstant(localDate, 24 * 60, timeZone);
  }
  return dates;
}

export function isInFuture({ startsAt }: TimeSpan): boolean {
  return startsAt > new Date().toISOString();
}

/** `start` is inclusive and `end` is exclusive. */
export interface InstantRange {
  start: string;
  end: string;
}

export const ALL_TIME: InstantRange = { start: '0000', end: '9999' };

/** Local dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export const ALL_DATES: DateRange = { from: '0000', to: '9999' };

export function toInstantRange({ from, to }: DateRange, timeZone: string): InstantRange {
  return { start: toInstant(from, 0, timeZone), end: toInstant(addDaysToDate(to, 1), 0, timeZone) };
}

/** The part of `dates` that has not passed. */
export function toFutureRange(dates: DateRange, timeZone: string): InstantRange {
  const { start, end } = toInstantRange(dates, timeZone);
  const now = new Date().toISOString();
  return { start: start > now ? start : now, end };
}
