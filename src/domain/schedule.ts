import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { Schemas } from '@/api/types';
import { addDaysToDate, toIsoDate } from './dates';

type Period = Schemas['Period'];
type Routine = Schemas['Routine'];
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

/** The date by which the routine starts products and counts weeks. It changes at 04:00. */
export function getRoutineDate(now: Date): string {
  return getStepDate('pm', now);
}

/** The seven dates that end on `lastDate`, oldest first. */
export function getWeekDates(lastDate: string): string[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    addDaysToDate(lastDate, index + 1 - WEEK_DAY_COUNT),
  );
}

/** The steps of `period` on `date`. An upcoming step joins on its start date, also offline. */
export function getPeriodSteps(routine: Routine, period: Period, date: string): RoutineStep[] {
  const steps = routine.steps
    .filter((step) => step.period === period)
    .sort((left, right) => left.order - right.order);
  for (const step of routine.upcomingSteps) {
    if (step.period === period && !isUpcoming(step, date)) steps.splice(step.order - 1, 0, step);
  }
  return steps.map((step, index) => ({ ...step, order: index + 1 }));
}

export function getAllSteps({ steps, upcomingSteps }: Routine): RoutineStep[] {
  return [...steps, ...upcomingSteps];
}

export function isUpcoming({ startDate }: RoutineStep, date: string): boolean {
  return startDate !== null && startDate > date;
}

/** The first date after `date` on which `step` is due. */
export function getNextDueDate(step: RoutineStep, date: string): string {
  const nextDates = getWeekDates(addDaysToDate(date, WEEK_DAY_COUNT));
  return nextDates.find((nextDate) => !isRestDay(step, nextDate)) ?? date;
}

/** The active that sets `date` apart: a strong one, due or at rest, or else the whole face's first. */
export function findFeaturedActive(steps: RoutineStep[], date: string) {
  const step =
    steps.find(({ strongActive }) => strongActive) ??
    steps.find(({ active, category }) => active && category !== 'eye');
  return step?.active ? { active: step.active, isResting: isRestDay(step, date) } : undefined;
}

export function isRestDay(step: RoutineStep, date: string): boolean {
  return !step.weekdays.includes(getISODay(parseISO(date)));
}

export function isDailyStep(step: Pick<RoutineStep, 'weekdays'>): boolean {
  return step.weekdays.length === WEEK_DAY_COUNT;
}
