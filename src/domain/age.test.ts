import { describe, expect, it, jest } from '@jest/globals';
import ageCases from '@test/rule-tables/age.json';
import guardianModeCases from '@test/rule-tables/guardian-mode.json';
import { ADULT_AGE, getAge, getGuardianMode } from './age';

describe('getAge', () => {
  it.each(ageCases)('returns $age on $name', ({ birthDate, now, age }) => {
    jest.setSystemTime(new Date(now));

    expect(getAge(birthDate)).toBe(age);
  });
});

describe('getGuardianMode', () => {
  it.each(guardianModeCases)('at age $age returns $mode', ({ age, mode }) => {
    expect(age < ADULT_AGE ? getGuardianMode(age) : null).toBe(mode);
  });
});
