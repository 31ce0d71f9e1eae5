import { describe, expect, it } from '@jest/globals';
import { createStep } from '@test/routines';
import stepDateCases from '@test/rule-tables/step-date.json';
import weekdayCases from '@test/rule-tables/step-weekdays.json';
import { getCurrentPeriod, getStepDate, isRestDay } from './schedule';

describe('getCurrentPeriod', () => {
  it.each([
    ['03:59', 'pm'],
    ['04:00', 'am'],
    ['16:59', 'am'],
    ['17:00', 'pm'],
  ])('at %s returns %s', (time, period) => {
    expect(getCurrentPeriod(new Date(`2027-01-11T${time}:00-03:00`))).toBe(period);
  });
});

describe('getStepDate', () => {
  it.each(stepDateCases)('dates a $period step at $now as $date', ({ period, now, date }) => {
    // Without its offset, `now` is the clock of a device in that case's time zone.
    const deviceTime = new Date(now.slice(0, 19));

    expect(getStepDate(period, deviceTime)).toBe(date);
  });
});

describe('isRestDay', () => {
  it.each(weekdayCases)(
    'is the opposite of $isScheduled for $weekdays on $date',
    ({ weekdays, date, isScheduled }) => {
      expect(isRestDay(createStep({ weekdays }), date)).toBe(!isScheduled);
    },
  );
});
