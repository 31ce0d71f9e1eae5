import { describe, expect, it } from 'vitest';
import { countAdherence } from './adherence.js';

const STEP = { period: 'pm', category: 'serum' } as const;
const MONDAY = '2027-01-04';
const schedule = { ...STEP, weekdays: [1, 2, 3, 4, 5, 6, 7], startDate: MONDAY, endDate: null };

describe('countAdherence', () => {
  it('counts each later day as due, and as done when it has a step log', () => {
    const days = countAdherence([schedule], [{ ...STEP, date: '2027-01-06' }], {
      from: MONDAY,
      to: '2027-01-06',
    });

    expect(days).toEqual([
      { date: '2027-01-05', dueStepCount: 1, doneStepCount: 0 },
      { date: '2027-01-06', dueStepCount: 1, doneStepCount: 1 },
    ]);
  });

  it('counts the first day when the step was done on it', () => {
    const days = countAdherence([schedule], [{ ...STEP, date: MONDAY }], {
      from: MONDAY,
      to: MONDAY,
    });

    expect(days).toEqual([{ date: MONDAY, dueStepCount: 1, doneStepCount: 1 }]);
  });

  it('counts only the dates of the range', () => {
    const days = countAdherence([schedule], [], { from: '2027-01-10', to: '2027-01-11' });

    expect(days.map(({ date }) => date)).toEqual(['2027-01-10', '2027-01-11']);
  });

  it('does not count rest nights', () => {
    const days = countAdherence([{ ...schedule, weekdays: [1, 4] }], [], {
      from: MONDAY,
      to: '2027-01-11',
    });

    expect(days.map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-11']);
  });

  it('stops counting a step on the day that it left the routine', () => {
    const days = countAdherence([{ ...schedule, endDate: '2027-01-06' }], [], {
      from: MONDAY,
      to: '2027-01-11',
    });

    expect(days.map(({ date }) => date)).toEqual(['2027-01-05']);
  });
});
