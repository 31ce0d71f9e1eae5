import { isDeepStrictEqual } from 'node:util';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { stepSchedules } from './routines.tables.js';
import { isSameStep, type StepKey } from './rules/routine-plan.js';

type ScheduledStep = StepKey & { weekdays: number[] };

const isSameSchedule = (left: ScheduledStep, right: ScheduledStep) =>
  isSameStep(left, right) && isDeepStrictEqual(left.weekdays, right.weekdays);

export function listOpenSchedules({ orm }: Database, userId: string) {
  return orm
    .select()
    .from(stepSchedules)
    .where(and(eq(stepSchedules.userId, userId), isNull(stepSchedules.endDate)))
    .all();
}

/** Ends, on `date`, the schedules that `steps` no longer has, and starts its new ones. */
export function updateSchedules(
  database: Database,
  userId: string,
  steps: ScheduledStep[],
  date: string,
): void {
  const { orm } = database;
  const schedules = listOpenSchedules(database, userId);
  for (const schedule of schedules) {
    if (steps.some((step) => isSameSchedule(step, schedule))) continue;
    orm.update(stepSchedules).set({ endDate: date }).where(eq(stepSchedules.id, schedule.id)).run();
  }
  for (const step of steps) {
    if (schedules.some((schedule) => isSameSchedule(step, schedule))) continue;
    orm
      .insert(stepSchedules)
      .values({ ...step, userId, startDate: date })
      .run();
  }
}
