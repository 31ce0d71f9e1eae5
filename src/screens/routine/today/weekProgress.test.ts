import { describe, expect, it } from '@jest/globals';
import { createStepLog } from '@test/routines';
import type { StepKey } from '@/api/routine';
import type { StepLog } from '@/api/stepLogs';
import { getPastDayProgress } from './weekProgress';

const date = '2027-01-09';
const cleanser = { period: 'pm', category: 'cleanser' } as const;
const serum = { period: 'pm', category: 'serum' } as const;
const cleanserLog = createStepLog({ date, ...cleanser });
const serumLog = createStepLog({ date, ...serum });

function getNightProgress(dueSteps: StepKey[], doneLogs: StepLog[], queuedLogs: StepLog[] = []) {
  return getPastDayProgress(date, 'pm', {
    dueDays: [{ date, steps: dueSteps }],
    doneLogs,
    queuedLogs,
  });
}

describe('getPastDayProgress', () => {
  it('counts a due step without a step log as not done', () => {
    expect(getNightProgress([cleanser, serum], [cleanserLog])).toEqual({
      date,
      doneCount: 1,
      dueCount: 2,
    });
  });

  it("ignores the other period's due steps", () => {
    expect(getNightProgress([cleanser, { ...serum, period: 'am' }], []).dueCount).toBe(1);
  });

  it.each([{ period: 'am' }, { date: '2027-01-08' }] as const)(
    'ignores a step log with %j',
    (change) => {
      expect(getNightProgress([cleanser], [{ ...cleanserLog, ...change }]).doneCount).toBe(0);
    },
  );

  it('ignores a saved step log of a step that was not due', () => {
    expect(getNightProgress([cleanser], [serumLog])).toEqual({ date, doneCount: 0, dueCount: 1 });
  });

  it("counts a queued step log from a step's first day", () => {
    expect(getNightProgress([], [serumLog], [serumLog])).toEqual({
      date,
      doneCount: 1,
      dueCount: 1,
    });
  });

  it('ignores a queued step log that is not done', () => {
    expect(getNightProgress([], [], [{ ...serumLog, done: false }]).dueCount).toBe(0);
  });

  it('returns no progress for a date that dueDays lacks', () => {
    const history = { dueDays: [], doneLogs: [serumLog], queuedLogs: [serumLog] };

    expect(getPastDayProgress(date, 'pm', history)).toEqual({ date, doneCount: 0, dueCount: 0 });
  });
});
