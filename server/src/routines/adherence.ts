import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate } from '../common/dates/add-days-to-date.js';
import type { StepScheduleRow } from './routines.tables.js';
import type { StepKey } from './rules/routine-plan.js';
import type { AdherenceDay } from './step-logs.schema.js';

type Schedule = Omit<StepScheduleRow, 'id' | 'userId'>;

const getWeekday = (date: string) => getISODay(parseISO(date));

export function isScheduledOn({ weekdays }: { weekdays: number[] }, date: string): boolean {
  return weekdays.includes(getWeekday(date));
}

const getTickKey = (date: string, { period, category }: StepKey) => `${date} ${period} ${category}`;

/**
 * Counts the steps due and done on each date up to `lastDate`, omitting dates with none due.
 * A step is not missed on a rest night, nor on the day it joined the routine.
 */
export function countAdherence(
  schedules: Schedule[],
  ticks: (StepKey & { date: string })[],
  lastDate: string,
): AdherenceDay[] {
  const tickKeys = new Set(ticks.map((tick) => getTickKey(tick.date, tick)));
  const [firstDate = lastDate] = schedules.map((schedule) => schedule.startDate).sort();
  const days: AdherenceDay[] = [];

  for (let date = firstDate; date <= lastDate; date = addDaysToDate(date, 1)) {
    const weekday = getWeekday(date);
    const isDone = (schedule: Schedule) => tickKeys.has(getTickKey(date, schedule));
    const dueSchedules = schedules.filter(
      (schedule) =>
        schedule.weekdays.includes(weekday) &&
        (schedule.startDate < date || (schedule.startDate === date && isDone(schedule))) &&
        (schedule.endDate === null || date < schedule.endDate),
    );
    if (dueSchedules.length === 0) continue;
    days.push({
      date,
      dueStepCount: dueSchedules.length,
      doneStepCount: dueSchedules.filter(isDone).length,
    });
  }
  return days;
}
