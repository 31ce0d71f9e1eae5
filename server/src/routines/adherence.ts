import { listDates } from '../common/dates/calendar-date.js';
import type { StepKey } from './rules/routine-plan.js';
import type { AdherenceDay } from './step-logs.schema.js';
import { isScheduledOn } from './step-schedules.js';
import type { StepScheduleRow } from './step-schedules.tables.js';

type Schedule = Omit<StepScheduleRow, 'id' | 'userId'>;

type DoneStep = StepKey & { date: string };

const getStepLogKey = (date: string, { period, category }: StepKey) =>
  `${date} ${period} ${category}`;

/**
 * The steps that are due on each of `dates`. A step is not due on a rest night, and on the day it
 * joins the routine it is due only once it is done.
 */
export function listDueSteps(schedules: Schedule[], doneSteps: DoneStep[], dates: string[]) {
  const doneKeys = new Set(doneSteps.map((step) => getStepLogKey(step.date, step)));
  return dates.map((date) => {
    const steps = schedules.flatMap((schedule) => {
      const { period, category, startDate, endDate } = schedule;
      if (date < startDate || (endDate !== null && date >= endDate)) return [];
      const isDone = doneKeys.has(getStepLogKey(date, schedule));
      const isDue = isScheduledOn(schedule, date) && (date > startDate || isDone);
      return isDue ? [{ period, category, isDone }] : [];
    });
    return { date, steps };
  });
}

/** Counts the steps due and done on each date up to `lastDate`, omitting dates with none due. */
export function countAdherence(
  schedules: Schedule[],
  doneSteps: DoneStep[],
  lastDate: string,
): AdherenceDay[] {
  const [firstDate = lastDate] = schedules.map((schedule) => schedule.startDate).sort();
  return listDueSteps(schedules, doneSteps, listDates(firstDate, lastDate))
    .filter(({ steps }) => steps.length > 0)
    .map(({ date, steps }) => ({
      date,
      dueStepCount: steps.length,
      doneStepCount: steps.filter((step) => step.isDone).length,
    }));
}
