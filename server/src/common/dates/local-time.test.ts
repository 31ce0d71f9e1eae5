import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toLocalTime } from './local-time.js';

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
