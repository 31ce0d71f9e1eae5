import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { StepScheduleRow } from './routines.tables.js';
import type { StepKey } from './rules/routine-plan.js';
import type { AdherenceDay } from './step-logs.schema.js';

type Schedule = Omit<StepScheduleRow, 'id' | 'userId'>;

export function isScheduledOn({ weekdays }: { weekdays: number[] }, date: string): boolean {
  return weekdays.includes(getISODay(parseISO(date)));
}

export function getNextDate(date: string): string {
  return formatISO(addDays(parseISO(date), 1), { representation: 'date' });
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
  const daysByDate = new Map<string, AdherenceDay>();

  for (const schedule of schedules) {
    const endDate = schedule.endDate ?? getNextDate(lastDate);
    for (let date = schedule.startDate; date < endDate; date = getNextDate(date)) {
      const isDone = tickKeys.has(getTickKey(date, schedule));
      if (!isScheduledOn(schedule, date) || (date === schedule.startDate && !isDone)) continue;
      const day = daysByDate.get(date) ?? { date, dueStepCount: 0, doneStepCount: 0 };
      day.dueStepCount += 1;
      if (isDone) day.doneStepCount += 1;
      daysByDate.set(date, day);
    }
  }
  return [...daysByDate.values()].sort((left, right) => left.date.localeCompare(right.date));
}
