import { describe, expect, it } from '@jest/globals';
import { formatDate, toIsoDate } from './dates';

describe('formatDate', () => {
  it('reads YYYY-MM-DD as that day in the device time zone', () => {
    expect(formatDate('2014-01-10', 'full')).toBe('10 de janeiro de 2014');
  });

  it('accents the short form of Saturday', () => {
    expect(formatDate('2027-01-16', 'shortWeekdayDay')).toBe('sáb, 16 jan');
  });
});

describe('toIsoDate', () => {
  it('keeps the local date when it is already tomorrow in UTC', () => {
    expect(toIsoDate(new Date('2027-01-11T01:30:00Z'))).toBe('2027-01-10');
  });
});
