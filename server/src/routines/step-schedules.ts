import { randomUUID } from 'node:crypto';
import { addDaysToDate, getIsoWeekday } from '../common/dates/calendar-date.js';
import { toLocalTime, toMinuteOfDay } from '../common/dates/local-time.js';
import { isSameStep, type Period, type StepKey } from './rules/routine-plan.js';
import type { StepScheduleRow } from './step-schedules.tables.js';

const NIGHT_END_HOUR = 4;

type ScheduledStep = StepKey & { weekdays: number[]; startDate: string };

/** The date of `period`'s occurrence at `now`: until 04:00, the night is the previous day's. */
export function getStepDate(period: Period, now: Date, timeZone: string): string {
  const { localDate, localTime } = toLocalTime(now, timeZone);
  const isAfterMidnight = period === 'pm' && toMinuteOfDay(localTime) < NIGHT_END_HOUR * 60;
  return isAfterMidnight ? addDaysToDate(localDate, -1) : localDate;
}

export function getStepDates(timeZone: string): Record<Period, string> {
  const now = new Date();
  return { am: getStepDate('am', now, timeZone), pm: getStepDate('pm', now, timeZone) };
}

export function isScheduledOn({ weekdays }: { weekdays: number[] }, date: string): boolean {
  return weekdays.includes(getIsoWeekday(date));
}

export interface ScheduleRevision {
  /** One for each step of the routine. */
  openSchedules: StepScheduleRow[];
  /** The schedules that end or start now, and are not stored yet. */
  changedSchedules: StepScheduleRow[];
}

/** Ends the schedules that `steps` no longer has, and starts its new ones, on the user's date. */
export function reviseSchedules(
  storedSchedules: StepScheduleRow[],
  steps: ScheduledStep[],
  userId: string,
  stepDates: Record<Period, string>,
): ScheduleRevision {
  const getFirstDate = ({ period, startDate }: ScheduledStep) =>
    startDate > stepDates[period] ? startDate : stepDates[period];
  const isSameSchedule = (left: ScheduledStep, right: ScheduledStep) =>
    isSameStep(left, right) &&
    `${left.weekdays}` === `${right.weekdays}` &&
    getFirstDate(left) === getFirstDate(right);

  const openSchedules = steps.map(
    (step) =>
      storedSchedules.find((schedule) => isSameSchedule(step, schedule)) ?? {
        ...step,
        id: randomUUID(),
        userId,
        startDate: getFirstDate(step),
        endDate: null,
      },
  );
  const startedSchedules = openSchedules.filter((schedule) => !storedSchedules.includes(schedule));
  // A schedule that has not started ends on its start date, so it covers no day.
  const endedSchedules = storedSchedules
    .filter((schedule) => !openSchedules.includes(schedule))
    .map((schedule) => ({ ...schedule, endDate: getFirstDate(schedule) }));
  return { openSchedules, changedSchedules: [...endedSchedules, ...startedSchedules] };
}
