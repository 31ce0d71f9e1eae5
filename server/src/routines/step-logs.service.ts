import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { UserRow } from '../accounts/users/users.tables.js';
import { addDaysToDate, listDates } from '../common/dates/calendar-date.js';
import { toLocalTime } from '../common/dates/local-time.js';
import { getServerDate } from '../common/dates/server-date.js';
import { Database } from '../database/database.js';
import { createPage, decodeCursor, type Page } from '../http/pagination.js';
import { countAdherence, listDueSteps } from './adherence.js';
import { RoutineStore } from './routine-store.service.js';
import { listStepRows } from './routines.queries.js';
import { isSameStep } from './rules/routine-plan.js';
import { listDoneSteps, listStepLogPage, upsertStepLog } from './step-logs.queries.js';
import type {
  Adherence,
  DueSteps,
  DueStepsQuery,
  NewStepLog,
  StepLog,
  StepLogQuery,
} from './step-logs.schema.js';
import { listSchedules } from './step-schedules.queries.js';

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
  constructor(
    private readonly database: Database,
    private readonly store: RoutineStore,
  ) {}

  /** Saves all of `items` or none. For each date, period and category, the latest `loggedAt` wins. */
  saveStepLogs(userId: string, items: NewStepLog[]): void {
    assertNotInFuture(items);
    this.database.runTransaction(() => {
      // The user followed the rechecked routine, so its schedules are the ones to count against.
      this.store.refreshExistingRoutine(userId, 'catalog');
      const steps = listStepRows(this.database, userId);
      for (const item of items) {
        upsertStepLog(this.database, {
          ...item,
          userId,
          stepOrder: item.stepOrder ?? steps.find((step) => isSameStep(step, item))?.order ?? null,
          // In UTC with milliseconds, instants compare correctly as text.
          loggedAt: new Date(item.loggedAt).toISOString(),
        });
      }
    });
  }

  /** Oldest first; `from` and `to` are inclusive. */
  listStepLogs(userId: string, { from, to, cursor, limit }: StepLogQuery): Page<StepLog> {
    const after = decodeCursor(cursor, sortKeySchema);
    const rows = listStepLogPage(this.database, userId, { from, to, after, rowCount: limit + 1 });
    return createPage(rows, limit, (row) => [row.date, row.period, row.category]);
  }

  getAdherence({ id, timeZone }: UserRow): Adherence {
    const today = toLocalTime(new Date(), timeZone).localDate;
    const doneSteps = listDoneSteps(this.database, id, { to: today });
    return { days: countAdherence(listSchedules(this.database, id), doneSteps, today) };
  }

  getDueSteps(userId: string, range: DueStepsQuery): DueSteps {
    const schedules = listSchedules(this.database, userId);
    const doneSteps = listDoneSteps(this.database, userId, range);
    return { days: listDueSteps(schedules, doneSteps, listDates(range.from, range.to)) };
  }
}
