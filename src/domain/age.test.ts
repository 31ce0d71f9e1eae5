import { describe, expect, it, jest } from '@jest/globals';
import { getAge } from './age';

describe('getAge', () => {
  it.each([
    ['2014-03-20', '2027-03-20T02:59:00Z', 12],
    ['2014-03-20', '2027-03-20T03:00:00Z', 13],
    ['2011-03-20', '2027-03-20T02:59:00Z', 15],
    ['2011-03-20', '2027-03-20T03:00:00Z', 16],
    ['2009-03-20', '2027-03-20T02:59:00Z', 17],
    ['2009-03-20', '2027-03-20T03:00:00Z', 18],
    ['2012-02-29', '2025-02-28T15:00:00Z', 12],
    ['2012-02-29', '2025-03-01T15:00:00Z', 13],
  ])('for a birth on %s, at %s, is %i', (birthDate, instant, age) => {
    jest.useFakeTimers({ now: new Date(instant) });

    expect(getAge(birthDate)).toBe(age);
  });
});
