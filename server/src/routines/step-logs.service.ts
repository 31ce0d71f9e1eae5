import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gte, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import { addDaysToDate } from '../common/dates/add-days-to-date.js';
import { getServerDate } from '../common/dates/server-date.js';
import { Database } from '../database/database.js';
import { createPage, decodeCursor, type Page } from '../http/pagination.js';
import { countAdherence } from './adherence.js';
import { listStepRows } from './routines.queries.js';
import { stepLogs, stepSchedules } from './routines.tables.js';
import { isSameStep } from './rules/routine-plan.js';
import type { Adherence, NewStepLog, StepLog, StepLogQuery } from './step-logs.schema.js';

const SORT_COLUMNS = [stepLogs.date, stepLogs.period, stepLogs.category];
const sortKeySchema = z.tuple([z.string(), z.string(), z.string()]);

/** A day of tolerance covers every time zone and a clock that runs fast. */
function assertNotInFuture(items: NewStepLog[]): void {
  const maxDate = addDaysToDate(getServerDate(), 1);
  const maxInstantMs = Date.now() + millisecondsInDay;
  const index = items.findIndex(
    ({ date, loggedAt }) => date > maxDate || Date.parse(loggedAt) > maxInstantMs,
  );
  if (index === -1) return;
  throw new UnprocessableEntityException(
    `items.${index}: date or loggedAt is more than one day in the future.`,
    { errorCode: 'step_log_in_future' },
  );
}

@Injectable()
export class StepLogsService {
  constructor(private readonly database: Database) {}

  /** Saves all of `items` or none. For each date, period and category, the latest `loggedAt` wins. */
  saveStepLogs(userId: string, items: NewStepLog[]): void {
    assertNotInFuture(items);
    const steps = listStepRows(this.database, userId);

    this.database.runTransaction(() => {
      for (const item of items) {
        const values = {
          stepOrder: item.stepOrder ?? steps.find((step) => isSameStep(step, item))?.order ?? null,
          done: item.done,
          // In UTC with milliseconds, instants compare correctly as text.
          loggedAt: new Date(item.loggedAt).toISOString(),
        };
        this.database.orm
          .insert(stepLogs)
          .values({ ...item, ...values, userId })
          .onConflictDoUpdate({
            target: [stepLogs.userId, ...SORT_COLUMNS],
            set: values,
            setWhere: lte(stepLogs.loggedAt, values.loggedAt),
          })
          .run();
      }
    });
  }

  /** Oldest first; `from` and `to` are inclusive. */
  listStepLogs(userId: string, { from, to, cursor, limit }: StepLogQuery): Page<StepLog> {
    const after = decodeCursor(cursor, sortKeySchema);
    const rows = this.database.orm
      .select()
      .from(stepLogs)
      .where(
        and(
          eq(stepLogs.userId, userId),
          from ? gte(stepLogs.date, from) : undefined,
          to ? lte(stepLogs.date, to) : undefined,
          after && sql`${SORT_COLUMNS} > ${after}`,
        ),
      )
      .orderBy(...SORT_COLUMNS)
      .limit(limit + 1)
      .all();
    return createPage(rows, limit, (row) => [row.date, row.period, row.category]);
  }

  getAdherence(userId: string): Adherence {
    const { orm } = this.database;
    const schedules = orm
      .select()
      .from(stepSchedules)
      .where(eq(stepSchedules.userId, userId))
      .all();
    const ticks = orm
      .select({ date: stepLogs.date, period: stepLogs.period, category: stepLogs.category })
      .from(stepLogs)
      .where(and(eq(stepLogs.userId, userId), eq(stepLogs.done, true)))
      .all();
    return { days: countAdherence(schedules, ticks, getServerDate()) };
  }
}
