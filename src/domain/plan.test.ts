import { describe, expect, it } from '@jest/globals';
import { createStep } from '@test/routines';
import { getFirstSignsDate, getPlanPhase, getPlanWeek } from './plan';

const plan = { startDate: '2027-01-04', nextAnalysisDate: '2027-02-01' };

describe('getPlanWeek', () => {
  it.each([
    ['2027-01-03', 1, 'habit'],
    ['2027-01-10', 1, 'habit'],
    ['2027-01-18', 3, 'adjustment'],
    ['2027-02-28', 8, 'review'],
    ['2027-03-01', 9, 'finished'],
  ])('puts %s in week %i, of the phase %s', (date, week, phase) => {
    expect(getPlanWeek(plan, date)).toBe(week);
    expect(getPlanPhase(week)).toBe(phase);
  });
});

describe('getFirstSignsDate', () => {
  it('counts from the start of the active, not of a basic step', () => {
    const steps = [
      createStep({ startDate: '2027-01-04' }),
      createStep({ active: 'vitamin_c', startDate: '2027-01-18' }),
    ];

    expect(getFirstSignsDate('spots', steps, plan)).toBe('2027-03-15');
  });

  it('counts from the start of the plan when the start of the product is unknown', () => {
    expect(getFirstSignsDate('dehydration', [createStep({ startDate: null })], plan)).toBe(
      '2027-01-18',
    );
  });
});
