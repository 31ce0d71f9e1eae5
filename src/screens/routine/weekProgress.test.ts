import { describe, expect, it } from '@jest/globals';
import { createStep, createStepLog } from '@test/routines';
import { getWeekProgress } from './weekProgress';

const SUNDAY = '2027-01-10';
const cleanser = createStep({ category: 'cleanser' });
const saturdayLog = createStepLog({ date: '2027-01-09', category: 'cleanser' });

describe('getWeekProgress', () => {
  it('counts a step only on its weekdays', () => {
    const days = getWeekProgress([createStep({ weekdays: [1, 4] })], [], SUNDAY);

    expect(days.map((day) => day.dueCount)).toEqual([1, 0, 0, 1, 0, 0, 0]);
  });

  it('keeps a past day complete after a step is added', () => {
    const newSerum = createStep({ category: 'serum', scheduledSince: SUNDAY });

    const days = getWeekProgress([cleanser, newSerum], [saturdayLog], SUNDAY);

    expect(days.slice(-2)).toEqual([
      { date: '2027-01-09', doneCount: 1, dueCount: 1 },
      { date: SUNDAY, doneCount: 0, dueCount: 2 },
    ]);
  });

  it("ignores the other period's ticks", () => {
    const days = getWeekProgress([cleanser], [{ ...saturdayLog, period: 'pm' }], SUNDAY);

    expect(days.at(-2)?.doneCount).toBe(0);
  });
});
