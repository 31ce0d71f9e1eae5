import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toInstant, toLocalTime } from './local-time.js';

it.each(['America/Rio_Branco', 'America/New_York'])(
  'agrees with Intl in %s, around a daylight saving change',
  (timeZone) => {
    const instants = fc.date({
      min: new Date('2027-03-12'),
      max: new Date('2027-03-16'),
      noInvalidDate: true,
    });

    const property = fc.property(instants, (instant) => {
      const { localDate, localTime } = toLocalTime(instant, timeZone);

      expect(instant.toLocaleString('sv', { timeZone })).toContain(`${localDate} ${localTime}`);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  },
);

it.each([
  ['2027-03-14', 90, '2027-03-14T06:30:00.000Z'],
  ['2027-03-14', 210, '2027-03-14T07:30:00.000Z'],
  ['2027-11-07', 0, '2027-11-07T04:00:00.000Z'],
  ['2027-11-07', 180, '2027-11-07T08:00:00.000Z'],
])('finds the instant of %s at minute %i in New York', (date, minuteOfDay, instant) => {
  expect(toInstant(date, minuteOfDay, 'America/New_York')).toBe(instant);
});
