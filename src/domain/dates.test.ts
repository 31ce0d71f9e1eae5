import { describe, expect, it } from '@jest/globals';
import { toIsoDate } from './dates';

describe('toIsoDate', () => {
  it('keeps the local date when it is already tomorrow in UTC', () => {
    expect(toIsoDate(new Date('2027-01-11T01:30:00Z'))).toBe('2027-01-10');
  });
});
