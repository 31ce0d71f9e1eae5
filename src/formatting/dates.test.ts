import { describe, expect, it } from '@jest/globals';
import { formatDate } from './dates';

describe('formatDate', () => {
  it('reads YYYY-MM-DD as that day in the device time zone', () => {
    expect(formatDate('2014-01-10', 'full')).toBe('10 de janeiro de 2014');
  });

  it('accents the short form of Saturday', () => {
    expect(formatDate('2027-01-16', 'shortWeekdayDay')).toBe('sáb, 16 jan');
  });
});
