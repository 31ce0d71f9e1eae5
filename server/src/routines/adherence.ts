import { getIsoWeekday, listDates } from '../common/dates/calendar-date.js';
import { isSameStep, type StepKey } from './rules/routine-plan.js';
import type { AdherenceDay } from './step-logs.schema.js';
import type { StepScheduleRow } from './step-schedules.tables.js';

type Schedule = Omit<StepScheduleRow, 'id' | 'userId'>;

type DoneStep = StepKey & { date: string };

/**
 * The steps that are due on each of `dates`. A step is not due on a rest night, and on the day it
 * joins the routine it is due only once it is done.
 */
export function listDueSteps(schedules: Schedule[], doneSteps: DoneStep[], dates: string[]) {
  const doneStepsByDate = new Map(dates.map((date): [string, DoneStep[]] => [date, []]));
  for (const step of doneSteps) doneStepsByDate.get(step.date)?.push(step);
  return [...doneStepsByDate].map(([date, doneStepsOfDate]) => {
    const weekday = getIsoWeekday(date);
    const steps: (StepKey & { isDone: boolean })[] = [];
    for (const schedule of schedules) {
      const { period, category, weekdays, startDate, endDate } = schedule;
      if (date < startDate || (endDate !== null && date >= endDate)) continue;
      const isDone = doneStepsOfDate.some((step) => isSameStep(step, schedule));
      const isDue = weekdays.includes(weekday) && (date > startDate || isDone);
      // After a move to an earlier time zone, two schedules of one step can share a date.
      if (isDue && !steps.some((step) => isSameStep(step, schedule)))
        steps.push({ period, category, isDone });
    }
    return { date, steps };
  });
}

/** Counts the steps due and done on each date of an inclusive range, omitting dates with none due. */
export function countAdherence(
  schedules: Schedule[],
  doneSteps: DoneStep[],
  { from, to }: { from: string; to: string },
): AdherenceDay[] {
  const [firstStartDate = to] = schedules.map((schedule) => schedule.startDate).sort();
  return listDueSteps(
    schedules,
    doneSteps,
    listDates(firstStartDate > from ? firstStartDate : from, to),
  )
    .filter(({ steps }) => steps.length > 0)
    .map(({ date, steps }) => ({
      date,
      dueStepCount: steps.length,
      doneStepCount: steps.filter((step) => step.isDone).length,
    }));
}
