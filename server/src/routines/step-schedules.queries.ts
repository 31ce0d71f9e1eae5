import { isDeepStrictEqual } from 'node:util';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull } from 'drizzle-orm';
import { getServerDate } from '../common/dates/server-date.js';
import type { Database } from '../database/database.js';
import { stepSchedules } from './routines.tables.js';
import { isSameStep, type StepKey } from './rules/routine-plan.js';

type ScheduledStep = StepKey & { weekdays: number[] };

const isSameSchedule = (left: ScheduledStep, right: ScheduledStep) =>
  isSameStep(left, right) && isDeepStrictEqual(left.weekdays, right.weekdays);

const NIGHT_END_HOUR = 4;

/** The date of `period`'s current occurrence: until 04:00, the night is still the previous day's. */
function getStepDate({ period }: StepKey, now: Date): string {
  return getServerDate(period === 'pm' ? subHours(now, NIGHT_END_HOUR) : now);
}

export function listOpenSchedules({ orm }: Database, userId: string) {
  return orm
    .select()
    .from(stepSchedules)
    .where(and(eq(stepSchedules.userId, userId), isNull(stepSchedules.endDate)))
    .all();
}

/** Ends, at `now`, the schedules that `steps` no longer has, and starts its new ones. */
export function updateSchedules(
  database: Database,
  userId: string,
  steps: ScheduledStep[],
  now: Date,
): void {
  const { orm } = database;
  const schedules = listOpenSchedules(database, userId);
  for (const schedule of schedules) {
    if (steps.some((step) => isSameSchedule(step, schedule))) continue;
    orm
      .update(stepSchedules)
      .set({ endDate: getStepDate(schedule, now) })
      .where(eq(stepSchedules.id, schedule.id))
      .run();
  }
  for (const step of steps) {
    if (schedules.some((schedule) => isSameSchedule(step, schedule))) continue;
    orm
      .insert(stepSchedules)
      .values({ ...step, userId, startDate: getStepDate(step, now) })
      .run();
  }
}
