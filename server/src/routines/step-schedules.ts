import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { UserRow } from '../accounts/users/users.tables.js';
import { addDaysToDate, getIsoWeekday } from '../common/dates/calendar-date.js';
import { toLocalTime, toMinuteOfDay } from '../common/dates/local-time.js';
import { getPeriodSteps, isSameStep, type Period, type StepKey } from './rules/routine-plan.js';
import type { StepScheduleRow } from './step-schedules.tables.js';

const NIGHT_END_HOUR = 4;

type ScheduledStep = StepKey & { weekdays: number[] };

/** The date of `period`'s occurrence at `now`: until 04:00, the night is the previous day's. */
export function getStepDate(period: Period, now: Date, timeZone: string): string {
  const { localDate, localTime } = toLocalTime(now, timeZone);
  const isAfterMidnight = period === 'pm' && toMinuteOfDay(localTime) < NIGHT_END_HOUR * 60;
  return isAfterMidnight ? addDaysToDate(localDate, -1) : localDate;
}

export function isScheduledOn({ weekdays }: { weekdays: number[] }, date: string): boolean {
  return weekdays.includes(getIsoWeekday(date));
}

function isSameSchedule(left: ScheduledStep, right: ScheduledStep): boolean {
  return isSameStep(left, right) && isDeepStrictEqual(left.weekdays, right.weekdays);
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
  user: Pick<UserRow, 'id' | 'timeZone'>,
): ScheduleRevision {
  const now = new Date();
  // A move to an earlier time zone must not end a schedule before it started.
  const getDate = ({ period }: StepKey) =>
    getPeriodSteps(storedSchedules, period).reduce(
      (date, { startDate }) => (startDate > date ? startDate : date),
      getStepDate(period, now, user.timeZone),
    );
  const openSchedules = steps.map(
    (step) =>
      storedSchedules.find((schedule) => isSameSchedule(step, schedule)) ?? {
        ...step,
        id: randomUUID(),
        userId: user.id,
        startDate: getDate(step),
        endDate: null,
      },
  );
  const startedSchedules = openSchedules.filter((schedule) => !storedSchedules.includes(schedule));
  const endedSchedules = storedSchedules
    .filter((schedule) => !openSchedules.includes(schedule))
    .map((schedule) => ({ ...schedule, endDate: getDate(schedule) }));
  return { openSchedules, changedSchedules: [...endedSchedules, ...startedSchedules] };
}
