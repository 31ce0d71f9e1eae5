import { describe, expect, it } from '@jest/globals';
import { getCurrentPeriod, getStepDate } from './schedule';

describe('getCurrentPeriod', () => {
  it.each([
    ['03:59', 'pm'],
    ['04:00', 'am'],
    ['16:59', 'am'],
    ['17:00', 'pm'],
  ])('at %s is %s', (time, period) => {
    expect(getCurrentPeriod(new Date(`2027-01-11T${time}:00-03:00`))).toBe(period);
  });
});

describe('getStepDate in São Paulo', () => {
  it.each([
    ['pm', '22:30', '2027-01-11'],
    ['pm', '00:30', '2027-01-10'],
    ['pm', '04:00', '2027-01-11'],
    ['am', '03:30', '2027-01-11'],
  ] as const)('dates a %s step at %s on 11 January as %s', (period, time, date) => {
    expect(getStepDate(period, new Date(`2027-01-11T${time}:00-03:00`))).toBe(date);
  });
});
