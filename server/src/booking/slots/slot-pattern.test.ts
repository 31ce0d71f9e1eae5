import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { toInstant, toLocalTime, toMinuteOfDay } from '../../common/dates/local-time.js';
import { expandSlotPattern } from './slot-pattern.js';

const dates = fc.integer({ min: 0, max: 1500 }).map((days) => addDaysToDate('2027-01-01', days));
const times = fc
  .integer({ min: 0, max: 24 * 60 - 1 })
  .map((minuteOfDay) => new Date(minuteOfDay * 60_000).toISOString().slice(11, 16));
const timeZones = fc.constantFrom('America/Noronha', 'America/Recife', 'America/Rio_Branco');
const patterns = fc.record({
  startDate: dates,
  weekCount: fc.integer({ min: 1, max: 12 }),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  startTime: times,
  endTime: times,
  minutes: fc.integer({ min: 15, max: 240 }),
});

it('yields only slots that start and end within the daily period', () => {
  const property = fc.property(patterns, (pattern) =>
    expandSlotPattern(pattern).every(
      ({ minuteOfDay }) =>
        minuteOfDay >= toMinuteOfDay(pattern.startTime) &&
        minuteOfDay + pattern.minutes <= toMinuteOfDay(pattern.endTime),
    ),
  );

  fc.assert(property, { seed: 1 });
});

it('uses each chosen weekday once a week, whatever the weekday of the start date', () => {
  const property = fc.property(patterns, (pattern) => {
    const starts = expandSlotPattern({
      ...pattern,
      startTime: '09:00',
      endTime: '10:00',
      minutes: 60,
    });

    expect(new Set(starts.map(({ date }) => date)).size).toBe(
      pattern.weekCount * pattern.weekdays.length,
    );
  });

  fc.assert(property, { seed: 1 });
});

it('reads a local start back from its instant unchanged', () => {
  const property = fc.property(dates, times, timeZones, (localDate, localTime, timeZone) => {
    const instant = toInstant(localDate, toMinuteOfDay(localTime), timeZone);

    expect(toLocalTime(instant, timeZone)).toMatchObject({ localDate, localTime });
  });

  fc.assert(property, { seed: 1 });
});
