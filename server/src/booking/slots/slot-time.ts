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

export function getDistinctLocalDates(
  timeSpans: { startsAt: string }[],
  timeZone: string,
): string[] {
  return [...new Set(timeSpans.map(({ startsAt }) => toLocalTime(startsAt, timeZone).localDate))];
}

export function isInFuture({ startsAt }: TimeSpan): boolean {
  return startsAt > new Date().toISOString();
}

/** `start` is inclusive and `end` is exclusive. */
export interface InstantRange {
  start: string;
  end: string;
}

export function getDateRange(localDate: string, timeZone: string): InstantRange {
  return {
    start: toInstant(localDate, 0, timeZone),
    end: toInstant(addDaysToDate(localDate, 1), 0, timeZone),
  };
}
