import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { Schemas } from '@/api/types';
import { addDaysToDate, toIsoDate } from './dates';

type Period = Schemas['Period'];
type RoutineStep = Schemas['RoutineStep'];

export const MORNING_START_HOUR = 4;
const NIGHT_START_HOUR = 17;
export const WEEK_DAY_COUNT = 7;

function getPeriodOfHour(hour: number): Period {
  return hour >= MORNING_START_HOUR && hour < NIGHT_START_HOUR ? 'am' : 'pm';
}

export function getCurrentPeriod(now: Date): Period {
  return getPeriodOfHour(now.getHours());
}

/** The hours of `period`, from its first. */
export function getPeriodHours(period: Period): number[] {
  const hours = Array.from({ length: 24 }, (_, index) => (MORNING_START_HOUR + index) % 24);
  return hours.filter((hour) => getPeriodOfHour(hour) === period);
}

/** A step log's date, in the device's zone. A night step before 04:00 belongs to the day before. */
export function getStepDate(period: Period, now: Date): string {
  const isAfterMidnight = period === 'pm' && now.getHours() < MORNING_START_HOUR;
  return toIsoDate(isAfterMidnight ? subDays(now, 1) : now);
}

/** The seven dates that end on `lastDate`, oldest first. */
export function getWeekDates(lastDate: string): string[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    addDaysToDate(lastDate, index + 1 - WEEK_DAY_COUNT),
  );
}

export function getPeriodSteps(routine: Schemas['Routine'], period: Period): RoutineStep[] {
  return routine.steps
    .filter((step) => step.period === period)
    .sort((left, right) => left.order - right.order);
}

export function isRestDay(step: RoutineStep, date: string): boolean {
  return !step.weekdays.includes(getISODay(parseISO(date)));
}

export function isDailyStep(step: RoutineStep): boolean {
  return step.weekdays.length === WEEK_DAY_COUNT;
}
